import { inspect } from 'node:util';

import { NATIVE_CALL_TIMEOUT_MS } from '@/adapters/icloud-client';
import { QUOTA_ERROR_CODE } from '@/adapters/icloud-files';
import { HOUR_MS } from '@/domain/time/instant';

import { RETRY_DELAYS_MS, RETRY_INTERVAL_MS } from './sync-engine';
import type { FakeICloudAccount } from '../../dev/fakes/fake-icloud-account';
import {
  getOpenTitles,
  getSyncState,
  readUploadedTasks,
  restartClient,
  serializeTasks,
  type SyncClient,
  syncUntilIdle,
} from '../../test/support/sync-client';
import { essay, report, startSyncedPhone } from '../../test/support/synced-phone';

/** Foundation's `NSUbiquitousFileUbiquityServerNotAvailable`. */
const SERVER_UNAVAILABLE_ERROR_CODE = 4355;

let account: FakeICloudAccount;
let phone: SyncClient;

beforeEach(async () => {
  ({ account, phone } = await startSyncedPhone());
});

describe.each(['getAccountToken', 'getDeviceId', 'listFiles', 'writeFile'] as const)(
  'a failure of %s',
  (methodName) => {
    let previousSyncAt: string | null;

    beforeEach(async () => {
      previousSyncAt = phone.store.getState().syncMetadata.lastSyncAt;
      phone.nativeModule.setFailingMethod(methodName);
      phone.store.actions.updateTask(report.id, { title: 'Final' });
      await syncUntilIdle(phone);
      phone.nativeModule.setFailingMethod(null);
    });

    it('is reported as unreachable', () => {
      expect(getSyncState(phone).status).toBe('unreachable');
    });

    it('leaves the last sync time', () => {
      expect(phone.store.getState().syncMetadata.lastSyncAt).toBe(previousSyncAt);
    });

    it('is logged with its cause', () => {
      expect(phone.logger.errors).toMatchObject([
        { cause: { cause: { message: `Simulated failure of ${methodName}` } } },
      ]);
    });

    it.each([
      ['foreground', () => phone.device.enterForeground()],
      ['change', () => phone.store.actions.completeTask(report.id)],
      ['launch', async () => (phone = await restartClient(phone))],
      ['timer', () => jest.advanceTimersByTime(RETRY_DELAYS_MS[0])],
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
    await account.writeFile('tablet.jsonl', await serializeTasks([essay]));
    await syncUntilIdle(phone);

    expect(getOpenTitles(phone)).toEqual(['Essay', 'Final']);
  });

  it('clears when the upload succeeds', async () => {
    phone.nativeModule.uploadErrorCode = 0;
    await syncUntilIdle(phone);

    expect(getSyncState(phone).status).toBe('synced');
  });
});

describe('a failure that lasts', () => {
  beforeEach(async () => {
    phone.nativeModule.setFailingMethod('writeFile');
    phone.store.actions.updateTask(report.id, { title: 'Final' });
    await jest.advanceTimersByTimeAsync(HOUR_MS);
  });

  it('is still retried after an hour', async () => {
    phone.nativeModule.setFailingMethod(null);

    await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);
    await syncUntilIdle(phone);

    expect(await readUploadedTasks(account)).toMatchObject([{ title: 'Final' }]);
  });

  it('keeps its status during a retry', async () => {
    const listener = jest.fn();
    phone.engine.statusStore.subscribe(listener);

    await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe.each(['getAccountToken', 'listFiles', 'readFile', 'writeFile', 'setValue'] as const)(
  'a call of %s that hangs',
  (hangingName) => {
    beforeEach(async () => {
      await account.writeFile('tablet.jsonl', await serializeTasks([essay]));
      phone.nativeModule.onCall = (methodName) =>
        methodName === hangingName ? new Promise(() => {}) : undefined;
      phone.store.actions.updateTask(report.id, { title: 'Final' });
      await phone.nativeModule.downloadFiles();
      await jest.advanceTimersByTimeAsync(NATIVE_CALL_TIMEOUT_MS);
    });

    it('times out', () => {
      const message = `${hangingName} did not settle within ${NATIVE_CALL_TIMEOUT_MS} ms`;

      expect(inspect(phone.logger.errors, { depth: null })).toContain(message);
    });

    it('does not stop later runs', async () => {
      phone.nativeModule.setFailingMethod(null);

      await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);
      await syncUntilIdle(phone);

      expect(await readUploadedTasks(account)).toContainEqual(
        expect.objectContaining({ title: 'Final' }),
      );
      expect(getOpenTitles(phone)).toEqual(['Essay', 'Final']);
    });
  },
);

describe('a bug', () => {
  const error = new TypeError('Simulated bug');

  beforeEach(async () => {
    jest.spyOn(phone.store.actions, 'mergeRecordSet').mockImplementation(() => {
      throw error;
    });
    await account.writeFile('tablet.jsonl', await serializeTasks([essay]));
    await syncUntilIdle(phone);
  });

  it('has its own status', () => {
    expect(getSyncState(phone).status).toBe('internal-error');
  });

  it('is logged', () => {
    expect(phone.logger.errors).toContainEqual({ message: 'iCloud sync failed', cause: error });
  });
});
