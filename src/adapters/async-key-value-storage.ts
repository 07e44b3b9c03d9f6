/**
 * On iOS, AsyncStorage lists its keys in a manifest, which it caches in memory. A value of up to
 * 1,024 characters is stored in the manifest, and a longer one in a file of its own.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage, StorageEntry } from '@/services/key-value-storage';

/** multiGet removes duplicate keys in quadratic time. */
const READ_BATCH_SIZE = 250;
/** A short value, so writing it makes iOS save the manifest. */
const MANIFEST_FLUSH_ENTRY: StorageEntry = ['dueline/manifest-flush', '1'];

const failedReadKeys = new Set<string>();
let hasWriteFailed = false;

/**
 * iOS drops a key from the cached manifest when its file cannot be read, so a retry would succeed
 * without that entry, and the next write would lose it. Only a relaunch reloads the manifest.
 */
async function listKeys(keyPrefix: string): Promise<string[]> {
  const keys = new Set(await AsyncStorage.getAllKeys());
  const droppedKey = [...failedReadKeys].find((key) => key.startsWith(keyPrefix) && !keys.has(key));
  if (droppedKey !== undefined) {
    throw new Error(`AsyncStorage dropped key "${droppedKey}" after a failed read`);
  }
  return [...keys].filter((key) => key.startsWith(keyPrefix));
}

async function readBatch(keys: readonly string[]): Promise<StorageEntry[]> {
  try {
    const pairs = await AsyncStorage.multiGet(keys);
    // Null without an error means that the file does not exist. An empty value reports the loss.
    return pairs.map(([key, value]): StorageEntry => [key, value ?? '']);
  } catch (error) {
    keys.forEach((key) => failedReadKeys.add(key));
    throw error;
  }
}

export const asyncKeyValueStorage: KeyValueStorage = {
  async readEntries(keyPrefix) {
    const keys = await listKeys(keyPrefix);
    const entries: StorageEntry[] = [];
    for (let startIndex = 0; startIndex < keys.length; startIndex += READ_BATCH_SIZE) {
      entries.push(...(await readBatch(keys.slice(startIndex, startIndex + READ_BATCH_SIZE))));
    }
    return entries;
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
  },
};
