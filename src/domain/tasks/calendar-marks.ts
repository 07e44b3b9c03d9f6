import { getRemainingMs, getUrgency, type Urgency } from '../time/countdown';
import { getDayStartUtc } from '../time/time-zone';
import { addDays, getMonthStart } from '../time/wall-clock';
import type { Task } from '../types';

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
    const startUtc = getDayStartUtc(date, timeZone);
    const task = tasksByDeadline.find(({ deadlineUtc }) => deadlineUtc >= startUtc);
    if (task && task.deadlineUtc < getDayStartUtc(addDays(date, 1), timeZone)) {
      marks.set(date, getUrgency(getRemainingMs(task.deadlineUtc, nowMs)));
    }
  }
  return marks;
}
