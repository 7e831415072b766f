import { type ColorName, DARK_COLORS, LIGHT_COLORS } from './colors';
import { TYPOGRAPHY } from './typography';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 };
export const RADII = { input: 12, avatar: 12, button: 14, card: 16, sheet: 24, pill: 999 };
export const SIZES = {
  touchTarget: 44,
  search: 46,
  input: 50,
  button: 52,
  floatingButton: 56,
  row: 72,
};

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  typography: typeof TYPOGRAPHY;
  spacing: typeof SPACING;
  radii: typeof RADII;
  sizes: typeof SIZES;
}

const SHARED_TOKENS = { typography: TYPOGRAPHY, spacing: SPACING, radii: RADII, sizes: SIZES };

export const LIGHT_THEME: Theme = { ...SHARED_TOKENS, isDark: false, colors: LIGHT_COLORS };
export const DARK_THEME: Theme = { ...SHARED_TOKENS, isDark: true, colors: DARK_COLORS };
