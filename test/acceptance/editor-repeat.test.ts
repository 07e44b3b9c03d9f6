import { screen } from '@testing-library/react-native';

import { getRepeatSchedule } from '@/domain/repeat/repeat-rule';
import { DAY_MS } from '@/domain/time/instant';
import { selectOpenTasks } from '@/store/selectors';

import { getFirstTask, renderEditor, renderNewTask } from '../support/editor-actions';
import { createTaskFixture, getInstantFromNow, WEEKLY } from '../support/fixtures';
import { renderApp } from '../support/render-app';
import {
  enterText,
  longPressRow,
  pressButton,
  pressControl,
  submitDateSheet,
} from '../support/user-actions';

const weeklyTask = createTaskFixture({ repeatSchedule: WEEKLY });
const endingTask = createTaskFixture({ repeatSchedule: { ...WEEKLY, endDate: '2027-01-21' } });

async function selectRepeat(label: string) {
  await pressButton(/^Repeat, /);
  await pressControl('radio', label);
}

function listOpenDeadlines(store) {
  return selectOpenTasks(store.getState()).map(({ deadlineUtc }) => deadlineUtc);
}

describe('the Repeat row', () => {
  it.each([
    ['Weekly', 'week', 1],
    ['Every 2 weeks', 'week', 2],
    ['Monthly', 'month', 1],
    ['Every 3 months', 'month', 3],
    ['Yearly', 'month', 12],
  ])('saves %s', async (label, unit, interval) => {
    const { store } = await renderNewTask('Rent friday');

    await selectRepeat(label);
    await pressButton('Save');

    expect(getRepeatSchedule(getFirstTask(store))).toEqual({ unit, interval, endDate: null });
  });

  it('ends a series with Never', async () => {
    const { store } = await renderEditor(weeklyTask);

    await selectRepeat('Never');
    await pressButton('Mark done');

    expect(listOpenDeadlines(store)).toEqual([]);
  });

  it.each([
    ['Problem set every Thursday 23:59', 'Problem set', '2027-01-14T23:59', 'week'],
    ['Rent monthly on the 1st', 'Rent', '2027-02-01T17:00', 'month'],
  ])('is set by typing "%s"', async (typedTitle, title, anchorWallClock, unit) => {
    const { store } = await renderNewTask(typedTitle);

    await pressButton('Save');

    expect(getFirstTask(store)).toMatchObject({
      title,
      repeat: { rule: { anchorWallClock, unit, interval: 1 } },
    });
  });

  it('returns to Never when a typed repeat is ignored', async () => {
    await renderNewTask('Problem set every Thursday 23:59');

    await pressButton(/^Ignore/);

    expect(screen.getByRole('button', { name: 'Repeat, Never' })).toBeOnTheScreen();
  });

  it('is Never in a duplicate', async () => {
    await renderApp({ tasks: [weeklyTask] });

    await longPressRow('Report');
    await pressButton('Duplicate');

    expect(screen.getByRole('button', { name: 'Repeat, Never' })).toBeOnTheScreen();
  });
});

describe('the last date', () => {
  it('is saved with the repeat', async () => {
    const { store } = await renderEditor(weeklyTask);

    await pressButton('Last date, None');
    await pressControl('radio', /28 January/);
    await pressButton('Set last date');
    await pressButton('Save');

    expect(getRepeatSchedule(getFirstTask(store))).toEqual({ ...WEEKLY, endDate: '2027-01-28' });
  });

  it('cannot be picked before the deadline', async () => {
    await renderEditor(weeklyTask);

    await pressButton('Last date, None');

    expect(screen.getByRole('radio', { name: /13 January/ })).toBeDisabled();
    expect(screen.getByRole('radio', { name: /14 January/ })).toBeEnabled();
  });

  it('can be removed', async () => {
    const { store } = await renderEditor(endingTask);

    await pressButton('Remove last date');
    await pressButton('Save');

    expect(getRepeatSchedule(getFirstTask(store))).toEqual(WEEKLY);
  });

  it('blocks Save once the deadline is moved past it', async () => {
    await renderEditor(endingTask);

    await pressButton(/^Date, /);
    await submitDateSheet({ day: /22 January/ });
    await pressButton('Save');

    expect(screen.getByText('Choose a last date on or after the deadline.')).toBeOnTheScreen();
  });

  it('does not block renaming a task that was postponed past it', async () => {
    const postponedTask = { ...endingTask, deadlineUtc: getInstantFromNow(12 * DAY_MS) };
    const { store } = await renderEditor(postponedTask);

    enterText('Title', 'Renamed');
    await pressButton('Save');

    expect(getFirstTask(store).title).toBe('Renamed');
  });
});

describe('the later occurrences', () => {
  it('move with a date that is changed in the editor', async () => {
    const { store } = await renderEditor(weeklyTask);

    await pressButton(/^Date, /);
    await submitDateSheet({ day: /15 January/ });
    await pressButton('Mark done');

    expect(listOpenDeadlines(store)).toEqual(['2027-01-22T19:20:00.000Z']);
  });

  it('keep their day when a postponed occurrence is only renamed', async () => {
    const postponedTask = { ...weeklyTask, deadlineUtc: getInstantFromNow(4 * DAY_MS) };
    const { store } = await renderEditor(postponedTask);

    enterText('Title', 'Renamed');
    await pressButton('Mark done');

    expect(listOpenDeadlines(store)).toEqual(['2027-01-21T19:20:00.000Z']);
  });
});

describe('Delete', () => {
  it.each([
    [/^Skip this one/, ['2027-01-21T19:20:00.000Z']],
    [/^Stop repeating/, []],
    ['Keep it', [weeklyTask.deadlineUtc]],
  ])('with %s leaves %j', async (choice, expectedDeadlines) => {
    const { store } = await renderEditor(weeklyTask);

    await pressButton('Delete');
    await pressButton(choice);

    expect(listOpenDeadlines(store)).toEqual(expectedDeadlines);
  });

  it.each([/^Skip this one/, /^Stop repeating/])('with %s is reversed by Undo', async (choice) => {
    const { store } = await renderEditor(weeklyTask);
    await pressButton('Delete');
    await pressButton(choice);

    await pressButton('Undo');

    expect(selectOpenTasks(store.getState())).toMatchObject([
      { id: weeklyTask.id, repeat: weeklyTask.repeat },
    ]);
  });
});
