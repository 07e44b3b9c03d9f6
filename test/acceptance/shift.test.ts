import { screen } from '@testing-library/react-native';

import { selectTask } from '@/store/selectors';

import { createTaskFixture } from '../support/fixtures';
import { renderApp, emitExternalEvent } from '../support/render-app';
import {
  getTaskRow,
  longPressRow,
  pressButton,
  runAccessibilityAction,
  submitDateSheet,
  swipeRow,
} from '../support/user-actions';

/** Today at 22:00. */
const task = createTaskFixture({ deadlineUtc: '2027-01-13T03:00:00.000Z' });

function listChipLabels() {
  return screen
    .getAllByRole('button', { name: /^(Postpone|Advance) / })
    .map((chip) => chip.props.accessibilityLabel);
}

it('shows on each chip the time that it leads to', async () => {
  await renderApp({ tasks: [task] });

  await swipeRow(task.id, 100);

  expect(listChipLabels()).toEqual([
    'Postpone 15 minutes, 22:15',
    'Postpone 1 hour, 23:00',
    'Postpone 1 day, 13 Jan',
    'Postpone 1 week, 19 Jan',
    'Advance 15 minutes, 21:45',
    'Advance 1 hour, 21:00',
    'Advance 1 day, 11 Jan',
    'Advance 1 week, 5 Jan',
  ]);
});

it('lists Advance first after a swipe to the left', async () => {
  await renderApp({ tasks: [task] });

  await swipeRow(task.id, -100);

  expect(listChipLabels()[0]).toMatch(/^Advance/);
});

it('ignores a swipe that stops short of the threshold', async () => {
  await renderApp({ tasks: [task] });

  await swipeRow(task.id, 30);

  expect(screen.queryByText('+1h')).toBeNull();
});

it('shows the tiles of a swipe that starts while the row is still returning', async () => {
  await renderApp({ tasks: [task] });
  await swipeRow(task.id, 40, 20);

  await swipeRow(task.id, 40, 20);

  expect(screen.getByText('Postpone', { includeHiddenElements: true })).toBeOnTheScreen();
});

it.each(['Postpone', 'Advance'])('offers %s as a screen-reader action', async (actionName) => {
  await renderApp({ tasks: [task] });

  await runAccessibilityAction(getTaskRow('Report'), actionName);

  expect(listChipLabels()[0]).toContain(actionName);
});

it('opens from the long-press menu', async () => {
  await renderApp({ tasks: [task] });

  await longPressRow('Report');
  await pressButton('Move deadline');

  expect(listChipLabels()).toHaveLength(8);
});

it.each([
  ['Move', 'Mon 11 Jan 22:00'],
  ['Keep', 'Tue 22:00'],
])(
  'after "%s" in the advance-into-past dialog, the deadline is %s',
  async (answer, expectedDeadline) => {
    await renderApp({ tasks: [task] });
    await swipeRow(task.id, -100);

    await pressButton('−1d');
    await pressButton(answer);

    expect(screen.getByText(expectedDeadline)).toBeOnTheScreen();
  },
);

it("names the task's own date on a chip when its zone's date differs", async () => {
  await renderApp({ tasks: [{ ...task, timeZone: 'Asia/Tokyo' }] });

  await swipeRow(task.id, 100);

  expect(listChipLabels()).toContain('Postpone 1 day, 13 Jan, 14 Jan Tokyo');
});

it('has no "From now" row for a task that is still ahead', async () => {
  await renderApp({ tasks: [task] });

  await swipeRow(task.id, 100);

  expect(screen.queryByText('From now')).toBeNull();
});

describe('an overdue task', () => {
  beforeEach(async () => {
    await renderApp({ tasks: [{ ...task, deadlineUtc: '2027-01-04T16:00:00.000Z' }] });
    await swipeRow(task.id, 100);
  });

  it.each([
    ['1 hour, 15:20', 'Tue 15:20'],
    ['Tonight, 23:59', 'Tue 23:59'],
    ['Tomorrow, Wed 11:00', 'Wed 11:00'],
    ['1 week, 19 Jan', 'Tue 19 Jan 11:00'],
  ])('moves with "%s" to %s', async (chipLabel, expectedDeadline) => {
    await pressButton(chipLabel);

    expect(screen.getByText(expectedDeadline)).toBeOnTheScreen();
  });

  it('is advanced without a question', async () => {
    await pressButton('−1d');

    expect(screen.getByText('Sun 3 Jan 11:00')).toBeOnTheScreen();
  });
});

describe('a change that arrives while a sheet is open', () => {
  it('is the base of the next shift', async () => {
    const { store } = await renderApp({ tasks: [task] });
    await swipeRow(task.id, 100);
    await emitExternalEvent(() => store.actions.moveDeadline(task.id, '2027-01-13T04:00:00.000Z'));

    await pressButton('+15m');

    expect(screen.getByText('Tue 23:15')).toBeOnTheScreen();
  });

  it('stops a move into the past when it completes the task', async () => {
    const { store } = await renderApp({ tasks: [task] });
    await swipeRow(task.id, -100);
    await pressButton('−1d');
    await emitExternalEvent(() => store.actions.completeTask(task.id));

    await pressButton('Move');

    expect(selectTask(store.getState(), task.id).deadlineUtc).toBe(task.deadlineUtc);
  });

  it('shows in the task menu', async () => {
    const { store } = await renderApp({ tasks: [task] });
    await longPressRow('Report');

    await emitExternalEvent(() => store.actions.updateTask(task.id, { title: 'Renamed' }));

    expect(screen.getByRole('heading', { name: 'Renamed' })).toBeOnTheScreen();
  });

  it.each([
    ['shift sheet', '+15m', () => swipeRow(task.id, 100)],
    ['task menu', 'Duplicate', () => longPressRow('Report')],
    ['date sheet', 'Set deadline', () => swipeRow(task.id, 100).then(() => pressButton('Custom'))],
  ])('closes the %s when it deletes the task', async (_name, sheetText, openSheet) => {
    const { store } = await renderApp({ tasks: [task] });
    await openSheet();
    expect(screen.getByText(sheetText)).toBeOnTheScreen();

    await emitExternalEvent(() => store.actions.deleteTask(task.id));

    expect(screen.queryByText(sheetText)).toBeNull();
  });
});

it('moves to a custom date and time', async () => {
  await renderApp({ tasks: [task] });
  await swipeRow(task.id, 100);

  await pressButton('Custom');
  await submitDateSheet({ day: /29 January/, time: '23:07' });

  expect(screen.getByText('Fri 29 Jan 23:07')).toBeOnTheScreen();
});

it('undoes the deadline alone, keeping an edit made meanwhile', async () => {
  const { store } = await renderApp({ tasks: [task] });
  await swipeRow(task.id, 100);
  await pressButton('+1d');
  await emitExternalEvent(() => store.actions.updateTask(task.id, { title: 'Renamed' }));

  await pressButton('Undo');

  expect(selectTask(store.getState(), task.id)).toMatchObject({
    title: 'Renamed',
    deadlineUtc: task.deadlineUtc,
  });
});
