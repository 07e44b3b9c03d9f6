export interface PickedFile {
  readonly name: string;
  /** Known without reading the file. */
  readonly sizeBytes: number;
  /** Decodes the file as UTF-8. Valid until the next `pickFile`. */
  readText(): Promise<string>;
}

/** The system's share sheet and file picker. Every method rejects on failure. */
export interface BackupFiles {
  /** Resolves when the share sheet closes, whether or not the user saved the file. */
  shareFile(fileName: string, text: string): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
