import Copy from 'lucide-react-native/icons/copy';
import { memo, type ReactNode, type RefObject, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/theme';
import { sizes, spacing } from '@/theme/tokens';

import { copyText } from '../copy-text';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { BlockFrame } from './block-frame';
import { HighlightedCode } from './highlighted-code';
import { HorizontalScroller } from './horizontal-scroller';
import type { CodeBlock } from './parser/nodes';

export function CodeBlockView({ block }: { block: CodeBlock }): ReactNode {
  const styles = useStyles();
  const code = block.code.endsWith('\n') ? block.code.slice(0, -1) : block.code;

  // The header reads the code through a ref, so that it does not render on every delta.
  const codeRef = useRef(code);
  useLayoutEffect(() => {
    codeRef.current = code;
  }, [code]);

  return (
    <BlockFrame>
      <CodeHeader codeRef={codeRef} language={block.language} />
      <HorizontalScroller>
        <View style={styles.body}>
          <HighlightedCode code={code} isStreaming={block.isStreaming} language={block.language} />
        </View>
      </HorizontalScroller>
    </BlockFrame>
  );
}

interface CodeHeaderProps {
  language: string;
  codeRef: RefObject<string>;
}

const CodeHeader = memo(function CodeHeader({ language, codeRef }: CodeHeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Text color="textSecondary" numberOfLines={1} style={styles.language} variant="code">
        {language || 'text'}
      </Text>
      <Touchable
        aria-label="Copy code"
        onPress={() => copyText(codeRef.current)}
        style={styles.copyButton}
      >
        <Icon color="textSecondary" icon={Copy} size={16} />
        <Text color="textSecondary" variant="caption">
          Copy
        </Text>
      </Touchable>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  header: {
    alignItems: 'center',
    backgroundColor: colors.backgroundSubtle,
    flexDirection: 'row',
    paddingLeft: spacing.md,
  },
  language: { flex: 1 },
  copyButton: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs + spacing.xxs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  body: { padding: spacing.md },
}));
