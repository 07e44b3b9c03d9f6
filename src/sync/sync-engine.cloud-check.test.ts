import { formatInstant } from '@/domain/time/instant';

import { CLOUD_CHECK_TIMEOUT_MS } from './sync-engine';
import { FakeICloudAccount } from '../../dev/fakes/fake-icloud-account';
import { FakeICloudModule } from '../../dev/fakes/fake-icloud-module';
import { createTaskFixture, NOW_MS } from '../../test/support/fixtures';
import {
  flushPromises,
  getSyncState,
  launchClient,
  serializeTasks,
  startClient,
  type SyncClient,
} from '../../test/support/sync-client';

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

describe('isCheckingCloud', () => {
  /** Starts a device that has listed another device's document and not downloaded it. */
  async function startDownloadingClient(storedData = {}) {
    const account = new FakeICloudAccount();
    await account.writeFile('tablet.jsonl', await serializeTasks([createTaskFixture()]));
    const nativeModule = new FakeICloudModule('phone', account);
    await nativeModule.downloadMetadata();
    const client = await launchClient(nativeModule, storedData);
    await flushPromises();
    return client;
  }

  it('is set while a new device waits for a download', async () => {
    expect(getSyncState(await startDownloadingClient()).isCheckingCloud).toBe(true);
  });

  it('is not set on a device that has synced before', async () => {
    const syncMetadata = { lastSyncAt: formatInstant(NOW_MS) };

    expect(getSyncState(await startDownloadingClient({ syncMetadata })).isCheckingCloud).toBe(
      false,
    );
  });

  it('does not wait for the upload to an empty account', async () => {
    const phone = await startClient();
    await flushPromises();

    expect(getSyncState(phone)).toMatchObject({ status: 'syncing', isCheckingCloud: false });
  });

  it.each<[string, (client: SyncClient) => unknown]>([
    ['the download', ({ nativeModule }) => nativeModule.downloadFiles()],
    ['a sign-out', ({ nativeModule }) => nativeModule.setAccount(null)],
    ['the timeout', () => jest.advanceTimersByTime(CLOUD_CHECK_TIMEOUT_MS)],
    ['sync turned off', ({ store }) => store.actions.updateSettings({ syncEnabled: false })],
    [
      'a failure',
      ({ nativeModule, device }) => {
        nativeModule.setFailingMethod('listFiles');
        device.enterForeground();
      },
    ],
  ])('ends with %s', async (_description, endCheck) => {
    const phone = await startDownloadingClient();

    await endCheck(phone);
    await flushPromises();

    expect(getSyncState(phone).isCheckingCloud).toBe(false);
  });
});
