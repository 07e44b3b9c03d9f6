import { BATCH_SIZE } from '@/domain/batches';
import { formatInstant } from '@/domain/time/instant';

import { createSyncEngine, SYNC_DEBOUNCE_MS } from './sync-engine';
import { createTaskFixture, NOW_MS } from '../../test/support/fixtures';
import { MemoryICloudAccount } from '../../test/support/memory-icloud';
import { startStore } from '../../test/support/start-store';
import {
  getOpenTitles,
  getSyncState,
  readUploadedTasks,
  restartClient,
  serializeTasks,
  syncUntilIdle,
  startClient,
  type SyncClient,
} from '../../test/support/sync-client';

const task = createTaskFixture({ title: 'Report' });
let account: MemoryICloudAccount;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  account = new MemoryICloudAccount();
});

describe('with sync on', () => {
  let phone: SyncClient;

  beforeEach(async () => {
    phone = await startClient({ account, tasks: [task] });
    await syncUntilIdle(phone);
    phone.nativeModule.calls.length = 0;
  });

  it('keeps and uploads local tasks when the cloud is empty', async () => {
    expect(phone.store.getState().taskRecords).toEqual([task]);
    expect(await readUploadedTasks(account)).toEqual([task]);
  });

  it('records the time of a finished sync', () => {
    expect(getSyncState(phone).status).toBe('synced');
    expect(phone.store.getState().syncMetadata.lastSyncAt).toBe(formatInstant(NOW_MS));
  });

  it('stores only a revision in the key-value store', () => {
    expect(account.values).toEqual({ 'phone.jsonl': expect.stringMatching(/^[\da-f-]{36}$/) });
  });

  it('reports syncing until the upload has finished', async () => {
    phone.store.actions.completeTask(task.id);
    await jest.runAllTimersAsync();

    expect(getSyncState(phone).status).toBe('syncing');
  });

  it('writes once for edits within the debounce interval', async () => {
    for (const title of ['Draft', 'Review', 'Final']) {
      phone.store.actions.updateTask(task.id, { title });
      await jest.advanceTimersByTimeAsync(SYNC_DEBOUNCE_MS - 1);
    }
    await syncUntilIdle(phone);

    expect(phone.nativeModule.countCalls('writeFile')).toBe(1);
  });

  it('uploads an edit made during a run', async () => {
    phone.nativeModule.onCall = (methodName) => {
      if (methodName === 'writeFile') phone.store.actions.completeTask(task.id);
    };
    phone.store.actions.updateTask(task.id, { title: 'Final' });
    await syncUntilIdle(phone);

    expect(await readUploadedTasks(account)).toMatchObject([{ title: 'Final', status: 'done' }]);
  });

  it('writes once for overlapping requests', async () => {
    phone.store.actions.completeTask(task.id);
    const firstRun = phone.engine.syncNow();
    await Promise.resolve();
    await Promise.all([firstRun, phone.engine.syncNow()]);

    expect(phone.nativeModule.countCalls('writeFile')).toBe(1);
  });

  it('reads no document that has not changed', async () => {
    await phone.engine.syncNow();

    expect(phone.nativeModule.countCalls('readFile')).toBe(0);
  });

  it('writes nothing after a restart with no change', async () => {
    await syncUntilIdle(await restartClient(phone));

    expect(phone.nativeModule.countCalls('writeFile')).toBe(0);
  });

  it('uploads again after its document is deleted from the cloud', async () => {
    account.files.clear();
    await syncUntilIdle(phone);

    expect(await readUploadedTasks(account)).toEqual([task]);
  });

  it('merges and writes nothing when sync is turned off during a run', async () => {
    account.setFile('tablet.jsonl', await serializeTasks([createTaskFixture({ title: 'Essay' })]));
    phone.nativeModule.onCall = (methodName) => {
      if (methodName === 'readFile') phone.store.actions.updateSettings({ syncEnabled: false });
    };
    await syncUntilIdle(phone);

    expect(phone.nativeModule.calls.at(-1)).toBe('readFile');
    expect(getOpenTitles(phone)).toEqual(['Report']);
    expect(getSyncState(phone).status).toBe('off');
  });

  it('leaves no timer or listener when stopped between two batches', async () => {
    const tasks = Array.from({ length: 10 * BATCH_SIZE }, () => createTaskFixture());
    phone.store.actions.mergeRecordSet({ tasks, presets: [] });
    const run = phone.engine.syncNow();
    await jest.advanceTimersToNextTimerAsync();

    phone.stopEngine();
    await run;

    expect(jest.getTimerCount()).toBe(0);
    expect(phone.nativeModule.listeners.size).toBe(0);
    expect(phone.nativeModule.countCalls('writeFile')).toBe(0);
  });

  it('makes no native call after it is stopped', async () => {
    phone.stopEngine();
    phone.store.actions.completeTask(task.id);
    phone.device.enterForeground();
    await phone.engine.syncNow();
    await syncUntilIdle(phone);

    expect(phone.nativeModule.calls).toEqual([]);
  });
});

describe('with sync off', () => {
  const storedData = { tasks: [task], settings: { syncEnabled: false } };

  it('neither calls nor observes the native module', async () => {
    const phone = await startClient({ account, ...storedData });
    phone.store.actions.completeTask(task.id);
    phone.device.enterForeground();
    await phone.engine.syncNow();
    await syncUntilIdle(phone);

    expect(phone.nativeModule.calls).toEqual([]);
    expect(phone.nativeModule.listeners.size).toBe(0);
    expect(getSyncState(phone).status).toBe('off');
  });

  it('syncs when it is turned on', async () => {
    const phone = await startClient({ account, ...storedData });

    phone.store.actions.updateSettings({ syncEnabled: true });
    await syncUntilIdle(phone);

    expect(await readUploadedTasks(account)).toEqual([task]);
  });
});

it.each([true, false])(
  'is unsupported without cloudSync when syncEnabled is %s',
  async (syncEnabled) => {
    const { store, device, storage } = await startStore({ settings: { syncEnabled } });
    const engine = createSyncEngine({ store, device, storage, cloudSync: null });

    engine.start();
    await engine.syncNow();

    expect(getSyncState({ engine }).status).toBe('unsupported');
  },
);
