export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const WEEK_MS = 7 * DAY_MS;

/** A timer's delay must fit in 32 bits, which is about 24 days. */
export const MAX_TIMER_DELAY_MS = 20 * DAY_MS;

export function formatInstant(instantMs: number): string {
  return new Date(instantMs).toISOString();
}

export function truncateToMinute(instantMs: number): number {
  return Math.floor(instantMs / MINUTE_MS) * MINUTE_MS;
}

/** Every calculation on an instant in this range stays within four-digit years. */
export const MIN_INSTANT_UTC = '1900-01-01T00:00:00.000Z';
export const MAX_INSTANT_UTC = '9000-01-01T00:00:00.000Z';
const MIN_INSTANT_MS = Date.parse(MIN_INSTANT_UTC);
const MAX_INSTANT_MS = Date.parse(MAX_INSTANT_UTC);

/** Formats the instant nearest to `instantMs` that a record may hold. */
export function formatClampedInstant(instantMs: number): string {
  return formatInstant(Math.min(Math.max(instantMs, MIN_INSTANT_MS), MAX_INSTANT_MS));
}
