/** A snooze stays stored after it fires, so that a replayed response can be recognized. */
import type { ReminderNotification } from './notification';
import { findTaskWithDeadline } from './sorted-tasks';
import { formatInstant, HOUR_MS } from '../time/instant';
import type { Snooze, Task } from '../types';

const SNOOZE_DURATION_MS = HOUR_MS;

/** Returns whether `notification`, or a later one of its task, has been snoozed. */
export function isSnoozed(notification: ReminderNotification, snoozes: readonly Snooze[]): boolean {
  return snoozes.some(
    ({ taskId, deadlineUtc, sourceFireAt }) =>
      taskId === notification.taskId &&
      deadlineUtc === notification.deadlineUtc &&
      Date.parse(sourceFireAt) >= notification.fireAtMs,
  );
}

/** Returns a snooze that fires in an hour, or at the deadline if that is ahead and sooner. */
export function createSnooze(task: Task, sourceFireAtMs: number, nowMs: number): Snooze {
  const deadlineMs = Date.parse(task.deadlineUtc);
  const fireAtMs = Math.min(nowMs + SNOOZE_DURATION_MS, deadlineMs > nowMs ? deadlineMs : Infinity);
  return {
    taskId: task.id,
    deadlineUtc: task.deadlineUtc,
    fireAt: formatInstant(fireAtMs),
    sourceFireAt: formatInstant(sourceFireAtMs),
  };
}

/** Returns the snoozes whose task is in `openTasks` and still has the same deadline. */
export function listValidSnoozes(snoozes: readonly Snooze[], openTasks: readonly Task[]): Snooze[] {
  return snoozes.filter(({ taskId, deadlineUtc }) =>
    findTaskWithDeadline(openTasks, taskId, deadlineUtc),
  );
}
