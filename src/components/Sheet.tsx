import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/theme';
import { createStylesHook } from '../theme/themeContext';
import { IconButton } from './IconButton';
import { SnackbarHost } from './SnackbarProvider';
import { Text } from './Text';

const SLIDE_DISTANCE = 240;

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose(): void;
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted. It is a native modal: show one at a time, and
 * close it before asking for a confirmation, which would appear behind it.
 */
export function Sheet({ title, subtitle, onClose, footer, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: 200 })), [progress]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Animated.View style={[styles.scrim, fadeStyle]} />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[styles.dismissArea, { minHeight: insets.top + SPACING.lg }]}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.lg }, slideStyle]}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" color="textMuted">
                  {subtitle}
                </Text>
              ) : null}
            </View>
            <IconButton icon={X} label={`Close ${title}`} variant="plain" onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scroll}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
      <SnackbarHost layer="sheet" />
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors, radii, spacing }) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  container: { flex: 1 },
  dismissArea: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
}));
