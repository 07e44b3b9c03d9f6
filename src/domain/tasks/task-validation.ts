/** Each `validate` function returns a message for the user, or null when the input is valid. */
import {
  MAX_DETAIL_COUNT,
  MAX_DETAIL_LABEL_LENGTH,
  MAX_DETAIL_VALUE_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_TITLE_LENGTH,
} from '../limits';
import { formatInteger } from '../text/number-format';
import { countCodePoints, isBlank, normalizeLine } from '../text/strings';
import type { Detail } from '../types';
import { normalizeDetails } from './task-normalization';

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

/** Adding the details of a conflict can exceed the limit. Empty pairs are not saved or counted. */
export function validateDetailCount(details: readonly Detail[]): string | null {
  const excessCount = normalizeDetails(details).length - MAX_DETAIL_COUNT;
  if (excessCount <= 0) return null;
  return `A task can have ${MAX_DETAIL_COUNT} details. Remove ${excessCount} to save.`;
}

export function validateEndDate(endDate: string, deadlineDate: string): string | null {
  return endDate < deadlineDate ? 'Choose a last date on or after the deadline.' : null;
}
