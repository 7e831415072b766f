import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useCurrentTheme } from '../theme/themeContext';
import { MAX_FONT_SCALES, type TextVariant } from '../theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const { typography, colors } = useCurrentTheme();
  const isTitle = variant === 'display' || variant === 'title';
  return (
    <NativeText
      maxFontSizeMultiplier={isTitle ? MAX_FONT_SCALES.constrained : MAX_FONT_SCALES.regular}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
