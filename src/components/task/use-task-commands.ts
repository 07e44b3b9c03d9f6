import { useMemo } from 'react';

import { formatCount } from '@/domain/text/number-format';
import { formatWallClock } from '@/domain/time/date-format';
import { getWallClock } from '@/domain/time/time-zone';
import type { Task } from '@/domain/types';
import { type Runtime, useRuntime } from '@/hooks/use-runtime';
import { selectDisplayContext, selectTask } from '@/store/selectors';

import { showToast } from '../overlay/show-toast';

/** Task actions with the toast that reports each one and offers Undo. */
export interface TaskCommands {
  completeTasks(tasks: readonly Task[]): void;
  reopenTasks(tasks: readonly Task[]): void;
  deleteTask(task: Task): void;
  moveDeadline(task: Task, deadlineUtc: string, toastTitle: string): void;
  /** The `show` functions report a change that has already been made. */
  showAddedToast(task: Task): void;
  showCompletedToast(tasks: readonly Task[]): void;
  showMovedToast(task: Task, previousDeadlineUtc: string, toastTitle: string): void;
}

/** Returns the title of one task, or the count of several. */
function describeTasks(tasks: readonly Task[]): string | undefined {
  return tasks.length === 1 ? tasks[0]?.title : formatCount(tasks.length, 'task');
}

function createTaskCommands({ store, device }: Runtime): TaskCommands {
  const { actions } = store;

  function formatDeviceTime(instantUtc: string): string {
    const displayContext = selectDisplayContext(store.getState(), device.getNowMs());
    return formatWallClock(
      getWallClock(instantUtc, displayContext.region.timeZone),
      displayContext,
    );
  }

  function showCompletedToast(tasks: readonly Task[]): void {
    showToast({
      title: 'Marked done',
      message: describeTasks(tasks),
      onUndo: () => tasks.forEach(({ id }) => actions.reopenTask(id)),
    });
  }

  function showMovedToast(task: Task, previousDeadlineUtc: string, toastTitle: string): void {
    showToast({
      title: toastTitle,
      message: `Now due ${formatDeviceTime(task.deadlineUtc)}`,
      onUndo: () => actions.moveDeadline(task.id, previousDeadlineUtc),
    });
  }

  return {
    completeTasks(tasks) {
      tasks.forEach(({ id }) => actions.completeTask(id));
      showCompletedToast(tasks);
    },
    reopenTasks(tasks) {
      tasks.forEach(({ id }) => actions.reopenTask(id));
      showToast({
        title: 'Reopened',
        message: describeTasks(tasks),
        onUndo: () =>
          tasks.forEach(({ id, completedAt }) =>
            actions.completeTask(id, completedAt ?? undefined),
          ),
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
      actions.moveDeadline(task.id, deadlineUtc);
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
