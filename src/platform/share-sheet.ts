export interface ShareSheet {
  shareFile(uri: string, mimeType: string): Promise<void>;
  shareLink(url: string): Promise<void>;
}
