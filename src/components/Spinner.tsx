import { ActivityIndicator } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useCurrentTheme } from '../theme/themeContext';

interface SpinnerProps {
  color?: ColorName;
  /** Omit it when adjacent text gives the same information. */
  label?: string;
}

export function Spinner({ color = 'primary', label }: SpinnerProps) {
  const { colors } = useCurrentTheme();
  return <ActivityIndicator aria-hidden={!label} aria-label={label} color={colors[color]} />;
}
