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
    'Advance 1 day, Past',
    'Advance 1 week, Past',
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

it('moves an overdue task to tomorrow at its usual time', async () => {
  await renderApp({ tasks: [{ ...task, deadlineUtc: '2027-01-04T16:00:00.000Z' }] });
  await swipeRow(task.id, 100);

  await pressButton('Tomorrow');

  expect(screen.getByText('Wed 11:00')).toBeOnTheScreen();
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
