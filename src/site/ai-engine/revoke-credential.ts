import { z } from 'zod';

import { isFailureKind } from '@/domain/failure';

import { callRoute } from './call-route';
import type { RestApi } from './rest-api';

/** Resolves when the password no longer works, which includes one that was already revoked. */
export async function revokeCredential(api: RestApi): Promise<void> {
  try {
    await deletePassword(api);
  } catch (error) {
    if (!isFailureKind(error, 'credentialRejected')) throw error;
  }
}

async function deletePassword(api: RestApi): Promise<void> {
  const uuid = api.credentials.credentialId;
  try {
    const request = { route: 'mwai/v1/workspace/devices/revoke', body: { uuid } };
    await callRoute(api, request, z.object({ success: z.literal(true) }));
  } catch (error) {
    // The plugin's route needs an administrator and the Workspace module. The core one needs neither.
    if (!isFailureKind(error, 'siteSetup')) throw error;
    const route = `wp/v2/users/me/application-passwords/${uuid}`;
    await callRoute(api, { route, method: 'DELETE' }, z.object({ deleted: z.literal(true) }));
  }
}
