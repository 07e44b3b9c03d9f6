/** Compares the notifications that the system holds with those that it should hold. */
import { formatSummaryId, type ReminderNotification } from './notification';
import { type NotificationSources, planHeadsUps, planNotifications } from './notification-plan';
import { listNextReminders } from './reminder-queue';
import { isSnoozed } from './snoozes';
import { findTaskWithDeadline } from './sorted-tasks';
import type { FormatContext } from '../time/date-format';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../time/instant';
import type { Task } from '../types';

/** Android drops a notification whose fire time passes while it is being replaced. */
const IMMINENT_DELIVERY_MS = 2 * SECOND_MS;
/** Android delivers an inexact alarm up to an hour after its fire time. */
const MAX_DELIVERY_DELAY_MS = HOUR_MS;

interface SystemNotifications {
  readonly pendingNotifications: readonly ReminderNotification[];
  readonly deliveredNotifications: readonly ReminderNotification[];
  readonly maxPendingCount: number;
  /** Whether to schedule a notification again even though an identical one is listed as pending. */
  readonly shouldRescheduleAll: boolean;
}

interface NotificationChanges {
  /** Apply these first: one can share its id with a notification to schedule. */
  readonly idsToCancel: readonly string[];
  readonly notificationsToSchedule: readonly ReminderNotification[];
  readonly idsToDismiss: readonly string[];
  /** When the first planned notification fires and frees its slot. It is null when there is none. */
  readonly nextFireAtMs: number | null;
}

/** Returns the task of `notification`, unless it is no longer open or its deadline has moved. */
function findUnchangedTask(
  { taskId, deadlineUtc }: ReminderNotification,
  { tasks }: NotificationSources,
): Task | undefined {
  if (taskId === null || deadlineUtc === null) return undefined;
  return findTaskWithDeadline(tasks, taskId, deadlineUtc);
}

/** Returns whether `notification` is still correct and may be delivered at any moment. */
function isAwaitingDelivery(
  notification: ReminderNotification,
  sources: NotificationSources,
  { nowMs, region }: FormatContext,
): boolean {
  const remainingMs = notification.fireAtMs - nowMs;
  if (remainingMs > IMMINENT_DELIVERY_MS || remainingMs < -MAX_DELIVERY_DELAY_MS) return false;
  if (notification.id === formatSummaryId(notification.fireAtMs)) return true;

  const earlierMs = notification.fireAtMs - 1;
  const task = findUnchangedTask(notification, sources);
  const candidates = task
    ? listNextReminders({ tasks: [task], snoozes: sources.snoozes }, earlierMs, 1)
    : planHeadsUps(sources, 1, { nowMs: earlierMs, region });
  return candidates.some(
    ({ id, fireAtMs }) => id === notification.id && fireAtMs === notification.fireAtMs,
  );
}

/** Android leaves a notification on screen after one of its buttons is pressed. */
function isOutdated(
  delivered: ReminderNotification,
  sources: NotificationSources,
  nowMs: number,
): boolean {
  if (delivered.taskId === null) return nowMs - delivered.fireAtMs >= DAY_MS;
  return !findUnchangedTask(delivered, sources) || isSnoozed(delivered, sources.snoozes);
}

function isSameNotification(left: ReminderNotification, right?: ReminderNotification): boolean {
  return (
    left.fireAtMs === right?.fireAtMs &&
    left.title === right.title &&
    left.body === right.body &&
    left.deadlineUtc === right.deadlineUtc
  );
}

function indexById(
  notifications: readonly ReminderNotification[],
): Map<string, ReminderNotification> {
  return new Map(notifications.map((notification) => [notification.id, notification]));
}

/** Returns what makes the system match `sources`. One awaiting delivery is left untouched. */
export function getNotificationChanges(
  sources: NotificationSources,
  system: SystemNotifications,
  formatContext: FormatContext,
): NotificationChanges {
  const { nowMs } = formatContext;
  const { pendingNotifications, deliveredNotifications, maxPendingCount } = system;
  const awaitingDelivery = pendingNotifications.filter((pending) =>
    isAwaitingDelivery(pending, sources, formatContext),
  );
  const lateCount = awaitingDelivery.filter(({ fireAtMs }) => fireAtMs <= nowMs).length;
  const plan = planNotifications(sources, maxPendingCount - lateCount, formatContext);

  const awaitingById = indexById(awaitingDelivery);
  const plannedById = indexById(plan);
  const reusableById = indexById(system.shouldRescheduleAll ? [] : pendingNotifications);
  return {
    idsToCancel: pendingNotifications
      .filter(
        ({ id, fireAtMs }) => !awaitingById.has(id) && plannedById.get(id)?.fireAtMs !== fireAtMs,
      )
      .map(({ id }) => id),
    notificationsToSchedule: plan.filter(
      (planned) =>
        !awaitingById.has(planned.id) && !isSameNotification(planned, reusableById.get(planned.id)),
    ),
    idsToDismiss: deliveredNotifications
      .filter((delivered) => isOutdated(delivered, sources, nowMs))
      .map(({ id }) => id),
    nextFireAtMs: plan[0]?.fireAtMs ?? null,
  };
}
