import { Checkbox } from 'expo-checkbox';
import { View } from 'react-native';

import { createStylesHook, useCurrentTheme } from '../theme/themeContext';
import { LIGHT_COLORS } from '../theme/colors';
import { Row, type RowProps } from './Row';

interface CheckboxRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'leading'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the checkbox, so that it is one large target with one label. */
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
      trailing={
        <View aria-hidden style={styles.passive}>
          <Checkbox value={value} color={color} style={styles.checkbox} />
        </View>
      }
    />
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  passive: { pointerEvents: 'none' },
  checkbox: { width: spacing.xl, height: spacing.xl, borderRadius: spacing.sm - 2 },
}));
