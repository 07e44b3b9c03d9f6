/** A model of the pending notifications that shares no logic with the production planner. */
import type { ReminderNotification } from '@/domain/reminders/notification-plan';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time/instant';
import type { Task } from '@/domain/types';
import type { AppState } from '@/store/app-state';

const COUNTDOWN_TEXT_BY_OFFSET = new Map([
  [0, 'Due now'],
  [5, 'Due in 5 minutes'],
  [120, 'Due in 2 hours'],
  [1440, 'Due in 1 day'],
  [4320, 'Due in 3 days'],
]);
export const SUPPORTED_OFFSETS_MINUTES = [...COUNTDOWN_TEXT_BY_OFFSET.keys()];
export const SUPPORTED_ZONES = ['America/New_York', 'Asia/Tokyo', 'Asia/Kathmandu'];
export const IMMINENT_DELIVERY_MS = 2 * SECOND_MS;

const FORMAT_OPTIONS = { weekday: 'short', hour: '2-digit', minute: '2-digit' } as const;
const FORMATTERS_BY_ZONE = new Map(
  SUPPORTED_ZONES.map((timeZone) => [
    timeZone,
    new Intl.DateTimeFormat('en-GB', { ...FORMAT_OPTIONS, timeZone }),
  ]),
);

function getExpectedBody(deadlineMs: number, offsetMinutes: number, timeZone: string) {
  const formatter = FORMATTERS_BY_ZONE.get(timeZone)!;
  const [weekday, time] = formatter.format(deadlineMs).split(/,? /);
  const isSameDay = formatter.format(deadlineMs - offsetMinutes * MINUTE_MS).startsWith(weekday);
  const deadlineText = isSameDay ? time : `${weekday} ${time}`;
  return `${COUNTDOWN_TEXT_BY_OFFSET.get(offsetMinutes)} · ${deadlineText}`;
}

function listOpenReminders({ taskRecords, region }: AppState) {
  return (taskRecords as Task[])
    .filter((task) => !task.deleted && task.status === 'open')
    .flatMap((task) =>
      task.reminders.map(({ offsetMinutes }) => {
        const deadlineMs = Date.parse(task.deadlineUtc);
        const fireAtMs = deadlineMs - offsetMinutes * MINUTE_MS;
        return {
          sortKey: `${fireAtMs} ${task.deadlineUtc} ${task.createdAt} ${task.id}`,
          id: `${task.id}:${offsetMinutes}`,
          fireAtMs,
          title: task.title,
          body: getExpectedBody(deadlineMs, offsetMinutes, region.timeZone),
        };
      }),
    )
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1));
}

/** Returns the fire time, title and body of each notification, by id. */
export function indexNotifications(
  notifications: Pick<ReminderNotification, 'id' | 'fireAtMs' | 'title' | 'body'>[],
) {
  return Object.fromEntries(
    notifications.map(({ id, fireAtMs, title, body }) => [id, { fireAtMs, title, body }]),
  );
}

/**
 * Returns the soonest 60 reminders, the notice if there are more, and those of
 * `previousNotifications` that are still valid and are imminent or at most an hour late.
 */
export function getExpectedNotifications(
  state: AppState,
  previousNotifications: ReminderNotification[],
) {
  const nowMs = Date.now();
  const reminders = listOpenReminders(state);
  const futureReminders = reminders.filter(({ fireAtMs }) => fireAtMs > nowMs);
  const notices = futureReminders.slice(60, 61).map(({ fireAtMs }) => ({
    id: 'overflow-notice',
    fireAtMs,
    title: expect.any(String),
    body: expect.stringContaining('Open Dueline'),
  }));
  const awaitingDelivery = previousNotifications.filter(
    ({ id, fireAtMs }) =>
      fireAtMs >= nowMs - HOUR_MS &&
      fireAtMs <= nowMs + IMMINENT_DELIVERY_MS &&
      reminders.some((reminder) => reminder.id === id && reminder.fireAtMs === fireAtMs),
  );
  return indexNotifications([...futureReminders.slice(0, 60), ...notices, ...awaitingDelivery]);
}
