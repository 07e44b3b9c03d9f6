export type StorageEntry = readonly [key: string, value: string];

export type UnreadableValueHandler = (key: string, cause: unknown) => void;

/** Durable storage on the device. Every method rejects on failure. */
export interface KeyValueStorage {
  listKeys(keyPrefix: string): Promise<string[]>;
  /**
   * Returns every entry whose key starts with `keyPrefix`. A value that cannot be read rejects the
   * call, unless there is an `onUnreadable`, which then receives its key. `onBatch` receives
   * each entry of the result once, so that the caller can parse it while the rest are being read.
   */
  readEntries(
    keyPrefix: string,
    onUnreadable?: UnreadableValueHandler,
    onBatch?: (entries: readonly StorageEntry[]) => void,
  ): Promise<StorageEntry[]>;
  /** Not atomic: after a rejection, any subset of `entries` may have been written. */
  writeEntries(entries: readonly StorageEntry[]): Promise<void>;
  /** Not atomic either. A key that does not exist is ignored. */
  removeEntries(keys: readonly string[]): Promise<void>;
}
