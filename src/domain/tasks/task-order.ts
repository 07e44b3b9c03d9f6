import { findPartitionIndex } from '../binary-search';
import { compareStrings } from '../text/strings';
import { DAY_MS, formatInstant, MINUTE_MS, truncateToMinute } from '../time/instant';
import type { Task } from '../types';

export function compareByDeadline(left: Task, right: Task): number {
  return (
    compareStrings(left.deadlineUtc, right.deadlineUtc) ||
    compareStrings(left.createdAt, right.createdAt) ||
    compareStrings(left.id, right.id)
  );
}

export function countDueBefore(tasksByDeadline: readonly Task[], endUtc: string): number {
  return findPartitionIndex(tasksByDeadline, (task) => task.deadlineUtc < endUtc);
}

/** Counts the tasks with at most `remainingMs` left, in whole clock minutes like the countdown. */
export function countDueWithin(
  tasksByDeadline: readonly Task[],
  nowMs: number,
  remainingMs: number,
): number {
  const lastMinuteMs = truncateToMinute(truncateToMinute(nowMs) + remainingMs);
  return countDueBefore(tasksByDeadline, formatInstant(lastMinuteMs + MINUTE_MS));
}

/** The count is also the index of the next deadline. */
export function countOverdueTasks(tasksByDeadline: readonly Task[], nowMs: number): number {
  return countDueWithin(tasksByDeadline, nowMs, 0);
}

export function getCompletionUtc(doneTask: Task): string {
  return doneTask.completedAt ?? doneTask.updatedAt;
}

export function compareByLatestCompletion(left: Task, right: Task): number {
  return (
    compareStrings(getCompletionUtc(right), getCompletionUtc(left)) ||
    compareStrings(left.id, right.id)
  );
}

/**
 * Returns `itemsByDeadline` with those more than 24 hours overdue moved to the end, so that they
 * never hide the next deadline.
 */
export function orderByNearest<Item extends Pick<Task, 'deadlineUtc'>>(
  itemsByDeadline: readonly Item[],
  nowMs: number,
): readonly Item[] {
  const cutoffUtc = formatInstant(truncateToMinute(nowMs) - DAY_MS);
  const splitIndex = itemsByDeadline.findIndex((item) => item.deadlineUtc >= cutoffUtc);
  if (splitIndex <= 0) return itemsByDeadline;
  return [...itemsByDeadline.slice(splitIndex), ...itemsByDeadline.slice(0, splitIndex)];
}
