/** Decides which notifications the system should hold. */
import { listHeadsUpDays } from './heads-up-days';
import { buildHeadsUpNotification } from './heads-up-text';
import type { ReminderNotification } from './notification';
import { listNextReminders, type QueueSources } from './reminder-queue';
import { buildReminderNotification, buildSummaryNotification } from './reminder-text';
import { mergeByDeadline } from './sorted-tasks';
import { projectOccurrences } from '../repeat/occurrence-projection';
import type { Series } from '../repeat/series';
import type { FormatContext } from '../time/date-format';
import { DAY_MS } from '../time/instant';
import type { Snooze, Task } from '../types';

const HEADS_UP_COUNT = 10;
const REFILL_NOTICE = 'Open Dueline to keep reminders coming.';
const REFILL_NOTICE_PERIOD_MS = DAY_MS;

export interface NotificationSources extends QueueSources {
  /** For each series that continues after `tasks`, the first occurrence left out. */
  readonly omittedOccurrences: readonly Task[];
  /** When null, there is no heads-up. */
  readonly headsUpTime: string | null;
}

interface ReminderPlan {
  readonly notifications: readonly ReminderNotification[];
  /** The fire time of the first reminder that did not fit. It is infinite when all did. */
  readonly firstOmittedMs: number;
}

/** `openTasks` must be in deadline order. */
export function createNotificationSources(
  values: {
    readonly openTasks: readonly Task[];
    readonly seriesList: readonly Series[];
    readonly snoozes: readonly Snooze[];
    readonly headsUpTime: string | null;
  },
  nowMs: number,
): NotificationSources {
  const { openTasks, seriesList, snoozes, headsUpTime } = values;
  const { occurrences, omittedOccurrences } = projectOccurrences(seriesList, nowMs);
  const tasks = mergeByDeadline(openTasks, occurrences);
  return { tasks, omittedOccurrences, snoozes, headsUpTime };
}

export function planHeadsUps(
  { tasks, headsUpTime }: NotificationSources,
  maxCount: number,
  formatContext: FormatContext,
): ReminderNotification[] {
  if (headsUpTime === null) return [];
  return listHeadsUpDays(tasks, { headsUpTime, maxCount }, formatContext).map((day) =>
    buildHeadsUpNotification(day, formatContext.region),
  );
}

function findNextFireAtMs(sources: QueueSources, afterMs: number): number {
  return listNextReminders(sources, afterMs, 1)[0]?.fireAtMs ?? Infinity;
}

function planReminders(
  sources: QueueSources,
  maxCount: number,
  { nowMs, region }: FormatContext,
): ReminderPlan {
  const queue = listNextReminders(sources, nowMs, maxCount + 1);
  const buildNotifications = (count: number): ReminderNotification[] =>
    queue.slice(0, count).map((reminder) => buildReminderNotification(reminder, region));
  const firstOmittedMs = queue[maxCount]?.fireAtMs ?? Infinity;
  if (firstOmittedMs !== queue[0]?.fireAtMs) {
    return { notifications: buildNotifications(maxCount), firstOmittedMs };
  }

  // More reminders fire together than the system holds, so no refill could make room for them.
  const excessReminders = queue
    .slice(maxCount - 1)
    .filter(({ fireAtMs }) => fireAtMs === firstOmittedMs);
  const summary = buildSummaryNotification(excessReminders, firstOmittedMs);
  return {
    notifications: [...buildNotifications(maxCount - 1), summary],
    firstOmittedMs: findNextFireAtMs(sources, firstOmittedMs),
  };
}

/** Adds the notice to those in the 24 hours before `firstOmittedMs`, or else to the last before it. */
function addRefillNotices(
  notificationsByFireTime: readonly ReminderNotification[],
  firstOmittedMs: number,
): readonly ReminderNotification[] {
  const lastNotification = notificationsByFireTime
    .filter(({ fireAtMs }) => fireAtMs < firstOmittedMs)
    .at(-1);
  if (firstOmittedMs === Infinity || !lastNotification) return notificationsByFireTime;

  const startMs = Math.min(firstOmittedMs - REFILL_NOTICE_PERIOD_MS, lastNotification.fireAtMs);
  return notificationsByFireTime.map((notification) =>
    notification.fireAtMs >= startMs && notification.fireAtMs < firstOmittedMs
      ? { ...notification, body: `${notification.body}\n${REFILL_NOTICE}` }
      : notification,
  );
}

/** Returns the next ten heads-ups and the soonest reminders, `maxCount` in all, soonest first. */
export function planNotifications(
  sources: NotificationSources,
  maxCount: number,
  formatContext: FormatContext,
): readonly ReminderNotification[] {
  const headsUps = planHeadsUps(sources, HEADS_UP_COUNT, formatContext);
  const reminders = planReminders(sources, Math.max(maxCount - headsUps.length, 1), formatContext);
  const omittedSources = { tasks: sources.omittedOccurrences, snoozes: [] };
  const firstUnprojectedMs = findNextFireAtMs(omittedSources, formatContext.nowMs);

  return addRefillNotices(
    [...reminders.notifications, ...headsUps].sort((left, right) => left.fireAtMs - right.fireAtMs),
    Math.min(reminders.firstOmittedMs, firstUnprojectedMs),
  );
}
