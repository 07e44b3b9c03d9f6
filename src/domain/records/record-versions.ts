/** Versioning, merging and expiry of the records that sync. */
import { compareStrings } from '../text/strings';
import { DAY_MS, formatInstant } from '../time/instant';
import type { SyncRecord, Tombstone } from '../types';

const DELETED_CONTENT_RETENTION_MS = 30 * DAY_MS;

/** Returns whether `record` has not been deleted. */
export function isActiveRecord<T extends SyncRecord>(record: T | Tombstone): record is T {
  return !record.deleted;
}

/** Returns the `updatedAt` of an edit, which exceeds the previous one even if the clock is behind. */
export function getNextUpdatedAt(previousUpdatedAt: string, nowMs: number): string {
  return formatInstant(Math.max(nowMs, Date.parse(previousUpdatedAt) + 1));
}

export function editRecord<T extends SyncRecord>(record: T, changes: Partial<T>, nowMs: number): T {
  return { ...record, ...changes, updatedAt: getNextUpdatedAt(record.updatedAt, nowMs) };
}

/** Returns JSON with sorted object keys, so equal values give equal strings. */
function serializeCanonically(value: unknown): string {
  return JSON.stringify(value, (_key, child: unknown) => {
    if (child === null || typeof child !== 'object' || Array.isArray(child)) return child;
    return Object.fromEntries(
      Object.entries(child).sort(([leftKey], [rightKey]) => compareStrings(leftKey, rightKey)),
    );
  });
}

/**
 * Returns whether `candidate` replaces `current`: the later edit wins, then a deletion, then the
 * greater canonical JSON. That last rule also prefers a tombstone to the same deletion with content.
 */
export function isNewerVersion(candidate: SyncRecord, current: SyncRecord): boolean {
  if (candidate.updatedAt !== current.updatedAt) return candidate.updatedAt > current.updatedAt;
  if (candidate.deleted !== current.deleted) return candidate.deleted;
  // Nearly every tie is one version compared with its copy, which needs no key sorting.
  if (JSON.stringify(candidate) === JSON.stringify(current)) return false;
  return serializeCanonically(candidate) > serializeCanonically(current);
}

/**
 * Returns the newest version of each record. Unchanged records keep their identity, and the result
 * is `localRecords` itself when nothing changed.
 */
export function mergeRecords<T extends SyncRecord>(
  localRecords: readonly T[],
  remoteRecords: readonly T[],
): readonly T[] {
  const recordsById = indexRecords(localRecords);
  let hasChanged = false;
  for (const remoteRecord of remoteRecords) {
    const currentRecord = recordsById.get(remoteRecord.id);
    if (!currentRecord || isNewerVersion(remoteRecord, currentRecord)) {
      recordsById.set(remoteRecord.id, remoteRecord);
      hasChanged = true;
    }
  }
  return hasChanged ? [...recordsById.values()] : localRecords;
}

export function indexRecords<T extends SyncRecord>(records: readonly T[]): Map<string, T> {
  return new Map(records.map((record) => [record.id, record]));
}

/**
 * Drops the content of records deleted over 30 days ago. The tombstone itself is permanent, or a
 * device that was offline for longer would restore the record. Returns `records` if none expired.
 */
export function expireDeletedContent<T extends SyncRecord>(
  records: readonly (T | Tombstone)[],
  nowMs: number,
): readonly (T | Tombstone)[] {
  const cutoffUtc = formatInstant(nowMs - DELETED_CONTENT_RETENTION_MS);
  const tombstones = records
    .filter((record) => record.deleted && record.updatedAt < cutoffUtc)
    .map(({ id, updatedAt }): Tombstone => ({ id, updatedAt, deleted: true }));
  return tombstones.length === 0 ? records : mergeRecords(records, tombstones);
}
