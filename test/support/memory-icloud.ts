import type { ICloudFileInfo, ICloudSyncModule } from '../../modules/icloud-sync';

interface FileVersion {
  readonly text: string;
  readonly modifiedAtMs: number;
}

export type NativeMethodName = Exclude<keyof ICloudSyncModule, 'addListener'>;

/** The server side of one iCloud account. */
export class MemoryICloudAccount {
  readonly id: string;
  readonly files = new Map<string, FileVersion>();
  readonly values: Record<string, string> = {};
  private versionCount = 0;

  constructor(id = 'account-1') {
    this.id = id;
  }

  createVersion(text: string): FileVersion {
    return { text, modifiedAtMs: ++this.versionCount };
  }

  setFile(name: string, text: string) {
    this.files.set(name, this.createVersion(text));
  }
}

/** One device's native module. Nothing moves to or from the account until the test transfers it. */
export class MemoryICloudModule implements ICloudSyncModule {
  /** Every method called, in order. */
  readonly calls: NativeMethodName[] = [];
  readonly listeners = new Set<() => void>();
  /** Runs at the start of each method, and fails it by throwing. */
  onCall: (methodName: NativeMethodName, name?: string) => void = () => {};
  /** Reported for every file that waits for its upload. */
  uploadErrorCode = 0;
  private readonly deviceId: string;
  private account: MemoryICloudAccount | null;
  private listedFiles = new Map<string, FileVersion>();
  private localFiles = new Map<string, FileVersion>();
  private pendingFiles = new Map<string, FileVersion>();
  private localValues: Record<string, string> = {};

  constructor(deviceId: string, account: MemoryICloudAccount | null) {
    this.deviceId = deviceId;
    this.account = account;
  }

  async getAccountId() {
    this.recordCall('getAccountId');
    return this.account?.id ?? null;
  }

  async getDeviceId() {
    this.recordCall('getDeviceId');
    return this.deviceId;
  }

  async listFiles() {
    this.recordCall('listFiles');
    return [...this.listedFiles].map(([name, version]): ICloudFileInfo => ({
      name,
      modifiedAtMs: version.modifiedAtMs,
      sizeBytes: version.text.length,
      downloadStatus: this.getDownloadStatus(name),
      isUploaded: !this.pendingFiles.has(name),
      transferErrorCode: this.pendingFiles.has(name) ? this.uploadErrorCode : 0,
    }));
  }

  async readFile(name: string) {
    this.recordCall('readFile', name);
    const version = this.localFiles.get(name);
    if (!version) throw new Error(`File "${name}" is not downloaded`);
    return version.text;
  }

  async writeFile(name: string, text: string) {
    this.recordCall('writeFile', name);
    const version = this.account!.createVersion(text);
    this.listedFiles.set(name, version);
    this.localFiles.set(name, version);
    this.pendingFiles.set(name, version);
    this.emitChange();
  }

  async getValues() {
    this.recordCall('getValues');
    return { ...this.localValues };
  }

  /** Reaches the account at once, so a revision arrives before its file. */
  async setValue(key: string, value: string) {
    this.recordCall('setValue', key);
    this.localValues[key] = value;
    this.account!.values[key] = value;
  }

  addListener(_eventName: 'onICloudChange', listener: () => void) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  countCalls(methodName: NativeMethodName) {
    return this.calls.filter((calledName) => calledName === methodName).length;
  }

  /** Makes one method reject, or none when `failingName` is null. */
  setFailingMethod(failingName: NativeMethodName | null) {
    this.onCall = (methodName) => {
      if (methodName === failingName) throw new Error(`Simulated failure of ${methodName}`);
    };
  }

  /** Discards the local copies, as iOS does. Null signs out. */
  setAccount(account: MemoryICloudAccount | null) {
    this.account = account;
    this.listedFiles = new Map();
    this.localFiles = new Map();
    this.pendingFiles = new Map();
    this.localValues = {};
    this.emitChange();
  }

  uploadFiles() {
    if (this.pendingFiles.size === 0 || this.uploadErrorCode !== 0) return;
    this.pendingFiles.forEach((version, name) => this.account!.files.set(name, version));
    this.pendingFiles.clear();
    this.emitChange();
  }

  /** Receives the listing and the key-value store, without the content of any file. */
  downloadMetadata() {
    const listedFiles = new Map([...(this.account?.files ?? []), ...this.pendingFiles]);
    const localValues = { ...this.account?.values };
    const hasChanged =
      !haveSameVersions(listedFiles, this.listedFiles) ||
      JSON.stringify(localValues) !== JSON.stringify(this.localValues);
    this.listedFiles = listedFiles;
    this.localValues = localValues;
    if (hasChanged) this.emitChange();
  }

  downloadFiles() {
    this.downloadMetadata();
    if (haveSameVersions(this.listedFiles, this.localFiles)) return;
    this.localFiles = new Map(this.listedFiles);
    this.emitChange();
  }

  private getDownloadStatus(name: string): ICloudFileInfo['downloadStatus'] {
    if (!this.localFiles.has(name)) return 'not-downloaded';
    return this.localFiles.get(name) === this.listedFiles.get(name) ? 'current' : 'stale';
  }

  private recordCall(methodName: NativeMethodName, name?: string) {
    this.calls.push(methodName);
    this.onCall(methodName, name);
  }

  private emitChange() {
    [...this.listeners].forEach((listener) => listener());
  }
}

function haveSameVersions(left: Map<string, FileVersion>, right: Map<string, FileVersion>) {
  return left.size === right.size && [...left].every(([name, file]) => right.get(name) === file);
}
