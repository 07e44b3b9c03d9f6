import { MAX_SCALE_MS } from './bar-scale';
import { countDueBefore, countDueWithin, countOverdueTasks } from './task-order';
import { getRemainingMs, getUrgency, type Urgency } from '../time/countdown';
import { type FormatContext, getToday } from '../time/date-format';
import { getDayStartUtc } from '../time/time-zone';
import { addDays } from '../time/wall-clock';
import type { Task } from '../types';

/** The count of columns in the length of the scale. */
export const RULER_COLUMN_COUNT = 30;
export const MAX_DOTS_PER_COLUMN = 3;

export interface RulerDot {
  /** On the 30-day scale, the part of a day that ends the scale is one further column. */
  readonly columnIndex: number;
  /** Index 0 is the lowest dot of a column. */
  readonly stackIndex: number;
  readonly urgency: Urgency;
  /** Whether the dot also stands for later tasks of its column. */
  readonly hasMore: boolean;
}

/** Returns, for each column, the index after its last task. */
function listColumnEndIndices(
  tasks: readonly Task[],
  scaleMs: number,
  formatContext: FormatContext,
): number[] {
  const { nowMs, region } = formatContext;
  const columnNumbers = Array.from({ length: RULER_COLUMN_COUNT }, (_, index) => index + 1);
  if (scaleMs < MAX_SCALE_MS) {
    return columnNumbers.map((columnNumber) =>
      countDueWithin(tasks, nowMs, (scaleMs * columnNumber) / RULER_COLUMN_COUNT),
    );
  }

  const today = getToday(formatContext);
  const scaleEndIndex = countDueWithin(tasks, nowMs, scaleMs);
  const dayEndIndices = columnNumbers.map((dayCount) =>
    countDueBefore(tasks, getDayStartUtc(addDays(today, dayCount), region.timeZone)),
  );
  return [...dayEndIndices.map((index) => Math.min(index, scaleEndIndex)), scaleEndIndex];
}

/**
 * Returns the dots of the `tasks`, in deadline order, that are due within `scaleMs`. They stack by
 * calendar day on the 30-day scale, and by thirtieths of a shorter one.
 */
export function listRulerDots(
  tasks: readonly Task[],
  scaleMs: number,
  formatContext: FormatContext,
): RulerDot[] {
  const { nowMs } = formatContext;
  const overdueCount = countOverdueTasks(tasks, nowMs);
  const endIndices = listColumnEndIndices(tasks, scaleMs, formatContext);

  return endIndices.flatMap((endIndex, columnIndex) => {
    const startIndex = endIndices[columnIndex - 1] ?? overdueCount;
    const taskCount = endIndex - startIndex;
    const stackedTasks = tasks.slice(
      startIndex,
      startIndex + Math.min(taskCount, MAX_DOTS_PER_COLUMN),
    );
    return stackedTasks.map((task, stackIndex) => ({
      columnIndex,
      stackIndex,
      urgency: getUrgency(getRemainingMs(task.deadlineUtc, nowMs)),
      hasMore: stackIndex === MAX_DOTS_PER_COLUMN - 1 && taskCount > MAX_DOTS_PER_COLUMN,
    }));
  });
}
