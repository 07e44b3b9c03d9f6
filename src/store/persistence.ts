import type { Device, Unsubscribe } from '@/services/device';
import type { Logger } from '@/services/logger';

import type { AppState } from './app-state';
import type { AppStore } from './app-store';
import type { Repository } from './repository';
import { createSerialJob } from './serial-job';

interface PersistenceOptions {
  readonly store: AppStore;
  readonly repository: Repository;
  readonly device: Device;
  readonly logger: Logger;
}

function hasStoredStateChanged(state: AppState, previousState: AppState): boolean {
  return (
    state.taskRecords !== previousState.taskRecords ||
    state.presetRecords !== previousState.presetRecords ||
    state.focus !== previousState.focus ||
    state.settings !== previousState.settings ||
    state.syncMetadata !== previousState.syncMetadata ||
    state.snoozes !== previousState.snoozes ||
    state.skippedEntries !== previousState.skippedEntries
  );
}

/**
 * Fills `store` from `repository`, then writes every change. A failed write keeps the in-memory
 * state, and is retried on the next change and when the app enters or leaves the foreground.
 */
export function startPersistence({
  store,
  repository,
  device,
  logger,
}: PersistenceOptions): Unsubscribe {
  /** The user's changes that no write has stored yet. */
  let pendingChangeCount = 0;

  function setUnsavedChangeCount(unsavedChangeCount: number): void {
    if (unsavedChangeCount !== store.getState().unsavedChangeCount)
      store.setState({ unsavedChangeCount });
  }

  function resolveSkippedEntries(replacedKeys: ReadonlySet<string>): void {
    if (replacedKeys.size === 0) return;
    const skippedEntries = store
      .getState()
      .skippedEntries.filter(([key]) => !replacedKeys.has(key));
    store.setState({ skippedEntries });
  }

  const { requestRun: requestSave } = createSerialJob(async () => {
    const attemptedChangeCount = pendingChangeCount;
    try {
      resolveSkippedEntries(await repository.saveState(store.getState()));
      pendingChangeCount -= attemptedChangeCount;
      setUnsavedChangeCount(0);
    } catch (error) {
      logger.logError('Failed to write the state to storage', error);
      setUnsavedChangeCount(attemptedChangeCount);
    }
  });

  const { initialState, initialRecoveryState } = repository;
  store.setState({ ...initialState, ...initialRecoveryState, loadStatus: 'ready' });
  // This writes new recovery copies and removes discarded values. On most launches it does nothing.
  void requestSave();

  const subscriptions = [
    store.subscribe((state, previousState) => {
      if (!hasStoredStateChanged(state, previousState)) return;
      if (state.userUpdateCount !== previousState.userUpdateCount) pendingChangeCount += 1;
      void requestSave();
    }),
    device.subscribeToForeground(requestSave),
    device.subscribeToBackground(requestSave),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
