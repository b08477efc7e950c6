import { memo, type ReactNode } from 'react';
import { Text } from 'react-native';

import { createStylesHook } from '@/theme/theme';
import { fonts, typography } from '@/theme/tokens';

import { openLink } from './open-link';
import type { Span } from './parser/nodes';

/** Returns the children of a `Text`. `isParentBold` keeps italics in a heading bold. */
export function renderSpans(spans: Span[], isParentBold = false): ReactNode {
  return spans.map((span, index) =>
    span.isBold || span.isItalic || span.isStruck || span.isCode || span.url !== null ? (
      <StyledSpan key={index} isParentBold={isParentBold} span={span} />
    ) : (
      span.text
    ),
  );
}

interface StyledSpanProps {
  span: Span;
  isParentBold: boolean;
}

const StyledSpan = memo(function StyledSpan({ span, isParentBold }: StyledSpanProps) {
  const styles = useStyles();
  const { text, isBold, isItalic, isStruck, isCode, url } = span;
  const style = [
    isBold && styles.bold,
    isItalic && (isBold || isParentBold ? styles.boldItalic : styles.italic),
    isCode && (isParentBold ? styles.headingCode : styles.code),
    url !== null && styles.link,
    isStruck && styles.struck,
  ];
  if (url === null) return <Text style={style}>{text}</Text>;
  return (
    <Text onPress={() => openLink(url)} role="link" style={style}>
      {text}
    </Text>
  );
});

const useStyles = createStylesHook((colors) => ({
  bold: { fontFamily: fonts.semibold },
  italic: { fontFamily: fonts.italic },
  boldItalic: { fontFamily: fonts.semiboldItalic },
  // A nested `Text` has no padding or corner radius on a phone.
  code: {
    backgroundColor: colors.backgroundControl,
    fontFamily: fonts.mono,
    fontSize: typography.row.fontSize,
  },
  headingCode: { fontFamily: fonts.mono },
  link: { color: colors.accent, textDecorationLine: 'underline' },
  struck: { color: colors.textSecondary, textDecorationLine: 'line-through' },
}));
