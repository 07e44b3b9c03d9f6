import { createReminderController, RECONCILE_DELAY_MS } from '@/reminders/reminder-controller';

import { startStore } from './start-store';
import { FakeNotifier } from '../../dev/fakes/fake-notifier';

/** Advances Jest's fake timers until a requested reconciliation has run. */
export function waitForReconciliation() {
  return jest.advanceTimersByTimeAsync(RECONCILE_DELAY_MS);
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
  const controller = createReminderController({ store, device, notifier });
  const stopController = controller.start();
  await waitForReconciliation();

  function stopApp() {
    stopController();
    stopPersistence();
  }

  return { store, storage, device, notifier, controller, stopApp };
}
