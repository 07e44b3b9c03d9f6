import { formatInDeviceZone } from '@/domain/time/date-format';
import type { Task } from '@/domain/types';
import { type Runtime, useRuntime } from '@/hooks/use-runtime';
import {
  selectDeletedTask,
  selectDisplayContext,
  selectOpenTask,
  selectTask,
} from '@/store/selectors';

import { createStatusCommands, type StatusCommands } from './status-commands';
import { showTaskStateNotice } from './task-notices';
import { showToast } from '../overlay/show-toast';

/**
 * Task actions with the toast that reports each one and offers Undo. A command and its Undo both
 * read the current record, and show a notice when the task is gone.
 */
interface TaskCommands extends StatusCommands {
  deleteTask(taskId: string): void;
  /** Deletes one occurrence of a repeating task, after which the next one appears. */
  skipOccurrence(taskId: string): void;
  /** Deletes an occurrence and ends its series there. */
  stopRepeating(taskId: string): void;
  undeleteTask(taskId: string): void;
  /** Permanently removes a deleted task, which has no Undo. */
  purgeTask(taskId: string): void;
  moveDeadline(taskId: string, deadlineUtc: string, toastTitle: string): void;
  /** Focuses the task that a link or a notification names. Any other focus stays if it cannot. */
  focusLinkedTask(taskId: string): void;
  showAddedToast(taskId: string): void;
}

export function createTaskCommands(runtime: Pick<Runtime, 'store' | 'device'>): TaskCommands {
  const { store, device } = runtime;
  const { actions } = store;

  /** Returns what `selectRecord` finds, and shows a notice when it finds nothing. */
  function findTask(taskId: string, selectRecord = selectTask): Task | undefined {
    const task = selectRecord(store.getState(), taskId);
    if (!task) showTaskStateNotice(store.getState(), taskId);
    return task;
  }

  function findDeletedTask(taskId: string): Task | undefined {
    return findTask(taskId, (state) => selectDeletedTask(state, taskId));
  }

  function formatDueTime(instantUtc: string): string {
    return formatInDeviceZone(
      instantUtc,
      selectDisplayContext(store.getState(), device.getNowMs()),
    );
  }

  /** Runs `deleteRecord`, with an Undo that runs `restoreRecord` and then restores the focus. */
  function deleteWithUndo(
    taskId: string,
    toastTitle: string,
    deleteRecord = actions.deleteTask,
    restoreRecord = actions.undeleteTask,
  ): void {
    const task = findTask(taskId);
    if (!task) return;
    const { focus } = store.getState();
    deleteRecord(taskId);
    showToast({
      title: toastTitle,
      taskTitle: task.title,
      onUndo() {
        if (!findDeletedTask(taskId)) return;
        restoreRecord(taskId);
        if (focus.taskId === taskId) actions.restoreFocus(focus);
      },
    });
  }

  function undoMove(taskId: string, deadlineUtc: string, previousDeadlineUtc: string): void {
    const task = findTask(taskId);
    if (!task) return;
    if (task.deadlineUtc === deadlineUtc) return actions.moveDeadline(taskId, previousDeadlineUtc);
    showToast({
      title: 'That deadline has changed again',
      taskTitle: task.title,
      message: `Still due ${formatDueTime(task.deadlineUtc)}`,
    });
  }

  return {
    ...createStatusCommands(runtime),
    deleteTask: (taskId) => deleteWithUndo(taskId, 'Deleted'),
    skipOccurrence: (taskId) => deleteWithUndo(taskId, 'Skipped this one'),

    stopRepeating(taskId) {
      const { taskRecords } = store.getState();
      deleteWithUndo(taskId, 'Stopped repeating', actions.stopRepeating, () =>
        actions.resumeRepeating(taskId, taskRecords),
      );
    },

    undeleteTask(taskId) {
      const task = findDeletedTask(taskId);
      if (!task) return;
      actions.undeleteTask(taskId);
      showToast({
        title: 'Restored',
        taskTitle: task.title,
        onUndo: () => actions.deleteTask(taskId),
      });
    },

    purgeTask(taskId) {
      if (findDeletedTask(taskId)) actions.purgeTask(taskId);
    },

    moveDeadline(taskId, deadlineUtc, toastTitle) {
      const task = findTask(taskId, selectOpenTask);
      if (!task) return;
      actions.moveDeadline(taskId, deadlineUtc);
      showToast({
        title: toastTitle,
        taskTitle: task.title,
        message: `Now due ${formatDueTime(deadlineUtc)}`,
        onUndo: () => undoMove(taskId, deadlineUtc, task.deadlineUtc),
      });
    },

    focusLinkedTask(taskId) {
      actions.ensureOccurrence(taskId);
      if (findTask(taskId, selectOpenTask)) actions.focusTask(taskId);
    },

    showAddedToast(taskId) {
      const task = findTask(taskId);
      if (!task) return;
      showToast({
        title: 'Deadline added',
        taskTitle: task.title,
        message: `Due ${formatDueTime(task.deadlineUtc)}`,
      });
    },
  };
}

export function useTaskCommands(): TaskCommands {
  return createTaskCommands(useRuntime());
}
