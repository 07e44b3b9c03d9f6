/** The edits, transfers and faults that a step of the convergence test can run. */
import { QUOTA_ERROR_CODE } from '@/adapters/icloud-files';
import { listDetailsConflicts, listNotesConflicts } from '@/domain/records/conflicts';
import { isActiveRecord } from '@/domain/records/deletion';
import { DAY_MS, formatInstant, HOUR_MS } from '@/domain/time/instant';
import type { Task, TaskFields } from '@/domain/types';
import { selectDeletedTasks, selectPresets } from '@/store/selectors';
import { SYNC_DEBOUNCE_MS } from '@/sync/sync-engine';

import { createTaskFixture, WEEKLY } from './fixtures';
import { flushPromises, restartClient, type SyncClient, syncUntilIdle } from './sync-client';
import { addDevice, type History, recoverClient, replaceClient } from './sync-history';
import { createDetails } from './text-ledger';

const CLOCK_SKEWS_MS = [-40 * DAY_MS, -HOUR_MS, 0, HOUR_MS, 40 * DAY_MS];
const FAILING_METHODS = ['listFiles', 'readFile', 'writeFile', 'deleteFile', 'setValue'] as const;

/** `choice` is a random integer from which the operation derives its arguments. */
export type Operation = (client: SyncClient, choice: number, history: History) => unknown;

function selectItem<T>(items: readonly T[], choice: number) {
  return items[choice % items.length];
}

function listActiveTasks({ store }: SyncClient) {
  return store.getState().taskRecords.filter(isActiveRecord<Task>);
}

/** Returns an operation on one of the tasks that `listTasks` gives, if there is one. */
function createTaskOperation(
  runOperation: (task: Task, client: SyncClient, history: History, choice: number) => void,
  listTasks: (client: SyncClient) => readonly Task[] = listActiveTasks,
): Operation {
  return (client, choice, history) => {
    const task = selectItem(listTasks(client), choice);
    if (task) runOperation(task, client, history, choice);
  };
}

function createUpdate(
  getChanges: (task: Task, history: History, choice: number) => Partial<TaskFields>,
) {
  return createTaskOperation((task, { store }, history, choice) =>
    store.actions.updateTask(task.id, getChanges(task, history, choice)),
  );
}

function getLaterDeadline(task: Task, choice: number) {
  return formatInstant(Date.parse(task.deadlineUtc) + (1 + (choice % 3)) * DAY_MS);
}

function listDeletedTasks({ store }: SyncClient) {
  return selectDeletedTasks(store.getState());
}

function listConflicts(task: Task) {
  return [...listNotesConflicts(task), ...listDetailsConflicts(task)];
}

function selectPresetId({ store }: SyncClient, choice: number) {
  return selectItem(selectPresets(store.getState()), choice)?.id ?? 'unknown';
}

export const TEXT_EDITS: Record<string, Operation> = {
  editNotes: createUpdate((task, { ledger }) => ({ notes: ledger.recordWrite(task, 'notes') })),
  editDetails: createUpdate((task, { ledger }) => ({
    details: createDetails(ledger.recordWrite(task, 'details')),
  })),
};

