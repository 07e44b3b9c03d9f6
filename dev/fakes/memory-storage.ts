import type {
  KeyValueStorage,
  StorageEntry,
  UnreadableValueHandler,
} from '@/services/key-value-storage';

/** In-memory storage whose reads and writes fail on demand. */
export class MemoryStorage implements KeyValueStorage {
  readonly values: Map<string, string>;
  /** Every key written, in order. */
  readonly writtenKeys: string[] = [];
  /** The value of each of these keys fails to read until it is written or removed. */
  readonly unreadableKeys = new Set<string>();
  shouldFailReads = false;
  shouldFailWrites = false;

  constructor(entries: readonly StorageEntry[] = []) {
    this.values = new Map(entries);
  }

  async listKeys(keyPrefix: string): Promise<string[]> {
    return this.findEntries(keyPrefix).map(([key]) => key);
  }

  async readEntries(
    keyPrefix: string,
    onUnreadable?: UnreadableValueHandler,
    onBatch?: (entries: readonly StorageEntry[]) => void,
  ): Promise<StorageEntry[]> {
    const entries = this.findEntries(keyPrefix).filter(([key]) => {
      if (!this.unreadableKeys.has(key)) return true;
      const error = new Error(`Simulated read failure for key "${key}"`);
      if (!onUnreadable) throw error;
      onUnreadable(key, error);
      return false;
    });
    onBatch?.(entries);
    return entries;
  }

  async writeEntries(entries: readonly StorageEntry[]): Promise<void> {
    if (this.shouldFailWrites)
      throw new Error(`Simulated write failure for ${entries.length} entries`);
    for (const [key, value] of entries) {
      this.values.set(key, value);
      this.unreadableKeys.delete(key);
      this.writtenKeys.push(key);
    }
  }

  async removeEntries(keys: readonly string[]): Promise<void> {
    if (this.shouldFailWrites) throw new Error(`Simulated removal failure for ${keys.length} keys`);
    for (const key of keys) {
      this.values.delete(key);
      this.unreadableKeys.delete(key);
    }
  }

  private findEntries(keyPrefix: string): StorageEntry[] {
    if (this.shouldFailReads)
      throw new Error(`Simulated read failure for keyPrefix "${keyPrefix}"`);
    return [...this.values].filter(([key]) => key.startsWith(keyPrefix));
  }
}
