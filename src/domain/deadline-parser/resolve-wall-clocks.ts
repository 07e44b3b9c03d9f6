/** The wall clocks that a phrase can mean in one zone. */
import { type DateValue, findPart, listDateParts, type Part } from './phrase';
import { canMeanDay, type DateContext, listDates } from './resolve-date';
import { isAfterMidnight, listTimes } from './resolve-time';
import { getDefaultTime } from '../tasks/day-shortcuts';
import { formatInstant } from '../time/instant';
import { getWallClock } from '../time/time-zone';
import {
  addDays,
  DEFAULT_DEADLINE_TIME,
  getDatePart,
  getTimePart,
  joinWallClock,
} from '../time/wall-clock';

export interface ResolveContext extends Pick<DateContext, 'isMonthFirst' | 'dayOrderSource'> {
  readonly nowMs: number;
  /** The zone of a phrase that names none. */
  readonly timeZone: string;
  readonly uses24HourClock: boolean;
  /** When null, a date without a year is at most `RECENT_DAY_COUNT` days ago. */
  readonly earliestDate: string | null;
}

const RECENT_DAY_COUNT = 30;
const TODAY: DateValue = { form: 'relative', dayCount: 0, monthCount: 0 };

export function createDateContext(
  parts: readonly Part[],
  today: string,
  resolveContext: ResolveContext,
): DateContext {
  // A series starts with its next occurrence, never with a past one.
  const earliestDate = findPart(parts, 'repeat')
    ? today
    : (resolveContext.earliestDate ?? addDays(today, -RECENT_DAY_COUNT));
  return {
    today,
    earliestDate,
    isMonthFirst: resolveContext.isMonthFirst,
    dayOrderSource: resolveContext.dayOrderSource,
  };
}

/** A repeat with no day starts one interval from today. */
function getImpliedDate(parts: readonly Part[]): DateValue {
  const repeat = findPart(parts, 'repeat')?.repeat;
  if (!repeat) return TODAY;
  return repeat.unit === 'week'
    ? { form: 'relative', dayCount: repeat.interval * 7, monthCount: 0 }
    : { form: 'relative', dayCount: 0, monthCount: repeat.interval };
}

/** When the day is named twice and the two disagree, both are readings. */
function listDays(parts: readonly Part[], dateContext: DateContext): string[] {
  const [mainDate = getImpliedDate(parts), ...restatements] = listDateParts(parts).map(
    ({ date }) => date,
  );
  const days = listDates(mainDate, dateContext);
  const confirmedDays = days.filter((day) =>
    restatements.every((date) => canMeanDay(date, day, dateContext)),
  );
  const readings =
    confirmedDays.length > 0 || days.length === 0
      ? confirmedDays
      : [...days, ...restatements.flatMap((date) => listDates(date, dateContext))];
  return readings.map((day) => addDays(day, findPart(parts, 'dayShift')?.dayCount ?? 0));
}

/** True for "9am", "Tuesday" and "the 12th", which mean the next one once today's has passed. */
function isRecurring(parts: readonly Part[]): boolean {
  return listDateParts(parts).every(
    ({ date }) => date.form === 'weekday' || date.form === 'dayOfMonth',
  );
}

/** Returns the wall clocks that `parts` can mean in `timeZone`, best first. */
export function listWallClocks(
  parts: readonly Part[],
  timeZone: string,
  resolveContext: ResolveContext,
): string[] {
  const nowWallClock = getWallClock(formatInstant(resolveContext.nowMs), timeZone);
  const today = getDatePart(nowWallClock);
  const times = listTimes(parts, resolveContext.uses24HourClock);
  const days = listDays(parts, createDateContext(parts, today, resolveContext));
  const nextDay = isRecurring(parts)
    ? listDays(parts, createDateContext(parts, addDays(today, 1), resolveContext))[0]
    : undefined;

  if (times.length === 0) {
    // "Tuesday", typed on a Tuesday evening, may mean tonight or next week.
    const isLateToday = days[0] === today && getTimePart(nowWallClock) >= DEFAULT_DEADLINE_TIME;
    const laterDays = isLateToday && nextDay && findPart(parts, 'date') ? [nextDay] : [];
    return [...days, ...laterDays].map((day) =>
      joinWallClock(day, getDefaultTime(day, timeZone, resolveContext.nowMs)),
    );
  }
  return days.flatMap((day) =>
    times.flatMap((time) => {
      const wallClock = joinWallClock(day, time);
      if (isAfterMidnight(time, parts)) {
        // "Tonight at 2am", typed at 1am, may mean the night that is under way.
        const isStillAhead = day === today && wallClock > nowWallClock;
        return [...(isStillAhead ? [wallClock] : []), joinWallClock(addDays(day, 1), time)];
      }
      return [nextDay && wallClock <= nowWallClock ? joinWallClock(nextDay, time) : wallClock];
    }),
  );
}
