import { Fragment, type ReactNode } from 'react';
import { Text as NativeText, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { escapeHiddenCharacters } from '@/domain/tools/visible-text';
import type { DiffSpan } from '@/domain/tools/word-diff';
import { createTint } from '@/theme/colors';
import { createStylesHook } from '@/theme/theme';
import { spacing, typography } from '@/theme/tokens';

const LABEL_WIDTH = 60;
const MARKUP_STYLE = { fontFamily: typography.code.fontFamily, fontSize: typography.code.fontSize };

interface ValueChangeProps {
  label: string;
  before: string | null;
  after: string;
}

/** A tag, or the end of a comment that a change has divided. */
const MARKUP_PATTERN = /(<[^<>]*>|<!--|-->)/;

/** Sets markup apart in the code font, which also does not draw `-->` as an arrow. */
function renderMarkup(text: string): ReactNode[] {
  return text.split(MARKUP_PATTERN).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      // Unlike `Text`, it inherits the colour and decoration of the change.
      <NativeText key={index} style={MARKUP_STYLE}>
        {part}
      </NativeText>
    ),
  );
}

function formatValue(value: string): string {
  return escapeHiddenCharacters(value) || 'Empty';
}

/** A short field: the old value struck through, above the new one. */
export function ValueChange({ label, before, after }: ValueChangeProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const origin = before === null ? '' : `from ${formatValue(before)} to `;
  return (
    <View
      accessible
      aria-label={`${label}: ${origin}${formatValue(after)}`}
      role="group"
      style={styles.valueRow}
    >
      <Text
        color="textSecondary"
        style={[styles.label, { minWidth: LABEL_WIDTH * fontScale }]}
        variant="caption"
      >
        {label}
      </Text>
      <View style={styles.values}>
        {before !== null && (
          <Text color="textSecondary" style={before !== '' && styles.struck}>
            {renderMarkup(formatValue(before))}
          </Text>
        )}
        <Text color={after ? 'textPrimary' : 'textSecondary'} variant="rowStrong">
          {renderMarkup(formatValue(after))}
        </Text>
      </View>
    </View>
  );
}

/** Keeps an old word and its replacement from reading as one word. */
const THIN_SPACE = '\u2009';

const SPOKEN_PREFIXES = { unchanged: '', omitted: '', removed: 'Removed: ', added: 'Added: ' };

interface DiffChunkProps {
  /** Set on a field's first chunk. */
  label: string | null;
  spans: DiffSpan[];
  isLastChunk: boolean;
}

/** A part of a word diff. Lines mark the changes as well as colours do. */
export function DiffChunk({ label, spans, isLastChunk }: DiffChunkProps): ReactNode {
  const styles = useStyles();
  const spokenText = spans.map(({ type, text }) => SPOKEN_PREFIXES[type] + text.trim()).join('. ');
  return (
    <View
      accessible
      aria-label={label === null ? spokenText : `${label}: ${spokenText}`}
      role="group"
      style={[styles.chunk, isLastChunk && styles.lastChunk]}
    >
      {label !== null && (
        <Text color="textSecondary" style={styles.chunkLabel} variant="caption">
          {label}
        </Text>
      )}
      <Text style={styles.prose}>
        {spans.map(({ type, text }, index) => (
          <Fragment key={index}>
            {type === 'added' && spans[index - 1]?.type === 'removed' && THIN_SPACE}
            <Text style={[styles.prose, styles[type]]}>{renderMarkup(text)}</Text>
          </Fragment>
        ))}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  valueRow: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  label: { maxWidth: '40%', paddingTop: 1 },
  values: { flex: 1, gap: spacing.xxs },
  struck: { textDecorationLine: 'line-through' },
  chunk: { paddingHorizontal: 14 },
  lastChunk: { paddingBottom: spacing.md },
  chunkLabel: { paddingBottom: spacing.xs, paddingTop: spacing.md },
  prose: { lineHeight: 22 },
  unchanged: { color: colors.textPrimary },
  omitted: { color: colors.textSecondary },
  removed: {
    backgroundColor: createTint(colors.danger),
    color: colors.danger,
    textDecorationLine: 'line-through',
  },
  added: {
    backgroundColor: createTint(colors.success),
    color: colors.success,
    textDecorationLine: 'underline',
  },
}));
