import { findPartitionIndex } from '@/domain/binary-search';
import type { TaskRecord } from '@/domain/types';

/** Above this count of changed records, one sort costs less than the insertions. */
const MAX_INSERTION_COUNT = 32;

function listChangedIndices(
  previousRecords: readonly TaskRecord[],
  records: readonly TaskRecord[],
): number[] {
  const changedIndices: number[] = [];
  const length = Math.max(previousRecords.length, records.length);
  for (let index = 0; index < length; index++) {
    if (records[index] !== previousRecords[index]) changedIndices.push(index);
  }
  return changedIndices;
}

/**
 * Returns a function that equals `records.filter(isIncluded).sort(compareTasks)`, for a
 * `compareTasks` that has no ties. It updates its previous result instead of sorting again, and
 * returns that same array when no included task has changed.
 */
export function createTaskSorter<T extends TaskRecord>(
  isIncluded: (record: TaskRecord) => record is T,
  compareTasks: (left: T, right: T) => number,
): (records: readonly TaskRecord[]) => readonly T[] {
  let previousRecords: readonly TaskRecord[] = [];
  let sortedTasks: readonly T[] = [];

  function updateSortedTasks(records: readonly TaskRecord[]): readonly T[] {
    const changedIndices = listChangedIndices(previousRecords, records);
    if (changedIndices.length > MAX_INSERTION_COUNT)
      return records.filter(isIncluded).sort(compareTasks);

    const listChangedTasks = (source: readonly TaskRecord[]): T[] =>
      changedIndices.flatMap((index) => source[index] ?? []).filter(isIncluded);
    const removedTasks = listChangedTasks(previousRecords);
    const addedTasks = listChangedTasks(records);
    if (removedTasks.length + addedTasks.length === 0) return sortedTasks;

    const tasks = sortedTasks.slice();
    const findIndex = (task: T): number =>
      findPartitionIndex(tasks, (otherTask) => compareTasks(otherTask, task) < 0);
    removedTasks.forEach((task) => tasks.splice(findIndex(task), 1));
    addedTasks.forEach((task) => tasks.splice(findIndex(task), 0, task));
    return tasks;
  }

  return (records) => {
    if (records !== previousRecords) sortedTasks = updateSortedTasks(records);
    previousRecords = records;
    return sortedTasks;
  };
}
