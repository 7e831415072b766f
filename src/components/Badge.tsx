import { View } from 'react-native';

import type { Tone } from '../theme/colors';
import { createStylesHook, useCurrentTheme } from '../theme/themeContext';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconGlyph;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const backgroundColor = useCurrentTheme().colors[`${tone}Tint`];
  const styles = useStyles();
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon glyph={icon} color={tone} size={14} />}
      <Text variant="badge" color={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ radii, spacing }) => ({
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
}));
