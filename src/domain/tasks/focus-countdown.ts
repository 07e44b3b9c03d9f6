import { formatTwoDigits } from '../text/number-format';
import { formatCountdown, formatLargestUnit, getRemainingMs } from '../time/countdown';
import { HOUR_MS, SECOND_MS, truncateToMinute } from '../time/instant';
import type { Task } from '../types';

export interface FocusCountdown {
  readonly heading: string;
  readonly digits: string;
}

/** Returns whether the countdown shows seconds. */
export function isFinalHour(remainingMs: number): boolean {
  return remainingMs > 0 && remainingMs <= HOUR_MS;
}

/** Returns the share in [0, 1] of the time from creation to deadline that has passed. */
export function getTimeUsedFraction(task: Task, nowMs: number): number {
  const createdMs = Date.parse(task.createdAt);
  const totalMs = Date.parse(task.deadlineUtc) - createdMs;
  if (totalMs <= 0) return 1;
  return Math.min(Math.max((nowMs - createdMs) / totalMs, 0), 1);
}

/** Returns "34:52". */
function formatMinutesAndSeconds(durationMs: number): string {
  const totalSeconds = Math.ceil(durationMs / SECOND_MS);
  return [Math.floor(totalSeconds / 60), totalSeconds % 60].map(formatTwoDigits).join(':');
}

export function getFocusCountdown(deadlineUtc: string, nowMs: number): FocusCountdown {
  const remainingMs = getRemainingMs(deadlineUtc, nowMs);
  if (remainingMs < 0) return { heading: 'Overdue', digits: formatLargestUnit(-remainingMs) };
  if (remainingMs === 0) return { heading: 'Time’s up', digits: formatCountdown(0) };

  const elapsedInMinuteMs = nowMs - truncateToMinute(nowMs);
  const digits = isFinalHour(remainingMs)
    ? formatMinutesAndSeconds(remainingMs - elapsedInMinuteMs)
    : formatCountdown(remainingMs);
  return { heading: 'Time left', digits };
}
