import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider, useTheme as usePaperTheme } from 'react-native-paper';

import { AppearanceContext, useStoredAppearance } from './appearance';
import { createPaperTheme } from './libraryThemes';
import { DARK_THEME, LIGHT_THEME } from './theme';
import { ThemeContext } from './themeContext';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const appearanceSetting = useStoredAppearance();
  const { appearance } = appearanceSetting;
  const systemScheme = useColorScheme();
  const theme =
    (appearance === 'system' ? systemScheme : appearance) === 'dark' ? DARK_THEME : LIGHT_THEME;
  // Outside its provider this is Paper's default theme. Importing that by name bundles all of Paper.
  const baseTheme = usePaperTheme();
  const paperTheme = useMemo(() => createPaperTheme(theme, baseTheme), [theme, baseTheme]);
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <PaperProvider theme={paperTheme}>
        <AppearanceContext value={appearanceSetting}>{children}</AppearanceContext>
      </PaperProvider>
    </ThemeContext>
  );
}
