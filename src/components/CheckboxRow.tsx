import { Checkbox } from 'expo-checkbox';
import { View } from 'react-native';

import { LIGHT_COLORS } from '../theme/colors';
import { SPACING } from '../theme/theme';
import { createStylesHook, useCurrentTheme } from '../theme/themeContext';
import { Row, type RowProps } from './Row';

interface CheckboxRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'leading'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row toggles the value, and a screen reader finds one checkbox with one label. */
export function CheckboxRow({ value, onChange, ...rowProps }: CheckboxRowProps) {
  const styles = useStyles();
  const { colors } = useCurrentTheme();
  // The check mark is always white, which the dark scheme's primary color does not contrast with.
  const color = value ? LIGHT_COLORS.primary : colors.outline;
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
            color={color}
            hitSlop={SPACING.md}
            onValueChange={onChange}
            style={styles.checkbox}
          />
        </View>
      }
    />
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  target: { padding: spacing.md, marginRight: -spacing.md },
  checkbox: { width: spacing.xl, height: spacing.xl, borderRadius: spacing.sm - 2 },
}));
