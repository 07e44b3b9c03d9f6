import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DAY_MS, formatInstant, HOUR_MS } from '@/domain/time/instant';
import { selectTask } from '@/store/selectors';

import { createTaskFixture, getInstantFromNow } from '../support/fixtures';
import { emitExternalEvent, renderApp } from '../support/render-app';
import { renderMediumWidgetRows } from '../support/render-widget';
import { openUrl, pressButton, pressTab } from '../support/user-actions';

const task = createTaskFixture({
  deadlineUtc: getInstantFromNow(3 * HOUR_MS),
  reminderOffsetsMinutes: [120],
});

describe.each([
  ['open', 'In focus'],
  ['complete', 'Marked done'],
  ['snooze', 'You’ll be reminded at 15:20'],
])('the notification action "%s"', (action, expectedText) => {
  it('works while the app is running', async () => {
    const { notifier } = await renderApp({ tasks: [task] });

    await emitExternalEvent(() =>
      notifier.respondToNotification(notifier.getPendingNotifications()[0], action),
    );

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('works from a cold start', async () => {
    const { notifier, restartApp } = await renderApp({ tasks: [task] });

    await restartApp(() =>
      notifier.respondToNotification(notifier.getPendingNotifications()[0], action),
    );

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

it('puts the task of a tapped reminder in focus before any render', async () => {
  const { notifier, store } = await renderApp({ tasks: [task] });
  let focusedTaskId;

  await emitExternalEvent(() => {
    notifier.respondToNotification(notifier.getPendingNotifications()[0], 'open');
    focusedTaskId = store.getState().focus.taskId;
  });

  expect(focusedTaskId).toBe(task.id);
});

it('shows the result of a button above an open editor', async () => {
  const { notifier } = await renderApp({ tasks: [task] });
  await pressButton('Add deadline');

  await emitExternalEvent(() =>
    notifier.respondToNotification(notifier.getPendingNotifications()[0], 'complete'),
  );

  expect(screen.getByText('Marked done')).toBeOnTheScreen();
});

it('opens the Timeline from a heads-up', async () => {
  const { notifier } = await renderApp({ tasks: [task] });
  await pressTab('Settings');
  const headsUp = notifier.getPendingNotifications().find(({ taskId }) => taskId === null);

  await emitExternalEvent(() => notifier.respondToNotification(headsUp, 'open'));

  expect(screen.getByRole('tab', { name: 'Timeline' })).toBeSelected();
});

describe('a weekly task that was never completed, with the app closed', () => {
  const weeklyTask = createTaskFixture({
    id: 'problems',
    title: 'Problem set',
    reminderOffsetsMinutes: [120],
    repeatSchedule: { unit: 'week', interval: 1, endDate: null },
  });

  /** Keeps the app closed for `dayCount` days, then answers the latest reminder. */
  async function respondAfterDays(dayCount: number, action) {
    const { notifier, restartApp } = await renderApp({ tasks: [weeklyTask] });
    return restartApp(() => {
      jest.advanceTimersByTime(dayCount * DAY_MS - HOUR_MS);
      const reminders = notifier.getDeliveredNotifications().filter(({ taskId }) => taskId);
      notifier.respondToNotification(reminders.at(-1), action);
    });
  }

  it.each([
    ['before its deadline', 9],
    ['after its deadline', 10],
  ])('opens next week’s occurrence in Focus from its reminder %s', async (_when, dayCount) => {
    const { store } = await respondAfterDays(dayCount, 'open');

    expect(screen.getByText('In focus')).toBeOnTheScreen();
    expect(store.getState().focus.taskId).toBe('problems~1');
  });

  it('completes a passed occurrence from its reminder', async () => {
    const { store } = await respondAfterDays(10, 'complete');

    expect(selectTask(store.getState(), 'problems~1').status).toBe('done');
  });

  it('snoozes a passed occurrence from its reminder', async () => {
    const { notifier } = await respondAfterDays(10, 'snooze');

    expect(notifier.getPendingNotifications()[0]).toMatchObject({
      taskId: 'problems~1',
      body: 'Overdue by 1 day · Thu 21 Jan 14:20',
    });
  });

  it('opens a passed occurrence in Focus from the widget', async () => {
    const { widgetHost, restartApp } = await renderApp({ tasks: [weeklyTask] });
    const payload = await widgetHost.readPayload();
    const { store } = await restartApp(() => jest.advanceTimersByTime(9 * DAY_MS + HOUR_MS));
    const snapshot = { ...payload.snapshot, generatedAt: formatInstant(Date.now()) };

    await openUrl(renderMediumWidgetRows(Platform.OS, { ...payload, snapshot })[0].url);

    expect(store.getState().focus.taskId).toBe('problems~1');
  });
});
