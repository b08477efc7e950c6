import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import type { Preferences } from '@/domain/preferences';
import { getTheme, ThemeContext } from '@/theme/theme';

interface AppearanceProviderProps {
  preferences: Preferences;
  children: ReactNode;
}

/** Applies the theme to the app's own views, the navigator and the system's interface. */
export function AppearanceProvider({ preferences, children }: AppearanceProviderProps): ReactNode {
  const mode = preferences.theme;
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = getTheme(mode === 'system' ? systemScheme : mode, preferences.accent);
  const background = theme.colors.backgroundPrimary;
  const navigationTheme = theme.scheme === 'dark' ? DarkTheme : DefaultTheme;

  // Sheets, pickers and the keyboard follow this override. react-native-web does not define it.
  useLayoutEffect(
    () => Appearance.setColorScheme?.(mode === 'system' ? 'unspecified' : mode),
    [mode],
  );

  useEffect(() => {
    void setBackgroundColorAsync(background);
    hideSplashScreen();
  }, [background]);

  return (
    <ThemeContext value={theme}>
      <ThemeProvider
        value={{ ...navigationTheme, colors: { ...navigationTheme.colors, background } }}
      >
        <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </ThemeContext>
  );
}
