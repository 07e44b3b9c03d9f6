import { getNotificationChanges, type NotificationState } from './notification-changes';
import { planNotifications } from './notification-plan';
import {
  createTaskFixture,
  getInstantFromNow,
  NEW_YORK_REGION,
  NOW_MS,
} from '../../../test/support/fixtures';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/instant';

const NO_CHANGES = { idsToCancel: [], notificationsToSchedule: [], idsToDismiss: [] };
const task = createTaskFixture({ reminderOffsetsMinutes: [120] });
const renamedTask = { ...task, title: 'Final report' };
const postponedTask = { ...task, deadlineUtc: getInstantFromNow(3 * DAY_MS) };
const [notification] = planNotifications([task], { nowMs: NOW_MS, region: NEW_YORK_REGION });

function getChanges(overrides: Partial<NotificationState>, nowMs = NOW_MS) {
  return getNotificationChanges(
    {
      openTasks: [task],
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
    expect(getChanges({})).toEqual(NO_CHANGES);
  });

  it('is scheduled again with shouldRescheduleAll', () => {
    expect(getChanges({ shouldRescheduleAll: true })).toEqual({
      ...NO_CHANGES,
      notificationsToSchedule: [notification],
    });
  });

  it('is replaced without a cancellation when only its title changes', () => {
    expect(getChanges({ openTasks: [renamedTask] })).toEqual({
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

      expect(changes).toEqual(NO_CHANGES);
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

describe('a delivered notification', () => {
  const deliveredNotifications = [notification];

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
