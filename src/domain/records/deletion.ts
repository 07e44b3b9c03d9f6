/** Deletion, its reversal, and the removal of a deleted record's content. */
import { type ContentRecord, stampEdit } from './stamped-fields';
import { getNextStamp, getStampInstant, getStampTimeMs, isGeneratedStamp } from './stamps';
import { DAY_MS } from '../time/instant';
import type { SyncRecord, Tombstone } from '../types';

export const DELETED_CONTENT_RETENTION_DAYS = 30;

/** Returns whether `record` has not been deleted. */
export function isActiveRecord<T extends ContentRecord>(record: T | Tombstone): record is T {
  return !record.deleted;
}

/** Returns whether `record` is not a tombstone. It may still be deleted. */
export function hasContent<T extends ContentRecord>(record: T | Tombstone): record is T {
  return 'undeleted' in record.stamps;
}

/** Returns false for a record that the app generated and then withdrew. */
export function isDeletedByUser(record: SyncRecord): boolean {
  return record.deleted && !isGeneratedStamp(record.stamps.deleted);
}

export function getDeletedAt(record: SyncRecord): string {
  return getStampInstant(record.stamps.deleted);
}

/** Returns the time after which the content of the deleted `record` is removed. */
export function getContentExpiryMs(record: SyncRecord): number {
  return getStampTimeMs(record.stamps.deleted) + DELETED_CONTENT_RETENTION_DAYS * DAY_MS;
}

export function createTombstone(id: string, deletedStamp: number): Tombstone {
  return {
    id,
    updatedAt: getStampInstant(deletedStamp),
    deleted: true,
    stamps: { deleted: deletedStamp },
  };
}

export function deleteRecord<T extends ContentRecord>(record: T, nowMs: number): T {
  const deleted = getNextStamp('edited', record.stamps.undeleted, nowMs);
  return stampEdit(record, { deleted }, nowMs);
}

/** Also overrides any deletion in `otherRecord`, and any earlier one that has not arrived yet. */
export function undeleteRecord<T extends ContentRecord>(
  record: T,
  nowMs: number,
  otherRecord: SyncRecord = record,
): T {
  const { deleted, undeleted } = record.stamps;
  const latestStamp = Math.max(deleted, undeleted, otherRecord.stamps.deleted);
  return stampEdit(record, { undeleted: getNextStamp('edited', latestStamp, nowMs) }, nowMs);
}

/** Drops all text of the deleted `record`, conflicts included. */
export function removeContent(record: ContentRecord): Tombstone {
  return createTombstone(record.id, record.stamps.deleted);
}

/**
 * Drops the content of records deleted over 30 days ago. The tombstone itself is permanent, or a
 * device that was offline for longer would restore the record. Returns `records` if none expired.
 */
export function expireDeletedContent<T extends ContentRecord>(
  records: readonly (T | Tombstone)[],
  nowMs: number,
): readonly (T | Tombstone)[] {
  const isExpired = (record: T | Tombstone): record is T =>
    record.deleted && hasContent(record) && getContentExpiryMs(record) < nowMs;
  if (!records.some(isExpired)) return records;
  return records.map((record) => (isExpired(record) ? removeContent(record) : record));
}
