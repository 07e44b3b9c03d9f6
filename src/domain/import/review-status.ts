/** Compares review rows with the user's current tasks. Each row costs constant time. */
import type { ReviewRow } from './review-rows';
import { hasContent, isActiveRecord, isDeletedByUser } from '../records/deletion';
import { compareStrings } from '../text/strings';
import { isPastDeadline } from '../time/countdown';
import type { Task, TaskRecord } from '../types';

export type RowStatus = 'new' | 'moved' | 'uncertain' | 'past' | 'added' | 'deleted' | 'duplicate';

export interface TaskIndex {
  readonly recordsById: ReadonlyMap<string, TaskRecord>;
  /** The deadline and title of every task that is not deleted. */
  readonly contentKeys: ReadonlySet<string>;
}

export interface StatusContext {
  readonly taskIndex: TaskIndex;
  readonly nowMs: number;
}

const CALENDAR_STATUS_ORDER: readonly RowStatus[] = [
  'moved',
  'uncertain',
  'new',
  'deleted',
  'added',
  'past',
];

function getContentKey(title: string, deadlineUtc: string): string {
  return deadlineUtc + title.toLowerCase();
}

export function indexTasks(records: readonly TaskRecord[]): TaskIndex {
  const tasks = records.filter(isActiveRecord<Task>);
  return {
    recordsById: new Map(records.map((record) => [record.id, record])),
    contentKeys: new Set(tasks.map(({ title, deadlineUtc }) => getContentKey(title, deadlineUtc))),
  };
}

/** Returns what an earlier import of `row` left: a task, a deleted one or a tombstone. */
export function findImportedRecord(row: ReviewRow, taskIndex: TaskIndex): TaskRecord | undefined {
  return row.origin ? taskIndex.recordsById.get(row.origin.taskId) : undefined;
}

/** Returns the task, deleted or not, that takes only the deadline of `row` and keeps all else. */
export function findTaskToUpdate(row: ReviewRow, taskIndex: TaskIndex): Task | undefined {
  const record = row.origin?.kind === 'calendar' ? findImportedRecord(row, taskIndex) : undefined;
  return record && hasContent(record) ? record : undefined;
}

/** Returns the task whose calendar has moved it. A deadline that only the user shifted has not moved. */
export function findMovedTask(row: ReviewRow, taskIndex: TaskIndex): Task | undefined {
  const task = findTaskToUpdate(row, taskIndex);
  if (!task || task.deleted || task.importedDeadlineUtc === row.origin?.deadlineUtc)
    return undefined;
  return task.deadlineUtc === row.reading.deadlineUtc ? undefined : task;
}

function compareWithTasks(row: ReviewRow, taskIndex: TaskIndex): RowStatus {
  const record = findImportedRecord(row, taskIndex);
  if (record && isActiveRecord(record)) return findMovedTask(row, taskIndex) ? 'moved' : 'added';
  if (taskIndex.contentKeys.has(getContentKey(row.title, row.reading.deadlineUtc))) return 'added';
  if (record && isDeletedByUser(record)) return 'deleted';
  return row.isDuplicate ? 'duplicate' : 'new';
}

function isSelectedByDefault(status: RowStatus): boolean {
  return status === 'new' || status === 'moved';
}

export function getRowStatus(row: ReviewRow, { taskIndex, nowMs }: StatusContext): RowStatus {
  const status = compareWithTasks(row, taskIndex);
  if (!isSelectedByDefault(status)) return status;
  if (row.uncertaintyReason !== null) return 'uncertain';
  return isPastDeadline(row.reading.deadlineUtc, nowMs) ? 'past' : status;
}

export function isRowSelected(row: ReviewRow, statusContext: StatusContext): boolean {
  return row.selection ?? isSelectedByDefault(getRowStatus(row, statusContext));
}

/** Returns false for a row that "Select all" leaves out, because it would duplicate a task. */
export function isBulkSelectable(row: ReviewRow, statusContext: StatusContext): boolean {
  const status = getRowStatus(row, statusContext);
  return status !== 'added' && status !== 'duplicate';
}

/** A calendar has no meaningful order, so what needs a decision comes first, then by deadline. */
export function sortCalendarRows(
  rows: readonly ReviewRow[],
  statusContext: StatusContext,
): ReviewRow[] {
  return rows
    .map((row) => ({ row, rank: CALENDAR_STATUS_ORDER.indexOf(getRowStatus(row, statusContext)) }))
    .sort(
      (left, right) =>
        left.rank - right.rank ||
        compareStrings(left.row.reading.deadlineUtc, right.row.reading.deadlineUtc),
    )
    .map(({ row }) => row);
}
