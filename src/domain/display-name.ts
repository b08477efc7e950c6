import { FailureError } from './failure';

/** Whitespace, control characters, the zero-width space and the byte order mark. */
const SEPARATORS = /[\s\p{Cc}\u200B]+/gu;
const VISIBLE_CHARACTER = /[\p{L}\p{N}\p{P}\p{S}]/u;
/** Code points that extend the previous character: marks, skin tones, tags and joined emoji. */
const CHARACTER_EXTENSIONS = /[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D\p{So}/gu;
const FLAGS = /[\u{1F1E6}-\u{1F1FF}]{2}/gu;
/** Bounds the stored size of a name whose characters consist mostly of extensions. */
const MAX_CODE_UNITS_PER_CHARACTER = 16;

/** Approximates the grapheme count, because Hermes has no `Intl.Segmenter`. */
function countCharacters(text: string): number {
  return [...text.replace(FLAGS, 'F').replace(CHARACTER_EXTENSIONS, '')].length;
}

export function createNameError(detail: string): FailureError {
  return new FailureError({ kind: 'invalidInput', title: 'That name can’t be used', detail });
}

/** Returns `input` as one trimmed line. Throws unless it has 1 to `maxLength` characters. */
export function parseDisplayName(input: string, maxLength: number): string {
  const name = input.replace(SEPARATORS, ' ').trim().normalize('NFC');
  if (!VISIBLE_CHARACTER.test(name)) throw createNameError('Enter a name.');

  const length = Math.max(
    countCharacters(name),
    Math.ceil(name.length / MAX_CODE_UNITS_PER_CHARACTER),
  );
  if (length > maxLength) {
    throw createNameError(`Use ${maxLength} characters or fewer. This name has ${length}.`);
  }
  return name;
}
