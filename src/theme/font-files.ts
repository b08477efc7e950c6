import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_400Regular_Italic } from '@expo-google-fonts/geist/400Regular_Italic';
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import { Geist_600SemiBold_Italic } from '@expo-google-fonts/geist/600SemiBold_Italic';
import { GeistMono_400Regular } from '@expo-google-fonts/geist-mono/400Regular';

import { fonts } from './tokens';

export const FONT_FILES = {
  [fonts.regular]: Geist_400Regular,
  [fonts.italic]: Geist_400Regular_Italic,
  [fonts.medium]: Geist_500Medium,
  [fonts.semibold]: Geist_600SemiBold,
  [fonts.semiboldItalic]: Geist_600SemiBold_Italic,
  [fonts.mono]: GeistMono_400Regular,
};
