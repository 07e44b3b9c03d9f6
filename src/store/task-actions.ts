import { v4 as createUuid } from 'uuid';

import { NO_FOCUS } from '@/domain/defaults';
import { editRecord } from '@/domain/records/record-versions';
import { formatInstant } from '@/domain/time/instant';
import type { Reminder, ReminderFields, Task, TaskFields } from '@/domain/types';

import type { ActionContext } from './app-state';
import { selectOpenTask, selectTask, selectValidFocus } from './selectors';

/** Callers validate the fields. An action on a task in the wrong state changes nothing. */
export interface TaskActions {
  createTask(fields: TaskFields): Task;
  /** Applies only `changes` to the current record, so other fields keep concurrent edits. */
  updateTask(taskId: string, changes: Partial<TaskFields>): void;
  /** `completedAt` defaults to now. */
  completeTask(taskId: string, completedAt?: string): void;
  reopenTask(taskId: string): void;
  deleteTask(taskId: string): void;
  undeleteTask(taskId: string): void;
  focusTask(taskId: string): void;
  clearFocus(): void;
}

/** Returns full reminders for `fieldsList`. An offset in `previousReminders` keeps its id. */
function buildReminders(
  taskId: string,
  fieldsList: readonly ReminderFields[],
  previousReminders: readonly Reminder[],
): Reminder[] {
  return fieldsList.map(({ offsetMinutes, presetId }) => {
    const previous = previousReminders.find((reminder) => reminder.offsetMinutes === offsetMinutes);
    return { id: previous?.id ?? createUuid(), taskId, offsetMinutes, presetId };
  });
}

export function createTaskActions({ getState, setState, getNowMs }: ActionContext): TaskActions {
  function editTask(task: Task, changes: Partial<Task>): void {
    const editedTask = editRecord(task, changes, getNowMs());
    const taskRecords = getState().taskRecords.map((record) =>
      record === task ? editedTask : record,
    );
    setState({ taskRecords, focus: selectValidFocus({ taskRecords, focus: getState().focus }) });
  }

  return {
    createTask(fields) {
      const id = createUuid();
      const nowUtc = formatInstant(getNowMs());
      const task: Task = {
        id,
        updatedAt: nowUtc,
        deleted: false,
        title: fields.title,
        deadlineUtc: fields.deadlineUtc,
        timeZone: fields.timeZone,
        notes: fields.notes,
        details: fields.details,
        reminders: buildReminders(id, fields.reminders, []),
        status: 'open',
        createdAt: nowUtc,
        completedAt: null,
      };
      setState({ taskRecords: [...getState().taskRecords, task] });
      return task;
    },

    updateTask(taskId, changes) {
      const task = selectTask(getState(), taskId);
      if (!task || Object.keys(changes).length === 0) return;
      const reminders = changes.reminders
        ? buildReminders(taskId, changes.reminders, task.reminders)
        : task.reminders;
      editTask(task, { ...changes, reminders });
    },

    completeTask(taskId, completedAt = formatInstant(getNowMs())) {
      const task = selectOpenTask(getState(), taskId);
      if (task) editTask(task, { status: 'done', completedAt });
    },

    reopenTask(taskId) {
      const task = selectTask(getState(), taskId);
      if (task?.status === 'done') editTask(task, { status: 'open', completedAt: null });
    },

    deleteTask(taskId) {
      const task = selectTask(getState(), taskId);
      if (task) editTask(task, { deleted: true });
    },

    undeleteTask(taskId) {
      const record = getState().taskRecords.find(({ id }) => id === taskId);
      if (record?.deleted && 'title' in record) editTask(record, { deleted: false });
    },

    focusTask(taskId) {
      if (getState().focus.taskId === taskId || !selectOpenTask(getState(), taskId)) return;
      setState({ focus: { taskId, startedAt: formatInstant(getNowMs()) } });
    },

    clearFocus() {
      setState({ focus: NO_FOCUS });
    },
  };
}
