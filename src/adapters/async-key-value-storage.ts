import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage, StorageEntry } from '@/services/key-value-storage';

export const asyncKeyValueStorage: KeyValueStorage = {
  async readEntries(keyPrefix) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    const pairs = await AsyncStorage.multiGet(keys);
    // iOS lists a key whose value file is missing. An empty value reports it as invalid.
    return pairs.map(([key, value]): StorageEntry => [key, value ?? '']);
  },

  async writeEntries(entries) {
    // multiSet throws on an empty array.
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
};
