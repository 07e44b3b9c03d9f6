/** Finds the reminders that fire next. It does no formatting and no zone lookup. */
import { formatReminderId, formatSnoozeId } from './notification';
import { findTaskWithDeadline } from './sorted-tasks';
import { countDueBefore } from '../tasks/task-order';
import { formatInstant, MINUTE_MS } from '../time/instant';
import type { Snooze, Task } from '../types';

export interface QueuedReminder {
  readonly id: string;
  readonly task: Task;
  readonly fireAtMs: number;
}

export interface QueueSources {
  /** Open tasks and projected occurrences, in deadline order. */
  readonly tasks: readonly Task[];
  readonly snoozes: readonly Snooze[];
}

function findMaxOffsetMs(tasks: readonly Task[]): number {
  let maxOffsetMinutes = 0;
  for (const { reminders } of tasks) {
    for (const { offsetMinutes } of reminders) {
      if (offsetMinutes > maxOffsetMinutes) maxOffsetMinutes = offsetMinutes;
    }
  }
  return maxOffsetMinutes * MINUTE_MS;
}

function listTaskReminders(
  tasks: readonly Task[],
  afterMs: number,
  minCount: number,
): QueuedReminder[] {
  // Only the editor rejects a repeated offset, so a merged or restored task can have one.
  const remindersById = new Map<string, QueuedReminder>();
  const upcomingTasks = tasks.slice(countDueBefore(tasks, formatInstant(afterMs)));
  const maxOffsetMs = findMaxOffsetMs(upcomingTasks);
  let cutoffMs = Infinity;
  for (const task of upcomingTasks) {
    const deadlineMs = Date.parse(task.deadlineUtc);
    if (deadlineMs - maxOffsetMs > cutoffMs) break;
    for (const { offsetMinutes } of task.reminders) {
      const fireAtMs = deadlineMs - offsetMinutes * MINUTE_MS;
      if (fireAtMs <= afterMs || fireAtMs > cutoffMs) continue;
      const id = formatReminderId(task.id, offsetMinutes);
      remindersById.set(id, { id, task, fireAtMs });
    }
    // Enough reminders fire by this deadline, so later tasks can only add ones that fire sooner.
    if (cutoffMs === Infinity && remindersById.size >= minCount) cutoffMs = deadlineMs;
  }
  return [...remindersById.values()];
}

function listSnoozedReminders({ tasks, snoozes }: QueueSources, afterMs: number): QueuedReminder[] {
  return snoozes.flatMap(({ taskId, deadlineUtc, fireAt }) => {
    const task = findTaskWithDeadline(tasks, taskId, deadlineUtc);
    const fireAtMs = Date.parse(fireAt);
    if (!task || fireAtMs <= afterMs) return [];
    // A reminder of the task that fires at the same instant has the same text.
    const offsetMinutes = (Date.parse(deadlineUtc) - fireAtMs) / MINUTE_MS;
    const isRedundant = task.reminders.some((reminder) => reminder.offsetMinutes === offsetMinutes);
    return isRedundant ? [] : [{ id: formatSnoozeId(taskId), task, fireAtMs }];
  });
}

/**
 * Returns reminders and snoozes that fire after `afterMs`, soonest first. The first `minCount`, and
 * all that fire together with one of those, are complete. Later ones may be missing.
 */
export function listNextReminders(
  sources: QueueSources,
  afterMs: number,
  minCount: number,
): QueuedReminder[] {
  return [
    ...listSnoozedReminders(sources, afterMs),
    ...listTaskReminders(sources.tasks, afterMs, minCount),
  ].sort((left, right) => left.fireAtMs - right.fireAtMs);
}
