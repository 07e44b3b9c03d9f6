/** Decides which notifications the system should hold for the open tasks. */
import { getFireAtMs } from './reminder-offset';
import { describeDuration } from '../time/countdown';
import { type FormatContext, formatTime, formatWallClock, getToday } from '../time/date-format';
import { MINUTE_MS } from '../time/instant';
import { getWallClock } from '../time/time-zone';
import { getDatePart, getTimePart } from '../time/wall-clock';
import type { Region, Task } from '../types';

/** iOS keeps 64 pending notifications and silently drops the rest. */
const MAX_SCHEDULED_REMINDER_COUNT = 60;
export const OVERFLOW_NOTICE_ID = 'overflow-notice';

export interface ReminderNotification {
  readonly id: string;
  readonly fireAtMs: number;
  readonly title: string;
  readonly body: string;
  /** Null for the overflow notice. */
  readonly taskId: string | null;
  /** The task's deadline when the notification was scheduled. Null for the overflow notice. */
  readonly deadlineUtc: string | null;
}

interface UpcomingReminder {
  readonly task: Task;
  readonly offsetMinutes: number;
  readonly fireAtMs: number;
}

export function getNotificationId(taskId: string, offsetMinutes: number): string {
  return `${taskId}:${offsetMinutes}`;
}

/** Returns the reminders that fire after `nowMs`, soonest first. A tie keeps the task order. */
function listUpcomingReminders(openTasks: readonly Task[], nowMs: number): UpcomingReminder[] {
  const upcomingReminders: UpcomingReminder[] = [];
  for (const task of openTasks) {
    // Only the editor rejects a repeated offset, so a merged or restored task can have one.
    for (const offsetMinutes of new Set(task.reminders.map((reminder) => reminder.offsetMinutes))) {
      const fireAtMs = getFireAtMs(task.deadlineUtc, offsetMinutes);
      if (fireAtMs > nowMs) upcomingReminders.push({ task, offsetMinutes, fireAtMs });
    }
  }
  return upcomingReminders.sort((left, right) => left.fireAtMs - right.fireAtMs);
}

/** Returns "Due in 2 hours · 17:00", with the day when the deadline is not on the day of delivery. */
function formatBody({ task, offsetMinutes, fireAtMs }: UpcomingReminder, region: Region): string {
  const deliveryContext = { nowMs: fireAtMs, region };
  const wallClock = getWallClock(task.deadlineUtc, region.timeZone);
  const deadlineText =
    getDatePart(wallClock) === getToday(deliveryContext)
      ? formatTime(getTimePart(wallClock), region)
      : formatWallClock(wallClock, deliveryContext);
  const countdownText =
    offsetMinutes === 0 ? 'Due now' : `Due in ${describeDuration(offsetMinutes * MINUTE_MS)}`;
  return `${countdownText} · ${deadlineText}`;
}

function buildNotification(reminder: UpcomingReminder, region: Region): ReminderNotification {
  const { task, offsetMinutes, fireAtMs } = reminder;
  return {
    id: getNotificationId(task.id, offsetMinutes),
    fireAtMs,
    title: task.title,
    body: formatBody(reminder, region),
    taskId: task.id,
    deadlineUtc: task.deadlineUtc,
  };
}

function buildOverflowNotice(fireAtMs: number): ReminderNotification {
  return {
    id: OVERFLOW_NOTICE_ID,
    fireAtMs,
    title: 'More reminders are waiting',
    body: 'Open Dueline to keep them coming.',
    taskId: null,
    deadlineUtc: null,
  };
}

/**
 * Returns notifications for the soonest 60 future reminders of `openTasks`. When there are more, a
 * notice at the 61st fire time asks the user to open the app.
 */
export function planNotifications(
  openTasks: readonly Task[],
  { nowMs, region }: FormatContext,
): ReminderNotification[] {
  const upcomingReminders = listUpcomingReminders(openTasks, nowMs);
  const notifications = upcomingReminders
    .slice(0, MAX_SCHEDULED_REMINDER_COUNT)
    .map((reminder) => buildNotification(reminder, region));
  const firstOmittedReminder = upcomingReminders[MAX_SCHEDULED_REMINDER_COUNT];
  if (firstOmittedReminder) notifications.push(buildOverflowNotice(firstOmittedReminder.fireAtMs));
  return notifications;
}
