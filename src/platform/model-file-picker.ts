/** A file that the user chose. The user's original is never changed. */
export interface PickedFile {
  name: string;
  uri: string;
  byteCount: number;
  /** True when the picker has already made a copy, so that saving takes no further storage. */
  isTemporaryCopy: boolean;
  /** Stores the file at `path`, relative to the document directory. */
  save(path: string): Promise<void>;
  /** Deletes the temporary copy, if one remains. */
  discard(): void;
}

/** Resolves with null when the user cancels. */
export type PickModelFile = () => Promise<PickedFile | null>;
