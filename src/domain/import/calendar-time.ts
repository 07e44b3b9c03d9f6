import { type CalendarComponent, listProperties } from './calendar-components';
import { formatInstant, MAX_INSTANT_UTC } from '../time/instant';
import { getDatePart, getTimePart, joinWallClock } from '../time/wall-clock';

/** A date, or a date and time, as a calendar writes it. */
export interface CalendarTime {
  readonly date: string;
  /** It is null for a date alone. Seconds are dropped. */
  readonly time: string | null;
  readonly isUtc: boolean;
  /** The `TZID`. A time without one that is not in UTC is floating: it has no zone. */
  readonly zoneName: string | null;
}

/** ical.js appends "T::" to a date that lacks `VALUE=DATE`. */
const TIME_PATTERN = /^([1-9]\d{3}-\d\d-\d\d)(?:T(\d\d:\d\d):(?:\d\d)?(Z)?|T::)?$/;

/** Returns the wall clock of `calendarTime`, which is midnight for a date alone. */
export function getCalendarWallClock({ date, time }: CalendarTime): string {
  return joinWallClock(date, time ?? '00:00');
}

/** Returns `calendarTime` at `wallClock`. A date alone stays one. */
export function setCalendarWallClock(calendarTime: CalendarTime, wallClock: string): CalendarTime {
  const time = calendarTime.time === null ? null : getTimePart(wallClock);
  return { ...calendarTime, date: getDatePart(wallClock), time };
}

/** Returns false for a wall clock that does not exist, or that is later than a task can hold. */
export function isValidWallClock(wallClock: string): boolean {
  const wallClockMs = Date.parse(`${wallClock}:00.000Z`);
  if (Number.isNaN(wallClockMs) || wallClock >= getDatePart(MAX_INSTANT_UTC)) return false;
  return formatInstant(wallClockMs).startsWith(wallClock);
}

/** Returns null unless `value` is a valid jCal date or date-time. */
export function parseCalendarTime(value: unknown, zoneParameter?: unknown): CalendarTime | null {
  const [, date, time = null, utcSuffix] = TIME_PATTERN.exec(String(value)) ?? [];
  if (date === undefined) return null;
  const isUtc = utcSuffix !== undefined;
  const hasZone = time !== null && !isUtc && typeof zoneParameter === 'string';
  const calendarTime = { date, time, isUtc, zoneName: hasZone ? zoneParameter.trim() : null };
  return isValidWallClock(getCalendarWallClock(calendarTime)) ? calendarTime : null;
}

/** Returns the valid times of every property called `name`. A period gives its start. */
export function listCalendarTimes(component: CalendarComponent, name: string): CalendarTime[] {
  return listProperties(component, name).flatMap(({ parameters, values }) =>
    values.flatMap(
      (value) => parseCalendarTime(Array.isArray(value) ? value[0] : value, parameters.tzid) ?? [],
    ),
  );
}

export function getCalendarTime(component: CalendarComponent, name: string): CalendarTime | null {
  return listCalendarTimes(component, name)[0] ?? null;
}
