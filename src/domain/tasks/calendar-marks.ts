import { getRemainingMs, getUrgency, type Urgency } from '../time/countdown';
import { getDayStartUtc } from '../time/time-zone';
import { addDays, countDaysBetween, getMonthStart, getWeekdayIndex } from '../time/wall-clock';
import type { Task } from '../types';
import { countDueBefore } from './task-order';

const DAYS_PER_WEEK = 7;

/** Returns the dates of each week that has a day in the month. `firstWeekday` is 0 for Sunday. */
export function listCalendarWeeks(monthStart: string, firstWeekday: number): string[][] {
  const leadingDayCount =
    (getWeekdayIndex(monthStart) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const gridStart = addDays(monthStart, -leadingDayCount);
  const dayCount = countDaysBetween(gridStart, getMonthStart(monthStart, 1));
  return Array.from({ length: Math.ceil(dayCount / DAYS_PER_WEEK) }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      addDays(gridStart, weekIndex * DAYS_PER_WEEK + dayIndex),
    ),
  );
}

/** Returns the urgency of the first deadline on each date of the month that has one. */
export function getCalendarMarks(
  tasksByDeadline: readonly Task[],
  monthStart: string,
  timeZone: string,
  nowMs: number,
): Map<string, Urgency> {
  const marks = new Map<string, Urgency>();
  const nextMonthStart = getMonthStart(monthStart, 1);
  for (let date = monthStart; date < nextMonthStart; date = addDays(date, 1)) {
    const task = tasksByDeadline[countDueBefore(tasksByDeadline, getDayStartUtc(date, timeZone))];
    if (task && task.deadlineUtc < getDayStartUtc(addDays(date, 1), timeZone)) {
      marks.set(date, getUrgency(getRemainingMs(task.deadlineUtc, nowMs)));
    }
  }
  return marks;
}
