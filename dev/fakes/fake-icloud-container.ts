import type { FakeICloudAccount, FileMetadata } from './fake-icloud-account';
import type { ICloudFileInfo } from '../../modules/icloud-sync';

interface LocalFile extends FileMetadata {
  readonly text: string;
}

/** One device's copy of an account. Each transfer resolves to whether it changed anything. */
export class FakeICloudContainer {
  readonly account: FakeICloudAccount;
  values: Record<string, string> = {};
  private uploadedFiles = new Map<string, FileMetadata>();
  private readonly localFiles = new Map<string, LocalFile>();
  /** The changes that the account has not received. Null is a deletion. */
  private readonly pendingChanges = new Map<string, LocalFile | null>();

  constructor(account: FakeICloudAccount) {
    this.account = account;
  }

  listFiles(uploadErrorCode: number): ICloudFileInfo[] {
    return [...new Map([...this.uploadedFiles, ...this.pendingChanges]).values()]
      .filter((file) => file !== null)
      .map(({ name, modifiedAtMs, sizeBytes }) => ({
        name,
        modifiedAtMs,
        sizeBytes,
        downloadStatus: this.getDownloadStatus(name, modifiedAtMs),
        isUploaded: !this.pendingChanges.has(name),
        transferErrorCode: this.pendingChanges.has(name) ? uploadErrorCode : 0,
      }));
  }

  readFile(name: string): string {
    const file = this.localFiles.get(name);
    if (!file) throw new Error(`The file "${name}" has no local copy`);
    return file.text;
  }

  writeFile(name: string, text: string, modifiedAtMs: number): void {
    const file = { name, modifiedAtMs, sizeBytes: text.length, text };
    this.localFiles.set(name, file);
    this.pendingChanges.set(name, file);
  }

  deleteFile(name: string): void {
    this.localFiles.delete(name);
    this.pendingChanges.set(name, null);
  }

  /** Sends the deletions, and also the writes if `canWrite`. */
  async uploadChanges(canWrite: boolean): Promise<boolean> {
    const changes = [...this.pendingChanges].filter(([, file]) => canWrite || file === null);
    for (const [name, file] of changes) {
      if (file) {
        await this.account.writeFile(name, file.text, file.modifiedAtMs);
        this.uploadedFiles.set(name, file);
      } else {
        await this.account.deleteFile(name);
        this.uploadedFiles.delete(name);
      }
      if (this.pendingChanges.get(name) === file) this.pendingChanges.delete(name);
    }
    return changes.length > 0;
  }

  /** Receives the listing and the key-value store, without the content of any file. */
  async downloadMetadata(): Promise<boolean> {
    const files = await this.account.listFiles();
    const values = await this.account.getValues();
    const hasChanged =
      files.length !== this.uploadedFiles.size ||
      files.some((file) => this.uploadedFiles.get(file.name)?.modifiedAtMs !== file.modifiedAtMs) ||
      JSON.stringify(values) !== JSON.stringify(this.values);
    this.uploadedFiles = new Map(files.map((file) => [file.name, file]));
    this.values = values;
    for (const name of this.localFiles.keys()) {
      if (!this.uploadedFiles.has(name) && !this.pendingChanges.has(name)) {
        this.localFiles.delete(name);
      }
    }
    return hasChanged;
  }

  /** Receives the content of each listed file that is not current. */
  async downloadContent(): Promise<boolean> {
    const files = this.listFiles(0).filter(({ downloadStatus }) => downloadStatus !== 'current');
    for (const file of files) {
      const text = await this.account.readFile(file.name);
      if (text !== null && !this.pendingChanges.has(file.name)) {
        this.localFiles.set(file.name, { ...file, text });
      }
    }
    return files.length > 0;
  }

  private getDownloadStatus(name: string, modifiedAtMs: number): ICloudFileInfo['downloadStatus'] {
    const localFile = this.localFiles.get(name);
    if (!localFile) return 'not-downloaded';
    return localFile.modifiedAtMs === modifiedAtMs ? 'current' : 'stale';
  }
}
