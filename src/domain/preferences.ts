export const THEME_MODES = ['system', 'light', 'dark'] as const;
export type ThemeMode = (typeof THEME_MODES)[number];

export const ACCENTS = ['a1', 'a2', 'a3', 'a4', 'a5'] as const;
export type Accent = (typeof ACCENTS)[number];

export interface Preferences {
  theme: ThemeMode;
  accent: Accent;
}

export const DEFAULT_PREFERENCES: Preferences = { theme: 'system', accent: 'a1' };
