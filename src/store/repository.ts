import type { RecoveryState, StoredState } from './app-state';
import { getSourceKey, planCopies, type StorageServices } from './recovery';
import {
  createStateDecoder,
  type DecodedState,
  encodeChanges,
  STATE_KEY_PREFIX,
  TASK_KEY_PREFIX,
} from './storage-format';

export interface Repository {
  readonly initialState: StoredState;
  readonly initialRecoveryState: RecoveryState;
  /**
   * Writes what changed since the last successful call, so the next call retries a failed one, and
   * discards each invalid value that has left `state.skippedEntries`. Resolves to the keys whose
   * invalid value it replaced. Calls must not overlap.
   */
  saveState(state: StoredState & Pick<RecoveryState, 'skippedEntries'>): Promise<Set<string>>;
}

export class UnreadableValuesError extends Error {
  readonly keys: readonly string[];

  constructor(keys: readonly string[], cause: unknown) {
    super(`The value of key "${keys[0]}" cannot be read (unreadable key count: ${keys.length})`, {
      cause,
    });
    this.keys = keys;
  }
}

/** An unreadable value of one of `discardedKeys` reads as empty, which is invalid for every key. */
async function readState(
  { storage }: StorageServices,
  discardedKeys: ReadonlySet<string>,
): Promise<DecodedState & { unreadableKeys: Set<string> }> {
  const decoder = createStateDecoder();
  const errorsByKey = new Map<string, unknown>();
  await storage.readEntries(
    STATE_KEY_PREFIX,
    (key, cause) => errorsByKey.set(key, cause),
    decoder.addEntries,
  );
  const keys = [...errorsByKey.keys()];
  const blockingKey = keys.find((key) => !discardedKeys.has(key));
  if (blockingKey) throw new UnreadableValuesError(keys, errorsByKey.get(blockingKey));
  decoder.addEntries(keys.map((key) => [key, '']));
  return { ...decoder.getDecodedState(), unreadableKeys: new Set(keys) };
}

/**
 * Reads the stored state. A value that cannot be read cannot be copied either, so it rejects with
 * `UnreadableValuesError` unless the user has agreed to lose it, by way of `discardedKeys`.
 */
export async function openRepository(
  services: StorageServices,
  discardedKeys: readonly string[] = [],
): Promise<Repository> {
  const { storage } = services;
  const {
    state: initialState,
    invalidEntries,
    unreadableKeys,
  } = await readState(services, new Set(discardedKeys));
  const skippedEntries = invalidEntries.filter(([key]) => !unreadableKeys.has(key));
  const { newCopies, copyCount } = await planCopies(services, skippedEntries);

  let pendingCopies = newCopies;
  let invalidKeys = invalidEntries.map(([key]) => key);
  let savedState = initialState;

  /** A task is removed. A collection may hold valid parts, so it is rewritten from `state`. */
  async function discardValues(keys: readonly string[], state: StoredState): Promise<void> {
    await storage.removeEntries(keys.filter((key) => key.startsWith(TASK_KEY_PREFIX)));
    const collections = encodeChanges({ ...state, taskRecords: [] });
    await storage.writeEntries(collections.filter(([key]) => keys.includes(key)));
  }

  return {
    initialState,
    initialRecoveryState: {
      skippedEntries,
      hasNewSkippedEntries: newCopies.length > 0,
      recoveryCopyCount: copyCount,
    },

    async saveState(state) {
      const skippedKeys = new Set(state.skippedEntries.map(([key]) => key));
      const copies = pendingCopies.filter(([copyKey]) => skippedKeys.has(getSourceKey(copyKey)));
      if (copies.length > 0) await storage.writeEntries(copies);
      pendingCopies = [];

      const keysToDiscard = invalidKeys.filter((key) => !skippedKeys.has(key));
      if (keysToDiscard.length > 0) await discardValues(keysToDiscard, state);

      const changedEntries = encodeChanges(state, savedState);
      if (changedEntries.length > 0) await storage.writeEntries(changedEntries);
      savedState = state;

      const replacedKeys = new Set(
        changedEntries.map(([key]) => key).filter((key) => skippedKeys.has(key)),
      );
      invalidKeys = invalidKeys.filter((key) => skippedKeys.has(key) && !replacedKeys.has(key));
      return replacedKeys;
    },
  };
}
