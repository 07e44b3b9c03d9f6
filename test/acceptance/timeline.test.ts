import { screen } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/instant';

import { generateTasks } from '../../dev/sample-data/generated-tasks';
import { createTaskFixture, getInstantFromNow, NOW_MS } from '../support/fixtures';
import { advanceClock, renderApp, runInApp } from '../support/render-app';
import {
  enterText,
  getTaskRow,
  listRowTitles,
  longPressRow,
  pressButton,
  pressControl,
  pressTab,
  tapCircles,
} from '../support/user-actions';

const berlinTask = createTaskFixture({
  deadlineUtc: '2027-01-14T22:00:00.000Z',
  timeZone: 'Europe/Berlin',
});

describe('rows', () => {
  it('reads a row as one sentence', async () => {
    await renderApp({ tasks: [{ ...berlinTask, notes: 'Two copies' }] });

    expect(getTaskRow('Report')).toHaveAccessibleName(
      'Report, 2 days 2 hours left, due Thu 17:00, 23:00 Berlin, has notes',
    );
  });

  it('ticks on the minute boundary', async () => {
    const task = createTaskFixture({ deadlineUtc: getInstantFromNow(35 * MINUTE_MS) });
    await renderApp({ tasks: [task], nowMs: NOW_MS + 58_000 });
    expect(screen.getByText('35m')).toBeOnTheScreen();

    await advanceClock(2000);

    expect(screen.getByText('34m')).toBeOnTheScreen();
  });

  it('shows the new device zone first on resuming after travel', async () => {
    const { device } = await renderApp({
      tasks: [createTaskFixture({ deadlineUtc: '2027-02-10T22:00:00.000Z' })],
    });

    await runInApp(() => device.enterForeground({ timeZone: 'Asia/Tokyo' }));

    expect(screen.getByText('Thu 11 Feb 07:00 · Wed 17:00 New York')).toBeOnTheScreen();
  });

  it('follows the hour cycle and date order of the device', async () => {
    const task = createTaskFixture({ deadlineUtc: '2027-02-10T22:00:00.000Z' });
    await renderApp({ tasks: [task], region: { locale: 'en-US', uses24HourClock: false } });

    expect(screen.getByText(/^Wed Feb 10,? 5:00.PM$/)).toBeOnTheScreen();
  });

  it('shows a task with an unknown zone in device time', async () => {
    await renderApp({ tasks: [{ ...berlinTask, timeZone: 'Mars/Olympus_Mons' }] });

    expect(screen.getByText('Thu 17:00')).toBeOnTheScreen();
  });

  it('aligns a right-to-left title to the right', async () => {
    await renderApp({ tasks: [createTaskFixture({ title: 'تقرير' })] });

    expect(screen.getByText('تقرير')).toHaveStyle({ textAlign: 'right', writingDirection: 'rtl' });
  });

  it('mounts only the rows near the viewport', async () => {
    await renderApp({
      tasks: generateTasks({ taskCount: 1000, seed: 1, nowMs: NOW_MS }),
      cloudMode: null,
    });

    expect(listRowTitles().length).toBeGreaterThan(5);
    expect(listRowTitles().length).toBeLessThan(30);
  });
});

