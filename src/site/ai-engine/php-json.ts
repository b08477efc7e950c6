import { z } from 'zod';

import type { JsonObject, JsonValue } from '@/domain/json';

/** PHP encodes an empty associative array as `[]`. */
export function createPhpRecordSchema<Value>(
  valueSchema: z.ZodType<Value>,
): z.ZodType<Record<string, Value>> {
  return z.union([z.record(z.string(), valueSchema), z.tuple([]).transform(() => ({}))]);
}

export const toolArgumentsSchema: z.ZodType<JsonObject> = createPhpRecordSchema(z.json());

/** `JSON_UNESCAPED_UNICODE` still escapes the two Unicode line terminators. */
export function encodeLikePhp(value: JsonValue): string {
  return JSON.stringify(value).replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029');
}
