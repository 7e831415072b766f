import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { SixThingsList } from '../../../domain/records';
import { useServices } from '../../../hooks/appContext';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import { setSixThingsItemDone } from '../../../storage/sixThingsRepository';
import { PASTEL_COLORS } from '../../../theme/colors';
import { SPACING } from '../../../theme/theme';
import { layOutBubbles } from './bubbleLayout.model';
import { TaskBubble } from './TaskBubble';

const { pink, butter, lilac, coral, peach, mint } = PASTEL_COLORS;
export const BUBBLE_COLORS = [pink, butter, lilac, coral, peach, mint];

/** The screen's gutter plus the card's padding and border, on both sides. */
const HORIZONTAL_INSET = 2 * (SPACING.gutter + SPACING.md + 1);
/** The `maxFontSizeMultiplier` of `Text`. */
const MAX_FONT_SCALE = 2;

export function BubbleCluster({ list }: { list: SixThingsList }) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const writeLocally = useLocalWrite();
  const window = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const { frames, height } = layOutBubbles(
    list.items.map(({ text }) => text),
    measuredWidth || window.width - HORIZONTAL_INSET,
    Math.min(window.fontScale, MAX_FONT_SCALE),
  );

  async function setItemDone(index: number, isDone: boolean): Promise<boolean> {
    haptics.playEffect(isDone ? 'impact' : 'selection');
    const result = await writeLocally((transaction) =>
      setSixThingsItemDone(transaction, { listId: list.id, index, isDone }),
    );
    if (result.isSaved && result.value) navigation.navigate('Celebration', { date: list.date });
    return result.isSaved;
  }

  function editItem(focusIndex: number): void {
    haptics.playEffect('selection');
    navigation.navigate('SixThingsEditor', { listId: list.id, focusIndex });
  }

  return (
    <View
      style={{ height }}
      onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width)}
    >
      {list.items.map(({ text, isDone }, index) => {
        const frame = frames[index];
        return (
          frame && (
            <TaskBubble
              key={`${list.id}:${index}`}
              text={text}
              isStoredDone={isDone}
              color={BUBBLE_COLORS[index] ?? pink}
              frame={frame}
              driftPeriodMs={9_000 + 1_300 * index}
              onChange={(value) => setItemDone(index, value)}
              onEdit={() => editItem(index)}
            />
          )
        );
      })}
    </View>
  );
}
