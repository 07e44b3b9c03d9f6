import { findMissingDetails, findMissingNotes } from './missing-text';
import { editFields, TASK_FIELDS } from './stamped-fields';
import { createStamp, getStampInstant, NO_STAMP } from './stamps';
import { createHistory, GENERATED_HISTORY, recordWrite, type Writer } from './text-history';
import { getDetailsRegister, getNotesRegister } from './text-registers';
import { formatClampedInstant } from '../time/instant';
import type { Reminder, ReminderFields, Task } from '../types';

/** Who makes an edit, and when. */
export interface EditContext extends Writer {
  readonly nowMs: number;
}

/** The values that a new task starts with. */
export interface TaskContent extends Pick<
  Task,
  'title' | 'deadlineUtc' | 'timeZone' | 'notes' | 'details' | 'repeat' | 'importedDeadlineUtc'
> {
  readonly reminders: readonly ReminderFields[];
}

export type TaskChanges = Partial<TaskContent & Pick<Task, 'status' | 'completedAt'>>;

/** The notes and details that the user was shown before an edit. Each defaults to the task's. */
export type SeenText = Partial<Pick<Task, 'notes' | 'details'>>;

export function createTaskStamps(stamp: number): Task['stamps'] {
  return {
    deleted: NO_STAMP,
    undeleted: stamp,
    title: stamp,
    deadline: stamp,
    notes: stamp,
    details: stamp,
    reminders: stamp,
    repeat: stamp,
    status: stamp,
    importedDeadline: stamp,
  };
}

/** Returns full reminders for `fieldsList`. An offset in `previousReminders` keeps its id. */
function buildReminders(
  taskId: string,
  fieldsList: readonly ReminderFields[],
  previousReminders: readonly Reminder[],
): Reminder[] {
  return fieldsList.map(({ offsetMinutes, presetId }) => {
    const previous = previousReminders.find((reminder) => reminder.offsetMinutes === offsetMinutes);
    return { id: previous?.id ?? `${taskId}/${offsetMinutes}`, taskId, offsetMinutes, presetId };
  });
}

/** Returns an open task whose fields all have `stamp`, and whose text has no writer. */
export function buildTask(id: string, content: TaskContent, stamp: number): Task {
  return {
    id,
    updatedAt: getStampInstant(stamp),
    deleted: false,
    title: content.title,
    deadlineUtc: formatClampedInstant(Date.parse(content.deadlineUtc)),
    timeZone: content.timeZone,
    notes: content.notes,
    details: content.details,
    reminders: buildReminders(id, content.reminders, []),
    status: 'open',
    createdAt: getStampInstant(stamp),
    completedAt: null,
    repeat: content.repeat,
    importedDeadlineUtc: content.importedDeadlineUtc,
    stamps: createTaskStamps(stamp),
    notesHistory: GENERATED_HISTORY,
    detailsHistory: GENERATED_HISTORY,
  };
}

/** Returns a task that the user entered. */
export function createTaskRecord(
  id: string,
  content: TaskContent,
  { writerId, nowMs }: EditContext,
): Task {
  const history = createHistory({ writerId, sequence: 0 });
  const task = buildTask(id, content, createStamp('edited', nowMs));
  return { ...task, notesHistory: history, detailsHistory: history };
}

/**
 * Applies a user's edit, and returns `task` itself when `changes` alters nothing. Replaced text
 * that the user has not seen is kept as a conflict.
 */
export function editTask(
  task: Task,
  changes: TaskChanges,
  { nowMs, ...writer }: EditContext,
  { notes: seenNotes = task.notes, details: seenDetails = task.details }: SeenText = {},
): Task {
  const values = {
    ...changes,
    deadlineUtc: formatClampedInstant(Date.parse(changes.deadlineUtc ?? task.deadlineUtc)),
    reminders: changes.reminders
      ? buildReminders(task.id, changes.reminders, task.reminders)
      : task.reminders,
  };
  let editedTask = editFields(task, values, TASK_FIELDS, nowMs);

  if (editedTask.stamps.notes !== task.stamps.notes) {
    const notesHistory = recordWrite(
      getNotesRegister(task),
      writer,
      (notes) => findMissingNotes(seenNotes, notes) === '',
    );
    editedTask = { ...editedTask, notesHistory };
  }
  if (editedTask.stamps.details !== task.stamps.details) {
    const detailsHistory = recordWrite(
      getDetailsRegister(task),
      writer,
      (details) => findMissingDetails(seenDetails, details).length === 0,
    );
    editedTask = { ...editedTask, detailsHistory };
  }
  return editedTask;
}
