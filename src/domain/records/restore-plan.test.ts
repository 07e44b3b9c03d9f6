import { parseBackup, serializeBackup } from './backup';
import { listDetailsConflicts, listNotesConflicts } from './conflicts';
import { mergeTaskRecord } from './merge';
import { planRestore } from './restore-plan';
import {
  createPresetFixture,
  createRemoteEdit,
  createTaskFixture,
  createTombstoneFixture,
  NOW_MS,
} from '../../../test/support/fixtures';
import { startStore } from '../../../test/support/start-store';
import { DAY_MS, HOUR_MS } from '../time/instant';
import type { Task, TaskRecord } from '../types';

const room = { label: 'Room', value: '214' };
const task = createTaskFixture({ notes: 'From the backup', details: [room] });
const renamedTask = createRemoteEdit(task, { title: 'Newer' }, NOW_MS - HOUR_MS);
const rewrittenTask = createRemoteEdit(task, { notes: 'Rewritten' }, NOW_MS - HOUR_MS);
const EDIT_CONTEXT = { writerId: 'phone', nowMs: NOW_MS };
const ZERO_COUNTS = { addedCount: 0, undeletedCount: 0, updatedCount: 0 };

function planTasks(localTasks: TaskRecord[], backupTasks: TaskRecord[]) {
  return planRestore(
    { tasks: localTasks, presets: [] },
    { tasks: backupTasks, presets: [] },
    EDIT_CONTEXT,
  );
}

function restoreTask(localTask: TaskRecord, backupTask: Task) {
  return mergeTaskRecord(
    localTask,
    planTasks([localTask], [backupTask]).recordSet.tasks[0],
  ) as Task;
}

it('counts missing tasks and presets as added', () => {
  const recordSet = { tasks: [task], presets: [createPresetFixture()] };

  expect(planRestore({ tasks: [], presets: [] }, recordSet, EDIT_CONTEXT)).toMatchObject({
    tasks: { ...ZERO_COUNTS, addedCount: 1 },
    presets: { ...ZERO_COUNTS, addedCount: 1 },
  });
});

it('stamps nothing but the undeletion of an added task', () => {
  const [restoredTask] = planTasks([], [task]).recordSet.tasks;

  expect(restoredTask.stamps).toEqual({ ...task.stamps, undeleted: expect.any(Number) });
});

it('keeps an added task when an earlier deletion arrives', () => {
  const [restoredTask] = planTasks([], [task]).recordSet.tasks;
  const tombstone = createTombstoneFixture(task.id, NOW_MS - HOUR_MS);

  expect(mergeTaskRecord(restoredTask, tombstone).deleted).toBe(false);
});

it('updates an older task', () => {
  expect(planTasks([task], [renamedTask])).toMatchObject({
    recordSet: { tasks: [{ title: 'Newer' }] },
    tasks: { ...ZERO_COUNTS, updatedCount: 1 },
  });
});

it.each([
  ['an equal task', task],
  ['a renamed task', renamedTask],
  ['a task whose notes only grew', createRemoteEdit(task, { notes: `${task.notes}\nMore` })],
])('leaves %s', (_description, localTask) => {
  expect(planTasks([localTask], [task]).recordSet.tasks).toEqual([]);
});

it('brings back replaced notes as a conflict', () => {
  expect(listNotesConflicts(restoreTask(rewrittenTask, task))).toMatchObject([
    { missingValue: 'From the backup', isFromBackup: true },
  ]);
});

it('brings back removed details as a conflict', () => {
  const restoredTask = restoreTask(createRemoteEdit(task, { details: [] }), task);

  expect(listDetailsConflicts(restoredTask)).toMatchObject([{ missingValue: [room] }]);
});

it('counts a task that gains a conflict', () => {
  expect(planTasks([rewrittenTask], [task])).toMatchObject({
    tasks: ZERO_COUNTS,
    conflictedTaskCount: 1,
  });
});

it('changes nothing the second time', () => {
  expect(planTasks([restoreTask(rewrittenTask, task)], [task]).recordSet.tasks).toEqual([]);
});

it.each(['A line edited by hand', 'Z line edited by hand'])(
  'keeps both texts when the backup has "%s" under the same stamp',
  (notes) => {
    const restoredTask = restoreTask(task, { ...task, notes });
    const conflictTexts = listNotesConflicts(restoredTask).map(({ missingValue }) => missingValue);

    expect(new Set([restoredTask.notes, ...conflictTexts])).toEqual(new Set([task.notes, notes]));
  },
);

it('keeps the newer text of a deleted task', () => {
  const deletedTask = createRemoteEdit(rewrittenTask, { deleted: true });

  expect(restoreTask(deletedTask, task)).toMatchObject({ deleted: false, notes: 'Rewritten' });
});

it.each([-HOUR_MS, DAY_MS])('undeletes a task over a tombstone %i ms from now', (offsetMs) => {
  const tombstone = createTombstoneFixture(task.id, NOW_MS + offsetMs);

  expect(restoreTask(tombstone, task)).toMatchObject({ deleted: false, title: task.title });
});

it('ignores a deletion in the backup', () => {
  const deletedTask = createRemoteEdit(task, { deleted: true });

  expect(planTasks([task], [deletedTask]).recordSet.tasks).toEqual([]);
});

it('merges the records of a duplicated id', () => {
  expect(planTasks([], [renamedTask, task])).toMatchObject({
    recordSet: { tasks: [{ title: 'Newer' }] },
    tasks: { ...ZERO_COUNTS, addedCount: 1 },
  });
});

it('restores 5,000 tasks that survive a restart', async () => {
  jest.useFakeTimers();
  const tasks = Array.from({ length: 5000 }, () => createTaskFixture());
  const backup = parseBackup(serializeBackup({ tasks, presets: [] }, NOW_MS)).recordSet;
  const { store, storage } = await startStore();

  store.actions.restoreBackup(backup);
  await jest.runAllTimersAsync();

  const restarted = await startStore({ storage });
  expect(restarted.store.getState().taskRecords.map(({ id }) => id)).toEqual(
    tasks.map(({ id }) => id),
  );
});
