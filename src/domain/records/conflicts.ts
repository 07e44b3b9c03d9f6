/** The text that lost a merge, as the user sees and resolves it. */
import { findMissingDetails, findMissingNotes } from './missing-text';
import { stampEdit } from './stamped-fields';
import { getStampInstant } from './stamps';
import { formatWriteId, type TextHistory, type TextWrite } from './text-history';
import type { Detail, Task } from '../types';

export interface Conflict<Value> {
  /** Unique within a task. */
  readonly id: string;
  readonly writtenAt: string;
  readonly isFromBackup: boolean;
  /** The part of the losing value that the task's value lacks. It is never empty. */
  readonly missingValue: Value;
}

/** A restore adds its conflicts under a writer id with this prefix. */
export const BACKUP_WRITER_PREFIX = 'backup-';

type TextFieldName = 'notes' | 'details';

function getConflictId(fieldName: TextFieldName, { writeId }: TextWrite<unknown>): string {
  return `${fieldName}:${formatWriteId(writeId)}`;
}

function listConflicts<Value extends { readonly length: number }>(
  fieldName: TextFieldName,
  { conflicts }: TextHistory<Value>,
  findMissingValue: (value: Value) => Value,
): Conflict<Value>[] {
  return [...conflicts]
    .sort((left, right) => right.stamp - left.stamp)
    .map((write) => ({
      id: getConflictId(fieldName, write),
      writtenAt: getStampInstant(write.stamp),
      isFromBackup: write.writeId.writerId.startsWith(BACKUP_WRITER_PREFIX),
      missingValue: findMissingValue(write.value),
    }))
    .filter(({ missingValue }) => missingValue.length > 0);
}

/** Returns the conflicts in the notes, latest first. */
export function listNotesConflicts(task: Task): Conflict<string>[] {
  return listConflicts('notes', task.notesHistory, (notes) => findMissingNotes(task.notes, notes));
}

/** Returns the conflicts in the details, latest first. */
export function listDetailsConflicts(task: Task): Conflict<readonly Detail[]>[] {
  return listConflicts('details', task.detailsHistory, (details) =>
    findMissingDetails(task.details, details),
  );
}

export function hasConflict(task: Task): boolean {
  return listNotesConflicts(task).length > 0 || listDetailsConflicts(task).length > 0;
}

/** Drops the text of the conflicts in `conflictIds`. The version vector keeps them from returning. */
export function resolveConflicts(task: Task, conflictIds: readonly string[], nowMs: number): Task {
  function removeConflicts<Value>(
    fieldName: TextFieldName,
    history: TextHistory<Value>,
  ): TextHistory<Value> {
    const conflicts = history.conflicts.filter(
      (write) => !conflictIds.includes(getConflictId(fieldName, write)),
    );
    return conflicts.length === history.conflicts.length ? history : { ...history, conflicts };
  }

  const notesHistory = removeConflicts('notes', task.notesHistory);
  const detailsHistory = removeConflicts('details', task.detailsHistory);
  if (notesHistory === task.notesHistory && detailsHistory === task.detailsHistory) return task;
  return stampEdit({ ...task, notesHistory, detailsHistory }, {}, nowMs);
}
