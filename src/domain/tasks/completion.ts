import { getCompletionUtc } from './task-order';
import { findPartitionIndex } from '../binary-search';
import { describeLargestUnit, formatLargestUnit, getRemainingMs } from '../time/countdown';
import { type FormatContext, formatDate, formatTime, getToday } from '../time/date-format';
import { DAY_MS, formatInstant } from '../time/instant';
import { getWallClock } from '../time/time-zone';
import { countDaysBetween, getDatePart, getTimePart } from '../time/wall-clock';
import type { Task } from '../types';

interface CompletionMargin {
  readonly isLate: boolean;
  /** "2d early", "1d late" or "On time". */
  readonly label: string;
  /** The label in words, for screen readers. */
  readonly description: string;
}

export function getCompletionMargin(doneTask: Task): CompletionMargin {
  const marginMs = getRemainingMs(doneTask.deadlineUtc, Date.parse(getCompletionUtc(doneTask)));
  if (marginMs === 0) return { isLate: false, label: 'On time', description: 'on time' };
  const suffix = marginMs < 0 ? 'late' : 'early';
  return {
    isLate: marginMs < 0,
    label: `${formatLargestUnit(Math.abs(marginMs))} ${suffix}`,
    description: `${describeLargestUnit(Math.abs(marginMs))} ${suffix}`,
  };
}

/** Returns "Done 09:42" for today and yesterday, whose group names the day, or "Done Fri 8 Jan". */
export function formatCompletion(doneTask: Task, formatContext: FormatContext): string {
  const wallClock = getWallClock(getCompletionUtc(doneTask), formatContext.region.timeZone);
  const date = getDatePart(wallClock);
  return countDaysBetween(date, getToday(formatContext)) <= 1
    ? `Done ${formatTime(getTimePart(wallClock), formatContext.region)}`
    : `Done ${formatDate(date, formatContext)}`;
}

/** Counts the tasks completed within `hideDoneAfterDays`. When that is null, none is archived. */
export function countUnarchivedTasks(
  tasksByLatestCompletion: readonly Task[],
  hideDoneAfterDays: number | null,
  nowMs: number,
): number {
  if (hideDoneAfterDays === null) return tasksByLatestCompletion.length;
  const cutoffUtc = formatInstant(nowMs - hideDoneAfterDays * DAY_MS);
  return findPartitionIndex(tasksByLatestCompletion, (task) => getCompletionUtc(task) >= cutoffUtc);
}
