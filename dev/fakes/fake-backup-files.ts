import type { BackupFiles, PickedFile } from '@/services/backup-files';

export interface FakeFile {
  readonly name: string;
  readonly text: string;
  /** Defaults to the length of `text` in UTF-8. */
  readonly sizeBytes?: number;
}

/** Records shared files, and answers the picker with the file that the caller set. */
export class FakeBackupFiles implements BackupFiles {
  /** In order. Each can be passed to `setPickedFile`. */
  readonly sharedFiles: FakeFile[] = [];
  private pickedFile: FakeFile | null = null;

  async shareFile(fileName: string, text: string): Promise<void> {
    this.sharedFiles.push({ name: fileName, text });
  }

  async pickFile(): Promise<PickedFile | null> {
    if (!this.pickedFile) return null;
    const { name, text, sizeBytes = new TextEncoder().encode(text).length } = this.pickedFile;
    return { name, sizeBytes, readText: async () => text };
  }

  /** Null makes the user cancel the picker. */
  setPickedFile(file: FakeFile | null): void {
    this.pickedFile = file;
  }
}
