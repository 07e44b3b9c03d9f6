/** Set SYNC_HISTORY_COUNT to run more histories, and SYNC_SEED to run different ones. */
import fc from 'fast-check';

import { hasConflict } from '@/domain/records/conflicts';
import { isActiveRecord } from '@/domain/records/deletion';
import { isUntouched } from '@/domain/records/generated-tasks';
import { parseOccurrenceId } from '@/domain/repeat/occurrence-id';
import { compareStrings } from '@/domain/text/strings';
import type { SyncRecord, Task } from '@/domain/types';

import { FakeDevice } from '../../dev/fakes/fake-device';
import { FakeICloudModule } from '../../dev/fakes/fake-icloud-module';
import {
  getSyncState,
  launchClient,
  type SyncClient,
  syncUntilIdle,
} from '../../test/support/sync-client';
import { type History, recoverClient, startHistory } from '../../test/support/sync-history';
import { ALL_OPERATIONS, EDITS } from '../../test/support/sync-operations';
import { createStepsArbitrary, runStep } from '../../test/support/sync-steps';

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 100);
const SEQUENTIAL_HISTORY_COUNT = Math.ceil(HISTORY_COUNT / 10);
const SEED = Number(process.env.SYNC_SEED ?? 2027);
const TIMEOUT_MS = 120_000 + HISTORY_COUNT * 500;

function getRecords({ store }: SyncClient): SyncRecord[] {
  const { taskRecords, presetRecords } = store.getState();
  const records = [...taskRecords, ...presetRecords];
  return records.sort((left, right) => compareStrings(left.id, right.id));
}

function listActiveTasks({ clients }: History) {
  return clients[0]!.store.getState().taskRecords.filter(isActiveRecord<Task>);
}

function assertConverged({ clients }: History) {
  for (const client of clients) {
    expect(getRecords(client)).toEqual(getRecords(clients[0]!));
    expect(getSyncState(client)).toEqual({
      status: 'synced',
      documentProblem: null,
      isCheckingCloud: false,
    });
  }
}

function assertTextKept({ clients, ledger }: History) {
  const { taskRecords } = clients[0]!.store.getState();
  expect({
    lostText: ledger.listLostText(taskRecords),
    falseConflicts: ledger.listFalseConflicts(taskRecords),
  }).toEqual({ lostText: [], falseConflicts: [] });
}

/** A task that a user has changed may have been moved to any date, so only the others are compared. */
function assertOneTaskPerOccurrence(history: History) {
  const tasks = listActiveTasks(history);
  const keys = [
    ...tasks.map(({ id }) => JSON.stringify(parseOccurrenceId(id))),
    ...tasks
      .filter(isUntouched)
      .map(({ id, deadlineUtc }) => `${parseOccurrenceId(id).seriesId} ${deadlineUtc}`),
  ];
  expect(keys).toEqual([...new Set(keys)]);
}

async function assertNoFurtherWrites({ clients }: History) {
  const countWrites = () => clients.map(({ nativeModule }) => nativeModule.countCalls('writeFile'));
  const expectedWriteCounts = countWrites();
  await Promise.all(clients.map(({ engine }) => engine.syncNow()));
  await syncUntilIdle(...clients);
  expect(countWrites()).toEqual(expectedWriteCounts);
}

/** Whatever documents were deleted, those that remain must give a new device every record. */
async function assertCloudComplete({ account, clients }: History) {
  const [client] = clients as [SyncClient];
  const nativeModule = new FakeICloudModule('new-device', account);
  await nativeModule.downloadFiles();
  const device = new FakeDevice(client.device.region);
  device.clockSkewMs = client.device.clockSkewMs;
  const newClient = await launchClient(nativeModule, { device });
  await newClient.engine.syncNow();
  expect(getRecords(newClient)).toEqual(getRecords(client));
}

beforeEach(() => {
  jest.useFakeTimers();
});

it(
  `three devices converge, lose nothing and stop writing in ${HISTORY_COUNT} histories`,
  async () => {
    await fc.assert(
      fc.asyncProperty(createStepsArbitrary(ALL_OPERATIONS, 80), async (steps) => {
        const history = await startHistory();
        for (const step of steps) await runStep(history, step);
        history.clients.forEach(recoverClient);
        await syncUntilIdle(...history.clients);

        assertConverged(history);
        assertTextKept(history);
        assertOneTaskPerOccurrence(history);
        await assertNoFurtherWrites(history);
        await assertCloudComplete(history);
      }),
      { seed: SEED, numRuns: HISTORY_COUNT },
    );
  },
  TIMEOUT_MS,
);

it(
  `edits made one after another raise no conflict in ${SEQUENTIAL_HISTORY_COUNT} histories`,
  async () => {
    const operations = { ...EDITS, skewClock: ALL_OPERATIONS.skewClock! };

    await fc.assert(
      fc.asyncProperty(createStepsArbitrary(operations, 20), async (steps) => {
        const history = await startHistory();
        for (const step of steps) {
          await runStep(history, step);
          await syncUntilIdle(...history.clients);
          expect(listActiveTasks(history).filter(hasConflict)).toEqual([]);
        }
      }),
      { seed: SEED, numRuns: SEQUENTIAL_HISTORY_COUNT },
    );
  },
  TIMEOUT_MS,
);
