import { type ReactNode, useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { ARTWORK_COLORS } from '../theme/colors';

interface BubbleProps {
  size: number;
  /** One of `PASTEL_COLORS`. */
  color: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A glossy sphere with centered content. */
export function Bubble({ size, color, style, children }: BubbleProps) {
  const gradientId = `bubble${useId().replace(/\W/g, '')}`;
  const shape = { width: size, height: size, borderRadius: size / 2, backgroundColor: color };
  const glow = { boxShadow: `0 ${size / 16}px ${size / 7}px ${color}55` };
  return (
    <View style={[styles.bubble, shape, glow, style]}>
      <Svg
        aria-hidden
        width={size}
        height={size}
        viewBox="0 0 100 100"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <RadialGradient
            id={`${gradientId}Shine`}
            cx="30"
            cy="20"
            r="48"
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset="0" stopColor={ARTWORK_COLORS.highlight} stopOpacity={0.85} />
            <Stop offset="0.5" stopColor={ARTWORK_COLORS.highlight} stopOpacity={0.28} />
            <Stop offset="1" stopColor={ARTWORK_COLORS.highlight} stopOpacity={0} />
          </RadialGradient>
          <RadialGradient
            id={`${gradientId}Shade`}
            cx="42"
            cy="38"
            r="66"
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset="0.72" stopColor={ARTWORK_COLORS.berry} stopOpacity={0} />
            <Stop offset="1" stopColor={ARTWORK_COLORS.berry} stopOpacity={0.16} />
          </RadialGradient>
        </Defs>
        <Circle cx="50" cy="50" r="50" fill={`url(#${gradientId}Shine)`} />
        <Circle cx="50" cy="50" r="50" fill={`url(#${gradientId}Shade)`} />
      </Svg>
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { alignItems: 'center', justifyContent: 'center' },
});
