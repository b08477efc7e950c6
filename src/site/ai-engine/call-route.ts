import { z } from 'zod';

import { type Failure, FailureError } from '@/domain/failure';

import { parseResponse } from '../http/parse-response';
import {
  createNotAdministratorError,
  createPluginError,
  CREDENTIAL_REJECTED_FAILURE,
  HEADER_STRIPPED_FAILURE,
} from '../http/site-failures';
import type { SiteResponse } from '../http/site-request';
import { getStatusFailure } from '../http/status-failure';
import {
  API_RESTRICTED_FAILURE,
  APPLICATION_PASSWORDS_OFF_FAILURE,
  CHATBOTS_OFF_FAILURE,
  createSiteRefusal,
  MCP_OFF_FAILURE,
  ROUTE_BLOCKED_FAILURE,
  WORKSPACE_OFF_FAILURE,
} from './ai-engine-failures';
import { parseApiError, type RestApi, type RouteRequest, sendRouteRequest } from './rest-api';

export const AUTH_CHECK_ROUTE = 'mwai/v1/workspace/auth-check';

/** WordPress itself can refuse a password with these codes, before any route runs. */
const REJECTED_PASSWORD_CODES = ['incorrect_password', 'invalid_username'];

const authCheckSchema = z.object({
  reason: z.string(),
  app_passwords_available: z.boolean().optional(),
});

/** Sends one authenticated request and returns its validated body. */
export async function callRoute<Body>(
  api: RestApi,
  request: RouteRequest,
  schema: z.ZodType<Body>,
): Promise<Body> {
  return parseRouteResponse(api, request.route, await sendRouteRequest(api, request), schema);
}

/** Returns the validated body, or throws a `FailureError` that names the cause of the refusal. */
export async function parseRouteResponse<Body>(
  api: RestApi,
  route: string,
  response: SiteResponse,
  schema: z.ZodType<Body>,
): Promise<Body> {
  const error = parseApiError(response);
  if (!error) return parseResponse(response, schema);

  // The plugin's own errors also use 403 and 404, and say nothing about access.
  const isWordPressError = error.success === undefined;
  if (isWordPressError && error.code === 'rest_no_route') {
    await assertAccess(api);
    throw new FailureError(getMissingRouteFailure(route));
  }
  if (isWordPressError && [401, 403].includes(response.status)) {
    await assertAccess(api);
    throw new FailureError(ROUTE_BLOCKED_FAILURE);
  }
  const isStatusSpecific = [413, 429].includes(response.status);
  throw new FailureError(
    isStatusSpecific || (isWordPressError && response.status >= 500)
      ? getStatusFailure(response)
      : createSiteRefusal(error.message),
  );
}

/** Throws when the response to `auth-check` shows that the plugin or its Workspace is missing. */
export function parseAuthCheck(response: SiteResponse): z.infer<typeof authCheckSchema> {
  const errorCode = parseApiError(response)?.code;
  if (errorCode === 'rest_no_route') {
    throw createPluginError(
      'The site answered, but AI Engine 4.0.3 or later didn’t. Install, activate or update it under Plugins in WordPress, then try again.',
    );
  }
  if (errorCode && REJECTED_PASSWORD_CODES.includes(errorCode)) {
    throw new FailureError(CREDENTIAL_REJECTED_FAILURE);
  }
  if (errorCode && response.status === 401) throw new FailureError(API_RESTRICTED_FAILURE);

  const authCheck = parseResponse(response, authCheckSchema);
  if (authCheck.reason === 'module_disabled') throw new FailureError(WORKSPACE_OFF_FAILURE);
  return authCheck;
}

/** A revoked password and a stripped header get the same 401; only `auth-check` separates them. */
async function assertAccess(api: RestApi): Promise<void> {
  const authCheck = parseAuthCheck(await sendRouteRequest(api, { route: AUTH_CHECK_ROUTE }));
  switch (authCheck.reason) {
    case 'no_authorization_header':
      throw new FailureError(HEADER_STRIPPED_FAILURE);
    case 'not_admin':
      throw createNotAdministratorError(api.credentials.username);
    case 'credentials_rejected':
      throw new FailureError(
        authCheck.app_passwords_available === false
          ? APPLICATION_PASSWORDS_OFF_FAILURE
          : CREDENTIAL_REJECTED_FAILURE,
      );
  }
}

function getMissingRouteFailure(route: string): Failure {
  if (route.startsWith('mwai-ui/v1/chats/')) return CHATBOTS_OFF_FAILURE;
  if (route.startsWith('mcp/')) return MCP_OFF_FAILURE;
  return ROUTE_BLOCKED_FAILURE;
}
