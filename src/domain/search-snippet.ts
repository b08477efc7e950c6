import { iterateTerms, joinTerms, type SearchPhrase, type TermOccurrence } from './search-terms';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

interface TextRange {
  start: number;
  end: number;
}

/** Short enough that the first match is within two lines. */
const LEADING_CONTEXT_LENGTH = 28;
const UNSPACED_LEADING_CONTEXT_LENGTH = 12;
/** A match near the end of a text gets more leading context, up to this snippet length. */
const MIN_SNIPPET_LENGTH = 60;
/** More than the two lines that a result shows on a tablet. */
const MAX_SNIPPET_LENGTH = 240;

function endsWithPhrase(occurrences: TermOccurrence[], phrase: SearchPhrase): boolean {
  const offset = occurrences.length - phrase.length;
  return phrase.every((term, index) => {
    const candidate = occurrences[offset + index]?.term;
    return index === phrase.length - 1 ? candidate?.startsWith(term) : candidate === term;
  });
}

/** Yields the whole terms that each phrase matches, ordered by `end`. Ranges can overlap. */
function* iterateMatches(text: string, phrases: SearchPhrase[]): Generator<TextRange> {
  const occurrences: TermOccurrence[] = [];
  for (const occurrence of iterateTerms(text)) {
    const previous = occurrences.at(-1);
    const joined = joinTerms(text, previous, occurrence);
    occurrences.push(occurrence);
    for (const phrase of phrases) {
      const first = occurrences[occurrences.length - phrase.length];
      if (first && endsWithPhrase(occurrences, phrase)) {
        yield { start: first.start, end: occurrence.end };
      } else if (previous && joined && endsWithPhrase([joined], phrase)) {
        // `wp` marks only the first term of `wp-admin`.
        if (!endsWithPhrase([previous], phrase)) yield joined;
      }
    }
  }
}

/** Splits `text` into matching and other segments. Neighbouring matches form one segment. */
export function highlightMatches(text: string, phrases: SearchPhrase[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let position = 0;
  const matches = [...iterateMatches(text, phrases)].sort((a, b) => a.start - b.start);
  for (const { start, end } of matches) {
    const previous = segments.at(-1);
    const gap = text.slice(position, start);
    if (previous && gap.trim() === '') {
      previous.text += text.slice(position, end);
    } else {
      segments.push({ text: gap, isMatch: false }, { text: text.slice(start, end), isMatch: true });
    }
    position = Math.max(position, end);
  }
  segments.push({ text: text.slice(position), isMatch: false });
  return segments.filter((segment) => segment.text !== '');
}

/** Moves `index` off the second half of a surrogate pair. */
function alignToCodePoint(text: string, index: number): number {
  return /[\uDC00-\uDFFF]/.test(text.charAt(index)) ? index + 1 : index;
}

function findSnippetStart(text: string, matchStart: number): number {
  const preferredStart = Math.min(
    matchStart - LEADING_CONTEXT_LENGTH,
    text.length - MIN_SNIPPET_LENGTH,
  );
  const windowStart = Math.max(0, preferredStart);
  const spaceIndex = text.slice(windowStart, matchStart).indexOf(' ');
  if (spaceIndex === -1) {
    return alignToCodePoint(text, Math.max(0, matchStart - UNSPACED_LEADING_CONTEXT_LENGTH));
  }
  return windowStart === 0 ? 0 : windowStart + spaceIndex + 1;
}

/** The highlighted part of `text` around its first match, with an ellipsis at each cut. */
export function createSnippet(text: string, phrases: SearchPhrase[]): TextSegment[] {
  const [firstMatch] = iterateMatches(text, phrases);
  const start = findSnippetStart(text, firstMatch?.start ?? 0);
  const end = alignToCodePoint(text, start + MAX_SNIPPET_LENGTH);
  const excerpt = `${start > 0 ? '…' : ''}${text.slice(start, end)}${end < text.length ? '…' : ''}`;
  return highlightMatches(excerpt, phrases);
}
