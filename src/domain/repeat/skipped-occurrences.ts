/** A backup omits deleted tasks, but without a record of its skip an occurrence is generated again. */
import { parseOccurrenceId } from './occurrence-id';
import { generateOccurrence, getRuleDeadline, listSeries } from './series';
import { createTombstone, isDeletedByUser } from '../records/deletion';
import { indexRecords } from '../records/merge';
import { stampEdit } from '../records/stamped-fields';
import type { Task, TaskRecord, Tombstone } from '../types';

/** Returns a tombstone, which holds no text, for each skipped occurrence that is still ahead. */
export function listSkipTombstones(records: readonly TaskRecord[], nowMs: number): Tombstone[] {
  return listSeries(records).flatMap((series) =>
    [...series.recordsByIndex].flatMap(([index, record]) => {
      const deadline = isDeletedByUser(record) && getRuleDeadline(series, index);
      const isAhead = deadline && Date.parse(deadline.deadlineUtc) > nowMs;
      return isAhead ? [createTombstone(record.id, record.stamps.deleted)] : [];
    }),
  );
}

/**
 * Returns a deleted task for each skip in `backupRecords` whose id `records` lacks. A tombstone
 * would erase the text that another device can still restore, whereas generated text loses to it.
 */
export function buildSkippedOccurrences(
  records: readonly TaskRecord[],
  backupRecords: readonly TaskRecord[],
  nowMs: number,
): Task[] {
  const recordsById = indexRecords(records);
  const seriesById = new Map(listSeries(records).map((series) => [series.id, series]));
  return backupRecords
    .filter((record) => isDeletedByUser(record) && !recordsById.has(record.id))
    .flatMap(({ id, stamps }) => {
      const { seriesId, index } = parseOccurrenceId(id);
      const series = seriesById.get(seriesId);
      const occurrence = series && generateOccurrence(series, index, nowMs);
      return occurrence ? [stampEdit(occurrence, { deleted: stamps.deleted }, nowMs)] : [];
    });
}
