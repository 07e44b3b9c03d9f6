import type { ReminderNotification } from '@/domain/reminders/notification';

import type { Unsubscribe } from './device';

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

/** `open` is a tap on the notification itself. The others are its buttons. */
export type NotificationAction = 'open' | 'complete' | 'snooze';

export interface NotificationResponse {
  readonly notification: ReminderNotification;
  readonly action: NotificationAction;
}

/** The buttons of every notification that has a `taskId`, in display order. */
export const NOTIFICATION_BUTTONS: readonly { action: NotificationAction; label: string }[] = [
  { action: 'complete', label: 'Mark done' },
  { action: 'snooze', label: 'Remind me in 1 hour' },
];

/** The system's local notifications. Every asynchronous method rejects on failure. */
export interface Notifier {
  /** How many notifications may be pending at once. */
  readonly maxPendingCount: number;
  /** Never prompts. */
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt and returns the user's answer. */
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces a pending notification that has the same `id`. `fireAtMs` must be in the future. */
  scheduleReminder(notification: ReminderNotification): Promise<void>;
  cancelReminder(notificationId: string): Promise<void>;
  /** On Android this includes notifications whose alarm a force-stop has cleared. */
  listPendingReminders(): Promise<ReminderNotification[]>;
  /** Returns the notifications that the notification center still shows. */
  listDeliveredReminders(): Promise<ReminderNotification[]>;
  dismissDeliveredReminder(notificationId: string): Promise<void>;
  /** Also passes `listener` the response that launched the app, unless it was already handled. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): Unsubscribe;
}
