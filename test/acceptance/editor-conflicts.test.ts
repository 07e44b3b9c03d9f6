import { screen } from '@testing-library/react-native';

import { hasConflict, listDetailsConflicts, listNotesConflicts } from '@/domain/records/conflicts';
import { DAY_MS, HOUR_MS } from '@/domain/time/instant';
import type { Actions } from '@/store/app-store';
import { selectOpenTasks, selectRecordSet } from '@/store/selectors';

import { addSampleConflict } from '../../dev/sample-data/sample-task';
import {
  getFirstTask,
  getShownDeadline,
  mergeRemoteEdit,
  renderEditor,
} from '../support/editor-actions';
import {
  createTaskFixture,
  createTombstoneFixture,
  getInstantFromNow,
  NOW_MS,
} from '../support/fixtures';
import { emitExternalEvent } from '../support/render-app';
import { startStore } from '../support/start-store';
import { enterText, listRowTitles, pressButton, pressControl } from '../support/user-actions';

const ROOM = { label: 'Room', value: '214' };
const CODE = { label: 'Code', value: 'B-2041' };
const WRITTEN_AT_MS = NOW_MS - 20 * HOUR_MS;
const task = createTaskFixture({ notes: 'Two copies', details: [ROOM] });

describe('a conflict in the notes', () => {
  const conflictedTask = addSampleConflict(task, { notes: 'Two copies\nStaple' }, WRITTEN_AT_MS);

  it('shows what the notes lack, and when it was written', async () => {
    await renderEditor(conflictedTask);

    expect(screen.getByText('Staple')).toBeOnTheScreen();
    expect(screen.getByText('Also written on another device, Mon 18:20')).toBeOnTheScreen();
  });

  it.each([
    ['Add to notes', 'Two copies\nStaple'],
    ['Discard', 'Two copies'],
  ])('is resolved by "%s" and Save', async (buttonName, expectedNotes) => {
    const { store } = await renderEditor(conflictedTask);

    await pressButton(buttonName);
    await pressButton('Save');

    expect(getFirstTask(store).notes).toBe(expectedNotes);
    expect(getFirstTask(store).notesHistory.conflicts).toEqual([]);
  });

  it.each(['Add to notes', 'Discard'])('survives "%s" and Cancel', async (buttonName) => {
    const { store } = await renderEditor(conflictedTask);

    await pressButton(buttonName);
    await pressButton('Cancel');
    await pressButton('Discard');

    expect(listNotesConflicts(getFirstTask(store))).toMatchObject([{ missingValue: 'Staple' }]);
  });

  it('survives an edit of the notes that leaves it unanswered', async () => {
    const { store } = await renderEditor(conflictedTask);

    enterText('Notes', 'Two copies\nIn colour');
    await pressButton('Save');

    expect(listNotesConflicts(getFirstTask(store))).toMatchObject([{ missingValue: 'Staple' }]);
  });

  it('is added whole when it exceeds the limit, which blocks Save', async () => {
    await renderEditor(addSampleConflict(task, { notes: 'a'.repeat(5000) }, WRITTEN_AT_MS));

    await pressButton('Add to notes');
    await pressButton('Save');

    expect(screen.getByText('Shorten the notes: 5,011 of 5,000 characters.')).toBeOnTheScreen();
  });
});

describe('a conflict in the details', () => {
  it.each([
    ['Add to details', [ROOM, CODE]],
    ['Discard', [ROOM]],
  ])('is resolved by "%s" and Save', async (buttonName, expectedDetails) => {
    const { store } = await renderEditor(
      addSampleConflict(task, { details: [ROOM, CODE] }, WRITTEN_AT_MS),
    );

    await pressButton(buttonName);
    await pressButton('Save');

    expect(getFirstTask(store).details).toEqual(expectedDetails);
    expect(hasConflict(getFirstTask(store))).toBe(false);
  });

  it('blocks Save when adding it exceeds the limit', async () => {
    const fullTask = createTaskFixture({ details: Array(20).fill(ROOM) });
    await renderEditor(addSampleConflict(fullTask, { details: [CODE] }, WRITTEN_AT_MS));

    await pressButton('Add to details');
    await pressButton('Save');

    expect(screen.getByText('A task can have 20 details. Remove 1 to save.')).toBeOnTheScreen();
  });
});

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
