export interface Span<Type extends string> {
  type: Type;
  text: string;
}

/** About half a phone screen. Native text layout slows down sharply on much longer strings. */
export const MAX_CHUNK_LENGTH = 800;

/** Prefers a line break, real or escaped, then a space, and never splits a surrogate pair. */
function findSplitIndex(text: string, maxLength: number): number {
  const head = text.slice(0, maxLength);
  for (const separator of ['\n', '\\n', ' ']) {
    const index = head.lastIndexOf(separator);
    if (index >= maxLength / 2) return index + separator.length;
  }
  return /[\uD800-\uDBFF]$/.test(head) ? maxLength - 1 : maxLength;
}

/** Divides spans into chunks of at most `maxLength` characters, losing none. */
export function chunkSpans<Type extends string>(
  spans: Span<Type>[],
  maxLength = MAX_CHUNK_LENGTH,
): Span<Type>[][] {
  const chunks: Span<Type>[][] = [];
  let chunk: Span<Type>[] = [];
  let remainingLength = maxLength;

  for (const { type, text } of spans) {
    let offset = 0;
    while (text.length - offset > remainingLength) {
      const window = text.slice(offset, offset + remainingLength);
      // A chunk that is over half full ends between words, even if none of this span fits.
      const splitIndex =
        remainingLength < maxLength / 2
          ? window.search(/\S*$/)
          : findSplitIndex(window, remainingLength);
      if (splitIndex > 0) chunk.push({ type, text: window.slice(0, splitIndex) });
      chunks.push(chunk);
      chunk = [];
      offset += splitIndex;
      remainingLength = maxLength;
    }
    chunk.push({ type, text: text.slice(offset) });
    remainingLength -= text.length - offset;
  }
  return [...chunks, chunk];
}
