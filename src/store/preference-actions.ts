import { shallow } from 'zustand/vanilla/shallow';

import type { Region, Settings } from '@/domain/types';

import type { ActionContext } from './app-state';

/** Neither action notifies subscribers when no value changed. */
export interface PreferenceActions {
  updateSettings(changes: Partial<Settings>): void;
  setRegion(region: Region): void;
}

export function createPreferenceActions({ getState, setState }: ActionContext): PreferenceActions {
  return {
    updateSettings(changes) {
      const settings = { ...getState().settings, ...changes };
      if (!shallow(settings, getState().settings)) setState({ settings });
    },

    setRegion(region) {
      if (!shallow(region, getState().region)) setState({ region });
    },
  };
}
