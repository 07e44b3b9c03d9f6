/** Brings a task's entered fields into the form in which they are saved. */
import { normalizeLine } from '../text/strings';
import type { Detail, ReminderFields, TaskFields } from '../types';

type TaskText = Pick<TaskFields, 'title' | 'notes' | 'details'>;

export function normalizeDetails(details: readonly Detail[]): Detail[] {
  return details
    .map(({ label, value }) => ({ label: normalizeLine(label), value: value.trim() }))
    .filter(({ label, value }) => label !== '' || value !== '');
}

/** Trims every text and drops detail pairs with both fields empty. It never cuts text. */
export function normalizeTaskText({ title, notes, details }: TaskText): TaskText {
  return { title: normalizeLine(title), notes: notes.trim(), details: normalizeDetails(details) };
}

/** Returns only the entered fields of `reminders`, largest offset first. */
export function sortReminders(reminders: readonly ReminderFields[]): ReminderFields[] {
  return reminders
    .map(({ offsetMinutes, presetId }) => ({ offsetMinutes, presetId }))
    .sort((left, right) => right.offsetMinutes - left.offsetMinutes);
}
