/** Conversion between instants and wall clocks. It never depends on the device's own zone. */
import { DAY_MS, formatInstant, MINUTE_MS, truncateToMinute } from './instant';
import { memoizeByKey } from '../memoize';
import { getDatePart, joinWallClock } from './wall-clock';
import { getFixedOffsetMinutes, listZoneAliases } from '../zones/zone-ids';

interface ResolvedWallClock {
  readonly deadlineUtc: string;
  readonly adjustment: 'none' | 'gap' | 'ambiguous';
}

/** A deadline as the user entered it, with the instant that it resolves to. */
export interface EnteredDeadline extends ResolvedWallClock {
  readonly wallClock: string;
  readonly timeZone: string;
}

type OffsetLookup = (instantMs: number) => number;

/** Building a formatter is slow on Android. Returns null for an id that Intl rejects. */
const getFormatter = memoizeByKey((timeZone: string): Intl.DateTimeFormat | null => {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
    });
  } catch {
    return null;
  }
});

/**
 * Some offsets before 1972 have seconds. They are rounded down, so that an instant on a whole
 * minute converts to the minute that clocks showed, and back to the same instant.
 */
function readOffsetMinutes(instantMs: number, formatter: Intl.DateTimeFormat): number {
  const minuteStartMs = truncateToMinute(instantMs);
  const fields = formatter.format(minuteStartMs).match(/\d+/g)?.map(Number) ?? [];
  const [month = NaN, day, year = NaN, hour = NaN, minute] = fields;
  // With `hour12: false`, some engines write the first hour of a day as 24.
  return (Date.UTC(year, month - 1, day, hour % 24, minute) - minuteStartMs) / MINUTE_MS;
}

/** Returns null for a zone that this device does not know under any of its ids. */
const getOffsetLookup = memoizeByKey((timeZone: string): OffsetLookup | null => {
  const fixedOffsetMinutes = getFixedOffsetMinutes(timeZone);
  if (fixedOffsetMinutes !== null) return () => fixedOffsetMinutes;

  const knownId = listZoneAliases(timeZone).find(getFormatter);
  const formatter = knownId === undefined ? null : getFormatter(knownId);
  if (!formatter) return null;

  // Intl is slow on Hermes, so an exact instant is read only on a day that has a transition.
  const getDayStartOffset = memoizeByKey((dayIndex: number) =>
    readOffsetMinutes(dayIndex * DAY_MS, formatter),
  );
  return (instantMs) => {
    const dayIndex = Math.floor(instantMs / DAY_MS);
    const hasTransition = getDayStartOffset(dayIndex) !== getDayStartOffset(dayIndex + 1);
    return hasTransition ? readOffsetMinutes(instantMs, formatter) : getDayStartOffset(dayIndex);
  };
});

export function isKnownZone(timeZone: string): boolean {
  return getOffsetLookup(timeZone) !== null;
}

/** Returns `taskZone`, or `deviceZone` when this device does not know `taskZone`. */
export function getUsableZone(taskZone: string, deviceZone: string): string {
  return isKnownZone(taskZone) ? taskZone : deviceZone;
}

/** Returns the minutes by which `timeZone` is ahead of UTC at `instantMs`. */
export function getOffsetMinutes(instantMs: number, timeZone: string): number {
  const lookUpOffset = getOffsetLookup(timeZone);
  if (!lookUpOffset) throw new RangeError(`timeZone must be a known IANA id, got "${timeZone}"`);
  return lookUpOffset(instantMs);
}

function getOffsetMs(instantMs: number, timeZone: string): number {
  return getOffsetMinutes(instantMs, timeZone) * MINUTE_MS;
}

/** Returns what clocks in `timeZone` read at `instantUtc`: "2027-03-14T03:00". */
export function getWallClock(instantUtc: string, timeZone: string): string {
  const instantMs = Date.parse(instantUtc);
  return formatInstant(instantMs + getOffsetMs(instantMs, timeZone)).slice(0, 16);
}

/** Returns the calendar date in `timeZone` at `instantMs`: "2027-03-14". */
export function getZonedDate(instantMs: number, timeZone: string): string {
  return getDatePart(getWallClock(formatInstant(instantMs), timeZone));
}

/** Returns the first minute in (`startMs`, `endMs`] that has the offset of `endMs`. */
function findTransitionMs(startMs: number, endMs: number, timeZone: string): number {
  if (endMs - startMs <= MINUTE_MS) return endMs;
  const middleMs = truncateToMinute((startMs + endMs) / 2);
  return getOffsetMs(middleMs, timeZone) === getOffsetMs(endMs, timeZone)
    ? findTransitionMs(startMs, middleMs, timeZone)
    : findTransitionMs(middleMs, endMs, timeZone);
}

/**
 * Returns the instant at which clocks in `timeZone` read `wallClock`. A time in a DST gap resolves
 * to the transition instant, and a repeated time to its earlier occurrence.
 */
export function resolveWallClock(wallClock: string, timeZone: string): ResolvedWallClock {
  const wallClockMs = Date.parse(`${wallClock}:00.000Z`);
  if (Number.isNaN(wallClockMs) || !formatInstant(wallClockMs).startsWith(wallClock)) {
    throw new RangeError(`wallClock must be a valid YYYY-MM-DDTHH:mm, got "${wallClock}"`);
  }

  const withOffsetBeforeMs = wallClockMs - getOffsetMs(wallClockMs - DAY_MS, timeZone);
  const withOffsetAfterMs = wallClockMs - getOffsetMs(wallClockMs + DAY_MS, timeZone);
  const occurrencesMs = [...new Set([withOffsetBeforeMs, withOffsetAfterMs])].filter(
    (instantMs) => instantMs + getOffsetMs(instantMs, timeZone) === wallClockMs,
  );

  if (occurrencesMs.length === 0) {
    const transitionMs = findTransitionMs(withOffsetAfterMs, withOffsetBeforeMs, timeZone);
    return { deadlineUtc: formatInstant(transitionMs), adjustment: 'gap' };
  }
  return {
    deadlineUtc: formatInstant(Math.min(...occurrencesMs)),
    adjustment: occurrencesMs.length > 1 ? 'ambiguous' : 'none',
  };
}

/** Every update of the Timeline asks for the start of the same few dozen dates. */
const getDayStartLookup = memoizeByKey((timeZone: string) =>
  memoizeByKey(
    (date: string) => resolveWallClock(joinWallClock(date, '00:00'), timeZone).deadlineUtc,
  ),
);

/** Returns the first instant of `date` in `timeZone`. */
export function getDayStartUtc(date: string, timeZone: string): string {
  return getDayStartLookup(timeZone)(date);
}
