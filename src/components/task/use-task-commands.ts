import { useMemo } from 'react';

import { formatWallClock } from '@/domain/time/date-format';
import { getWallClock } from '@/domain/time/time-zone';
import type { Task } from '@/domain/types';
import { type Runtime, useRuntime } from '@/hooks/use-runtime';
import { selectDisplayContext, selectTask } from '@/store/selectors';

import { showToast } from '../overlay/show-toast';

/** Task actions with the toast that reports each one and offers Undo. */
export interface TaskCommands {
  completeTask(task: Task): void;
  reopenTask(task: Task): void;
  deleteTask(task: Task): void;
  moveDeadline(task: Task, deadlineUtc: string, toastTitle: string): void;
  /** The `show` functions report a change that has already been made. */
  showAddedToast(task: Task): void;
  showCompletedToast(task: Task): void;
  showMovedToast(task: Task, previousDeadlineUtc: string, toastTitle: string): void;
}

function createTaskCommands({ store, device }: Runtime): TaskCommands {
  const { actions } = store;

  function formatDeviceTime(instantUtc: string): string {
    const context = selectDisplayContext(store.getState(), device.getNowMs());
    return formatWallClock(getWallClock(instantUtc, context.region.timeZone), context);
  }

  function showCompletedToast(task: Task): void {
    showToast({
      title: 'Marked done',
      message: task.title,
      onUndo: () => actions.reopenTask(task.id),
    });
  }

  function showMovedToast(task: Task, previousDeadlineUtc: string, toastTitle: string): void {
    showToast({
      title: toastTitle,
      message: `Now due ${formatDeviceTime(task.deadlineUtc)}`,
      onUndo: () => actions.updateTask(task.id, { deadlineUtc: previousDeadlineUtc }),
    });
  }

  return {
    completeTask(task) {
      actions.completeTask(task.id);
      showCompletedToast(task);
    },
    reopenTask(task) {
      actions.reopenTask(task.id);
      showToast({
        title: 'Reopened',
        message: task.title,
        onUndo: () => actions.completeTask(task.id, task.completedAt ?? undefined),
      });
    },
    deleteTask(task) {
      actions.deleteTask(task.id);
      showToast({
        title: 'Deleted',
        message: task.title,
        onUndo: () => actions.undeleteTask(task.id),
      });
    },
    moveDeadline(task, deadlineUtc, toastTitle) {
      // A sync may have changed the task since its sheet opened.
      const currentTask = selectTask(store.getState(), task.id);
      if (!currentTask) return;
      actions.updateTask(task.id, { deadlineUtc });
      showMovedToast({ ...currentTask, deadlineUtc }, currentTask.deadlineUtc, toastTitle);
    },
    showAddedToast(task) {
      showToast({ title: 'Deadline added', message: `Due ${formatDeviceTime(task.deadlineUtc)}` });
    },
    showCompletedToast,
    showMovedToast,
  };
}

export function useTaskCommands(): TaskCommands {
  const runtime = useRuntime();
  return useMemo(() => createTaskCommands(runtime), [runtime]);
}
