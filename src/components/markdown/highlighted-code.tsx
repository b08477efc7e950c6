import { memo, type ReactNode, useState } from 'react';
import { Text } from 'react-native';

import { createStylesHook } from '@/theme/theme';
import { typography } from '@/theme/tokens';

import { GROUP_SIZE, type GroupedItemProps, GroupedList } from './grouped-list';
import { type CodeLine, createCodeHighlighter } from './highlighter/code-highlighter';

interface HighlightedCodeProps {
  code: string;
  /** An unsupported language is shown without colours. */
  language: string;
  isStreaming?: boolean;
}

/** Selectable code without a frame. It wraps at the width of its parent. */
export function HighlightedCode({
  code,
  language,
  isStreaming = false,
}: HighlightedCodeProps): ReactNode {
  const [highlightCode] = useState(createCodeHighlighter);
  return (
    <GroupedList
      ItemComponent={Line}
      items={highlightCode(code, language, isStreaming)}
      LeafComponent={LineGroup}
      shared={undefined}
    />
  );
}

function LineGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Text selectable style={styles.code}>
      {children}
    </Text>
  );
}

const Line = memo(function Line({ item: { tokens }, index }: GroupedItemProps<CodeLine>) {
  const styles = useStyles();
  return (
    <>
      {index % GROUP_SIZE > 0 && '\n'}
      {/* An empty line at the end of a `Text` has no height. */}
      {tokens.length === 0 && ' '}
      {tokens.map(({ text, role }, tokenIndex) =>
        role === null ? (
          expandTabs(text)
        ) : (
          <Text key={tokenIndex} style={styles[role]}>
            {expandTabs(text)}
          </Text>
        ),
      )}
    </>
  );
});

/** Each platform has its own tab stops, and none is a multiple of the character width. */
function expandTabs(text: string): string {
  return text.replaceAll('\t', '    ');
}

const useStyles = createStylesHook((colors) => ({
  code: { ...typography.code, color: colors.textPrimary, writingDirection: 'ltr' },
  keyword: { color: colors.syntaxKeyword },
  property: { color: colors.syntaxProperty },
  string: { color: colors.success },
  function: { color: colors.warning },
  comment: { color: colors.textSecondary },
  deleted: { color: colors.danger },
}));
