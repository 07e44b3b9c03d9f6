/** Converts between `ReminderNotification` and the requests of expo-notifications. */
import * as Notifications from 'expo-notifications';
import * as S from 'sury';

import { instantSchema } from '@/domain/records/value-schemas';
import type { ReminderNotification } from '@/domain/reminders/notification';
import { formatInstant } from '@/domain/time/instant';

/** Android fixes a channel's importance and sound at creation, so changing them needs a new id. */
export const CHANNEL_ID = 'reminders';
/** A category id must not contain ":" or "-". */
export const TASK_CATEGORY_ID = 'taskReminder';

/** The fire time is stored here because an iOS date trigger reads back as an interval. */
const dataSchema = S.object({
  fireAtUtc: instantSchema,
  taskId: S.optional(S.string),
  deadlineUtc: S.optional(instantSchema),
});

export function buildRequest(
  notification: ReminderNotification,
): Notifications.NotificationRequestInput {
  const { id, fireAtMs, title, body, taskId, deadlineUtc } = notification;
  const fireAtUtc = formatInstant(fireAtMs);
  // iOS stores `data` as a property list, which has no null.
  const taskContent =
    taskId === null
      ? { data: { fireAtUtc } }
      : { data: { fireAtUtc, taskId, deadlineUtc }, categoryIdentifier: TASK_CATEGORY_ID };

  return {
    identifier: id,
    content: { title, body, sound: true, ...taskContent },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAtMs,
      channelId: CHANNEL_ID,
    },
  };
}

/**
 * Returns null for a request that `buildRequest` did not make. Android lists its own group summary
 * as delivered, and dismissing that would dismiss every reminder in the group.
 */
export function parseRequest({
  identifier,
  content,
}: Notifications.NotificationRequest): ReminderNotification | null {
  const { success, value: data } = S.parseAsResult(dataSchema, content.data);
  if (!success) return null;
  return {
    id: identifier,
    fireAtMs: Date.parse(data.fireAtUtc),
    title: content.title ?? '',
    body: content.body ?? '',
    taskId: data.taskId ?? null,
    deadlineUtc: data.deadlineUtc ?? null,
  };
}
