import { DAY_MS, formatInstant, HOUR_MS, MINUTE_MS, WEEK_MS } from '../time/instant';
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

export interface ShiftStep {
  readonly label: string;
  readonly description: string;
  readonly durationMs: number;
}

export const SHIFT_STEPS: readonly ShiftStep[] = [
  { label: '15m', description: '15 minutes', durationMs: 15 * MINUTE_MS },
  { label: '1h', description: '1 hour', durationMs: HOUR_MS },
  { label: '1d', description: '1 day', durationMs: DAY_MS },
  { label: '1w', description: '1 week', durationMs: WEEK_MS },
];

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

/** Returns `deadline` at its usual time in the task's zone, on the device's next day. */
export function shiftToTomorrow(deadline: Deadline, nowMs: number, deviceZone: string): string {
  const deadlineDate = getZonedDate(Date.parse(deadline.deadlineUtc), deviceZone);
  const tomorrow = addDays(getZonedDate(nowMs, deviceZone), 1);
  return shiftDeadline(deadline, countDaysBetween(deadlineDate, tomorrow) * DAY_MS, deviceZone);
}
