import { QUOTA_ERROR_CODE } from '@/adapters/icloud-files';
import { createICloudSync } from '@/adapters/icloud-sync';
import { waitForDelay } from '@/domain/batches';
import type { CloudSync } from '@/services/cloud-sync';
import type { Unsubscribe } from '@/services/device';
import { createSerialJob } from '@/store/serial-job';

import type { DevFiles } from './dev-files';
import { FakeICloudAccount } from './fake-icloud-account';
import { FakeICloudModule } from './fake-icloud-module';

export type CloudMode = 'available' | 'slow' | 'signed-out' | 'full' | 'unreachable';

/** The duration of each pull and each push in the `slow` mode. */
const SLOW_RESPONSE_MS = 3000;

interface FakeCloudSyncOptions {
  readonly files: DevFiles;
  readonly accountId: string;
  readonly deviceId: string;
  readonly mode?: CloudMode;
  /** Without it, another device's write notifies no listener. */
  readonly pollIntervalMs?: number;
}

interface FakeCloudSync extends CloudSync {
  readonly nativeModule: FakeICloudModule;
  /** Notifies listeners, as iCloud does when the connection or the account changes. */
  setMode(mode: CloudMode): void;
  /** Notifies listeners. */
  setAccountId(accountId: string): void;
}

/**
 * Returns the production adapter over a fake native module that transfers its files before each
 * listing. Fakes that share `files` and `accountId` sync together.
 */
export function createFakeCloudSync(options: FakeCloudSyncOptions): FakeCloudSync {
  const { files, deviceId, pollIntervalMs } = options;
  let account = new FakeICloudAccount(options.accountId, files);
  let mode: CloudMode = 'available';
  const nativeModule = new FakeICloudModule(deviceId, account);
  const adapter = createICloudSync(nativeModule);

  const transferJob = createSerialJob(async () => {
    if (mode === 'unreachable') throw new Error('Simulated iCloud outage');
    await nativeModule.uploadFiles();
    await nativeModule.downloadFiles();
  });
  nativeModule.onCall = (methodName) =>
    methodName === 'listFiles' ? transferJob.requestRun() : undefined;

  function setMode(newMode: CloudMode): void {
    if (mode === 'signed-out' || newMode === 'signed-out') {
      nativeModule.setAccount(newMode === 'signed-out' ? null : account);
    }
    mode = newMode;
    nativeModule.uploadErrorCode = mode === 'full' ? QUOTA_ERROR_CODE : 0;
    nativeModule.listeners.emitEvent();
  }

  /** Emits a change when the listing, or the error of reading it, differs from the previous one. */
  function startPolling(): Unsubscribe {
    if (pollIntervalMs === undefined) return () => {};
    let previousListing: string | undefined;
    const timer = setInterval(async () => {
      const listing = await account.listFiles().then(JSON.stringify, String);
      if (listing !== previousListing) nativeModule.listeners.emitEvent();
      previousListing = listing;
    }, pollIntervalMs);
    return () => clearInterval(timer);
  }

  setMode(options.mode ?? mode);
  return {
    ...adapter,
    nativeModule,
    setMode,

    setAccountId(accountId) {
      account = new FakeICloudAccount(accountId, files);
      nativeModule.setAccount(account);
    },

    async pullRecords(request, scope) {
      if (mode === 'slow') await waitForDelay(SLOW_RESPONSE_MS, scope.signal);
      return adapter.pullRecords(request, scope);
    },

    async pushRecords(recordSet, scope) {
      if (mode === 'slow') await waitForDelay(SLOW_RESPONSE_MS, scope.signal);
      await adapter.pushRecords(recordSet, scope);
    },

    subscribeToChanges(listener) {
      const subscriptions = [adapter.subscribeToChanges(listener), startPolling()];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
