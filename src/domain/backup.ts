/** The backup file, and what restoring one changes. */
import { z } from 'zod';

import { type DocumentError, parseDocument, parseRecords, serializeDocument } from './documents';
import { formatInstant } from './instant';
import {
  getNextUpdatedAt,
  indexRecords,
  isActiveRecord,
  isNewerVersion,
  mergeRecords,
} from './records';
import { instantSchema, presetRecordSchema, taskRecordSchema } from './schemas';
import type { RecordSet, SyncRecord } from './types';

export const MAX_BACKUP_SIZE_BYTES = 50 * 1024 * 1024;

/** `truncated` is any backup that cannot be read, whether cut off or damaged. */
export type BackupError = 'empty' | 'not-json' | 'truncated' | 'not-backup' | 'newer-version';

export type ParsedBackup =
  | {
      readonly isValid: true;
      readonly recordSet: RecordSet;
      readonly exportedAt: string;
      readonly invalidRecordCount: number;
    }
  | { readonly isValid: false; readonly error: BackupError };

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

const BACKUP_FORMAT = 'dueline-backup';
/** Identifies a backup in text that cannot be parsed or validated. */
const FORMAT_FIELD_PATTERN = new RegExp(`"format"\\s*:\\s*"${BACKUP_FORMAT}"`);

const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  exportedAt: instantSchema,
  tasks: z.array(z.unknown()),
  presets: z.array(z.unknown()),
});

/** Omits deleted records, so a shared file holds nothing that the user deleted. */
export function serializeBackup({ tasks, presets }: RecordSet, nowMs: number): string {
  return serializeDocument({
    format: BACKUP_FORMAT,
    exportedAt: formatInstant(nowMs),
    tasks: tasks.filter(isActiveRecord),
    presets: presets.filter(isActiveRecord),
  });
}

/** `today` is the date in the device's zone, such as "2027-01-12". */
export function getBackupFileName(today: string): string {
  return `dueline-backup-${today}.json`;
}

function getBackupError(text: string, documentError: DocumentError): BackupError {
  const isBackup = text.startsWith('{') && FORMAT_FIELD_PATTERN.test(text);
  if (isBackup) return documentError === 'newer-version' ? 'newer-version' : 'truncated';
  return documentError === 'not-json' ? 'not-json' : 'not-backup';
}

/** Skips and counts invalid records. */
export function parseBackup(text: string): ParsedBackup {
  // trim also removes a byte order mark, which JSON.parse rejects.
  const trimmedText = text.trim();
  if (trimmedText === '') return { isValid: false, error: 'empty' };

  const document = parseDocument(trimmedText, backupSchema);
  if (!document.isValid) {
    return { isValid: false, error: getBackupError(trimmedText, document.error) };
  }

  const tasks = parseRecords(document.content.tasks, taskRecordSchema);
  const presets = parseRecords(document.content.presets, presetRecordSchema);
  return {
    isValid: true,
    recordSet: { tasks: tasks.records, presets: presets.records },
    exportedAt: document.content.exportedAt,
    invalidRecordCount: tasks.invalidCount + presets.invalidCount,
  };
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
