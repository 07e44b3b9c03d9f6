/** Set SYNC_HISTORY_COUNT to run more histories, and SYNC_SEED to run different ones. */
import fc from 'fast-check';

import { QUOTA_ERROR_CODE } from '@/adapters/icloud-files';
import { STARTER_PRESETS } from '@/domain/defaults';
import { DAY_MS, HOUR_MS } from '@/domain/time/instant';
import type { SyncRecord } from '@/domain/types';
import { selectPresets } from '@/store/selectors';

import { SYNC_DEBOUNCE_MS } from './sync-engine';
import { createTaskFixture, NOW_MS } from '../../test/support/fixtures';
import { MemoryICloudAccount } from '../../test/support/memory-icloud';
import {
  getSyncState,
  restartClient,
  syncUntilIdle,
  startClient,
  type SyncClient,
} from '../../test/support/sync-client';

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 50);
const SEED = Number(process.env.SYNC_SEED ?? 2027);
const TIMEOUT_MS = 60_000 + HISTORY_COUNT * 500;
const DEVICE_IDS = ['phone', 'tablet', 'spare-phone'];

function selectItem<T>(items: readonly T[], choice: number) {
  return items[choice % items.length];
}

function selectTaskId({ store }: SyncClient, choice: number) {
  return selectItem(store.getState().taskRecords, choice)?.id ?? 'unknown';
}

function selectPresetId({ store }: SyncClient, choice: number) {
  return selectItem(selectPresets(store.getState()), choice)?.id ?? 'unknown';
}

/** `choice` is a random integer from which the operation derives its arguments. */
type Operation = (client: SyncClient, choice: number) => unknown;

const EDITS: Record<string, Operation> = {
  createTask: ({ store }, choice) =>
    store.actions.createTask(createTaskFixture({ title: `Created ${choice}` })),
  updateTask: (client, choice) =>
    client.store.actions.updateTask(selectTaskId(client, choice), { title: `Edited ${choice}` }),
  completeTask: (client, choice) => client.store.actions.completeTask(selectTaskId(client, choice)),
  deleteTask: (client, choice) => client.store.actions.deleteTask(selectTaskId(client, choice)),
  updatePreset: (client, choice) =>
    client.store.actions.updatePreset(selectPresetId(client, choice), { label: `Label ${choice}` }),
  deletePreset: (client, choice) =>
    client.store.actions.deletePreset(selectPresetId(client, choice)),
};

const FAILING_METHODS = ['getAccountId', 'listFiles', 'readFile', 'writeFile', 'setValue'] as const;

/** Ends a failure. The engine retries on foreground, which only a failed run needs. */
function recoverClient(client: SyncClient) {
  client.nativeModule.setFailingMethod(null);
  client.nativeModule.uploadErrorCode = 0;
  if (getSyncState(client).status === 'unreachable') client.device.enterForeground();
}

const EVENTS: Record<string, Operation> = {
  uploadFiles: ({ nativeModule }) => nativeModule.uploadFiles(),
  downloadMetadata: ({ nativeModule }) => nativeModule.downloadMetadata(),
  downloadFiles: ({ nativeModule }) => nativeModule.downloadFiles(),
  syncUntilIdle: (client) => syncUntilIdle(client),
  advanceTimers: () => jest.advanceTimersByTime(SYNC_DEBOUNCE_MS),
  skip31Days: () => jest.setSystemTime(Date.now() + 31 * DAY_MS),
  skewClock: ({ device }, choice) => {
    device.clockSkewMs = selectItem([-40 * DAY_MS, -HOUR_MS, 0, HOUR_MS, 40 * DAY_MS], choice)!;
  },
  failMethod: ({ nativeModule }, choice) =>
    nativeModule.setFailingMethod(selectItem(FAILING_METHODS, choice)!),
  exceedQuota: ({ nativeModule }) => {
    nativeModule.uploadErrorCode = QUOTA_ERROR_CODE;
  },
  recoverClient,
};

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(EDITS), ...Object.keys(EVENTS), 'restartClient'),
  clientIndex: fc.nat(DEVICE_IDS.length - 1),
  choice: fc.nat(999),
  /** How far the runs in progress get, so that the next step can interrupt one at any point. */
  microtaskCount: fc.nat(120),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function getRecords({ store }: SyncClient): SyncRecord[] {
  const { taskRecords, presetRecords } = store.getState();
  return [...taskRecords, ...presetRecords].sort((left, right) => (left.id < right.id ? -1 : 1));
}

