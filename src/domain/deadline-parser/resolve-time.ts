/** The times of day that a phrase can mean. */
import { type Clock, findPart, listParts, type Part } from './phrase';
import { END_OF_DAY_TIME, joinTime } from '../time/wall-clock';

const NOON_TIME = '12:00';
const NIGHT_END_TIME = '05:00';
/** Hours that are as likely in the morning as in the evening. */
const AMBIGUOUS_HOURS = [7, 11];
const FIRST_MORNING_HOUR = 7;

function getMorningTime({ hour, minute }: Clock): string {
  return joinTime(hour % 12, minute);
}

function getAfternoonTime({ hour, minute }: Clock): string {
  return joinTime((hour % 12) + 12, minute);
}

function getTimeInPeriod(clock: Clock, periodTime: string): string {
  const morningTime = getMorningTime(clock);
  if (periodTime < NOON_TIME) return morningTime;
  if (periodTime !== END_OF_DAY_TIME) return getAfternoonTime(clock);
  if (morningTime === '00:00') return END_OF_DAY_TIME;
  return morningTime < NIGHT_END_TIME ? morningTime : getAfternoonTime(clock);
}

function listClockTimes(clock: Clock, parts: readonly Part[], uses24HourClock: boolean): string[] {
  const writtenTime = joinTime(clock.hour, clock.minute);
  if (clock.is24Hour) return [writtenTime];
  const periodTime = findPart(parts, 'period')?.time;
  if (periodTime) return [getTimeInPeriod(clock, periodTime)];

  const [zone] = listParts(parts, 'zone');
  if (zone && zone.offsetMinutes !== null) return [writtenTime];
  const isAmbiguousHour = AMBIGUOUS_HOURS.includes(clock.hour);
  const isAmbiguous = zone?.hasUnknownHourCycle
    ? isAmbiguousHour || clock.hour < FIRST_MORNING_HOUR
    : isAmbiguousHour && !uses24HourClock;
  if (isAmbiguous) return [getAfternoonTime(clock), getMorningTime(clock)];
  return [clock.hour < FIRST_MORNING_HOUR ? getAfternoonTime(clock) : writtenTime];
}

/** Returns the times that `parts` name, best first. There are none when the default applies. */
export function listTimes(parts: readonly Part[], uses24HourClock: boolean): string[] {
  const clocks = findPart(parts, 'time')?.clocks ?? [];
  const periodTime = findPart(parts, 'period')?.time;
  if (clocks.length === 0) return periodTime ? [periodTime] : [];
  return clocks.flatMap((clock) => listClockTimes(clock, parts, uses24HourClock));
}

/** Returns whether `time` falls on the day after the one named, as in "tonight at 1am". */
export function isAfterMidnight(time: string, parts: readonly Part[]): boolean {
  return findPart(parts, 'period')?.time === END_OF_DAY_TIME && time < NIGHT_END_TIME;
}
