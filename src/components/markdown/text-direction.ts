import type { Block, Span } from './parser/nodes';

const LETTER = /\p{L}/u;
/** Hebrew, Arabic, Syriac, Thaana, N’Ko and their presentation forms. */
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** The first letter outside inline code sets the direction. */
export function isRightToLeftText(spans: Span[]): boolean {
  for (const { text, isCode } of spans) {
    const letter = isCode ? undefined : LETTER.exec(text)?.[0];
    if (letter) return RIGHT_TO_LEFT_LETTER.test(letter);
  }
  return false;
}

/** A quote or list item takes the direction of its first paragraph. */
export function isRightToLeftContainer([firstBlock]: Block[]): boolean {
  return firstBlock?.kind === 'text' && isRightToLeftText(firstBlock.spans);
}
