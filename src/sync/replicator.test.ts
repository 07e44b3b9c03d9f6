import { DAY_MS, MINUTE_MS } from '@/domain/time/instant';
import { RECOVERY_KEY_PREFIX } from '@/store/recovery';
import { selectPresets } from '@/store/selectors';

import { createTaskFixture, NOW_MS } from '../../test/support/fixtures';
import { MemoryICloudAccount } from '../../test/support/memory-icloud';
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

const report = createTaskFixture({ title: 'Report' });
const essay = createTaskFixture({ title: 'Essay' });
const invoice = createTaskFixture({ title: 'Invoice' });
let account: MemoryICloudAccount;
let phone: SyncClient;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW_MS });
  account = new MemoryICloudAccount();
  phone = await startClient({ account, tasks: [report] });
  await syncUntilIdle(phone);
});

async function startTablet() {
  const tablet = await startClient({ account, deviceId: 'tablet' });
  await syncUntilIdle(phone, tablet);
  return tablet;
}

describe('two devices', () => {
  it('keep the later of two offline edits', async () => {
    const tablet = await startTablet();
    phone.store.actions.updateTask(report.id, { title: 'Earlier' });
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    tablet.store.actions.updateTask(report.id, { title: 'Later' });

    await syncUntilIdle(tablet);
    await syncUntilIdle(phone, tablet);

    expect([phone, tablet].map(getOpenTitles)).toEqual([['Later'], ['Later']]);
  });

  it('keep a deleted starter preset deleted on the new device', async () => {
    phone.store.actions.deletePreset('starter-1-week');

    const tablet = await startTablet();

    const presetIds = selectPresets(tablet.store.getState()).map(({ id }) => id);
    expect(presetIds).toEqual(['starter-1-day', 'starter-2-hours', 'starter-at-deadline']);
  });

  it('keep a task deleted after one was absent for over 30 days', async () => {
    const tablet = await startTablet();
    phone.store.actions.deleteTask(report.id);
    await jest.advanceTimersByTimeAsync(45 * DAY_MS);
    phone = await restartClient(phone);

    await syncUntilIdle(phone, tablet);

    const tombstone = { id: report.id, updatedAt: expect.any(String), deleted: true };
    expect(await readUploadedTasks(account, 'phone')).toEqual([tombstone]);
    expect(await readUploadedTasks(account, 'tablet')).toEqual([tombstone]);
  });
});

it('never shows a task that another document of the same pull deletes', async () => {
  account.setFile('retired.jsonl', await serializeTasks([essay]));
  account.setFile('tablet.jsonl', await serializeTasks([{ ...essay, deleted: true }]));
  const shownTitles: string[] = [];
  phone.store.subscribe(() => shownTitles.push(...getOpenTitles(phone)));

  await syncUntilIdle(phone);

  expect(shownTitles).not.toContain('Essay');
});

it('skips and reports an invalid record, and merges the others', async () => {
  account.setFile('tablet.jsonl', await serializeTasks([{ ...invoice, title: '' }, essay]));

  await syncUntilIdle(phone);

  expect(getOpenTitles(phone)).toEqual(['Essay', 'Report']);
  expect(getSyncState(phone).documentProblem).toBe('invalid');
});

describe.each([
  ['empty', 'invalid', () => ''],
  ['truncated', 'invalid', (text: string) => text.slice(0, -20)],
  ['not JSON', 'invalid', () => '<html></html>'],
  [
    'newer',
    'newer-version',
    (text: string) => text.replace('"schemaVersion":1', '"schemaVersion":2'),
  ],
])('a document that is %s', (_description, expectedProblem, transformText) => {
  let text: string;

  beforeEach(async () => {
    text = transformText(await serializeTasks([essay, invoice]));
  });

  it('changes no record', async () => {
    account.setFile('tablet.jsonl', text);
    await syncUntilIdle(phone);

    expect(phone.store.getState().taskRecords).toEqual([report]);
  });

  it('stays reported by a run that does not read it again', async () => {
    account.setFile('tablet.jsonl', text);
    await syncUntilIdle(phone);
    await phone.engine.syncNow();

    expect(getSyncState(phone)).toEqual({ status: 'synced', documentProblem: expectedProblem });
  });

  it('is no longer reported once it is deleted', async () => {
    account.setFile('tablet.jsonl', text);
    await syncUntilIdle(phone);
    account.files.delete('tablet.jsonl');
    await syncUntilIdle(phone);

    expect(getSyncState(phone).documentProblem).toBeNull();
  });

  it("is copied to a recovery key and replaced when it is this device's", async () => {
    account.setFile('phone.jsonl', text);
    await syncUntilIdle(phone);

    expect(await phone.storage.readEntries(RECOVERY_KEY_PREFIX)).toEqual([
      [expect.any(String), text],
    ]);
    expect(await readUploadedTasks(account)).toEqual([report]);
    expect(getSyncState(phone).documentProblem).toBeNull();
  });

  it('is not replaced while its recovery copy cannot be written', async () => {
    phone.storage.shouldFailWrites = true;
    account.setFile('phone.jsonl', text);
    phone.store.actions.completeTask(report.id);
    await syncUntilIdle(phone);

    expect(account.files.get('phone.jsonl')?.text).toBe(text);
    expect(getSyncState(phone).documentProblem).toBe(expectedProblem);
  });
});

it("does not replace this device's document while it cannot be read", async () => {
  account.setFile('phone.jsonl', await serializeTasks([essay]));
  phone.nativeModule.setFailingMethod('readFile');
  phone.store.actions.completeTask(report.id);

  await syncUntilIdle(phone);

  expect(await readUploadedTasks(account)).toEqual([essay]);
});

it('merges the other documents when one cannot be read', async () => {
  account.setFile('retired.jsonl', await serializeTasks([invoice]));
  account.setFile('tablet.jsonl', await serializeTasks([essay]));
  phone.nativeModule.onCall = (_methodName, name) => {
    if (name === 'retired.jsonl') throw new Error('Simulated timeout');
  };

  await syncUntilIdle(phone);

  expect(getOpenTitles(phone)).toEqual(['Essay', 'Report']);
  expect(getSyncState(phone).status).toBe('unreachable');
});

it('keeps local tasks and reports syncing while a document is not downloaded', async () => {
  account.setFile('tablet.jsonl', await serializeTasks([essay]));

  phone.nativeModule.downloadMetadata();
  await jest.runAllTimersAsync();

  expect(getOpenTitles(phone)).toEqual(['Report']);
  expect(getSyncState(phone).status).toBe('syncing');
});

it('merges content that arrives after its metadata and revision', async () => {
  const tablet = await startTablet();
  tablet.store.actions.updateTask(report.id, { title: 'Final' });
  await syncUntilIdle(tablet);
  phone.nativeModule.downloadMetadata();
  await jest.runAllTimersAsync();

  await syncUntilIdle(phone);

  expect(getOpenTitles(phone)).toEqual(['Final']);
});
