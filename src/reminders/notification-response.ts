import { shiftDeadline } from '@/domain/tasks/shift';
import { HOUR_MS } from '@/domain/time/instant';
import type { NotificationResponse } from '@/services/notifier';
import type { AppStore } from '@/store/app-store';
import { selectOpenTask } from '@/store/selectors';

import type { ReminderStatus } from './reminder-status';

/** Returns a key that is equal for the same action on the same delivery. */
export function getResponseKey({ notification, action }: NotificationResponse): string {
  return `${notification.id}:${notification.fireAtMs}:${action}`;
}

/** Applies `response` to `store`. Returns the status changes, or null when it has no effect. */
export function applyResponse(
  store: AppStore,
  { notification, action }: NotificationResponse,
): Partial<ReminderStatus> | null {
  const { taskId } = notification;
  if (taskId === null) return null;
  if (action === 'open') return { openedTaskId: taskId };

  const task = selectOpenTask(store.getState(), taskId);
  if (!task) return null;
  if (action === 'complete') {
    store.actions.completeTask(taskId);
    return { actionResult: { type: 'completed', taskId } };
  }

  // Android can replay a response on a later launch, which must not postpone the task again.
  if (task.deadlineUtc !== notification.deadlineUtc) return null;
  const deadlineUtc = shiftDeadline(task, HOUR_MS, store.getState().region.timeZone);
  store.actions.moveDeadline(taskId, deadlineUtc);
  return { actionResult: { type: 'postponed', taskId, previousDeadlineUtc: task.deadlineUtc } };
}
