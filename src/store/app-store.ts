import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, INITIAL_SYNC_METADATA, NO_FOCUS } from '@/domain/defaults';
import type { Device } from '@/services/device';

import type { ActionContext, AppState } from './app-state';
import { createImportActions, type ImportActions } from './import-actions';
import { createPreferenceActions, type PreferenceActions } from './preference-actions';
import { createPresetActions, type PresetActions } from './preset-actions';
import { createRecordActions, type RecordActions } from './record-actions';
import { createRepeatActions, type RepeatActions } from './repeat-actions';
import { createTaskActions, type TaskActions } from './task-actions';

/** The last 12 digits of a version 4 UUID are all random. */
const WRITER_ID_LENGTH = 12;

export type Actions = TaskActions &
  RepeatActions &
  ImportActions &
  PresetActions &
  RecordActions &
  PreferenceActions;

export interface AppStore extends StoreApi<AppState> {
  readonly actions: Actions;
}

function createActions(actionContext: ActionContext): Actions {
  return {
    ...createTaskActions(actionContext),
    ...createRepeatActions(actionContext),
    ...createImportActions(actionContext),
    ...createPresetActions(actionContext),
    ...createRecordActions(actionContext),
    ...createPreferenceActions(actionContext),
  };
}

/** Returns a store in the `loading` state. `startPersistence` fills it. */
export function createAppStore(device: Device): AppStore {
  const store = createStore<AppState>(() => ({
    taskRecords: [],
    presetRecords: [],
    focus: NO_FOCUS,
    settings: DEFAULT_SETTINGS,
    syncMetadata: INITIAL_SYNC_METADATA,
    snoozes: [],
    loadStatus: 'loading',
    unreadableKeys: [],
    skippedEntries: [],
    hasNewSkippedEntries: false,
    recoveryCopyCount: 0,
    userUpdateCount: 0,
    unsavedChangeCount: 0,
    region: device.getRegion(),
  }));
  // A stored id could be cloned by a device backup or outlive a lost write, so each launch has its own.
  const writerId = createUuid().slice(-WRITER_ID_LENGTH);
  let editCount = 0;
  const actionContext: ActionContext = {
    ...store,
    getNowMs: () => device.getNowMs(),
    getEditContext: () => ({ writerId, minSequence: ++editCount, nowMs: device.getNowMs() }),
  };
  const automaticActions = createActions(actionContext);
  const userActions = createActions({
    ...actionContext,
    setState: (changes) =>
      store.setState({ ...changes, userUpdateCount: store.getState().userUpdateCount + 1 }),
  });

  return {
    ...store,
    actions: {
      ...userActions,
      // The app runs these by itself, so a failure to store their result is not the user's loss.
      mergeRecordSet: automaticActions.mergeRecordSet,
      expireDeletedRecords: automaticActions.expireDeletedRecords,
      ensureOccurrence: automaticActions.ensureOccurrence,
      reconcileAllSeries: automaticActions.reconcileAllSeries,
      updateSyncMetadata: automaticActions.updateSyncMetadata,
      setSnoozes: automaticActions.setSnoozes,
      setRegion: automaticActions.setRegion,
    },
  };
}
