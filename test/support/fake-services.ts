import { Platform } from 'react-native';

import type { Region } from '@/domain/types';
import type { NotificationPermission } from '@/services/notifier';

import { createStorageFixture, NEW_YORK_REGION, type StoredData } from './fixtures';
import type { DevFiles } from '../../dev/fakes/dev-files';
import { type CloudMode, createFakeCloudSync } from '../../dev/fakes/fake-cloud-sync';
import { FakeDevice } from '../../dev/fakes/fake-device';
import { FakeFileTransfer } from '../../dev/fakes/fake-file-transfer';
import { FakeLogger } from '../../dev/fakes/fake-logger';
import { FakeNotifier } from '../../dev/fakes/fake-notifier';
import { FileWidgetHost } from '../../dev/fakes/file-widget-host';
import { MemoryFiles } from '../../dev/fakes/memory-files';

export interface ServiceOptions extends StoredData {
  region?: Partial<Region>;
  permission?: NotificationPermission;
  /** Defaults to `available` on iOS. Null, the default on Android, is no iCloud. */
  cloudMode?: CloudMode | null;
  /** Devices that share these files sync with each other. */
  files?: DevFiles;
  deviceId?: string;
}

export function createFakeServices(options: ServiceOptions = {}) {
  const {
    permission = 'granted',
    cloudMode = Platform.OS === 'ios' ? 'available' : null,
    files = new MemoryFiles(),
    deviceId = 'phone',
  } = options;
  return {
    device: new FakeDevice({ ...NEW_YORK_REGION, ...options.region }),
    logger: new FakeLogger(),
    storage: createStorageFixture(options),
    notifier: new FakeNotifier({ permission }),
    cloudSync:
      cloudMode && createFakeCloudSync({ files, accountId: 'account', deviceId, mode: cloudMode }),
    widgetHost: new FileWidgetHost(files, `widgets/${deviceId}.json`),
    fileTransfer: new FakeFileTransfer({ canSave: Platform.OS === 'android' }),
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
