import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { copyText } from '@/components/copy-text';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import type { JsonValue } from '@/domain/json';
import {
  formatJsonBlocks,
  formatTextBlocks,
  type JsonLine,
  type JsonSpanType,
} from '@/domain/tools/json-lines';
import { escapeHiddenCharacters } from '@/domain/tools/visible-text';
import type { ColorName } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

import { FrameRow } from './FrameRow';

interface JsonSection {
  name: 'arguments' | 'result';
  title: string;
  /** A string is shown as plain text. */
  value: JsonValue;
}

const SPAN_COLORS: Record<JsonSpanType, ColorName> = {
  plain: 'textPrimary',
  key: 'syntaxProperty',
  string: 'success',
  literal: 'syntaxKeyword',
};

/** Deeper levels would leave no room for the text. */
const MAX_INDENT_DEPTH = 6;

function JsonHeader({ name, title, value }: JsonSection): ReactNode {
  const copyValue = (): void =>
    copyText(typeof value === 'string' ? value : JSON.stringify(value, null, 2));
  return (
    <View style={styles.header}>
      <Text style={styles.title} variant="code">
        {escapeHiddenCharacters(title)}
      </Text>
      <IconButton
        color="textSecondary"
        icon={Copy}
        iconSize={16}
        label={`Copy ${name}`}
        onPress={copyValue}
      />
    </View>
  );
}

function JsonLineText({ depth, spans }: JsonLine): ReactNode {
  const marginLeft = Math.min(depth, MAX_INDENT_DEPTH) * spacing.lg;
  return (
    <Text style={[styles.line, { marginLeft }]} variant="code">
      {spans.map(({ type, text }, index) => (
        <Text color={SPAN_COLORS[type]} key={index} variant="code">
          {text}
        </Text>
      ))}
    </Text>
  );
}

interface JsonBlockProps {
  lines: JsonLine[];
  isFirst: boolean;
  isLast: boolean;
}

function JsonBlock({ lines, isFirst, isLast }: JsonBlockProps): ReactNode {
  return (
    <FrameRow hasSeparator={isFirst} isCode isLast={isLast}>
      <View style={[styles.block, isFirst && styles.firstBlock, isLast && styles.lastBlock]}>
        {lines.map((line, index) => (
          <JsonLineText key={index} {...line} />
        ))}
      </View>
    </FrameRow>
  );
}

/** The whole value as rows for `ToolSheetLayout`. Markup in it stays text. */
export function createJsonRows(section: JsonSection): ReactElement[] {
  const { name, value } = section;
  const blocks = typeof value === 'string' ? formatTextBlocks(value) : formatJsonBlocks(value);
  return [
    <FrameRow isCode isFirst key={name}>
      <JsonHeader {...section} />
    </FrameRow>,
    ...blocks.map((lines, index) => (
      <JsonBlock
        isFirst={index === 0}
        isLast={index === blocks.length - 1}
        key={`${name}-${index}`}
        lines={lines}
      />
    )),
  ];
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', paddingLeft: 14 },
  title: { flex: 1, paddingVertical: spacing.sm },
  block: { paddingHorizontal: 14 },
  firstBlock: { paddingTop: spacing.md },
  lastBlock: { paddingBottom: spacing.md },
  line: { textAlign: 'left', writingDirection: 'ltr' },
});
