/** The three devices and the account that the convergence test drives. */
import type { RecordSet, Task } from '@/domain/types';

import { createTaskFixture, NOW_MS, WEEKLY } from './fixtures';
import { launchClient, type SyncClient } from './sync-client';
import { TextLedger } from './text-ledger';
import { FakeICloudAccount } from '../../dev/fakes/fake-icloud-account';
import { FakeICloudModule } from '../../dev/fakes/fake-icloud-module';

export const DEVICE_COUNT = 3;
const INITIAL_TASKS = [
  createTaskFixture({ id: 'single' }),
  createTaskFixture({ id: 'weekly', repeatSchedule: WEEKLY }),
];

export interface History {
  readonly account: FakeICloudAccount;
  readonly clients: SyncClient[];
  readonly ledger: TextLedger;
  backup: RecordSet;
  deviceCount: number;
}

/** Ends any fault, and has the device sync without waiting for its retry timer. */
export function recoverClient({ nativeModule, device }: SyncClient) {
  nativeModule.setFailingMethod(null);
  nativeModule.uploadErrorCode = 0;
  device.enterForeground();
}

export async function addDevice(history: History, tasks: readonly Task[] = []) {
  const nativeModule = new FakeICloudModule(`device-${history.deviceCount++}`, history.account);
  await nativeModule.downloadMetadata();
  return launchClient(nativeModule, { tasks });
}

export function replaceClient(
  { clients, ledger }: History,
  client: SyncClient,
  newClient: SyncClient,
) {
  clients[clients.indexOf(client)] = newClient;
  ledger.observeStore(newClient.store);
}

export async function startHistory(): Promise<History> {
  jest.clearAllTimers();
  jest.setSystemTime(NOW_MS);
  const history: History = {
    account: new FakeICloudAccount(),
    clients: [],
    ledger: new TextLedger(),
    backup: { tasks: INITIAL_TASKS, presets: [] },
    deviceCount: 0,
  };
  for (let index = 0; index < DEVICE_COUNT; index += 1) {
    const client = await addDevice(history, INITIAL_TASKS);
    history.clients.push(client);
    history.ledger.observeStore(client.store);
  }
  return history;
}
