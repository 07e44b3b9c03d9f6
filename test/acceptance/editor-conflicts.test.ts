import { screen } from '@testing-library/react-native';

import { hasConflict, listNotesConflicts } from '@/domain/records/conflicts';
import { HOUR_MS } from '@/domain/time/instant';

import { addSampleConflict } from '../../dev/sample-data/sample-task';
import { getFirstTask, renderEditor } from '../support/editor-actions';
import { createTaskFixture, NOW_MS } from '../support/fixtures';
import { enterText, pressButton } from '../support/user-actions';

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
