export interface ImagePolicy {
  /** The only origin whose images load without a tap. */
  trustedOrigin: string | null;
  /** What a tap on the placeholder of any other image does. */
  untrustedImageAction: 'load' | 'openBrowser';
}

export function isOpenableUrl(url: string): boolean {
  return /^(https?:\/\/|mailto:)/i.test(url);
}
