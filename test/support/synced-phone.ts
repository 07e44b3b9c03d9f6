/** The starting point of the sync tests. */
import { createTaskFixture, NOW_MS } from './fixtures';
import { startSyncedClient } from './sync-client';
import { FakeICloudAccount } from '../../dev/fakes/fake-icloud-account';

export const report = createTaskFixture({ title: 'Report' });
/** No device has this task at first. */
export const essay = createTaskFixture({ title: 'Essay' });

/** Installs fake timers, and starts a phone that has uploaded `report` to a new account. */
export async function startSyncedPhone() {
  jest.useFakeTimers({ now: NOW_MS });
  const account = new FakeICloudAccount();
  return { account, phone: await startSyncedClient(account, 'phone', { tasks: [report] }) };
}
