import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import Crown from 'lucide-react-native/icons/crown';
import { useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Bubble } from '../../../components/Bubble';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useServices } from '../../../hooks/appContext';
import { useGoBack } from '../../../hooks/useGoBack';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import type { StackScreenProps } from '../../../navigation/routes';
import type { Reader } from '../../../storage/database';
import { listSixThings } from '../../../storage/sixThingsRepository';
import { ARTWORK_COLORS, CELEBRATION_COLORS, PASTEL_COLORS } from '../../../theme/colors';
import { SPACING } from '../../../theme/theme';
import { createStylesHook } from '../../../theme/themeContext';
import { getConsultantFirstName } from '../../reminders/consultantName';
import { describeCompletion } from './sixThings.model';

const CONFETTI_COLORS = Object.values(PASTEL_COLORS);

async function loadMessage(reader: Reader, date: string): Promise<string> {
  const lists = await listSixThings(reader, date);
  return describeCompletion(
    lists.filter(({ completedAt }) => completedAt).length,
    await getConsultantFirstName(reader),
  );
}

export function CelebrationScreen({ navigation, route }: StackScreenProps<'Celebration'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const { Confetti, haptics } = useServices();
  const isMotionReduced = useReducedMotion();
  const { data: message } = useLocalQuery(loadMessage, route.params.date);
  useEffect(() => haptics.playEffect('success'), [haptics]);

  return (
    <LinearGradient
      colors={[CELEBRATION_COLORS.gradientStart, CELEBRATION_COLORS.gradientEnd]}
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom + SPACING.lg }]}
    >
      <StatusBar style="light" />
      {!isMotionReduced && (
        <View aria-hidden testID="confetti" style={styles.confetti}>
          <Confetti colors={CONFETTI_COLORS} />
        </View>
      )}
      <ScrollView contentContainerStyle={styles.content}>
        <CrownArtwork />
        <Text role="heading" variant="display" align="center" style={styles.lightText}>
          All done!
        </Text>
        <Text align="center" style={styles.lightText}>
          {/* The space keeps the line's height while the message loads. */}
          {message ?? ' '}
        </Text>
      </ScrollView>
      <Touchable
        onPress={() => navigation.replace('SixThingsEditor')}
        style={[styles.button, styles.filledButton]}
      >
        <Text variant="button" style={styles.darkText}>
          Start another list
        </Text>
      </Touchable>
      <Touchable onPress={goBack} style={styles.button}>
        <Text variant="button" style={styles.lightText}>
          Back to Today
        </Text>
      </Touchable>
    </LinearGradient>
  );
}

function CrownArtwork() {
  const styles = useStyles();
  const scale = useSharedValue(0.4);
  useEffect(() => scale.set(withSpring(1, { duration: 700, dampingRatio: 0.5 })), [scale]);
  const growStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View aria-hidden style={[styles.artwork, growStyle]}>
      <Bubble size={150} color={PASTEL_COLORS.pink}>
        <Crown color={ARTWORK_COLORS.berry} size={66} />
      </Bubble>
      <Bubble size={46} color={PASTEL_COLORS.peach} style={styles.leftBubble} />
      <Bubble size={58} color={PASTEL_COLORS.lilac} style={styles.upperBubble} />
      <Bubble size={30} color={PASTEL_COLORS.butter} style={styles.lowerBubble} />
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ radii, sizes, spacing }) => ({
  screen: { flex: 1, gap: spacing.sm, overflow: 'hidden' },
  // The pieces come to rest below the screen's edge.
  confetti: { position: 'absolute', inset: 0, bottom: -spacing.xl, pointerEvents: 'none' },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: 3 * spacing.xxl,
  },
  artwork: { marginBottom: spacing.xxl },
  leftBubble: { position: 'absolute', left: -62, top: 90 },
  upperBubble: { position: 'absolute', left: 166, top: 20 },
  lowerBubble: { position: 'absolute', left: 162, top: 124 },
  button: {
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.gutter,
    borderRadius: radii.button,
  },
  filledButton: { backgroundColor: CELEBRATION_COLORS.content },
  lightText: { color: CELEBRATION_COLORS.content },
  darkText: { color: ARTWORK_COLORS.berry },
}));
