import { screen, within } from '@testing-library/react-native';

import { STARTER_PRESETS } from '@/domain/defaults';
import { DAY_MS, HOUR_MS } from '@/domain/time/instant';
import { PALETTES } from '@/theme/colors';
import { TYPOGRAPHY } from '@/theme/typography';

import { addSampleConflict } from '../../dev/sample-data/sample-task';
import { createTaskFixture, getInstantFromNow, NOW_MS } from '../support/fixtures';
import { advanceClock, emitExternalEvent, renderApp } from '../support/render-app';
import { enterText, getTaskRow, listRowTitles, pressButton } from '../support/user-actions';

const NEXT_COUNTDOWN_STYLE = { fontSize: TYPOGRAPHY.nextCountdown.fontSize };

function createTasks(offsetsMsByTitle: Record<string, number>) {
  return Object.entries(offsetsMsByTitle).map(([title, offsetMs]) =>
    createTaskFixture({ title, deadlineUtc: getInstantFromNow(offsetMs) }),
  );
}

describe('emphasis', () => {
  const tasks = createTasks({
    Lease: -HOUR_MS,
    Lab: 3 * HOUR_MS,
    Essay: 2 * DAY_MS,
    Thesis: 66 * DAY_MS,
  });

  it('enlarges only the first task that is not overdue', async () => {
    await renderApp({ tasks });

    expect(screen.getByText('3h')).toHaveStyle(NEXT_COUNTDOWN_STYLE);
    expect(screen.getByText('Overdue 1h')).not.toHaveStyle(NEXT_COUNTDOWN_STYLE);
    expect(within(getTaskRow('Essay')).getByText('2d')).not.toHaveStyle(NEXT_COUNTDOWN_STYLE);
  });

  it('enlarges no search result', async () => {
    await renderApp({ tasks });

    await pressButton('Search');
    enterText('Search tasks', 'lab');
    await advanceClock();

    expect(screen.getByText('3h')).not.toHaveStyle(NEXT_COUNTDOWN_STYLE);
  });

  it('mutes the countdown of a task beyond 30 days', async () => {
    await renderApp({ tasks });

    expect(screen.getByText('66d')).toHaveStyle({ color: PALETTES.light.mutedText });
  });
});

describe('groups', () => {
  const sixOverdueTasks = createTasks(
    Object.fromEntries([6, 5, 4, 3, 2, 1].map((days) => [`Late ${days}`, -days * DAY_MS])),
  );

  it.each([
    [2, '3 due'],
    [16, '3 due on 28 Jan'],
  ])('marks three tasks that are due in %d days with "%s"', async (days, expectedText) => {
    const offsetMs = days * DAY_MS;
    await renderApp({ tasks: createTasks({ Lab: offsetMs, Essay: offsetMs, Quiz: offsetMs }) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('does not mark a day with two tasks', async () => {
    await renderApp({ tasks: createTasks({ Lab: DAY_MS, Essay: DAY_MS }) });

    expect(screen.queryByText('2 due')).toBeNull();
  });

  it('folds six overdue tasks to the latest two', async () => {
    await renderApp({ tasks: sixOverdueTasks });

    expect(listRowTitles()).toEqual(['Late 2', 'Late 1']);
  });

  it('shows the older overdue tasks on request', async () => {
    await renderApp({ tasks: sixOverdueTasks });

    await pressButton('Show 4 older');

    expect(listRowTitles()).toHaveLength(6);
  });

  it('shows free time until a repeat fills it', async () => {
    const tasks = createTasks({ Lab: DAY_MS, Thesis: 30 * DAY_MS });
    const { store } = await renderApp({ tasks });
    expect(screen.getByText('4 weeks free')).toBeOnTheScreen();

    await emitExternalEvent(() =>
      store.actions.updateTask(tasks[0].id, {
        repeat: { unit: 'week', interval: 1, endDate: null },
      }),
    );

    expect(screen.queryByText(/ free$/)).toBeNull();
  });
});

describe('the end of the list', () => {
  const repeatSchedule = { unit: 'week', interval: 1, endDate: null } as const;

  it.each([
    ['Nothing due after this', createTaskFixture()],
    ['Only repeats after this', createTaskFixture({ repeatSchedule })],
    ['Nothing else is due', createTaskFixture({ deadlineUtc: getInstantFromNow(-HOUR_MS) })],
  ])('says "%s"', async (expectedText, task) => {
    await renderApp({ tasks: [task] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('ruler', () => {
  const tasks = createTasks({
    Lab: 3 * HOUR_MS,
    Essay: 5 * DAY_MS,
    Exam: 20 * DAY_MS,
    Thesis: 66 * DAY_MS,
  });
  const getRuler = () => screen.getByLabelText(/ in the next /);

  it.each([
    [0, '3 deadlines in the next 30 days'],
    [1, '2 deadlines in the next 7 days'],
    [2, '1 deadline in the next 24 hours'],
    [3, '3 deadlines in the next 30 days'],
  ])('after %d taps reads "%s"', async (tapCount, expectedSummary) => {
    await renderApp({ tasks });

    for (let index = 0; index < tapCount; index++) await pressButton(/ in the next /);

    expect(getRuler()).toHaveAccessibleName(expectedSummary);
  });

  it('returns to the default scale on launch', async () => {
    const { restartApp } = await renderApp({ tasks });
    await pressButton(/ in the next /);

    await restartApp();

    expect(getRuler()).toHaveAccessibleName(/30 days/);
  });

  it('is not a button when there is no shorter scale', async () => {
    await renderApp({ tasks: tasks.slice(0, 1) });

    expect(screen.getByRole('img', { name: '1 deadline in the next 3 hours' })).toBeOnTheScreen();
  });
});

describe('row markers', () => {
  const createTask = (fields = {}) => createTaskFixture({ reminderOffsetsMinutes: [0], ...fields });

  it.each([
    ['', createTask()],
    [', 1 of 2 steps done', createTask({ notes: '- [x] Plot\n- [ ] Write' })],
    [', has notes', createTask({ details: [{ label: 'Room', value: '214' }] })],
    [', repeats', createTask({ repeatSchedule: { unit: 'week', interval: 1, endDate: null } })],
    [', no reminder', createTaskFixture()],
    [
      ', has text from another device to review, has notes',
      addSampleConflict(createTask({ notes: 'Ours' }), { notes: 'Theirs' }, NOW_MS - HOUR_MS),
    ],
  ])('ends the label of a row with "%s"', async (expectedSuffix, task) => {
    await renderApp({ tasks: [task] });

    expect(getTaskRow('Report')).toHaveAccessibleName(
      `Report, 2 days left, due Thu 14:20${expectedSuffix}`,
    );
  });

  it('marks no missing reminder when there are no default reminders', async () => {
    const { store } = await renderApp({ tasks: [createTaskFixture()] });

    await emitExternalEvent(() =>
      STARTER_PRESETS.forEach(({ id }) => store.actions.deletePreset(id)),
    );

    expect(getTaskRow('Report')).not.toHaveAccessibleName(/no reminder/);
  });
});

describe('a new device', () => {
  it('says that it is checking iCloud in place of the empty state', async () => {
    await renderApp({ cloudMode: 'slow' });

    expect(screen.getByText('Checking iCloud')).toBeOnTheScreen();
    expect(screen.queryByText('No deadlines yet')).toBeNull();
  });

  it('shows the empty state once iCloud has answered', async () => {
    await renderApp({ cloudMode: 'slow' });

    await advanceClock(20_000);

    expect(screen.getByText('No deadlines yet')).toBeOnTheScreen();
  });
});
