import { screen } from '@testing-library/react-native';

import { createTaskFixture } from '../support/fixtures';
import { renderApp } from '../support/render-app';
import {
  addTask,
  enterText,
  fillNewTask,
  listRowTitles,
  pressButton,
  pressControl,
} from '../support/user-actions';

const TYPED_TITLE = 'Grant report fri 5pm Berlin';
const TYPED_FIELDS = {
  title: 'Grant report',
  deadlineUtc: '2027-01-15T16:00:00.000Z',
  timeZone: 'Europe/Berlin',
};

it('adds a deadline in another zone in three taps', async () => {
  const { store } = await renderApp();

  await pressButton('Add deadline');
  enterText('Title', TYPED_TITLE);
  await pressButton('Fri 15 Jan, 17:00 Berlin, use as deadline');
  await pressButton('Save');

  expect(store.getState().taskRecords).toMatchObject([TYPED_FIELDS]);
});

it('changes nothing until the suggestion is tapped', async () => {
  await renderApp();

  await fillNewTask({ title: TYPED_TITLE });

  expect(screen.getByLabelText('Title')).toHaveDisplayValue(TYPED_TITLE);
  expect(screen.getByRole('button', { name: 'Date, Wed 13 Jan' })).toBeOnTheScreen();
});

it.each([
  ['Use typed', TYPED_FIELDS],
  ['Keep as set', { title: TYPED_TITLE, deadlineUtc: '2027-01-13T22:00:00.000Z' }],
])('saves an unused suggestion according to "%s"', async (answer, expectedFields) => {
  const { store } = await renderApp();
  await addTask({ title: TYPED_TITLE });

  await pressButton(answer);

  expect(store.getState().taskRecords).toMatchObject([expectedFields]);
});

it('does not ask when the date was chosen after the phrase was typed', async () => {
  await renderApp();

  await addTask({ title: TYPED_TITLE, day: /20 January/ });

  expect(listRowTitles()).toEqual([TYPED_TITLE]);
});

it('opens the zone picker on the candidates of an ambiguous zone', async () => {
  await renderApp();
  await fillNewTask({ title: 'Bid fri 5pm CST' });

  await pressButton(/use as deadline$/);
  await pressControl('radio', /Shanghai/);

  expect(screen.getByText('Fri 04:00 your time (New York)')).toBeOnTheScreen();
});

it('shows the DST notice for a typed time in a gap', async () => {
  await renderApp();
  await fillNewTask({ title: 'Migration mar 14 2:30am' });

  await pressButton(/use as deadline$/);

  expect(screen.getByText(/^Clocks skip 02:30/)).toBeOnTheScreen();
});

it('makes no suggestion for a saved task', async () => {
  await renderApp({ tasks: [createTaskFixture({ title: TYPED_TITLE })] });

  await pressButton(TYPED_TITLE);

  expect(screen.queryByRole('button', { name: /use as deadline$/ })).toBeNull();
});
