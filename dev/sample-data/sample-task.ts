import { deleteRecord } from '@/domain/records/deletion';
import { mergeTasks } from '@/domain/records/merge';
import { createTaskRecord, editTask, type TaskChanges } from '@/domain/records/task-edits';
import { createRepeatRule } from '@/domain/repeat/repeat-rule';
import type { RepeatSchedule, Task } from '@/domain/types';

export interface SampleTaskFields extends Partial<Task> {
  readonly reminderOffsetsMinutes?: readonly number[];
  /** Makes the task the first occurrence of a series. */
  readonly repeatSchedule?: RepeatSchedule;
}

export type SampleTaskChanges = TaskChanges & { readonly deleted?: boolean };

/** Returns an open task with no notes, details or reminders, except as `fields` say. */
export function createSampleTask({
  reminderOffsetsMinutes = [],
  repeatSchedule,
  deleted,
  ...fields
}: SampleTaskFields & Pick<Task, 'id' | 'title' | 'deadlineUtc' | 'timeZone' | 'createdAt'>): Task {
  const nowMs = Date.parse(fields.updatedAt ?? fields.createdAt);
  const content = {
    notes: '',
    details: [],
    reminders: reminderOffsetsMinutes.map((offsetMinutes) => ({ offsetMinutes, presetId: null })),
    repeat: repeatSchedule
      ? { anchorIndex: 0, rule: createRepeatRule(fields, repeatSchedule) }
      : null,
    importedDeadlineUtc: null,
    ...fields,
  };
  const task = {
    ...createTaskRecord(fields.id, content, { writerId: 'sample', nowMs }),
    ...fields,
  };
  return deleted ? deleteRecord(task, nowMs) : task;
}

/** Returns `task` after another device has made `changes` at `nowMs`. */
export function editSampleTask(
  task: Task,
  { deleted, ...changes }: SampleTaskChanges,
  nowMs: number,
): Task {
  const editedTask = editTask(task, changes, { writerId: 'other-device', nowMs });
  return deleted ? deleteRecord(editedTask, nowMs) : editedTask;
}

/** Returns `task` with `lostText` as a conflict, which another device wrote at `writtenAtMs`. */
export function addSampleConflict(
  task: Task,
  lostText: Partial<Pick<Task, 'notes' | 'details'>>,
  writtenAtMs: number,
): Task {
  const createEdit = (changes: TaskChanges, writerId: string, nowMs: number): Task =>
    editTask({ ...task, notes: '', details: [] }, changes, { writerId, nowMs });
  const { notes, details } = task;
  const laterMs = Math.max(writtenAtMs, Date.parse(task.updatedAt)) + 2;
  return mergeTasks(
    createEdit({ notes, details }, 'this-device', laterMs),
    createEdit(lostText, 'other-device', writtenAtMs),
  );
}
