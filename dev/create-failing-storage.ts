import type { StorageEntry } from '@/services/key-value-storage';
import { TASK_KEY_PREFIX } from '@/store/storage-format';

import { MemoryStorage } from './fakes/memory-storage';
import type { LaunchOptions } from './launch-options';

const UNREADABLE_KEY = `${TASK_KEY_PREFIX}unreadable`;

/** Returns an in-memory copy of `entries` that has the fault which `mode` names. */
export function createFailingStorage(
  mode: LaunchOptions['storage'],
  entries: readonly StorageEntry[],
): MemoryStorage {
  const storage = new MemoryStorage(entries);
  storage.shouldFailReads = mode === 'unreadable';
  storage.shouldFailWrites = mode === 'full';
  if (mode === 'partly-unreadable') {
    storage.values.set(UNREADABLE_KEY, '');
    storage.unreadableKeys.add(UNREADABLE_KEY);
  }
  if (mode === 'damaged') {
    storage.values.set(`${TASK_KEY_PREFIX}truncated`, '{"schemaVersion":2,"title":"Renew the lea');
    storage.values.set(`${TASK_KEY_PREFIX}newer`, '{"schemaVersion":99,"title":"Book the room"}');
  }
  return storage;
}
