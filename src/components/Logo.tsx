import Svg, { Path, Rect } from 'react-native-svg';

import { ARTWORK_COLORS } from '../theme/colors';

export function Logo({ size }: { size: number }) {
  const { berry, petal } = ARTWORK_COLORS;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width="100" height="100" rx="24" fill={berry} />
      <Path d="M50 17C61 32 73 44 73 59a23 23 0 0 1-46 0c0-15 12-27 23-42z" fill={petal} />
      <Path
        d="M50 57q-5-4-12-3v13q7-1 12 3 5-4 12-3V54q-7-1-12 3zv13"
        fill="none"
        stroke={berry}
        strokeWidth="3"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
