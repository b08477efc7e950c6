import { parseWebAddress } from '@/domain/web-address';

import { CATALOG } from './catalog';

/**
 * Returns the URL of the directory above the model directories, without a trailing slash. `text`
 * may also name one model's directory or file. Throws a `FailureError`.
 */
export function normalizeDownloadAddress(text: string): string {
  const url = parseWebAddress(text);
  const segments = url.pathname.split('/').filter((segment) => segment !== '');
  if (/\.(gguf|html?|php)$/i.test(segments.at(-1) ?? '')) segments.pop();
  if (CATALOG.some(({ id }) => id === segments.at(-1))) segments.pop();
  return [url.origin, ...segments].join('/');
}
