import { useScrollToTop } from '@react-navigation/native';
import { type ComponentRef, type ReactNode, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/theme';
import { createStylesHook } from '../theme/themeContext';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { ScreenSnackbarHost } from './ScreenSnackbarHost';

interface ScreenProps {
  /** Stays fixed at the top: the title, search field and filters. */
  header?: ReactNode;
  /** Stays fixed at the bottom, above the keyboard: the main action. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen whose child, a list or `ScrollContent`, shrinks when the keyboard opens. */
export function Screen({ header, footer, children }: ScreenProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <ScreenFrame header={header}>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home bar, so the footer's padding for it can go behind the keyboard.
        keyboardVerticalOffset={footer ? -bottom : 0}
        style={styles.body}
      >
        <View style={styles.body}>
          {children}
          <ScreenSnackbarHost hasFooter={Boolean(footer)} />
        </View>
        {footer && <Footer>{footer}</Footer>}
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}

/** A scrolling screen that keeps the focused field and the footer above the keyboard. */
export function FormScreen({ header, footer, children }: ScreenProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const raisedFooterHeight = Math.max(0, footerHeight - bottom);
  return (
    <ScreenFrame header={header}>
      <View style={styles.body}>
        <KeyboardAwareScrollView
          bottomOffset={raisedFooterHeight + SPACING.xxl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            styles.formContent,
            { paddingBottom: SPACING.xl + bottom },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
        <KeyboardStickyView offset={{ opened: bottom }} style={styles.snackbarAnchor}>
          <ScreenSnackbarHost hasFooter={Boolean(footer)} />
        </KeyboardStickyView>
      </View>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          <Footer>{footer}</Footer>
        </KeyboardStickyView>
      )}
    </ScreenFrame>
  );
}

export function ScrollContent({
  children,
  hasFloatingButton,
}: {
  children: ReactNode;
  hasFloatingButton?: boolean;
}) {
  const styles = useStyles();
  const paddingBottom = useScrollClearance(hasFloatingButton);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useScrollToTop(scrollRef);
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

/** The bottom padding that lets the last item scroll clear of the home bar or floating button. */
export function useScrollClearance(hasFloatingButton = false): number {
  const { bottom } = useSafeAreaInsets();
  return hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : SPACING.lg + bottom;
}

function ScreenFrame({ header, children }: ScreenProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { paddingTop: top }]}>
      {header && <View style={styles.header}>{header}</View>}
      {children}
    </View>
  );
}

function Footer({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[useStyles().footer, { paddingBottom: SPACING.md + bottom }]}>{children}</View>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  body: { flex: 1 },
  snackbarAnchor: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
  formContent: { gap: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
}));
