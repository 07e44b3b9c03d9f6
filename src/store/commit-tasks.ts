import { mergeRecords } from '@/domain/records/merge';
import { findSeries } from '@/domain/repeat/series';
import { reconcileSeries } from '@/domain/repeat/series-updates';
import type { TaskRecord } from '@/domain/types';

import type { ActionContext } from './app-state';
import { selectValidFocus } from './selectors';

/** Replaces each record that has the id of one of `changedRecords`, and appends the others. */
export function replaceRecords(
  records: readonly TaskRecord[],
  changedRecords: readonly TaskRecord[],
): readonly TaskRecord[] {
  const [onlyRecord] = changedRecords;
  if (!onlyRecord || changedRecords.length > 1)
    return mergeRecords(records, changedRecords, (_record, changedRecord) => changedRecord);

  // Most actions change one task, which needs no index of all of them.
  const index = records.findIndex(({ id }) => id === onlyRecord.id);
  if (records[index] === onlyRecord) return records;
  const result = [...records];
  result[index === -1 ? records.length : index] = onlyRecord;
  return result;
}

/** Sets `taskRecords`, and clears the focus when its task is no longer open. */
export function setTaskRecords(
  { getState, setState }: ActionContext,
  taskRecords: readonly TaskRecord[],
): void {
  if (taskRecords === getState().taskRecords) return;
  setState({ taskRecords, focus: selectValidFocus({ taskRecords, focus: getState().focus }) });
}

/** Stores `record` and `relatedRecords` of its series in one update, with what follows for the series. */
export function commitTask(
  actionContext: ActionContext,
  record: TaskRecord,
  relatedRecords: readonly TaskRecord[] = [],
): void {
  const records = replaceRecords(actionContext.getState().taskRecords, [record, ...relatedRecords]);
  const series = 'repeat' in record && record.repeat ? findSeries(records, record.id) : undefined;
  const seriesChanges = series ? reconcileSeries(series, actionContext.getNowMs()) : [];
  setTaskRecords(actionContext, replaceRecords(records, seriesChanges));
}
