import Check from 'lucide-react-native/icons/check';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, useLongPressGesture } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Bubble } from '../../../components/Bubble';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook } from '../../../theme/themeContext';
import { type BubbleFrame, LINE_HEIGHT_RATIO } from './bubbleLayout.model';
import { Droplets } from './Droplets';
import { useDriftStyle } from './useDriftStyle';

const POP_DURATION_MS = 380;
/** The part of a done bubble's diameter that its check mark and the circle's curve occupy. */
const DONE_TEXT_INSET = 30;

interface TaskBubbleProps {
  text: string;
  isStoredDone: boolean;
  color: string;
  frame: BubbleFrame;
  /** Differs between neighbors, so that they do not move in phase. */
  driftPeriodMs: number;
  /** Resolves to whether the state was saved. */
  onChange(isDone: boolean): Promise<boolean>;
  onEdit(): void;
}

/** With reduced motion, Reanimated skips each of these animations. */
export function TaskBubble({
  text,
  isStoredDone,
  color,
  frame,
  driftPeriodMs,
  onChange,
  onEdit,
}: TaskBubbleProps) {
  const styles = useStyles();
  const { left, top, diameter, fontSize, textWidth } = frame;
  const size = { width: diameter, height: diameter };
  const lineHeight = fontSize * LINE_HEIGHT_RATIO;
  const { fontScale } = useWindowDimensions();
  const doneLineCount = Math.max(
    1,
    Math.floor((diameter - DONE_TEXT_INSET) / (lineHeight * fontScale)),
  );
  const [isDone, toggleDone] = useOptimisticToggle(isStoredDone, onChange);
  // The release that ends a long press can still reach the button as a press.
  const isLongPressRef = useRef(false);
  const longPress = useLongPressGesture({
    testID: text,
    runOnJS: true,
    onActivate() {
      isLongPressRef.current = true;
      onEdit();
    },
  });
  const driftStyle = useDriftStyle(driftPeriodMs, !isDone);

  const popProgress = useSharedValue(isDone ? 1 : 0);
  useEffect(() => {
    popProgress.set(
      withTiming(isDone ? 1 : 0, { duration: POP_DURATION_MS, easing: Easing.out(Easing.quad) }),
    );
  }, [isDone, popProgress]);
  const sphereStyle = useAnimatedStyle(() => ({
    opacity: interpolate(popProgress.get(), [0, 0.25, 0.5, 1], [1, 1, 0, 0]),
    transform: [{ scale: interpolate(popProgress.get(), [0, 0.5, 1], [1, 1.2, 1]) }],
  }));
  const outlineStyle = useAnimatedStyle(() => ({ opacity: popProgress.get() }));

  return (
    <View style={[styles.frame, { left, top }]}>
      <GestureDetector gesture={longPress} touchAction="pan-y">
        <Touchable
          role="checkbox"
          aria-label={text}
          aria-checked={isDone}
          accessibilityActions={[{ name: 'edit', label: 'Edit' }]}
          onAccessibilityAction={onEdit}
          onPressIn={() => {
            isLongPressRef.current = false;
          }}
          onPress={() => {
            if (!isLongPressRef.current) void toggleDone();
          }}
          style={[styles.target, size]}
        >
          <Animated.View style={[styles.content, size, driftStyle]}>
            <Animated.View style={[styles.outline, outlineStyle]} />
            <Animated.View style={[StyleSheet.absoluteFill, sphereStyle]}>
              <Bubble size={diameter} color={color} />
            </Animated.View>
            <Droplets color={color} radius={diameter / 2} popProgress={popProgress} />
            {isDone && (
              <View style={styles.check}>
                <Icon glyph={Check} color="textMuted" size={16} />
              </View>
            )}
            <Text
              variant="captionStrong"
              color={isDone ? 'textMuted' : 'onPastel'}
              align="center"
              numberOfLines={isDone ? doneLineCount : undefined}
              style={{ width: textWidth, fontSize, lineHeight }}
            >
              {text}
            </Text>
          </Animated.View>
        </Touchable>
      </GestureDetector>
    </View>
  );
}

/** Toggles at the tap instead of after the commit, and reverts when the write fails. */
function useOptimisticToggle(
  storedValue: boolean,
  saveValue: (value: boolean) => Promise<boolean>,
): [value: boolean, toggleValue: () => Promise<void>] {
  const [state, setState] = useState({ storedValue, value: storedValue });
  if (state.storedValue !== storedValue) setState({ storedValue, value: storedValue });

  async function toggleValue(): Promise<void> {
    setState({ storedValue, value: !state.value });
    if (!(await saveValue(!state.value))) setState({ storedValue, value: storedValue });
  }
  return [state.value, toggleValue];
}

const useStyles = createStylesHook(({ colors, radii, spacing }) => ({
  frame: { position: 'absolute' },
  target: { borderRadius: radii.pill },
  content: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  outline: {
    position: 'absolute',
    inset: 2,
    borderColor: colors.outline,
    borderRadius: radii.pill,
    borderStyle: 'dashed',
    borderWidth: 1,
  },
  check: { marginTop: -spacing.sm },
}));
