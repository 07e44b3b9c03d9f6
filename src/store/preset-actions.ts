import { v4 as createUuid } from 'uuid';
import { shallow } from 'zustand/vanilla/shallow';

import { editRecord, isActiveRecord } from '@/domain/records/record-versions';
import { formatInstant } from '@/domain/time/instant';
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
  /**
   * Applies `getChanges` to each active preset. An unchanged preset keeps its `updatedAt`, or it
   * would override another device's edit.
   */
  function editPresets(
    getChanges: (preset: ReminderPreset) => Partial<ReminderPreset> | null,
  ): void {
    const presetRecords = getState().presetRecords.map((record) => {
      if (!isActiveRecord(record)) return record;
      const changes = getChanges(record);
      if (!changes || shallow(record, { ...record, ...changes })) return record;
      return editRecord(record, changes, getNowMs());
    });
    if (!shallow(presetRecords, getState().presetRecords)) setState({ presetRecords });
  }

  return {
    createPreset({ label, offsetMinutes, isDefault }) {
      const preset: ReminderPreset = {
        id: createUuid(),
        updatedAt: formatInstant(getNowMs()),
        deleted: false,
        label,
        offsetMinutes,
        sortOrder: (selectPresets(getState()).at(-1)?.sortOrder ?? -1) + 1,
        isDefault,
      };
      setState({ presetRecords: [...getState().presetRecords, preset] });
      return preset;
    },

    updatePreset(presetId, changes) {
      editPresets(({ id }) => (id === presetId ? changes : null));
    },

    deletePreset(presetId) {
      editPresets(({ id }) => (id === presetId ? { deleted: true } : null));
    },

    reorderPresets(orderedPresetIds) {
      editPresets((preset) => {
        const sortOrder = orderedPresetIds.indexOf(preset.id);
        return sortOrder === -1 ? null : { sortOrder };
      });
    },
  };
}
