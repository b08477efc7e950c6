export interface ShareSheet {
  shareFile(uri: string, mimeType: string): Promise<void>;
}
