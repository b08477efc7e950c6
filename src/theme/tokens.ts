import type { TextStyle } from 'react-native';

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = {
  label: 6,
  code: 10,
  control: 12,
  card: 14,
  bubble: 16,
  composer: 22,
  sheet: 24,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  /** The window width from which the sidebar replaces the tab bar. */
  tabletBreakpoint: 768,
  sidebarWidth: 328,
  contentMaxWidth: 672,
  formMaxWidth: 480,
} as const;

/** Each weight is its own font file, so text sets `fontFamily` and never `fontWeight`. */
export const fonts = {
  regular: 'Geist_400Regular',
  italic: 'Geist_400Regular_Italic',
  medium: 'Geist_500Medium',
  semibold: 'Geist_600SemiBold',
  semiboldItalic: 'Geist_600SemiBold_Italic',
  mono: 'GeistMono_400Regular',
} as const;

export const typography = {
  display: { fontFamily: fonts.semibold, fontSize: 34, lineHeight: 39, letterSpacing: -0.9 },
  title: { fontFamily: fonts.semibold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  subheading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  header: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  message: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 25 },
  /** Buttons and list titles. */
  label: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  row: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  rowStrong: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  /** Tab labels and badges. */
  small: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  code: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 19 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const SPRING = { stiffness: 600, damping: 40, mass: 1 } as const;
