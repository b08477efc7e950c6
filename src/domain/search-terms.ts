/** The one tokenizer behind the index, the query and the highlights, so that all three agree. */

/** Thai, Lao, Myanmar, Khmer, kana, Han and Hangul: scripts that attach words to each other. */
const UNSPACED_SCRIPTS =
  '\\u0E00-\\u0EFF\\u1000-\\u109F\\u1780-\\u17FF\\u3005-\\u3007\\u3041-\\u30FF\\u3400-\\u9FFF' +
  '\\uAC00-\\uD7A3\\uF900-\\uFAFF\\uFF66-\\uFF9D\\u{20000}-\\u{323AF}';

/** One character of an unspaced script, one emoji, or a run of any other letters and digits. */
const TERM_PATTERN = new RegExp(
  `(?!\\p{P})[${UNSPACED_SCRIPTS}][\\u3099\\u309A\\uFF9E\\uFF9F]?|\\p{So}|` +
    `[\\p{L}\\p{N}](?:(?![${UNSPACED_SCRIPTS}])[\\p{L}\\p{N}\\p{M}])*`,
  'gu',
);

const ASCII_WORD = /^\w+$/;
/** Latin, Greek and Cyrillic accents, the optional vowels of Hebrew and Arabic, and keycaps. */
const DIACRITICS = /[\u0300-\u036F\u0591-\u05C7\u064B-\u065F\u0670\u20E3\uFE0F]/g;
/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
/** A compatibility form can decompose into ASCII punctuation, as `⑴` does. */
const ASCII_SEPARATORS = /[^a-z0-9\u0080-\uFFFF]/g;

/** Punctuation inside a word or number that people often leave out of a query. */
const OPTIONAL_PUNCTUATION = /^['’,-]$/;

const MAX_QUERY_TERM_COUNT = 64;

export interface TermOccurrence {
  term: string;
  start: number;
  end: number;
}

/** Terms that must occur in this order. The last one may be the start of a longer term. */
export type SearchPhrase = string[];

/** Removes the differences of letter case, accents and character width. */
function normalizeTerm(word: string): string {
  if (ASCII_WORD.test(word)) return word.toLowerCase();
  const term = word
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS, '')
    .replace(/[ßæœøłđıς]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(ASCII_SEPARATORS, '')
    .normalize('NFC');
  return term || word;
}

export function extractTerms(text: string): string[] {
  return (text.match(TERM_PATTERN) ?? []).map(normalizeTerm);
}

/** Lazy, so that a caller that needs only the first match does not tokenize the whole text. */
export function* iterateTerms(text: string): Generator<TermOccurrence> {
  for (const { 0: word, index } of text.matchAll(TERM_PATTERN)) {
    yield { term: normalizeTerm(word), start: index, end: index + word.length };
  }
}

/** The term for two occurrences that only `OPTIONAL_PUNCTUATION` separates: `can’t` gives `cant`. */
export function joinTerms(
  text: string,
  previous: TermOccurrence | undefined,
  current: TermOccurrence,
): TermOccurrence | null {
  if (!previous || !OPTIONAL_PUNCTUATION.test(text.slice(previous.end, current.start))) return null;
  return { term: previous.term + current.term, start: previous.start, end: current.end };
}

/** The terms of `text` in order, which phrases rely on, followed by its joined terms. */
export function extractIndexTerms(text: string): string[] {
  const occurrences = [...iterateTerms(text)];
  const joinedOccurrences = occurrences.flatMap(
    (occurrence, index) => joinTerms(text, occurrences[index - 1], occurrence) ?? [],
  );
  return [...occurrences, ...joinedOccurrences].map(({ term }) => term);
}

/**
 * One phrase for each word of `query`: `wp-admin café` gives `[['wp', 'admin'], ['cafe']]`.
 * Punctuation has no operator meaning. Terms after `MAX_QUERY_TERM_COUNT` are dropped.
 */
export function parseSearchQuery(query: string): SearchPhrase[] {
  const phrases: SearchPhrase[] = [];
  let remainingTermCount = MAX_QUERY_TERM_COUNT;
  for (const word of query.split(/\s+/)) {
    const phrase = extractTerms(word).slice(0, remainingTermCount);
    if (phrase.length > 0) phrases.push(phrase);
    remainingTermCount -= phrase.length;
    if (remainingTermCount === 0) break;
  }
  return phrases;
}
