import { deleteRecord, undeleteRecord } from '@/domain/records/deletion';
import { editTask } from '@/domain/records/task-edits';
import { parseOccurrenceId } from '@/domain/repeat/occurrence-id';
import { getStoppedRepeat } from '@/domain/repeat/repeat-edits';
import { findSeries, generateOccurrence } from '@/domain/repeat/series';
import { reconcileSeries, reinstateOccurrences } from '@/domain/repeat/series-updates';
import type { TaskRecord } from '@/domain/types';

import type { ActionContext } from './app-state';
import { commitTask, replaceRecords, setTaskRecords } from './commit-tasks';
import { selectDeletedTask, selectSeries, selectTask } from './selectors';

export interface RepeatActions {
  /** Deletes the task and ends its series there. */
  stopRepeating(taskId: string): void;
  /** Reverses `stopRepeating`. `previousRecords` are the task records from before it. */
  resumeRepeating(taskId: string, previousRecords: readonly TaskRecord[]): void;
  /** Creates the occurrence that a reminder or a widget named before it existed. */
  ensureOccurrence(taskId: string): void;
  /** Creates the occurrences that are due because time has passed. */
  reconcileAllSeries(): void;
}

export function createRepeatActions(actionContext: ActionContext): RepeatActions {
  const { getState, getNowMs, getEditContext } = actionContext;

  return {
    stopRepeating(taskId) {
      const task = selectTask(getState(), taskId);
      if (!task) return;
      const repeat = getStoppedRepeat(task);
      const stoppedTask = editTask(task, { repeat }, getEditContext());
      commitTask(actionContext, deleteRecord(stoppedTask, getNowMs()));
    },

    resumeRepeating(taskId, previousRecords) {
      const task = selectDeletedTask(getState(), taskId);
      const previousTask = selectTask({ taskRecords: previousRecords }, taskId);
      if (!task || !previousTask) return;
      const resumedTask = editTask(task, { repeat: previousTask.repeat }, getEditContext());
      commitTask(
        actionContext,
        undeleteRecord(resumedTask, getNowMs()),
        reinstateOccurrences(getState().taskRecords, previousRecords, taskId, getNowMs()),
      );
    },

    ensureOccurrence(taskId) {
      const series = findSeries(getState().taskRecords, taskId);
      const task =
        series && generateOccurrence(series, parseOccurrenceId(taskId).index, getNowMs());
      if (task) commitTask(actionContext, task);
    },

    reconcileAllSeries() {
      const changedRecords = selectSeries(getState()).flatMap((series) =>
        reconcileSeries(series, getNowMs()),
      );
      setTaskRecords(actionContext, replaceRecords(getState().taskRecords, changedRecords));
    },
  };
}
