/** Devices made of the real store, engine and iCloud adapter. Tests must use fake timers. */
import { setImmediate as waitForMacrotask } from 'node:timers/promises';

import { getDocumentName } from '@/adapters/icloud-files';
import { createICloudSync } from '@/adapters/icloud-sync';
import { parseSyncDocument, serializeSyncDocument } from '@/domain/records/sync-document';
import type { Task, TaskRecord } from '@/domain/types';
import { createRecoveryArchive } from '@/store/recovery';
import { startRepeatTimer } from '@/store/repeat-timer';
import { selectOpenTasks } from '@/store/selectors';
import { createSyncEngine, SYNC_DEBOUNCE_MS } from '@/sync/sync-engine';

import type { StoredData } from './fixtures';
import { startStore } from './start-store';
import { FakeICloudAccount } from '../../dev/fakes/fake-icloud-account';
import { FakeICloudModule } from '../../dev/fakes/fake-icloud-module';

const UNABORTED_SIGNAL = new AbortController().signal;
const MAX_ROUND_COUNT = 12;

export type SyncClient = Awaited<ReturnType<typeof launchClient>>;

export async function launchClient(
  nativeModule: FakeICloudModule,
  storeOptions: Parameters<typeof startStore>[0],
) {
  const { store, storage, device, logger, stopPersistence } = await startStore(storeOptions);
  nativeModule.getNowMs = () => device.getNowMs();
  store.actions.expireDeletedRecords();
  const recovery = createRecoveryArchive({ store, storage, logger });
  const cloudSync = createICloudSync(nativeModule);
  const engine = createSyncEngine({ store, device, logger, recovery, cloudSync });
  const subscriptions = [
    stopPersistence,
    device.subscribeToForeground(store.actions.expireDeletedRecords),
    startRepeatTimer(store, device),
    engine.start(),
  ];
  const stopClient = () => subscriptions.forEach((unsubscribe) => unsubscribe());
  return { store, storage, device, logger, engine, nativeModule, stopClient };
}

/** Starts a device that has downloaded nothing yet. */
export function startClient({
  deviceId = 'phone',
  account = new FakeICloudAccount(),
  ...storedData
}: StoredData & { deviceId?: string; account?: FakeICloudAccount | null } = {}) {
  return launchClient(new FakeICloudModule(deviceId, account), storedData);
}

/** Starts a device whose listing is complete, as that of the real module is. */
export async function startSyncedClient(
  account: FakeICloudAccount,
  deviceId: string,
  storedData: StoredData = {},
) {
  const nativeModule = new FakeICloudModule(deviceId, account);
  await nativeModule.downloadFiles();
  const client = await launchClient(nativeModule, storedData);
  await syncUntilIdle(client);
  return client;
}

/** Lets every run get as far as it can without a timer or a transfer. */
export async function flushPromises() {
  await waitForMacrotask();
}

export async function restartClient(client: SyncClient) {
  client.stopClient();
  await flushPromises();
  return launchClient(client.nativeModule, { storage: client.storage, device: client.device });
}

/** Simulates rounds of transfers, one debounce apart, up to the first with no native call. */
export async function syncUntilIdle(...clients: SyncClient[]) {
  const countCalls = () =>
    clients.reduce((callCount, { nativeModule }) => callCount + nativeModule.calls.length, 0);

  for (let roundIndex = 0; roundIndex < MAX_ROUND_COUNT; roundIndex += 1) {
    const previousCallCount = countCalls();
    for (const { nativeModule } of clients) await nativeModule.uploadFiles();
    for (const { nativeModule } of clients) await nativeModule.downloadFiles();
    jest.advanceTimersByTime(SYNC_DEBOUNCE_MS);
    await flushPromises();
    if (countCalls() === previousCallCount) return;
  }
  throw new Error(`The clients were still syncing after ${MAX_ROUND_COUNT} rounds`);
}

export function getSyncState({ engine }: Pick<SyncClient, 'engine'>) {
  return engine.statusStore.getState();
}

export function getOpenTitles({ store }: Pick<SyncClient, 'store'>) {
  return selectOpenTasks(store.getState())
    .map(({ title }) => title)
    .sort();
}

/** Returns the record with `taskId`, even when it is deleted. */
export function getTask({ store }: Pick<SyncClient, 'store'>, taskId: string) {
  return store.getState().taskRecords.find(({ id }) => id === taskId) as Task;
}

export function serializeTasks(tasks: readonly TaskRecord[]) {
  return serializeSyncDocument({ tasks, presets: [] }, UNABORTED_SIGNAL);
}

/** Returns the document that a device on format version 1 writes for `tasks`. */
export function serializeVersion1Tasks(tasks: readonly Task[]) {
  const header = { schemaVersion: 1, taskCount: tasks.length, presetCount: 0 };
  const records = tasks.map(
    ({ repeat, importedDeadlineUtc, stamps, notesHistory, detailsHistory, ...record }) => record,
  );
  return [header, ...records].map((line) => `${JSON.stringify(line)}\n`).join('');
}

export async function listDocumentNames(account: FakeICloudAccount) {
  return (await account.listFiles()).map(({ name }) => name);
}

export async function readUploadedTasks(account: FakeICloudAccount, deviceId = 'phone') {
  const text = (await account.readFile(getDocumentName(deviceId))) ?? '';
  return (await parseSyncDocument(text, UNABORTED_SIGNAL)).recordSet.tasks;
}
