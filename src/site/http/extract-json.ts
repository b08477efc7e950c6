import { type JsonValue, parseJson } from '@/domain/json';

/** Bounds the work on a body that is full of brackets. */
const MAX_CANDIDATE_COUNT = 200;

const HTML_DOCUMENT_PATTERN = /^\s*<(!doctype|html)/i;

/**
 * Parses a response body that PHP notices or cache comments may surround. Returns undefined for
 * an HTML document, a truncated value or a body without JSON.
 */
export function extractJson(body: string): JsonValue | undefined {
  const wholeValue = parseJson(body);
  if (wholeValue !== undefined || HTML_DOCUMENT_PATTERN.test(body)) return wholeValue;

  const startPattern = /\{\s*["}]|\[\s*[[{"\]]/g;
  const bodyEnd = body.trimEnd().length;
  let longest: { value: JsonValue; length: number } | undefined;

  for (let count = 0; count < MAX_CANDIDATE_COUNT; count++) {
    const start = startPattern.exec(body)?.index;
    if (start === undefined) break;
    const end = findValueEnd(body, start);
    // The members of a truncated value must not be mistaken for the response.
    if (end === null) return undefined;

    const value = parseJson(body.slice(start, end));
    if (value !== undefined && end === bodyEnd) return value;
    if (value !== undefined && end - start > (longest?.length ?? 0)) {
      longest = { value, length: end - start };
    }
    startPattern.lastIndex = end;
  }
  return longest?.value;
}

/** Returns the index after the bracket that closes the one at `start`, or null without one. */
function findValueEnd(text: string, start: number): number | null {
  let depth = 0;
  let isInString = false;
  for (let index = start; index < text.length; index++) {
    const character = text[index];
    if (character === '"') isInString = !isInString;
    else if (isInString) index += character === '\\' ? 1 : 0;
    else if (character === '{' || character === '[') depth++;
    else if ((character === '}' || character === ']') && --depth === 0) return index + 1;
  }
  return null;
}
