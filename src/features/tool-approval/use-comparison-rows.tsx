import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { LoadingState } from '@/components/ui/loading-state';
import { Text } from '@/components/ui/text';
import type { ToolCall } from '@/domain/tool-call';
import { comparePost, type FieldChange } from '@/domain/tools/post-comparison';
import { chunkSpans } from '@/domain/tools/text-spans';
import { escapeHiddenCharacters } from '@/domain/tools/visible-text';
import { diffWords, omitUnchangedText } from '@/domain/tools/word-diff';
import { FrameRow } from '@/features/tool-calls/FrameRow';
import { spacing } from '@/theme/tokens';

import { DiffChunk, ValueChange } from './FieldChangeRows';
import type { PostSnapshot } from './post-snapshot';

/** Longer values go through the word diff, which splits them into rows. */
const MAX_SHORT_VALUE_LENGTH = 300;

function createChangeContents({ label, before, after, isProse }: FieldChange): ReactElement[] {
  if (!isProse && Math.max(before?.length ?? 0, after.length) <= MAX_SHORT_VALUE_LENGTH) {
    return [<ValueChange after={after} before={before} key={0} label={label} />];
  }
  const spans =
    before === null
      ? [{ type: 'unchanged' as const, text: after }]
      : omitUnchangedText(diffWords(before, after));
  const chunks = chunkSpans(
    spans.map((span) => ({ ...span, text: escapeHiddenCharacters(span.text) })),
  );
  return chunks.map((chunk, index) => (
    <DiffChunk
      isLastChunk={index === chunks.length - 1}
      key={index}
      label={index === 0 ? label : null}
      spans={chunk}
    />
  ));
}

interface ComparisonContents {
  /** The row contents of each changed field. */
  fields: ReactElement[][];
  note: string | null;
}

function buildComparison(call: ToolCall, snapshot: PostSnapshot | null): ComparisonContents {
  // Without the current post, a list of new values would read as if it were a comparison.
  if (!snapshot || snapshot.failure) return { fields: [], note: null };
  const { changes, note } = comparePost(call, snapshot.post);
  return { fields: changes.map(createChangeContents), note };
}

/**
 * The before and after of each changed field, as rows for `ToolSheetLayout`. A long field starts
 * with its first chunk only, so that the tool's name and arguments stay near.
 */
export function useComparisonRows(call: ToolCall, snapshot: PostSnapshot | null): ReactElement[] {
  const [isExpanded, setIsExpanded] = useState(false);
  const { fields, note } = buildComparison(call, snapshot);

  if (!snapshot) {
    return [
      <FrameRow isFirst isLast key="loading">
        <LoadingState label="Reading the current post" />
      </FrameRow>,
    ];
  }

  const items = fields.flatMap((contents, fieldIndex) => {
    const isCollapsed = contents.length > 1 && !isExpanded;
    const visibleContents = isCollapsed
      ? [
          contents[0],
          <Button
            isCompact
            key="expand"
            label="Show all"
            onPress={() => setIsExpanded(true)}
            variant="plain"
          />,
        ]
      : contents;
    return visibleContents.map((content, index) => ({
      key: `change-${fieldIndex}-${index}`,
      hasSeparator: index === 0,
      content,
    }));
  });

  const rows = items.map(({ key, hasSeparator, content }, index) => (
    <FrameRow
      hasSeparator={hasSeparator}
      isFirst={index === 0}
      isLast={index === items.length - 1}
      key={key}
    >
      {content}
    </FrameRow>
  ));
  if (note === null) return rows;
  return [
    ...rows,
    <View key="note" style={styles.note}>
      <Text color="textSecondary" variant="caption">
        {note}
      </Text>
    </View>,
  ];
}

const styles = StyleSheet.create({ note: { paddingTop: spacing.sm } });
