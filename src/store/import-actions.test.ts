import type { ImportedTask } from '@/domain/import/review-selection';
import { isDeletedByUser } from '@/domain/records/deletion';
import { mergeTaskRecord } from '@/domain/records/merge';
import { DAY_MS, MINUTE_MS } from '@/domain/time/instant';
import type { TaskFields } from '@/domain/types';

import { selectDeletedTasks, selectOpenTasks, selectTask } from './selectors';
import { createRemoteEdit, getInstantFromNow, NOW_MS, WEEKLY } from '../../test/support/fixtures';
import { startStore } from '../../test/support/start-store';

const FIRST_UTC = getInstantFromNow(5 * DAY_MS);
const MOVED_UTC = getInstantFromNow(9 * DAY_MS);

function createImportedTask(overrides: Partial<TaskFields> = {}, id = 'essay'): ImportedTask {
  const fields = {
    title: 'Essay',
    deadlineUtc: FIRST_UTC,
    timeZone: 'Europe/Berlin',
    notes: 'From the calendar',
    details: [],
    reminders: [{ offsetMinutes: 60, presetId: null }],
    ...overrides,
  };
  return { id, fields, importedDeadlineUtc: fields.deadlineUtc };
}

const MOVED_ESSAY = createImportedTask({ title: 'Paper', notes: 'New', deadlineUtc: MOVED_UTC });

/** Returns a store into which the essay was imported a minute ago. */
async function startWithEssay() {
  const { store } = await startStore();
  const changes = store.actions.importTasks([createImportedTask()]);
  jest.advanceTimersByTime(MINUTE_MS);
  return {
    store,
    actions: store.actions,
    changes,
    getEssay: () => selectTask(store.getState(), 'essay'),
  };
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

describe('importTasks', () => {
  it('adds a task with its fields and what the source said', async () => {
    const { getEssay } = await startWithEssay();

    expect(getEssay()).toMatchObject({
      ...createImportedTask().fields,
      status: 'open',
      importedDeadlineUtc: FIRST_UTC,
    });
  });

  it('gives each task without an id its own', async () => {
    const { store } = await startStore();

    store.actions.importTasks([createImportedTask({}, null), createImportedTask({}, null)]);

    expect(selectOpenTasks(store.getState())).toHaveLength(2);
  });

  it('changes the task records once for all tasks', async () => {
    const { store } = await startStore();
    const versions = new Set();
    store.subscribe(({ taskRecords }) => versions.add(taskRecords));

    store.actions.importTasks([createImportedTask({}, 'first'), createImportedTask({}, 'second')]);

    expect(versions.size).toBe(1);
  });

  it('changes only the deadline of a task that exists', async () => {
    const { actions, getEssay } = await startWithEssay();
    actions.updateTask('essay', { notes: 'Mine' });
    actions.completeTask('essay');

    actions.importTasks([MOVED_ESSAY]);

    expect(getEssay()).toMatchObject({
      title: 'Essay',
      notes: 'Mine',
      status: 'done',
      deadlineUtc: MOVED_UTC,
      importedDeadlineUtc: MOVED_UTC,
    });
  });

  it('restores a deleted task with its notes', async () => {
    const { actions, getEssay } = await startWithEssay();
    actions.deleteTask('essay');

    actions.importTasks([MOVED_ESSAY]);

    expect(getEssay()).toMatchObject({ notes: 'From the calendar', deadlineUtc: MOVED_UTC });
  });

  it('replaces a task that was deleted for good', async () => {
    const { actions, getEssay } = await startWithEssay();
    actions.deleteTask('essay');
    actions.purgeTask('essay');

    actions.importTasks([MOVED_ESSAY]);

    expect(getEssay()?.title).toBe('Paper');
  });

  it('loses to an earlier edit of the same task on another device', async () => {
    const remoteTask = createRemoteEdit((await startWithEssay()).getEssay(), { notes: 'Mine' });
    jest.advanceTimersByTime(DAY_MS);

    const { getEssay } = await startWithEssay();

    expect(mergeTaskRecord(getEssay(), remoteTask)).toMatchObject({ notes: 'Mine' });
  });

  it('adds the next occurrence of a repeating task that has passed', async () => {
    const { store } = await startStore();
    const deadlineUtc = getInstantFromNow(-2 * DAY_MS);

    store.actions.importTasks([createImportedTask({ deadlineUtc, repeat: WEEKLY })]);

    expect(selectOpenTasks(store.getState()).map((task) => task.deadlineUtc)).toEqual([
      deadlineUtc,
      FIRST_UTC,
    ]);
  });
});

describe('undoImport', () => {
  it('removes an added task without counting it as deleted by the user', async () => {
    const { store, actions, changes } = await startWithEssay();

    actions.undoImport(changes);

    const [record] = store.getState().taskRecords;
    expect([record.deleted, isDeletedByUser(record)]).toEqual([true, false]);
  });

  it('lets the task be imported again', async () => {
    const { actions, changes, getEssay } = await startWithEssay();
    actions.undoImport(changes);

    actions.importTasks([MOVED_ESSAY]);

    expect(getEssay()?.title).toBe('Paper');
  });

  it('keeps an added task that the user has edited', async () => {
    const { actions, changes, getEssay } = await startWithEssay();
    actions.updateTask('essay', { notes: 'Mine' });

    actions.undoImport(changes);

    expect(getEssay()?.notes).toBe('Mine');
  });

  it('removes the generated occurrences of an added task', async () => {
    const { store } = await startStore();
    const pastTask = createImportedTask({
      deadlineUtc: getInstantFromNow(-DAY_MS),
      repeat: WEEKLY,
    });

    store.actions.undoImport(store.actions.importTasks([pastTask]));

    expect(selectOpenTasks(store.getState())).toEqual([]);
  });

  it('moves a task back, so that the move is offered again', async () => {
    const { actions, getEssay } = await startWithEssay();

    actions.undoImport(actions.importTasks([MOVED_ESSAY]));

    expect(getEssay()).toMatchObject({ deadlineUtc: FIRST_UTC, importedDeadlineUtc: FIRST_UTC });
  });

  it('keeps a deadline that the user has shifted since', async () => {
    const { actions, getEssay } = await startWithEssay();
    const changes = actions.importTasks([MOVED_ESSAY]);
    actions.moveDeadline('essay', getInstantFromNow(20 * DAY_MS));

    actions.undoImport(changes);

    expect(getEssay()?.deadlineUtc).toBe(getInstantFromNow(20 * DAY_MS));
  });

  it('deletes a restored task again', async () => {
    const { store, actions } = await startWithEssay();
    actions.deleteTask('essay');

    actions.undoImport(actions.importTasks([MOVED_ESSAY]));

    expect(selectDeletedTasks(store.getState())).toMatchObject([{ deadlineUtc: FIRST_UTC }]);
  });

  it('leaves no text of a task that had been deleted for good', async () => {
    const { store, actions } = await startWithEssay();
    actions.deleteTask('essay');
    actions.purgeTask('essay');

    actions.undoImport(actions.importTasks([MOVED_ESSAY]));

    expect(JSON.stringify(store.getState().taskRecords)).not.toContain('Paper');
  });
});
