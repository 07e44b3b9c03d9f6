import { findCurrentIndex, generateOccurrence, getRuleDeadline, type Series } from './series';
import { compareByDeadline } from '../tasks/task-order';
import type { Task } from '../types';

interface ProjectionRange {
  readonly nowMs: number;
  /** When given, no occurrence is due after this. */
  readonly untilMs?: number;
  readonly maxCountPerSeries: number;
}

function projectSeries(
  series: Series,
  { nowMs, untilMs = Infinity, maxCountPerSeries }: ProjectionRange,
): Task[] {
  const occurrences: Task[] = [];
  let createdAtMs = nowMs;
  for (
    let index = findCurrentIndex(series, nowMs);
    occurrences.length < maxCountPerSeries;
    index++
  ) {
    const deadline = getRuleDeadline(series, index);
    if (!deadline || Date.parse(deadline.deadlineUtc) > untilMs) break;
    const occurrence = generateOccurrence(series, index, createdAtMs);
    if (occurrence) occurrences.push(occurrence);
    createdAtMs = Date.parse(deadline.deadlineUtc);
  }
  return occurrences;
}

/**
 * Returns the occurrences that do not exist yet, in deadline order, with the ids that they will
 * have. The `createdAt` of each is the time at which its predecessor passes.
 */
export function listFutureOccurrences(
  seriesList: readonly Series[],
  range: ProjectionRange,
): Task[] {
  return seriesList.flatMap((series) => projectSeries(series, range)).sort(compareByDeadline);
}
