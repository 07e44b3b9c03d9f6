import fc from 'fast-check';

import { isActiveRecord } from '@/domain/records/deletion';
import { compareByDeadline } from '@/domain/tasks/task-order';
import { HOUR_MS } from '@/domain/time/instant';
import type { Task, TaskRecord } from '@/domain/types';

import { createTaskSorter } from './sorted-tasks';
import { createTaskFixture, getInstantFromNow } from '../../test/support/fixtures';

const isOpenTask = (record: TaskRecord): record is Task =>
  isActiveRecord(record) && record.status === 'open';

const editArbitrary = fc.record({
  index: fc.nat(60),
  hours: fc.nat(5),
  status: fc.constantFrom('open', 'done'),
});

it('a sorter equals filter and sort after any sequence of edits', () => {
  const batchesArbitrary = fc.array(fc.array(editArbitrary, { maxLength: 80, size: 'max' }));
  fc.assert(
    fc.property(batchesArbitrary, (batches) => {
      const sortTasks = createTaskSorter(isOpenTask, compareByDeadline);
      const records: Task[] = [];
      for (const edits of batches) {
        for (const edit of edits) {
          const index = Math.min(edit.index, records.length);
          const deadlineUtc = getInstantFromNow(edit.hours * HOUR_MS);
          records[index] = createTaskFixture({ id: `${index}`, deadlineUtc, status: edit.status });
        }
        expect(sortTasks([...records])).toEqual(records.filter(isOpenTask).sort(compareByDeadline));
      }
    }),
    { seed: 1, numRuns: 30 },
  );
});

it('a sorter drops the records that a shorter array lacks', () => {
  const sortTasks = createTaskSorter(isOpenTask, compareByDeadline);
  const [firstTask, secondTask] = [createTaskFixture(), createTaskFixture()];
  sortTasks([firstTask, secondTask]);

  expect(sortTasks([secondTask])).toEqual([secondTask]);
});

it('a sorter returns the same array when only an excluded record changed', () => {
  const sortTasks = createTaskSorter(isOpenTask, compareByDeadline);
  const openTask = createTaskFixture();
  const previousTasks = sortTasks([openTask]);

  expect(sortTasks([openTask, createTaskFixture({ status: 'done' })])).toBe(previousTasks);
});

it('a sorter compares fewer than 30 pairs for one edit among 1,000 tasks', () => {
  const compareTasks = jest.fn(compareByDeadline);
  const sortTasks = createTaskSorter(isOpenTask, compareTasks);
  const records = Array.from({ length: 1000 }, () => createTaskFixture());
  sortTasks(records);
  compareTasks.mockClear();

  sortTasks([{ ...records[0], deadlineUtc: getInstantFromNow(HOUR_MS) }, ...records.slice(1)]);

  expect(compareTasks.mock.calls.length).toBeLessThan(30);
});
