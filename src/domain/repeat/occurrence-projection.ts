/** The occurrences that reminders and widgets need in order to go on while the app is closed. */
import { listFutureOccurrences } from './future-occurrences';
import { getMinIntervalMs } from './repeat-rule';
import type { Series } from './series';
import { hasContent } from '../records/deletion';
import { compareByDeadline } from '../tasks/task-order';
import { MINUTE_MS } from '../time/instant';
import type { Task } from '../types';

export const PROJECTED_OCCURRENCE_COUNT = 8;

interface OccurrenceProjection {
  /** Tasks that do not exist yet, in deadline order. */
  readonly occurrences: readonly Task[];
  /** For each series that continues after `occurrences`, the first one left out, in deadline order. */
  readonly omittedOccurrences: readonly Task[];
}

interface CacheEntry extends OccurrenceProjection {
  readonly series: Series;
  readonly validFromMs: number;
  readonly validUntilMs: number;
}

/** An edit lists every series anew, but keeps the identity of the records that it did not change. */
const cacheByRuleSource = new WeakMap<Task, CacheEntry>();

/** A reminder that is longer than the interval belongs to an occurrence that much further ahead. */
function getOccurrenceCount({ recordsByIndex, rule }: Series): number {
  if (!rule) return 0;
  const maxOffsetMinutes = [...recordsByIndex.values()]
    .filter(hasContent<Task>)
    .flatMap((task) => task.reminders)
    .reduce((maximum, { offsetMinutes }) => Math.max(maximum, offsetMinutes), 0);
  const intervalMs = getMinIntervalMs(rule);
  return PROJECTED_OCCURRENCE_COUNT + Math.floor((maxOffsetMinutes * MINUTE_MS) / intervalMs);
}

function hasSameRecords(left: Series, right: Series): boolean {
  if (left.recordsByIndex.size !== right.recordsByIndex.size) return false;
  return [...left.recordsByIndex].every(
    ([index, record]) => right.recordsByIndex.get(index) === record,
  );
}

function isValidEntry(entry: CacheEntry, series: Series, nowMs: number): boolean {
  const isInRange = nowMs >= entry.validFromMs && nowMs < entry.validUntilMs;
  return isInRange && hasSameRecords(entry.series, series);
}

function getSeriesProjection(series: Series, nowMs: number): OccurrenceProjection {
  const cachedEntry = cacheByRuleSource.get(series.ruleSource);
  if (cachedEntry && isValidEntry(cachedEntry, series, nowMs)) return cachedEntry;

  const count = getOccurrenceCount(series);
  const tasks = listFutureOccurrences([series], { nowMs, maxCountPerSeries: count + 1 });
  const entry = {
    occurrences: tasks.slice(0, count),
    omittedOccurrences: tasks.slice(count),
    series,
    validFromMs: nowMs,
    validUntilMs: tasks[0] ? Date.parse(tasks[0].createdAt) : Infinity,
  };
  cacheByRuleSource.set(series.ruleSource, entry);
  return entry;
}

export function projectOccurrences(
  seriesList: readonly Series[],
  nowMs: number,
): OccurrenceProjection {
  const projections = seriesList.map((series) => getSeriesProjection(series, nowMs));
  return {
    occurrences: projections.flatMap(({ occurrences }) => occurrences).sort(compareByDeadline),
    omittedOccurrences: projections
      .flatMap(({ omittedOccurrences }) => omittedOccurrences)
      .sort(compareByDeadline),
  };
}
