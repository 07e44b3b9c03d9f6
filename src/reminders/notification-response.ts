import type { ReminderNotification } from '@/domain/reminders/notification';
import { createSnooze, isSnoozed } from '@/domain/reminders/snoozes';
import type { Snooze } from '@/domain/types';
import type { Unsubscribe } from '@/services/device';
import type { NotificationResponse } from '@/services/notifier';
import { selectOpenTask } from '@/store/selectors';

import type { ReminderDependencies } from './reconciler';

export interface ResponseHandler {
  /**
   * Passes `listener` each tap and button press once, the one that launched the app included. An
   * occurrence that the notification named before it existed has been created by then. The store
   * must have loaded.
   */
  subscribeToResponses(listener: (response: NotificationResponse) => void): Unsubscribe;
  /**
   * Schedules `notification` once more. Returns null, and changes nothing, when it was already
   * snoozed or its task is no longer open with the same deadline.
   */
  snoozeNotification(notification: ReminderNotification): Snooze | null;
}

export function createResponseHandler({
  store,
  device,
  notifier,
}: ReminderDependencies): ResponseHandler {
  const handledResponseKeys = new Set<string>();

  return {
    subscribeToResponses: (listener) =>
      notifier.subscribeToResponses((response) => {
        // A response can arrive twice: as the launch response, and as an event.
        const { id, fireAtMs, taskId } = response.notification;
        const responseKey = `${id}:${fireAtMs}:${response.action}`;
        if (handledResponseKeys.has(responseKey)) return;
        handledResponseKeys.add(responseKey);

        if (taskId !== null) store.actions.ensureOccurrence(taskId);
        listener(response);
      }),

    snoozeNotification(notification) {
      const state = store.getState();
      const task = selectOpenTask(state, notification.taskId);
      if (!task || task.deadlineUtc !== notification.deadlineUtc) return null;
      if (isSnoozed(notification, state.snoozes)) return null;

      const snooze = createSnooze(task, notification.fireAtMs, device.getNowMs());
      const otherSnoozes = state.snoozes.filter(({ taskId }) => taskId !== task.id);
      store.actions.setSnoozes([...otherSnoozes, snooze]);
      return snooze;
    },
  };
}
