import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { RefreshControl, View } from 'react-native';

import { useAccount } from '../hooks/appContext';
import { useExclusiveAction } from '../hooks/useExclusiveAction';
import { SPACING } from '../theme/theme';
import { createStylesHook, useCurrentTheme } from '../theme/themeContext';
import { buildListEntries, type ListEntry } from './queryList.model';
import { useScrollClearance } from './Screen';
import { Text } from './Text';
import { useCenteredEntry } from './useCenteredEntry';

export interface SectionedListProps<Item> {
  items: readonly Item[];
  getKey(item: Item): string;
  /** Return a memoized component, so that unchanged rows do not render again. */
  renderItem(item: Item): ReactElement;
  getSectionTitle?(item: NoInfer<Item>): string;
  listHeader?: ReactElement;
  hasFloatingButton?: boolean;
  /** The key of the item to keep centered. While it is set, a drag leaves the keyboard open. */
  visibleKey?: string;
  /** The list scrolls to its top when this changes. */
  resetKey?: string;
  onEndReached?(): void;
}

/** Virtualized rows under section titles, with pull to sync. */
export function SectionedList<Item>({
  items,
  getKey,
  renderItem,
  getSectionTitle,
  listHeader,
  hasFloatingButton,
  visibleKey,
  resetKey,
  onEndReached,
}: SectionedListProps<Item>) {
  const styles = useStyles();
  const { colors } = useCurrentTheme();
  const { sync } = useAccount();
  const [syncNow, isRefreshing] = useExclusiveAction(() => sync.syncNow());
  const paddingBottom = useScrollClearance(hasFloatingButton);
  const entries = buildListEntries(items, getKey, getSectionTitle);

  const listRef = useRef<FlashListRef<ListEntry<Item>>>(null);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [resetKey]);
  const handleLayout = useCenteredEntry(listRef, entries, visibleKey);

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
      onLayout={handleLayout}
      onEndReached={onEndReached}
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

const useStyles = createStylesHook(({ spacing }) => ({
  section: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  item: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
}));
