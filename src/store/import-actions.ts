import { v4 as createUuid } from 'uuid';

import type { ImportedTask } from '@/domain/import/review-selection';
import {
  deleteRecord,
  hasContent,
  isActiveRecord,
  isDeletedByUser,
  removeContent,
  undeleteRecord,
} from '@/domain/records/deletion';
import { generateTask, isUntouched, withdrawTask } from '@/domain/records/generated-tasks';
import { indexRecords } from '@/domain/records/merge';
import { editTask } from '@/domain/records/task-edits';
import { parseOccurrenceId } from '@/domain/repeat/occurrence-id';
import { getInitialRepeat } from '@/domain/repeat/repeat-edits';
import { listSeries } from '@/domain/repeat/series';
import { reconcileSeries } from '@/domain/repeat/series-updates';
import type { Task, TaskRecord } from '@/domain/types';

import type { ActionContext } from './app-state';
import { replaceRecords, setTaskRecords } from './commit-tasks';

/** A task as the import left it, and the record that its id had before, if any. */
interface ImportChange {
  readonly task: Task;
  readonly previousRecord: TaskRecord | undefined;
}

export interface ImportActions {
  /** Adds each task. One that already exists is undeleted, and takes only the new deadline. */
  importTasks(importedTasks: readonly ImportedTask[]): readonly ImportChange[];
  /** Reverses an import, except where the user has changed its result since. */
  undoImport(changes: readonly ImportChange[]): void;
}

type ImportedValues = Pick<Task, 'deadlineUtc' | 'timeZone' | 'importedDeadlineUtc'>;

export function createImportActions(actionContext: ActionContext): ImportActions {
  const { getState, getNowMs, getEditContext } = actionContext;

  function setDeadline(task: Task, values: ImportedValues): Task {
    const { deadlineUtc, timeZone, importedDeadlineUtc } = values;
    return editTask(task, { deadlineUtc, timeZone, importedDeadlineUtc }, getEditContext());
  }

  function buildTask(importedTask: ImportedTask, previousRecord: TaskRecord | undefined): Task {
    const { id, fields, importedDeadlineUtc } = importedTask;
    if (previousRecord && hasContent(previousRecord)) {
      const task = setDeadline(previousRecord, { ...fields, importedDeadlineUtc });
      return task.deleted ? undeleteRecord(task, getNowMs()) : task;
    }
    const content = { ...fields, repeat: getInitialRepeat(fields), importedDeadlineUtc };
    return generateTask(id ?? createUuid(), content, getNowMs(), previousRecord);
  }

  /** `currentTask` is the record of `change.task` as it is now. */
  function revertTask(currentTask: Task, { task, previousRecord }: ImportChange): TaskRecord {
    if (previousRecord && hasContent(previousRecord)) {
      if (currentTask.deadlineUtc !== task.deadlineUtc) return currentTask;
      const revertedTask = setDeadline(currentTask, previousRecord);
      return previousRecord.deleted ? deleteRecord(revertedTask, getNowMs()) : revertedTask;
    }
    if (previousRecord && isDeletedByUser(previousRecord)) {
      const isUnchanged = currentTask.updatedAt === task.updatedAt;
      return isUnchanged ? removeContent(deleteRecord(currentTask, getNowMs())) : currentTask;
    }
    return isUntouched(currentTask) ? withdrawTask(currentTask, getNowMs()) : currentTask;
  }

  /** Withdraws the untouched later occurrences of the series that start with `removedIds`. */
  function withdrawOccurrences(removedIds: ReadonlySet<string>): TaskRecord[] {
    return getState().taskRecords.flatMap((record) => {
      const { seriesId, index } = parseOccurrenceId(record.id);
      if (index === 0 || !removedIds.has(seriesId) || !isActiveRecord(record)) return [];
      return isUntouched(record) ? withdrawTask(record, getNowMs()) : [];
    });
  }

  return {
    importTasks(importedTasks) {
      const recordsById = indexRecords(getState().taskRecords);
      const changes = importedTasks.map((importedTask) => {
        const previousRecord = recordsById.get(importedTask.id ?? '');
        return { task: buildTask(importedTask, previousRecord), previousRecord };
      });
      const tasks = changes.map(({ task }) => task);
      const records = replaceRecords(getState().taskRecords, tasks);
      // A repeating task whose deadline has passed needs its next occurrence at once.
      const occurrences = listSeries(records).flatMap((series) =>
        reconcileSeries(series, getNowMs()),
      );
      setTaskRecords(actionContext, replaceRecords(records, occurrences));
      return changes;
    },

    undoImport(changes) {
      const recordsById = indexRecords(getState().taskRecords);
      const revertedRecords = changes.flatMap((change) => {
        const record = recordsById.get(change.task.id);
        return record && isActiveRecord(record) ? revertTask(record, change) : [];
      });
      const removedIds = revertedRecords
        .filter((record) => !hasContent(record))
        .map(({ id }) => id);
      const changedRecords = [...revertedRecords, ...withdrawOccurrences(new Set(removedIds))];
      setTaskRecords(actionContext, replaceRecords(getState().taskRecords, changedRecords));
    },
  };
}
