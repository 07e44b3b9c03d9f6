/** Copies of data that could not be parsed, kept so that overwriting the original loses nothing. */
import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage, StorageEntry } from '@/services/key-value-storage';
import type { Logger } from '@/services/logger';

import type { AppState } from './app-state';

export const RECOVERY_KEY_PREFIX = 'dueline/recovery/';

export interface StorageServices {
  readonly storage: KeyValueStorage;
  readonly logger: Logger;
}

export interface RecoveryArchive {
  /** Stores a copy of `entry`, unless there is one already. */
  saveCopy(entry: StorageEntry): Promise<void>;
  /** Returns each copy under the key of its original, including those not yet written. */
  readCopies(): Promise<StorageEntry[]>;
  /** Removes every copy, and the skipped originals that are still in storage. */
  removeCopies(): Promise<void>;
}

/** `copyKey` is the prefix, a batch number, a slash and the key of the original. */
export function getSourceKey(copyKey: string): string {
  return copyKey.slice(RECOVERY_KEY_PREFIX.length).replace(/^\d+\//, '');
}

function getBatchNumber(copyKey: string): number {
  return parseInt(copyKey.slice(RECOVERY_KEY_PREFIX.length), 10);
}

/** A copy that cannot be read is left out, so that it blocks neither a launch nor an export. */
async function readStoredCopies({ storage, logger }: StorageServices): Promise<StorageEntry[]> {
  const copies = await storage.readEntries(RECOVERY_KEY_PREFIX, (key, cause) =>
    logger.logError(`Failed to read the recovery copy "${key}"`, cause),
  );
  return copies.map(([copyKey, value]) => [getSourceKey(copyKey), value]);
}

function excludeEntries(
  entries: readonly StorageEntry[],
  excludedEntries: readonly StorageEntry[],
): StorageEntry[] {
  const excludedTexts = new Set(excludedEntries.map((entry) => JSON.stringify(entry)));
  return entries.filter((entry) => !excludedTexts.has(JSON.stringify(entry)));
}

interface RecoveryPlan {
  /** The entries to write. */
  readonly newCopies: readonly StorageEntry[];
  /** The number of copies once `newCopies` are written. */
  readonly copyCount: number;
}

/** Plans a copy of each of `invalidEntries` that has none yet. */
export async function planCopies(
  services: StorageServices,
  invalidEntries: readonly StorageEntry[],
): Promise<RecoveryPlan> {
  const copyKeys = await services.storage.listKeys(RECOVERY_KEY_PREFIX);
  if (invalidEntries.length === 0) return { newCopies: [], copyCount: copyKeys.length };

  const batchNumber = Math.max(-1, ...copyKeys.map(getBatchNumber)) + 1;
  const newCopies = excludeEntries(invalidEntries, await readStoredCopies(services)).map(
    ([key, value]): StorageEntry => [`${RECOVERY_KEY_PREFIX}${batchNumber}/${key}`, value],
  );
  return { newCopies, copyCount: copyKeys.length + newCopies.length };
}

export function createRecoveryArchive({
  store,
  ...services
}: StorageServices & { readonly store: StoreApi<AppState> }): RecoveryArchive {
  const { storage } = services;
  return {
    async saveCopy(entry) {
      const { newCopies } = await planCopies(services, [entry]);
      if (newCopies.length === 0) return;
      await storage.writeEntries(newCopies);
      store.setState({ recoveryCopyCount: store.getState().recoveryCopyCount + 1 });
    },

    async readCopies() {
      const storedCopies = await readStoredCopies(services);
      return [...storedCopies, ...excludeEntries(store.getState().skippedEntries, storedCopies)];
    },

    async removeCopies() {
      await storage.removeEntries(await storage.listKeys(RECOVERY_KEY_PREFIX));
      // The repository discards the originals that leave `skippedEntries`.
      store.setState({ skippedEntries: [], recoveryCopyCount: 0 });
    },
  };
}
