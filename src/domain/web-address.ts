import { toASCII } from 'punycode.js';

import { FailureError } from './failure';

const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;
/** Whitespace and the zero-width characters that copying from a page or message adds. */
const PADDING_PATTERN = /^[\s\u200b-\u200f]+|[\s\u200b-\u200f]+$/g;

export function trimPastedText(text: string): string {
  return text.replace(PADDING_PATTERN, '');
}

/** True for HTTPS, and for plain HTTP to a loopback host. */
export function isSecureUrl(url: URL): boolean {
  return (
    url.protocol === 'https:' ||
    (url.protocol === 'http:' && LOOPBACK_HOST_PATTERN.test(url.hostname))
  );
}

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** Parses an address as people type it. HTTPS is the default scheme. Throws a `FailureError`. */
export function parseWebAddress(text: string): URL {
  const address = trimPastedText(text);
  const url = parseUrl(SCHEME_PATTERN.test(address) ? address : `https://${address}`);
  if (!url || !/^https?:$/.test(url.protocol) || url.username || /\s/.test(address)) {
    throw new FailureError({
      kind: 'invalidInput',
      title: 'That isn’t a web address',
      detail: 'Enter an address such as example.com.',
    });
  }
  // Expo's URL keeps a Unicode host name, and the native response reports its ASCII form.
  url.hostname = toASCII(url.hostname.toLowerCase().normalize('NFC'));
  if (!isSecureUrl(url)) {
    throw new FailureError({
      kind: 'invalidInput',
      title: 'This address isn’t secure',
      detail: `Quoin connects only over HTTPS. Turn on HTTPS for ${url.host}, then use its https:// address.`,
    });
  }
  return url;
}
