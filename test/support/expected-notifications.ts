/** A brute-force model of the pending notifications that shares no logic with the planner. */
import type { ReminderNotification } from '@/domain/reminders/notification';
import { listFutureOccurrences } from '@/domain/repeat/future-occurrences';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time/instant';
import type { Task } from '@/domain/types';
import type { AppState } from '@/store/app-state';
import { selectOpenTasks, selectSeries } from '@/store/selectors';

/** These zones have no clock changes, so the model needs only addition. */
const OFFSET_MS_BY_ZONE = {
  'America/Bogota': -5 * HOUR_MS,
  'Asia/Tokyo': 9 * HOUR_MS,
  'Asia/Kathmandu': 5.75 * HOUR_MS,
};
export const SUPPORTED_ZONES = Object.keys(OFFSET_MS_BY_ZONE);
export const IMMINENT_DELIVERY_MS = 2 * SECOND_MS;
const MAX_PENDING_COUNT = 64;
const PROJECTED_COUNT = 8;
const MODELED_DAY_COUNT = 120;

const getDeadlineMs = (task: Task) => Date.parse(task.deadlineUtc);

function getCountdownText(deadlineMs: number, fireAtMs: number) {
  const minutes = Math.floor(deadlineMs / MINUTE_MS) - Math.floor(fireAtMs / MINUTE_MS);
  if (minutes === 0) return 'Due now';
  const total = Math.abs(minutes);
  const counts = { day: total / 1440, hour: (total % 1440) / 60, minute: total % 60 };
  const duration = (total >= 1440 ? ['day', 'hour'] : ['hour', 'minute'])
    .map((unit) => [Math.floor(counts[unit]), unit])
    .filter(([count]) => count > 0)
    .map(([count, unit]) => `${count} ${unit}${count === 1 ? '' : 's'}`);
  return `${minutes > 0 ? 'Due in' : 'Overdue by'} ${duration.join(' ')}`;
}

/** Returns every reminder and snooze of `tasks`, past ones included, soonest first. */
function listReminders(tasks: Task[], { snoozes, region }: AppState) {
  function describeReminder(task: Task, idSuffix: number | string, fireAtMs: number) {
    const localDeadline = new Date(getDeadlineMs(task) + OFFSET_MS_BY_ZONE[region.timeZone]);
    const time = localDeadline.toISOString().slice(11, 16);
    const text = `${getCountdownText(getDeadlineMs(task), fireAtMs)} ${time}`;
    return { id: `${task.id}:${idSuffix}`, fireAtMs, title: task.title, text };
  }
  const reminders = tasks.flatMap((task) =>
    task.reminders.map(({ offsetMinutes }) =>
      describeReminder(task, offsetMinutes, getDeadlineMs(task) - offsetMinutes * MINUTE_MS),
    ),
  );
  const snoozedReminders = snoozes.flatMap(({ taskId, deadlineUtc, fireAt }) => {
    const task = tasks.find((other) => other.id === taskId && other.deadlineUtc === deadlineUtc);
    const isRedundant = reminders.some(
      ({ id, fireAtMs }) => id.startsWith(`${taskId}:`) && fireAtMs === Date.parse(fireAt),
    );
    return task && !isRedundant ? [describeReminder(task, 'snooze', Date.parse(fireAt))] : [];
  });
  return [...snoozedReminders, ...reminders].sort((left, right) => left.fireAtMs - right.fireAtMs);
}

function getHeadsUpTitle(tasks: Task[], dayStartMs: number, fireAtMs: number, offsetMs: number) {
  const listDue = (startMs: number, endMs: number) =>
    tasks.filter((task) => getDeadlineMs(task) >= startMs && getDeadlineMs(task) < endMs);
  const listDueIn = (days: number) =>
    listDue(dayStartMs + days * DAY_MS, dayStartMs + (days + 1) * DAY_MS);

  const dueCount = listDue(fireAtMs, dayStartMs + DAY_MS).length;
  if (dueCount > 0) return `${dueCount} due today`;
  const overdueCount = listDue(fireAtMs - 3 * DAY_MS, fireAtMs).length;
  if (overdueCount > 0) return `${overdueCount} overdue`;

  const busyDays = [1, 2, 3].find((days) => listDueIn(days).length >= 3);
  if (busyDays) {
    const date = new Date(dayStartMs + busyDays * DAY_MS + offsetMs);
    const weekday = date.toLocaleDateString('en', { weekday: 'long', timeZone: 'UTC' });
    return `${listDueIn(busyDays).length} due ${busyDays === 1 ? 'tomorrow' : `on ${weekday}`}`;
  }
  const milestoneDays = [3, 7, 14, 30].find((days) =>
    listDueIn(days).some(
      (task) => getDeadlineMs(task) - Date.parse(task.createdAt) > 2 * days * DAY_MS - MINUTE_MS,
    ),
  );
  return milestoneDays && `${milestoneDays} days left`;
}

