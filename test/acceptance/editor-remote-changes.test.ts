import { screen } from '@testing-library/react-native';

import { hasConflict, listDetailsConflicts, listNotesConflicts } from '@/domain/records/conflicts';
import { DAY_MS } from '@/domain/time/instant';
import type { Actions } from '@/store/app-store';
import { selectOpenTasks, selectRecordSet } from '@/store/selectors';

import {
  getFirstTask,
  getShownDeadline,
  mergeRemoteEdit,
  renderEditor,
} from '../support/editor-actions';
import { createTaskFixture, createTombstoneFixture, getInstantFromNow } from '../support/fixtures';
import { emitExternalEvent } from '../support/render-app';
import { startStore } from '../support/start-store';
import { enterText, listRowTitles, pressButton, pressControl } from '../support/user-actions';

const ROOM = { label: 'Room', value: '214' };
const CODE = { label: 'Code', value: 'B-2041' };
const task = createTaskFixture({ notes: 'Two copies', details: [ROOM] });

describe('a change that arrives during an edit', () => {
  it('shows in untouched notes and details', async () => {
    const { store } = await renderEditor(task);

    await mergeRemoteEdit(store, task, { notes: 'From the iPad', details: [CODE] });

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('From the iPad');
    expect(screen.getByText('B-2041')).toBeOnTheScreen();
  });

  it('shows in an untouched deadline beside an edited repeat', async () => {
    const { store } = await renderEditor(task);
    await pressButton(/^Repeat, /);
    await pressControl('radio', 'Weekly');

    await mergeRemoteEdit(store, task, { deadlineUtc: getInstantFromNow(3 * DAY_MS) });

    expect(getShownDeadline()).toBe('Fri 15 Jan 14:20');
    expect(screen.getByRole('button', { name: 'Repeat, Weekly' })).toBeOnTheScreen();
  });

  it('leaves an edited field as the user has it', async () => {
    const { store } = await renderEditor(task);
    enterText('Title', 'Mine');

    await mergeRemoteEdit(store, task, { title: 'Theirs' });

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Mine');
  });

  it('is no unsaved change', async () => {
    const { store } = await renderEditor(task);
    await mergeRemoteEdit(store, task, { title: 'Theirs' });

    await pressButton('Cancel');

    expect(listRowTitles()).toEqual(['Theirs']);
  });

  it('survives Save in the fields that the user did not change', async () => {
    const { store } = await renderEditor(task);
    enterText('Title', 'Renamed');
    await mergeRemoteEdit(store, task, { notes: 'From the iPad' });

    await pressButton('Save');

    expect(getFirstTask(store)).toMatchObject({ title: 'Renamed', notes: 'From the iPad' });
  });

  it('becomes a conflict when Save replaces notes that were not shown', async () => {
    const { store } = await renderEditor(task);
    enterText('Notes', 'Mine');
    await mergeRemoteEdit(store, task, { notes: 'Theirs' });

    await pressButton('Save');

    expect(listNotesConflicts(getFirstTask(store))).toMatchObject([{ missingValue: 'Theirs' }]);
  });

  it('becomes a conflict when Save replaces details that were not shown', async () => {
    const { store } = await renderEditor(task);
    await pressButton('Remove detail 1');
    await mergeRemoteEdit(store, task, { details: [CODE] });

    await pressButton('Save');

    expect(listDetailsConflicts(getFirstTask(store))).toMatchObject([{ missingValue: [CODE] }]);
  });

  it('raises no conflict when the user replaces it after seeing it', async () => {
    const { store } = await renderEditor(task);
    await mergeRemoteEdit(store, task, { notes: 'Theirs' });

    enterText('Notes', 'Mine');
    await pressButton('Save');

    expect(hasConflict(getFirstTask(store))).toBe(false);
  });
});

describe('a task that is deleted elsewhere', () => {
  it('says so', async () => {
    const { store } = await renderEditor(task);

    await mergeRemoteEdit(store, task, { deleted: true });

    expect(screen.getByText(/deleted on another device/)).toBeOnTheScreen();
  });

  it('is restored by Save, with the edit', async () => {
    const { store } = await renderEditor(task);
    enterText('Title', 'Renamed');
    await mergeRemoteEdit(store, task, { deleted: true });

    await pressButton('Save');

    expect(getFirstTask(store)).toMatchObject({ id: task.id, title: 'Renamed' });
  });

  it('is saved as a new task when only its tombstone is left', async () => {
    const { store } = await renderEditor(task);
    const tasks = [createTombstoneFixture(task.id)];
    await emitExternalEvent(() => store.actions.mergeRecordSet({ tasks, presets: [] }));

    await pressButton('Save');

    expect(getFirstTask(store)).toMatchObject({ notes: 'Two copies', details: [ROOM] });
  });
});

describe('an occurrence that is removed elsewhere', () => {
  const repeatSchedule = { unit: 'week', interval: 1, endDate: null } as const;
  const firstTask = createTaskFixture({ id: 'set', repeatSchedule });

  /** Opens the editor on the second occurrence, and lets another device run `removeOccurrence`. */
  async function editRemovedOccurrence(removeOccurrence: (actions: Actions) => void) {
    const { store: tablet } = await startStore({ tasks: [firstTask] });
    const { store } = await renderEditor(firstTask);
    await pressButton('Mark done');
    await pressButton(/^Report, /);
    enterText('Notes', 'Chapter 2');
    tablet.actions.mergeRecordSet(selectRecordSet(store.getState()));
    removeOccurrence(tablet.actions);
    await emitExternalEvent(() => store.actions.mergeRecordSet(selectRecordSet(tablet.getState())));
    return store;
  }

  it('is saved back into its series after an Undo of Done', async () => {
    const store = await editRemovedOccurrence((actions) => actions.reopenTask('set'));

    await pressButton('Save');

    expect(selectOpenTasks(store.getState())).toMatchObject([
      { id: 'set' },
      { id: 'set~1', notes: 'Chapter 2' },
    ]);
  });

  it('is saved as a single task after it was removed for good', async () => {
    const store = await editRemovedOccurrence((actions) => {
      actions.deleteTask('set~1');
      actions.purgeTask('set~1');
    });

    await pressButton('Save');

    expect(selectOpenTasks(store.getState())).toMatchObject([
      { notes: 'Chapter 2', repeat: null },
      { id: 'set~2' },
    ]);
  });
});
