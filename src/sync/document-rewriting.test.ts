import { DAY_MS } from '@/domain/time/instant';

import { FakeICloudAccount } from '../../dev/fakes/fake-icloud-account';
import { createTaskFixture, NOW_MS } from '../../test/support/fixtures';
import {
  getOpenTitles,
  listDocumentNames,
  readUploadedTasks,
  restartClient,
  serializeVersion1Tasks,
  startSyncedClient,
  type SyncClient,
  syncUntilIdle,
} from '../../test/support/sync-client';

const report = createTaskFixture({ title: 'Report', notes: 'Outline' });
const essay = createTaskFixture({ title: 'Essay' });
let account: FakeICloudAccount;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  account = new FakeICloudAccount();
});

it('a new device uploads no copy of what it received', async () => {
  await startSyncedClient(account, 'phone', { tasks: [report] });

  await syncUntilIdle(await restartClient(await startSyncedClient(account, 'tablet')));

  expect(await listDocumentNames(account)).toEqual(['phone.jsonl']);
});

describe('a device with a document', () => {
  let phone: SyncClient;
  let tablet: SyncClient;

  beforeEach(async () => {
    phone = await startSyncedClient(account, 'phone', { tasks: [report] });
    tablet = await startSyncedClient(account, 'tablet', { tasks: [essay] });
    await syncUntilIdle(phone, tablet);
    tablet.nativeModule.calls.length = 0;
  });

  it.each([
    ['a new title', { title: 'Final' }],
    ['a new line in the notes', { notes: 'Outline\nDraft' }],
  ])('does not rewrite it after receiving %s', async (_description, changes) => {
    phone.store.actions.updateTask(report.id, changes);

    await syncUntilIdle(phone, tablet);
    await syncUntilIdle(await restartClient(tablet));

    expect(tablet.nativeModule.countCalls('writeFile')).toBe(0);
  });

  it('does not rewrite it for a merge of what two documents hold', async () => {
    phone.store.actions.updateTask(report.id, { title: 'Final' });
    tablet.store.actions.completeTask(report.id);

    await syncUntilIdle(phone, tablet);

    expect(tablet.nativeModule.countCalls('writeFile')).toBe(1);
  });

  it('rewrites it when the only document with a record disappears', async () => {
    phone.store.actions.updateTask(report.id, { title: 'Final' });
    await syncUntilIdle(phone, tablet);

    await account.deleteFile('phone.jsonl');
    await syncUntilIdle(tablet);

    expect(await account.readFile('tablet.jsonl')).toContain('Final');
  });

  it("rewrites it when another device removes a deleted task's text", async () => {
    phone.store.actions.deleteTask(report.id);
    phone.store.actions.purgeTask(report.id);

    await syncUntilIdle(phone, tablet);

    expect(await account.readFile('tablet.jsonl')).not.toContain('Outline');
  });

  it("rewrites it when a deleted task's text expires", async () => {
    phone.store.actions.deleteTask(report.id);
    await syncUntilIdle(phone, tablet);

    jest.setSystemTime(NOW_MS + 31 * DAY_MS);
    tablet.device.enterForeground();
    await syncUntilIdle(tablet);

    expect(await account.readFile('tablet.jsonl')).not.toContain('Outline');
  });

  it('writes it again when it is missing, although another has its records', async () => {
    phone.store.actions.updateTask(report.id, { title: 'Final' });
    await syncUntilIdle(phone, tablet);
    tablet.stopClient();
    await account.deleteFile('tablet.jsonl');
    await tablet.nativeModule.downloadFiles();

    await syncUntilIdle(await restartClient(tablet));

    expect(await readUploadedTasks(account, 'tablet')).toHaveLength(2);
  });
});

describe("this device's version 1 document", () => {
  let phone: SyncClient;

  beforeEach(async () => {
    await account.writeFile('phone.jsonl', serializeVersion1Tasks([report, essay]));
    phone = await startSyncedClient(account, 'phone');
  });

  it('is merged', () => {
    expect(getOpenTitles(phone)).toEqual(['Essay', 'Report']);
  });

  it('is replaced by one in version 2, which a version 1 device reports as newer', async () => {
    phone.store.actions.completeTask(report.id);

    await syncUntilIdle(phone);

    expect(await account.readFile('phone.jsonl')).toMatch(/^{"schemaVersion":2,/);
    expect(await readUploadedTasks(account)).toMatchObject([{ status: 'done' }, { id: essay.id }]);
  });
});
