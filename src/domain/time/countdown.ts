import { DAY_MS, HOUR_MS, MINUTE_MS, truncateToMinute, WEEK_MS } from './instant';
import { formatCount } from '../text/number-format';

export type Urgency = 'calm' | 'near' | 'urgent' | 'overdue';

interface DurationParts {
  readonly weeks?: number;
  readonly days?: number;
  readonly hours?: number;
  readonly minutes?: number;
}

/** Returns the time left in whole clock minutes, so that it agrees with the status bar's clock. */
export function getRemainingMs(deadlineUtc: string, nowMs: number): number {
  return truncateToMinute(Date.parse(deadlineUtc)) - truncateToMinute(nowMs);
}

/** The deadline's own minute counts as overdue. */
export function getUrgency(remainingMs: number): Urgency {
  if (remainingMs <= 0) return 'overdue';
  if (remainingMs < DAY_MS) return 'urgent';
  return remainingMs < WEEK_MS ? 'near' : 'calm';
}

export function isPastDeadline(deadlineUtc: string, nowMs: number): boolean {
  return getUrgency(getRemainingMs(deadlineUtc, nowMs)) === 'overdue';
}

function getTwoLargestUnits(durationMs: number): DurationParts {
  const hours = Math.floor((durationMs % DAY_MS) / HOUR_MS);
  return durationMs >= DAY_MS
    ? { days: Math.floor(durationMs / DAY_MS), hours }
    : { hours, minutes: Math.floor((durationMs % HOUR_MS) / MINUTE_MS) };
}

function getLargestUnit(durationMs: number): DurationParts {
  const { days, hours, minutes } = getTwoLargestUnits(durationMs);
  if (days) return { days };
  return hours ? { hours } : { minutes };
}

function abbreviateDuration({ days, hours, minutes }: DurationParts): string {
  return [days && `${days}d`, hours && `${hours}h`, minutes && `${minutes}m`]
    .filter(Boolean)
    .join(' ');
}

/** Returns "1 day 2 hours", without the parts that are 0. */
export function formatDuration({ weeks, days, hours, minutes }: DurationParts): string {
  return Object.entries({ week: weeks, day: days, hour: hours, minute: minutes })
    .flatMap(([unit, count]) => (count ? formatCount(count, unit) : []))
    .join(' ');
}

/** Returns "3h" for a `durationMs` of at least one minute. */
export function formatLargestUnit(durationMs: number): string {
  return abbreviateDuration(getLargestUnit(durationMs));
}

/** Returns "3 hours" for a `durationMs` of at least one minute. */
export function describeLargestUnit(durationMs: number): string {
  return formatDuration(getLargestUnit(durationMs));
}

/** Returns "2 days 4 hours" for a `durationMs` of at least one minute. */
export function describeDuration(durationMs: number): string {
  return formatDuration(getTwoLargestUnits(durationMs));
}

/** Returns "2d 4h", "35m", "Due now" or "Overdue 3h". */
export function formatCountdown(remainingMs: number): string {
  if (Math.abs(remainingMs) < MINUTE_MS) return 'Due now';
  if (remainingMs < 0) return `Overdue ${formatLargestUnit(-remainingMs)}`;
  return abbreviateDuration(getTwoLargestUnits(remainingMs));
}

/** Returns the countdown in words, for screen readers: "2 days 4 hours left". */
export function formatSpokenCountdown(remainingMs: number): string {
  if (Math.abs(remainingMs) < MINUTE_MS) return 'due now';
  if (remainingMs < 0) return `overdue by ${describeLargestUnit(-remainingMs)}`;
  return `${describeDuration(remainingMs)} left`;
}
