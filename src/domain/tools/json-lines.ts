import type { JsonValue } from '../json';
import { chunkSpans, MAX_CHUNK_LENGTH, type Span } from './text-spans';
import { escapeHiddenCharacters } from './visible-text';

export type JsonSpanType = 'plain' | 'key' | 'string' | 'literal';

type JsonSpan = Span<JsonSpanType>;

export interface JsonLine {
  depth: number;
  spans: JsonSpan[];
}

/** A shorter line still takes a whole line of the screen. */
const MIN_LINE_WEIGHT = 40;

function formatScalar(value: string | number | boolean | null): string {
  return escapeHiddenCharacters(JSON.stringify(value));
}

function formatLines(
  value: JsonValue,
  depth: number,
  prefix: JsonSpan[],
  suffix: string,
): JsonLine[] {
  const createLines = (...spans: JsonSpan[]): JsonLine[] =>
    chunkSpans(spans).map((chunk) => ({ depth, spans: chunk }));

  if (value === null || typeof value !== 'object') {
    const type = typeof value === 'string' ? 'string' : 'literal';
    return createLines(
      ...prefix,
      { type, text: formatScalar(value) },
      { type: 'plain', text: suffix },
    );
  }

  const isArray = Array.isArray(value);
  const [opening, closing] = isArray ? ['[', ']'] : ['{', '}'];
  const entries = Object.entries(value);
  if (entries.length === 0) {
    return createLines(...prefix, { type: 'plain', text: opening + closing + suffix });
  }
  const childLines = entries.flatMap(([key, child], index) => {
    const keySpans: JsonSpan[] = [
      { type: 'key', text: formatScalar(key) },
      { type: 'plain', text: ': ' },
    ];
    return formatLines(
      child,
      depth + 1,
      isArray ? [] : keySpans,
      index < entries.length - 1 ? ',' : '',
    );
  });
  return [
    ...createLines(...prefix, { type: 'plain', text: opening }),
    ...childLines,
    ...createLines({ type: 'plain', text: closing + suffix }),
  ];
}

function groupLines(lines: JsonLine[]): JsonLine[][] {
  const blocks: JsonLine[][] = [];
  let blockWeight = Infinity;
  for (const line of lines) {
    if (blockWeight >= MAX_CHUNK_LENGTH) {
      blocks.push([]);
      blockWeight = 0;
    }
    blocks[blocks.length - 1]?.push(line);
    const lineLength = line.spans.reduce((sum, span) => sum + span.text.length, 0);
    blockWeight += Math.max(lineLength, MIN_LINE_WEIGHT);
  }
  return blocks;
}

/**
 * Formats a value as highlighted JSON, in blocks small enough to be the rows of a virtualized list.
 * The text of all spans together parses back to `value`.
 */
export function formatJsonBlocks(value: JsonValue): JsonLine[][] {
  return groupLines(formatLines(value, 0, [], ''));
}

/** The same blocks for output that is not JSON. */
export function formatTextBlocks(text: string): JsonLine[][] {
  const chunks = chunkSpans<JsonSpanType>([{ type: 'plain', text: escapeHiddenCharacters(text) }]);
  return chunks.map((spans) => [{ depth: 0, spans }]);
}
