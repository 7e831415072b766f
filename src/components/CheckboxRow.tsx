import { Checkbox } from 'expo-checkbox';
import { View } from 'react-native';

import { SPACING } from '../theme/theme';
import { createStylesHook, useCurrentTheme } from '../theme/themeContext';
import { Row, type RowProps } from './Row';

const BOX_RADIUS = 6;

interface CheckboxRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'leading'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row toggles the value, and a screen reader finds one checkbox with one label. */
export function CheckboxRow({ value, onChange, ...rowProps }: CheckboxRowProps) {
  const styles = useStyles();
  const { colors } = useCurrentTheme();
  return (
    <Row
      {...rowProps}
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      control={
        <View aria-hidden style={styles.target}>
          <Checkbox
            value={value}
            color={colors.checkboxFill}
            hitSlop={SPACING.md}
            onValueChange={onChange}
            style={styles.checkbox}
          />
          {!value && <View style={styles.uncheckedBox} />}
        </View>
      }
    />
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  target: { padding: spacing.md, marginRight: -spacing.md },
  checkbox: { width: spacing.xl, height: spacing.xl, borderRadius: BOX_RADIUS, overflow: 'hidden' },
  // expo-checkbox has no property for the colors of an unchecked box, so this covers it.
  uncheckedBox: {
    position: 'absolute',
    inset: spacing.md - 1,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderRadius: BOX_RADIUS + 1,
    borderWidth: 2,
    pointerEvents: 'none',
  },
}));
