import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, NO_FOCUS } from '@/domain/defaults';
import type { Device } from '@/services/device';

import type { ActionContext, AppState } from './app-state';
import { createPreferenceActions, type PreferenceActions } from './preference-actions';
import { createPresetActions, type PresetActions } from './preset-actions';
import { createRecordActions, type RecordActions } from './record-actions';
import { createTaskActions, type TaskActions } from './task-actions';

export type Actions = TaskActions & PresetActions & RecordActions & PreferenceActions;

export interface AppStore extends StoreApi<AppState> {
  readonly actions: Actions;
}

/** Returns a store in the `loading` state. `startPersistence` fills it. */
export function createAppStore(device: Device): AppStore {
  const store = createStore<AppState>(() => ({
    taskRecords: [],
    presetRecords: [],
    focus: NO_FOCUS,
    settings: DEFAULT_SETTINGS,
    loadStatus: 'loading',
    skippedRecordCount: 0,
    hasNewSkippedRecords: false,
    writeFailureCount: 0,
    region: device.getRegion(),
  }));
  const context: ActionContext = { ...store, getNowMs: () => device.getNowMs() };

  return {
    ...store,
    actions: {
      ...createTaskActions(context),
      ...createPresetActions(context),
      ...createRecordActions(context),
      ...createPreferenceActions(context),
    },
  };
}
