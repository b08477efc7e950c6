import { diffArrays } from 'diff';

import type { Span } from './text-spans';

export type DiffSpan = Span<'unchanged' | 'removed' | 'added' | 'omitted'>;

/** A run of tokens that is either common to both texts or replaced. */
interface Hunk {
  isChanged: boolean;
  before: string[];
  after: string[];
}

const SENTENCE = /[^\n.!?。]+[\n.!?。]*|[\n.!?。]+/g;

/** A Chinese or Japanese character, a word, whitespace, an angle bracket or other punctuation. */
const WORD =
  /[\u3040-\u9FFF]|[\w\u00C0-\u1FFF\uAC00-\uD7AF]+|\s+|[<>]|[^\w\s<>\u00C0-\u1FFF\u3040-\u9FFF\uAC00-\uD7AF]+/g;

/** Myers' algorithm takes time in proportion to the square of the edit length. */
const MAX_EDIT_LENGTH = 700;

const CONTEXT_LENGTH = 60;

/** Returns null when the texts differ by more than `maxEditLength` tokens. */
function findHunks(before: string[], after: string[], maxEditLength: number): Hunk[] | null {
  const changes = diffArrays(before, after, { maxEditLength });
  if (!changes) return null;

  const hunks: Hunk[] = [];
  changes.forEach(({ added, removed, value }, index) => {
    const previousHunk = hunks[hunks.length - 1];
    // A space between two changed words joins them, so that a new phrase reads as one.
    const isJoiningSpace =
      index > 0 && index < changes.length - 1 && value.length === 1 && value[0] === ' ';
    const isChanged = added || removed || isJoiningSpace;
    const hunk = { isChanged, before: added ? [] : value, after: removed ? [] : value };
    if (isChanged && previousHunk?.isChanged) {
      previousHunk.before = previousHunk.before.concat(hunk.before);
      previousHunk.after = previousHunk.after.concat(hunk.after);
    } else {
      hunks.push(hunk);
    }
  });
  return hunks;
}

/** A search and replace changes many sentences, but keeps their number and most of their starts. */
function hasPairedSentences({ before, after }: Hunk): boolean {
  if (before.length === 1 || before.length !== after.length) return false;
  const pairs = before.filter((sentence, index) => after[index]?.startsWith(sentence.slice(0, 8)));
  return pairs.length > before.length / 2;
}

/** `totalLength` shares the time limit between the hunks of one text, by their lengths. */
function refineHunk(hunk: Hunk, totalLength: number): Hunk[] {
  const [before, after] = [hunk.before.join(''), hunk.after.join('')];
  if (before === after) return [{ ...hunk, isChanged: false }];
  if (hasPairedSentences(hunk)) {
    return hunk.before.flatMap((sentence, index) =>
      refineHunk({ ...hunk, before: [sentence], after: [hunk.after[index] ?? ''] }, totalLength),
    );
  }

  const maxEditLength = MAX_EDIT_LENGTH * Math.sqrt((before.length + after.length) / totalLength);
  // Each sentence of the hunk needs at least one edit, so the comparison would run out anyway.
  if (Math.max(hunk.before.length, hunk.after.length) > maxEditLength) return [hunk];
  return findHunks(before.match(WORD) ?? [], after.match(WORD) ?? [], maxEditLength) ?? [hunk];
}

/**
 * Compares sentences first, then the words of those that differ. A passage that is too different
 * to compare quickly is reported as removed and added whole, so the result is always exact.
 */
export function diffWords(before: string, after: string): DiffSpan[] {
  const sentences = { before: before.match(SENTENCE) ?? [], after: after.match(SENTENCE) ?? [] };
  const sentenceHunks = findHunks(sentences.before, sentences.after, MAX_EDIT_LENGTH) ?? [
    { isChanged: true, ...sentences },
  ];

  const spans: DiffSpan[] = [];
  const appendSpan = (type: DiffSpan['type'], tokens: string[]): void => {
    const previousSpan = spans[spans.length - 1];
    if (previousSpan?.type === type) previousSpan.text += tokens.join('');
    else if (tokens.length > 0) spans.push({ type, text: tokens.join('') });
  };
  for (const hunk of sentenceHunks.flatMap((item) =>
    refineHunk(item, before.length + after.length),
  )) {
    appendSpan(hunk.isChanged ? 'removed' : 'unchanged', hunk.before);
    if (hunk.isChanged) appendSpan('added', hunk.after);
  }
  return spans;
}

/** Shortens each long unchanged span to the words next to a change. */
export function omitUnchangedText(spans: DiffSpan[]): DiffSpan[] {
  return spans.flatMap((span, index): DiffSpan[] => {
    if (span.type !== 'unchanged' || span.text.length <= CONTEXT_LENGTH * 3) return [span];

    // Each cut is at a paragraph's edge if one is in range, or else between words.
    const head = span.text.slice(0, CONTEXT_LENGTH).replace(/\n.*$|\s+\S*$|[\uD800-\uDBFF]$/s, '');
    const tail = span.text
      .slice(-CONTEXT_LENGTH)
      .replace(/^.*\n(?=.)|^\S*\s+|^[\uDC00-\uDFFF]/s, '');
    const [isFirst, isLast] = [index === 0, index === spans.length - 1];
    return [
      ...(isFirst ? [] : [{ ...span, text: `${head} ` }]),
      { type: 'omitted', text: isFirst || isLast ? '…' : '…\n\n…' },
      ...(isLast ? [] : [{ ...span, text: ` ${tail}` }]),
    ];
  });
}
