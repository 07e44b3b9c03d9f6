import { v4 as createUuid } from 'uuid';

import { compareValues } from '@/domain/records/compare-values';
import { resolveConflicts } from '@/domain/records/conflicts';
import { deleteRecord, removeContent, undeleteRecord } from '@/domain/records/deletion';
import {
  createTaskRecord,
  editTask,
  type SeenText,
  type TaskChanges,
} from '@/domain/records/task-edits';
import { getEditedRepeat, getInitialRepeat } from '@/domain/repeat/repeat-edits';
import { withdrawSuccessors } from '@/domain/repeat/series-updates';
import { formatInstant } from '@/domain/time/instant';
import type { FocusState, Task, TaskFields } from '@/domain/types';

import type { ActionContext } from './app-state';
import { commitTask } from './commit-tasks';
import { selectDeletedTask, selectOpenTask, selectTask } from './selectors';

/** Callers validate the fields. An action on a task in the wrong state changes nothing. */
export interface TaskActions {
  createTask(fields: TaskFields): Task;
  /**
   * Applies only `changes`, so other fields keep concurrent edits. A new deadline also moves the
   * later occurrences of a series. Replaced text that `seenText` lacks is kept as a conflict.
   */
  updateTask(taskId: string, changes: Partial<TaskFields>, seenText?: SeenText): void;
  /** Moves this task only, even when it repeats. */
  moveDeadline(taskId: string, deadlineUtc: string): void;
  resolveConflicts(taskId: string, conflictIds: readonly string[]): void;
  /** `completedAt` defaults to now. */
  completeTask(taskId: string, completedAt?: string): void;
  reopenTask(taskId: string): void;
  /** For a repeating task, this skips the occurrence. */
  deleteTask(taskId: string): void;
  undeleteTask(taskId: string): void;
  /** Permanently removes the text of a deleted task. */
  purgeTask(taskId: string): void;
  focusTask(taskId: string): void;
  /** Puts back an earlier `focus` with its start time, if its task is open. */
  restoreFocus(focus: FocusState): void;
}

export function createTaskActions(actionContext: ActionContext): TaskActions {
  const { getState, setState, getNowMs, getEditContext } = actionContext;

  function commitEdit(task: Task, changes: TaskChanges): void {
    commitTask(actionContext, editTask(task, changes, getEditContext()));
  }

  /** Stores `task` and starts its series afresh from it, which generates a successor if one is due. */
  function commitWithoutSuccessors(task: Task): void {
    commitTask(actionContext, task, withdrawSuccessors(getState().taskRecords, task, getNowMs()));
  }

  return {
    createTask(fields) {
      const content = { ...fields, repeat: getInitialRepeat(fields), importedDeadlineUtc: null };
      const task = createTaskRecord(createUuid(), content, getEditContext());
      commitTask(actionContext, task);
      return task;
    },

    updateTask(taskId, changes, seenText) {
      const task = selectTask(getState(), taskId);
      if (!task) return;
      const { taskRecords: records, region } = getState();
      const repeat = getEditedRepeat(task, changes, { records, deviceZone: region.timeZone });
      const editedTask = editTask(task, { ...changes, repeat }, getEditContext(), seenText);
      if (compareValues(repeat, task.repeat) !== 0) commitWithoutSuccessors(editedTask);
      else commitTask(actionContext, editedTask);
    },

    moveDeadline(taskId, deadlineUtc) {
      const task = selectTask(getState(), taskId);
      if (task) commitEdit(task, { deadlineUtc });
    },

    resolveConflicts(taskId, conflictIds) {
      const task = selectTask(getState(), taskId);
      if (task) commitTask(actionContext, resolveConflicts(task, conflictIds, getNowMs()));
    },

    completeTask(taskId, completedAt = formatInstant(getNowMs())) {
      const task = selectOpenTask(getState(), taskId);
      if (task) commitEdit(task, { status: 'done', completedAt });
    },

    reopenTask(taskId) {
      const task = selectTask(getState(), taskId);
      if (task?.status !== 'done') return;
      commitWithoutSuccessors(
        editTask(task, { status: 'open', completedAt: null }, getEditContext()),
      );
    },

    deleteTask(taskId) {
      const task = selectTask(getState(), taskId);
      if (task) commitTask(actionContext, deleteRecord(task, getNowMs()));
    },

    undeleteTask(taskId) {
      const task = selectDeletedTask(getState(), taskId);
      if (task) commitWithoutSuccessors(undeleteRecord(task, getNowMs()));
    },

    purgeTask(taskId) {
      const task = selectDeletedTask(getState(), taskId);
      if (task) commitTask(actionContext, removeContent(task));
    },

    focusTask(taskId) {
      if (getState().focus.taskId === taskId || !selectOpenTask(getState(), taskId)) return;
      setState({ focus: { taskId, startedAt: formatInstant(getNowMs()) } });
    },

    restoreFocus(focus) {
      if (selectOpenTask(getState(), focus.taskId)) setState({ focus });
    },
  };
}
