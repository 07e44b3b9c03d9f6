/** The calendar days that a written date can mean. */
import type { DateValue, NumericDate, WeekdayDate } from './phrase';
import {
  addDays,
  addMonths,
  findWeekdayFrom,
  getDayOfMonth,
  getMonthStart,
  getWeekdayIndex,
  getYear,
  joinDate,
  WEEKDAY_INDEXES,
} from '../time/wall-clock';

export interface DateContext {
  readonly today: string;
  /** A date without a year is the first such date from this one on. */
  readonly earliestDate: string;
  readonly isMonthFirst: boolean;
  /** Where `isMonthFirst` comes from. It is `conflict` when the text uses both orders. */
  readonly dayOrderSource: 'device' | 'text' | 'conflict';
}

const LEAP_CYCLE_YEARS = [0, 1, 2, 3, 4];

function listCalendarDates(
  year: number | null,
  month: number,
  day: number,
  earliestDate: string,
): string[] {
  const years =
    year === null ? LEAP_CYCLE_YEARS.map((offset) => getYear(earliestDate) + offset) : [year];
  for (const candidateYear of years) {
    const date = joinDate(candidateYear, month, day);
    if (date && (year !== null || date >= earliestDate)) return [date];
  }
  return [];
}

function listNumericDates(
  { year, first, second, isDotted }: NumericDate,
  dateContext: DateContext,
): string[] {
  const monthFirstDates = listCalendarDates(year, first, second, dateContext.earliestDate);
  const dayFirstDates = listCalendarDates(year, second, first, dateContext.earliestDate);
  // Dotted dates come from countries that write the day first.
  if (isDotted && dateContext.isMonthFirst && dateContext.dayOrderSource === 'device')
    return [...dayFirstDates, ...monthFirstDates];
  const dates = dateContext.isMonthFirst
    ? [...monthFirstDates, ...dayFirstDates]
    : [...dayFirstDates, ...monthFirstDates];
  return dateContext.dayOrderSource === 'conflict' ? dates : dates.slice(0, 1);
}

function listWeekdayDates({ weekdayIndex, qualifier }: WeekdayDate, today: string): string[] {
  if (qualifier === 'none') return [findWeekdayFrom(today, weekdayIndex)];
  const nextMonday = addDays(findWeekdayFrom(today, WEEKDAY_INDEXES.sunday), 1);
  const dateInNextWeek = findWeekdayFrom(nextMonday, weekdayIndex);
  const tomorrow = addDays(today, 1);
  const comingDate = findWeekdayFrom(tomorrow, weekdayIndex);
  // On a Sunday, people disagree about which week has begun.
  if (nextMonday === tomorrow && weekdayIndex !== WEEKDAY_INDEXES.sunday)
    return [comingDate, addDays(comingDate, 7)];
  return qualifier === 'nextWeek' ? [dateInNextWeek] : [comingDate, dateInNextWeek];
}

function listDayOfMonthDates(day: number, today: string): string[] {
  return [0, 1, 2]
    .map((monthOffset) => addDays(getMonthStart(today, monthOffset), day - 1))
    .filter((date) => date >= today && getDayOfMonth(date) === day)
    .slice(0, 1);
}

function getMonthEnd(date: string, monthOffset = 0): string {
  return addDays(getMonthStart(date, monthOffset + 1), -1);
}

function listDatesWithDuplicates(date: DateValue, dateContext: DateContext): string[] {
  const { today, earliestDate } = dateContext;
  switch (date.form) {
    case 'calendar':
      return listCalendarDates(date.year, date.month, date.day, earliestDate);
    case 'numeric':
      return listNumericDates(date, dateContext);
    case 'weekday':
      return listWeekdayDates(date, today);
    case 'dayOfMonth':
      return listDayOfMonthDates(date.day, today);
    case 'relative':
      return [addDays(addMonths(today, date.monthCount), date.dayCount)];
    case 'monthEnd':
      return [getMonthEnd(today, date.monthCount)];
    case 'namedMonthEnd':
      return listCalendarDates(date.year, date.month, 1, getMonthStart(earliestDate)).map((start) =>
        getMonthEnd(start),
      );
    case 'weekEnd':
      return [
        findWeekdayFrom(today, WEEKDAY_INDEXES.friday),
        findWeekdayFrom(today, WEEKDAY_INDEXES.sunday),
      ];
  }
}

/** Returns the days that `date` can mean, best first. A day that does not exist gives none. */
export function listDates(date: DateValue, dateContext: DateContext): string[] {
  return [...new Set(listDatesWithDuplicates(date, dateContext))];
}

/** Returns whether `restatement`, such as the weekday in "Fri May 15", can mean `day`. */
export function canMeanDay(restatement: DateValue, day: string, dateContext: DateContext): boolean {
  return restatement.form === 'weekday'
    ? restatement.weekdayIndex === getWeekdayIndex(day)
    : listDates(restatement, dateContext).includes(day);
}
