/**
 * Calendar arithmetic that involves no zone. A wall clock is "2027-03-14T03:00", and its parts are
 * a date, "2027-03-14", and a time, "03:00".
 */
import { DAY_MS, formatInstant } from './instant';
import { formatTwoDigits } from '../text/number-format';

/** The time of a deadline for which the user gave only a day. */
export const DEFAULT_DEADLINE_TIME = '17:00';
export const END_OF_DAY_TIME = '23:59';

export function getDatePart(wallClock: string): string {
  return wallClock.slice(0, 10);
}

export function getTimePart(wallClock: string): string {
  return wallClock.slice(11, 16);
}

export function joinWallClock(date: string, time: string): string {
  return `${date}T${time}`;
}

export function getHour(time: string): number {
  return Number(time.slice(0, 2));
}

export function getMinute(time: string): number {
  return Number(time.slice(3, 5));
}

export function joinTime(hour: number, minute: number): string {
  return `${formatTwoDigits(hour)}:${formatTwoDigits(minute)}`;
}

export function addDays(date: string, dayCount: number): string {
  return getDatePart(formatInstant(Date.parse(date) + dayCount * DAY_MS));
}

/** Returns the first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: string, monthOffset = 0): string {
  return getDatePart(formatInstant(Date.UTC(getYear(date), getMonthIndex(date) + monthOffset)));
}

/** Returns the same day of the month `monthCount` months later, or that month's last day. */
export function addMonths(date: string, monthCount: number): string {
  const monthStart = getMonthStart(date, monthCount);
  const dayCount = countDaysBetween(monthStart, getMonthStart(monthStart, 1));
  return addDays(monthStart, Math.min(getDayOfMonth(date), dayCount) - 1);
}

/** Returns "2027-03-14", or null when there is no such day. `month` is 1 for January. */
export function joinDate(year: number, month: number, day: number): string | null {
  const date = `${year}-${formatTwoDigits(month)}-${formatTwoDigits(day)}`;
  return getDatePart(formatInstant(Date.UTC(year, month - 1, day))) === date ? date : null;
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

/** Returns 0 for January. */
export function getMonthIndex(date: string): number {
  return Number(date.slice(5, 7)) - 1;
}

export function getDayOfMonth(date: string): number {
  return Number(date.slice(8, 10));
}

/** Returns 0 for Sunday. */
export function getWeekdayIndex(date: string): number {
  return new Date(date).getUTCDay();
}

export const WEEKDAY_INDEXES = { sunday: 0, monday: 1, friday: 5 } as const;

/** Returns the first date on or after `date` that has the weekday `weekdayIndex`. */
export function findWeekdayFrom(date: string, weekdayIndex: number): string {
  return addDays(date, (weekdayIndex - getWeekdayIndex(date) + 7) % 7);
}
