import fc from 'fast-check';

import { listNotesConflicts, resolveConflicts } from './conflicts';
import { deleteRecord, undeleteRecord } from './deletion';
import { mergeTasks } from './merge';
import { editTask } from './task-edits';
import { createTaskFixture, NOW_MS } from '../../../test/support/fixtures';
import type { Task } from '../types';

const task = createTaskFixture({ notes: 'Outline' });

describe('the merge of three devices', () => {
  const deviceIndex = fc.nat(2);
  const step = fc.record({
    deviceIndex,
    otherIndex: deviceIndex,
    action: fc.constantFrom('notes', 'title', 'delete', 'undelete', 'resolve', 'merge'),
    delayMs: fc.nat(3),
  });

  const replicas = fc.array(step, { maxLength: 25, size: 'max' }).map((steps) => {
    const tasks = [task, task, task];
    steps.forEach(({ deviceIndex: index, otherIndex, action, delayMs }, stepIndex) => {
      const current = tasks[index];
      const nowMs = NOW_MS + delayMs;
      const editContext = { writerId: `w${index}`, nowMs };
      const conflictIds = listNotesConflicts(current).map(({ id }) => id);
      tasks[index] = {
        notes: () => editTask(current, { notes: `Text ${stepIndex % 7}` }, editContext),
        title: () => editTask(current, { title: `Title ${stepIndex}` }, editContext),
        delete: () => (current.deleted ? current : deleteRecord(current, nowMs)),
        undelete: () => undeleteRecord(current, nowMs),
        resolve: () => resolveConflicts(current, conflictIds.slice(0, 1), nowMs),
        merge: () => mergeTasks(current, tasks[otherIndex]),
      }[action]();
    });
    return tasks;
  });

  function assertForReplicas(assertion: (tasks: Task[]) => void) {
    fc.assert(fc.property(replicas, assertion), { seed: 2027, numRuns: 500 });
  }

  it('is commutative', () => {
    assertForReplicas(([a, b]) => expect(mergeTasks(a, b)).toEqual(mergeTasks(b, a)));
  });

  it('is associative', () => {
    assertForReplicas(([a, b, c]) =>
      expect(mergeTasks(mergeTasks(a, b), c)).toEqual(mergeTasks(a, mergeTasks(b, c))),
    );
  });

  it('is idempotent', () => {
    assertForReplicas(([a, b]) => {
      const merged = mergeTasks(a, b);
      expect(mergeTasks(merged, b)).toBe(merged);
    });
  });
});
