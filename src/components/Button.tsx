import type { StyleProp, ViewStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { createStylesHook, useCurrentTheme } from '../theme/themeContext';
import { Icon, type IconGlyph } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', content: 'onPrimary' },
  tonal: { background: 'primaryTint', content: 'primary' },
  danger: { background: 'errorTint', content: 'error' },
  text: { background: null, content: 'primary' },
} satisfies Record<string, { background: ColorName | null; content: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconGlyph;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** 44 high instead of 52, for a button inside a card or row. */
  isCompact?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading,
  isDisabled,
  isCompact,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useCurrentTheme();
  const { background, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading && <Spinner color={content} />}
      {!isLoading && icon && <Icon glyph={icon} color={content} />}
      <Text
        variant={isCompact ? 'label' : 'button'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ radii, sizes, spacing }) => ({
  button: {
    minHeight: sizes.button,
    minWidth: 76,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  compact: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    borderRadius: radii.input,
  },
  label: { flexShrink: 1 },
}));
