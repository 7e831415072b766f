import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import type { Product } from '../domain/records';
import { ARTWORK_COLORS } from '../theme/colors';

type PackageType = NonNullable<Product['packageType']>;

const { gold, plum, highlight } = ARTWORK_COLORS;

const PACKAGE_SHAPES: Record<PackageType, (color: string) => ReactElement> = {
  lipstick: (color) => (
    <G>
      <Path d="M41 44V27q0-3 3-5l11-7q4-2 4 3v26z" fill={color} />
      <Rect x="38" y="43" width="24" height="15" rx="2" fill={gold} />
      <Rect x="35" y="57" width="30" height="29" rx="4" fill={plum} />
      <Rect x="44" y="27" width="3" height="13" rx="1.5" fill={highlight} opacity={0.45} />
      <Rect x="40" y="62" width="3" height="19" rx="1.5" fill={highlight} opacity={0.45} />
    </G>
  ),
  bottle: (color) => (
    <G>
      <Rect x="42" y="13" width="16" height="17" rx="3" fill={plum} />
      <Rect x="40" y="28" width="20" height="7" rx="1.5" fill={gold} />
      <Rect x="32" y="34" width="36" height="53" rx="9" fill={color} />
      <Rect x="43" y="55" width="18" height="14" rx="2" fill={highlight} opacity={0.8} />
      <Rect x="36" y="42" width="3" height="36" rx="1.5" fill={highlight} opacity={0.45} />
    </G>
  ),
  jar: (color) => (
    <G>
      <Rect x="25" y="30" width="50" height="15" rx="4" fill={gold} />
      <Rect x="22" y="44" width="56" height="32" rx="10" fill={color} />
      <Rect x="39" y="54" width="22" height="11" rx="2" fill={highlight} opacity={0.8} />
      <Rect x="27" y="51" width="3" height="17" rx="1.5" fill={highlight} opacity={0.45} />
    </G>
  ),
  tube: (color) => (
    <G>
      <Path d="M31 15h38l-8 56H39z" fill={color} />
      <Rect x="30" y="13" width="40" height="5" rx="1.5" fill={gold} />
      <Rect x="38" y="70" width="24" height="17" rx="3" fill={plum} />
      <Circle cx="50" cy="39" r="8" fill={highlight} opacity={0.8} />
    </G>
  ),
  dropper: (color) => (
    <G>
      <Rect x="45" y="11" width="10" height="21" rx="5" fill={plum} />
      <Rect x="41" y="29" width="18" height="12" rx="2" fill={gold} />
      <Path d="M44 41h12q11 2 11 13v26q0 7-7 7H40q-7 0-7-7V54q0-11 11-13z" fill={color} />
      <Rect x="44" y="59" width="16" height="14" rx="2" fill={highlight} opacity={0.8} />
      <Rect x="37" y="53" width="3" height="26" rx="1.5" fill={highlight} opacity={0.45} />
    </G>
  ),
  compact: (color) => (
    <G>
      <Circle cx="50" cy="50" r="32" fill={plum} />
      <Circle cx="50" cy="50" r="27" fill={gold} />
      <Circle cx="50" cy="50" r="24" fill={color} />
      <Path
        d="M34 46a17 17 0 0 1 12-12"
        stroke={highlight}
        strokeWidth="3"
        strokeLinecap="round"
        fill="none"
        opacity={0.5}
      />
    </G>
  ),
  wand: (color) => (
    <G>
      <Rect x="31" y="38" width="16" height="49" rx="6" fill={color} />
      <Rect x="33" y="33" width="12" height="7" rx="1.5" fill={gold} />
      <Rect x="56" y="58" width="14" height="29" rx="5" fill={gold} />
      <Rect x="62" y="34" width="2" height="25" fill={plum} />
      <Path
        d="M63 14v22m-3-19h6m-7 4h8m-9 4h10m-10 4h10m-9 4h8"
        stroke={plum}
        strokeWidth="2"
        strokeLinecap="round"
      />
      <Rect x="34" y="46" width="3" height="32" rx="1.5" fill={highlight} opacity={0.45} />
    </G>
  ),
};

export function ProductArtwork({
  packageType,
  color,
}: {
  packageType: PackageType;
  color: string;
}) {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100">
      {PACKAGE_SHAPES[packageType](color)}
    </Svg>
  );
}
