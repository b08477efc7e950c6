export type SiteProtocol = 'socket' | 'aiEngine';

export interface Site {
  id: string;
  label: string;
  protocol: SiteProtocol;
  /** The canonical address, without a trailing slash. */
  baseUrl: string;
  /** The root of the site's API, on the origin of `baseUrl`. */
  apiUrl: string;
  username: string;
  /** The secure store key of the token. */
  tokenRef: string;
  /** The site's id for the token, where revoking it needs one. */
  credentialId: string | null;
  pluginVersion: string;
  /** Null when the site hides its WordPress version. */
  cmsVersion: string | null;
  needsRescan: boolean;
  lastSyncAt: Date | null;
}

/** The address as people read it: `https://example.com/blog` gives `example.com/blog`. */
export function formatSiteAddress(baseUrl: string): string {
  return baseUrl.replace(/^https?:\/\//, '');
}
