import type { CustomerFilter } from '../../../domain/customerFilter';
import { formatInteger } from '../../../domain/text';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { listTags, type TagSummary } from '../../../storage/tagRepository';

/** Returns the tags in use. A selected tag stays without customers, so that she can remove it. */
export function useFilterTags({ tagIds }: CustomerFilter): TagSummary[] {
  const { data: tags = [] } = useLocalQuery(listTags);
  return tags.filter(({ id, customerCount }) => customerCount > 0 || tagIds.includes(id));
}

export function formatTagCount({ name, customerCount }: TagSummary): string {
  return `${name} ${formatInteger(customerCount)}`;
}
