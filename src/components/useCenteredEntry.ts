import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useEffectEvent, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/**
 * Centers the entry with `centeredKey` when that key or the list's height changes. Returns the
 * list's `onLayout` handler.
 */
export function useCenteredEntry<Entry extends { key: string }>(
  listRef: RefObject<FlashListRef<Entry> | null>,
  entries: readonly Entry[],
  centeredKey: string | undefined,
): (event: LayoutChangeEvent) => void {
  const [viewportHeight, setViewportHeight] = useState(0);
  const centerEntry = useEffectEvent(() => {
    const index = entries.findIndex(({ key }) => key === centeredKey);
    if (listRef.current && index >= 0) scrollToCenter(listRef.current, index, viewportHeight);
  });
  useEffect(() => {
    if (centeredKey !== undefined && viewportHeight > 0) centerEntry();
  }, [centeredKey, viewportHeight]);

  return ({ nativeEvent }) => {
    if (centeredKey !== undefined) setViewportHeight(nativeEvent.layout.height);
  };
}

/** FlashList's `scrollToIndex` renders five times per call, which is too slow between keystrokes. */
function scrollToCenter<Entry>(
  list: FlashListRef<Entry>,
  index: number,
  viewportHeight: number,
): void {
  const layout = list.getLayout(index);
  if (!layout) return;
  const entryCenter = list.getFirstItemOffset() + layout.y + layout.height / 2;
  list.scrollToOffset({ offset: Math.max(0, entryCenter - viewportHeight / 2), animated: true });
}
