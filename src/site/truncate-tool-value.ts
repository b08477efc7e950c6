import { type JsonValue, stringifyValue } from '@/domain/json';

/** The characters that a prompt keeps of an earlier call's arguments, and of its result. */
export const MAX_HISTORY_VALUE_LENGTH = 2_000;

/** Returns `value` unless its text exceeds `maxLength`, and then the start of that text. */
export function truncateToolValue(value: JsonValue, maxLength: number): JsonValue {
  const text = stringifyValue(value);
  if (text.length <= maxLength) return value;
  // PHP rejects a JSON body that holds half of a surrogate pair.
  return `${text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '')}… (truncated)`;
}
