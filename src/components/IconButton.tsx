import { createStylesHook } from '../theme/themeContext';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconGlyph;
  label: string;
  onPress(): void;
  variant?: 'outlined' | 'tonal' | 'plain';
  isLabelVisible?: boolean;
  isDisabled?: boolean;
}

const CONTENT_COLORS = { outlined: 'text', tonal: 'primary', plain: 'textMuted' } as const;

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  isLabelVisible,
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isLabelVisible && styles.labelled]}
    >
      <Icon glyph={icon} color={CONTENT_COLORS[variant]} />
      {isLabelVisible && (
        <Text variant="captionStrong" color={CONTENT_COLORS[variant]}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, radii, sizes, spacing }) => ({
  button: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.input,
  },
  labelled: { paddingHorizontal: spacing.md },
  outlined: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
  tonal: { backgroundColor: colors.primaryTint },
  plain: {},
}));
