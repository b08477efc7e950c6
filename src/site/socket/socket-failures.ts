import type { z } from 'zod';

import { type Failure, FailureError } from '@/domain/failure';

import { extractJson } from '../http/extract-json';
import {
  createPluginError,
  CREDENTIAL_REJECTED_FAILURE,
  formatSiteMessage,
  HEADER_STRIPPED_FAILURE,
  RATE_LIMIT_FAILURE,
  REQUEST_TOO_LARGE_FAILURE,
} from '../http/site-failures';
import type { SiteResponse } from '../http/site-request';
import { getStatusFailure } from '../http/status-failure';
import { errorBodySchema } from './socket-schemas';

type ErrorBody = z.infer<typeof errorBodySchema>;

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
  const isHostPage = body.trim() !== '' && extractJson(body) === undefined;

  if (errorBody?.code === 'missing_authorization') return new FailureError(HEADER_STRIPPED_FAILURE);
  if ((status === 401 || status === 403) && !isHostPage) {
    return new FailureError(CREDENTIAL_REJECTED_FAILURE);
  }
  if (status === 404 && (!errorBody || errorBody.code === 'rest_no_route')) {
    return createPluginError(
      'The site answered, but AI Engine didn’t. Install or activate it under Plugins in WordPress, then try again.',
    );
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
  return new FailureError({ kind: 'refused', title, detail: formatSiteMessage(message) });
}
