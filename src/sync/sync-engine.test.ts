import { formatInstant } from '@/domain/time/instant';
import { createRecoveryArchive } from '@/store/recovery';

import { createSyncEngine, SYNC_DEBOUNCE_MS } from './sync-engine';
import { FakeICloudAccount } from '../../dev/fakes/fake-icloud-account';
import { createTaskFixture, NOW_MS } from '../../test/support/fixtures';
import { startStore } from '../../test/support/start-store';
import {
  flushPromises,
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
let account: FakeICloudAccount;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  account = new FakeICloudAccount();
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

  it('records the time of a finished sync', async () => {
    await phone.engine.syncNow();

    expect(phone.store.getState().syncMetadata.lastSyncAt).toBe(formatInstant(Date.now()));
  });

  it('stores only a revision in the key-value store', async () => {
    expect(await account.getValues()).toEqual({
      'phone.jsonl': expect.stringMatching(/^[\da-f-]{36}$/),
    });
  });

  it('reports syncing until the upload has finished', async () => {
    phone.store.actions.completeTask(task.id);
    await jest.advanceTimersByTimeAsync(SYNC_DEBOUNCE_MS);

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

  it('merges and writes nothing when sync is turned off during a run', async () => {
    await account.writeFile(
      'tablet.jsonl',
      await serializeTasks([createTaskFixture({ title: 'Essay' })]),
    );
    phone.nativeModule.onCall = (methodName) => {
      if (methodName === 'readFile') phone.store.actions.updateSettings({ syncEnabled: false });
    };
    await syncUntilIdle(phone);

    expect(phone.nativeModule.calls.at(-1)).toBe('readFile');
    expect(getOpenTitles(phone)).toEqual(['Report']);
    expect(getSyncState(phone).status).toBe('off');
  });

  it('leaves no timer or listener when stopped during a native call', async () => {
    phone.nativeModule.onCall = () => new Promise(() => {});
    const run = phone.engine.syncNow();
    await flushPromises();

    phone.stopClient();
    await run;

    expect(jest.getTimerCount()).toBe(0);
    expect(phone.nativeModule.listeners.count).toBe(0);
  });

  it('writes an edit without the debounce when the app goes to the background', async () => {
    phone.store.actions.completeTask(task.id);

    phone.device.enterBackground();
    await flushPromises();
    await phone.nativeModule.uploadFiles();

    expect(await readUploadedTasks(account)).toMatchObject([{ status: 'done' }]);
  });

  it('holds a background task for as long as that write takes', async () => {
    phone.nativeModule.onCall = (methodName) =>
      methodName === 'writeFile' ? new Promise((resolve) => setTimeout(resolve, 10)) : undefined;
    phone.store.actions.completeTask(task.id);

    phone.device.enterBackground();
    await jest.advanceTimersByTimeAsync(9);
    expect(phone.nativeModule.backgroundTaskIds.size).toBe(1);
    await jest.advanceTimersByTimeAsync(1);
    expect(phone.nativeModule.backgroundTaskIds.size).toBe(0);
  });

  it('still writes in the background when no background task can begin', async () => {
    phone.nativeModule.setFailingMethod('beginBackgroundTask');
    phone.store.actions.completeTask(task.id);

    phone.device.enterBackground();
    await flushPromises();

    expect(phone.nativeModule.countCalls('writeFile')).toBe(1);
  });

  it('makes no native call after it is stopped', async () => {
    phone.stopClient();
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
    expect(phone.nativeModule.listeners.count).toBe(0);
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
    const { store, device, storage, logger } = await startStore({ settings: { syncEnabled } });
    const recovery = createRecoveryArchive({ store, storage, logger });
    const engine = createSyncEngine({ store, device, logger, recovery, cloudSync: null });

    engine.start();
    await engine.syncNow();

    expect(getSyncState({ engine }).status).toBe('unsupported');
  },
);
