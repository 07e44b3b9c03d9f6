import { createAppStore } from '@/store/app-store';
import { startPersistence } from '@/store/persistence';
import { openRepository } from '@/store/repository';

import { createStorageFixture, NEW_YORK_REGION, type StoredData } from './fixtures';
import { FakeDevice } from '../../dev/fakes/fake-device';
import { FakeLogger } from '../../dev/fakes/fake-logger';
import type { MemoryStorage } from '../../dev/fakes/memory-storage';

/** Returns a loaded store with persistence and no other subscriber. Pass `storage` to restart. */
export async function startStore(
  options: StoredData & { storage?: MemoryStorage; device?: FakeDevice } = {},
) {
  const storage = options.storage ?? createStorageFixture(options);
  const device = options.device ?? new FakeDevice(NEW_YORK_REGION);
  const store = createAppStore(device);
  const logger = new FakeLogger();
  const repository = await openRepository({ storage, logger });
  const stopPersistence = startPersistence({ store, repository, device, logger });
  return { store, storage, device, logger, stopPersistence };
}