export const EDITS: Record<string, Operation> = {
  ...TEXT_EDITS,
  createTask: ({ store }, choice) =>
    store.actions.createTask({ ...createTaskFixture(), repeat: choice % 2 ? WEEKLY : null }),
  renameTask: createUpdate((_task, _history, choice) => ({ title: `Title ${choice}` })),
  moveSeries: createUpdate((task, _history, choice) => ({
    deadlineUtc: getLaterDeadline(task, choice),
  })),
  setRepeat: createUpdate((_task, _history, choice) => ({ repeat: choice % 3 ? WEEKLY : null })),
  shiftTask: createTaskOperation((task, { store }, _history, choice) =>
    store.actions.moveDeadline(task.id, getLaterDeadline(task, choice)),
  ),
  completeTask: createTaskOperation(({ id }, { store }) => store.actions.completeTask(id)),
  reopenTask: createTaskOperation(
    ({ id }, { store }) => store.actions.reopenTask(id),
    (client) => listActiveTasks(client).filter(({ status }) => status === 'done'),
  ),
  deleteOrSkipTask: createTaskOperation(({ id }, { store }) => store.actions.deleteTask(id)),
  stopRepeating: createTaskOperation(({ id }, { store }) => store.actions.stopRepeating(id)),
  undeleteTask: createTaskOperation(
    ({ id }, { store }) => store.actions.undeleteTask(id),
    listDeletedTasks,
  ),
  purgeTask: createTaskOperation(
    ({ id }, { store }) => store.actions.purgeTask(id),
    listDeletedTasks,
  ),
  discardConflict: createTaskOperation(
    (task, { store }, { ledger }, choice) => {
      const { id, missingValue } = selectItem(listConflicts(task), choice)!;
      ledger.recordDiscard(task, missingValue);
      store.actions.resolveConflicts(task.id, [id]);
    },
    (client) => listActiveTasks(client).filter((task) => listConflicts(task).length > 0),
  ),
  renamePreset: (client, choice) =>
    client.store.actions.updatePreset(selectPresetId(client, choice), { label: `Label ${choice}` }),
  deletePreset: (client, choice) =>
    client.store.actions.deletePreset(selectPresetId(client, choice)),
};

const BACKUP_OPERATIONS: Record<string, Operation> = {
  exportBackup: (client, _choice, history) => {
    history.backup = {
      tasks: listActiveTasks(client),
      presets: selectPresets(client.store.getState()),
    };
  },
  restoreBackup: ({ store }, _choice, { backup, ledger }) => {
    ledger.recordRestore(backup);
    store.actions.restoreBackup(backup);
  },
};

/**
 * The device is then gone for good, so only the cloud has its last edits. It stays until the
 * deletions already under way have landed, since only a running device can replace its document.
 */
const retireDevice: Operation = async (client, _choice, history) => {
  recoverClient(client);
  await syncUntilIdle(client);
  for (const { nativeModule } of history.clients) {
    await nativeModule.downloadMetadata();
    await flushPromises();
    await nativeModule.uploadFiles();
  }
  await syncUntilIdle(client);
  client.stopClient();
  replaceClient(history, client, await addDevice(history));
};

export const TRANSFERS: Record<string, Operation> = {
  uploadFiles: ({ nativeModule }) => nativeModule.uploadFiles(),
  downloadFiles: ({ nativeModule }) => nativeModule.downloadFiles(),
  syncDevice: (client) => syncUntilIdle(client),
};

const EVENTS: Record<string, Operation> = {
  downloadMetadata: ({ nativeModule }) => nativeModule.downloadMetadata(),
  advanceTimers: () => jest.advanceTimersByTime(SYNC_DEBOUNCE_MS),
  enterBackground: ({ device }) => device.enterBackground(),
  skipDays: (_client, choice) => jest.setSystemTime(Date.now() + (choice % 2 ? 31 : 5) * DAY_MS),
  skewClock: ({ device }, choice) => {
    device.clockSkewMs = selectItem(CLOCK_SKEWS_MS, choice)!;
  },
  failMethod: ({ nativeModule }, choice) =>
    nativeModule.setFailingMethod(selectItem(FAILING_METHODS, choice)!),
  exceedQuota: ({ nativeModule }) => {
    nativeModule.uploadErrorCode = QUOTA_ERROR_CODE;
  },
  recoverClient,
  restartClient: async (client, _choice, history) =>
    replaceClient(history, client, await restartClient(client)),
  retireDevice,
};

export const ALL_OPERATIONS = { ...EDITS, ...BACKUP_OPERATIONS, ...TRANSFERS, ...EVENTS };
