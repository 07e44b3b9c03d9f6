import { QUOTA_ERROR_CODE } from '@/adapters/icloud-files';
import { DAY_MS } from '@/domain/time/instant';

import { RETIREMENT_AGE_MS } from './cloud-documents';
import type { FakeICloudAccount } from '../../dev/fakes/fake-icloud-account';
import { createTaskFixture, NOW_MS } from '../../test/support/fixtures';
import {
  flushPromises,
  getOpenTitles,
  getSyncState,
  listDocumentNames,
  serializeTasks,
  serializeVersion1Tasks,
  startSyncedClient,
  type SyncClient,
  syncUntilIdle,
} from '../../test/support/sync-client';
import { essay, report, startSyncedPhone } from '../../test/support/synced-phone';

const RETIRED_AT_MS = NOW_MS - RETIREMENT_AGE_MS;
let account: FakeICloudAccount;
let phone: SyncClient;

beforeEach(async () => {
  ({ account, phone } = await startSyncedPhone());
  phone.nativeModule.calls.length = 0;
});

async function addOldDocument(text: string, modifiedAtMs = RETIRED_AT_MS) {
  await account.writeFile('old.jsonl', text, modifiedAtMs);
  await account.setValue('old.jsonl', 'revision');
}

describe.each([
  [2, serializeTasks],
  [1, serializeVersion1Tasks],
])('a version %i document that is 30 days old', (_version, serializeDocument) => {
  beforeEach(async () => {
    await addOldDocument(await serializeDocument([essay]));
    await syncUntilIdle(phone);
  });

  it('is deleted', async () => {
    expect(await listDocumentNames(account)).toEqual(['phone.jsonl']);
  });

  it('loses its key-value entry', async () => {
    expect(Object.keys(await account.getValues())).toEqual(['phone.jsonl']);
  });

  it('leaves its records for a new device', async () => {
    expect(getOpenTitles(await startSyncedClient(account, 'tablet'))).toEqual(['Essay', 'Report']);
  });
});

it('rewrites once to retire 20 documents', async () => {
  for (let index = 0; index < 20; index += 1) {
    const text = await serializeTasks([createTaskFixture()]);
    await account.writeFile(`old-${index}.jsonl`, text, RETIRED_AT_MS);
  }

  await syncUntilIdle(phone);

  expect(await listDocumentNames(account)).toEqual(['phone.jsonl']);
  expect(phone.nativeModule.countCalls('writeFile')).toBe(1);
});

it('rewrites an unchanged document in order to be 30 days newer', async () => {
  await addOldDocument(await serializeTasks([report]), NOW_MS);
  jest.setSystemTime(NOW_MS + RETIREMENT_AGE_MS);

  await syncUntilIdle(phone);

  expect(await listDocumentNames(account)).toEqual(['phone.jsonl']);
});

describe('a document is kept', () => {
  it('while it is under 30 days old', async () => {
    await addOldDocument(await serializeTasks([report]), RETIRED_AT_MS + DAY_MS);

    await syncUntilIdle(phone);

    expect(await listDocumentNames(account)).toContain('old.jsonl');
  });

  it.each([
    ['has a skipped record', (text: string) => text.replace('"Essay"', '""')],
    [
      'has a newer version',
      (text: string) => text.replace('"schemaVersion":2', '"schemaVersion":3'),
    ],
    ['is truncated', (text: string) => text.slice(0, -20)],
  ])('when it %s', async (_description, transformText) => {
    await addOldDocument(transformText(await serializeTasks([report, essay])));

    await syncUntilIdle(phone);

    expect(await listDocumentNames(account)).toContain('old.jsonl');
  });

  it('while it cannot be read', async () => {
    await addOldDocument(await serializeTasks([essay]));
    phone.nativeModule.setFailingMethod('readFile');

    await syncUntilIdle(phone);

    expect(await listDocumentNames(account)).toContain('old.jsonl');
  });

  it("until this device's document has been uploaded", async () => {
    await addOldDocument(await serializeTasks([essay]));
    phone.nativeModule.uploadErrorCode = QUOTA_ERROR_CODE;

    await syncUntilIdle(phone);

    expect(await listDocumentNames(account)).toContain('old.jsonl');
  });

  it("while the listing still describes this device's previous document", async () => {
    await addOldDocument(await serializeTasks([essay]));
    phone.store.actions.updateSettings({ syncEnabled: false });
    await phone.nativeModule.downloadFiles();
    const listing = await phone.nativeModule.listFiles();
    jest.spyOn(phone.nativeModule, 'listFiles').mockResolvedValue(listing);

    phone.store.actions.updateSettings({ syncEnabled: true });
    await flushPromises();

    expect(phone.nativeModule.countCalls('deleteFile')).toBe(0);
  });

  it('when its device writes it again just before the deletion', async () => {
    await addOldDocument(await serializeTasks([report]));
    phone.nativeModule.onCall = async (methodName) => {
      if (methodName !== 'readFile') return;
      phone.nativeModule.setFailingMethod(null);
      await account.writeFile('old.jsonl', await serializeTasks([report, essay]));
      await phone.nativeModule.downloadMetadata();
    };

    await syncUntilIdle(phone);

    expect(getOpenTitles(phone)).toEqual(['Essay', 'Report']);
  });
});

it('reports no failure while the listing still holds a deleted document', async () => {
  await addOldDocument(await serializeTasks([report]));
  phone.store.actions.updateSettings({ syncEnabled: false });
  await phone.nativeModule.downloadFiles();
  const listing = await phone.nativeModule.listFiles();
  jest.spyOn(phone.nativeModule, 'listFiles').mockResolvedValue(listing);

  phone.store.actions.updateSettings({ syncEnabled: true });
  await syncUntilIdle(phone);

  expect(getSyncState(phone).status).toBe('synced');
});

it('does not keep retiring a device whose clock is 40 days behind', async () => {
  const tablet = await startSyncedClient(account, 'tablet');
  tablet.device.clockSkewMs = -40 * DAY_MS;
  tablet.store.actions.createTask(essay);

  await syncUntilIdle(phone, tablet);

  expect(phone.nativeModule.countCalls('deleteFile')).toBe(1);
});
