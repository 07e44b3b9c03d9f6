/**
 * The browser's stand-in for AsyncStorage, whose web version holds only 5 MB. The exported functions
 * that take a database use nothing from module scope, so Playwright can run them in a page.
 */
import { splitIntoBatches } from '@/domain/batches';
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

/** Returns the entries from `keyPrefix` to `lastKey`, in key order. */
export function readEntries(
  database: IDBDatabase,
  keyPrefix: string,
  lastKey = `${keyPrefix}\uffff`,
): Promise<StorageEntry[]> {
  return new Promise((resolve, reject) => {
    const keyRange = IDBKeyRange.bound(keyPrefix, lastKey);
    const request = database.transaction('entries').objectStore('entries').getAll(keyRange);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

function listKeys(database: IDBDatabase, keyPrefix: string): Promise<string[]> {
  return new Promise((resolve, reject) => {
    const keyRange = IDBKeyRange.bound(keyPrefix, `${keyPrefix}\uffff`);
    const request = database.transaction('entries').objectStore('entries').getAllKeys(keyRange);
    request.onsuccess = () => resolve(request.result as string[]);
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
    listKeys: (keyPrefix) => listKeys(database, keyPrefix),
    async readEntries(keyPrefix, _onUnreadable, onBatch) {
      const keyBatches = splitIntoBatches(await listKeys(database, keyPrefix), READ_BATCH_SIZE);
      const batches = keyBatches.map(async (keys) => {
        const entries = await readEntries(database, keys[0] ?? keyPrefix, keys.at(-1));
        onBatch?.(entries);
        return entries;
      });
      return (await Promise.all(batches)).flat();
    },
    writeEntries: (entries) => applyChanges(database, { entries }),
    removeEntries: (removedKeys) => applyChanges(database, { removedKeys }),
  };
}
