import { parseBackup, serializeBackup } from './backup';
import { mergeRecords } from './record-versions';
import { planRestore } from './restore-plan';
import {
  createPresetFixture,
  createTaskFixture,
  getInstantFromNow,
  NOW_MS,
} from '../../../test/support/fixtures';
import { startStore } from '../../../test/support/start-store';
import { DAY_MS, HOUR_MS } from '../time/instant';
import type { TaskRecord } from '../types';

const task = createTaskFixture();
const recordSet = { tasks: [task], presets: [createPresetFixture()] };
const ZERO_COUNTS = { addedCount: 0, revivedCount: 0, updatedCount: 0, unchangedCount: 0 };

function planTasks(localTasks: TaskRecord[], backupTasks: TaskRecord[]) {
  return planRestore(
    { tasks: localTasks, presets: [] },
    { tasks: backupTasks, presets: [] },
    NOW_MS,
  );
}

describe('planRestore', () => {
  const newerTask = { ...task, title: 'Newer', updatedAt: getInstantFromNow(-HOUR_MS) };

  it('adds missing tasks and presets', () => {
    expect(planRestore({ tasks: [], presets: [] }, recordSet, NOW_MS)).toEqual({
      recordSet,
      tasks: { ...ZERO_COUNTS, addedCount: 1 },
      presets: { ...ZERO_COUNTS, addedCount: 1 },
    });
  });

  it('updates an older task', () => {
    expect(planTasks([task], [newerTask])).toMatchObject({
      recordSet: { tasks: [newerTask] },
      tasks: { ...ZERO_COUNTS, updatedCount: 1 },
    });
  });

  it.each([
    ['an equal', task],
    ['a newer', newerTask],
  ])('leaves %s task', (_description, localTask) => {
    expect(planTasks([localTask], [task])).toMatchObject({
      recordSet: { tasks: [] },
      tasks: { ...ZERO_COUNTS, unchangedCount: 1 },
    });
  });

  it.each([-HOUR_MS, DAY_MS])('revives a task over a deletion %i ms from now', (offsetMs) => {
    const tombstone = {
      id: task.id,
      updatedAt: getInstantFromNow(offsetMs),
      deleted: true,
    } as const;

    const plan = planTasks([tombstone], [task]);

    expect(plan.tasks).toEqual({ ...ZERO_COUNTS, revivedCount: 1 });
    expect(mergeRecords(plan.recordSet.tasks, [tombstone])).toEqual([
      { ...task, updatedAt: expect.any(String) },
    ]);
  });

  it('ignores a deletion in the backup', () => {
    expect(planTasks([task], [{ ...newerTask, deleted: true }])).toMatchObject({
      recordSet: { tasks: [] },
      tasks: ZERO_COUNTS,
    });
  });

  it('takes the latest version of a duplicated id', () => {
    expect(planTasks([], [newerTask, task])).toMatchObject({
      recordSet: { tasks: [newerTask] },
      tasks: { ...ZERO_COUNTS, addedCount: 1 },
    });
  });

  it('restores 5,000 tasks that survive a restart', async () => {
    jest.useFakeTimers();
    const tasks = Array.from({ length: 5000 }, () => createTaskFixture());
    const backup = parseBackup(serializeBackup({ tasks, presets: [] }, NOW_MS)).recordSet;
    const { store, storage } = await startStore();

    store.actions.mergeRecordSet(planRestore({ tasks: [], presets: [] }, backup, NOW_MS).recordSet);
    await jest.runAllTimersAsync();

    const restarted = await startStore({ storage });
    expect(restarted.store.getState().taskRecords).toEqual(tasks);
  });
});
