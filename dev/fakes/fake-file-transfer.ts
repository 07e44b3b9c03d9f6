import type { FileTransfer, PickOptions, PickResult, TextFile } from '@/services/file-transfer';

const HEAD_LENGTH = 1024;

export interface FakeFile extends TextFile {
  /** Defaults to the length of `text` in UTF-8. */
  readonly sizeBytes?: number;
}

/** Records exported files, and answers the picker with the file that the caller set. */
export class FakeFileTransfer implements FileTransfer {
  /** In order. Each can be passed to `setPickedFile`. */
  readonly sharedFiles: TextFile[] = [];
  readonly savedFiles: TextFile[] = [];
  readonly saveFile: FileTransfer['saveFile'];
  shouldFail = false;
  shouldCancelSave = false;
  private pickedFile: FakeFile | null = null;

  /** `canSave` is true on Android. */
  constructor({ canSave }: { canSave: boolean }) {
    this.saveFile = canSave ? (file) => this.recordSavedFile(file) : null;
  }

  async pickFile({ maxSizeBytes, isExemptFromLimit }: PickOptions): Promise<PickResult> {
    this.throwIfFailing();
    if (!this.pickedFile) return { status: 'canceled' };
    const { name, text, sizeBytes = new TextEncoder().encode(text).length } = this.pickedFile;
    return sizeBytes <= maxSizeBytes || isExemptFromLimit?.(text.slice(0, HEAD_LENGTH))
      ? { status: 'read', name, text }
      : { status: 'too-large', name };
  }

  async shareFile(file: TextFile): Promise<void> {
    this.throwIfFailing();
    this.sharedFiles.push(file);
  }

  removeCachedFiles(): void {
    // This fake has no cache.
  }

  /** Null makes the user cancel the picker. */
  setPickedFile(file: FakeFile | null): void {
    this.pickedFile = file;
  }

  private async recordSavedFile(file: TextFile): Promise<'saved' | 'canceled'> {
    this.throwIfFailing();
    if (this.shouldCancelSave) return 'canceled';
    this.savedFiles.push(file);
    return 'saved';
  }

  private throwIfFailing(): void {
    if (this.shouldFail) throw new Error('Simulated file transfer failure');
  }
}
