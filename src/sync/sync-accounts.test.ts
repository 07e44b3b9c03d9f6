import { FakeICloudAccount } from '../../dev/fakes/fake-icloud-account';
import { createTaskFixture } from '../../test/support/fixtures';
import {
  flushPromises,
  getOpenTitles,
  getSyncState,
  listDocumentNames,
  readUploadedTasks,
  restartClient,
  serializeTasks,
  type SyncClient,
  syncUntilIdle,
} from '../../test/support/sync-client';
import { essay, report, startSyncedPhone } from '../../test/support/synced-phone';

let account: FakeICloudAccount;
let phone: SyncClient;

beforeEach(async () => {
  ({ account, phone } = await startSyncedPhone());
});

it('is not paused by a new archive of the same identity token', async () => {
  phone = await restartClient(phone);
  await syncUntilIdle(phone);

  expect(getSyncState(phone).status).toBe('synced');
});

describe("version 1's hash of the token", () => {
  const OTHER_HASH = 'f'.repeat(32);

  async function upgradeClient(accountId: string) {
    phone.store.actions.updateSyncMetadata({ accountId });
    await flushPromises();
    phone = await restartClient(phone);
    await syncUntilIdle(phone);
  }

  it('names the account when it is unchanged', async () => {
    await account.deleteFile('phone.jsonl');
    phone.nativeModule.setAccount(account);

    await upgradeClient(phone.nativeModule.accountHash);

    expect(getSyncState(phone).status).toBe('synced');
  });

  it("names the account that holds this device's document when it has changed", async () => {
    await upgradeClient(OTHER_HASH);

    expect(getSyncState(phone).status).toBe('synced');
  });

  it('does not name another account', async () => {
    phone.nativeModule.setAccount(new FakeICloudAccount('account-2'));

    await upgradeClient(OTHER_HASH);

    expect(getSyncState(phone).status).toBe('account-changed');
  });

  it('is replaced by the token', async () => {
    await upgradeClient(phone.nativeModule.accountHash);

    const { accountId } = phone.store.getState().syncMetadata;
    expect(await phone.nativeModule.isCurrentAccount(accountId!)).toBe(true);
  });
});

describe('signing out', () => {
  beforeEach(async () => {
    phone.nativeModule.setAccount(null);
    phone.store.actions.updateTask(report.id, { title: 'Final' });
    await syncUntilIdle(phone);
  });

  it('is reported and keeps local tasks', () => {
    expect(getSyncState(phone).status).toBe('signed-out');
    expect(getOpenTitles(phone)).toEqual(['Final']);
  });

  it('resumes without asking when the same account signs in', async () => {
    phone.nativeModule.setAccount(account);
    await syncUntilIdle(phone);

    expect(await readUploadedTasks(account)).toMatchObject([{ title: 'Final' }]);
  });
});

describe('an account change', () => {
  let otherAccount: FakeICloudAccount;

  beforeEach(async () => {
    otherAccount = new FakeICloudAccount('account-2');
    await otherAccount.writeFile('tablet.jsonl', await serializeTasks([essay]));
  });

  async function switchAccount() {
    phone.nativeModule.setAccount(otherAccount);
    await syncUntilIdle(phone);
  }

  async function assertPaused() {
    expect(getSyncState(phone).status).toBe('account-changed');
    expect(getOpenTitles(phone)).not.toContain('Essay');
    expect(await listDocumentNames(otherAccount)).toEqual(['tablet.jsonl']);
  }

  it('pauses sync in both directions', async () => {
    await switchAccount();

    await assertPaused();
  });

  it('stays paused after a restart', async () => {
    await switchAccount();
    phone = await restartClient(phone);
    await syncUntilIdle(phone);

    await assertPaused();
  });

  it('asks again when sync is turned off and on', async () => {
    await switchAccount();
    phone.store.actions.updateSettings({ syncEnabled: false });
    phone.store.actions.updateSettings({ syncEnabled: true });
    await syncUntilIdle(phone);

    await assertPaused();
  });

  it('discards a pull during which the account changed', async () => {
    phone.nativeModule.onCall = async (methodName) => {
      if (methodName !== 'getDeviceId') return;
      phone.nativeModule.setAccount(otherAccount);
      await phone.nativeModule.downloadFiles();
    };
    phone.store.actions.updateTask(report.id, { title: 'Final' });
    await syncUntilIdle(phone);

    await assertPaused();
  });

  it('pushes nothing when the account changes after the pull', async () => {
    await account.writeFile('retired.jsonl', await serializeTasks([createTaskFixture()]));
    await phone.nativeModule.downloadFiles();
    phone.store.actions.completeTask(report.id);
    const unsubscribe = phone.store.subscribe(() => {
      unsubscribe();
      phone.nativeModule.setAccount(otherAccount);
    });
    await syncUntilIdle(phone);

    await assertPaused();
  });

  it('merges in both directions once accepted', async () => {
    await switchAccount();

    phone.engine.acceptAccountChange();
    await syncUntilIdle(phone);

    expect(getOpenTitles(phone)).toEqual(['Essay', 'Report']);
    expect(await readUploadedTasks(otherAccount)).toEqual([report, essay]);
  });

  it('accepts only the account that the user was asked about', async () => {
    phone.nativeModule.setAccount(new FakeICloudAccount('account-3'));
    await syncUntilIdle(phone);

    phone.nativeModule.setAccount(otherAccount);
    phone.engine.acceptAccountChange();
    await syncUntilIdle(phone);

    await assertPaused();
  });
});
