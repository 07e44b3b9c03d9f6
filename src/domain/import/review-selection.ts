/** What "Add" does with the ticked rows. */
import type { ReviewRow } from './review-rows';
import {
  findImportedRecord,
  findTaskToUpdate,
  isRowSelected,
  type StatusContext,
  type TaskIndex,
} from './review-status';
import { hasContent, isDeletedByUser } from '../records/deletion';
import { normalizeTaskText, sortReminders } from '../tasks/task-normalization';
import type { ReminderFields, TaskFields } from '../types';

export interface ImportedTask {
  /** When null, the task gets a random id. */
  readonly id: string | null;
  readonly fields: TaskFields;
  /** What the source says, before any edit on the review screen. */
  readonly importedDeadlineUtc: string | null;
}

export interface SelectionCounts {
  readonly addedCount: number;
  readonly updatedCount: number;
}

export function listSelectedRows(
  rows: readonly ReviewRow[],
  statusContext: StatusContext,
): ReviewRow[] {
  return rows.filter((row) => isRowSelected(row, statusContext));
}

export function countSelection(
  selectedRows: readonly ReviewRow[],
  taskIndex: TaskIndex,
): SelectionCounts {
  const updatedCount = selectedRows.filter(
    (row) => findTaskToUpdate(row, taskIndex)?.deleted === false,
  ).length;
  return { addedCount: selectedRows.length - updatedCount, updatedCount };
}

/**
 * Two lists can share a line, such as "Homework 1, 20 Jan". A pasted row that the user ticks again
 * is therefore a task of its own, and never overwrites the first.
 */
function getTaskId(row: ReviewRow, taskIndex: TaskIndex): string | null {
  if (row.origin?.kind === 'calendar') return row.origin.taskId;
  const record = findImportedRecord(row, taskIndex);
  const isIdTaken = row.isDuplicate || (record && (hasContent(record) || isDeletedByUser(record)));
  return isIdTaken ? null : (row.origin?.taskId ?? null);
}

export function buildImportedTask(
  row: ReviewRow,
  taskIndex: TaskIndex,
  reminders: readonly ReminderFields[],
): ImportedTask {
  const { origin, reading, repeat } = row;
  return {
    id: getTaskId(row, taskIndex),
    fields: {
      ...normalizeTaskText(row),
      deadlineUtc: reading.deadlineUtc,
      timeZone: reading.timeZone,
      reminders: sortReminders(reminders),
      repeat,
    },
    importedDeadlineUtc: origin?.kind === 'calendar' ? origin.deadlineUtc : null,
  };
}
