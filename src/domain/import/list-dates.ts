/** What the dates of a list say about each other: their order of day and month, and their years. */
import type { ParserSettings } from '../deadline-parser/parse-context';
import type { CalendarDate, NumericDate } from '../deadline-parser/phrase';
import { listDates } from '../deadline-parser/resolve-date';
import { getZonedDate } from '../time/time-zone';
import { addDays, addMonths, countDaysBetween } from '../time/wall-clock';

type AbsoluteDate = CalendarDate | NumericDate;

const MONTH_COUNT = 12;
const YEAR_DAY_COUNT = 365;
/** The list starts with its first row, unless another start is more compact by this many days. */
const ORDER_PREFERENCE_DAY_COUNT = 45;

function inferDayOrder(dates: readonly AbsoluteDate[], settings: ParserSettings): ParserSettings {
  const numericDates = dates.filter((date) => date.form === 'numeric');
  const hasDayFirst = numericDates.some(({ first }) => first > MONTH_COUNT);
  const hasMonthFirst = numericDates.some(({ second }) => second > MONTH_COUNT);
  if (hasDayFirst && hasMonthFirst) return { ...settings, dayOrderSource: 'conflict' };
  if (!hasDayFirst && !hasMonthFirst) return settings;
  return { ...settings, isMonthFirst: hasMonthFirst, dayOrderSource: 'text' };
}

/** Returns the start and length of the shortest period that holds one occurrence of each of `days`. */
function findCompactPeriod(
  days: readonly string[],
): { startDate: string; dayCount: number } | null {
  const sortedDays = [...new Set(days)].sort();
  const periods = sortedDays.map((startDate, index) => {
    const previousDay = sortedDays[index - 1];
    const endDate = previousDay
      ? addMonths(previousDay, MONTH_COUNT)
      : (sortedDays[sortedDays.length - 1] ?? startDate);
    const dayCount = countDaysBetween(startDate, endDate);
    return {
      startDate,
      dayCount,
      cost: dayCount - (startDate === days[0] ? ORDER_PREFERENCE_DAY_COUNT : 0),
    };
  });
  return periods.sort((left, right) => left.cost - right.cost)[0] ?? null;
}

/**
 * Returns the median of `statedDays`, or `today`. A past one may be a citation, as in "the ruling of
 * March 4, 2019", so those count only when most dates of the list state their year.
 */
function findReferenceDate(
  statedDays: readonly string[],
  yearlessCount: number,
  today: string,
): string {
  const isMostlyStated = statedDays.length > yearlessCount;
  const days = statedDays.filter((day) => isMostlyStated || day >= today).sort();
  return days[Math.floor(days.length / 2)] ?? today;
}

/** Returns the date from which the dates without a year are counted. */
function inferEarliestDate(
  dates: readonly AbsoluteDate[],
  settings: ParserSettings,
): string | null {
  const today = getZonedDate(settings.nowMs, settings.timeZone);
  const dateContext = { ...settings, today, earliestDate: today };
  const resolveDates = (hasYear: boolean): string[] =>
    dates
      .filter(({ year }) => (year !== null) === hasYear)
      .flatMap((date) => listDates(date, dateContext).slice(0, 1));

  // 29 February can lie beyond the coming twelve months, and would stretch the period.
  const nextYearDate = addMonths(today, MONTH_COUNT);
  const yearlessDays = resolveDates(false).filter((day) => day <= nextYearDate);
  const period = findCompactPeriod(yearlessDays);
  if (!period) return null;
  const referenceDate = findReferenceDate(resolveDates(true), yearlessDays.length, today);

  // The period moves by whole years until its middle is nearest to the reference date.
  const middleDate = addDays(period.startDate, Math.floor(period.dayCount / 2));
  const yearCount = Math.round(countDaysBetween(middleDate, referenceDate) / YEAR_DAY_COUNT);
  return addMonths(period.startDate, yearCount * MONTH_COUNT);
}

/** Returns `settings` as the list's `dates`, in their written order, refine them. */
export function inferListSettings(
  dates: readonly AbsoluteDate[],
  settings: ParserSettings,
): ParserSettings {
  const orderedSettings = inferDayOrder(dates, settings);
  return { ...orderedSettings, earliestDate: inferEarliestDate(dates, orderedSettings) };
}
