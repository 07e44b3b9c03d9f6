import { NO_FOCUS } from '@/domain/defaults';

import { RECOVERY_KEY_PREFIX } from './recovery';
import { openRepository } from './repository';
import { MemoryStorage } from '../../dev/fakes/memory-storage';
import {
  createPresetFixture,
  createStorageFixture,
  createTaskFixture,
} from '../../test/support/fixtures';

const TASK_KEY = 'dueline/state/task/a';
const task = createTaskFixture({ id: 'a' });

async function readRecoveryValues(storage: MemoryStorage) {
  return (await storage.readEntries(RECOVERY_KEY_PREFIX)).map(([, value]) => value);
}

async function openAndSave(storage: MemoryStorage) {
  const { initialState, saveState } = await openRepository(storage);
  await saveState(initialState);
  return initialState;
}

it('a failed read rejects and writes nothing', async () => {
  const storage = createStorageFixture({ tasks: [task] });
  storage.shouldFailReads = true;

  await expect(openRepository(storage)).rejects.toThrow('read failure');
  expect(storage.writtenKeys).toEqual([]);
});

describe.each([
  ['truncated', '{"schemaVersion":1,"id":"a","tit'],
  ['invalid', JSON.stringify({ schemaVersion: 1, ...task, deadlineUtc: 'tomorrow' })],
  ['from a newer version', JSON.stringify({ schemaVersion: 2, ...task })],
])('a stored task that is %s', (_description, value) => {
  it('is skipped, counted and left in storage', async () => {
    const validTask = createTaskFixture();
    const storage = createStorageFixture({ tasks: [validTask] });
    storage.values.set(TASK_KEY, value);

    const state = await openAndSave(storage);

    expect(state).toMatchObject({ taskRecords: [validTask], skippedRecordCount: 1 });
    expect(storage.values.get(TASK_KEY)).toBe(value);
  });

  it('is not overwritten until its recovery copy is written', async () => {
    const storage = new MemoryStorage([[TASK_KEY, value]]);
    const { initialState, saveState } = await openRepository(storage);
    const state = { ...initialState, taskRecords: [task] };
    jest.spyOn(storage, 'writeEntries').mockRejectedValueOnce(new Error('Disk full'));

    await expect(saveState(state)).rejects.toThrow('Disk full');
    await saveState(state);

    expect(storage.writtenKeys).toEqual([expect.stringContaining(RECOVERY_KEY_PREFIX), TASK_KEY]);
    expect(await readRecoveryValues(storage)).toEqual([value]);
  });
});

it('an invalid record is reported as new on one launch only', async () => {
  const storage = new MemoryStorage([[TASK_KEY, '{']]);

  expect((await openAndSave(storage)).hasNewSkippedRecords).toBe(true);
  expect((await openAndSave(storage)).hasNewSkippedRecords).toBe(false);
});

it('a record is reported as new although another had the same invalid value', async () => {
  const storage = new MemoryStorage([[TASK_KEY, '']]);
  await openAndSave(storage);

  storage.values.set('dueline/state/task/b', '');

  expect((await openAndSave(storage)).hasNewSkippedRecords).toBe(true);
});

it('a second recovery copy of a key keeps the first', async () => {
  const storage = new MemoryStorage([[TASK_KEY, 'first']]);
  await openAndSave(storage);

  storage.values.set(TASK_KEY, 'second');
  await openAndSave(storage);

  expect(await readRecoveryValues(storage)).toEqual(['first', 'second']);
});

it('a preset list with an invalid record is copied, and its valid records load', async () => {
  const preset = createPresetFixture();
  const value = JSON.stringify({ schemaVersion: 1, presets: [{ id: 'invalid' }, preset] });
  const storage = new MemoryStorage([['dueline/state/presets', value]]);

  expect((await openAndSave(storage)).presetRecords).toContainEqual(preset);
  expect(await readRecoveryValues(storage)).toEqual([value]);
});

it.each([
  ['on for a fresh install', new MemoryStorage(), true],
  ['off when the settings are invalid', new MemoryStorage([['dueline/state/settings', '']]), false],
])('sync is %s', async (_title, storage, expected) => {
  expect((await openAndSave(storage)).settings.syncEnabled).toBe(expected);
});

it('a stored Focus on a task that is not open loads as no focus', async () => {
  const focus = { taskId: task.id, startedAt: task.createdAt };
  const storage = createStorageFixture({ tasks: [{ ...task, deleted: true }], focus });

  expect((await openAndSave(storage)).focus).toEqual(NO_FOCUS);
});
