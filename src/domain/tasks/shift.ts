import { DAY_MS, formatInstant } from '../time/instant';
import { getUsableZone, getWallClock, getZonedDate, resolveWallClock } from '../time/time-zone';
import {
  addDays,
  countDaysBetween,
  getDatePart,
  getTimePart,
  joinWallClock,
} from '../time/wall-clock';
import type { Deadline } from '../types';

export type ShiftDirection = 'postpone' | 'advance';

/**
 * Returns `deadline` moved by `shiftMs`, which is negative to advance. Whole days move the date in
 * the task's zone and keep the wall-clock time; any other amount moves the instant.
 */
export function shiftDeadline(deadline: Deadline, shiftMs: number, deviceZone: string): string {
  if (shiftMs % DAY_MS !== 0) return formatInstant(Date.parse(deadline.deadlineUtc) + shiftMs);

  const timeZone = getUsableZone(deadline.timeZone, deviceZone);
  const wallClock = getWallClock(deadline.deadlineUtc, timeZone);
  const date = addDays(getDatePart(wallClock), shiftMs / DAY_MS);
  return resolveWallClock(joinWallClock(date, getTimePart(wallClock)), timeZone).deadlineUtc;
}

/** Returns `deadline` at its usual time in the task's zone, on `date` in the device's zone. */
export function shiftToDate(deadline: Deadline, date: string, deviceZone: string): string {
  const deadlineDate = getZonedDate(Date.parse(deadline.deadlineUtc), deviceZone);
  return shiftDeadline(deadline, countDaysBetween(deadlineDate, date) * DAY_MS, deviceZone);
}
