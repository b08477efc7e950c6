import type { Span, TableColumn } from './nodes';

// React Native has no table layout. Every row gives its cells the same estimated widths instead.
const CHARACTER_WIDTH = 8;
/** For bold text and inline code. */
const WIDE_CHARACTER_WIDTH = 9;
const CELL_PADDING = 26;
/** Widths grow in steps, because each change renders every row again. */
const WIDTH_STEP = 16;
/** Two wrapped columns fit a 360 pt screen. */
const WRAPPED_WIDTH = 160;
/** A cell that would wrap to more lines than this gets a wider column. */
const WRAPPED_LINE_COUNT = 4;
const MAX_MIN_WIDTH = 256;
const MAX_PREFERRED_WIDTH = 480;

/** CJK, Hangul and full-width forms count as 2 characters; capitals and digits as 1.3. */
const FULL_WIDTH_CHARACTERS = /[\u2e80-\ud7af\uf900-\ufaff\uff00-\uff60]/g;
const WIDE_CHARACTERS = /[A-Z\dmw%@]/g;

export function measureCell(spans: Span[], alignment: TableColumn['alignment']): TableColumn {
  const text = spans.map((span) => span.text).join('');
  const longestWord = text
    .split(' ')
    .reduce((longest, word) => (word.length > longest.length ? word : longest));
  const hasWideFont = spans.some((span) => span.isBold || span.isCode);
  const characterWidth = hasWideFont ? WIDE_CHARACTER_WIDTH : CHARACTER_WIDTH;
  const lineWidth = estimateWidth(text, characterWidth);
  const wrappedWidth = Math.max(
    WRAPPED_WIDTH,
    lineWidth / WRAPPED_LINE_COUNT,
    estimateWidth(longestWord, characterWidth),
  );
  return {
    alignment,
    minWidth: roundWidth(Math.min(lineWidth, wrappedWidth, MAX_MIN_WIDTH)),
    preferredWidth: roundWidth(Math.min(lineWidth, MAX_PREFERRED_WIDTH)),
  };
}

/** Returns `column` widened to fit `other`. */
export function widenColumn(column: TableColumn, other: TableColumn = column): TableColumn {
  return {
    alignment: column.alignment,
    minWidth: Math.max(column.minWidth, other.minWidth),
    preferredWidth: Math.max(column.preferredWidth, other.preferredWidth),
  };
}

function estimateWidth(text: string, characterWidth: number): number {
  const fullWidthCount = text.match(FULL_WIDTH_CHARACTERS)?.length ?? 0;
  const wideCount = text.match(WIDE_CHARACTERS)?.length ?? 0;
  return (text.length + fullWidthCount + wideCount * 0.3) * characterWidth + CELL_PADDING;
}

function roundWidth(width: number): number {
  return Math.ceil(width / WIDTH_STEP) * WIDTH_STEP;
}
