import { getNextUpdatedAt, indexRecords, isNewerVersion, mergeRecords } from './record-versions';
import type { RecordSet, SyncRecord } from '../types';

export interface RestoreCounts {
  readonly addedCount: number;
  readonly revivedCount: number;
  readonly updatedCount: number;
  readonly unchangedCount: number;
}

export interface RestorePlan {
  /** The records to pass to `mergeRecordSet`. None of them is deleted. */
  readonly recordSet: RecordSet;
  readonly tasks: RestoreCounts;
  readonly presets: RestoreCounts;
}

function planRecords<T extends SyncRecord>(
  localRecords: readonly T[],
  backupRecords: readonly T[],
  nowMs: number,
): { records: T[]; counts: RestoreCounts } {
  const localRecordsById = indexRecords(localRecords);
  const uniqueBackupRecords = mergeRecords([], backupRecords);
  const records: T[] = [];
  const counts = { addedCount: 0, revivedCount: 0, updatedCount: 0, unchangedCount: 0 };

  for (const backupRecord of uniqueBackupRecords.filter(({ deleted }) => !deleted)) {
    const localRecord = localRecordsById.get(backupRecord.id);
    if (!localRecord) {
      records.push(backupRecord);
      counts.addedCount += 1;
    } else if (localRecord.deleted) {
      // The record must be newer than its deletion, or the next sync would delete it again.
      records.push({ ...backupRecord, updatedAt: getNextUpdatedAt(localRecord.updatedAt, nowMs) });
      counts.revivedCount += 1;
    } else if (isNewerVersion(backupRecord, localRecord)) {
      records.push(backupRecord);
      counts.updatedCount += 1;
    } else {
      counts.unchangedCount += 1;
    }
  }
  return { records, counts };
}

/** Adds missing records, revives deleted ones, updates older ones and deletes nothing. */
export function planRestore(
  localRecordSet: RecordSet,
  backupRecordSet: RecordSet,
  nowMs: number,
): RestorePlan {
  const tasks = planRecords(localRecordSet.tasks, backupRecordSet.tasks, nowMs);
  const presets = planRecords(localRecordSet.presets, backupRecordSet.presets, nowMs);
  return {
    recordSet: { tasks: tasks.records, presets: presets.records },
    tasks: tasks.counts,
    presets: presets.counts,
  };
}
