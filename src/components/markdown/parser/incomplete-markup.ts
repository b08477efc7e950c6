// The end of a streaming reply is cut at an arbitrary character. These functions rewrite it to
// what it is most likely to become, so that no marker shows for a frame and then disappears.

/** Only block markers so far: `-` could start an item, a rule or a heading's underline. */
const MARKER_ONLY_LINE = /^[\s\d>#*+_=~`|:.)-]*(\[[ xX]?(\][\s*_~`[]*)?)?$/;
const FENCE_LINE = /^[\s>]*(```|~~~)/;

/** Text in which markers are literal: an escape, a code span (closed or not) and a URL. */
const LITERAL_TEXT = /\\[^]|(`+)(?!`)[^]*?(?:[^`](\1)(?!`)|$)|https?:\/\/[^\s)*]*/g;
const PARTIAL_LINK = /(!|\B)\[([^[\]]*)(?:\](?:\([^)[]*)?)?$/;
const ENTITY_OR_IMAGE_START = /&#?\w{1,8}$|(^|\s)!$/;
const EMPHASIS_RUN = /\*+|_+|~~/g;
/** Characters whose meaning depends on the next one, including half of a surrogate pair. */
const AMBIGUOUS_CHARACTER = /[\s*_~`\\\ud800-\udbff]/;

/** Whether the unterminated `line` has to wait for more characters before it is shown. */
export function isAmbiguousLine(line: string): boolean {
  return MARKER_ONLY_LINE.test(line) || FENCE_LINE.test(line);
}

/** Drops a last line that is a table's header until the delimiter row makes it a table. */
export function removePendingTableHeader(paragraph: string): string {
  const lineStart = paragraph.lastIndexOf('\n') + 1;
  return paragraph.slice(lineStart).trimStart().startsWith('|')
    ? paragraph.slice(0, lineStart)
    : paragraph;
}

/** Closes open code spans and emphasis, reduces a partial link to its label and hides an image. */
export function completeInlineMarkup(content: string): string {
  const text = trimAmbiguousEnd(removePartialLink(trimAmbiguousEnd(content)));
  const { maskedText, codeCloser } = maskLiteralText(text);
  return text + codeCloser + findOpenEmphasis(maskedText).reverse().join('');
}

function trimAmbiguousEnd(text: string): string {
  let end = text.length;
  while (end > 0 && AMBIGUOUS_CHARACTER.test(text.charAt(end - 1))) end--;
  return text.slice(0, end).replace(ENTITY_OR_IMAGE_START, '');
}

/** Replaces literal text with letters, keeping every index. */
function maskLiteralText(text: string): { maskedText: string; codeCloser: string } {
  let codeCloser = '';
  const maskedText = text.replace(LITERAL_TEXT, (match, opener?: string, closer?: string) => {
    if (opener && !closer) codeCloser = opener;
    return 'x'.repeat(match.length);
  });
  return { maskedText, codeCloser };
}

function removePartialLink(text: string): string {
  if (!text.includes('[')) return text;
  const match = PARTIAL_LINK.exec(maskLiteralText(text).maskedText);
  if (!match) return text;
  const [, imageMarker, label = ''] = match;
  const labelStart = match.index + 1;
  const visibleText = imageMarker ? '' : text.slice(labelStart, labelStart + label.length);
  return text.slice(0, match.index) + visibleText;
}

/** Returns the delimiter runs that are still open, outermost first. */
function findOpenEmphasis(text: string): string[] {
  const openRuns: string[] = [];
  for (const { 0: run, index } of text.matchAll(EMPHASIS_RUN)) {
    const previous = text[index - 1] ?? ' ';
    const next = text[index + run.length] ?? ' ';
    // `2*3` and `snake_case` are text, but `**` may follow a letter, as it does in Chinese.
    const isInsideWord = /[\p{L}\p{N}]/u.test(previous) && (run === '*' || run[0] === '_');
    const canClose = /\S/.test(previous) && !(run[0] === '_' && /\w/.test(next));

    if (canClose && openRuns.at(-1)?.[0] === run[0]) closeRuns(openRuns, run);
    else if (/\S/.test(next) && !isInsideWord) openRuns.push(run);
  }
  return openRuns;
}

/** `***` can close `**` and `*` at once, and `*` closes only a part of `***`. */
function closeRuns(openRuns: string[], closingRun: string): void {
  let remainingLength = closingRun.length;
  while (remainingLength > 0 && openRuns.at(-1)?.[0] === closingRun[0]) {
    const openRun = openRuns.pop() ?? '';
    if (openRun.length > remainingLength) openRuns.push(openRun.slice(remainingLength));
    remainingLength -= openRun.length;
  }
}
