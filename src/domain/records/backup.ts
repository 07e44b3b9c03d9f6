/** The backup file. */
import * as S from 'sury';

import { isActiveRecord } from './deletion';
import {
  type DocumentError,
  parseDocument,
  parsePresetRecord,
  parseTaskRecord,
  serializeDocument,
} from './documents';
import { indexRecords } from './merge';
import { instantSchema } from './value-schemas';
import { listSkipTombstones } from '../repeat/skipped-occurrences';
import { formatInstant } from '../time/instant';
import type { RecordSet, SyncRecord } from '../types';

/** A larger file is read only when `isBackupText` accepts its start. A backup has no size limit. */
export const MAX_UNIDENTIFIED_FILE_SIZE_BYTES = 10 * 1024 * 1024;

/** `corrupt` is any backup that cannot be read, whether cut off or damaged. */
export type BackupError =
  'empty' | 'not-json' | 'leading-text' | 'corrupt' | 'not-backup' | 'newer-version';

export interface ValidBackup {
  readonly isValid: true;
  readonly recordSet: RecordSet;
  readonly exportedAt: string;
  readonly invalidTaskCount: number;
  readonly invalidPresetCount: number;
  /** The records whose id an earlier one in the file has. A restore merges them into one. */
  readonly duplicateIdCount: number;
}

type ParsedBackup = ValidBackup | { readonly isValid: false; readonly error: BackupError };

const BACKUP_FORMAT = 'dueline-backup';
/** Identifies a backup in text that cannot be parsed or validated. */
const FORMAT_FIELD_PATTERN = new RegExp(`"format"\\s*:\\s*"${BACKUP_FORMAT}"`);

const backupSchema = S.object({
  format: S.literal(BACKUP_FORMAT),
  exportedAt: instantSchema,
  tasks: S.array(S.unknown),
  presets: S.array(S.unknown),
});

/** Omits deleted records, so a shared file holds no text that the user deleted. */
export function serializeBackup({ tasks, presets }: RecordSet, nowMs: number): string {
  return serializeDocument({
    format: BACKUP_FORMAT,
    exportedAt: formatInstant(nowMs),
    tasks: [...tasks.filter(isActiveRecord), ...listSkipTombstones(tasks, nowMs)],
    presets: presets.filter(isActiveRecord),
  });
}

/** `today` is the date in the device's zone, such as "2027-01-12". */
export function getBackupFileName(today: string): string {
  return `dueline-backup-${today}.json`;
}

/** `text` may be only the start of a file, because `serializeBackup` writes the format there. */
export function isBackupText(text: string): boolean {
  return text.trimStart().startsWith('{') && FORMAT_FIELD_PATTERN.test(text);
}

function getBackupError(text: string, documentError: DocumentError): BackupError {
  if (isBackupText(text)) return documentError === 'newer-version' ? 'newer-version' : 'corrupt';
  if (documentError !== 'not-json') return 'not-backup';
  return FORMAT_FIELD_PATTERN.test(text) ? 'leading-text' : 'not-json';
}

function countDuplicateIds(records: readonly SyncRecord[]): number {
  return records.length - indexRecords(records).size;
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

  const { content, schemaVersion } = document;
  const tasks = content.tasks.flatMap((value) => parseTaskRecord(value, schemaVersion) ?? []);
  const presets = content.presets.flatMap((value) => parsePresetRecord(value, schemaVersion) ?? []);
  return {
    isValid: true,
    recordSet: { tasks, presets },
    exportedAt: content.exportedAt,
    invalidTaskCount: content.tasks.length - tasks.length,
    invalidPresetCount: content.presets.length - presets.length,
    duplicateIdCount: countDuplicateIds(tasks) + countDuplicateIds(presets),
  };
}
