/** The app's own files. Every `path` is relative to the document directory. */
export interface FileStorage {
  /** The URI that an image view or native module opens. Valid for this launch only. */
  resolveUri(path: string): string;
  /** Moves a temporary file, such as a picker's result, to `path`. Creates its directory. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Deletes a file or a whole directory. A missing one is not an error. */
  deletePath(path: string): Promise<void>;
  /** Deletes a temporary file, such as a picker's result. A missing one is not an error. */
  deleteTemporaryFile(uri: string): Promise<void>;
  /** The paths of a directory's entries; empty when the directory is missing. */
  listPaths(directoryPath: string): Promise<string[]>;
  /** The bytes in a file or a whole directory; null when it is missing. */
  getSize(path: string): Promise<number | null>;
  /** Up to `byteCount` bytes from the start of a file. */
  readPrefix(uri: string, byteCount: number): Promise<Uint8Array>;
  /** Writes a text file to the cache directory and returns its URI. */
  writeCacheFile(fileName: string, text: string): Promise<string>;
  getCacheSize(): Promise<number>;
  clearCache(): Promise<void>;
  getFreeByteCount(): Promise<number>;
}
