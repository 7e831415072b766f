import type { ReactNode } from 'react';

import type { PagedQuery } from '../hooks/useLocalQuery';
import { NoMatchView, ReadErrorView } from './MessageView';
import { getListState } from './queryList.model';
import { SectionedList, type SectionedListProps } from './SectionedList';
import { SkeletonRows } from './SkeletonRows';

interface QueryListProps<Item> extends Omit<
  SectionedListProps<Item>,
  'items' | 'resetKey' | 'onEndReached'
> {
  /** The result of `usePagedQuery`, or `{ query }` for a list that loads whole. */
  source: Pick<PagedQuery<Item>, 'query'> & Partial<PagedQuery<Item>>;
  emptyView: ReactNode;
  /** Set while a search or filter is active. */
  onClearFilters?(): void;
}

/** Shows the rows of a query, or its loading, error, empty or no-match state. */
export function QueryList<Item>({
  source: { query, parametersKey, loadNextPage },
  emptyView,
  onClearFilters,
  ...listProps
}: QueryListProps<Item>) {
  const state = getListState({
    itemCount: query.data?.length,
    hasError: query.isError,
    isFiltered: Boolean(onClearFilters),
  });
  switch (state) {
    case 'loading':
      return <SkeletonRows />;
    case 'error':
      return <ReadErrorView onRetry={query.refetch} />;
    case 'noMatch':
      return (
        <NoMatchView
          hasFloatingButton={listProps.hasFloatingButton}
          onClearFilters={() => onClearFilters?.()}
        />
      );
    case 'empty':
      return emptyView;
    case 'rows':
      return (
        <SectionedList
          {...listProps}
          items={query.data ?? []}
          resetKey={parametersKey}
          onEndReached={loadNextPage}
        />
      );
  }
}
