/** Compares the notifications that the system holds with those that it should hold. */
import {
  getNotificationId,
  planNotifications,
  type ReminderNotification,
} from './notification-plan';
import type { FormatContext } from '../time/date-format';
import { HOUR_MS, SECOND_MS } from '../time/instant';
import type { Task } from '../types';

/** Android drops a notification whose fire time passes while it is being replaced. */
const IMMINENT_DELIVERY_MS = 2 * SECOND_MS;
/** Android delivers an inexact alarm up to an hour after its fire time. */
const MAX_DELIVERY_DELAY_MS = HOUR_MS;

export interface NotificationState {
  readonly openTasks: readonly Task[];
  readonly pendingNotifications: readonly ReminderNotification[];
  readonly deliveredNotifications: readonly ReminderNotification[];
  /** Whether to schedule a notification again even though an identical one is listed as pending. */
  readonly shouldRescheduleAll: boolean;
}

export interface NotificationChanges {
  /** Apply these first: one can share its id with a notification to schedule. */
  readonly idsToCancel: readonly string[];
  readonly notificationsToSchedule: readonly ReminderNotification[];
  readonly idsToDismiss: readonly string[];
}

/** Returns the task of `notification`, unless it is no longer open or its deadline has moved. */
function findUnchangedTask(
  { taskId, deadlineUtc }: ReminderNotification,
  openTasks: readonly Task[],
): Task | undefined {
  return openTasks.find((task) => task.id === taskId && task.deadlineUtc === deadlineUtc);
}

/** Returns whether `notification` is still correct and may be delivered at any moment. */
function isAwaitingDelivery(
  notification: ReminderNotification,
  openTasks: readonly Task[],
  nowMs: number,
): boolean {
  const remainingMs = notification.fireAtMs - nowMs;
  if (remainingMs > IMMINENT_DELIVERY_MS || remainingMs < -MAX_DELIVERY_DELAY_MS) return false;
  const task = findUnchangedTask(notification, openTasks);
  if (!task) return false;
  return task.reminders.some(
    ({ offsetMinutes }) => getNotificationId(task.id, offsetMinutes) === notification.id,
  );
}

function hasSameTrigger(left: ReminderNotification, right: ReminderNotification): boolean {
  return left.fireAtMs === right.fireAtMs && left.id === right.id;
}

function isSameNotification(left: ReminderNotification, right: ReminderNotification): boolean {
  return hasSameTrigger(left, right) && left.title === right.title && left.body === right.body;
}

/** Returns what makes the system match the open tasks. One awaiting delivery is left untouched. */
export function getNotificationChanges(
  state: NotificationState,
  context: FormatContext,
): NotificationChanges {
  const { openTasks, pendingNotifications, deliveredNotifications, shouldRescheduleAll } = state;
  const plannedNotifications = planNotifications(openTasks, context);
  const awaitingDeliveryIds = new Set(
    pendingNotifications
      .filter((pending) => isAwaitingDelivery(pending, openTasks, context.nowMs))
      .map(({ id }) => id),
  );
  const reusableNotifications = shouldRescheduleAll ? [] : pendingNotifications;

  return {
    idsToCancel: pendingNotifications
      .filter(({ id }) => !awaitingDeliveryIds.has(id))
      .filter(
        (pending) => !plannedNotifications.some((planned) => hasSameTrigger(planned, pending)),
      )
      .map(({ id }) => id),
    notificationsToSchedule: plannedNotifications
      .filter(({ id }) => !awaitingDeliveryIds.has(id))
      .filter(
        (planned) => !reusableNotifications.some((pending) => isSameNotification(planned, pending)),
      ),
    idsToDismiss: deliveredNotifications
      .filter((delivered) => !findUnchangedTask(delivered, openTasks))
      .map(({ id }) => id),
  };
}
