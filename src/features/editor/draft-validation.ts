import {
  validateDetail,
  validateDetailCount,
  validateEndDate,
  validateNotes,
  validateTitle,
} from '@/domain/tasks/task-validation';

import { getEntryParts, getEntryRepeat } from './deadline-entry';
import type { EditorState, FieldKey } from './editor-store';
import { getDraftChanges, getSavedTitle } from './task-draft';

/** A shift may have moved a saved task past its last date, which is no error of this edit. */
export function selectEndDateError(state: EditorState): string | null {
  const { date } = getEntryParts(state.deadlineEntry);
  const endDate = getEntryRepeat(state.deadlineEntry)?.endDate;
  if (!date || !endDate) return null;
  const changes = getDraftChanges(state, state.baseDraft);
  return 'deadline' in changes || 'repeat' in changes ? validateEndDate(endDate, date) : null;
}

/** Returns the first invalid field in screen order. */
export function findInvalidField(state: EditorState): FieldKey | undefined {
  if (validateTitle(getSavedTitle(state)) !== null) return 'title';
  if (selectEndDateError(state) !== null) return 'endDate';
  if (validateNotes(state.notes) !== null) return 'notes';
  const invalidDetail = state.details.find((detail) => validateDetail(detail) !== null);
  if (invalidDetail) return invalidDetail.key;
  return validateDetailCount(state.details) === null ? undefined : 'details';
}
