import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { RefreshControl, View } from 'react-native';

import { useAccount } from '../hooks/appContext';
import { useExclusiveAction } from '../hooks/useExclusiveAction';
import type { PagedQuery } from '../hooks/useLocalQuery';
import { SPACING } from '../theme/theme';
import { createStylesHook, useCurrentTheme } from '../theme/themeContext';
import { NoMatchView, ReadErrorView } from './MessageView';
import { buildListEntries, getListState, type ListEntry } from './queryList.model';
import { useScrollClearance } from './Screen';
import { SkeletonRows } from './SkeletonRows';
import { Text } from './Text';

interface QueryListProps<Item> {
  /** The result of `usePagedQuery`, or `{ query }` for a list that loads whole. */
  source: Pick<PagedQuery<Item>, 'query'> & Partial<PagedQuery<Item>>;
  getKey(item: Item): string;
  /** Return a memoized component, so that unchanged rows do not render again. */
  renderItem(item: Item): ReactElement;
  getSectionTitle?(item: NoInfer<Item>): string;
  emptyView: ReactNode;
  /** Set while a search or filter is active. */
  onClearFilters?(): void;
  listHeader?: ReactElement;
  hasFloatingButton?: boolean;
  /** The list scrolls to this item when the key or its own height changes, and leaves the keyboard open. */
  visibleKey?: string;
}

/** A sectioned list with its loading, error, empty and no-match states, and pull to sync. */
export function QueryList<Item>({
  source,
  getKey,
  renderItem,
  getSectionTitle,
  emptyView,
  onClearFilters,
  listHeader,
  hasFloatingButton,
  visibleKey,
}: QueryListProps<Item>) {
  const styles = useStyles();
  const { colors } = useCurrentTheme();
  const { sync } = useAccount();
  const [syncNow, isRefreshing] = useExclusiveAction(() => sync.syncNow());
  const paddingBottom = useScrollClearance(hasFloatingButton);
  const listRef = useRef<FlashListRef<ListEntry<Item>>>(null);
  useScrollToTop(listRef);
  const { query, parametersKey, loadNextPage } = source;
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [parametersKey]);
  const entries = buildListEntries(query.data ?? [], getKey, getSectionTitle);

  const [viewportHeight, setViewportHeight] = useState(0);
  const centerVisibleItem = useEffectEvent(() => {
    const index = entries.findIndex(({ key }) => key === visibleKey);
    if (listRef.current && index >= 0 && viewportHeight > 0)
      centerItem(listRef.current, index, viewportHeight);
  });
  useEffect(() => {
    if (visibleKey !== undefined) centerVisibleItem();
  }, [visibleKey, viewportHeight]);

  const state = getListState({
    itemCount: query.data?.length,
    hasError: query.isError,
    isFiltered: Boolean(onClearFilters),
  });
  if (state === 'loading') return <SkeletonRows />;
  if (state === 'error') return <ReadErrorView onRetry={query.refetch} />;
  if (state === 'noMatch')
    return (
      <NoMatchView
        hasFloatingButton={hasFloatingButton}
        onClearFilters={() => onClearFilters?.()}
      />
    );
  if (state === 'empty') return emptyView;
  return (
    <FlashList
      ref={listRef}
      data={entries}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item: entry }) =>
        entry.type === 'section' ? (
          <Text role="heading" variant="overline" color="textMuted" style={styles.section}>
            {entry.title}
          </Text>
        ) : (
          <View style={styles.item}>{renderItem(entry.item)}</View>
        )
      }
      ListHeaderComponent={listHeader}
      ListHeaderComponentStyle={listHeader && styles.item}
      // A new first row must come into view instead of staying above the scroll position.
      maintainVisibleContentPosition={{ disabled: true }}
      onLayout={({ nativeEvent }) => {
        if (visibleKey !== undefined) setViewportHeight(nativeEvent.layout.height);
      }}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      keyboardDismissMode={visibleKey === undefined ? 'on-drag' : 'none'}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingTop: SPACING.xs, paddingBottom }}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={syncNow}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
    />
  );
}

/** FlashList's `scrollToIndex` renders five times per call, which is too slow between keystrokes. */
function centerItem<Entry>(list: FlashListRef<Entry>, index: number, viewportHeight: number): void {
  const layout = list.getLayout(index);
  if (!layout) return;
  const itemCenter = list.getFirstItemOffset() + layout.y + layout.height / 2;
  const offset = Math.max(0, itemCenter - viewportHeight / 2);
  list.scrollToOffset({ offset, animated: true });
}

const useStyles = createStylesHook(({ spacing }) => ({
  section: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  item: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
}));
