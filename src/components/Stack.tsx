import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '../theme/theme';

interface StackProps extends ViewProps {
  direction?: 'row' | 'column';
  gap?: keyof typeof SPACING | 'none';
  align?: ViewStyle['alignItems'];
  flex?: number;
}

/** Lays out its children in one direction with a gap from the spacing scale. */
export function Stack({
  direction = 'column',
  gap = 'md',
  align,
  flex,
  style,
  ...props
}: StackProps) {
  const layout = {
    flexDirection: direction,
    gap: gap === 'none' ? 0 : SPACING[gap],
    alignItems: align,
    flex,
  };
  return <View style={[layout, style]} {...props} />;
}
