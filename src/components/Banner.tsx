import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '../theme/colors';
import { createStylesHook, useCurrentTheme } from '../theme/themeContext';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';

interface BannerProps {
  icon: IconGlyph;
  tone?: Tone;
  /** A bold first sentence. */
  title?: string;
  message: string;
  /** An action at the trailing edge. */
  children?: ReactNode;
}

export function Banner({ icon, tone = 'neutral', title, message, children }: BannerProps) {
  const styles = useStyles();
  const backgroundColor = useCurrentTheme().colors[`${tone}Tint`];
  return (
    <View role="status" style={[styles.banner, { backgroundColor }]}>
      <Icon glyph={icon} color={tone} size={title ? 20 : 16} />
      <Text variant="caption" color={tone} style={styles.message}>
        {title ? <Text variant="captionStrong" color={tone}>{`${title} `}</Text> : null}
        {message}
      </Text>
      {children ? <View style={styles.action}>{children}</View> : null}
    </View>
  );
}

const useStyles = createStylesHook(({ radii, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 2,
    borderRadius: radii.input,
  },
  message: { flex: 1 },
  // The action's touch target overlaps the padding, so that it does not make the banner taller.
  action: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
}));
