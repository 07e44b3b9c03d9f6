/**
 * On iOS, AsyncStorage lists its keys in a manifest, which it caches in memory. A value of up to
 * 1,024 characters is stored in the manifest, and a longer one in a file of its own. When that file
 * cannot be read, iOS drops the key from the cached manifest until the next launch.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';

import { splitIntoBatches } from '@/domain/batches';
import type {
  KeyValueStorage,
  StorageEntry,
  UnreadableValueHandler,
} from '@/services/key-value-storage';

/** multiGet removes duplicate keys in quadratic time. */
const READ_BATCH_SIZE = 250;
/** A short value, so writing it makes iOS save the manifest. */
const MANIFEST_FLUSH_ENTRY: StorageEntry = ['dueline/manifest-flush', '1'];

/** The error of each key whose latest read failed, so that a retry cannot mistake it for absent. */
const readErrorsByKey = new Map<string, unknown>();
let hasWriteFailed = false;

async function listKeys(keyPrefix: string): Promise<string[]> {
  const keys = new Set([...(await AsyncStorage.getAllKeys()), ...readErrorsByKey.keys()]);
  return [...keys].filter((key) => key.startsWith(keyPrefix));
}

/** Makes a native call of its own. AsyncStorage would join it to others, and fail them together. */
function requestValues(keys: readonly string[]): ReturnType<typeof AsyncStorage.multiGet> {
  const pairs = AsyncStorage.multiGet(keys);
  AsyncStorage.flushGetRequests();
  return pairs;
}

/** Reads `key` alone, after `earlierError` failed a read that included it. */
async function retryRead(key: string, earlierError: unknown): Promise<string> {
  const [pair] = await requestValues([key]);
  const value = pair?.[1] ?? null;
  if (value === null) throw earlierError;
  return value;
}

/** One unreadable value fails its whole batch, and the error does not always name its key. */
async function readSeparately(
  keys: readonly string[],
  batchError: unknown,
  onUnreadable: UnreadableValueHandler,
): Promise<StorageEntry[]> {
  const entries: StorageEntry[] = [];
  for (const key of keys) {
    try {
      entries.push([key, await retryRead(key, batchError)]);
      readErrorsByKey.delete(key);
    } catch (error) {
      readErrorsByKey.set(key, error);
      onUnreadable(key, error);
    }
  }
  return entries;
}

async function readBatch(
  keys: readonly string[],
  onUnreadable: UnreadableValueHandler,
): Promise<StorageEntry[]> {
  const failedKey = keys.find((key) => readErrorsByKey.has(key));
  if (failedKey) return readSeparately(keys, readErrorsByKey.get(failedKey), onUnreadable);
  try {
    const pairs = await requestValues(keys);
    // Null without an error means that the file does not exist. An empty value reports the loss.
    return pairs.map(([key, value]): StorageEntry => [key, value ?? '']);
  } catch (error) {
    return readSeparately(keys, error, onUnreadable);
  }
}

function throwCause(_key: string, cause: unknown): never {
  throw cause;
}

export const asyncKeyValueStorage: KeyValueStorage = {
  listKeys,

  async readEntries(keyPrefix, onUnreadable = throwCause, onBatch) {
    // The native module has every batch in its queue, so it never waits for `onBatch`.
    const batches = splitIntoBatches(await listKeys(keyPrefix), READ_BATCH_SIZE).map(
      async (keys) => {
        const entries = await readBatch(keys, onUnreadable);
        onBatch?.(entries);
        return entries;
      },
    );
    return (await Promise.all(batches)).flat();
  },

  async writeEntries(entries) {
    // multiSet throws on an empty array.
    if (entries.length === 0) return;
    try {
      // After iOS fails to save the manifest, a retry of long values succeeds without saving it.
      await AsyncStorage.multiSet(hasWriteFailed ? [...entries, MANIFEST_FLUSH_ENTRY] : entries);
    } catch (error) {
      hasWriteFailed = true;
      throw error;
    }
    entries.forEach(([key]) => readErrorsByKey.delete(key));
  },

  async removeEntries(keys) {
    // Android rejects an empty array.
    if (keys.length === 0) return;
    await AsyncStorage.multiRemove(keys);
    // iOS does not save the manifest on removing a key that it has already dropped from the cache.
    if (keys.some((key) => readErrorsByKey.has(key)))
      await AsyncStorage.multiSet([MANIFEST_FLUSH_ENTRY]);
    keys.forEach((key) => readErrorsByKey.delete(key));
  },
};
