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
import { useStableValue } from './useStableValue';

/** Half of the gap between two columns. */
const CELL_INSET = SPACING.sm / 2;

export interface SectionedListProps<Item> {
  items: readonly Item[];
  getKey(item: Item): string;
  /** Return a memoized component, so that unchanged rows do not render again. */
  renderItem(item: Item): ReactElement;
  getSectionTitle?(item: NoInfer<Item>): string;
  columnCount?: number;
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
  columnCount = 1,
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
      numColumns={columnCount}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item: entry }) =>
        entry.type === 'section' ? (
          <Text role="heading" variant="overline" color="textMuted" style={styles.section}>
            {entry.title}
          </Text>
        ) : (
          <ItemCell item={entry.item} renderItem={renderItem} />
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
      contentContainerStyle={{
        paddingTop: SPACING.xs,
        paddingBottom,
        paddingHorizontal: SPACING.gutter - CELL_INSET,
      }}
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

type ItemCellProps<Item> = { item: Item } & Pick<SectionedListProps<Item>, 'renderItem'>;

/** The query cache reuses objects by index, so an unchanged item that moves is a new object. */
function ItemCell<Item>({ item, renderItem }: ItemCellProps<Item>) {
  const styles = useStyles();
  return <View style={[styles.item, styles.cell]}>{renderItem(useStableValue(item))}</View>;
}

const useStyles = createStylesHook(({ spacing }) => ({
  section: { paddingHorizontal: CELL_INSET, paddingVertical: spacing.sm },
  item: { paddingHorizontal: CELL_INSET, paddingBottom: spacing.sm },
  // Fills the height of the tallest cell in its row.
  cell: { flexGrow: 1 },
}));
