/** Each function returns only the records that must be added or replaced. */
import { parseOccurrenceId } from './occurrence-id';
import {
  findCurrentIndex,
  findSeries,
  generateOccurrence,
  getRuleDeadline,
  type Series,
} from './series';
import { hasContent, isActiveRecord, isDeletedByUser } from '../records/deletion';
import {
  adoptRepeat,
  applyRuleDeadline,
  isUntouched,
  reinstateTask,
  withdrawTask,
} from '../records/generated-tasks';
import type { Task, TaskRecord } from '../types';

function applyLatestRule(series: Series, index: number, task: Task, nowMs: number): TaskRecord {
  const taskWithRule = adoptRepeat(task, series.ruleSource);
  if (index <= series.anchorIndex || !isUntouched(task)) return taskWithRule;
  const deadline = getRuleDeadline(series, index);
  return deadline ? applyRuleDeadline(taskWithRule, deadline) : withdrawTask(task, nowMs);
}

/** A new rule can repeat the deadline of an untouched occurrence that an earlier rule left behind. */
function withdrawDuplicates({ recordsByIndex, anchorIndex }: Series, nowMs: number): TaskRecord[] {
  const untouchedEntries = [...recordsByIndex].filter(
    (entry): entry is [number, Task] => isActiveRecord(entry[1]) && isUntouched(entry[1]),
  );
  const lastIndexByDeadline = new Map(
    untouchedEntries
      .sort(([leftIndex], [rightIndex]) => leftIndex - rightIndex)
      .map(([index, task]) => [task.deadlineUtc, index]),
  );
  return untouchedEntries
    .filter(
      ([index, task]) => index < anchorIndex && lastIndexByDeadline.get(task.deadlineUtc) !== index,
    )
    .map(([, task]) => withdrawTask(task, nowMs));
}

/**
 * Applies the latest rule to every occurrence, and generates the current one if it is missing. It
 * never withdraws one because of the time, or devices with different clocks would undo each other.
 */
export function reconcileSeries(series: Series, nowMs: number): TaskRecord[] {
  const changedRecords: TaskRecord[] = [];
  const recordsByIndex = new Map(series.recordsByIndex);
  for (const [index, record] of series.recordsByIndex) {
    const updatedRecord = hasContent(record)
      ? applyLatestRule(series, index, record, nowMs)
      : record;
    if (updatedRecord === record) continue;
    changedRecords.push(updatedRecord);
    recordsByIndex.set(index, updatedRecord);
  }

  const updatedSeries = { ...series, recordsByIndex };
  const currentIndex = findCurrentIndex(series, nowMs);
  const occurrence = generateOccurrence(updatedSeries, currentIndex, nowMs);
  if (occurrence) {
    changedRecords.push(occurrence);
    recordsByIndex.set(currentIndex, occurrence);
  }
  return [...changedRecords, ...withdrawDuplicates(updatedSeries, nowMs)];
}

/** Withdraws the occurrences after `task` that are still ahead and that the user has not touched. */
export function withdrawSuccessors(
  records: readonly TaskRecord[],
  task: Task,
  nowMs: number,
): TaskRecord[] {
  const series = task.repeat && findSeries(records, task.id);
  const taskIndex = parseOccurrenceId(task.id).index;
  return [...(series?.recordsByIndex ?? [])].flatMap(([index, record]) => {
    if (index <= taskIndex || !isActiveRecord(record) || !isUntouched(record)) return [];
    return Date.parse(record.deadlineUtc) > nowMs ? [withdrawTask(record, nowMs)] : [];
  });
}

/** Brings back the occurrences in the series of `taskId` that were withdrawn after `previousRecords`. */
export function reinstateOccurrences(
  records: readonly TaskRecord[],
  previousRecords: readonly TaskRecord[],
  taskId: string,
  nowMs: number,
): Task[] {
  const series = findSeries(records, taskId);
  const previousSeries = findSeries(previousRecords, taskId);
  return [...(previousSeries?.recordsByIndex ?? [])].flatMap(([index, previousRecord]) => {
    const record = series?.recordsByIndex.get(index);
    const isWithdrawn = record?.deleted && !isDeletedByUser(record);
    return isWithdrawn && isActiveRecord(previousRecord)
      ? [reinstateTask(previousRecord, record, nowMs)]
      : [];
  });
}

/** Returns the earliest time at which a series needs its next occurrence, or null if none will. */
export function getNextReconciliationMs(
  seriesList: readonly Series[],
  nowMs: number,
): number | null {
  const timesMs = seriesList.flatMap((series) => {
    const deadline = getRuleDeadline(series, findCurrentIndex(series, nowMs));
    return deadline ? [Date.parse(deadline.deadlineUtc)] : [];
  });
  return timesMs.length === 0 ? null : Math.min(...timesMs);
}
