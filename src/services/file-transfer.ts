/** A JSON file that the app exports. */
export interface TextFile {
  readonly name: string;
  readonly text: string;
}

export interface PickOptions {
  /** A larger file is not read. */
  readonly maxSizeBytes: number;
  /** Receives the first kilobyte of a larger file, which is read after all if it returns true. */
  readonly isExemptFromLimit?: (headText: string) => boolean;
}

export type PickResult =
  | { readonly status: 'read'; readonly name: string; readonly text: string }
  | { readonly status: 'too-large'; readonly name: string }
  | { readonly status: 'canceled' };

/** The system's file picker and share sheet. Every asynchronous method rejects on failure. */
export interface FileTransfer {
  /** Lets the user choose a file of any type, and decodes it as UTF-8. It keeps no copy. */
  pickFile(options: PickOptions): Promise<PickResult>;
  /** Resolves when the share sheet closes, whether or not the user sent the file anywhere. */
  shareFile(file: TextFile): Promise<void>;
  /**
   * Writes `file` to a directory that the user chooses. It is null on a platform whose share sheet
   * can save a file itself.
   */
  readonly saveFile: ((file: TextFile) => Promise<'saved' | 'canceled'>) | null;
  /** Removes the files that an earlier launch left in the cache. */
  removeCachedFiles(): void;
}
