import {
  createTaskFixture,
  getInstantFromNow,
  NEW_YORK_REGION,
  NOW_MS,
} from '../../../test/support/fixtures';
import { planFixtures } from '../../../test/support/notification-fixtures';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/instant';
import type { Region } from '../types';

const REFILL_NOTICE = 'Open Dueline to keep reminders coming';

function createTaskDueAfter(durationMs: number) {
  return createTaskFixture({
    deadlineUtc: getInstantFromNow(durationMs),
    reminderOffsetsMinutes: [0],
  });
}

function createHourlyTasks(taskCount: number) {
  return Array.from({ length: taskCount }, (_, index) => createTaskDueAfter((index + 1) * HOUR_MS));
}

/** Returns the hours from now of the notifications that carry the notice. */
function listNoticeHours(plan: ReturnType<typeof planFixtures>) {
  return plan
    .filter(({ body }) => body.includes(REFILL_NOTICE))
    .map(({ fireAtMs }) => (fireAtMs - NOW_MS) / HOUR_MS);
}

it('fires at the deadline minus the offset', () => {
  const deadlineUtc = '2027-01-14T22:00:00.000Z';
  const task = createTaskFixture({ id: 'report', deadlineUtc, reminderOffsetsMinutes: [120] });

  expect(planFixtures([task])).toEqual([
    {
      id: 'report:120',
      fireAtMs: Date.parse('2027-01-14T20:00:00.000Z'),
      title: 'Report',
      body: 'Due in 2 hours · 17:00',
      taskId: 'report',
      deadlineUtc,
    },
  ]);
});

it('omits fire times that are not in the future', () => {
  const task = createTaskFixture({
    deadlineUtc: getInstantFromNow(HOUR_MS),
    reminderOffsetsMinutes: [59, 60, 61],
  });

  expect(planFixtures([task])).toMatchObject([{ fireAtMs: NOW_MS + MINUTE_MS }]);
});

it('plans a repeated offset once', () => {
  const task = createTaskFixture({ reminderOffsetsMinutes: [5, 5] });

  expect(planFixtures([task])).toHaveLength(1);
});

describe('limit', () => {
  it('adds no notice when every reminder fits', () => {
    expect(listNoticeHours(planFixtures(createHourlyTasks(64)))).toEqual([]);
  });

  it.each([64, 400])('plans %i notifications, ten heads-ups included', (maxCount) => {
    const plan = planFixtures(createHourlyTasks(500), { maxCount, headsUpTime: '08:00' });

    expect(plan).toHaveLength(maxCount);
    expect(plan.filter(({ taskId }) => taskId === null)).toHaveLength(10);
  });

  it('adds the notice throughout the 24 hours before the first omitted reminder', () => {
    const expectedHours = Array.from({ length: 24 }, (_, index) => 41 + index);

    expect(listNoticeHours(planFixtures(createHourlyTasks(65)))).toEqual(expectedHours);
  });

  it('adds the notice to the last notification when none falls in those hours', () => {
    const tasks = [...createHourlyTasks(64), createTaskDueAfter(30 * DAY_MS)];

    expect(listNoticeHours(planFixtures(tasks))).toEqual([64]);
  });

  it('adds the notice to a heads-up too', () => {
    const plan = planFixtures(createHourlyTasks(70), { headsUpTime: '08:00' });

    expect(plan.find(({ id }) => id === 'heads-up:2027-01-14').body).toContain(REFILL_NOTICE);
  });

  it('sums up the reminders that exceed the limit at one instant', () => {
    const tasks = Array.from({ length: 70 }, () => createTaskDueAfter(HOUR_MS));

    expect(planFixtures(tasks).slice(63)).toMatchObject([
      {
        fireAtMs: NOW_MS + HOUR_MS,
        title: '7 more reminders',
        body: 'Report, Report, Report and 4 more.',
      },
    ]);
  });

  it('adds the notice to a summary that later reminders follow', () => {
    const tasks = Array.from({ length: 70 }, () => createTaskDueAfter(HOUR_MS));

    const plan = planFixtures([...tasks, createTaskDueAfter(9 * DAY_MS)]);

    expect(plan.at(-1).body).toContain(REFILL_NOTICE);
  });

  it('keeps an early reminder of the furthest task', () => {
    const furthestTask = createTaskFixture({
      deadlineUtc: getInstantFromNow(365 * DAY_MS + MINUTE_MS),
      reminderOffsetsMinutes: [525_600],
    });

    const notifications = planFixtures([...createHourlyTasks(70), furthestTask]);

    expect(notifications[0].taskId).toBe(furthestTask.id);
  });
});

describe('a weekly task', () => {
  function createWeeklyTask(offsetMinutes: number, endDate: string | null = null) {
    return createTaskFixture({
      id: 'problems',
      reminderOffsetsMinutes: [offsetMinutes],
      repeatSchedule: { unit: 'week', interval: 1, endDate },
    });
  }

  it('has reminders for its occurrences up to the last date', () => {
    expect(planFixtures([createWeeklyTask(120, '2027-01-28')])).toMatchObject([
      { taskId: 'problems', body: 'Due in 2 hours · 14:20' },
      { taskId: 'problems~1', body: 'Due in 2 hours · 14:20' },
      { taskId: 'problems~2', body: 'Due in 2 hours · 14:20' },
    ]);
  });

  it('has the notice on its last planned reminder when it has no last date', () => {
    const plan = planFixtures([createWeeklyTask(120)]);

    expect(plan.filter(({ body }) => body.includes(REFILL_NOTICE))).toEqual([plan.at(-1)]);
  });

  it('has a reminder this week that belongs to an occurrence 20 weeks ahead', () => {
    const [notification] = planFixtures([createWeeklyTask(20 * 7 * 24 * 60)]);

    expect(notification.taskId).toBe('problems~20');
  });
});

describe('body', () => {
  function getBody(deadlineUtc: string, offsetMinutes: number, regionChanges?: Partial<Region>) {
    const task = createTaskFixture({ deadlineUtc, reminderOffsetsMinutes: [offsetMinutes] });
    const region = { ...NEW_YORK_REGION, ...regionChanges };
    return planFixtures([task], { region })[0].body;
  }

  it.each([
    [0, 'Due now · 17:00'],
    [1, 'Due in 1 minute · 17:00'],
    [90, 'Due in 1 hour 30 minutes · 17:00'],
    [1080, 'Due in 18 hours · Thu 17:00'],
    [1440, 'Due in 1 day · Thu 17:00'],
    [10_080, 'Due in 7 days · Thu 10 Feb 17:00'],
    [525_600, 'Due in 365 days · Thu 10 Feb 2028 17:00'],
  ])('is relative to the fire time for offsetMinutes %i', (offsetMinutes, expectedBody) => {
    expect(getBody('2028-02-10T22:00:00.000Z', offsetMinutes)).toBe(expectedBody);
  });

  it.each([
    [{ timeZone: 'Asia/Tokyo' }, 'Due in 2 hours · 07:00'],
    [{ uses24HourClock: false }, 'Due in 2 hours · 5:00\u00a0PM'],
  ])('follows the device region %j', (regionChanges, expectedBody) => {
    expect(getBody('2027-02-10T22:00:00.000Z', 120, regionChanges)).toBe(expectedBody);
  });

  it('uses the UTC offset at the deadline across a DST transition', () => {
    expect(getBody('2027-03-14T21:00:00.000Z', 1440)).toBe('Due in 1 day · Sun 17:00');
  });
});
