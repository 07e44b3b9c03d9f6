/** The dates that a repeat rule gives. Index 0 is its anchor. */
import { DAY_MS, MAX_INSTANT_UTC } from '../time/instant';
import { getWallClock, resolveWallClock } from '../time/time-zone';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getDatePart,
  getTimePart,
  joinWallClock,
} from '../time/wall-clock';
import type { Deadline, RepeatRule, RepeatSchedule, Task } from '../types';

const MIN_DAYS_BY_UNIT = { week: 7, month: 28 } as const;
const MAX_DAYS_BY_UNIT = { week: 7, month: 31 } as const;
const LAST_SUPPORTED_DATE = addDays(getDatePart(MAX_INSTANT_UTC), -2);

/** Returns the schedule of a task whose series has not been stopped. */
export function getRepeatSchedule({ repeat }: Pick<Task, 'repeat'>): RepeatSchedule | null {
  if (!repeat?.rule) return null;
  const { unit, interval, endDate } = repeat.rule;
  return { unit, interval, endDate };
}

/** Returns the rule whose anchor is `deadline`. */
export function createRepeatRule(
  { deadlineUtc, timeZone }: Deadline,
  { unit, interval, endDate }: RepeatSchedule,
): RepeatRule {
  return {
    anchorWallClock: getWallClock(deadlineUtc, timeZone),
    timeZone,
    unit,
    interval,
    endDate,
  };
}

/** Returns the shortest time between two occurrences, ignoring clock changes. */
export function getMinIntervalMs({ unit, interval }: RepeatSchedule): number {
  return interval * MIN_DAYS_BY_UNIT[unit] * DAY_MS;
}

export function getOccurrenceDate(rule: RepeatRule, occurrenceIndex: number): string {
  const anchorDate = getDatePart(rule.anchorWallClock);
  const unitCount = occurrenceIndex * rule.interval;
  return rule.unit === 'week'
    ? addDays(anchorDate, unitCount * 7)
    : addMonths(anchorDate, unitCount);
}

/** Returns the anchor's wall-clock time plus `occurrenceIndex` intervals, within the month. */
export function getOccurrenceUtc(rule: RepeatRule, occurrenceIndex: number): string {
  const date = getOccurrenceDate(rule, occurrenceIndex);
  const wallClock = joinWallClock(date, getTimePart(rule.anchorWallClock));
  return resolveWallClock(wallClock, rule.timeZone).deadlineUtc;
}

/** Returns false for an occurrence after the rule's last date, or beyond the supported years. */
export function hasOccurrence(rule: RepeatRule, occurrenceIndex: number): boolean {
  const maxDayCount = occurrenceIndex * rule.interval * MAX_DAYS_BY_UNIT[rule.unit];
  if (maxDayCount > countDaysBetween(getDatePart(rule.anchorWallClock), LAST_SUPPORTED_DATE))
    return false;
  return rule.endDate === null || getOccurrenceDate(rule, occurrenceIndex) <= rule.endDate;
}

/** Returns the index of the first occurrence after `instantMs`, whether or not the rule has ended. */
export function findNextOccurrenceIndex(rule: RepeatRule, instantMs: number): number {
  const elapsedDays = (instantMs - Date.parse(getOccurrenceUtc(rule, 0))) / DAY_MS;
  const lowerBound = Math.floor(elapsedDays / (rule.interval * MAX_DAYS_BY_UNIT[rule.unit])) - 1;
  let index = Math.max(lowerBound, 0);
  while (Date.parse(getOccurrenceUtc(rule, index)) <= instantMs) index += 1;
  return index;
}
