/** Editing and merging of the fields that tasks and presets stamp one by one. */
import { compareValues } from './compare-values';
import { getNextStamp, MIN_USER_STAMP } from './stamps';
import { formatClampedInstant } from '../time/instant';
import type { ReminderPreset, Task } from '../types';

export type ContentRecord = Task | ReminderPreset;

/** Properties that change together and share one stamp. */
export interface StampedField<T extends ContentRecord> {
  readonly stampName: keyof T['stamps'] & string;
  readonly keys: readonly (keyof T)[];
}

export const TASK_FIELDS: readonly StampedField<Task>[] = [
  { stampName: 'title', keys: ['title'] },
  { stampName: 'deadline', keys: ['deadlineUtc', 'timeZone'] },
  { stampName: 'notes', keys: ['notes'] },
  { stampName: 'details', keys: ['details'] },
  { stampName: 'reminders', keys: ['reminders'] },
  { stampName: 'repeat', keys: ['repeat'] },
  { stampName: 'status', keys: ['status', 'completedAt'] },
  { stampName: 'importedDeadline', keys: ['importedDeadlineUtc'] },
];

export const PRESET_FIELDS: readonly StampedField<ReminderPreset>[] = [
  { stampName: 'label', keys: ['label'] },
  { stampName: 'offsetMinutes', keys: ['offsetMinutes'] },
  { stampName: 'sortOrder', keys: ['sortOrder'] },
  { stampName: 'isDefault', keys: ['isDefault'] },
];

function getStamp<T extends ContentRecord>(record: T, { stampName }: StampedField<T>): number {
  const stamps: Readonly<Record<string, number>> = record.stamps;
  return stamps[stampName] ?? 0;
}

function compareField<T extends ContentRecord>(left: T, right: T, field: StampedField<T>): number {
  for (const key of field.keys) {
    const order = compareValues(left[key], right[key]);
    if (order !== 0) return order;
  }
  return 0;
}

/** Sets `stamps`, and derives `deleted` from them. */
export function setStamps<T extends ContentRecord>(record: T, changes: Record<string, number>): T {
  const stamps = { ...record.stamps, ...changes };
  return { ...record, stamps, deleted: stamps.deleted >= stamps.undeleted };
}

/** Sets the stamps of a user's edit. From then on, no generated deletion can remove the record. */
export function stampEdit<T extends ContentRecord>(
  record: T,
  changes: Record<string, number>,
  nowMs: number,
): T {
  const updatedAt = formatClampedInstant(Math.max(nowMs, Date.parse(record.updatedAt) + 1));
  const undeleted = Math.max(record.stamps.undeleted, MIN_USER_STAMP);
  return setStamps({ ...record, updatedAt }, { undeleted, ...changes });
}

/** Stamps only the fields that `changes` alters, and returns `record` when there are none. */
export function editFields<T extends ContentRecord>(
  record: T,
  changes: Partial<T>,
  fields: readonly StampedField<T>[],
  nowMs: number,
): T {
  const editedRecord = { ...record, ...changes };
  const stampEntries = fields
    .filter((field) => compareField(record, editedRecord, field) !== 0)
    .map((field) => [field.stampName, getNextStamp('edited', getStamp(record, field), nowMs)]);
  if (stampEntries.length === 0) return record;
  return stampEdit(editedRecord, Object.fromEntries(stampEntries), nowMs);
}

/**
 * Takes each field from the record with the later stamp or, on a tie, the greater value. Returns
 * `local` when `remote` adds nothing.
 */
export function mergeFields<T extends ContentRecord>(
  local: T,
  remote: T,
  fields: readonly StampedField<T>[],
): T {
  const values: Partial<T> = {};
  const stamps: Record<string, number> = {};
  for (const field of fields) {
    const order =
      getStamp(remote, field) - getStamp(local, field) || compareField(remote, local, field);
    if (order <= 0) continue;
    stamps[field.stampName] = getStamp(remote, field);
    for (const key of field.keys) values[key] = remote[key];
  }
  for (const stampName of ['deleted', 'undeleted'] as const) {
    if (remote.stamps[stampName] > local.stamps[stampName])
      stamps[stampName] = remote.stamps[stampName];
  }

  if (Object.keys(stamps).length === 0 && remote.updatedAt <= local.updatedAt) return local;
  const updatedAt = remote.updatedAt > local.updatedAt ? remote.updatedAt : local.updatedAt;
  return setStamps({ ...local, ...values, updatedAt }, stamps);
}
