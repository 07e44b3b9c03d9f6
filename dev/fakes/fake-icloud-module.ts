import type { FakeICloudAccount } from './fake-icloud-account';
import { FakeICloudContainer } from './fake-icloud-container';
import { Listeners } from './listeners';
import type { ICloudFileInfo, ICloudSyncModule } from '../../modules/icloud-sync';

type NativeMethodName = Exclude<keyof ICloudSyncModule, 'addListener'>;

const ARCHIVE_SEPARATOR = '#';

/** One device's native module. No file moves to or from the account until the caller transfers it. */
export class FakeICloudModule implements ICloudSyncModule {
  /** Every method called, in order. */
  readonly calls: NativeMethodName[] = [];
  readonly listeners = new Listeners();
  readonly backgroundTaskIds = new Set<number>();
  /** Each method awaits this first, so it can fail or delay the call. */
  onCall: (methodName: NativeMethodName, name?: string) => void | Promise<void> = () => {};
  /** The clock that dates this device's writes. */
  getNowMs = (): number => Date.now();
  /** When it is not 0, writes are not uploaded and their files report it. */
  uploadErrorCode = 0;
  accountHash = '0'.repeat(32);
  private readonly deviceId: string;
  private container: FakeICloudContainer | null;
  private writeCount = 0;

  constructor(deviceId: string, account: FakeICloudAccount | null) {
    this.deviceId = deviceId;
    this.container = account && new FakeICloudContainer(account);
  }

  /** No two archives of a token are the same, since iOS does not promise that they are. */
  async getAccountToken(): Promise<string | null> {
    await this.recordCall('getAccountToken');
    return this.container && [this.container.account.id, this.calls.length].join(ARCHIVE_SEPARATOR);
  }

  async getAccountHash(): Promise<string | null> {
    await this.recordCall('getAccountHash');
    return this.container && this.accountHash;
  }

  async isCurrentAccount(token: string): Promise<boolean> {
    await this.recordCall('isCurrentAccount');
    return token.split(ARCHIVE_SEPARATOR)[0] === this.container?.account.id;
  }

  async getDeviceId(): Promise<string> {
    await this.recordCall('getDeviceId');
    return this.deviceId;
  }

  async listFiles(): Promise<ICloudFileInfo[]> {
    await this.recordCall('listFiles');
    return this.getContainer().listFiles(this.uploadErrorCode);
  }

  async readFile(name: string): Promise<string> {
    await this.recordCall('readFile', name);
    return this.getContainer().readFile(name);
  }

  async writeFile(name: string, text: string): Promise<void> {
    await this.recordCall('writeFile', name);
    // The count makes each write's time differ under a frozen test clock too.
    this.getContainer().writeFile(name, text, this.getNowMs() + ++this.writeCount);
    this.listeners.emitEvent();
  }

  async deleteFile(name: string): Promise<void> {
    await this.recordCall('deleteFile', name);
    this.getContainer().deleteFile(name);
    this.listeners.emitEvent();
  }

  async getValues(): Promise<Record<string, string>> {
    await this.recordCall('getValues');
    return { ...this.getContainer().values };
  }

  /** Reaches the account at once, so a revision arrives before its file. */
  async setValue(key: string, value: string): Promise<void> {
    await this.recordCall('setValue', key);
    const container = this.getContainer();
    await container.account.setValue(key, value);
    container.values[key] = value;
  }

  async removeValue(key: string): Promise<void> {
    await this.recordCall('removeValue', key);
    const container = this.getContainer();
    await container.account.removeValue(key);
    delete container.values[key];
  }

  async beginBackgroundTask(): Promise<number> {
    await this.recordCall('beginBackgroundTask');
    const taskId = this.calls.length;
    this.backgroundTaskIds.add(taskId);
    return taskId;
  }

  async endBackgroundTask(taskId: number): Promise<void> {
    await this.recordCall('endBackgroundTask');
    this.backgroundTaskIds.delete(taskId);
  }

  addListener(_eventName: 'onICloudChange', listener: () => void): { remove(): void } {
    return { remove: this.listeners.addListener(listener) };
  }

  countCalls(methodName: NativeMethodName): number {
    return this.calls.filter((calledName) => calledName === methodName).length;
  }

  /** Makes one method reject, or none when `failingName` is null. */
  setFailingMethod(failingName: NativeMethodName | null): void {
    this.onCall = (methodName) => {
      if (methodName === failingName) throw new Error(`Simulated failure of ${methodName}`);
    };
  }

  /** Discards the local copies, as iOS does. Null signs out. */
  setAccount(account: FakeICloudAccount | null): void {
    this.container = account && new FakeICloudContainer(account);
    this.listeners.emitEvent();
  }

  async uploadFiles(): Promise<void> {
    if (await this.container?.uploadChanges(this.uploadErrorCode === 0)) this.listeners.emitEvent();
  }

  /** Receives the listing and the key-value store, without the content of any file. */
  async downloadMetadata(): Promise<void> {
    if (await this.container?.downloadMetadata()) this.listeners.emitEvent();
  }

  async downloadFiles(): Promise<void> {
    const hasNewMetadata = await this.container?.downloadMetadata();
    const hasNewContent = await this.container?.downloadContent();
    if (hasNewMetadata || hasNewContent) this.listeners.emitEvent();
  }

  private getContainer(): FakeICloudContainer {
    if (!this.container) throw new Error('The container is unavailable, since account is null');
    return this.container;
  }

  private recordCall(methodName: NativeMethodName, name?: string): void | Promise<void> {
    this.calls.push(methodName);
    return this.onCall(methodName, name);
  }
}
