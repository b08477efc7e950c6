import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { LoadingState } from '@/components/ui/loading-state';
import { Text } from '@/components/ui/text';
import type { ToolCall } from '@/domain/tool-call';
import { comparePost, type FieldChange } from '@/domain/tools/post-comparison';
import { chunkSpans } from '@/domain/tools/text-spans';
import { escapeHiddenCharacters } from '@/domain/tools/visible-text';
import { type DiffSpan, diffWords, omitUnchangedText } from '@/domain/tools/word-diff';
import { FrameRow } from '@/features/tool-calls/FrameRow';
import { spacing } from '@/theme/tokens';

import { DiffChunk, ValueChange } from './FieldChangeRows';
import type { PostSnapshot } from './post-snapshot';

/** A longer value goes through the word diff, and shows only this much until it is expanded. */
const PREVIEW_LENGTH = 320;
const ELLIPSIS: DiffSpan = { type: 'omitted', text: ' …' };

interface FieldContents {
  /** The contents of the field's rows. */
  full: ReactElement[];
  /** Null when the field is short enough to show whole. */
  preview: ReactElement | null;
}

function createFieldContents({ label, before, after, isProse }: FieldChange): FieldContents {
  if (!isProse && Math.max(before?.length ?? 0, after.length) <= PREVIEW_LENGTH) {
    return {
      full: [<ValueChange after={after} before={before} key={0} label={label} />],
      preview: null,
    };
  }
  const spans: DiffSpan[] =
    before === null
      ? [{ type: 'unchanged', text: after }]
      : omitUnchangedText(diffWords(before, after));
  const chunks = chunkSpans(
    spans.map((span) => ({ ...span, text: escapeHiddenCharacters(span.text) })),
  );
  const [previewSpans = [], ...otherSpans] = chunkSpans(chunks[0] ?? [], PREVIEW_LENGTH);
  const isLong = chunks.length > 1 || otherSpans.length > 0;
  return {
    full: chunks.map((chunk, index) => (
      <DiffChunk
        isLastChunk={index === chunks.length - 1}
        key={index}
        label={index === 0 ? label : null}
        spans={chunk}
      />
    )),
    preview: isLong ? (
      <DiffChunk isLastChunk label={label} spans={[...previewSpans, ELLIPSIS]} />
    ) : null,
  };
}

interface ComparisonContents {
  fields: FieldContents[];
  note: string | null;
}

function buildComparison(call: ToolCall, snapshot: PostSnapshot | null): ComparisonContents {
  // Without the current post, a list of new values would read as if it were a comparison.
  if (!snapshot || snapshot.failure) return { fields: [], note: null };
  const { changes, note } = comparePost(call, snapshot.post);
  return { fields: changes.map(createFieldContents), note };
}

/**
 * The before and after of each changed field, as rows for `ToolSheetLayout`. A long field starts
 * as a preview, so that the tool's name and arguments stay near.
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

  const expandButton = (
    <Button
      icon={ChevronDown}
      isCompact
      label="Show all"
      onPress={() => setIsExpanded(true)}
      variant="plain"
    />
  );
  const items = fields.flatMap(({ full, preview }, fieldIndex) =>
    (preview && !isExpanded ? [preview, expandButton] : full).map((content, index) => ({
      key: `change-${fieldIndex}-${index}`,
      hasSeparator: index === 0 || content === expandButton,
      content,
    })),
  );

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
