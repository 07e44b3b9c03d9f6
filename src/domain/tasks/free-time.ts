import { listFutureOccurrences } from '../repeat/future-occurrences';
import type { Series } from '../repeat/series';
import { getZonedDate } from '../time/time-zone';
import { countDaysBetween } from '../time/wall-clock';

const MIN_FREE_DAY_COUNT = 14;
const MAX_WEEK_COUNT = 8;
const MAX_MONTH_COUNT = 23;
const DAYS_PER_MONTH = 365 / 12;

interface TimeRange {
  readonly startMs: number;
  readonly endMs: number;
}

function formatFreeDays(dayCount: number): string {
  const weekCount = Math.floor(dayCount / 7);
  if (weekCount <= MAX_WEEK_COUNT) return `${weekCount} weeks free`;
  const monthCount = Math.floor(dayCount / DAYS_PER_MONTH);
  if (monthCount <= MAX_MONTH_COUNT) return `${monthCount} months free`;
  return `${Math.floor(monthCount / 12)} years free`;
}

/** Returns whether an occurrence that does not exist yet falls strictly inside the range. */
export function hasOccurrenceIn(
  { startMs, endMs }: TimeRange,
  seriesList: readonly Series[],
): boolean {
  const range = { nowMs: startMs, untilMs: endMs - 1, maxCountPerSeries: 1 };
  return seriesList.some((series) => listFutureOccurrences([series], range).length > 0);
}

/**
 * Returns "4 weeks free" for the range between two deadlines. Returns null when it is under two
 * weeks of calendar days, or when a future occurrence of one of `seriesList` falls inside it.
 */
export function describeFreeTime(
  { startMs, endMs }: TimeRange,
  seriesList: readonly Series[],
  timeZone: string,
): string | null {
  const dayCount = countDaysBetween(getZonedDate(startMs, timeZone), getZonedDate(endMs, timeZone));
  if (dayCount < MIN_FREE_DAY_COUNT) return null;
  return hasOccurrenceIn({ startMs, endMs }, seriesList) ? null : formatFreeDays(dayCount);
}
