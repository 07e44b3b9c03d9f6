import { shallow } from 'zustand/vanilla/shallow';

import type { Region, Settings, Snooze, SyncMetadata } from '@/domain/types';

import type { ActionContext } from './app-state';

/** No action notifies subscribers when no value changed. */
export interface PreferenceActions {
  updateSettings(changes: Partial<Settings>): void;
  updateSyncMetadata(changes: Partial<SyncMetadata>): void;
  setSnoozes(snoozes: readonly Snooze[]): void;
  setRegion(region: Region): void;
}

export function createPreferenceActions({ getState, setState }: ActionContext): PreferenceActions {
  return {
    updateSettings(changes) {
      const settings = { ...getState().settings, ...changes };
      if (!shallow(settings, getState().settings)) setState({ settings });
    },

    updateSyncMetadata(changes) {
      const syncMetadata = { ...getState().syncMetadata, ...changes };
      if (!shallow(syncMetadata, getState().syncMetadata)) setState({ syncMetadata });
    },

    setSnoozes(snoozes) {
      if (!shallow(snoozes, getState().snoozes)) setState({ snoozes });
    },

    setRegion(region) {
      if (!shallow(region, getState().region)) setState({ region });
    },
  };
}
