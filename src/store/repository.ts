import type { KeyValueStorage } from '@/services/key-value-storage';

import type { AppState, StoredState } from './app-state';
import { planRecoveryCopies } from './recovery';
import { decodeState, encodeChanges, STATE_KEY_PREFIX } from './storage-format';

export interface Repository {
  readonly initialState: StoredState &
    Pick<AppState, 'skippedRecordCount' | 'hasNewSkippedRecords'>;
  /**
   * Writes what changed since the last successful call, so the next call retries a failed one.
   * Calls must not overlap.
   */
  saveState(state: StoredState): Promise<void>;
}

/** Reads the stored state. Rejects when storage cannot be read, so nothing can overwrite it. */
export async function openRepository(storage: KeyValueStorage): Promise<Repository> {
  const { state: loadedState, invalidEntries } = decodeState(
    await storage.readEntries(STATE_KEY_PREFIX),
  );
  let pendingRecoveryCopies = await planRecoveryCopies(storage, invalidEntries);
  let savedState = loadedState;

  return {
    initialState: {
      ...loadedState,
      skippedRecordCount: invalidEntries.length,
      hasNewSkippedRecords: pendingRecoveryCopies.length > 0,
    },

    async saveState(state) {
      if (pendingRecoveryCopies.length > 0) {
        await storage.writeEntries(pendingRecoveryCopies);
        pendingRecoveryCopies = [];
      }
      const entries = encodeChanges(state, savedState);
      if (entries.length > 0) await storage.writeEntries(entries);
      savedState = state;
    },
  };
}
