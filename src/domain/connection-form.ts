import {
  type ConnectionCode,
  isFullCode,
  normalizeSiteUrl,
  parseBareToken,
  parseConnectionCode,
} from './connection-code';
import { toFailure } from './failure';

export interface ConnectionForm {
  address: string;
  code: string;
}

export type ConnectionFormErrors = Partial<ConnectionForm>;

type ConnectionFormResult = { code: ConnectionCode } | { errors: ConnectionFormErrors };

/** A full code names its own site, so its token never goes to a different typed address. */
export function parseConnectionForm({ address, code }: ConnectionForm): ConnectionFormResult {
  if (code.trim() === '') return { errors: { code: 'Paste the code from your site.' } };

  let url: string | null = null;
  try {
    if (!isFullCode(code)) url = normalizeSiteUrl(address);
  } catch (error) {
    return { errors: { address: toFailure(error).detail } };
  }
  try {
    return { code: url === null ? parseConnectionCode(code) : parseBareToken(url, code) };
  } catch (error) {
    return { errors: { code: toFailure(error).detail } };
  }
}

/** Sets the code, and shows the address that a full code names. */
export function applyCode(form: ConnectionForm, code: string): ConnectionForm {
  const result = parseConnectionForm({ address: '', code });
  return { address: 'code' in result ? result.code.url : form.address, code };
}
