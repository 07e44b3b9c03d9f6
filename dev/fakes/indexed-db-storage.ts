/**
 * The browser's stand-in for AsyncStorage, whose web version holds only 5 MB. The exported functions
 * that take a database use nothing from module scope, so Playwright can run them in a page.
 */
import type { KeyValueStorage, StorageEntry } from '@/services/key-value-storage';

/** The same as the AsyncStorage adapter's. */
const READ_BATCH_SIZE = 250;

interface StorageChanges {
  readonly entries?: readonly StorageEntry[];
  readonly removedKeys?: readonly string[];
}

export function openDatabase(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open('dueline');
    request.onupgradeneeded = () => request.result.createObjectStore('entries');
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Returns, in key order, at most `maxCount` of the entries that follow `afterKey`. */
export function readEntries(
  database: IDBDatabase,
  keyPrefix: string,
  afterKey?: string,
  maxCount?: number,
): Promise<StorageEntry[]> {
  return new Promise((resolve, reject) => {
    const keyRange = IDBKeyRange.bound(
      afterKey ?? keyPrefix,
      `${keyPrefix}\uffff`,
      afterKey !== undefined,
    );
    const request = database
      .transaction('entries')
      .objectStore('entries')
      .getAll(keyRange, maxCount);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

export function applyChanges(database: IDBDatabase, changes: StorageChanges): Promise<void> {
  return new Promise((resolve, reject) => {
    const transaction = database.transaction('entries', 'readwrite');
    const objectStore = transaction.objectStore('entries');
    changes.removedKeys?.forEach((key) => objectStore.delete(key));
    changes.entries?.forEach((entry) => objectStore.put(entry, entry[0]));
    transaction.oncomplete = () => resolve();
    transaction.onabort = () => reject(transaction.error);
    // An explicit commit finishes even when the page is reloaded straight away.
    transaction.commit();
  });
}

export async function createIndexedDbStorage(): Promise<KeyValueStorage> {
  const database = await openDatabase();
  return {
    listKeys: async (keyPrefix) => (await readEntries(database, keyPrefix)).map(([key]) => key),
    async readEntries(keyPrefix, _onUnreadable, onBatch) {
      let batch = await readEntries(database, keyPrefix, undefined, READ_BATCH_SIZE);
      const entries = [...batch];
      while (batch.length === READ_BATCH_SIZE) {
        const nextBatch = readEntries(database, keyPrefix, batch.at(-1)?.[0], READ_BATCH_SIZE);
        onBatch?.(batch);
        batch = await nextBatch;
        entries.push(...batch);
      }
      onBatch?.(batch);
      return entries;
    },
    writeEntries: (entries) => applyChanges(database, { entries }),
    removeEntries: (removedKeys) => applyChanges(database, { removedKeys }),
  };
}
