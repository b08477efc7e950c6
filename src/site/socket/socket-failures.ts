import type { z } from 'zod';

import { type Failure, FailureError } from '@/domain/failure';

import { extractJson } from '../http/extract-json';
import {
  createPluginMissingError,
  CREDENTIAL_REJECTED_FAILURE,
  RATE_LIMIT_FAILURE,
  REQUEST_TOO_LARGE_FAILURE,
} from '../http/site-failures';
import type { SiteResponse } from '../http/site-request';
import { getStatusFailure } from '../http/status-failure';
import { errorBodySchema } from './socket-schemas';

type ErrorBody = z.infer<typeof errorBodySchema>;

const MAX_MESSAGE_LENGTH = 400;

const HEADER_STRIPPED_FAILURE: Failure = {
  kind: 'siteSetup',
  title: 'Your host removes the sign-in header',
  detail:
    'The Authorization header never reaches WordPress. Ask your host to pass it on (on Apache, “CGIPassAuth On”), then try again.',
};

export const UNAPPROVED_RUN_FAILURE: Failure = {
  kind: 'siteSetup',
  title: 'The site made a change without your approval',
  detail:
    'Quoin stopped the reply. Check the site in WordPress, and leave site tools off until its plugin is updated.',
};

export function readErrorBody(response: SiteResponse): ErrorBody | undefined {
  return errorBodySchema.safeParse(extractJson(response.body)).data;
}

/** The error for a response whose status is not 2xx. */
export function createResponseError(response: SiteResponse): FailureError {
  const { status, body } = response;
  const errorBody = readErrorBody(response);
  const isWebPage = extractJson(body) === undefined && body.trimStart().startsWith('<');

  if (errorBody?.code === 'missing_authorization') return new FailureError(HEADER_STRIPPED_FAILURE);
  if ((status === 401 || status === 403) && !isWebPage) {
    return new FailureError(CREDENTIAL_REJECTED_FAILURE);
  }
  if (status === 404 && (!errorBody || errorBody.code === 'rest_no_route')) {
    return createPluginMissingError();
  }
  if (status === 413) return new FailureError(REQUEST_TOO_LARGE_FAILURE);
  return errorBody
    ? createRefusalError('The site couldn’t do that', errorBody)
    : new FailureError(getStatusFailure(response));
}

/** The error for a `chat:error` event or a refused handshake. */
export function createChatError(errorBody: ErrorBody): FailureError {
  switch (errorBody.code) {
    case 'unauthorized':
      return new FailureError(CREDENTIAL_REJECTED_FAILURE);
    case 'rate_limited':
      return new FailureError(RATE_LIMIT_FAILURE);
    case 'refused':
      return createRefusalError('The model declined to answer', errorBody);
    default:
      return createRefusalError('The site couldn’t answer', errorBody);
  }
}

function createRefusalError(title: string, { message }: ErrorBody): FailureError {
  const detail = message.trim().slice(0, MAX_MESSAGE_LENGTH) || 'It gave no reason. Try again.';
  return new FailureError({ kind: 'refused', title, detail });
}
