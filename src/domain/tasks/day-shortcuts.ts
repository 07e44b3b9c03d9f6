import { isPastDeadline } from '../time/countdown';
import { getWeekdayName } from '../time/date-format';
import { getZonedDate, resolveWallClock } from '../time/time-zone';
import {
  addDays,
  DEFAULT_DEADLINE_TIME,
  END_OF_DAY_TIME,
  findWeekdayFrom,
  joinWallClock,
  WEEKDAY_INDEXES,
} from '../time/wall-clock';
import { ANYWHERE_ON_EARTH_ZONE } from '../zones/zone-ids';

interface DayShortcut {
  readonly label: string;
  readonly date: string;
  /** When null, the default time applies. */
  readonly time: string | null;
}

function hasPassed(date: string, time: string, timeZone: string, nowMs: number): boolean {
  return isPastDeadline(resolveWallClock(joinWallClock(date, time), timeZone).deadlineUtc, nowMs);
}

/** Returns 17:00, or the end of the day in AoE and once 17:00 has passed today. */
export function getDefaultTime(date: string | null, timeZone: string, nowMs: number): string {
  if (timeZone === ANYWHERE_ON_EARTH_ZONE) return END_OF_DAY_TIME;
  if (date !== getZonedDate(nowMs, timeZone)) return DEFAULT_DEADLINE_TIME;
  return hasPassed(date, DEFAULT_DEADLINE_TIME, timeZone, nowMs)
    ? END_OF_DAY_TIME
    : DEFAULT_DEADLINE_TIME;
}

/**
 * Returns Today, Tomorrow, Friday and In a week in `timeZone`. Each keeps `time`, except Today once
 * it has passed. Monday replaces a Friday that is today or tomorrow.
 */
export function listDayShortcuts(
  time: string | null,
  timeZone: string,
  nowMs: number,
): DayShortcut[] {
  const today = getZonedDate(nowMs, timeZone);
  const hasTimePassed = time !== null && hasPassed(today, time, timeZone, nowMs);
  const friday = findWeekdayFrom(today, WEEKDAY_INDEXES.friday);
  const weekdayDate =
    friday > addDays(today, 1) ? friday : findWeekdayFrom(today, WEEKDAY_INDEXES.monday);

  return [
    { label: 'Today', date: today, time: hasTimePassed ? null : time },
    { label: 'Tomorrow', date: addDays(today, 1), time },
    { label: getWeekdayName(weekdayDate), date: weekdayDate, time },
    { label: 'In a week', date: addDays(today, 7), time },
  ];
}
