export interface ImagePolicy {
  /** The only origin whose images load without a tap. */
  trustedOrigin: string | null;
  /** What a tap on the placeholder of any other image does. */
  untrustedImageAction: 'load' | 'openBrowser';
}

export type ImageAccess =
  | { action: 'load'; uri: string }
  | { action: 'loadOnPress' | 'openBrowser'; uri: string; host: string }
  | { action: 'none' };

const LOCAL_IMAGE_URL = /^(data:image\/(png|jpeg|gif|webp);|file:\/\/\/(?![/\\]))/i;

export function isOpenableUrl(url: string): boolean {
  return /^(https?:\/\/|mailto:)/i.test(url);
}

/** `uri` is the parsed form of `source`, so the image loader contacts the host that was checked. */
export function getImageAccess(source: string, policy: ImagePolicy): ImageAccess {
  if (LOCAL_IMAGE_URL.test(source)) return { action: 'load', uri: source };

  const baseUrl = policy.trustedOrigin ?? undefined;
  if (source === '' || !URL.canParse(source, baseUrl)) return { action: 'none' };
  const { href: uri, host, origin, protocol } = new URL(source, baseUrl);
  if (protocol !== 'https:' && protocol !== 'http:') return { action: 'none' };
  if (origin === policy.trustedOrigin) return { action: 'load', uri };

  // The app makes no unencrypted request, so a plain HTTP image is left to the browser.
  const canLoad = policy.untrustedImageAction === 'load' && protocol === 'https:';
  return { action: canLoad ? 'loadOnPress' : 'openBrowser', uri, host };
}
