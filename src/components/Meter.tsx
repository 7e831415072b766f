import { View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { createStylesHook, useCurrentTheme } from '../theme/themeContext';

interface MeterProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  /** Omit it when adjacent text gives the same information. */
  label?: string;
}

export function Meter({ fraction, color = 'primary', label }: MeterProps) {
  const styles = useStyles();
  const backgroundColor = useCurrentTheme().colors[color];
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { backgroundColor, width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii }) => ({
  track: {
    alignSelf: 'stretch',
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: { flex: 1, borderRadius: radii.pill },
}));
