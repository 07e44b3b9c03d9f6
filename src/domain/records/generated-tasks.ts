/** Tasks that the app generates: imported ones and later occurrences. Any edit by a user beats them. */
import { compareValues } from './compare-values';
import { createTombstone, isDeletedByUser, undeleteRecord } from './deletion';
import { setStamps } from './stamped-fields';
import { createStamp, getNextStamp, getStampTimeMs, isGeneratedStamp } from './stamps';
import { buildTask, type TaskContent } from './task-edits';
import type { Deadline, Task, TaskRecord, Tombstone } from '../types';

/** Returns whether the app generated `task` and no user has changed it since. */
export function isUntouched(task: Task): boolean {
  return isGeneratedStamp(task.stamps.undeleted);
}

/** Returns a task that replaces `deletedRecord`, if there is one. */
export function generateTask(
  id: string,
  content: TaskContent,
  nowMs: number,
  deletedRecord?: TaskRecord,
): Task {
  const task = buildTask(id, content, createStamp('generated', nowMs));
  if (deletedRecord && isDeletedByUser(deletedRecord))
    return undeleteRecord(task, nowMs, deletedRecord);
  return deletedRecord ? reinstateTask(task, deletedRecord, nowMs) : task;
}

/** Reverses `withdrawTask`, and leaves `task` untouched. */
export function reinstateTask(task: Task, withdrawnRecord: TaskRecord, nowMs: number): Task {
  const undeleted = getNextStamp('generated', withdrawnRecord.stamps.deleted, nowMs);
  return setStamps(task, { undeleted });
}

/** Removes an untouched `task`. A version that a user has edited on another device survives. */
export function withdrawTask(task: Task, nowMs: number): Tombstone {
  return createTombstone(task.id, getNextStamp('generated', task.stamps.undeleted, nowMs));
}

function deriveStamp(sourceStamp: number): number {
  return createStamp('generated', getStampTimeMs(sourceStamp));
}

/**
 * Dates each field of `occurrence` by the field of `source` that it came from. Of two devices that
 * generate one occurrence, the one with the newer source then wins, not the one that did so last.
 */
export function inheritStamps(occurrence: Task, { stamps }: Task): Task {
  return setStamps(occurrence, {
    title: deriveStamp(stamps.title),
    notes: deriveStamp(stamps.notes),
    details: deriveStamp(stamps.details),
    reminders: deriveStamp(stamps.reminders),
    deadline: deriveStamp(stamps.repeat),
    repeat: stamps.repeat,
  });
}

/** Orders the occurrences of a series by when their `repeat` was set. */
export function compareByRepeatVersion(left: Task, right: Task): number {
  return left.stamps.repeat - right.stamps.repeat || compareValues(left.repeat, right.repeat);
}

/** Gives `task` the `repeat` of `source` when that is the later one. This is not a user's edit. */
export function adoptRepeat(task: Task, source: Task): Task {
  if (compareByRepeatVersion(source, task) <= 0) return task;
  return setStamps({ ...task, repeat: source.repeat }, { repeat: source.stamps.repeat });
}

/**
 * Moves an untouched `task` to `deadline` once for each version of its rule, so that devices whose
 * zone data differ do not keep correcting each other.
 */
export function applyRuleDeadline(task: Task, deadline: Deadline): Task {
  const stamp = deriveStamp(task.stamps.repeat);
  if (task.stamps.deadline >= stamp) return task;
  return setStamps({ ...task, ...deadline }, { deadline: stamp });
}
