/** Turns queued reminders into notifications. */
import { formatSummaryId, type ReminderNotification } from './notification';
import type { QueuedReminder } from './reminder-queue';
import { formatTaskList } from './task-list-text';
import { memoizeByKey, memoizeLatest } from '../memoize';
import { formatCount } from '../text/number-format';
import { describeDuration, getRemainingMs } from '../time/countdown';
import { formatTime, formatWallClock, getToday } from '../time/date-format';
import { getWallClock } from '../time/time-zone';
import { getDatePart, getTimePart } from '../time/wall-clock';
import type { Region } from '../types';

function formatTimeLeft(remainingMs: number): string {
  if (remainingMs === 0) return 'Due now';
  return remainingMs > 0
    ? `Due in ${describeDuration(remainingMs)}`
    : `Overdue by ${describeDuration(-remainingMs)}`;
}

/** Returns "Due in 2 hours · 17:00", with the day when the deadline is not on the day of delivery. */
function formatBody(deadlineUtc: string, fireAtMs: number, region: Region): string {
  const deliveryContext = { nowMs: fireAtMs, region };
  const wallClock = getWallClock(deadlineUtc, region.timeZone);
  const deadlineText =
    getDatePart(wallClock) === getToday(deliveryContext)
      ? formatTime(getTimePart(wallClock), region)
      : formatWallClock(wallClock, deliveryContext);
  return `${formatTimeLeft(getRemainingMs(deadlineUtc, fireAtMs))} · ${deadlineText}`;
}

/** Every edit plans up to 400 notifications again, and nearly all of them keep their body. */
const getBodyCache = memoizeLatest((region: Region) =>
  memoizeByKey((deadlineUtc: string) =>
    memoizeByKey((fireAtMs: number) => formatBody(deadlineUtc, fireAtMs, region)),
  ),
);

export function buildReminderNotification(
  { id, task, fireAtMs }: QueuedReminder,
  region: Region,
): ReminderNotification {
  const { title, deadlineUtc } = task;
  const body = getBodyCache(region)(deadlineUtc)(fireAtMs);
  return { id, fireAtMs, title, body, taskId: task.id, deadlineUtc };
}

/** Returns one notification in place of `reminders`, which all fire at `fireAtMs`. */
export function buildSummaryNotification(
  reminders: readonly QueuedReminder[],
  fireAtMs: number,
): ReminderNotification {
  return {
    id: formatSummaryId(fireAtMs),
    fireAtMs,
    title: formatCount(reminders.length, 'more reminder'),
    body: `${formatTaskList(reminders.map(({ task }) => task))}.`,
    taskId: null,
    deadlineUtc: null,
  };
}
