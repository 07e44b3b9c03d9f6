import { getDocumentName } from '@/adapters/icloud-files';
import { createICloudSync } from '@/adapters/icloud-sync';
import { waitForDelay } from '@/domain/batches';
import type { RecordSet } from '@/domain/types';
import type { CloudStatus, CloudSync, PullResult, SyncScope } from '@/services/cloud-sync';
import type { Unsubscribe } from '@/services/device';

import type { DevFiles } from './dev-files';
import { type CloudMode, FileICloudModule } from './file-icloud-module';

export type { CloudMode } from './file-icloud-module';

/** The duration of each pull and each push in the `slow` mode. */
export const SLOW_RESPONSE_MS = 3000;

export interface FakeCloudSyncOptions {
  readonly files: DevFiles;
  readonly accountId: string;
  readonly deviceId: string;
  readonly mode?: CloudMode;
  /** Without it, another device's write notifies no listener. */
  readonly pollIntervalMs?: number;
}

/** The production adapter over files. Fakes that share `files` and `accountId` sync together. */
export class FakeCloudSync implements CloudSync {
  private readonly nativeModule: FileICloudModule;
  private readonly adapter: CloudSync;
  private readonly pollIntervalMs: number | undefined;

  constructor({ mode = 'available', pollIntervalMs, ...options }: FakeCloudSyncOptions) {
    this.nativeModule = new FileICloudModule({ ...options, mode });
    this.adapter = createICloudSync(this.nativeModule);
    this.pollIntervalMs = pollIntervalMs;
  }

  getStatus(signal: AbortSignal): Promise<CloudStatus> {
    return this.adapter.getStatus(signal);
  }

  async pullRecords(cursor: string | null, scope: SyncScope): Promise<PullResult> {
    await this.simulateLatency(scope.signal);
    return this.adapter.pullRecords(cursor, scope);
  }

  async pushRecords(recordSet: RecordSet, scope: SyncScope): Promise<void> {
    await this.simulateLatency(scope.signal);
    await this.adapter.pushRecords(recordSet, scope);
  }

  subscribeToChanges(listener: () => void): Unsubscribe {
    const unsubscribe = this.adapter.subscribeToChanges(listener);
    const stopPolling = this.startPolling();
    return () => {
      unsubscribe();
      stopPolling();
    };
  }

  /** Notifies listeners, as iCloud does when the connection or the account changes. */
  setMode(mode: CloudMode): void {
    this.nativeModule.mode = mode;
    this.nativeModule.emitChange();
  }

  /** Notifies listeners. */
  setAccountId(accountId: string): void {
    this.nativeModule.accountId = accountId;
    this.nativeModule.emitChange();
  }

  /** Stores `text`, which need not be valid, as the document of `deviceId`. */
  writeDocument(deviceId: string, text: string): Promise<void> {
    return this.nativeModule.writeFile(getDocumentName(deviceId), text);
  }

  private async simulateLatency(signal: AbortSignal): Promise<void> {
    if (this.nativeModule.mode === 'slow') await waitForDelay(SLOW_RESPONSE_MS, signal);
  }

  /** Emits a change when the metadata differs from the previous poll's, or its read fails anew. */
  private startPolling(): Unsubscribe {
    if (this.pollIntervalMs === undefined) return () => {};
    let previousListing: string | undefined;
    const timer = setInterval(async () => {
      const listing = JSON.stringify(await this.nativeModule.listUploadedFiles().catch(() => null));
      if (listing !== previousListing) this.nativeModule.emitChange();
      previousListing = listing;
    }, this.pollIntervalMs);
    return () => clearInterval(timer);
  }
}
