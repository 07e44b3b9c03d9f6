/** Devices made of the real store, engine and iCloud adapter. Tests must use fake timers. */
import { getDocumentName } from '@/adapters/icloud-files';
import { createICloudSync } from '@/adapters/icloud-sync';
import { parseSyncDocument, serializeSyncDocument } from '@/domain/records/sync-document';
import type { TaskRecord } from '@/domain/types';
import { selectOpenTasks } from '@/store/selectors';
import { createSyncEngine } from '@/sync/sync-engine';

import type { StoredData } from './fixtures';
import { MemoryICloudAccount, MemoryICloudModule } from './memory-icloud';
import { startStore } from './start-store';

const UNABORTED_SIGNAL = new AbortController().signal;

export type SyncClient = Awaited<ReturnType<typeof launchClient>>;

async function launchClient(
  nativeModule: MemoryICloudModule,
  storeOptions: Parameters<typeof startStore>[0],
) {
  const { store, storage, device, stopPersistence } = await startStore(storeOptions);
  store.actions.expireDeletedRecords();
  const cloudSync = createICloudSync(nativeModule);
  const engine = createSyncEngine({ store, device, storage, cloudSync });
  const stopEngine = engine.start();
  return { store, storage, device, engine, nativeModule, stopEngine, stopPersistence };
}

/** Starts a device that has downloaded nothing yet. */
export function startClient({
  deviceId = 'phone',
  account = new MemoryICloudAccount(),
  ...storedData
}: StoredData & { deviceId?: string; account?: MemoryICloudAccount | null } = {}) {
  return launchClient(new MemoryICloudModule(deviceId, account), storedData);
}

export async function restartClient(client: SyncClient) {
  client.stopEngine();
  client.stopPersistence();
  await jest.advanceTimersByTimeAsync(0);
  return launchClient(client.nativeModule, { storage: client.storage, device: client.device });
}

/** Transfers files and runs timers until a round makes no native call. */
export async function syncUntilIdle(...clients: SyncClient[]) {
  const maxRoundCount = 10;
  const countCalls = () =>
    clients.reduce((callCount, { nativeModule }) => callCount + nativeModule.calls.length, 0);

  for (let roundIndex = 0; roundIndex < maxRoundCount; roundIndex += 1) {
    const previousCallCount = countCalls();
    clients.forEach(({ nativeModule }) => nativeModule.uploadFiles());
    clients.forEach(({ nativeModule }) => nativeModule.downloadFiles());
    await jest.runAllTimersAsync();
    if (countCalls() === previousCallCount) return;
  }
  throw new Error(`The clients were still syncing after ${maxRoundCount} rounds`);
}

export function getSyncState({ engine }: Pick<SyncClient, 'engine'>) {
  return engine.statusStore.getState();
}

export function getOpenTitles({ store }: Pick<SyncClient, 'store'>) {
  return selectOpenTasks(store.getState())
    .map(({ title }) => title)
    .sort();
}

export function serializeTasks(tasks: readonly TaskRecord[]) {
  return serializeSyncDocument({ tasks, presets: [] }, UNABORTED_SIGNAL);
}

export async function readUploadedTasks(account: MemoryICloudAccount, deviceId = 'phone') {
  const text = account.files.get(getDocumentName(deviceId))?.text ?? '';
  return (await parseSyncDocument(text, UNABORTED_SIGNAL)).recordSet.tasks;
}
