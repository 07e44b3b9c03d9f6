/** Copies of data that could not be read, kept so that overwriting the original loses nothing. */
import type { KeyValueStorage, StorageEntry } from '@/services/key-value-storage';

export const RECOVERY_KEY_PREFIX = 'dueline/recovery/';

/** `copyKey` is the prefix, a batch number, a slash and the key of the original. */
function getSourceKey(copyKey: string): string {
  return copyKey.slice(RECOVERY_KEY_PREFIX.length).replace(/^\d+\//, '');
}

/**
 * Returns the recovery entries to write for those `invalidEntries` that have no copy yet. Rejects
 * when the existing copies cannot be read.
 */
export async function planRecoveryCopies(
  storage: KeyValueStorage,
  invalidEntries: readonly StorageEntry[],
): Promise<StorageEntry[]> {
  if (invalidEntries.length === 0) return [];
  const existingCopies = await storage.readEntries(RECOVERY_KEY_PREFIX);
  const copiedEntries = new Set(
    existingCopies.map(([copyKey, value]) => JSON.stringify([getSourceKey(copyKey), value])),
  );
  // Copies are never removed, so their count makes each batch's keys unique.
  const keyPrefix = `${RECOVERY_KEY_PREFIX}${existingCopies.length}/`;
  return invalidEntries
    .filter((entry) => !copiedEntries.has(JSON.stringify(entry)))
    .map(([key, value]) => [keyPrefix + key, value]);
}
