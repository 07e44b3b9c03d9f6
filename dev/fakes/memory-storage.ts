import type { KeyValueStorage, StorageEntry } from '@/services/key-value-storage';

/** In-memory storage whose reads and writes fail on demand. */
export class MemoryStorage implements KeyValueStorage {
  readonly values: Map<string, string>;
  /** Every key written, in order. */
  readonly writtenKeys: string[] = [];
  shouldFailReads = false;
  shouldFailWrites = false;

  constructor(entries: readonly StorageEntry[] = []) {
    this.values = new Map(entries);
  }

  async readEntries(keyPrefix: string): Promise<StorageEntry[]> {
    if (this.shouldFailReads)
      throw new Error(`Simulated read failure for keyPrefix "${keyPrefix}"`);
    return [...this.values].filter(([key]) => key.startsWith(keyPrefix));
  }

  async writeEntries(entries: readonly StorageEntry[]): Promise<void> {
    if (this.shouldFailWrites)
      throw new Error(`Simulated write failure for ${entries.length} entries`);
    for (const [key, value] of entries) {
      this.values.set(key, value);
      this.writtenKeys.push(key);
    }
  }
}
