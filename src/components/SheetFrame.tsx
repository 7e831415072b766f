import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, Modal, Platform, Pressable, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { SIZES, SPACING } from '../theme/theme';
import { createStylesHook } from '../theme/themeContext';
import { CanFocusContext } from './form/BaseInput';
import { IconButton } from './IconButton';
import { SnackbarHost } from './SnackbarHost';
import { Text } from './Text';

const SLIDE_DISTANCE = 240;
const SLIDE_TIMING = { duration: 200 };
const MIN_CLOSING_DRAG_DISTANCE = 80;
const FOOTER_CLEARANCE = SIZES.button + SPACING.xl;

export interface SheetFrameProps {
  title: string;
  subtitle?: string;
  onClose(): void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A `Sheet` without its scroll view, for a child that is a virtualized list. */
export function SheetFrame({ footer, children, ...headerProps }: SheetFrameProps) {
  const { title, onClose } = headerProps;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(SLIDE_DISTANCE);
  useEffect(() => offsetY.set(withTiming(0, SLIDE_TIMING)), [offsetY]);
  // Android opens no keyboard for a field that is focused before the modal's window is.
  const [canFocus, setCanFocus] = useState(Platform.OS !== 'android');
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - offsetY.get() / SLIDE_DISTANCE),
  }));
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onShow={() => void setTimeout(setCanFocus, SLIDE_TIMING.duration, true)}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <Animated.View style={[styles.scrim, fadeStyle]} />
        <KeyboardAvoidingView
          behavior="padding"
          // The keyboard covers the home bar, so the padding for it can go behind the keyboard.
          keyboardVerticalOffset={-insets.bottom}
          style={styles.container}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            // A number pad on iOS has no key that hides it.
            onPress={() => (KeyboardController.isVisible() ? Keyboard.dismiss() : onClose())}
            style={[styles.dismissArea, { minHeight: insets.top + SPACING.lg }]}
          />
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.lg }, slideStyle]}
          >
            <DraggableHeader {...headerProps} offsetY={offsetY} />
            <CanFocusContext value={canFocus}>{children}</CanFocusContext>
            {footer && <View style={styles.footer}>{footer}</View>}
            <SnackbarHost layer="sheet" bottomOffset={insets.bottom + FOOTER_CLEARANCE} />
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

interface DraggableHeaderProps extends Pick<SheetFrameProps, 'title' | 'subtitle' | 'onClose'> {
  offsetY: SharedValue<number>;
}

function DraggableHeader({ title, subtitle, onClose, offsetY }: DraggableHeaderProps) {
  const styles = useStyles();
  const drag = usePanGesture({
    activeOffsetY: SPACING.sm,
    onUpdate: ({ translationY }) => {
      'worklet';
      offsetY.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, canceled }) => {
      'worklet';
      if (!canceled && translationY >= MIN_CLOSING_DRAG_DISTANCE) scheduleOnRN(onClose);
      offsetY.set(withTiming(0, SLIDE_TIMING));
    },
  });
  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false}>
        <View style={styles.handle} />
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
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(({ colors, radii, spacing }) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  container: { flex: 1 },
  dismissArea: { flexGrow: 1, outlineWidth: 0, outlineStyle: 'solid' },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: spacing.xs,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
}));
