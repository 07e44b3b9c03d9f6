import { MAX_PRESET_COUNT, MAX_PRESET_LABEL_LENGTH, MAX_REMINDER_COUNT } from '../limits';
import { formatOffset } from './reminder-offset';
import { validateLength } from '../tasks/task-validation';
import { normalizeLine } from '../text/strings';
import type { ReminderFields, ReminderPreset } from '../types';

/** Returns the reminders of a new task: the first five distinct offsets among the defaults. */
export function getDefaultReminders(presets: readonly ReminderPreset[]): ReminderFields[] {
  return excludeRepeatedOffsets(presets.filter((preset) => preset.isDefault))
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ id, offsetMinutes }) => ({ offsetMinutes, presetId: id }));
}

/** Two devices can each add a preset with the same offset, and a merge keeps both. */
export function excludeRepeatedOffsets(presets: readonly ReminderPreset[]): ReminderPreset[] {
  return presets.filter((preset) => findPresetByOffset(presets, preset.offsetMinutes) === preset);
}

export function findPresetByOffset(
  presets: readonly ReminderPreset[],
  offsetMinutes: number,
): ReminderPreset | undefined {
  return presets.find((preset) => preset.offsetMinutes === offsetMinutes);
}

/** Returns `reminders` with a null `presetId` wherever the preset is not among `presets`. */
export function resolvePresetIds(
  reminders: readonly ReminderFields[],
  presets: readonly ReminderPreset[],
): ReminderFields[] {
  return reminders.map(({ offsetMinutes, presetId }) => ({
    offsetMinutes,
    presetId: presets.some(({ id }) => id === presetId) ? presetId : null,
  }));
}

/** Returns the preset's offset in words, unless its label already says that. */
export function getOffsetCaption({ label, offsetMinutes }: ReminderPreset): string | undefined {
  const offset = formatOffset(offsetMinutes);
  return label === offset ? undefined : offset;
}

export function validatePresetLabel(label: string): string | null {
  return validateLength(normalizeLine(label), MAX_PRESET_LABEL_LENGTH, 'name');
}

/** Names that differ only in case count as the same. */
export function validateUniqueLabel(
  label: string,
  otherPresets: readonly ReminderPreset[],
): string | null {
  const getKey = (text: string): string => normalizeLine(text).normalize().toLowerCase();
  const duplicate = otherPresets.find((preset) => getKey(preset.label) === getKey(label));
  return duplicate ? `You already have a preset named “${duplicate.label}”.` : null;
}

export function validatePresetOffset(
  offsetMinutes: number,
  presets: readonly ReminderPreset[],
): string | null {
  const duplicate = findPresetByOffset(presets, offsetMinutes);
  return duplicate ? `“${duplicate.label}” already reminds you at that time.` : null;
}

/** Returns why no further preset can be added, or null. */
export function validatePresetCapacity(presets: readonly ReminderPreset[]): string | null {
  return presets.length >= MAX_PRESET_COUNT
    ? `You can keep ${MAX_PRESET_COUNT} presets. Delete one to add another.`
    : null;
}

/** Returns why no further preset can be made a default, or null. */
export function validateDefaultCapacity(presets: readonly ReminderPreset[]): string | null {
  return presets.filter((preset) => preset.isDefault).length >= MAX_REMINDER_COUNT
    ? `You can have ${MAX_REMINDER_COUNT} default reminders. Turn one off to add another.`
    : null;
}
