import { decodeJson, type JsonObject, type JsonValue, stringifyValue } from '../json';

export function isJsonObject(value: JsonValue | undefined): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function readObject(value: JsonValue | undefined): JsonObject {
  const decoded = decodeJson(value);
  return isJsonObject(decoded) ? decoded : {};
}

export function readObjects(value: JsonValue | undefined): JsonObject[] {
  const decoded = decodeJson(value);
  return Array.isArray(decoded) ? decoded.filter(isJsonObject) : [];
}

export function readText(value: JsonValue | undefined): string {
  if (value === undefined || value === null) return '';
  return stringifyValue(value);
}

/** The negation of PHP's `empty()`, by which the site reads a flag: the string "false" is true. */
export function readFlag(value: JsonValue | undefined): boolean {
  if (typeof value === 'object' && value !== null) return Object.keys(value).length > 0;
  return Boolean(value) && value !== '0';
}
