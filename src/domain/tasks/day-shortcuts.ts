import { isPastDeadline } from '../time/countdown';
import { getWeekdayName } from '../time/date-format';
import { getZonedDate, resolveWallClock } from '../time/time-zone';
import {
  addDays,
  DEFAULT_DEADLINE_TIME,
  END_OF_DAY_TIME,
  getWeekdayIndex,
  joinWallClock,
} from '../time/wall-clock';
import { ANYWHERE_ON_EARTH_ZONE } from '../zones/zone-ids';

export interface DayShortcut {
  readonly label: string;
  readonly wallClock: string;
}

const MONDAY_INDEX = 1;
const FRIDAY_INDEX = 5;

/** Returns tomorrow at the default time. */
export function getDefaultWallClock(nowMs: number, timeZone: string): string {
  return joinWallClock(addDays(getZonedDate(nowMs, timeZone), 1), DEFAULT_DEADLINE_TIME);
}

/** Returns 17:00, or the end of the day in AoE and once 17:00 has passed today. */
export function getDefaultTime(date: string | null, timeZone: string, nowMs: number): string {
  if (timeZone === ANYWHERE_ON_EARTH_ZONE) return END_OF_DAY_TIME;
  if (date !== getZonedDate(nowMs, timeZone)) return DEFAULT_DEADLINE_TIME;
  const { deadlineUtc } = resolveWallClock(joinWallClock(date, DEFAULT_DEADLINE_TIME), timeZone);
  return isPastDeadline(deadlineUtc, nowMs) ? END_OF_DAY_TIME : DEFAULT_DEADLINE_TIME;
}

function countDaysUntilWeekday(date: string, weekdayIndex: number): number {
  return (weekdayIndex - getWeekdayIndex(date) + 7) % 7;
}

/**
 * Returns Today, Tomorrow, Friday and In a week, at `time` in `timeZone`. Today takes the end of
 * the day once `time` has passed, and Monday replaces a Friday that is today or tomorrow.
 */
export function listDayShortcuts(time: string, timeZone: string, nowMs: number): DayShortcut[] {
  const today = getZonedDate(nowMs, timeZone);
  const { deadlineUtc } = resolveWallClock(joinWallClock(today, time), timeZone);
  const todayTime = isPastDeadline(deadlineUtc, nowMs) ? END_OF_DAY_TIME : time;

  const weekdayIndex = countDaysUntilWeekday(today, FRIDAY_INDEX) > 1 ? FRIDAY_INDEX : MONDAY_INDEX;
  const weekdayDate = addDays(today, countDaysUntilWeekday(today, weekdayIndex));

  return [
    { label: 'Today', wallClock: joinWallClock(today, todayTime) },
    { label: 'Tomorrow', wallClock: joinWallClock(addDays(today, 1), time) },
    { label: getWeekdayName(weekdayDate), wallClock: joinWallClock(weekdayDate, time) },
    { label: 'In a week', wallClock: joinWallClock(addDays(today, 7), time) },
  ];
}
