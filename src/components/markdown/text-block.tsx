import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { createStylesHook } from '@/theme/theme';
import { fonts, spacing, typography } from '@/theme/tokens';

import type { TextBlock } from './parser/nodes';
import { renderSpans } from './spans';
import { isRightToLeftText } from './text-direction';

interface TextBlockViewProps {
  block: TextBlock;
  isFirst: boolean;
}

export function TextBlockView({ block, isFirst }: TextBlockViewProps): ReactNode {
  const styles = useStyles();
  const { spans, headingLevel } = block;
  const directionStyle = isRightToLeftText(spans) && styles.rightToLeft;

  if (headingLevel === null) {
    return (
      <Text selectable style={[styles.paragraph, directionStyle]}>
        {renderSpans(spans)}
      </Text>
    );
  }
  const levelStyle = [styles.heading1, styles.heading2, styles.heading3][headingLevel - 1];
  return (
    <Text
      role="heading"
      selectable
      style={[styles.heading, levelStyle, !isFirst && styles.sectionStart, directionStyle]}
    >
      {renderSpans(spans, true)}
    </Text>
  );
}

const useStyles = createStylesHook((colors) => ({
  paragraph: { ...typography.message, color: colors.textPrimary },
  heading: { ...typography.message, color: colors.textPrimary, fontFamily: fonts.semibold },
  heading1: typography.heading,
  heading2: typography.subheading,
  heading3: typography.header,
  sectionStart: { marginTop: spacing.sm },
  rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
}));
