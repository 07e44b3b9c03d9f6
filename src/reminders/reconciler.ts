import { getNotificationChanges } from '@/domain/reminders/notification-changes';
import { createNotificationSources } from '@/domain/reminders/notification-plan';
import type { Device } from '@/services/device';
import type { Logger } from '@/services/logger';
import type { NotificationPermission, Notifier } from '@/services/notifier';
import type { AppStore } from '@/store/app-store';
import { selectOpenTasks, selectSeries } from '@/store/selectors';

export interface ReminderDependencies {
  readonly store: AppStore;
  readonly device: Device;
  readonly logger: Logger;
  readonly notifier: Notifier;
}

interface ReconcilerOptions {
  /** No further notifier call is made once this aborts. */
  readonly signal: AbortSignal;
  /** Receives the fire time of the first planned notification, or null when none is planned. */
  readonly onPlanned: (nextFireAtMs: number | null) => void;
}

interface Reconciler {
  /**
   * Makes the system's notifications match the store. Unless `permission` is granted, it only
   * removes outdated ones. Rejects if a call to list, cancel or schedule failed, after attempting
   * the others. Calls must not overlap.
   */
  reconcileNotifications(permission: NotificationPermission): Promise<void>;
}

/** Waits for all of `calls`, and returns the reasons of those that rejected. */
async function collectErrors(calls: readonly Promise<void>[]): Promise<unknown[]> {
  const results = await Promise.allSettled(calls);
  return results.flatMap((result) => (result.status === 'rejected' ? [result.reason] : []));
}

export function createReconciler(
  { store, device, logger, notifier }: ReminderDependencies,
  { signal, onPlanned }: ReconcilerOptions,
): Reconciler {
  // A force-stop clears Android's alarms but leaves them listed, so a launch cannot trust the list.
  let shouldRescheduleAll = true;

  /** A failure costs no reminder, so it is left to the next reconciliation. */
  function dismissNotification(id: string): void {
    notifier.dismissDeliveredReminder(id).catch((error: unknown) => {
      logger.logError('Dismissing a delivered notification failed', error);
    });
  }

  return {
    async reconcileNotifications(permission) {
      if (signal.aborted) return;
      const [pendingNotifications, deliveredNotifications] = await Promise.all([
        notifier.listPendingReminders(),
        notifier.listDeliveredReminders(),
      ]);
      if (signal.aborted) return;

      const state = store.getState();
      const nowMs = device.getNowMs();
      const sources = createNotificationSources(
        {
          openTasks: selectOpenTasks(state),
          seriesList: selectSeries(state),
          snoozes: state.snoozes,
          headsUpTime: state.settings.headsUpTime,
        },
        nowMs,
      );
      const { maxPendingCount } = notifier;
      const changes = getNotificationChanges(
        sources,
        { pendingNotifications, deliveredNotifications, maxPendingCount, shouldRescheduleAll },
        { nowMs, region: state.region },
      );
      onPlanned(permission === 'granted' ? changes.nextFireAtMs : null);

      changes.idsToDismiss.forEach(dismissNotification);
      // Cancelling first keeps the pending count within the limit.
      const errors = await collectErrors(
        changes.idsToCancel.map((id) => notifier.cancelReminder(id)),
      );
      const canSchedule = permission === 'granted' && !signal.aborted;
      if (canSchedule) {
        const calls = changes.notificationsToSchedule.map((notification) =>
          notifier.scheduleReminder(notification),
        );
        errors.push(...(await collectErrors(calls)));
      }

      if (errors.length > 0) {
        throw new Error(`${errors.length} of the notifier calls rejected`, { cause: errors });
      }
      if (canSchedule) shouldRescheduleAll = false;
    },
  };
}
