import type { z } from 'zod';

import { FailureError } from '@/domain/failure';

import { extractJson } from './extract-json';
import { MALFORMED_RESPONSE_FAILURE } from './site-failures';
import type { SiteResponse } from './site-request';
import { getStatusFailure } from './status-failure';

/**
 * Returns the validated body of a 2xx response and throws otherwise. The caller handles its own
 * protocol's error bodies first.
 */
export function parseResponse<Body>(response: SiteResponse, schema: z.ZodType<Body>): Body {
  const isSuccess = response.status >= 200 && response.status < 300;
  const json = isSuccess ? extractJson(response.body) : undefined;
  if (json === undefined) throw new FailureError(getStatusFailure(response));
  return parsePayload(json, schema);
}

/** Validates a value that a site sent. */
export function parsePayload<Payload>(value: unknown, schema: z.ZodType<Payload>): Payload {
  const result = schema.safeParse(value);
  if (!result.success) throw new FailureError(MALFORMED_RESPONSE_FAILURE, { cause: result.error });
  return result.data;
}
