import { NO_FOCUS } from '@/domain/defaults';
import { SCHEMA_VERSION } from '@/domain/records/schemas';

import { RECOVERY_KEY_PREFIX } from './recovery';
import { openRepository } from './repository';
import { FakeLogger } from '../../dev/fakes/fake-logger';
import { MemoryStorage } from '../../dev/fakes/memory-storage';
import {
  createPresetFixture,
  createStorageFixture,
  createTaskFixture,
} from '../../test/support/fixtures';

const TASK_KEY = 'dueline/state/task/a';
const SETTINGS_KEY = 'dueline/state/settings';
const task = createTaskFixture({ id: 'a' });

async function readRecoveryValues(storage: MemoryStorage) {
  return (await storage.readEntries(RECOVERY_KEY_PREFIX)).map(([, value]) => value);
}

async function openStorage(storage: MemoryStorage, discardedKeys: string[] = []) {
  const repository = await openRepository({ storage, logger: new FakeLogger() }, discardedKeys);
  const state = { ...repository.initialState, ...repository.initialRecoveryState };
  return { state, saveState: repository.saveState };
}

async function openAndSave(storage: MemoryStorage, discardedKeys: string[] = []) {
  const { state, saveState } = await openStorage(storage, discardedKeys);
  await saveState(state);
  return state;
}

it('rejects when storage cannot be read', async () => {
  const storage = createStorageFixture({ tasks: [task] });
  storage.shouldFailReads = true;

  await expect(openStorage(storage)).rejects.toThrow('read failure');
});

describe('an unreadable value', () => {
  function createStorage(unreadableKey: string) {
    const storage = createStorageFixture({ tasks: [task, createTaskFixture({ id: 'b' })] });
    storage.unreadableKeys.add(unreadableKey);
    return storage;
  }

  it('rejects with its key and cause', async () => {
    await expect(openStorage(createStorage(TASK_KEY))).rejects.toMatchObject({
      keys: [TASK_KEY],
      cause: expect.any(Error),
    });
  });

  it('still rejects when the user discarded another', async () => {
    await expect(openStorage(createStorage(TASK_KEY), [SETTINGS_KEY])).rejects.toMatchObject({
      keys: [TASK_KEY],
    });
  });

  it.each([TASK_KEY, SETTINGS_KEY])('in %s blocks no launch after its discard', async (key) => {
    const storage = createStorage(key);

    await openAndSave(storage, [key]);

    expect(await openAndSave(storage)).toMatchObject({ skippedEntries: [], recoveryCopyCount: 0 });
  });

  it('is kept when it has become readable by the time of its discard', async () => {
    const storage = createStorageFixture({ tasks: [task] });

    await openAndSave(storage, [TASK_KEY]);

    expect((await openAndSave(storage)).taskRecords).toEqual([task]);
  });

  it('leaves sync off when it held the settings', async () => {
    const storage = createStorage(SETTINGS_KEY);

    await openAndSave(storage, [SETTINGS_KEY]);

    expect((await openAndSave(storage)).settings.syncEnabled).toBe(false);
  });

  it('blocks no launch when it is a recovery copy', async () => {
    const storage = new MemoryStorage([[TASK_KEY, '{']]);
    await openAndSave(storage);
    storage.unreadableKeys.add(`${RECOVERY_KEY_PREFIX}0/${TASK_KEY}`);

    expect((await openAndSave(storage)).skippedEntries).toEqual([[TASK_KEY, '{']]);
  });
});

describe.each([
  ['truncated', '{"schemaVersion":1,"id":"a","tit'],
  ['invalid', JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...task, deadlineUtc: 'tomorrow' })],
  ['from a newer version', JSON.stringify({ schemaVersion: SCHEMA_VERSION + 1, ...task })],
])('a stored task that is %s', (_description, value) => {
  it('is skipped while the others load', async () => {
    const validTask = createTaskFixture();
    const storage = createStorageFixture({ tasks: [validTask] });
    storage.values.set(TASK_KEY, value);

    expect(await openAndSave(storage)).toMatchObject({
      taskRecords: [validTask],
      skippedEntries: [[TASK_KEY, value]],
    });
  });

  it('is left in storage', async () => {
    const storage = new MemoryStorage([[TASK_KEY, value]]);

    await openAndSave(storage);

    expect(storage.values.get(TASK_KEY)).toBe(value);
  });

  it('is not overwritten until its recovery copy is written', async () => {
    const storage = new MemoryStorage([[TASK_KEY, value]]);
    const { state, saveState } = await openStorage(storage);
    const changedState = { ...state, taskRecords: [task] };
    jest.spyOn(storage, 'writeEntries').mockRejectedValueOnce(new Error('Disk full'));

    await expect(saveState(changedState)).rejects.toThrow('Disk full');
    await saveState(changedState);

    expect(storage.writtenKeys).toEqual([`${RECOVERY_KEY_PREFIX}0/${TASK_KEY}`, TASK_KEY]);
  });
});

it('an invalid record is reported as new on one launch only', async () => {
  const storage = new MemoryStorage([[TASK_KEY, '{']]);

  expect((await openAndSave(storage)).hasNewSkippedEntries).toBe(true);
  expect((await openAndSave(storage)).hasNewSkippedEntries).toBe(false);
});

it('a record is reported as new although another had the same invalid value', async () => {
  const storage = new MemoryStorage([[TASK_KEY, '']]);
  await openAndSave(storage);

  storage.values.set('dueline/state/task/b', '');

  expect((await openAndSave(storage)).hasNewSkippedEntries).toBe(true);
});

it('a second recovery copy of a key keeps the first', async () => {
  const storage = new MemoryStorage([[TASK_KEY, 'first']]);
  await openAndSave(storage);

  storage.values.set(TASK_KEY, 'second');
  await openAndSave(storage);

  expect(await readRecoveryValues(storage)).toEqual(['first', 'second']);
});

describe('a preset list with an invalid record', () => {
  const preset = createPresetFixture();
  const presets = [{ id: 'invalid' }, preset];
  const value = JSON.stringify({ schemaVersion: SCHEMA_VERSION, presets });
  const createStorage = () => new MemoryStorage([['dueline/state/presets', value]]);

  it('is copied', async () => {
    const storage = createStorage();

    await openAndSave(storage);

    expect(await readRecoveryValues(storage)).toEqual([value]);
  });

  it('keeps its valid records when it is discarded', async () => {
    const storage = createStorage();
    const { state, saveState } = await openStorage(storage);

    await saveState({ ...state, skippedEntries: [] });

    expect(await openAndSave(storage)).toMatchObject({
      presetRecords: expect.arrayContaining([preset]),
      skippedEntries: [],
    });
  });
});

it.each([
  ['on for a fresh install', new MemoryStorage(), true],
  ['off when the settings are invalid', new MemoryStorage([[SETTINGS_KEY, '']]), false],
])('sync is %s', async (_title, storage, expected) => {
  expect((await openAndSave(storage)).settings.syncEnabled).toBe(expected);
});

it('a stored Focus on a task that is not open loads as no focus', async () => {
  const focus = { taskId: task.id, startedAt: task.createdAt };
  const storage = createStorageFixture({ tasks: [{ ...task, deleted: true }], focus });

  expect((await openAndSave(storage)).focus).toEqual(NO_FOCUS);
});
