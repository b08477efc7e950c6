import { randomUUID } from 'node:crypto';

import { type Request, Router } from 'express';
import { z } from 'zod';

import {
  authenticate,
  createPassword,
  requireAdministrator,
  revokeDevice,
  sendPluginError,
} from './accounts';
import type { PluginState } from './plugin-state';

const pairingSchema = z.object({ token: z.string().regex(/^[0-9a-f]+$/i), device: z.string() });

/** The only Workspace route that answers while the module is off. */
export function createAuthCheckRoute(state: PluginState): Router {
  function getReason(request: Request): string {
    if (!state.settings.hasWorkspaceModule) return 'module_disabled';
    if (!request.get('Authorization')) return 'no_authorization_header';
    const account = authenticate(state, request);
    if (!account) return 'credentials_rejected';
    return account.isAdministrator ? 'ok' : 'not_admin';
  }

  return Router().get('/mwai/v1/workspace/auth-check', (request, response) => {
    response.json({
      success: true,
      reason: getReason(request),
      app_passwords_available: state.settings.allowsApplicationPasswords,
    });
  });
}

export function createPairingRoutes(state: PluginState): Router {
  const router = Router();

  router.post('/mwai/v1/workspace/pair', (request, response) => {
    const pairing = pairingSchema.safeParse(request.body).data;
    if (!pairing) return sendPluginError(response, 400, 'Invalid pairing code.');

    const account = state.singleUseTokens.delete(pairing.token)
      ? state.accounts.administrator
      : Object.values(state.accounts).find(({ pairingToken }) => pairingToken === pairing.token);
    if (!account) return sendPluginError(response, 400, 'This pairing code has expired.');
    if (!account.isAdministrator) {
      return sendPluginError(response, 403, 'The account lost its administrator rights.');
    }
    const { username } = account;
    if (state.devices.some(({ name }) => name === pairing.device)) {
      return sendPluginError(response, 500, 'An application password has this name already.');
    }

    const uuid = randomUUID();
    state.devices.push({ uuid, name: pairing.device, username });
    const url = state.url + state.settings.directory;
    response.json({
      success: true,
      url,
      rest_url: url + (state.settings.usesPlainPermalinks ? '/index.php?rest_route=' : '/wp-json'),
      site_name: state.content.name.replaceAll('&', '&amp;').replaceAll("'", '&#039;'),
      user: username,
      app_password: createPassword(uuid),
      uuid,
    });
  });

  router.post(
    '/mwai/v1/workspace/devices/revoke',
    requireAdministrator(state),
    (request, response) => {
      const { uuid } = z.object({ uuid: z.string() }).parse(request.body);
      if (state.revokedUuids.has(uuid)) return sendPluginError(response, 404, 'Unknown device.');
      revokeDevice(state, uuid);
      response.json({ success: true });
    },
  );

  return router;
}
