import { StyleSheet, View } from 'react-native';

import { Bubble } from '../../components/Bubble';
import { PASTEL_COLORS } from '../../theme/colors';

/** Positioned from its parent's top right corner, so it stays clear of the text at any height. */
export function BubbleBackdrop() {
  return (
    <View aria-hidden style={styles.anchor}>
      <Bubble size={200} color={PASTEL_COLORS.pink} style={styles.largeBubble} />
      <Bubble size={56} color={PASTEL_COLORS.peach} style={styles.smallBubble} />
      <Bubble size={92} color={PASTEL_COLORS.lilac} style={styles.mediumBubble} />
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', top: 0, right: 0 },
  largeBubble: { position: 'absolute', top: -220, right: -70 },
  smallBubble: { position: 'absolute', top: -84, right: 134 },
  mediumBubble: { position: 'absolute', top: -4, right: -44 },
});
