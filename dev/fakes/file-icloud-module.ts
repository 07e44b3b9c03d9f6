import { QUOTA_ERROR_CODE } from '@/adapters/icloud-files';

import type { DevFiles } from './dev-files';
import type { ICloudFileInfo, ICloudSyncModule } from '../../modules/icloud-sync';

export type CloudMode = 'available' | 'slow' | 'signed-out' | 'full' | 'unreachable';

type Directory = 'documents' | 'metadata' | 'values';

/**
 * The native module over `DevFiles`, under `cloud/<accountId>/`. Each document has a small JSON
 * file in `metadata/`, so a listing reads no document. As in iCloud, a write succeeds when the
 * account is full, and its upload waits for free space.
 */
export class FileICloudModule implements ICloudSyncModule {
  accountId: string;
  mode: CloudMode;
  private readonly files: DevFiles;
  private readonly deviceId: string;
  private readonly listeners = new Set<() => void>();
  private pendingUpload: { accountId: string; info: ICloudFileInfo; text: string } | null = null;
  private lastModifiedAtMs = 0;

  constructor(options: { files: DevFiles; accountId: string; deviceId: string; mode: CloudMode }) {
    this.files = options.files;
    this.accountId = options.accountId;
    this.deviceId = options.deviceId;
    this.mode = options.mode;
  }

  async getAccountId(): Promise<string | null> {
    return this.mode === 'signed-out' ? null : this.accountId;
  }

  async getDeviceId(): Promise<string> {
    return this.deviceId;
  }

  async listFiles(): Promise<ICloudFileInfo[]> {
    await this.uploadPendingFile();
    const uploadedFiles = await this.listUploadedFiles();
    if (!this.pendingUpload) return uploadedFiles;
    const { info } = this.pendingUpload;
    const transferErrorCode = this.mode === 'full' ? QUOTA_ERROR_CODE : 0;
    return [
      ...uploadedFiles.filter(({ name }) => name !== info.name),
      { ...info, isUploaded: false, transferErrorCode },
    ];
  }

  async readFile(name: string): Promise<string> {
    if (this.pendingUpload?.info.name === name) return this.pendingUpload.text;
    const text = await this.files.readFile(`${this.getPath('documents')}/${name}`);
    if (text === null) throw new Error(`No document has the name "${name}"`);
    return text;
  }

  async writeFile(name: string, text: string): Promise<void> {
    // Increases under a frozen test clock too.
    this.lastModifiedAtMs = Math.max(Date.now(), this.lastModifiedAtMs + 1);
    const info: ICloudFileInfo = {
      name,
      modifiedAtMs: this.lastModifiedAtMs,
      sizeBytes: text.length,
      downloadStatus: 'current',
      isUploaded: true,
      transferErrorCode: 0,
    };
    this.pendingUpload = { accountId: this.accountId, info, text };
    await this.uploadPendingFile();
  }

  async getValues(): Promise<Record<string, string>> {
    return Object.fromEntries(await this.readJsonFiles<[string, string]>('values'));
  }

  async setValue(key: string, value: string): Promise<void> {
    const path = `${this.getPath('values')}/${key}.json`;
    await this.files.writeFile(path, JSON.stringify([key, value]));
  }

  addListener(_eventName: 'onICloudChange', listener: () => void): { remove(): void } {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  listUploadedFiles(): Promise<ICloudFileInfo[]> {
    return this.readJsonFiles('metadata');
  }

  emitChange(): void {
    [...this.listeners].forEach((listener) => listener());
  }

  /** Throws in the modes in which the container cannot be reached. */
  private getPath(directory: Directory): string {
    if (this.mode === 'unreachable' || this.mode === 'signed-out') {
      throw new Error(`Simulated iCloud failure in mode "${this.mode}"`);
    }
    return `cloud/${encodeURIComponent(this.accountId)}/${directory}`;
  }

  private async readJsonFiles<T>(directory: Directory): Promise<T[]> {
    const path = this.getPath(directory);
    const names = (await this.files.listFiles(path)).sort();
    const texts = await Promise.all(names.map((name) => this.files.readFile(`${path}/${name}`)));
    return texts.filter((text) => text !== null).map((text): T => JSON.parse(text));
  }

  private async uploadPendingFile(): Promise<void> {
    // An account change discards the previous account's local copies.
    if (this.pendingUpload?.accountId !== this.accountId) this.pendingUpload = null;
    const upload = this.pendingUpload;
    if (!upload || this.mode === 'full') return;
    const documentPath = `${this.getPath('documents')}/${upload.info.name}`;
    const metadataPath = `${this.getPath('metadata')}/${upload.info.name}.json`;
    await this.files.writeFile(documentPath, upload.text);
    await this.files.writeFile(metadataPath, JSON.stringify(upload.info));
    if (this.pendingUpload === upload) this.pendingUpload = null;
  }
}
