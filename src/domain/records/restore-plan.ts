import { compareValues } from './compare-values';
import { BACKUP_WRITER_PREFIX, listDetailsConflicts, listNotesConflicts } from './conflicts';
import { hasContent, isActiveRecord, undeleteRecord } from './deletion';
import { indexRecords, mergePresets, mergeTasks } from './merge';
import { findMissingDetails, findMissingNotes } from './missing-text';
import {
  type ContentRecord,
  PRESET_FIELDS,
  type StampedField,
  TASK_FIELDS,
} from './stamped-fields';
import type { EditContext } from './task-edits';
import { addConflict, type TextHistory, type TextRegister, type Writer } from './text-history';
import { getDetailsRegister, getNotesRegister } from './text-registers';
import type { RecordSet, Task, Tombstone } from '../types';

export interface RestoreCounts {
  readonly addedCount: number;
  readonly undeletedCount: number;
  /** Records in which the backup has a newer value. */
  readonly updatedCount: number;
}

export interface RestorePlan {
  /** The records to pass to `mergeRecordSet`. None of them is deleted. */
  readonly recordSet: RecordSet;
  readonly tasks: RestoreCounts;
  readonly presets: RestoreCounts;
  /** Tasks that gain a conflict, because the backup's notes or details differ from theirs. */
  readonly conflictedTaskCount: number;
}

/** Adds each of `versions` as a conflict, unless `register` already holds all of its text. */
function keepMissingText<Value extends { readonly length: number }>(
  register: TextRegister<Value>,
  versions: readonly TextRegister<Value>[],
  findMissingValue: (value: Value, otherValue: Value) => Value,
  writer: Writer,
): TextHistory<Value> {
  const backupWriter = { ...writer, writerId: BACKUP_WRITER_PREFIX + writer.writerId };
  return versions.reduce((history, version) => {
    const isHeld = [register, ...history.conflicts].some(
      ({ value }) => findMissingValue(value, version.value).length === 0,
    );
    return isHeld ? history : addConflict(history, backupWriter, version);
  }, register.history);
}

/**
 * Merges `backup` into `local`, and keeps the backup's text even where a later edit replaced it.
 * The local text is kept too when the stamps are equal, as they are in a backup edited by hand.
 */
function mergeBackupTask(local: Task, backup: Task, writer: Writer): Task {
  const task = mergeTasks(local, backup);
  const listVersions = <Value>(
    getRegister: (task: Task) => TextRegister<Value>,
  ): TextRegister<Value>[] =>
    getRegister(local).stamp === getRegister(backup).stamp
      ? [getRegister(backup), getRegister(local)]
      : [getRegister(backup)];

  const notesHistory = keepMissingText(
    getNotesRegister(task),
    listVersions(getNotesRegister),
    findMissingNotes,
    writer,
  );
  const detailsHistory = keepMissingText(
    getDetailsRegister(task),
    listVersions(getDetailsRegister),
    findMissingDetails,
    writer,
  );
  const isUnchanged = notesHistory === task.notesHistory && detailsHistory === task.detailsHistory;
  return isUnchanged ? task : { ...task, notesHistory, detailsHistory };
}

/** Returns the records that `backupRecords` add to or change in `localRecordsById`. */
function buildRestoredRecords<T extends ContentRecord>(
  localRecordsById: ReadonlyMap<string, T | Tombstone>,
  backupRecords: readonly (T | Tombstone)[],
  mergeContent: (local: T, backup: T) => T,
  nowMs: number,
): T[] {
  const restoredRecordsById = new Map<string, T>();
  for (const backup of backupRecords.filter(isActiveRecord<T>)) {
    const local = restoredRecordsById.get(backup.id) ?? localRecordsById.get(backup.id);
    const record = local && hasContent(local) ? mergeContent(local, backup) : backup;
    if (record === local && !local.deleted) continue;
    // Without a new stamp, a deletion that has not arrived yet would remove the record again.
    restoredRecordsById.set(record.id, undeleteRecord(record, nowMs, local));
  }
  return [...restoredRecordsById.values()];
}

function countChanges<T extends ContentRecord>(
  localRecordsById: ReadonlyMap<string, T | Tombstone>,
  restoredRecords: readonly T[],
  fields: readonly StampedField<T>[],
): RestoreCounts {
  const fieldKeys = fields.flatMap(({ keys }) => keys);
  const counts = { addedCount: 0, undeletedCount: 0, updatedCount: 0 };
  for (const record of restoredRecords) {
    const local = localRecordsById.get(record.id);
    if (!local) counts.addedCount += 1;
    else if (!isActiveRecord(local)) counts.undeletedCount += 1;
    else if (fieldKeys.some((key) => compareValues(record[key], local[key]) !== 0))
      counts.updatedCount += 1;
  }
  return counts;
}

function listConflictIds(record: Task | Tombstone | undefined): string[] {
  if (!record || !hasContent(record)) return [];
  return [...listNotesConflicts(record), ...listDetailsConflicts(record)].map(({ id }) => id);
}

/** Adds missing records, undeletes deleted ones, takes newer values and deletes nothing. */
export function planRestore(
  localRecordSet: RecordSet,
  backupRecordSet: RecordSet,
  { nowMs, ...writer }: EditContext,
): RestorePlan {
  const localTasksById = indexRecords(localRecordSet.tasks);
  const localPresetsById = indexRecords(localRecordSet.presets);
  const tasks = buildRestoredRecords<Task>(
    localTasksById,
    backupRecordSet.tasks,
    (local, backup) => mergeBackupTask(local, backup, writer),
    nowMs,
  );
  const presets = buildRestoredRecords(
    localPresetsById,
    backupRecordSet.presets,
    mergePresets,
    nowMs,
  );
  const conflictedTasks = tasks.filter((task) => {
    const previousIds = listConflictIds(localTasksById.get(task.id));
    return listConflictIds(task).some((id) => !previousIds.includes(id));
  });

  return {
    recordSet: { tasks, presets },
    tasks: countChanges(localTasksById, tasks, TASK_FIELDS),
    presets: countChanges(localPresetsById, presets, PRESET_FIELDS),
    conflictedTaskCount: conflictedTasks.length,
  };
}
