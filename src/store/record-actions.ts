import { expireDeletedContent, mergeRecords } from '@/domain/records/record-versions';
import type { RecordSet } from '@/domain/types';

import type { ActionContext } from './app-state';
import { selectValidFocus } from './selectors';

/** Neither action notifies subscribers when no record changed. */
export interface RecordActions {
  /** Merges records from another device or from a backup. */
  mergeRecordSet(recordSet: RecordSet): void;
  expireDeletedRecords(): void;
}

export function createRecordActions({
  getState,
  setState,
  getNowMs,
}: ActionContext): RecordActions {
  function setRecords({ tasks: taskRecords, presets: presetRecords }: RecordSet): void {
    const state = getState();
    if (taskRecords === state.taskRecords && presetRecords === state.presetRecords) return;
    const focus = selectValidFocus({ taskRecords, focus: state.focus });
    setState({ taskRecords, presetRecords, focus });
  }

  return {
    mergeRecordSet({ tasks, presets }) {
      setRecords({
        tasks: mergeRecords(getState().taskRecords, tasks),
        presets: mergeRecords(getState().presetRecords, presets),
      });
    },

    expireDeletedRecords() {
      setRecords({
        tasks: expireDeletedContent(getState().taskRecords, getNowMs()),
        presets: expireDeletedContent(getState().presetRecords, getNowMs()),
      });
    },
  };
}
