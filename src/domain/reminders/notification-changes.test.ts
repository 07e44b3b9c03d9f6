import { getNotificationChanges } from './notification-changes';
import { createSnooze } from './snoozes';
import {
  createTaskFixture,
  getInstantFromNow,
  NEW_YORK_REGION,
  NOW_MS,
} from '../../../test/support/fixtures';
import { createSourcesFixture, planFixtures } from '../../../test/support/notification-fixtures';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/instant';

const NO_CHANGES = { idsToCancel: [], notificationsToSchedule: [], idsToDismiss: [] };
const task = createTaskFixture({ reminderOffsetsMinutes: [120] });
const renamedTask = { ...task, title: 'Final report' };
const postponedTask = { ...task, deadlineUtc: getInstantFromNow(3 * DAY_MS) };
const [notification] = planFixtures([task]);

function getChanges(
  { openTasks = [task], snoozes = [], headsUpTime = null, ...overrides },
  nowMs = NOW_MS,
) {
  return getNotificationChanges(
    createSourcesFixture(openTasks, { snoozes, headsUpTime, nowMs }),
    {
      maxPendingCount: 64,
      pendingNotifications: [notification],
      deliveredNotifications: [],
      shouldRescheduleAll: false,
      ...overrides,
    },
    { nowMs, region: NEW_YORK_REGION },
  );
}

describe('a future notification', () => {
  it('is untouched when it matches its task', () => {
    expect(getChanges({})).toMatchObject(NO_CHANGES);
  });

  it('is scheduled again with shouldRescheduleAll', () => {
    expect(getChanges({ shouldRescheduleAll: true })).toMatchObject({
      ...NO_CHANGES,
      notificationsToSchedule: [notification],
    });
  });

  it('is replaced without a cancellation when only its title changes', () => {
    expect(getChanges({ openTasks: [renamedTask] })).toMatchObject({
      ...NO_CHANGES,
      notificationsToSchedule: [{ ...notification, title: renamedTask.title }],
    });
  });

  it('is cancelled before it is replaced when its fire time changes', () => {
    expect(getChanges({ openTasks: [postponedTask] })).toMatchObject({
      idsToCancel: [notification.id],
      notificationsToSchedule: [{ id: notification.id, fireAtMs: notification.fireAtMs + DAY_MS }],
    });
  });
});

describe('a notification awaiting delivery', () => {
  it.each([-SECOND_MS, 0, 10 * MINUTE_MS, HOUR_MS])(
    'is untouched by a launch %i ms after its fire time',
    (delayMs) => {
      const changes = getChanges({ shouldRescheduleAll: true }, notification.fireAtMs + delayMs);

      expect(changes).toMatchObject(NO_CHANGES);
    },
  );

  it('is cancelled when it is over an hour late', () => {
    const changes = getChanges({}, notification.fireAtMs + HOUR_MS + 1);

    expect(changes.idsToCancel).toEqual([notification.id]);
  });

  it.each([
    ['its task is no longer open', []],
    ['its deadline has moved', [postponedTask]],
    ['its reminder was removed', [{ ...task, reminders: [] }]],
  ])('is cancelled when %s', (_description, openTasks) => {
    const changes = getChanges({ openTasks }, notification.fireAtMs + MINUTE_MS);

    expect(changes.idsToCancel).toEqual([notification.id]);
  });
});

describe('a heads-up', () => {
  const headsUp = planFixtures([task], { headsUpTime: '08:00' })[0];

  it('is untouched while it is late', () => {
    const overrides = { headsUpTime: '08:00', pendingNotifications: [headsUp] };

    expect(getChanges(overrides, headsUp.fireAtMs + MINUTE_MS).idsToCancel).toEqual([]);
  });

  it('is cancelled while it is late when it has nothing left to say', () => {
    const overrides = { headsUpTime: '08:00', pendingNotifications: [headsUp], openTasks: [] };

    expect(getChanges(overrides, headsUp.fireAtMs + MINUTE_MS).idsToCancel).toEqual([headsUp.id]);
  });

  it.each([
    [DAY_MS - 1, []],
    [DAY_MS, [headsUp.id]],
  ])('stays delivered for a day, checked after %i ms', (elapsedMs, expectedIds) => {
    const changes = getChanges({ deliveredNotifications: [headsUp] }, headsUp.fireAtMs + elapsedMs);

    expect(changes.idsToDismiss).toEqual(expectedIds);
  });
});

describe('a delivered notification', () => {
  const deliveredNotifications = [notification];

  it('is dismissed once it is snoozed', () => {
    const snoozes = [createSnooze(task, notification.fireAtMs, notification.fireAtMs)];

    expect(getChanges({ snoozes, deliveredNotifications }).idsToDismiss).toEqual([notification.id]);
  });

  it('is kept when its task is renamed', () => {
    const changes = getChanges({ openTasks: [renamedTask], deliveredNotifications });

    expect(changes.idsToDismiss).toEqual([]);
  });

  it.each([
    ['its task is no longer open', []],
    ['its deadline has moved', [postponedTask]],
  ])('is dismissed when %s', (_description, openTasks) => {
    const changes = getChanges({ openTasks, deliveredNotifications });

    expect(changes.idsToDismiss).toEqual([notification.id]);
  });
});
