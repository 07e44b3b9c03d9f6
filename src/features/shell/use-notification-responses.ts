import { useEffect } from 'react';

import { showToast } from '@/components/overlay/show-toast';
import { createTaskCommands } from '@/components/task/use-task-commands';
import type { ReminderNotification } from '@/domain/reminders/notification';
import { formatDeviceTime } from '@/domain/time/date-format';
import { openRoute } from '@/hooks/navigation';
import { type Runtime, useRuntime } from '@/hooks/use-runtime';
import type { NotificationResponse } from '@/services/notifier';

function snoozeWithToast({ reminders, store }: Runtime, notification: ReminderNotification): void {
  const snooze = reminders.snoozeNotification(notification);
  if (!snooze) return;
  const time = formatDeviceTime(snooze.fireAt, store.getState().region);
  showToast({
    title: `You’ll be reminded at ${time}`,
    taskTitle: notification.title,
  });
}

function applyResponse(runtime: Runtime, { notification, action }: NotificationResponse): void {
  const { taskId } = notification;
  const commands = createTaskCommands(runtime);
  if (taskId === null) {
    openRoute('timeline');
  } else if (action === 'open') {
    commands.focusLinkedTask(taskId);
    openRoute('focus');
  } else if (action === 'complete') {
    commands.completeTask(taskId);
  } else {
    snoozeWithToast(runtime, notification);
  }
}

/** Applies each tap on a notification or its buttons. The system holds one that precedes the mount. */
export function useNotificationResponses(): void {
  const runtime = useRuntime();
  useEffect(
    () => runtime.reminders.subscribeToResponses((response) => applyResponse(runtime, response)),
    [runtime],
  );
}
