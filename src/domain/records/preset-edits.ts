import { editFields, PRESET_FIELDS } from './stamped-fields';
import { getStampInstant, NO_STAMP } from './stamps';
import type { PresetFields, ReminderPreset } from '../types';

type PresetValues = PresetFields & Pick<ReminderPreset, 'sortOrder'>;

export function createPresetStamps(stamp: number): ReminderPreset['stamps'] {
  return {
    deleted: NO_STAMP,
    undeleted: stamp,
    label: stamp,
    offsetMinutes: stamp,
    sortOrder: stamp,
    isDefault: stamp,
  };
}

export function createPresetRecord(
  { id, label, offsetMinutes, sortOrder, isDefault }: PresetValues & { readonly id: string },
  stamp: number,
): ReminderPreset {
  return {
    id,
    updatedAt: getStampInstant(stamp),
    deleted: false,
    label,
    offsetMinutes,
    sortOrder,
    isDefault,
    stamps: createPresetStamps(stamp),
  };
}

/** Returns `preset` itself when `changes` alters nothing. */
export function editPreset(
  preset: ReminderPreset,
  changes: Partial<PresetValues>,
  nowMs: number,
): ReminderPreset {
  return editFields(preset, changes, PRESET_FIELDS, nowMs);
}