/** Runs `steps`, then lets the devices sync. Returns them with every version that an edit made. */
async function runHistory(steps: readonly Step[]) {
  jest.setSystemTime(NOW_MS);
  const account = new MemoryICloudAccount();
  const tasks = [createTaskFixture({ id: 'shared-1' }), createTaskFixture({ id: 'shared-2' })];
  const clients = await Promise.all(
    DEVICE_IDS.map((deviceId) => startClient({ deviceId, account, tasks })),
  );
  const versions: SyncRecord[] = [...tasks, ...STARTER_PRESETS];

  for (const { name, clientIndex, choice, microtaskCount } of steps) {
    const client = clients[clientIndex]!;
    if (name in EDITS) {
      const previousRecords = getRecords(client);
      EDITS[name]!(client, choice);
      versions.push(...getRecords(client).filter((record) => !previousRecords.includes(record)));
    } else if (name in EVENTS) {
      await EVENTS[name]!(client, choice);
    } else {
      clients[clientIndex] = await restartClient(client);
    }
    for (let index = 0; index < microtaskCount; index += 1) await Promise.resolve();
  }

  await jest.runAllTimersAsync();
  clients.forEach(recoverClient);
  await syncUntilIdle(...clients);
  return { clients, versions };
}

/** Returns the versions of `id` that may win, without using the merge under test. */
function getLatestVersions(versions: readonly SyncRecord[], id: string): SyncRecord[] {
  const recordVersions = versions.filter((version) => version.id === id);
  const updatedAt = recordVersions
    .map((version) => version.updatedAt)
    .sort()
    .at(-1)!;
  const latestVersions = recordVersions.filter((version) => version.updatedAt === updatedAt);
  const deletions = latestVersions.filter(({ deleted }) => deleted);
  return deletions.length > 0 ? [...deletions, { id, updatedAt, deleted: true }] : latestVersions;
}

function assertConverged(clients: readonly SyncClient[], versions: readonly SyncRecord[]) {
  const records = getRecords(clients[0]!);
  expect(records.map(({ id }) => id)).toEqual([...new Set(versions.map(({ id }) => id))].sort());
  for (const record of records) {
    expect(getLatestVersions(versions, record.id)).toContainEqual(record);
  }
  for (const client of clients) {
    expect(getRecords(client)).toEqual(records);
    expect(getSyncState(client)).toEqual({ status: 'synced', documentProblem: null });
  }
}

async function assertIdle(clients: readonly SyncClient[]) {
  const countWrites = () => clients.map(({ nativeModule }) => nativeModule.countCalls('writeFile'));
  const expectedWriteCounts = countWrites();
  for (const { store, device } of clients) {
    // Turning sync off and on discards the cursor, as a launch does.
    store.actions.updateSettings({ syncEnabled: false });
    store.actions.updateSettings({ syncEnabled: true });
    device.enterForeground();
  }
  await syncUntilIdle(...clients);
  expect(countWrites()).toEqual(expectedWriteCounts);
}

it(
  `three devices converge on the latest versions and stop writing in ${HISTORY_COUNT} histories`,
  async () => {
    jest.useFakeTimers();
    const historyArbitrary = fc.array(stepArbitrary, { maxLength: 120, size: 'max' });

    await fc.assert(
      fc.asyncProperty(historyArbitrary, async (steps) => {
        const { clients, versions } = await runHistory(steps);
        assertConverged(clients, versions);
        await assertIdle(clients);
      }),
      { seed: SEED, numRuns: HISTORY_COUNT },
    );
  },
  TIMEOUT_MS,
);
