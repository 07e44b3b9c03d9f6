export type StorageEntry = readonly [key: string, value: string];

/** Durable storage on the device. Every method rejects on failure. */
export interface KeyValueStorage {
  /** Returns every entry whose key starts with `keyPrefix`. */
  readEntries(keyPrefix: string): Promise<StorageEntry[]>;
  /** Not atomic: after a rejection, any subset of `entries` may have been written. */
  writeEntries(entries: readonly StorageEntry[]): Promise<void>;
}
