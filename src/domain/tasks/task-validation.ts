/** Each `validate` function returns a message for the user, or null when the input is valid. */
import {
  MAX_DETAIL_LABEL_LENGTH,
  MAX_DETAIL_VALUE_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_TITLE_LENGTH,
} from '../limits';
import { formatInteger } from '../text/number-format';
import { countCodePoints, isBlank, normalizeLine } from '../text/strings';
import type { Detail, TaskFields } from '../types';

export function validateLength(text: string, maxLength: number, fieldName: string): string | null {
  const length = countCodePoints(text.trim());
  if (length <= maxLength) return null;
  return `Shorten the ${fieldName}: ${formatInteger(length)} of ${formatInteger(maxLength)} characters.`;
}

export function validateTitle(title: string): string | null {
  const normalizedTitle = normalizeLine(title);
  if (isBlank(normalizedTitle)) return 'Enter a title.';
  return validateLength(normalizedTitle, MAX_TITLE_LENGTH, 'title');
}

export function validateNotes(notes: string): string | null {
  return validateLength(notes, MAX_NOTES_LENGTH, 'notes');
}

export function validateDetail({ label, value }: Detail): string | null {
  return (
    validateLength(normalizeLine(label), MAX_DETAIL_LABEL_LENGTH, 'label') ??
    validateLength(value, MAX_DETAIL_VALUE_LENGTH, 'value')
  );
}

/** Trims every text and drops detail pairs with both fields empty. It never cuts text. */
export function normalizeTaskFields(fields: TaskFields): TaskFields {
  return {
    title: normalizeLine(fields.title),
    deadlineUtc: fields.deadlineUtc,
    timeZone: fields.timeZone,
    notes: fields.notes.trim(),
    details: fields.details
      .map(({ label, value }) => ({ label: normalizeLine(label), value: value.trim() }))
      .filter(({ label, value }) => label !== '' || value !== ''),
    reminders: fields.reminders
      .map(({ offsetMinutes, presetId }) => ({ offsetMinutes, presetId }))
      .sort((left, right) => right.offsetMinutes - left.offsetMinutes),
  };
}
