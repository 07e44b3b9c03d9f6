/** A series is the tasks whose ids share a series id, read together with their latest rule. */
import { formatOccurrenceId, parseOccurrenceId } from './occurrence-id';
import { findNextOccurrenceIndex, getOccurrenceUtc, hasOccurrence } from './repeat-rule';
import { hasContent, isDeletedByUser } from '../records/deletion';
import { compareByRepeatVersion, generateTask, inheritStamps } from '../records/generated-tasks';
import { MAX_OCCURRENCE_INDEX } from '../records/schemas';
import { resetSteps } from '../tasks/note-steps';
import { isKnownZone } from '../time/time-zone';
import type { Deadline, RepeatRule, Task, TaskRecord } from '../types';

export interface Series {
  readonly id: string;
  /** Includes deleted occurrences and tombstones. */
  readonly recordsByIndex: ReadonlyMap<number, TaskRecord>;
  /** The occurrence whose `repeat` is the latest. */
  readonly ruleSource: Task;
  readonly anchorIndex: number;
  /** When null, the series was stopped. */
  readonly rule: RepeatRule | null;
}

function buildSeries(id: string, recordsByIndex: ReadonlyMap<number, TaskRecord>): Series[] {
  const ruleSource = [...recordsByIndex.values()]
    .filter(hasContent<Task>)
    .sort(compareByRepeatVersion)
    .at(-1);
  if (!ruleSource?.repeat) return [];
  const { anchorIndex, rule } = ruleSource.repeat;
  // A device that does not know the zone leaves the series to those that do.
  if (rule && !isKnownZone(rule.timeZone)) return [];
  return [{ id, recordsByIndex, ruleSource, anchorIndex, rule }];
}

/** A tombstone no longer says whether it repeated. */
export function canBelongToSeries(record: TaskRecord): boolean {
  return !('repeat' in record) || record.repeat !== null;
}

export function listSeries(records: readonly TaskRecord[]): Series[] {
  const recordsBySeriesId = new Map<string, Map<number, TaskRecord>>();
  for (const record of records) {
    if (!canBelongToSeries(record)) continue;
    const { seriesId, index } = parseOccurrenceId(record.id);
    const recordsByIndex = recordsBySeriesId.get(seriesId) ?? new Map<number, TaskRecord>();
    recordsBySeriesId.set(seriesId, recordsByIndex.set(index, record));
  }
  return [...recordsBySeriesId].flatMap(([id, recordsByIndex]) => buildSeries(id, recordsByIndex));
}

/** Returns the series to which the task with `taskId` belongs, whether or not that task exists. */
export function findSeries(records: readonly TaskRecord[], taskId: string): Series | undefined {
  const { seriesId } = parseOccurrenceId(taskId);
  const candidates = records.filter((record) => record.id.startsWith(seriesId));
  return listSeries(candidates).find(({ id }) => id === seriesId);
}

/** Returns the unshifted deadline of occurrence `index`, or null when the rule gives it none. */
export function getRuleDeadline({ rule, anchorIndex }: Series, index: number): Deadline | null {
  const isInRange = index >= anchorIndex && index <= MAX_OCCURRENCE_INDEX;
  if (!rule || !isInRange || !hasOccurrence(rule, index - anchorIndex)) return null;
  return { deadlineUtc: getOccurrenceUtc(rule, index - anchorIndex), timeZone: rule.timeZone };
}

function isFinished(record: TaskRecord | undefined): boolean {
  if (!record) return false;
  return isDeletedByUser(record) || (hasContent(record) && record.status === 'done');
}

/** Returns the index of the first occurrence that is still ahead and neither done nor skipped. */
export function findCurrentIndex(series: Series, nowMs: number): number {
  const passedCount = series.rule ? findNextOccurrenceIndex(series.rule, nowMs) : 0;
  let index = series.anchorIndex + passedCount;
  while (isFinished(series.recordsByIndex.get(index))) index += 1;
  return index;
}

/** Returns the latest occurrence before `index` that still has its content. */
function findPredecessor({ recordsByIndex }: Series, index: number): Task | undefined {
  let predecessor: { index: number; task: Task } | undefined;
  for (const [otherIndex, record] of recordsByIndex) {
    if (otherIndex < index && otherIndex > (predecessor?.index ?? -1) && hasContent(record))
      predecessor = { index: otherIndex, task: record };
  }
  return predecessor?.task;
}

/** Returns occurrence `index` as a new task. Returns null if it exists, was skipped or has no date. */
export function generateOccurrence(series: Series, index: number, nowMs: number): Task | null {
  const record = series.recordsByIndex.get(index);
  if (record && (hasContent(record) || isDeletedByUser(record))) return null;
  const deadline = getRuleDeadline(series, index);
  if (!deadline) return null;

  const source = findPredecessor(series, index) ?? series.ruleSource;
  const content = {
    ...source,
    ...deadline,
    notes: resetSteps(source.notes),
    importedDeadlineUtc: null,
  };
  const id = formatOccurrenceId({ seriesId: series.id, index });
  return inheritStamps(generateTask(id, content, nowMs, record), source);
}
