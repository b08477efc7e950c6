import { FailureError } from '@/domain/failure';

import type { SiteTransport } from '../site-client';
import { type RequestDeadline, startRequestDeadline } from './inactivity-timer';
import {
  createAuthorizationHeaders,
  isSameOrigin,
  type SiteAuthorization,
} from './site-authorization';
import {
  CONNECTION_LOST_FAILURE,
  createRedirectError,
  createUnreachableError,
  INACTIVITY_FAILURE,
  RESPONSE_TOO_LARGE_FAILURE,
} from './site-failures';

export const MAX_RESPONSE_BYTE_COUNT = 10 * 1024 * 1024;

const DEFAULT_TIMEOUT_MS = 20_000;
const MAX_REDIRECT_COUNT = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const METHOD_PRESERVING_STATUSES = [307, 308];

export interface SiteRequest {
  url: string;
  /** Defaults to GET. */
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Sent as JSON. */
  body?: object;
  headers?: Record<string, string>;
  authorization?: SiteAuthorization;
  /** The request rejects when it aborts, so check `signal.aborted` before reporting the error. */
  signal?: AbortSignal;
  /** The longest wait for the headers, and then for each chunk. */
  timeoutMs?: number;
}

export interface SiteResponse {
  status: number;
  body: string;
}

export interface ResponseHead {
  status: number;
  /** The URL that answered, after redirects. */
  url: string;
}

type FetchTransport = Pick<SiteTransport, 'fetch'>;

/** Resolves for any HTTP status. Never retries. */
export async function sendRequest(
  transport: FetchTransport,
  request: SiteRequest,
): Promise<SiteResponse & ResponseHead> {
  const chunks: string[] = [];
  const head = await streamRequest(transport, request, (text) => void chunks.push(text));
  return { ...head, body: chunks.join('') };
}

/**
 * Passes the body to `onText` as it arrives, split only between characters. `onText` returns
 * `'stop'` to close the response early; an error that it throws rejects the request unchanged.
 */
export async function streamRequest(
  transport: FetchTransport,
  request: SiteRequest,
  onText: (text: string, status: number) => 'stop' | void,
): Promise<ResponseHead> {
  const deadline = startRequestDeadline(request.timeoutMs ?? DEFAULT_TIMEOUT_MS, request.signal);
  try {
    const response = await fetchWithinOrigin(transport, request, deadline.signal);
    await readBody(response, deadline, (text) => onText(text, response.status));
    return { status: response.status, url: response.url };
  } finally {
    deadline.dispose();
  }
}

/** Only a request with neither a credential nor a body may be redirected to another origin. */
async function fetchWithinOrigin(
  { fetch }: FetchTransport,
  request: SiteRequest,
  signal: AbortSignal,
): Promise<Response> {
  const { method = 'GET', body, authorization } = request;
  const init: RequestInit = {
    method,
    signal,
    body: body && JSON.stringify(body),
    credentials: 'omit',
    redirect: authorization || body ? 'manual' : 'follow',
    headers: {
      Accept: 'application/json',
      ...(body && { 'Content-Type': 'application/json' }),
      ...request.headers,
      ...createAuthorizationHeaders(request.url, authorization),
    },
  };

  let url = request.url;
  for (let count = 0; count <= MAX_REDIRECT_COUNT; count++) {
    const response = await fetch(url, init).catch((error: unknown) => {
      throw createUnreachableError(request.url, error);
    });
    if (response.type !== 'opaqueredirect' && !REDIRECT_STATUSES.includes(response.status)) {
      return response;
    }
    // After any other status the site may already have run the write, so it is not sent again.
    const isRepeatable = method === 'GET' || METHOD_PRESERVING_STATUSES.includes(response.status);
    const nextUrl = getRedirectUrl(response, url);
    if (!isRepeatable || nextUrl === null || !isSameOrigin(nextUrl, request.url)) break;
    url = nextUrl;
  }
  throw createRedirectError(request.url);
}

function getRedirectUrl(response: Response, requestUrl: string): string | null {
  const location = response.headers.get('Location');
  return location && URL.canParse(location, requestUrl) ? new URL(location, requestUrl).href : null;
}

/** On iOS a read never settles when the connection failed before it, even after an abort. */
async function readChunk(
  reader: ReadableStreamDefaultReader<Uint8Array>,
  { signal, hasTimedOut }: RequestDeadline,
): Promise<ReadableStreamReadResult<Uint8Array>> {
  let rejectRead = (): void => undefined;
  try {
    return await new Promise((resolve, reject) => {
      rejectRead = () => reject(new Error('The request was aborted'));
      if (signal.aborted) rejectRead();
      signal.addEventListener('abort', rejectRead);
      reader.read().then(resolve, reject);
    });
  } catch (cause) {
    throw new FailureError(hasTimedOut() ? INACTIVITY_FAILURE : CONNECTION_LOST_FAILURE, { cause });
  } finally {
    signal.removeEventListener('abort', rejectRead);
  }
}

async function readBody(
  response: Response,
  deadline: RequestDeadline,
  onText: (text: string) => 'stop' | void,
): Promise<void> {
  const reader = response.body?.getReader();
  if (!reader) return;
  const decoder = new TextDecoder();
  let byteCount = 0;

  for (;;) {
    deadline.restart();
    const { done, value } = await readChunk(reader, deadline);
    byteCount += value?.byteLength ?? 0;
    if (byteCount > MAX_RESPONSE_BYTE_COUNT) throw new FailureError(RESPONSE_TOO_LARGE_FAILURE);

    const text = decoder.decode(value, { stream: !done });
    if ((text !== '' && onText(text) === 'stop') || done) return;
  }
}
