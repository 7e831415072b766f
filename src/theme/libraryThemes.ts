import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, type MD3Theme } from 'react-native-paper';

import type { Theme } from './theme';
import { FONT_FAMILIES } from './typography';

export function createPaperTheme({ isDark, colors }: Theme, baseTheme: MD3Theme): MD3Theme {
  return {
    ...baseTheme,
    dark: isDark,
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.regular } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.background,
      surface: colors.surface,
      surfaceVariant: colors.surfaceMuted,
      onSurface: colors.text,
      onSurfaceVariant: colors.textMuted,
      outline: colors.outline,
      error: colors.error,
      backdrop: colors.scrim,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: colors.primaryTint,
    },
  };
}

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.primary,
    },
  };
}
