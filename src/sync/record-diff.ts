import { mapInBatches } from '@/domain/batches';
import {
  EMPTY_RECORD_SET,
  indexRecords,
  mergePresetRecord,
  mergeRecordSets,
  mergeTaskRecord,
} from '@/domain/records/merge';
import type { RecordSet, SyncRecord } from '@/domain/types';

function filterNewerRecords<T extends SyncRecord>(
  candidates: readonly T[],
  baseRecords: readonly T[],
  mergePair: (local: T, remote: T) => T,
  signal: AbortSignal,
): Promise<T[]> {
  const baseRecordsById = indexRecords(baseRecords);
  function isNewerThanBase(candidate: T): boolean {
    const baseRecord = baseRecordsById.get(candidate.id);
    return !baseRecord || mergePair(baseRecord, candidate) !== baseRecord;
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
    tasks: await filterNewerRecords(candidateSet.tasks, baseSet.tasks, mergeTaskRecord, signal),
    presets: await filterNewerRecords(
      candidateSet.presets,
      baseSet.presets,
      mergePresetRecord,
      signal,
    ),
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
    changes = mergeRecordSets(changes, await findNewerRecords(candidateSet, changes, signal));
  }
  return changes;
}
