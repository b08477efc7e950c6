import { Platform, type TextInputProps } from 'react-native';

import { useTheme } from '@/theme/theme';

/** 30%, as a hexadecimal suffix. */
const HIGHLIGHT_ALPHA = '4d';

/** The colour props of every `TextInput`. */
export function useInputColors(): TextInputProps {
  const { colors, scheme } = useTheme();
  return {
    cursorColor: colors.accent,
    keyboardAppearance: scheme,
    placeholderTextColor: colors.textSecondary,
    // iOS derives a translucent highlight from this colour, and Android paints it unchanged.
    selectionColor: Platform.OS === 'android' ? colors.accent + HIGHLIGHT_ALPHA : colors.accent,
    selectionHandleColor: colors.accent,
  };
}
