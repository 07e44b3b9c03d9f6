/** Each function returns its `local` argument itself when `remote` adds nothing to it. */
import { createTombstone, hasContent } from './deletion';
import { findMissingDetails, findMissingNotes } from './missing-text';
import { type ContentRecord, mergeFields, PRESET_FIELDS, TASK_FIELDS } from './stamped-fields';
import { hasDroppedWrite, listWrites, mergeHistories, type TextRegister } from './text-history';
import { getDetailsRegister, getNotesRegister } from './text-registers';
import type {
  PresetRecord,
  RecordSet,
  ReminderPreset,
  SyncRecord,
  Task,
  TaskRecord,
  Tombstone,
} from '../types';

export const EMPTY_RECORD_SET: RecordSet = { tasks: [], presets: [] };

export function mergeTasks(local: Task, remote: Task): Task {
  const task = mergeFields(local, remote, TASK_FIELDS);
  const notesHistory = mergeHistories(getNotesRegister(local), getNotesRegister(remote));
  const detailsHistory = mergeHistories(getDetailsRegister(local), getDetailsRegister(remote));
  const createdAt = remote.createdAt < local.createdAt ? remote.createdAt : local.createdAt;
  const isUnchanged =
    notesHistory === task.notesHistory &&
    detailsHistory === task.detailsHistory &&
    createdAt === task.createdAt;
  return isUnchanged ? task : { ...task, notesHistory, detailsHistory, createdAt };
}

export function mergePresets(local: ReminderPreset, remote: ReminderPreset): ReminderPreset {
  return mergeFields(local, remote, PRESET_FIELDS);
}

/** A tombstone loses only to a record that was undeleted after it. */
function mergeRecord<T extends ContentRecord>(
  local: T | Tombstone,
  remote: T | Tombstone,
  mergeContent: (local: T, remote: T) => T,
): T | Tombstone {
  if (local === remote) return local;
  if (hasContent(local) && hasContent(remote)) return mergeContent(local, remote);
  if (hasContent(local) && local.stamps.undeleted > remote.stamps.deleted) return local;
  if (hasContent(remote) && remote.stamps.undeleted > local.stamps.deleted) return remote;
  if (!hasContent(local) && local.stamps.deleted >= remote.stamps.deleted) return local;
  return createTombstone(local.id, Math.max(local.stamps.deleted, remote.stamps.deleted));
}

export function mergeTaskRecord(local: TaskRecord, remote: TaskRecord): TaskRecord {
  return mergeRecord(local, remote, mergeTasks);
}

export function mergePresetRecord(local: PresetRecord, remote: PresetRecord): PresetRecord {
  return mergeRecord(local, remote, mergePresets);
}

export function indexRecords<T extends SyncRecord>(records: readonly T[]): Map<string, T> {
  return new Map(records.map((record) => [record.id, record]));
}

/** A record keeps its index, an unchanged one keeps its identity, and new ones are appended. */
export function mergeRecords<T extends SyncRecord>(
  local: readonly T[],
  remote: readonly T[],
  mergePair: (local: T, remote: T) => T,
): readonly T[] {
  if (remote.length === 0) return local;
  const recordsById = indexRecords(local);
  let hasChanged = false;
  for (const remoteRecord of remote) {
    const localRecord = recordsById.get(remoteRecord.id);
    const record = localRecord ? mergePair(localRecord, remoteRecord) : remoteRecord;
    if (record === localRecord) continue;
    recordsById.set(record.id, record);
    hasChanged = true;
  }
  return hasChanged ? [...recordsById.values()] : local;
}

export function mergeRecordSets(local: RecordSet, remote: RecordSet): RecordSet {
  const tasks = mergeRecords(local.tasks, remote.tasks, mergeTaskRecord);
  const presets = mergeRecords(local.presets, remote.presets, mergePresetRecord);
  return tasks === local.tasks && presets === local.presets ? local : { tasks, presets };
}

/** A discarded conflict may still be the value in `earlier`, so a replaced value counts too. */
function hasDroppedText<Value extends { readonly length: number }>(
  earlier: TextRegister<Value>,
  current: TextRegister<Value>,
  findMissingValue: (value: Value, otherValue: Value) => Value,
): boolean {
  return listWrites(earlier).some(
    ({ writeId, value }) =>
      hasDroppedWrite(current, writeId) && findMissingValue(current.value, value).length > 0,
  );
}

/** Returns whether `earlier` holds text that a tombstone, a Discard or an edit has since removed. */
export function holdsRemovedText(earlier: SyncRecord, current: SyncRecord): boolean {
  if (!hasContent<ContentRecord>(earlier)) return false;
  if (!hasContent<ContentRecord>(current)) return true;
  if (!('notes' in earlier && 'notes' in current)) return false;
  return (
    hasDroppedText(getNotesRegister(earlier), getNotesRegister(current), findMissingNotes) ||
    hasDroppedText(getDetailsRegister(earlier), getDetailsRegister(current), findMissingDetails)
  );
}
