export type ListState = 'loading' | 'error' | 'empty' | 'noMatch' | 'rows';

export type ListEntry<Item> =
  { type: 'section'; key: string; title: string } | { type: 'item'; key: string; item: Item };

export function getListState(input: {
  itemCount: number | undefined;
  hasError: boolean;
  isFiltered: boolean;
}): ListState {
  if (input.hasError) return 'error';
  if (input.itemCount === undefined) return 'loading';
  if (input.itemCount > 0) return 'rows';
  return input.isFiltered ? 'noMatch' : 'empty';
}

/** Inserts a section entry wherever the title differs from the previous item's. */
export function buildListEntries<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
  getSectionTitle?: (item: Item) => string,
): ListEntry<Item>[] {
  const entries: ListEntry<Item>[] = [];
  let previousTitle: string | undefined;
  for (const item of items) {
    const key = getKey(item);
    const title = getSectionTitle?.(item);
    if (title !== undefined && title !== previousTitle)
      entries.push({ type: 'section', key: `section:${key}`, title });
    previousTitle = title;
    entries.push({ type: 'item', key, item });
  }
  return entries;
}
