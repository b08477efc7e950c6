import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import type { TextSegment } from '@/domain/search-snippet';
import { createTint } from '@/theme/colors';
import { createStylesHook } from '@/theme/theme';
import { fonts, spacing } from '@/theme/tokens';

/** The children of a `Text`, from which they inherit their size. */
export function HighlightedSegments({ segments }: { segments: TextSegment[] }): ReactNode {
  const styles = useStyles();
  return segments.map(({ text, isMatch }, index) => (
    <NativeText key={index} style={isMatch && styles.match}>
      {text}
    </NativeText>
  ));
}

const useStyles = createStylesHook((colors) => ({
  match: {
    backgroundColor: createTint(colors.accent),
    borderRadius: spacing.xs,
    color: colors.accent,
    fontFamily: fonts.medium,
  },
}));
