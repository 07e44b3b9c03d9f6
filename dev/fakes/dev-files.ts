/** Text files that back the fakes. Paths are relative and use "/". */
export interface DevFiles {
  /** Resolves to null when the file does not exist. */
  readFile(path: string): Promise<string | null>;
  writeFile(path: string, text: string): Promise<void>;
  /** Succeeds when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Resolves to the names of the files in `directory`, which need not exist. */
  listFiles(directory: string): Promise<string[]>;
}
