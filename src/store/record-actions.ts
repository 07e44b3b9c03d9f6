import { expireDeletedContent } from '@/domain/records/deletion';
import { mergeRecordSets } from '@/domain/records/merge';
import { planRestore, type RestorePlan } from '@/domain/records/restore-plan';
import { reconcileSeries } from '@/domain/repeat/series-updates';
import { buildSkippedOccurrences } from '@/domain/repeat/skipped-occurrences';
import type { RecordSet } from '@/domain/types';

import type { ActionContext } from './app-state';
import { replaceRecords } from './commit-tasks';
import { selectRecordSet, selectSeries, selectValidFocus } from './selectors';

/** No action notifies subscribers when no record changed. */
export interface RecordActions {
  /** Merges records from another device, then brings each series in line with its latest rule. */
  mergeRecordSet(recordSet: RecordSet): void;
  /** Returns what `restoreBackup` would do now, and changes nothing. */
  previewRestore(backupRecordSet: RecordSet): RestorePlan;
  restoreBackup(backupRecordSet: RecordSet): void;
  expireDeletedRecords(): void;
}

export function createRecordActions({
  getState,
  setState,
  getNowMs,
  getEditContext,
}: ActionContext): RecordActions {
  function setRecords({ tasks: taskRecords, presets: presetRecords }: RecordSet): void {
    const state = getState();
    if (taskRecords === state.taskRecords && presetRecords === state.presetRecords) return;
    const focus = selectValidFocus({ taskRecords, focus: state.focus });
    setState({ taskRecords, presetRecords, focus });
  }

  function mergeRecordSet(recordSet: RecordSet): void {
    const { tasks, presets } = mergeRecordSets(selectRecordSet(getState()), recordSet);
    const seriesChanges = selectSeries({ taskRecords: tasks }).flatMap((series) =>
      reconcileSeries(series, getNowMs()),
    );
    setRecords({ tasks: replaceRecords(tasks, seriesChanges), presets });
  }

  function previewRestore(backupRecordSet: RecordSet): RestorePlan {
    return planRestore(selectRecordSet(getState()), backupRecordSet, getEditContext());
  }

  return {
    mergeRecordSet,
    previewRestore,

    restoreBackup(backupRecordSet) {
      const { recordSet } = previewRestore(backupRecordSet);
      const { tasks } = mergeRecordSets(selectRecordSet(getState()), recordSet);
      const skippedTasks = buildSkippedOccurrences(tasks, backupRecordSet.tasks, getNowMs());
      mergeRecordSet({ ...recordSet, tasks: [...recordSet.tasks, ...skippedTasks] });
    },

    expireDeletedRecords() {
      setRecords({
        tasks: expireDeletedContent(getState().taskRecords, getNowMs()),
        presets: expireDeletedContent(getState().presetRecords, getNowMs()),
      });
    },
  };
}
