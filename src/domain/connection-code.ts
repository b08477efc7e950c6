import { z } from 'zod';

import { FailureError } from './failure';
import { parseJson } from './json';
import { parseWebAddress, trimPastedText } from './web-address';

/** A validated QR payload. `url` is normalized and has no trailing slash. */
export type ConnectionCode = SocketConnectionCode | AiEngineConnectionCode;

export interface SocketConnectionCode {
  protocol: 'socket';
  url: string;
  token: string;
}

export interface AiEngineConnectionCode {
  protocol: 'aiEngine';
  url: string;
  pairingToken: string;
}

/** More than the largest QR code holds. */
const MAX_CODE_LENGTH = 4096;
const PAIRING_TOKEN_PATTERN = /^[\da-f]{48}$/i;
/** Visible ASCII, so that the token is a valid header value. */
const TOKEN_PATTERN = /^[\x21-\x7e]+$/;
/** The WordPress entry points that an address copied from a browser can end in. */
const ENTRY_POINT_PATTERN = /\/(wp-admin|wp-json|wp-login\.php|index\.php)(\/.*)?$/i;

const versionSchema = z.object({ v: z.number().gt(1), url: z.string() });
const payloadSchema = z.union([
  z.object({ v: z.literal(1), url: z.string(), pair: z.string().regex(PAIRING_TOKEN_PATTERN) }),
  z.object({
    v: z.literal(1),
    url: z.string(),
    user: z.string().min(1),
    token: z.string().regex(TOKEN_PATTERN),
  }),
]);

function createCodeError(title: string, detail: string): FailureError {
  return new FailureError({ kind: 'invalidInput', title, detail });
}

function createUnknownCodeError(): FailureError {
  return createCodeError(
    'That isn’t a connection code',
    'Use the code that your site shows in WordPress, and make sure that you have all of it.',
  );
}

export function normalizeSiteUrl(address: string): string {
  const { origin, pathname } = parseWebAddress(address);
  return origin + pathname.replace(ENTRY_POINT_PATTERN, '').replace(/\/+$/, '');
}

/** Notes and mail apps turn straight quotes into typographic ones, and wrap long lines. */
function normalizePastedJson(text: string): string {
  return trimPastedText(text)
    .replace(/[“”]/g, '"')
    .replace(/\s*\n\s*/g, '');
}

/** Parses the text of a QR code. Throws a `FailureError`. */
export function parseConnectionCode(text: string): ConnectionCode {
  if (text.length > MAX_CODE_LENGTH) throw createUnknownCodeError();
  const json = parseJson(normalizePastedJson(text));
  if (versionSchema.safeParse(json).success) {
    throw createCodeError('This code needs a newer Quoin', 'Update the app, then scan it again.');
  }
  const { data: payload } = payloadSchema.safeParse(json);
  if (!payload) throw createUnknownCodeError();

  const url = normalizeSiteUrl(payload.url);
  return 'pair' in payload
    ? { protocol: 'aiEngine', url, pairingToken: payload.pair }
    : { protocol: 'socket', url, token: payload.token };
}

/** True for the whole text of a QR code, which names its site, as opposed to a bare token. */
export function isFullCode(codeText: string): boolean {
  return trimPastedText(codeText).startsWith('{');
}

/** Parses a bare token for the site at `url`. Throws a `FailureError`. */
export function parseBareToken(url: string, codeText: string): ConnectionCode {
  const token = trimPastedText(codeText);
  if (token.length > MAX_CODE_LENGTH || !TOKEN_PATTERN.test(token)) throw createUnknownCodeError();
  return PAIRING_TOKEN_PATTERN.test(token)
    ? { protocol: 'aiEngine', url, pairingToken: token.toLowerCase() }
    : { protocol: 'socket', url, token };
}
