/** Follows tasks over weeks, and checks what the user receives. */
import { DAY_MS, formatInstant, HOUR_MS } from '@/domain/time/instant';
import { getWallClock } from '@/domain/time/time-zone';
import type { Task } from '@/domain/types';

import { FakeNotifier } from '../../dev/fakes/fake-notifier';
import {
  createTaskFixture,
  getInstantFromNow,
  NEW_YORK_REGION,
  NOW_MS,
} from '../../test/support/fixtures';
import { recordDeliveries, startReminders } from '../../test/support/start-reminders';

const DEFAULT_OFFSETS_MINUTES = [1440, 120, 0];
const REFILL_NOTICE = 'Open Dueline to keep reminders coming';

function createTasks(count: number, getDayCount: (index: number) => number) {
  return Array.from({ length: count }, (_, index) =>
    createTaskFixture({
      deadlineUtc: getInstantFromNow(getDayCount(index) * DAY_MS + 3 * HOUR_MS),
      reminderOffsetsMinutes: DEFAULT_OFFSETS_MINUTES,
    }),
  );
}

function expectEachReminderOnce(deliveries: ReturnType<typeof recordDeliveries>, tasks: Task[]) {
  const deliveredIds = deliveries.filter(({ taskId }) => taskId !== null).map(({ id }) => id);
  const expectedIds = tasks.flatMap(({ id }) =>
    DEFAULT_OFFSETS_MINUTES.map((offsetMinutes) => `${id}:${offsetMinutes}`),
  );
  expect(deliveredIds.sort()).toEqual(expectedIds.sort());
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

describe.each([
  ['43 daily tasks', createTasks(43, (index) => index + 1)],
  ['26 tasks due together', createTasks(26, () => 10)],
])('%s', (_description, tasks) => {
  const HOUR_COUNT = 45 * 24;

  it('deliver every reminder while the app stays open', async () => {
    const deliveries = recordDeliveries((await startReminders({ tasks })).notifier);

    await jest.advanceTimersByTimeAsync(HOUR_COUNT * HOUR_MS);

    expectEachReminderOnce(deliveries, tasks);
  });

  it('deliver every reminder when the user opens the app only after a notice', async () => {
    const app = await startReminders({ tasks });
    const deliveries = recordDeliveries(app.notifier);
    app.stopApp();

    for (let hour = 0; hour < HOUR_COUNT; hour++) {
      const readCount = deliveries.length;
      await jest.advanceTimersByTimeAsync(HOUR_MS);
      const hasNotice = deliveries
        .slice(readCount)
        .some(({ body }) => body.includes(REFILL_NOTICE));
      if (hasNotice) (await startReminders(app)).stopApp();
    }

    expectEachReminderOnce(deliveries, tasks);
  });

  it('deliver every reminder with the limit of Android and the app closed', async () => {
    const notifier = new FakeNotifier({ permission: 'granted', maxPendingCount: 400 });
    const deliveries = recordDeliveries(notifier);
    (await startReminders({ tasks, notifier })).stopApp();

    await jest.advanceTimersByTimeAsync(HOUR_COUNT * HOUR_MS);

    expectEachReminderOnce(deliveries, tasks);
  });
});

it('sends exactly these for a task added 120 days ahead, with the app closed', async () => {
  const { store, notifier, stopApp } = await startReminders();
  const deliveries = recordDeliveries(notifier);
  store.actions.createTask(
    createTaskFixture({
      title: 'Thesis',
      deadlineUtc: '2027-05-12T21:00:00.000Z',
      reminderOffsetsMinutes: DEFAULT_OFFSETS_MINUTES,
    }),
  );
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  stopApp();

  await jest.advanceTimersByTimeAsync(200 * DAY_MS);

  const rows = deliveries.map(({ fireAtMs, title, body }) => [
    getWallClock(formatInstant(fireAtMs), NEW_YORK_REGION.timeZone),
    title,
    body,
  ]);
  expect(rows).toEqual([
    ['2027-04-12T08:00', '30 days left', 'Thesis is due on Wed 12 May.'],
    ['2027-04-28T08:00', '14 days left', 'Thesis is due on Wed 12 May.'],
    ['2027-05-05T08:00', '7 days left', 'Thesis is due on Wed 12 May.'],
    ['2027-05-09T08:00', '3 days left', 'Thesis is due on Wed 12 May.'],
    ['2027-05-11T17:00', 'Thesis', 'Due in 1 day · Wed 17:00'],
    ['2027-05-12T08:00', '1 due today', 'Thesis at 17:00.'],
    ['2027-05-12T15:00', 'Thesis', 'Due in 2 hours · 17:00'],
    ['2027-05-12T17:00', 'Thesis', 'Due now · 17:00'],
    ['2027-05-13T08:00', '1 overdue', 'Thesis since yesterday.'],
    ['2027-05-14T08:00', '1 overdue', 'Thesis since Wednesday.'],
    ['2027-05-15T08:00', '1 overdue', 'Thesis since Wednesday.'],
  ]);
});

it('keeps ten heads-ups scheduled while the app stays open', async () => {
  const { notifier } = await startReminders({ tasks: createTasks(5, (index) => 10 * index + 1) });

  await jest.advanceTimersByTimeAsync(12 * DAY_MS);

  const headsUps = notifier.getPendingNotifications().filter(({ taskId }) => taskId === null);
  expect(headsUps).toHaveLength(10);
});
