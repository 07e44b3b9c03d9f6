import { hasContent, isDeletedByUser } from '@/domain/records/deletion';
import type { Detail, RecordSet, Task, TaskRecord } from '@/domain/types';
import type { AppStore } from '@/store/app-store';

type TextValue = string | readonly Detail[];

interface TextWrite {
  readonly taskId: string;
  readonly key: string;
  /** A tombstone with this stamp or a later one may drop the write. */
  readonly undeletedStamp: number;
}

export function createDetails(text: string): Detail[] {
  return [{ label: 'Label', value: text }];
}

function getKey(taskId: string, value: TextValue) {
  return `${taskId}: ${typeof value === 'string' ? value : value[0]?.value}`;
}

function listConflictKeys({ id, notesHistory, detailsHistory }: Task) {
  return [...notesHistory.conflicts, ...detailsHistory.conflicts].map(({ value }) =>
    getKey(id, value),
  );
}

function listKeys(task: Task) {
  return [getKey(task.id, task.notes), getKey(task.id, task.details), ...listConflictKeys(task)];
}

/** Tracks what users did with each notes or details value, without using the merge under test. */
export class TextLedger {
  private readonly writes: TextWrite[] = [];
  /** The values that a user saw and then replaced or discarded. */
  private readonly removedKeys = new Set<string>();
  private readonly restoredKeys = new Set<string>();
  private readonly tombstoneStampsById = new Map<string, number>();

  /** Returns a text that no other write has, to replace the value of `fieldName` in `task`. */
  recordWrite(task: Task, fieldName: 'notes' | 'details') {
    const text = `${fieldName} ${this.writes.length}`;
    // A generated value only copies a write's text, so replacing it does not replace that write.
    if (task[`${fieldName}History`].writeId) this.removedKeys.add(getKey(task.id, task[fieldName]));
    const key = getKey(task.id, text);
    this.writes.push({ taskId: task.id, key, undeletedStamp: task.stamps.undeleted });
    return text;
  }

  recordDiscard(task: Task, value: TextValue) {
    this.removedKeys.add(getKey(task.id, value));
  }

  recordRestore({ tasks }: RecordSet) {
    for (const key of tasks.filter(hasContent<Task>).flatMap(listKeys)) this.restoredKeys.add(key);
  }

  observeStore(store: AppStore) {
    const recordTombstones = () => {
      for (const record of store.getState().taskRecords) {
        if (hasContent(record) || !isDeletedByUser(record)) continue;
        const stamp = Math.max(record.stamps.deleted, this.tombstoneStampsById.get(record.id) ?? 0);
        this.tombstoneStampsById.set(record.id, stamp);
      }
    };
    recordTombstones();
    store.subscribe(recordTombstones);
  }

  /** Lists the writes that `records` lack, except those that an edit, a Discard or a tombstone took. */
  listLostText(records: readonly TaskRecord[]) {
    const keptKeys = new Set(records.filter(hasContent<Task>).flatMap(listKeys));
    return this.writes
      .filter(({ key }) => !keptKeys.has(key) && !this.removedKeys.has(key))
      .filter(
        ({ taskId, undeletedStamp }) =>
          undeletedStamp > (this.tombstoneStampsById.get(taskId) ?? 0),
      )
      .map(({ key }) => key);
  }

  /** Lists the conflicts in `records` that a user had removed, and that no restore brought back. */
  listFalseConflicts(records: readonly TaskRecord[]) {
    return records
      .filter(hasContent<Task>)
      .filter(({ id }) => !this.tombstoneStampsById.has(id))
      .flatMap(listConflictKeys)
      .filter((key) => this.removedKeys.has(key) && !this.restoredKeys.has(key));
  }
}
