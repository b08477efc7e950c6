interface Account {
  name: string;
  role: string;
}

export interface Accounts {
  /** The same token until it is revoked. */
  getAdministratorToken(): string;
  editorToken: string;
  revokedToken: string;
  findAccount(token: unknown): Account | null;
  revokeToken(token: string): void;
}

/** Tokens follow from `prefix`, so those that the preview stored still work after a restart. */
export function createAccounts(prefix: string): Accounts {
  const administratorPrefix = `${prefix}-admin-`;
  const editorToken = `${prefix}-editor`;
  const revokedToken = `${administratorPrefix}0`;
  const revokedTokens = new Set([revokedToken]);

  return {
    editorToken,
    revokedToken,
    getAdministratorToken() {
      let serial = 1;
      while (revokedTokens.has(administratorPrefix + serial)) serial++;
      return administratorPrefix + serial;
    },
    findAccount(token) {
      if (typeof token !== 'string' || revokedTokens.has(token)) return null;
      if (token === editorToken) return { name: 'sam', role: 'editor' };
      return token.startsWith(administratorPrefix)
        ? { name: 'admin', role: 'administrator' }
        : null;
    },
    revokeToken: (token) => void revokedTokens.add(token),
  };
}
