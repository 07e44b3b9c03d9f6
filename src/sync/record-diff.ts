import { mapInBatches } from '@/domain/batches';
import { indexRecords, isNewerVersion, mergeRecords } from '@/domain/records/record-versions';
import { EMPTY_RECORD_SET } from '@/domain/records/sync-document';
import type { RecordSet, SyncRecord } from '@/domain/types';

function filterNewerRecords<T extends SyncRecord>(
  candidates: readonly T[],
  baseRecords: readonly T[],
  signal: AbortSignal,
): Promise<T[]> {
  const baseRecordsById = indexRecords(baseRecords);
  function isNewerThanBase(candidate: T): boolean {
    const baseRecord = baseRecordsById.get(candidate.id);
    return !baseRecord || (candidate !== baseRecord && isNewerVersion(candidate, baseRecord));
  }
  return mapInBatches(candidates, (batch) => batch.filter(isNewerThanBase), signal);
}

/**
 * Returns the records of `candidateSet` that a merge into `baseSet` would take. Comparing equal
 * versions is the slow part of a merge, so this does it in batches.
 */
export async function findNewerRecords(
  candidateSet: RecordSet,
  baseSet: RecordSet,
  signal: AbortSignal,
): Promise<RecordSet> {
  return {
    tasks: await filterNewerRecords(candidateSet.tasks, baseSet.tasks, signal),
    presets: await filterNewerRecords(candidateSet.presets, baseSet.presets, signal),
  };
}

/** Returns, once each, the latest versions in `recordSets` that are newer than `baseSet`. */
export async function collectChanges(
  recordSets: readonly RecordSet[],
  baseSet: RecordSet,
  signal: AbortSignal,
): Promise<RecordSet> {
  let changes = EMPTY_RECORD_SET;
  for (const recordSet of recordSets) {
    const candidateSet = await findNewerRecords(recordSet, baseSet, signal);
    const { tasks, presets } = await findNewerRecords(candidateSet, changes, signal);
    changes = {
      tasks: mergeRecords(changes.tasks, tasks),
      presets: mergeRecords(changes.presets, presets),
    };
  }
  return changes;
}
