import type { Accent } from '@/domain/preferences';

export type ColorScheme = 'light' | 'dark';

const LIGHT_PALETTE = {
  backgroundPrimary: '#ffffff',
  backgroundGrouped: '#f5f5f5',
  backgroundElevated: '#ffffff',
  /** The header of a table or code block. */
  backgroundSubtle: '#f5f5f5',
  backgroundControl: '#efefef',
  backgroundDanger: '#fbf1f1',
  textPrimary: '#262626',
  textSecondary: '#666666',
  textOnAccent: '#ffffff',
  /** Below 4.5:1, so never for readable text. */
  iconDisabled: '#a3a3a3',
  separator: '#00000014',
  /** Behind light controls that lie over a photo or the camera. */
  scrim: '#000000a6',
  success: '#046c4e',
  warning: '#9a4708',
  danger: '#b91c1c',
  syntaxKeyword: '#6d28d9',
  syntaxProperty: '#1d5bd8',
};

const DARK_PALETTE: typeof LIGHT_PALETTE = {
  backgroundPrimary: '#141414',
  backgroundGrouped: '#0c0c0c',
  backgroundElevated: '#1c1c1c',
  backgroundSubtle: '#1c1c1c',
  backgroundControl: '#262626',
  backgroundDanger: '#261b1b',
  textPrimary: '#f5f5f5',
  textSecondary: '#a3a3a3',
  textOnAccent: '#141414',
  iconDisabled: '#595959',
  separator: '#ffffff14',
  scrim: '#000000a6',
  success: '#34d399',
  warning: '#fbbf24',
  danger: '#f87171',
  syntaxKeyword: '#a78bfa',
  syntaxProperty: '#60a5fa',
};

export const ACCENT_COLORS: Record<ColorScheme, Record<Accent, string>> = {
  light: { a1: '#1d5bd8', a2: '#8a5a00', a3: '#0b6e66', a4: '#be123c', a5: '#6d28d9' },
  dark: { a1: '#60a5fa', a2: '#d9ac54', a3: '#2dd4bf', a4: '#fb7185', a5: '#a78bfa' },
};

export type Colors = typeof LIGHT_PALETTE & { accent: string };

export type ColorName = keyof Colors;

export function createColors(scheme: ColorScheme, accent: Accent): Colors {
  const palette = scheme === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  return { ...palette, accent: ACCENT_COLORS[scheme][accent] };
}

/** A six-digit `color` at 11% opacity: the background of a chip or label in that colour. */
export function createTint(color: string): string {
  return `${color}1c`;
}
