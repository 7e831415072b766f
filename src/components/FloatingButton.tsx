import { SIZES, SPACING } from '../theme/theme';
import { createStylesHook } from '../theme/themeContext';
import { Button, type ButtonProps } from './Button';

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = SIZES.floatingButton + 2 * SPACING.lg;

export function FloatingButton(
  props: Pick<ButtonProps, 'label' | 'icon' | 'onPress' | 'accessibilityLabel'>,
) {
  return <Button {...props} style={useStyles().button} />;
}

const useStyles = createStylesHook(({ colors, radii, sizes, spacing }) => ({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.lg,
    minHeight: sizes.floatingButton,
    paddingHorizontal: spacing.lg + spacing.xs,
    borderRadius: radii.pill,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));
