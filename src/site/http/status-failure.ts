import type { Failure } from '@/domain/failure';

import {
  FIREWALL_FAILURE,
  MALFORMED_RESPONSE_FAILURE,
  RATE_LIMIT_FAILURE,
  REQUEST_TOO_LARGE_FAILURE,
} from './site-failures';

const PASSWORD_PAGE_FAILURE: Failure = {
  kind: 'siteSetup',
  title: 'The site is behind a password',
  detail:
    'Your host asks for its own password before WordPress answers. Turn that protection off for the site’s API, then try again.',
};

const WEB_PAGE_FAILURE: Failure = {
  kind: 'siteSetup',
  title: 'The site sent a web page instead of an answer',
  detail:
    'A maintenance page, a cache or a Wi-Fi sign-in page may be in the way. Open the site in a browser to check, then try again.',
};

/**
 * Describes a response that did not come from the site's API, such as a firewall or proxy page.
 * It never returns `credentialRejected`, because only the API can reject a credential.
 */
export function getStatusFailure({ status, body }: { status: number; body: string }): Failure {
  if (status === 401) return PASSWORD_PAGE_FAILURE;
  // ModSecurity answers with 406.
  if (status === 403 || status === 406) return FIREWALL_FAILURE;
  if (status === 413) return REQUEST_TOO_LARGE_FAILURE;
  if (status === 429) return RATE_LIMIT_FAILURE;
  if (status >= 500) {
    return {
      kind: 'unreachable',
      title: 'Site unreachable',
      detail: `The site’s server reported a problem (error ${status}). It may be busy or under maintenance, so try again in a moment.`,
    };
  }
  if (status >= 400) {
    return {
      kind: 'siteSetup',
      title: 'The site refused the request',
      detail: `It answered with error ${status}. Check that AI Engine is active and that no plugin blocks the site’s API.`,
    };
  }
  return body.trimStart().startsWith('<') ? WEB_PAGE_FAILURE : MALFORMED_RESPONSE_FAILURE;
}
