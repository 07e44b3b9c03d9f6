/** English date and time text in the device's day-month order and hour cycle. */
import { memoizeByKey } from '../memoize';
import { MONTH_NAMES, WEEKDAY_NAMES } from './calendar-names';
import { getWallClock, getZonedDate } from './time-zone';
import type { Region } from '../types';
import {
  countDaysBetween,
  getDatePart,
  getDayOfMonth,
  getHour,
  getMonthIndex,
  getTimePart,
  getWeekdayIndex,
  getYear,
} from './wall-clock';

export interface FormatContext {
  readonly nowMs: number;
  readonly region: Region;
}

/** Returns whether `locale` writes the month before the day. */
export const isMonthFirst = memoizeByKey((locale: string): boolean => {
  const formatter = new Intl.DateTimeFormat(locale, { month: 'numeric', day: 'numeric' });
  // On iOS, Hermes splits parts at punctuation only, so the second field may have no part.
  const firstField = formatter
    .formatToParts(0)
    .find(({ type }) => type === 'month' || type === 'day');
  return firstField?.type === 'month';
});

export function getToday({ nowMs, region }: FormatContext): string {
  return getZonedDate(nowMs, region.timeZone);
}

export function getWeekdayName(date: string): string {
  return WEEKDAY_NAMES[getWeekdayIndex(date)] ?? '';
}

function getShortWeekdayName(date: string): string {
  return getWeekdayName(date).slice(0, 3);
}

export function getMonthName(date: string): string {
  return MONTH_NAMES[getMonthIndex(date)] ?? '';
}

/** Returns "17:00" or "5:00 PM" for `time` "17:00". The space is non-breaking. */
export function formatTime(time: string, region: Region): string {
  if (region.uses24HourClock) return time;
  const hour = getHour(time);
  return `${hour % 12 || 12}:${time.slice(3)}\u00a0${hour < 12 ? 'AM' : 'PM'}`;
}

function joinDayAndMonth(date: string, monthName: string, region: Region): string {
  const day = getDayOfMonth(date);
  return isMonthFirst(region.locale) ? `${monthName} ${day}` : `${day} ${monthName}`;
}

/** Returns "Tuesday 12 January" or "Tuesday, January 12". */
export function formatLongDate(date: string, region: Region): string {
  const separator = isMonthFirst(region.locale) ? ', ' : ' ';
  return getWeekdayName(date) + separator + joinDayAndMonth(date, getMonthName(date), region);
}

/** Returns "20 Jan" or "Jan 20". */
export function formatDayAndMonth(date: string, region: Region): string {
  return joinDayAndMonth(date, getMonthName(date).slice(0, 3), region);
}

function formatWeekdayAndDay(date: string, region: Region): string {
  return `${getShortWeekdayName(date)} ${formatDayAndMonth(date, region)}`;
}

/** Returns "Wed 20 Jan 2027" or "Wed Jan 20, 2027". */
export function formatFullDate(date: string, region: Region): string {
  const separator = isMonthFirst(region.locale) ? ', ' : ' ';
  return `${formatWeekdayAndDay(date, region)}${separator}${getYear(date)}`;
}

/** Returns "Wed 20 Jan", with the year when it is not the current one. */
export function formatDate(date: string, formatContext: FormatContext): string {
  return getYear(date) === getYear(getToday(formatContext))
    ? formatWeekdayAndDay(date, formatContext.region)
    : formatFullDate(date, formatContext.region);
}

/** Returns "Thu 17:00" for today and the next six days, and "Wed 20 Jan 17:00" otherwise. */
export function formatWallClock(wallClock: string, formatContext: FormatContext): string {
  const date = getDatePart(wallClock);
  const daysAhead = countDaysBetween(getToday(formatContext), date);
  const day =
    daysAhead >= 0 && daysAhead < 7 ? getShortWeekdayName(date) : formatDate(date, formatContext);
  return `${day} ${formatTime(getTimePart(wallClock), formatContext.region)}`;
}

/** Returns the time of `wallClock`, with its weekday when `referenceWallClock` is on another day. */
export function formatSecondaryTime(
  wallClock: string,
  referenceWallClock: string,
  region: Region,
): string {
  const date = getDatePart(wallClock);
  const time = formatTime(getTimePart(wallClock), region);
  return date === getDatePart(referenceWallClock) ? time : `${getShortWeekdayName(date)} ${time}`;
}

/** Returns `instantUtc` in the device's zone, in the form of `formatWallClock`. */
export function formatInDeviceZone(instantUtc: string, formatContext: FormatContext): string {
  return formatWallClock(getWallClock(instantUtc, formatContext.region.timeZone), formatContext);
}

/** Returns the time of day at `instantUtc` in the device's zone. */
export function formatDeviceTime(instantUtc: string, region: Region): string {
  return formatTime(getTimePart(getWallClock(instantUtc, region.timeZone)), region);
}
