import { createRecoveryArchive } from './recovery';
import { MemoryStorage } from '../../dev/fakes/memory-storage';
import { createTaskFixture, NOW_MS } from '../../test/support/fixtures';
import { startStore } from '../../test/support/start-store';

const INVALID_ENTRY = ['dueline/state/task/a', '{"title":"Ess'] as const;
const task = createTaskFixture({ id: 'a' });

async function startArchive(storage = new MemoryStorage([INVALID_ENTRY])) {
  const startedStore = await startStore({ storage });
  await jest.advanceTimersByTimeAsync(0);
  return { ...startedStore, archive: createRecoveryArchive(startedStore) };
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

it('saveCopy counts the same entry once', async () => {
  const { archive, store } = await startArchive(new MemoryStorage());

  await archive.saveCopy(['sync-document', 'text']);
  await archive.saveCopy(['sync-document', 'text']);

  expect(store.getState().recoveryCopyCount).toBe(1);
});

it('readCopies includes a skipped entry whose copy could not be written', async () => {
  const storage = new MemoryStorage([INVALID_ENTRY]);
  storage.shouldFailWrites = true;
  const { archive } = await startArchive(storage);

  expect(await archive.readCopies()).toEqual([INVALID_ENTRY]);
});

it('readCopies still returns a copy after its original was replaced', async () => {
  const { archive, store } = await startArchive();

  store.actions.restoreBackup({ tasks: [task], presets: [] });
  await jest.advanceTimersByTimeAsync(0);

  expect(await archive.readCopies()).toEqual([INVALID_ENTRY]);
});

it('removeCopies removes the copy and the invalid original', async () => {
  const { archive, storage } = await startArchive();

  await archive.removeCopies();
  await jest.advanceTimersByTimeAsync(0);

  expect([...storage.values.keys()]).toEqual([]);
});

it.each([
  ['before', 0],
  ['at the same time as', null],
])('removeCopies keeps a task that replaced the original %s it', async (_timing, delayMs) => {
  const { archive, store, storage } = await startArchive();

  store.actions.mergeRecordSet({ tasks: [task], presets: [] });
  if (delayMs !== null) await jest.advanceTimersByTimeAsync(delayMs);
  await archive.removeCopies();
  await jest.advanceTimersByTimeAsync(0);

  expect((await startStore({ storage })).store.getState().taskRecords).toEqual([task]);
});
