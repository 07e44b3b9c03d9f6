import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { HOUR_MS } from '@/domain/time/instant';
import { selectDoneTasks, selectOpenTasks } from '@/store/selectors';

import {
  createRemoteEdit,
  createTaskFixture,
  getInstantFromNow,
  NOW_MS,
} from '../support/fixtures';
import { renderApp, emitExternalEvent } from '../support/render-app';
import {
  addTask,
  enterText,
  fillNewTask,
  listRowTitles,
  longPressRow,
  openUrl,
  pressButton,
  pressControl,
  selectTimeZone,
  selectWheelItem,
} from '../support/user-actions';

const task = createTaskFixture({ notes: 'Two copies' });

async function renderEditor(editedTask = task) {
  const app = await renderApp({ tasks: [editedTask] });
  await pressButton(editedTask.title);
  return app;
}

describe('a new task', () => {
  it('defaults to tomorrow at 17:00', async () => {
    await renderApp();

    await addTask({ title: 'Essay' });

    expect(screen.getByText('Wed 17:00')).toBeOnTheScreen();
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
    expect(screen.getByLabelText('Detail 1 value')).toHaveDisplayValue('2,000');
  });

  it('starts empty after another task was edited', async () => {
    await renderEditor();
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

  it('takes 23:59 from the Today chip once the chosen time has passed', async () => {
    await renderApp({ nowMs: NOW_MS + 4 * HOUR_MS });
    await fillNewTask({ title: 'Essay' });

    await pressControl('radio', 'Today');

    expect(screen.getByRole('button', { name: 'Time, 23:59' })).toBeOnTheScreen();
  });

  it('is saved with a past deadline only after a warning', async () => {
    const { store } = await renderApp();

    await addTask({ title: 'Essay', day: /11 January/ });
    expect(store.getState().taskRecords).toEqual([]);

    await pressButton('Save anyway');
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
});

describe('the deadline', () => {
  it('keeps its wall-clock time in another zone', async () => {
    await renderApp();
    await fillNewTask({ title: 'Essay' });

    await selectTimeZone('Berlin');

    expect(screen.getByRole('button', { name: 'Time, 17:00' })).toBeOnTheScreen();
  });

  it('shows the device time before it is saved', async () => {
    await renderApp();

    await fillNewTask({ title: 'Essay', zone: 'Berlin' });

    expect(screen.getByText('Wed 11:00 your time (New York)')).toBeOnTheScreen();
  });

  it('is set with an AM or PM wheel on a 12-hour device', async () => {
    await renderApp({ region: { uses24HourClock: false } });
    await fillNewTask({ title: 'Essay' });

    await pressButton(/^Time, /);
    selectWheelItem('Hour', '12');
    selectWheelItem('AM or PM', 'AM');
    await pressButton('Set deadline');

    expect(screen.getByText('9h 40m')).toBeOnTheScreen();
  });

  it('can jump by year in the calendar', async () => {
    await renderEditor();
    await pressButton(/^Date, /);

    await pressButton(/choose month and year/);
    await pressButton('Next year');
    await pressControl('radio', 'February');

    expect(screen.getByRole('radio', { name: 'Tuesday 29 February' })).toBeOnTheScreen();
  });

  it('keeps the later occurrence of a repeated time when only the title changes', async () => {
    const deadlineUtc = '2027-10-31T01:30:00.000Z';
    const { store } = await renderEditor({ ...task, deadlineUtc, timeZone: 'Europe/Berlin' });

    enterText('Title', 'Renamed');
    await pressButton('Save');

    expect(selectOpenTasks(store.getState())).toMatchObject([{ title: 'Renamed', deadlineUtc }]);
  });

  it('gives no past warning when it is unchanged', async () => {
    await renderEditor({ ...task, deadlineUtc: getInstantFromNow(-HOUR_MS) });

    enterText('Title', 'Renamed');
    await pressButton('Save');

    expect(listRowTitles()).toEqual(['Renamed']);
  });
});

describe('limits', () => {
  it.each([
    ['Title', 121, 'Shorten the title: 121 of 120 characters.'],
    ['Notes', 5001, 'Shorten the notes: 5,001 of 5,000 characters.'],
    ['Detail 1 label', 61, 'Shorten the label: 61 of 60 characters.'],
    ['Detail 1 value', 501, 'Shorten the value: 501 of 500 characters.'],
  ])(
    'keeps a pasted %s of %d characters whole and blocks Save',
    async (label, length, expectedError) => {
      await renderEditor({ ...task, details: [{ label: 'Words', value: '2,000' }] });

      enterText(label, '😀'.repeat(length));
      await pressButton('Save');

      expect(screen.getByText(expectedError)).toBeOnTheScreen();
      expect(screen.getByLabelText(label)).toHaveDisplayValue('😀'.repeat(length));
    },
  );

  it('offers no 21st detail', async () => {
    await renderEditor({ ...task, details: Array(19).fill({ label: 'Chapter', value: '1' }) });

    await pressButton('Add detail');

    expect(screen.queryByRole('button', { name: 'Add detail' })).toBeNull();
  });
});

describe('leaving', () => {
  it.each([
    ['Cancel', () => pressButton('Cancel')],
    ['the system Back action', () => emitExternalEvent(() => router.back())],
    ['a widget link', () => openUrl(`dueline://focus?taskId=${task.id}`)],
  ])('asks before %s discards changes', async (_route, leaveEditor) => {
    await renderEditor();
    enterText('Title', 'Renamed');

    await leaveEditor();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Renamed');
  });

  it('follows a widget link once discarding is confirmed', async () => {
    await renderEditor();
    enterText('Title', 'Renamed');

    await openUrl(`dueline://focus?taskId=${task.id}`);
    await pressButton('Discard');

    expect(screen.getByText('In focus')).toBeOnTheScreen();
  });

  it('discards changes once confirmed', async () => {
    await renderEditor();
    enterText('Title', 'Renamed');

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(listRowTitles()).toEqual(['Report']);
  });

  it('undoes a confirmed deletion from the Timeline', async () => {
    await renderEditor();

    await pressButton('Delete');
    await pressButton('Delete');
    expect(listRowTitles()).toEqual([]);

    await pressButton('Undo');
    expect(listRowTitles()).toEqual(['Report']);
  });

  it('saves pending changes with Mark done', async () => {
    const { store } = await renderEditor();
    enterText('Notes', 'Sent by post');

    await pressButton('Mark done');

    expect(selectDoneTasks(store.getState())).toMatchObject([{ notes: 'Sent by post' }]);
  });
});

describe('a merge during an edit', () => {
  async function mergeTask(store, changes) {
    const tasks = [createRemoteEdit(task, changes)];
    await emitExternalEvent(() => store.actions.mergeRecordSet({ tasks, presets: [] }));
  }

  it('survives in the fields that the user did not change', async () => {
    const { store } = await renderEditor();
    enterText('Title', 'Renamed');
    await mergeTask(store, { notes: 'From the iPad' });

    await pressButton('Save');

    expect(selectOpenTasks(store.getState())).toMatchObject([
      { title: 'Renamed', notes: 'From the iPad' },
    ]);
  });

  it('lets the user keep a task that was deleted elsewhere', async () => {
    const { store } = await renderEditor();
    await mergeTask(store, { deleted: true });
    expect(screen.getByText(/deleted on another device/)).toBeOnTheScreen();

    await pressButton('Save');

    expect(listRowTitles()).toEqual(['Report']);
  });
});
