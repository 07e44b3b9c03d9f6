import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { MINUTE_MS } from '@/domain/time/instant';

import { generateTasks } from '../../dev/sample-data/generated-tasks';
import { createTaskFixture, getInstantFromNow, NOW_MS } from '../support/fixtures';
import { advanceClock, renderApp, emitExternalEvent } from '../support/render-app';
import {
  enterText,
  getTaskRow,
  listRowTitles,
  longPressRow,
  pressButton,
  runAccessibilityAction,
} from '../support/user-actions';

const berlinTask = createTaskFixture({
  deadlineUtc: '2027-01-14T22:00:00.000Z',
  timeZone: 'Europe/Berlin',
});

describe('rows', () => {
  it('reads a row as one sentence', async () => {
    await renderApp({ tasks: [{ ...berlinTask, notes: 'Two copies' }] });

    expect(getTaskRow('Report')).toHaveAccessibleName(
      'Report, 2 days 2 hours left, due Thu 17:00, 23:00 Berlin, no reminder, has notes',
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

    await emitExternalEvent(() => device.enterForeground({ timeZone: 'Asia/Tokyo' }));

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

describe('Share', () => {
  it.each([
    ['the task menu', () => longPressRow('Report').then(() => pressButton('Share'))],
    ['a screen-reader action', () => runAccessibilityAction(getTaskRow('Report'), 'Share')],
  ])('sends the deadline from %s', async (_source, shareTask) => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
    shareSpy.mockClear();
    await renderApp({ tasks: [berlinTask] });

    await shareTask();

    expect(shareSpy.mock.calls).toEqual([
      [{ message: expect.stringMatching(/^Report due Thu 14 Jan 2027, 23:00/) }],
    ]);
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
