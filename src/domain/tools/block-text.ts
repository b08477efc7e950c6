import { decodeJson, type JsonValue } from '../json';
import { isJsonObject } from './json-values';

/** The keys of a block specification that hold text or further blocks. */
const TEXT_KEYS = [
  'content',
  'citation',
  'caption',
  'text',
  'items',
  'buttons',
  'blocks',
  'columns',
];

/** The text of a post's content, with one line for each paragraph. */
export function extractMarkupText(markup: string): string {
  return markup
    .replace(/<\/(p|h\d|li|cite|figcaption|div)>/g, '\n')
    .replace(/<[^<>]*>/g, '')
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '')
    .join('\n');
}

function collectText(value: JsonValue | undefined): string[] {
  if (typeof value === 'string') return [value];
  if (Array.isArray(value)) return value.flatMap(collectText);
  return isJsonObject(value) ? TEXT_KEYS.flatMap((key) => collectText(value[key])) : [];
}

/** The same for the `blocks` argument of `wp_write_blocks`, whose markup the site generates. */
export function extractBlockText(blocks: JsonValue | undefined): string {
  return extractMarkupText(collectText(decodeJson(blocks)).join('\n'));
}

const PLAIN_DELIMITER = /<!-- \/?wp:([a-z-]+|heading \{"level":\d\}) -->\n*/g;
const PLAIN_OPENING_TAG = /<(p|h\d|ul|ol)( class="wp-block-(heading|list)")?>/g;

/**
 * Removes the markup that only divides content into paragraphs, headings and lists. Links, images,
 * scripts, block settings and tags with attributes of their own stay.
 */
export function removeStructuralMarkup(markup: string): string {
  return markup
    .replace(PLAIN_DELIMITER, '')
    .replace(PLAIN_OPENING_TAG, '')
    .replace(/<li>/g, '• ')
    .replace(/<\/li>\n?/g, '\n')
    .replace(/<\/(p|h\d|ul|ol)>/g, '\n\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
