import type { ImagePolicy } from '@/components/markdown/url-policy';

/**
 * Which Markdown images of a reply load unasked. `siteUrl` is null in a device chat. An on-device
 * model could encode private text in any address, including one on the user's own site.
 */
export function createImagePolicy(siteUrl: string | null, isLocalOnly: boolean): ImagePolicy {
  if (siteUrl === null) return { trustedOrigin: null, untrustedImageAction: 'openBrowser' };
  return {
    trustedOrigin: isLocalOnly ? null : new URL(siteUrl).origin,
    untrustedImageAction: 'load',
  };
}