/** Returns the heads-ups from yesterday's on. */
function listHeadsUps(tasks: Task[], { settings, region }: AppState) {
  if (settings.headsUpTime === null) return [];
  const remindedTasks = tasks.filter((task) => task.reminders.length > 0);
  const offsetMs = OFFSET_MS_BY_ZONE[region.timeZone];
  const headsUps = [];
  for (let day = -1; day < MODELED_DAY_COUNT && headsUps.length < 12; day++) {
    const date = new Date(Date.now() + offsetMs + day * DAY_MS).toISOString().slice(0, 10);
    const fireAtMs = Date.parse(`${date}T${settings.headsUpTime}Z`) - offsetMs;
    const title = getHeadsUpTitle(remindedTasks, Date.parse(date) - offsetMs, fireAtMs, offsetMs);
    if (title) headsUps.push({ id: `heads-up:${date}`, fireAtMs, title, text: null });
  }
  return headsUps;
}

/** Returns the modeled values of each notification, by id. */
export function indexNotifications(notifications: ReminderNotification[]) {
  return Object.fromEntries(
    notifications.map(({ id, fireAtMs, title, body, taskId }) => {
      const [firstLine, notice] = body.split('\n');
      const text = taskId && firstLine.replace(/ · .*(\d\d:\d\d)$/, ' $1');
      return [id, { fireAtMs, title, text, hasNotice: notice !== undefined }];
    }),
  );
}

/**
 * Returns the next ten heads-ups, the soonest reminders that fit, and those of
 * `previousNotifications` that are still valid and are imminent or at most an hour late.
 */
export function getExpectedNotifications(
  state: AppState,
  previousNotifications: ReminderNotification[],
) {
  const nowMs = Date.now();
  const isFuture = ({ fireAtMs }) => fireAtMs > nowMs;
  const projectSeries = (maxCountPerSeries: number) =>
    listFutureOccurrences(selectSeries(state), { nowMs, maxCountPerSeries });
  const tasks = [...projectSeries(PROJECTED_COUNT), ...selectOpenTasks(state)].sort(
    (left, right) => getDeadlineMs(left) - getDeadlineMs(right),
  );
  const unprojectedTasks = projectSeries(PROJECTED_COUNT + 1).filter(
    (occurrence) => !tasks.some(({ id }) => id === occurrence.id),
  );
  const reminders = listReminders(tasks, state);
  const headsUps = listHeadsUps(tasks, state);

  const awaitingDelivery = previousNotifications.filter(
    ({ id, fireAtMs }) =>
      fireAtMs >= nowMs - HOUR_MS &&
      fireAtMs <= nowMs + IMMINENT_DELIVERY_MS &&
      [...reminders, ...headsUps].some((other) => other.id === id && other.fireAtMs === fireAtMs),
  );
  const nextHeadsUps = headsUps.filter(isFuture).slice(0, 10);
  const lateCount = awaitingDelivery.filter((notification) => !isFuture(notification)).length;
  const reminderCount = MAX_PENDING_COUNT - nextHeadsUps.length - lateCount;
  const futureReminders = reminders.filter(isFuture);
  const plan = [...nextHeadsUps, ...futureReminders.slice(0, reminderCount)];

  const omitted = [
    ...futureReminders.slice(reminderCount),
    ...listReminders(unprojectedTasks, state),
  ];
  const omittedMs = Math.min(...omitted.map(({ fireAtMs }) => fireAtMs));
  const earlierTimesMs = plan.map(({ fireAtMs }) => fireAtMs).filter((ms) => ms < omittedMs);
  const hasNotice = (fireAtMs: number) =>
    omitted.length > 0 &&
    fireAtMs < omittedMs &&
    (fireAtMs >= omittedMs - DAY_MS || fireAtMs === Math.max(...earlierTimesMs));

  return {
    ...Object.fromEntries(
      plan.map(({ id, ...values }) => [id, { ...values, hasNotice: hasNotice(values.fireAtMs) }]),
    ),
    ...indexNotifications(awaitingDelivery),
  };
}
