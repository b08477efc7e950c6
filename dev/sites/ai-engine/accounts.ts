import type { Request, RequestHandler, Response } from 'express';

import type { PluginState } from './plugin-state';

export interface Account {
  username: string;
  isAdministrator: boolean;
  /** Belongs to the account so that one server can also stand in for an outdated site. */
  cmsVersion: string;
  /** Unlike a real pairing token, it can be used again, so the preview's codes keep working. */
  pairingToken: string;
}

export type Accounts = Record<'administrator' | 'editor' | 'oldWordPress', Account>;

/** A password is its uuid after this prefix, so it stays valid when the server restarts. */
const PASSWORD_PREFIX = 'password-';

export function createAccounts(): Accounts {
  const createAccount = (username: string, tokenDigit: string): Account => ({
    username,
    isAdministrator: true,
    cmsVersion: '6.8.3',
    pairingToken: tokenDigit.repeat(48),
  });
  return {
    administrator: createAccount('admin', 'a'),
    editor: { ...createAccount('editor', 'e'), isAdministrator: false },
    oldWordPress: { ...createAccount('owner', '5'), cmsVersion: '5.9' },
  };
}

export function createPassword(uuid: string): string {
  return PASSWORD_PREFIX + uuid;
}

export function authenticate(state: PluginState, request: Request): Account | undefined {
  const encoded = /^Basic (.+)$/.exec(request.get('Authorization') ?? '')?.[1] ?? '';
  const [username, password = ''] = Buffer.from(encoded, 'base64').toString().split(':');
  const isPasswordValid =
    state.settings.allowsApplicationPasswords &&
    password.startsWith(PASSWORD_PREFIX) &&
    !state.revokedUuids.has(password.slice(PASSWORD_PREFIX.length));
  return isPasswordValid
    ? Object.values(state.accounts).find((account) => account.username === username)
    : undefined;
}

export function revokeDevice(state: PluginState, uuid: string): void {
  state.revokedUuids.add(uuid);
  const index = state.devices.findIndex((device) => device.uuid === uuid);
  if (index !== -1) state.devices.splice(index, 1);
}

export function requireAdministrator(state: PluginState): RequestHandler {
  return (request, response, next) => {
    const account = authenticate(state, request);
    if (account?.isAdministrator) next();
    else sendWordPressError(response, account ? 403 : 401, 'rest_forbidden');
  };
}

export function sendWordPressError(response: Response, status: number, code: string): void {
  response.status(status).json({ code, message: `WordPress error ${code}.`, data: { status } });
}

export function sendPluginError(response: Response, status: number, message: string): void {
  response.status(status).json({ success: false, message });
}
