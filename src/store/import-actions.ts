import { v4 as createUuid } from 'uuid';

import {
  deleteRecord,
  hasContent,
  isActiveRecord,
  isDeletedByUser,
  undeleteRecord,
} from '@/domain/records/deletion';
import { generateTask, isUntouched, withdrawTask } from '@/domain/records/generated-tasks';
import { indexRecords } from '@/domain/records/merge';
import { editTask } from '@/domain/records/task-edits';
import { createRepeatRule } from '@/domain/repeat/repeat-rule';
import type { TaskFields, TaskRecord } from '@/domain/types';

import type { ActionContext } from './app-state';
import { replaceRecords, setTaskRecords } from './commit-tasks';

export interface ImportedTask {
  readonly fields: TaskFields;
  /** What the calendar says, before any edit on the review screen. It is null for pasted text. */
  readonly calendarEntry: { readonly taskId: string; readonly deadlineUtc: string } | null;
}

/** The record that each imported id had before the import, if any. */
export type ImportSnapshot = ReadonlyMap<string, TaskRecord | undefined>;

export interface ImportActions {
  /** Adds each task. One that already exists is undeleted, and takes only the new deadline. */
  importTasks(importedTasks: readonly ImportedTask[]): ImportSnapshot;
  /** Reverses an import, except for an added task that the user has changed since. */
  undoImport(snapshot: ImportSnapshot): void;
}

export function createImportActions(actionContext: ActionContext): ImportActions {
  const { getState, getNowMs, getEditContext } = actionContext;

  function buildImportedRecord(
    id: string,
    { fields, calendarEntry }: ImportedTask,
    previous: TaskRecord | undefined,
  ): TaskRecord {
    const importedDeadlineUtc = calendarEntry?.deadlineUtc ?? null;
    if (!previous || !hasContent(previous)) {
      const repeat = fields.repeat
        ? { anchorIndex: 0, rule: createRepeatRule(fields, fields.repeat) }
        : null;
      return generateTask(id, { ...fields, repeat, importedDeadlineUtc }, getNowMs(), previous);
    }
    const { deadlineUtc, timeZone } = fields;
    const task = editTask(
      previous,
      { deadlineUtc, timeZone, importedDeadlineUtc },
      getEditContext(),
    );
    return task.deleted ? undeleteRecord(task, getNowMs()) : task;
  }

  function revertRecord(record: TaskRecord, previous: TaskRecord | undefined): TaskRecord {
    if (!isActiveRecord(record)) return record;
    if (previous && hasContent(previous)) {
      const { deadlineUtc, timeZone, importedDeadlineUtc } = previous;
      const task = editTask(
        record,
        { deadlineUtc, timeZone, importedDeadlineUtc },
        getEditContext(),
      );
      return previous.deleted ? deleteRecord(task, getNowMs()) : task;
    }
    if (previous && isDeletedByUser(previous)) return deleteRecord(record, getNowMs());
    return isUntouched(record) ? withdrawTask(record, getNowMs()) : record;
  }

  return {
    importTasks(importedTasks) {
      const recordsById = indexRecords(getState().taskRecords);
      const snapshot = new Map<string, TaskRecord | undefined>();
      const records = importedTasks.map((importedTask) => {
        const id = importedTask.calendarEntry?.taskId ?? createUuid();
        snapshot.set(id, recordsById.get(id));
        return buildImportedRecord(id, importedTask, recordsById.get(id));
      });
      setTaskRecords(actionContext, replaceRecords(getState().taskRecords, records));
      return snapshot;
    },

    undoImport(snapshot) {
      const records = getState()
        .taskRecords.filter(({ id }) => snapshot.has(id))
        .map((record) => revertRecord(record, snapshot.get(record.id)));
      setTaskRecords(actionContext, replaceRecords(getState().taskRecords, records));
    },
  };
}
