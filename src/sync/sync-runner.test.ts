import { QUOTA_ERROR_CODE } from '@/adapters/icloud-files';
import { formatInstant } from '@/domain/time/instant';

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

/** Foundation's `NSUbiquitousFileUbiquityServerNotAvailable`. */
const SERVER_UNAVAILABLE_ERROR_CODE = 4355;

const report = createTaskFixture({ title: 'Report' });
const essay = createTaskFixture({ title: 'Essay' });
let account: MemoryICloudAccount;
let phone: SyncClient;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW_MS });
  account = new MemoryICloudAccount();
  phone = await startClient({ account, tasks: [report] });
  await syncUntilIdle(phone);
});

describe.each(['getAccountId', 'getDeviceId', 'listFiles', 'writeFile'] as const)(
  'a failure of %s',
  (methodName) => {
    beforeEach(async () => {
      phone.nativeModule.setFailingMethod(methodName);
      phone.store.actions.updateTask(report.id, { title: 'Final' });
      await syncUntilIdle(phone);
      phone.nativeModule.setFailingMethod(null);
    });

    it('is reported and leaves the last sync time', () => {
      expect(getSyncState(phone).status).toBe('unreachable');
      expect(phone.store.getState().syncMetadata.lastSyncAt).toBe(formatInstant(NOW_MS));
    });

    it.each([
      ['foreground', () => phone.device.enterForeground()],
      ['change', () => phone.store.actions.completeTask(report.id)],
      ['launch', () => restartClient(phone)],
    ])('is retried on the next %s', async (_trigger, triggerSync) => {
      await triggerSync();
      await syncUntilIdle(phone);

      expect(await readUploadedTasks(account)).toMatchObject([{ title: 'Final' }]);
    });
  },
);

describe.each([
  [QUOTA_ERROR_CODE, 'full'],
  [SERVER_UNAVAILABLE_ERROR_CODE, 'unreachable'],
])('upload error %i', (errorCode, expectedStatus) => {
  beforeEach(async () => {
    phone.nativeModule.uploadErrorCode = errorCode;
    phone.store.actions.updateTask(report.id, { title: 'Final' });
    await syncUntilIdle(phone);
  });

  it(`is reported as ${expectedStatus}`, () => {
    expect(getSyncState(phone).status).toBe(expectedStatus);
  });

  it('does not stop a pull', async () => {
    account.setFile('tablet.jsonl', await serializeTasks([essay]));
    await syncUntilIdle(phone);

    expect(getOpenTitles(phone)).toEqual(['Essay', 'Final']);
  });

  it('clears when the upload succeeds', async () => {
    phone.nativeModule.uploadErrorCode = 0;
    await syncUntilIdle(phone);

    expect(getSyncState(phone).status).toBe('synced');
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
  let otherAccount: MemoryICloudAccount;

  beforeEach(async () => {
    otherAccount = new MemoryICloudAccount('account-2');
    otherAccount.setFile('tablet.jsonl', await serializeTasks([essay]));
  });

  async function switchAccount() {
    phone.nativeModule.setAccount(otherAccount);
    await syncUntilIdle(phone);
  }

  function assertPaused() {
    expect(getSyncState(phone).status).toBe('account-changed');
    expect(getOpenTitles(phone)).not.toContain('Essay');
    expect([...otherAccount.files.keys()]).toEqual(['tablet.jsonl']);
  }

  it('pauses sync in both directions', async () => {
    await switchAccount();

    assertPaused();
  });

  it('stays paused after a restart', async () => {
    await switchAccount();
    phone = await restartClient(phone);
    await syncUntilIdle(phone);

    assertPaused();
  });

  it('asks again when sync is turned off and on', async () => {
    await switchAccount();
    phone.store.actions.updateSettings({ syncEnabled: false });
    phone.store.actions.updateSettings({ syncEnabled: true });
    await syncUntilIdle(phone);

    assertPaused();
  });

  it('discards a pull during which the account changed', async () => {
    phone.nativeModule.onCall = (methodName) => {
      if (methodName !== 'getDeviceId') return;
      phone.nativeModule.setAccount(otherAccount);
      phone.nativeModule.downloadFiles();
    };
    phone.store.actions.updateTask(report.id, { title: 'Final' });
    await syncUntilIdle(phone);

    assertPaused();
  });

  it('pushes nothing when the account changes after the pull', async () => {
    account.setFile('retired.jsonl', await serializeTasks([createTaskFixture()]));
    const unsubscribe = phone.store.subscribe(() => {
      unsubscribe();
      phone.nativeModule.setAccount(otherAccount);
    });
    await syncUntilIdle(phone);

    assertPaused();
  });

  it('merges in both directions once accepted', async () => {
    await switchAccount();

    phone.engine.acceptAccountChange();
    await syncUntilIdle(phone);

    expect(getOpenTitles(phone)).toEqual(['Essay', 'Report']);
    expect(await readUploadedTasks(otherAccount)).toEqual([report, essay]);
  });

  it('accepts only the account that the user was asked about', async () => {
    phone.nativeModule.setAccount(new MemoryICloudAccount('account-3'));
    await syncUntilIdle(phone);

    phone.nativeModule.setAccount(otherAccount);
    phone.engine.acceptAccountChange();
    await syncUntilIdle(phone);

    assertPaused();
  });
});
