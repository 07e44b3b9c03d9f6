/** The repeat that a phrase states, as far as a task can follow it. */
import { findMainDate, findPart, listDateParts, type Part } from './phrase';
import { listDates } from './resolve-date';
import type { Reading } from './resolve-phrase';
import { createDateContext, type ResolveContext } from './resolve-wall-clocks';
import { getDatePart, getDayOfMonth } from '../time/wall-clock';
import type { RepeatInterval, RepeatSchedule } from '../types';

const MONTHS_PER_YEAR = 12;
const MAX_DAY_OF_MONTH = 31;

/**
 * A monthly rule keeps the day of the month of `firstDate`, clamped to each month's end. It cannot
 * follow a weekday or a shifted day, and it follows the month's end only from a 31st.
 */
function canFollowDay(
  parts: readonly Part[],
  { unit, interval }: RepeatInterval,
  firstDate: string,
): boolean {
  if (unit === 'week') return true;
  if (findMainDate(parts)?.form === 'weekday') return false;
  if (interval === MONTHS_PER_YEAR) return true;
  if (findPart(parts, 'dayShift')) return false;
  const isMonthEnd = listDateParts(parts).some(
    ({ date }) => date.form === 'monthEnd' || date.form === 'namedMonthEnd',
  );
  return !isMonthEnd || getDayOfMonth(firstDate) === MAX_DAY_OF_MONTH;
}

/** Returns the repeat of a phrase whose first occurrence is `reading`. */
export function resolveRepeat(
  parts: readonly Part[],
  reading: Reading,
  resolveContext: ResolveContext,
): RepeatSchedule | null {
  const repeat = findPart(parts, 'repeat')?.repeat;
  const firstDate = getDatePart(reading.wallClock);
  if (!repeat || !canFollowDay(parts, repeat, firstDate)) return null;
  const end = findPart(parts, 'repeatEnd');
  const [endDate = null] = end
    ? listDates(end.date, createDateContext(parts, firstDate, resolveContext))
    : [];
  return { ...repeat, endDate: endDate !== null && endDate >= firstDate ? endDate : null };
}

/** Returns whether `parts` state a repeat, or a last date, that `schedule` lacks. */
export function isRepeatIncomplete(
  parts: readonly Part[],
  schedule: RepeatSchedule | null,
): boolean {
  if (!schedule) return findPart(parts, 'repeat') !== undefined;
  return schedule.endDate === null && findPart(parts, 'repeatEnd') !== undefined;
}
