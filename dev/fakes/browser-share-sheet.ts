import type { ShareSheet } from '@/platform/share-sheet';

/** Downloads a file, and copies a link. */
export const browserShareSheet: ShareSheet = {
  shareLink: (url) => navigator.clipboard.writeText(url),
  async shareFile(uri) {
    const [url = '', fileName = 'image'] = uri.split('#');
    const link = document.createElement('a');
    link.href = url;
    link.download = decodeURIComponent(fileName);
    link.click();
  },
};
