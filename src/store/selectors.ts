/** Selectors return the same array until their records change, so hooks can use them directly. */
import { NO_FOCUS } from '@/domain/defaults';
import { memoizeByKey, memoizeLatest } from '@/domain/memoize';
import { getDeletedAt, hasContent, isActiveRecord } from '@/domain/records/deletion';
import { canBelongToSeries, listSeries, type Series } from '@/domain/repeat/series';
import type { DisplayContext } from '@/domain/tasks/deadline-format';
import { compareByDeadline, compareByLatestCompletion } from '@/domain/tasks/task-order';
import { compareStrings } from '@/domain/text/strings';
import type {
  FocusState,
  PresetRecord,
  RecordSet,
  ReminderPreset,
  Task,
  TaskRecord,
} from '@/domain/types';

import type { AppState, StoredState } from './app-state';
import { createTaskSorter } from './sorted-tasks';

type TaskState = Pick<StoredState, 'taskRecords'>;

const listOpenTasks = createTaskSorter(
  (record): record is Task => isActiveRecord(record) && record.status === 'open',
  compareByDeadline,
);

const listDoneTasks = createTaskSorter(
  (record): record is Task => isActiveRecord(record) && record.status === 'done',
  compareByLatestCompletion,
);

const listDeletedTasks = createTaskSorter(
  (record): record is Task => record.deleted && hasContent(record),
  (left, right) =>
    compareStrings(getDeletedAt(right), getDeletedAt(left)) || compareStrings(left.id, right.id),
);

const listSeriesRecords = createTaskSorter(
  (record): record is TaskRecord => canBelongToSeries(record),
  (left, right) => compareStrings(left.id, right.id),
);

const listLatestSeries = memoizeLatest(listSeries);

/** A screen selects its task on every render, so each id is searched for once per edit. */
const getRecordLookup = memoizeLatest((records: readonly TaskRecord[]) =>
  memoizeByKey((taskId: string) => records.find(({ id }) => id === taskId)),
);

const listPresets = memoizeLatest((records: readonly PresetRecord[]) =>
  records
    .filter(isActiveRecord<ReminderPreset>)
    .sort((left, right) => left.sortOrder - right.sortOrder || compareStrings(left.id, right.id)),
);

/** Returns open tasks in deadline order. */
export function selectOpenTasks(state: TaskState): readonly Task[] {
  return listOpenTasks(state.taskRecords);
}

/** Returns done tasks, archived ones included, latest completion first. */
export function selectDoneTasks(state: TaskState): readonly Task[] {
  return listDoneTasks(state.taskRecords);
}

/** Returns the deleted tasks that can still be restored, latest deletion first. */
export function selectDeletedTasks(state: TaskState): readonly Task[] {
  return listDeletedTasks(state.taskRecords);
}

/** Returns the same array after an edit of a task that does not repeat. */
export function selectSeries(state: TaskState): readonly Series[] {
  return listLatestSeries(listSeriesRecords(state.taskRecords));
}

/** Returns presets that are not deleted, in the user's order. */
export function selectPresets(
  state: Pick<StoredState, 'presetRecords'>,
): readonly ReminderPreset[] {
  return listPresets(state.presetRecords);
}

/** Returns the task with `taskId`, unless it is unknown or deleted. */
export function selectTask(state: TaskState, taskId: string | null): Task | undefined {
  if (taskId === null) return undefined;
  const record = getRecordLookup(state.taskRecords)(taskId);
  return record && isActiveRecord(record) ? record : undefined;
}

export function selectOpenTask(state: TaskState, taskId: string | null): Task | undefined {
  const task = selectTask(state, taskId);
  return task?.status === 'open' ? task : undefined;
}

export function selectDeletedTask(state: TaskState, taskId: string): Task | undefined {
  return selectDeletedTasks(state).find(({ id }) => id === taskId);
}

/** Returns `state.focus` while its task is open, and no focus otherwise. */
export function selectValidFocus(state: Pick<StoredState, 'taskRecords' | 'focus'>): FocusState {
  return selectOpenTask(state, state.focus.taskId) ? state.focus : NO_FOCUS;
}

/** Returns every record that syncs, deleted ones included, as a new object each call. */
export function selectRecordSet(state: StoredState): RecordSet {
  return { tasks: state.taskRecords, presets: state.presetRecords };
}

/** Returns what the formatters need, as a new object each call. */
export function selectDisplayContext(state: AppState, nowMs: number): DisplayContext {
  return { nowMs, region: state.region, zoneDisplay: state.settings.zoneDisplay };
}

/** Returns whether a change that the user made would be lost if the app closed. */
export function selectHasUnsavedChanges(state: Pick<AppState, 'unsavedChangeCount'>): boolean {
  return state.unsavedChangeCount > 0;
}
