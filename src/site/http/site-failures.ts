import { type Failure, FailureError } from '@/domain/failure';

const MAX_SITE_MESSAGE_LENGTH = 300;

/** Returns a site's own error message as a sentence of bounded length. */
export function formatSiteMessage(message: string): string {
  const text = message.trim() || 'The site gave no reason.';
  if (text.length > MAX_SITE_MESSAGE_LENGTH) return `${text.slice(0, MAX_SITE_MESSAGE_LENGTH)}…`;
  return /[.!?]$/.test(text) ? text : `${text}.`;
}

export function createUnreachableError(url: string, cause?: unknown): FailureError {
  return new FailureError(
    {
      kind: 'unreachable',
      title: 'Site unreachable',
      detail: `${new URL(url).host} didn’t answer. Check your connection and that the site opens in a browser, then try again.`,
    },
    { cause },
  );
}

/** `detail` names what is missing or outdated, and the next step. */
export function createPluginError(detail: string): FailureError {
  return new FailureError({
    kind: 'siteSetup',
    title: 'Plugin missing or older than required',
    detail,
  });
}

export function createNotAdministratorError(username?: string): FailureError {
  const account = username ? `“${username}”` : 'This account';
  return new FailureError({
    kind: 'siteSetup',
    title: 'Account is not an administrator',
    detail: `${account} can’t manage this site. Sign in to WordPress as an administrator and scan a new code.`,
  });
}

export function createRedirectError(url: string): FailureError {
  return new FailureError({
    kind: 'siteSetup',
    title: 'The site has moved',
    detail: `${new URL(url).host} now forwards to another address, and Quoin won’t send your sign-in there. Scan a new code from the site’s current address.`,
  });
}

export const CREDENTIAL_REJECTED_FAILURE: Failure = {
  kind: 'credentialRejected',
  title: 'The site no longer accepts this connection',
  detail: 'Its access was revoked or has expired. Scan a new code from WordPress to reconnect.',
};

export const HEADER_STRIPPED_FAILURE: Failure = {
  kind: 'siteSetup',
  title: 'Your host removes Quoin’s sign-in',
  detail:
    'The web server drops the Authorization header before WordPress sees it. Ask your host to pass that header to PHP (on Apache, “CGIPassAuth On”).',
};

export const CONNECTION_LOST_FAILURE: Failure = {
  kind: 'interrupted',
  title: 'Connection lost',
  detail: 'The connection to the site dropped before it finished. Try again.',
};

export const INACTIVITY_FAILURE: Failure = {
  kind: 'interrupted',
  title: 'The site stopped answering',
  detail: 'Nothing arrived for a long time. The site may be busy, so try again in a moment.',
};

export const MALFORMED_RESPONSE_FAILURE: Failure = {
  kind: 'unexpected',
  title: 'The site sent something Quoin can’t read',
  detail: 'Try again. If it keeps happening, update AI Engine and check the site’s other plugins.',
};

export const RESPONSE_TOO_LARGE_FAILURE: Failure = {
  kind: 'refused',
  title: 'The site’s answer is too large',
  detail: 'It’s over 10 MB, so Quoin stopped reading it. Ask for less at a time.',
};

export const REQUEST_TOO_LARGE_FAILURE: Failure = {
  kind: 'tooLarge',
  title: 'Too large for this site',
  detail:
    'The site’s upload limit refused it. Send something smaller, or raise the limit with your host.',
};

export const FIREWALL_FAILURE: Failure = {
  kind: 'refused',
  title: 'A firewall blocked the request',
  detail:
    'A security plugin or your host stopped it before it reached the assistant. Code in a message often causes this. Reword it, or allow Quoin’s requests in the firewall.',
};

export const RATE_LIMIT_FAILURE: Failure = {
  kind: 'refused',
  title: 'Too many requests',
  detail: 'The site is limiting how often it answers. Wait a minute, then try again.',
};