describe('completion', () => {
  const threeTasks = ['Essay', 'Slides', 'Invoice'].map((title, index) =>
    createTaskFixture({ id: `${index}`, title }),
  );

  it('completes a task with one tap', async () => {
    await renderApp({ tasks: [berlinTask] });

    await tapCircles('Report');

    expect(screen.getByRole('tab', { name: 'Done, 1 task' })).toBeOnTheScreen();
  });

  it('shows the all-done state when no task is open', async () => {
    await renderApp({ tasks: [createTaskFixture({ status: 'done' })] });

    expect(screen.getByText('All done')).toBeOnTheScreen();
  });

  it('keeps rows in place between quick taps', async () => {
    await renderApp({ tasks: threeTasks });

    await pressControl('checkbox', /Essay/);
    await pressControl('checkbox', /Slides/);

    expect(listRowTitles()).toEqual(['Essay', 'Slides', 'Invoice']);
  });

  it('undoes quick completions together', async () => {
    await renderApp({ tasks: threeTasks });
    await tapCircles('Essay', 'Slides');
    expect(listRowTitles()).toEqual(['Invoice']);

    await pressButton('Undo');

    expect(listRowTitles()).toEqual(['Essay', 'Slides', 'Invoice']);
  });

  it('completes a tapped task even if its list unmounts first', async () => {
    const { store } = await renderApp({ tasks: [berlinTask] });
    await pressButton('Search');
    await pressControl('checkbox', /Report/);

    enterText('Search tasks', 'dentist');
    await advanceClock(0);

    expect(store.getState().taskRecords).toMatchObject([{ status: 'done' }]);
  });

  it('undoes a completion', async () => {
    await renderApp({ tasks: [berlinTask] });
    await longPressRow('Report');
    await pressButton('Mark done');

    await pressButton('Undo');

    expect(screen.getByRole('checkbox', { name: 'Mark Report done' })).not.toBeChecked();
  });

  it('offers Undo for 5 seconds', async () => {
    await renderApp({ tasks: [berlinTask] });
    await longPressRow('Report');
    await pressButton('Mark done');

    await advanceClock(4400);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();

    await advanceClock(200);
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

describe('Done segment', () => {
  function createDoneTask(title: string, ageMs: number, marginMs = 0) {
    return createTaskFixture({
      title,
      status: 'done',
      completedAt: getInstantFromNow(-ageMs),
      deadlineUtc: getInstantFromNow(marginMs - ageMs),
    });
  }

  beforeEach(async () => {
    await renderApp({
      tasks: [
        createDoneTask('Claim', 3 * DAY_MS, -DAY_MS),
        createDoneTask('Passport', 31 * DAY_MS),
        createDoneTask('Essay', HOUR_MS, 5 * HOUR_MS),
      ],
    });
    await pressTab('Done');
  });

  it('lists recent tasks, latest first', () => {
    expect(listRowTitles()).toEqual(['Essay', 'Claim']);
  });

  it('says how early or late each task was', () => {
    expect(getTaskRow('Essay')).toHaveTextContent(/5h early/);
    expect(getTaskRow('Claim')).toHaveTextContent(/1d late/);
  });

  it('shows archived tasks on request', async () => {
    await pressButton('Show 1 archived');

    expect(listRowTitles()).toEqual(['Essay', 'Claim', 'Passport']);
  });

  it('reopens a task from its circle', async () => {
    await tapCircles('Claim');
    await pressTab('Open');

    expect(listRowTitles()).toEqual(['Claim']);
  });

  it('restores the completion time when a reopening is undone', async () => {
    await tapCircles('Claim');
    await pressButton('Undo');

    expect(getTaskRow('Claim')).toHaveTextContent(/Done Sat 9 Jan/);
  });
});

describe('search', () => {
  beforeEach(async () => {
    await renderApp({
      tasks: [
        createTaskFixture({ title: 'Résumé' }),
        createTaskFixture({ title: 'Visa', notes: 'Attach the RESUME' }),
        createTaskFixture({ title: 'Invoice', details: [{ label: 'Order', value: 'PO-204' }] }),
      ],
    });
    await pressButton('Search');
  });

  it.each([
    ['resume', ['Résumé', 'Visa']],
    [' po-204 ', ['Invoice']],
  ])('filters by "%s"', async (query, expectedTitles) => {
    enterText('Search tasks', query);
    await advanceClock();

    expect(listRowTitles()).toEqual(expectedTitles);
  });

  it('says when nothing matches', () => {
    enterText('Search tasks', 'dentist');

    expect(screen.getByText('No open tasks match')).toBeOnTheScreen();
  });

  it('lists every task again after Cancel', async () => {
    enterText('Search tasks', 'dentist');
    await pressButton('Cancel');

    expect(listRowTitles()).toHaveLength(3);
  });
});

describe('gesture hint', () => {
  it('stays dismissed after a restart', async () => {
    const { restartApp } = await renderApp({ tasks: [berlinTask] });

    await pressButton('Dismiss hint');
    await restartApp();

    expect(screen.queryByText(/^Swipe/)).toBeNull();
  });

  it('leaves once a gesture has been used', async () => {
    await renderApp({ tasks: [berlinTask] });

    await longPressRow('Report');

    expect(screen.queryByText(/^Swipe/, { includeHiddenElements: true })).toBeNull();
  });
});
