import type { LucideIcon } from 'lucide-react-native';

import type { ColorName } from '../theme/colors';
import { useCurrentTheme } from '../theme/themeContext';

export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  color?: ColorName;
  size?: number;
}

export function Icon({ glyph: Glyph, color = 'text', size = 20 }: IconProps) {
  return <Glyph aria-hidden color={useCurrentTheme().colors[color]} size={size} />;
}
