import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import { Children, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { ARTWORK_COLORS, PASTEL_COLORS } from '../theme/colors';
import { createStylesHook } from '../theme/themeContext';
import { Bubble } from './Bubble';
import { Button } from './Button';
import type { IconGlyph } from './Icon';
import { Text } from './Text';

interface MessageViewProps {
  icon: IconGlyph;
  title: string;
  message: string;
  /** One or two buttons with the next action. */
  children?: ReactNode;
}

/** Fills a screen that has nothing to list: artwork, a sentence and the next action. */
export function MessageView({ icon: Glyph, title, message, children }: MessageViewProps) {
  const styles = useStyles();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View aria-hidden style={styles.artwork}>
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

export function NoMatchView({ onClearFilters }: { onClearFilters(): void }) {
  return (
    <MessageView
      icon={SearchX}
      title="Nothing matches"
      message="Check the spelling, or try fewer words."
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
  artwork: { flexDirection: 'row', justifyContent: 'center', marginBottom: spacing.lg },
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
