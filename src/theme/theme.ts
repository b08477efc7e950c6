import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type Accent, DEFAULT_PREFERENCES } from '@/domain/preferences';

import { type Colors, type ColorScheme, createColors } from './colors';

export interface Theme {
  scheme: ColorScheme;
  accent: Accent;
  colors: Colors;
}

const themes = new Map<string, Theme>();

/** Returns the same object for the same arguments, so it can key a cache. */
export function getTheme(scheme: ColorScheme, accent: Accent): Theme {
  const key = `${scheme}:${accent}`;
  const theme = themes.get(key) ?? { scheme, accent, colors: createColors(scheme, accent) };
  themes.set(key, theme);
  return theme;
}

export const ThemeContext = createContext<Theme>(getTheme('light', DEFAULT_PREFERENCES.accent));

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that gives the styles of the current theme, built once per theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(defineStyles(theme.colors));
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
