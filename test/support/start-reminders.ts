import type { ReminderNotification } from '@/domain/reminders/notification';
import { RECONCILE_DELAY_MS } from '@/reminders/reconciliation-job';
import { createReminderController } from '@/reminders/reminder-controller';
import { startRepeatTimer } from '@/store/repeat-timer';

import { startStore } from './start-store';
import { FakeLogger } from '../../dev/fakes/fake-logger';
import { FakeNotifier } from '../../dev/fakes/fake-notifier';

/** Advances Jest's fake timers until a requested reconciliation has run. */
export function waitForReconciliation() {
  return jest.advanceTimersByTimeAsync(RECONCILE_DELAY_MS);
}

/** Returns a list that grows with each notification that `notifier` delivers. */
export function recordDeliveries(notifier: FakeNotifier) {
  const deliveries: ReminderNotification[] = [];
  notifier.subscribeToDeliveries((notification) => deliveries.push(notification));
  return deliveries;
}

/**
 * Returns a loaded store whose reminders have been reconciled, with permission granted by default.
 * Needs fake timers. Pass a previous result to restart.
 */
export async function startReminders(
  options: Parameters<typeof startStore>[0] & { notifier?: FakeNotifier } = {},
) {
  const { store, storage, device, stopPersistence } = await startStore(options);
  const notifier = options.notifier ?? new FakeNotifier({ permission: 'granted' });
  const logger = new FakeLogger();
  const controller = createReminderController({ store, device, logger, notifier });
  const stopRepeatTimer = startRepeatTimer(store, device);
  const stopController = controller.start();
  await waitForReconciliation();

  function stopApp() {
    stopController();
    stopRepeatTimer();
    stopPersistence();
  }

  return { store, storage, device, logger, notifier, controller, stopApp };
}
