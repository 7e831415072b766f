import { View } from 'react-native';

import { formatInitials } from '../domain/personName';
import { PASTEL_COLORS } from '../theme/colors';
import { RADII, SIZES } from '../theme/theme';
import { Text } from './Text';

const BACKGROUND_COLORS = Object.values(PASTEL_COLORS);

function getBackgroundColor(name: string): string | undefined {
  const codeSum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return BACKGROUND_COLORS[codeSum % BACKGROUND_COLORS.length];
}

export function Avatar({ name, size = SIZES.touchTarget }: { name: string; size?: number }) {
  const scale = size / SIZES.touchTarget;
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.avatar * scale,
        backgroundColor: getBackgroundColor(name),
      }}
    >
      <Text
        variant="amount"
        color="onPastel"
        allowFontScaling={false}
        style={{ fontSize: 15 * scale, lineHeight: 20 * scale }}
      >
        {formatInitials(name)}
      </Text>
    </View>
  );
}
