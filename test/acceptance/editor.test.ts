import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { selectDoneTasks } from '@/store/selectors';

import { renderEditor } from '../support/editor-actions';
import { createTaskFixture } from '../support/fixtures';
import { emitExternalEvent, renderApp } from '../support/render-app';
import {
  addTask,
  enterText,
  fillNewTask,
  listRowTitles,
  longPressRow,
  openUrl,
  pressButton,
  pressTab,
} from '../support/user-actions';

const task = createTaskFixture({ notes: 'Two copies' });

describe('a new task', () => {
  it('is shown on the Timeline when it was added from another tab', async () => {
    await renderApp();
    await pressTab('Settings');

    await addTask({ title: 'Essay' });

    expect(listRowTitles()).toEqual(['Essay']);
  });

  it('keeps its notes and details across a restart', async () => {
    const { restartApp } = await renderApp();
    await fillNewTask({ title: 'Essay' });
    enterText('Notes', 'Line 1\n<b>Line 2</b>');
    await pressButton('Add detail');
    enterText('Detail 1 label', 'Words');
    enterText('Detail 1 value', '2,000');
    await pressButton('Save');

    await restartApp();
    await pressButton('Essay');

    expect(screen.getByLabelText('Notes')).toHaveProp('value', 'Line 1\n<b>Line 2</b>');
    expect(screen.getByRole('button', { name: 'Words, 2,000' })).toBeOnTheScreen();
  });

  it('starts empty after another task was edited', async () => {
    await renderEditor(task);
    await pressButton('Cancel');

    await pressButton('Add deadline');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });

  it('is created once by a double tap on Save', async () => {
    await renderApp();
    await fillNewTask({ title: 'Essay' });

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await pressButton('Save');

    expect(listRowTitles()).toEqual(['Essay']);
  });

  it('opens as an unsaved copy from Duplicate', async () => {
    const { store } = await renderApp({ tasks: [task] });

    await longPressRow('Report');
    await pressButton('Duplicate');

    expect(screen.getByText('New deadline')).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Two copies');
    expect(store.getState().taskRecords).toHaveLength(1);
  });

  it('has its steps unticked when it is a duplicate', async () => {
    await renderApp({ tasks: [createTaskFixture({ notes: '- [x] Print' })] });

    await longPressRow('Report');
    await pressButton('Duplicate');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('- [ ] Print');
  });
});

describe('leaving', () => {
  it.each([
    ['Cancel', () => pressButton('Cancel')],
    ['the system Back action', () => emitExternalEvent(() => router.back())],
    ['a widget link', () => openUrl(`dueline://focus?taskId=${task.id}`)],
  ])('asks before %s discards changes', async (_route, leaveEditor) => {
    await renderEditor(task);
    enterText('Title', 'Renamed');

    await leaveEditor();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Renamed');
  });

  it('follows a widget link once discarding is confirmed', async () => {
    await renderEditor(task);
    enterText('Title', 'Renamed');

    await openUrl(`dueline://focus?taskId=${task.id}`);
    await pressButton('Discard');

    expect(screen.getByText('In focus')).toBeOnTheScreen();
  });

  it('discards changes once confirmed', async () => {
    await renderEditor(task);
    enterText('Title', 'Renamed');

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(listRowTitles()).toEqual(['Report']);
  });

  it('undoes a confirmed deletion from the Timeline', async () => {
    await renderEditor(task);

    await pressButton('Delete');
    await pressButton('Delete');
    expect(listRowTitles()).toEqual([]);

    await pressButton('Undo');
    expect(listRowTitles()).toEqual(['Report']);
  });

  it('saves pending changes with Mark done', async () => {
    const { store } = await renderEditor(task);
    enterText('Notes', 'Sent by post');

    await pressButton('Mark done');

    expect(selectDoneTasks(store.getState())).toMatchObject([{ notes: 'Sent by post' }]);
  });
});
