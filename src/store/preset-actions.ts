import { v4 as createUuid } from 'uuid';
import { shallow } from 'zustand/vanilla/shallow';

import { deleteRecord, isActiveRecord } from '@/domain/records/deletion';
import { createPresetRecord, editPreset } from '@/domain/records/preset-edits';
import { createStamp } from '@/domain/records/stamps';
import type { PresetFields, ReminderPreset } from '@/domain/types';

import type { ActionContext } from './app-state';
import { selectPresets } from './selectors';

/** Callers validate the fields and the preset count. */
export interface PresetActions {
  createPreset(fields: PresetFields): ReminderPreset;
  updatePreset(presetId: string, changes: Partial<PresetFields>): void;
  /** Leaves the reminders that were made from the preset, and rewrites no task. */
  deletePreset(presetId: string): void;
  reorderPresets(orderedPresetIds: readonly string[]): void;
}

export function createPresetActions({
  getState,
  setState,
  getNowMs,
}: ActionContext): PresetActions {
  /** `mapPreset` receives each active preset, and returns the same object to leave it unchanged. */
  function mapPresets(mapPreset: (preset: ReminderPreset) => ReminderPreset): void {
    const presetRecords = getState().presetRecords.map((record) =>
      isActiveRecord(record) ? mapPreset(record) : record,
    );
    if (!shallow(presetRecords, getState().presetRecords)) setState({ presetRecords });
  }

  return {
    createPreset(fields) {
      const sortOrder = (selectPresets(getState()).at(-1)?.sortOrder ?? -1) + 1;
      const values = { ...fields, id: createUuid(), sortOrder };
      const preset = createPresetRecord(values, createStamp('edited', getNowMs()));
      setState({ presetRecords: [...getState().presetRecords, preset] });
      return preset;
    },

    updatePreset(presetId, changes) {
      mapPresets((preset) =>
        preset.id === presetId ? editPreset(preset, changes, getNowMs()) : preset,
      );
    },

    deletePreset(presetId) {
      mapPresets((preset) => (preset.id === presetId ? deleteRecord(preset, getNowMs()) : preset));
    },

    reorderPresets(orderedPresetIds) {
      mapPresets((preset) => {
        const sortOrder = orderedPresetIds.indexOf(preset.id);
        return sortOrder === -1 ? preset : editPreset(preset, { sortOrder }, getNowMs());
      });
    },
  };
}
