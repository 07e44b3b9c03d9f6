import type { Device, Unsubscribe } from '@/services/device';

import type { AppState } from './app-state';
import type { AppStore } from './app-store';
import type { Repository } from './repository';
import { createSerialJob } from './serial-job';

function hasStoredStateChanged(state: AppState, previousState: AppState): boolean {
  return (
    state.taskRecords !== previousState.taskRecords ||
    state.presetRecords !== previousState.presetRecords ||
    state.focus !== previousState.focus ||
    state.settings !== previousState.settings ||
    state.syncMetadata !== previousState.syncMetadata ||
    state.snoozes !== previousState.snoozes
  );
}

/**
 * Fills `store` from `repository`, then writes every change. A failed write keeps the in-memory
 * state and is retried on the next change and on foreground.
 */
export function startPersistence(
  store: AppStore,
  repository: Repository,
  device: Device,
): Unsubscribe {
  const { requestRun: requestSave } = createSerialJob(async () => {
    try {
      await repository.saveState(store.getState());
      if (store.getState().writeFailureCount > 0) store.setState({ writeFailureCount: 0 });
    } catch {
      store.setState({ writeFailureCount: store.getState().writeFailureCount + 1 });
    }
  });

  store.setState({ ...repository.initialState, loadStatus: 'ready' });
  if (repository.initialState.hasNewSkippedRecords) void requestSave();

  const unsubscribeFromStore = store.subscribe((state, previousState) => {
    if (hasStoredStateChanged(state, previousState)) void requestSave();
  });
  const unsubscribeFromForeground = device.subscribeToForeground(requestSave);

  return () => {
    unsubscribeFromStore();
    unsubscribeFromForeground();
  };
}
