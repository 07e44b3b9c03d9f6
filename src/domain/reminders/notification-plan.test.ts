import { OVERFLOW_NOTICE_ID, planNotifications } from './notification-plan';
import {
  createTaskFixture,
  getInstantFromNow,
  NEW_YORK_REGION,
  NOW_MS,
} from '../../../test/support/fixtures';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/instant';
import type { Region } from '../types';

const context = { nowMs: NOW_MS, region: NEW_YORK_REGION };

function createHourlyTasks(taskCount: number) {
  return Array.from({ length: taskCount }, (_, index) =>
    createTaskFixture({
      deadlineUtc: getInstantFromNow((index + 1) * HOUR_MS),
      reminderOffsetsMinutes: [0],
    }),
  );
}

it('fires at the deadline minus the offset', () => {
  const deadlineUtc = '2027-01-14T22:00:00.000Z';
  const task = createTaskFixture({ id: 'report', deadlineUtc, reminderOffsetsMinutes: [120] });

  expect(planNotifications([task], context)).toEqual([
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

  expect(planNotifications([task], context)).toMatchObject([{ fireAtMs: NOW_MS + MINUTE_MS }]);
});

it('plans a repeated offset once', () => {
  const task = createTaskFixture({ reminderOffsetsMinutes: [5, 5] });

  expect(planNotifications([task], context)).toHaveLength(1);
});

describe('limit', () => {
  it('adds no notice to exactly 60 reminders', () => {
    expect(planNotifications(createHourlyTasks(60), context)).toHaveLength(60);
  });

  it('replaces the 61st reminder with the notice', () => {
    expect(planNotifications(createHourlyTasks(61), context).slice(60)).toMatchObject([
      { id: OVERFLOW_NOTICE_ID, fireAtMs: NOW_MS + 61 * HOUR_MS, taskId: null },
    ]);
  });

  it('keeps an early reminder of the furthest task', () => {
    const furthestTask = createTaskFixture({
      deadlineUtc: getInstantFromNow(365 * DAY_MS + MINUTE_MS),
      reminderOffsetsMinutes: [525_600],
    });

    const notifications = planNotifications([...createHourlyTasks(70), furthestTask], context);

    expect(notifications[0].taskId).toBe(furthestTask.id);
  });
});

describe('body', () => {
  function getBody(deadlineUtc: string, offsetMinutes: number, regionChanges?: Partial<Region>) {
    const task = createTaskFixture({ deadlineUtc, reminderOffsetsMinutes: [offsetMinutes] });
    const region = { ...NEW_YORK_REGION, ...regionChanges };
    return planNotifications([task], { nowMs: NOW_MS, region })[0].body;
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
