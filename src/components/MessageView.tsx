import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import { Children, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useIsShort } from '../hooks/useIsShort';
import { ARTWORK_COLORS, PASTEL_COLORS } from '../theme/colors';
import { createStylesHook } from '../theme/themeContext';
import { Bubble } from './Bubble';
import { Button } from './Button';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import type { IconGlyph } from './Icon';
import { Text } from './Text';

interface MessageViewProps {
  icon: IconGlyph;
  title: string;
  message: string;
  hasFloatingButton?: boolean;
  /** One or two buttons with the next action. */
  children?: ReactNode;
}

/** Fills a screen that has nothing to list: artwork, a sentence and the next action. */
export function MessageView({
  icon: Glyph,
  title,
  message,
  hasFloatingButton,
  children,
}: MessageViewProps) {
  const styles = useStyles();
  const isShort = useIsShort();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        isShort && styles.shortContent,
        hasFloatingButton && styles.clearedContent,
      ]}
    >
      <View aria-hidden style={[styles.artwork, isShort && styles.shortArtwork]}>
        <Bubble size={34} color={PASTEL_COLORS.peach} style={styles.leftBubble} />
        <Bubble size={112} color={PASTEL_COLORS.pink}>
          <Glyph color={ARTWORK_COLORS.berry} size={44} />
        </Bubble>
        <Bubble size={38} color={PASTEL_COLORS.lilac} style={styles.rightBubble} />
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
      <View style={styles.actions}>
        {Children.map(children, (child) => child && <View style={styles.action}>{child}</View>)}
      </View>
    </ScrollView>
  );
}

interface NoMatchViewProps extends Pick<MessageViewProps, 'hasFloatingButton'> {
  onClearFilters(): void;
}

export function NoMatchView({ hasFloatingButton, onClearFilters }: NoMatchViewProps) {
  return (
    <MessageView
      icon={SearchX}
      title="Nothing matches"
      message="Check the spelling, or try fewer words."
      hasFloatingButton={hasFloatingButton}
    >
      <Button label="Clear filters" variant="tonal" onPress={onClearFilters} />
    </MessageView>
  );
}

export function ReadErrorView({ onRetry }: { onRetry(): void }) {
  return (
    <MessageView
      icon={CircleAlert}
      title="This could not be opened"
      message="Your phone's storage did not respond. Nothing has been lost."
    >
      <Button label="Retry" onPress={onRetry} />
    </MessageView>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.xl,
  },
  shortContent: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  clearedContent: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  artwork: { flexDirection: 'row', justifyContent: 'center', marginBottom: spacing.lg },
  // A transform does not change the layout, so the margins take back the freed height.
  shortArtwork: { transform: [{ scale: 0.65 }], marginTop: -20, marginBottom: -spacing.lg },
  leftBubble: { marginTop: 74, marginLeft: spacing.xs },
  rightBubble: { marginTop: -spacing.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.md,
  },
  action: { flexGrow: 1, minWidth: 120, maxWidth: 260 },
}));
