/** Counts the work that one edit causes, which must not grow with the task count. */
import * as documents from '@/domain/records/documents';
import * as merge from '@/domain/records/merge';

import { FakeICloudAccount } from '../../dev/fakes/fake-icloud-account';
import { createTaskFixture, NOW_MS } from '../../test/support/fixtures';
import {
  restartClient,
  startSyncedClient,
  type SyncClient,
  syncUntilIdle,
} from '../../test/support/sync-client';

jest.mock('@/domain/records/documents', () => {
  const actual = jest.requireActual('@/domain/records/documents');
  return { ...actual, parseTaskRecord: jest.fn(actual.parseTaskRecord) };
});
jest.mock('@/domain/records/merge', () => {
  const actual = jest.requireActual('@/domain/records/merge');
  return { ...actual, mergeTaskRecord: jest.fn(actual.mergeTaskRecord) };
});

const tasks = Array.from({ length: 200 }, () => createTaskFixture());
const editedId = tasks[100]!.id;
let phone: SyncClient;
let tablet: SyncClient;

function listTaskIds(mockedFunction: (...args: never[]) => unknown) {
  const values: unknown[] = jest.mocked(mockedFunction).mock.calls.map(([value]) => value);
  const taskValues = values.filter((value) => Object.hasOwn(Object(value), 'deadlineUtc'));
  return [...new Set(taskValues.map((value) => (value as { id: string }).id))];
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW_MS });
  const account = new FakeICloudAccount();
  phone = await startSyncedClient(account, 'phone', { tasks });
  tablet = await startSyncedClient(account, 'tablet', { tasks: [createTaskFixture()] });
  // The tablet's document now holds an earlier version of every task.
  tasks.forEach(({ id }) => phone.store.actions.updateTask(id, { notes: 'Outline' }));
  await syncUntilIdle(phone, tablet);
  jest.clearAllMocks();
});

afterEach(() => jest.restoreAllMocks());

async function syncOneEdit() {
  phone.store.actions.updateTask(editedId, { title: 'Final' });
  await syncUntilIdle(phone, tablet);
}

it('parses only the edited task', async () => {
  await syncOneEdit();

  expect(listTaskIds(documents.parseTaskRecord)).toEqual([editedId]);
});

it('merges only the edited task', async () => {
  await syncOneEdit();

  expect(listTaskIds(merge.mergeTaskRecord)).toEqual([editedId]);
});

it('serializes only the edited task', async () => {
  jest.spyOn(JSON, 'stringify');

  await syncOneEdit();

  expect(listTaskIds(JSON.stringify)).toEqual([editedId]);
});

it('parses on launch only the lines that differ from the stored tasks', async () => {
  phone.store.actions.updateTask(editedId, { title: 'Final' });
  tablet.store.actions.completeTask(tasks[0]!.id);
  await syncUntilIdle(phone, tablet);
  jest.clearAllMocks();

  await syncUntilIdle(await restartClient(phone));

  expect(listTaskIds(documents.parseTaskRecord).sort()).toEqual([tasks[0]!.id, editedId].sort());
});
