export type JsonValue = string | number | boolean | null | JsonValue[] | JsonObject;

export interface JsonObject {
  [key: string]: JsonValue;
}

/** Returns undefined when `text` is not JSON. */
export function parseJson(text: string): JsonValue | undefined {
  try {
    return JSON.parse(text) as JsonValue;
  } catch {
    return undefined;
  }
}

/** A string as it is, and any other value as JSON. */
export function stringifyValue(value: JsonValue): string {
  return typeof value === 'string' ? value : JSON.stringify(value);
}

/** Sites and models send objects and arrays either as they are or encoded in a string. */
export function decodeJson(value: JsonValue | undefined): JsonValue {
  const isEncoded = typeof value === 'string' && /^\s*[[{]/.test(value);
  return (isEncoded ? parseJson(value) : undefined) ?? value ?? null;
}
