import { asyncKeyValueStorage } from '@/adapters/async-key-value-storage';
import { consoleLogger } from '@/adapters/console-logger';
import { createExpoFileTransfer } from '@/adapters/expo-file-transfer';
import type { Services } from '@/create-runtime';
import type { Device } from '@/services/device';
import type { KeyValueStorage } from '@/services/key-value-storage';
import { STATE_KEY_PREFIX, TASK_KEY_PREFIX } from '@/store/storage-format';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { createDevDevice } from './create-dev-device';
import { createFailingStorage } from './create-failing-storage';
import { createBrowserFileTransfer } from './fakes/browser-file-transfer';
import { createFakeCloudSync } from './fakes/fake-cloud-sync';
import { FakeNotifier } from './fakes/fake-notifier';
import { FileWidgetHost } from './fakes/file-widget-host';
import { HttpFiles } from './fakes/http-files';
import { createIndexedDbStorage } from './fakes/indexed-db-storage';
import type { LaunchOptions } from './launch-options';
import { createDemoTasks } from './sample-data/demo-tasks';
import { generateTasks } from './sample-data/generated-tasks';
import { encodeStoredData } from './sample-data/stored-data';

const CLOUD_POLL_INTERVAL_MS = 1000;
const LARGE_TASK_COUNT = 5000;

interface DevServices extends Services {
  readonly notifier: FakeNotifier;
}

/** Returns `newValue`, or else the value stored at `key`, or else a new id, and stores it. */
async function getOrCreateStoredId(key: string, newValue?: string): Promise<string> {
  const value = newValue ?? (await AsyncStorage.getItem(key)) ?? createUuid();
  await AsyncStorage.setItem(key, value);
  return value;
}

async function createStorage(
  { scenario, storage: mode }: LaunchOptions,
  device: Device,
): Promise<KeyValueStorage> {
  const storage = Platform.OS === 'web' ? await createIndexedDbStorage() : asyncKeyValueStorage;
  if (scenario && (await storage.listKeys(TASK_KEY_PREFIX)).length === 0) {
    const tasks =
      scenario === 'demo'
        ? createDemoTasks(device.getNowMs(), device.getRegion().timeZone)
        : generateTasks({ taskCount: LARGE_TASK_COUNT, seed: 1, nowMs: device.getNowMs() });
    await storage.writeEntries(encodeStoredData({ tasks }));
  }
  if (mode === 'available') return storage;

  return createFailingStorage(mode, await storage.readEntries(STATE_KEY_PREFIX));
}

export async function createDevServices(options: LaunchOptions): Promise<DevServices> {
  const isBrowser = Platform.OS === 'web';
  const files = new HttpFiles(
    isBrowser ? location.origin : `http://${Constants.expoConfig?.hostUri}`,
  );
  const deviceId = await getOrCreateStoredId('dev/device-id');
  const accountId = await getOrCreateStoredId('dev/account-id', options.account);
  const notifier = new FakeNotifier({
    permission: options.permission ?? (options.scenario && 'granted'),
  });
  if (options.notifier === 'failing') notifier.failingMethods.add('scheduleReminder');
  const device = createDevDevice(notifier);

  return {
    device,
    logger: consoleLogger,
    notifier,
    storage: await createStorage(options, device),
    cloudSync:
      options.cloud === 'none'
        ? null
        : createFakeCloudSync({
            files,
            accountId,
            deviceId,
            mode: options.cloud,
            pollIntervalMs: CLOUD_POLL_INTERVAL_MS,
          }),
    widgetHost: new FileWidgetHost(files, `widgets/${deviceId}.json`),
    fileTransfer: isBrowser
      ? createBrowserFileTransfer({ canSave: options.cloud === 'none' })
      : createExpoFileTransfer(consoleLogger),
  };
}
