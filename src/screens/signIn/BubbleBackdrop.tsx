import { StyleSheet, View } from 'react-native';

import { Bubble } from '../../components/Bubble';
import { useIsShort } from '../../hooks/useIsShort';
import { PASTEL_COLORS } from '../../theme/colors';

const { pink, peach, lilac } = PASTEL_COLORS;

const REGULAR_BUBBLES = [
  { color: pink, size: 200, top: -220, right: -70 },
  { color: peach, size: 56, top: -84, right: 134 },
  { color: lilac, size: 92, top: -4, right: -44 },
];
const SHORT_WINDOW_BUBBLES = [
  { color: pink, size: 130, top: -76, right: -56 },
  { color: peach, size: 34, top: 6, right: 92 },
  { color: lilac, size: 46, top: 60, right: -42 },
];

/** Positioned from its parent's top right corner, so it stays clear of the text at any height. */
export function BubbleBackdrop() {
  const bubbles = useIsShort() ? SHORT_WINDOW_BUBBLES : REGULAR_BUBBLES;
  return (
    <View aria-hidden style={styles.anchor}>
      {bubbles.map(({ color, size, top, right }) => (
        <Bubble key={color} color={color} size={size} style={[styles.bubble, { top, right }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', top: 0, right: 0 },
  bubble: { position: 'absolute' },
});
