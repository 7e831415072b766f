import { createContext, use } from 'react';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';

import { DARK_THEME, LIGHT_THEME, type Theme } from './theme';

export const ThemeContext = createContext(LIGHT_THEME);

export function useCurrentTheme(): Theme {
  return use(ThemeContext);
}

/** Builds the styles once for each color scheme, and returns a hook that selects them. */
export function createStylesHook<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (theme: Theme) => Styles): () => Styles {
  const lightStyles = buildStyles(LIGHT_THEME);
  const darkStyles = buildStyles(DARK_THEME);
  return function useStyles() {
    return useCurrentTheme().isDark ? darkStyles : lightStyles;
  };
}
