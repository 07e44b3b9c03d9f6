import fc from 'fast-check';

import { DAY_MS, formatInstant } from '@/domain/time/instant';

import type { Actions, AppStore } from './app-store';
import { selectRecordSet, selectTask } from './selectors';
import type { MemoryStorage } from '../../dev/fakes/memory-storage';
import { createTaskFixture, NOW_MS } from '../../test/support/fixtures';
import { startStore } from '../../test/support/start-store';

type StartedStore = Awaited<ReturnType<typeof startStore>>;

const tasks = ['a', 'b', 'c'].map((id) => createTaskFixture({ id }));
const newRecordSet = { tasks: [createTaskFixture({ id: 'new' })], presets: [] };
const NOW_UTC = formatInstant(NOW_MS);

async function readStoredState(storage: MemoryStorage) {
  return (await startStore({ storage })).store.getState();
}

async function renameTask(store: AppStore, taskId: string, title: string) {
  store.actions.updateTask(taskId, { title });
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

it('one edit writes one task key', async () => {
  const { store, storage } = await startStore({ tasks });

  await renameTask(store, 'b', 'Invoice');

  expect(storage.writtenKeys).toEqual(['dueline/state/task/b']);
});

it('a launch and a foreground write nothing', async () => {
  const { storage, device } = await startStore({ tasks });

  device.enterForeground();
  await jest.runAllTimersAsync();

  expect(storage.writtenKeys).toEqual([]);
});

describe('after a failed write', () => {
  async function startWithFullStorage() {
    const startedStore = await startStore({ tasks });
    startedStore.storage.shouldFailWrites = true;
    return startedStore;
  }

  it('the state stays in memory', async () => {
    const { store } = await startWithFullStorage();

    await renameTask(store, 'a', 'Invoice');

    expect(selectTask(store.getState(), 'a')?.title).toBe('Invoice');
  });

  it('the cause is logged', async () => {
    const { store, logger } = await startWithFullStorage();

    await renameTask(store, 'a', 'Invoice');

    expect(logger.errors).toMatchObject([{ cause: { message: expect.stringMatching(/write/) } }]);
  });

  it.each<[string, (actions: Actions) => void]>([
    ['an edit', (actions) => actions.completeTask('a')],
    ['a setting', (actions) => actions.updateSettings({ zoneDisplay: 'task' })],
    ['a restore', (actions) => actions.restoreBackup(newRecordSet)],
  ])('%s counts as unsaved', async (_description, runAction) => {
    const { store } = await startWithFullStorage();

    runAction(store.actions);
    await jest.advanceTimersByTimeAsync(0);

    expect(store.getState().unsavedChangeCount).toBe(1);
  });

  it.each<[string, (actions: Actions) => void]>([
    ['the time of a sync', (actions) => actions.updateSyncMetadata({ lastSyncAt: NOW_UTC })],
    ['a record from another device', (actions) => actions.mergeRecordSet(newRecordSet)],
  ])('%s does not count as unsaved', async (_description, runAction) => {
    const { store } = await startWithFullStorage();

    runAction(store.actions);
    await jest.advanceTimersByTimeAsync(0);

    expect(store.getState().unsavedChangeCount).toBe(0);
  });

  it('an edit that was already written does not count as unsaved', async () => {
    const { store, storage } = await startStore({ tasks });
    await renameTask(store, 'a', 'Invoice');

    storage.shouldFailWrites = true;
    store.actions.updateSyncMetadata({ lastSyncAt: NOW_UTC });
    await jest.advanceTimersByTimeAsync(0);

    expect(store.getState().unsavedChangeCount).toBe(0);
  });

  it('a failed retry does not count the edit again', async () => {
    const { store, device } = await startWithFullStorage();
    await renameTask(store, 'a', 'Invoice');

    device.enterForeground();
    await jest.advanceTimersByTimeAsync(0);

    expect(store.getState().unsavedChangeCount).toBe(1);
  });
});

it.each([
  ['the next change', ({ store }: StartedStore) => store.actions.completeTask('b')],
  ['foreground', ({ device }: StartedStore) => device.enterForeground()],
  ['background', ({ device }: StartedStore) => device.enterBackground()],
])('a failed write is retried on %s', async (_event, triggerRetry) => {
  const startedStore = await startStore({ tasks });
  const { store, storage } = startedStore;
  storage.shouldFailWrites = true;
  await renameTask(store, 'a', 'Invoice');

  storage.shouldFailWrites = false;
  triggerRetry(startedStore);
  await jest.runAllTimersAsync();

  expect(selectTask(await readStoredState(storage), 'a')?.title).toBe('Invoice');
  expect(store.getState().unsavedChangeCount).toBe(0);
});

it('a slow write cannot overwrite a later edit', async () => {
  const { store, storage } = await startStore({ tasks });
  const writeEntries = storage.writeEntries.bind(storage);
  jest.spyOn(storage, 'writeEntries').mockImplementationOnce(async (entries) => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    await writeEntries(entries);
  });

  await renameTask(store, 'a', 'First');
  await renameTask(store, 'a', 'Second');
  await jest.runAllTimersAsync();

  expect(selectTask(await readStoredState(storage), 'a')?.title).toBe('Second');
});

it('every record survives a restart after any sequence of edits and partial writes', async () => {
  const commands: Record<string, (startedStore: StartedStore, id: string) => void> = {
    createTask: ({ store }) => store.actions.createTask(createTaskFixture()),
    completeTask: ({ store }, id) => store.actions.completeTask(id),
    deleteTask: ({ store }, id) => store.actions.deleteTask(id),
    undeleteTask: ({ store }, id) => store.actions.undeleteTask(id),
    renamePreset: ({ store }, label) => store.actions.updatePreset('starter-1-day', { label }),
    mergeTask: ({ store }, id) => {
      const task = createTaskFixture({ id, updatedAt: new Date().toISOString() });
      store.actions.mergeRecordSet({ tasks: [task], presets: [] });
    },
    expireRecords: ({ store, device }) => {
      device.clockSkewMs += 31 * DAY_MS;
      store.actions.expireDeletedRecords();
    },
  };
  const step = fc.record({
    command: fc.constantFrom(...Object.keys(commands)),
    id: fc.constantFrom('a', 'b', 'remote'),
    maxEntryCount: fc.constantFrom(0, 1, Infinity),
    delayMs: fc.constantFrom(0, 5, 20),
  });

  const property = fc.asyncProperty(fc.array(step, { minLength: 5 }), async (steps) => {
    const startedStore = await startStore({ tasks });
    const { store, storage, device } = startedStore;
    let maxEntryCount = Infinity;
    storage.writeEntries = async (entries) => {
      await new Promise((resolve) => setTimeout(resolve, 10));
      entries.slice(0, maxEntryCount).forEach(([key, value]) => storage.values.set(key, value));
      if (entries.length > maxEntryCount) throw new Error('Simulated partial write');
    };

    for (const { command, id, delayMs, ...limits } of steps) {
      maxEntryCount = limits.maxEntryCount;
      commands[command](startedStore, id);
      await jest.advanceTimersByTimeAsync(delayMs);
    }
    maxEntryCount = Infinity;
    device.enterForeground();
    await jest.runAllTimersAsync();

    const storedRecords = selectRecordSet(await readStoredState(storage));
    expect(storedRecords).toEqual(selectRecordSet(store.getState()));
  });
  await fc.assert(property, { seed: 2027, numRuns: 50 });
});
