import { getNotificationChanges } from '@/domain/reminders/notification-changes';
import type { Device } from '@/services/device';
import type { NotificationPermission, Notifier } from '@/services/notifier';
import type { AppStore } from '@/store/app-store';
import { selectOpenTasks } from '@/store/selectors';

export interface ReminderDependencies {
  readonly store: AppStore;
  readonly device: Device;
  readonly notifier: Notifier;
}

export interface Reconciler {
  /**
   * Makes the system's notifications match the open tasks. Unless `permission` is granted, it only
   * removes outdated ones. Rejects if a notifier call failed, after attempting the others. Calls
   * must not overlap.
   */
  reconcileNotifications(permission: NotificationPermission): Promise<void>;
}

/** Returns a reconciler that makes no further notifier call once `signal` aborts. */
export function createReconciler(
  { store, device, notifier }: ReminderDependencies,
  signal: AbortSignal,
): Reconciler {
  // A force-stop clears Android's alarms but leaves them listed, so a launch cannot trust the list.
  let shouldRescheduleAll = true;

  return {
    async reconcileNotifications(permission) {
      if (signal.aborted) return;
      const [pendingNotifications, deliveredNotifications] = await Promise.all([
        notifier.listPendingReminders(),
        notifier.listDeliveredReminders(),
      ]);
      if (signal.aborted) return;

      const state = store.getState();
      const openTasks = selectOpenTasks(state);
      const { idsToCancel, idsToDismiss, notificationsToSchedule } = getNotificationChanges(
        { openTasks, pendingNotifications, deliveredNotifications, shouldRescheduleAll },
        { nowMs: device.getNowMs(), region: state.region },
      );

      // Cancelling first keeps the pending count within iOS's limit.
      const results = await Promise.allSettled([
        ...idsToCancel.map((id) => notifier.cancelReminder(id)),
        ...idsToDismiss.map((id) => notifier.dismissDeliveredReminder(id)),
      ]);
      const canSchedule = permission === 'granted' && !signal.aborted;
      if (canSchedule) {
        const scheduleResults = await Promise.allSettled(
          notificationsToSchedule.map((notification) => notifier.scheduleReminder(notification)),
        );
        results.push(...scheduleResults);
      }

      const failure = results.find((result) => result.status === 'rejected');
      if (failure) throw failure.reason;
      if (canSchedule) shouldRescheduleAll = false;
    },
  };
}
