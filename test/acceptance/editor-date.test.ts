import { screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '@/domain/time/instant';

import {
  getFirstTask,
  getShownDeadline,
  mergeRemoteEdit,
  renderEditor,
  renderNewTask,
} from '../support/editor-actions';
import { createTaskFixture, getInstantFromNow, NOW_MS } from '../support/fixtures';
import { advanceClock } from '../support/render-app';
import {
  enterText,
  listRowTitles,
  pressButton,
  pressControl,
  runAccessibilityAction,
  selectTimeZone,
  selectWheelItem,
} from '../support/user-actions';

const task = createTaskFixture();
const TWELVE_HOUR_DEVICE = { region: { uses24HourClock: false } };

describe('a new task', () => {
  it('has no date', async () => {
    await renderNewTask('Essay');

    expect(getShownDeadline()).toBeNull();
  });

  it('has its other fields checked before Save asks for a date', async () => {
    await renderNewTask('');

    await pressButton('Save');

    expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
    expect(screen.queryByText('Choose a day')).toBeNull();
  });

  it('cannot be saved from the date sheet until a day is chosen', async () => {
    await renderNewTask('Essay');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Save deadline' })).toBeDisabled();
  });

  it('is saved by the button of the date sheet', async () => {
    const { store } = await renderNewTask('Essay');
    await pressButton('Save');

    await pressControl('radio', /20 January/);
    await pressButton('Save deadline');

    expect(getFirstTask(store)).toMatchObject({ deadlineUtc: '2027-01-20T22:00:00.000Z' });
  });

  it.each([
    ['14:20', NOW_MS, 'Tue 12 Jan 17:00'],
    ['18:20', NOW_MS + 4 * HOUR_MS, 'Tue 12 Jan 23:59'],
  ])('at %s takes the default time from the Today chip', async (_time, nowMs, expectedDeadline) => {
    await renderNewTask('Essay', { nowMs });

    await pressControl('radio', 'Today');

    expect(getShownDeadline()).toBe(expectedDeadline);
  });

  it.each([
    ['Berlin', 'Fri 15 Jan 17:00'],
    ['AoE', 'Fri 15 Jan 23:59'],
  ])('with only a day chosen is due in %s on %s', async (zone, expectedDeadline) => {
    await renderNewTask('Essay');
    await pressControl('radio', 'Friday');

    await selectTimeZone(zone);

    expect(getShownDeadline()).toBe(expectedDeadline);
  });
});

describe('the date sheet', () => {
  it('still names the selected day after turning to another month', async () => {
    await renderEditor(task);
    await pressButton(/^Date, /);

    await pressButton('Next month');

    expect(screen.getByText('Thu 14 Jan, 14:20')).toBeOnTheScreen();
  });

  it('names the time that a DST gap gives', async () => {
    await renderNewTask('Migration mar 14 2:30am');

    await pressButton(/^Date, /);

    expect(screen.getByText('Sun 14 Mar, 03:00')).toBeOnTheScreen();
  });

  it('sets the time and zone that it shows after another device has changed them', async () => {
    const { store } = await renderEditor(task);
    await pressButton(/^Date, /);
    await pressControl('radio', /20 January/);
    await mergeRemoteEdit(store, task, {
      deadlineUtc: '2027-01-15T22:00:00.000Z',
      timeZone: 'Europe/Berlin',
    });

    await pressButton('Set deadline');
    await pressButton('Save');

    expect(getFirstTask(store)).toMatchObject({
      deadlineUtc: '2027-01-20T19:20:00.000Z',
      timeZone: 'America/New_York',
    });
  });

  it('sets the default time that it shows for a typed "today" once 17:00 has passed', async () => {
    await renderNewTask('Essay today', { nowMs: Date.parse('2027-01-12T21:59:00.000Z') });
    await pressButton(/^Date, /);
    await advanceClock(2 * MINUTE_MS);

    await pressButton('Set deadline');

    expect(getShownDeadline()).toBe('Tue 12 Jan 23:59');
  });

  it('can jump by year', async () => {
    await renderEditor(task);
    await pressButton(/^Date, /);

    await pressButton(/choose month and year/);
    await pressButton('Next year');
    await pressControl('radio', 'February');

    expect(screen.getByRole('radio', { name: 'Tuesday 29 February' })).toBeOnTheScreen();
  });

  it.each([
    ['11am', 'increment', '12:00 PM'],
    ['12pm', 'decrement', '11:00 AM'],
    ['11pm', 'increment', '12:00 AM'],
    ['12pm', 'increment', '1:00 PM'],
  ])('from %s, an hour %s gives %s', async (typedTime, actionName, expectedTime) => {
    await renderNewTask(`Essay friday ${typedTime}`, TWELVE_HOUR_DEVICE);
    await pressButton(/^Time, /);

    await runAccessibilityAction(screen.getByLabelText('Hour'), actionName);

    expect(screen.getByText(`Fri 15 Jan, ${expectedTime}`)).toBeOnTheScreen();
  });

  it('has an AM or PM wheel on a 12-hour device', async () => {
    await renderEditor(task, TWELVE_HOUR_DEVICE);
    await pressButton(/^Time, /);

    selectWheelItem('AM or PM', 'AM');
    await pressButton('Set deadline');

    expect(getShownDeadline()).toBe('Thu 14 Jan 2:20\u00a0AM');
  });
});

it('the zone list shows each offset at the deadline', async () => {
  await renderNewTask('Essay July 15');

  await pressButton(/^Time zone/);
  enterText('Search time zones', 'Berlin');

  expect(screen.getByRole('radio', { name: /^Berlin.*UTC\+2/ })).toBeOnTheScreen();
});

describe('a past deadline', () => {
  it('is saved only after a warning', async () => {
    const { store } = await renderNewTask('Essay Jan 11');

    await pressButton('Save');
    expect(store.getState().taskRecords).toEqual([]);

    await pressButton('Save anyway');
    expect(listRowTitles()).toEqual(['Essay']);
  });

  it('opens the date sheet on "Change it"', async () => {
    await renderNewTask('Essay Jan 11');
    await pressButton('Save');

    await pressButton('Change it');

    expect(screen.getByRole('radio', { name: /11 January/ })).toBeChecked();
  });

  it('gives no warning when it is unchanged', async () => {
    await renderEditor(createTaskFixture({ deadlineUtc: getInstantFromNow(-HOUR_MS) }));

    enterText('Title', 'Renamed');
    await pressButton('Save');

    expect(listRowTitles()).toEqual(['Renamed']);
  });
});

it('a rename keeps the later occurrence of a repeated time', async () => {
  const deadline = { deadlineUtc: '2027-10-31T01:30:00.000Z', timeZone: 'Europe/Berlin' };
  const { store } = await renderEditor(createTaskFixture(deadline));

  enterText('Title', 'Renamed');
  await pressButton('Save');

  expect(getFirstTask(store)).toMatchObject({ title: 'Renamed', ...deadline });
});
