import { DAY_MS } from '@/domain/time/instant';
import { RECOVERY_KEY_PREFIX } from '@/store/recovery';
import { selectPresets } from '@/store/selectors';

import { SYNC_DEBOUNCE_MS } from './sync-engine';
import type { FakeICloudAccount } from '../../dev/fakes/fake-icloud-account';
import { createRemoteEdit, createTaskFixture } from '../../test/support/fixtures';
import {
  getOpenTitles,
  getSyncState,
  readUploadedTasks,
  restartClient,
  serializeTasks,
  startClient,
  type SyncClient,
  syncUntilIdle,
} from '../../test/support/sync-client';
import { essay, report, startSyncedPhone } from '../../test/support/synced-phone';

const invoice = createTaskFixture({ title: 'Invoice' });
let account: FakeICloudAccount;
let phone: SyncClient;

beforeEach(async () => {
  ({ account, phone } = await startSyncedPhone());
});

async function startTablet() {
  const tablet = await startClient({ account, deviceId: 'tablet' });
  await syncUntilIdle(phone, tablet);
  return tablet;
}

describe('two devices', () => {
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

    expect([phone, tablet].map(getOpenTitles)).toEqual([[], []]);
  });
});

it('never shows a task that another document of the same pull deletes', async () => {
  await account.writeFile('retired.jsonl', await serializeTasks([essay]));
  await account.writeFile(
    'tablet.jsonl',
    await serializeTasks([createRemoteEdit(essay, { deleted: true })]),
  );
  const shownTitles: string[] = [];
  phone.store.subscribe(() => shownTitles.push(...getOpenTitles(phone)));

  await syncUntilIdle(phone);

  expect(shownTitles).not.toContain('Essay');
});

it('skips and reports an invalid record, and merges the others', async () => {
  await account.writeFile('tablet.jsonl', await serializeTasks([{ ...invoice, title: '' }, essay]));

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
    (text: string) => text.replace('"schemaVersion":2', '"schemaVersion":3'),
  ],
])('a document that is %s', (_description, expectedProblem, transformText) => {
  let text: string;

  beforeEach(async () => {
    text = transformText(await serializeTasks([essay, invoice]));
  });

  it('changes no record', async () => {
    await account.writeFile('tablet.jsonl', text);
    await syncUntilIdle(phone);

    expect(phone.store.getState().taskRecords).toEqual([report]);
  });

  it('stays reported by a run that does not read it again', async () => {
    await account.writeFile('tablet.jsonl', text);
    await syncUntilIdle(phone);
    await phone.engine.syncNow();

    expect(getSyncState(phone)).toMatchObject({
      status: 'synced',
      documentProblem: expectedProblem,
    });
  });

  it('is no longer reported once it is deleted', async () => {
    await account.writeFile('tablet.jsonl', text);
    await syncUntilIdle(phone);
    await account.deleteFile('tablet.jsonl');
    await syncUntilIdle(phone);

    expect(getSyncState(phone).documentProblem).toBeNull();
  });

  it("is replaced when it is this device's", async () => {
    await account.writeFile('phone.jsonl', text);
    await syncUntilIdle(phone);

    expect(await readUploadedTasks(account)).toEqual([report]);
    expect(getSyncState(phone).documentProblem).toBeNull();
  });

  it('is copied to a recovery key before it is replaced', async () => {
    await account.writeFile('phone.jsonl', text);
    await syncUntilIdle(phone);

    const recoveryEntries = [...phone.storage.values].filter(([key]) =>
      key.startsWith(RECOVERY_KEY_PREFIX),
    );
    expect(recoveryEntries).toEqual([[expect.any(String), text]]);
  });

  it('is not replaced while its recovery copy cannot be written', async () => {
    phone.storage.shouldFailWrites = true;
    await account.writeFile('phone.jsonl', text);
    phone.store.actions.completeTask(report.id);
    await syncUntilIdle(phone);

    expect(await account.readFile('phone.jsonl')).toBe(text);
    expect(getSyncState(phone).documentProblem).toBe(expectedProblem);
  });
});

it("does not replace this device's document while it cannot be read", async () => {
  await account.writeFile('phone.jsonl', await serializeTasks([essay]));
  phone.nativeModule.setFailingMethod('readFile');
  phone.store.actions.completeTask(report.id);

  await syncUntilIdle(phone);

  expect(await readUploadedTasks(account)).toEqual([essay]);
});

it('merges the other documents when one cannot be read', async () => {
  await account.writeFile('retired.jsonl', await serializeTasks([invoice]));
  await account.writeFile('tablet.jsonl', await serializeTasks([essay]));
  phone.nativeModule.onCall = (_methodName, name) => {
    if (name === 'retired.jsonl') throw new Error('Simulated timeout');
  };

  await syncUntilIdle(phone);

  expect(getOpenTitles(phone)).toEqual(['Essay', 'Report']);
  expect(getSyncState(phone).status).toBe('unreachable');
});

it('keeps local tasks and reports syncing while a document is not downloaded', async () => {
  await account.writeFile('tablet.jsonl', await serializeTasks([essay]));

  await phone.nativeModule.downloadMetadata();
  await jest.advanceTimersByTimeAsync(SYNC_DEBOUNCE_MS);

  expect(getOpenTitles(phone)).toEqual(['Report']);
  expect(getSyncState(phone).status).toBe('syncing');
});

it('merges content that arrives after its metadata and revision', async () => {
  const tablet = await startTablet();
  tablet.store.actions.updateTask(report.id, { title: 'Final' });
  await syncUntilIdle(tablet);
  await phone.nativeModule.downloadMetadata();
  await jest.advanceTimersByTimeAsync(SYNC_DEBOUNCE_MS);

  await syncUntilIdle(phone);

  expect(getOpenTitles(phone)).toEqual(['Final']);
});
