import type { DevFiles } from './dev-files';
import { MemoryFiles } from './memory-files';
import type { ICloudFileInfo } from '../../modules/icloud-sync';

export type FileMetadata = Pick<ICloudFileInfo, 'name' | 'modifiedAtMs' | 'sizeBytes'>;

type Directory = 'documents' | 'metadata' | 'values';

/**
 * The server side of one iCloud account, under `cloud/<id>/` in `files`. Each document has a small
 * JSON file in `metadata/`, so a listing reads no document.
 */
export class FakeICloudAccount {
  readonly id: string;
  private readonly files: DevFiles;
  private writeCount = 0;

  constructor(id = 'account-1', files: DevFiles = new MemoryFiles()) {
    this.id = id;
    this.files = files;
  }

  listFiles(): Promise<FileMetadata[]> {
    return this.readJsonFiles('metadata');
  }

  readFile(name: string): Promise<string | null> {
    return this.files.readFile(this.getPath('documents', name));
  }

  /** The default time increases under a frozen test clock too. */
  async writeFile(
    name: string,
    text: string,
    modifiedAtMs = Date.now() + ++this.writeCount,
  ): Promise<void> {
    const metadata: FileMetadata = { name, modifiedAtMs, sizeBytes: text.length };
    await this.files.writeFile(this.getPath('documents', name), text);
    await this.files.writeFile(this.getPath('metadata', name), JSON.stringify(metadata));
  }

  async deleteFile(name: string): Promise<void> {
    await this.files.deleteFile(this.getPath('metadata', name));
    await this.files.deleteFile(this.getPath('documents', name));
  }

  async getValues(): Promise<Record<string, string>> {
    return Object.fromEntries(await this.readJsonFiles<[string, string]>('values'));
  }

  setValue(key: string, value: string): Promise<void> {
    return this.files.writeFile(this.getPath('values', key), JSON.stringify([key, value]));
  }

  removeValue(key: string): Promise<void> {
    return this.files.deleteFile(this.getPath('values', key));
  }

  private getPath(...segments: [Directory] | [Directory, string]): string {
    return `cloud/${encodeURIComponent(this.id)}/${segments.join('/')}`;
  }

  private async readJsonFiles<T>(directory: Directory): Promise<T[]> {
    const names = (await this.files.listFiles(this.getPath(directory))).sort();
    const texts = await Promise.all(
      names.map((name) => this.files.readFile(this.getPath(directory, name))),
    );
    return texts.filter((text) => text !== null).map((text): T => JSON.parse(text));
  }
}
