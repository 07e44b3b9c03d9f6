import { deleteRecord, undeleteRecord } from '@/domain/records/deletion';
import { editTask } from '@/domain/records/task-edits';
import { parseOccurrenceId } from '@/domain/repeat/occurrence-id';
import { getStoppedRepeat } from '@/domain/repeat/repeat-edits';
import { findSeries, generateOccurrence } from '@/domain/repeat/series';
import { reconcileSeries } from '@/domain/repeat/series-updates';
import type { Task } from '@/domain/types';

import type { ActionContext } from './app-state';
import { commitTask, replaceRecords, setTaskRecords } from './commit-tasks';
import { selectDeletedTask, selectSeries, selectTask } from './selectors';

export interface RepeatActions {
  /** Deletes the task and ends its series there. */
  stopRepeating(taskId: string): void;
  /** Reverses `stopRepeating`. `repeat` is the value that the task had before. */
  resumeRepeating(taskId: string, repeat: Task['repeat']): void;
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

    resumeRepeating(taskId, repeat) {
      const task = selectDeletedTask(getState(), taskId);
      if (!task) return;
      const resumedTask = editTask(task, { repeat }, getEditContext());
      commitTask(actionContext, undeleteRecord(resumedTask, getNowMs()));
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
