import { getNextReconciliationMs } from '@/domain/repeat/series-updates';
import { MAX_TIMER_DELAY_MS } from '@/domain/time/instant';
import type { Device, Unsubscribe } from '@/services/device';

import type { AppStore } from './app-store';
import { selectSeries } from './selectors';

/** Creates each next occurrence when its predecessor's time passes, and on launch and foreground. */
export function startRepeatTimer(store: AppStore, device: Device): Unsubscribe {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function scheduleReconciliation(): void {
    clearTimeout(timeoutId);
    const nowMs = device.getNowMs();
    const nextMs = getNextReconciliationMs(selectSeries(store.getState()), nowMs);
    if (nextMs !== null)
      timeoutId = setTimeout(reconcileAndReschedule, Math.min(nextMs - nowMs, MAX_TIMER_DELAY_MS));
  }

  function reconcileAndReschedule(): void {
    store.actions.reconcileAllSeries();
    scheduleReconciliation();
  }

  reconcileAndReschedule();
  const subscriptions = [
    device.subscribeToForeground(reconcileAndReschedule),
    store.subscribe((state, previousState) => {
      if (state.taskRecords !== previousState.taskRecords) scheduleReconciliation();
    }),
  ];
  return () => {
    clearTimeout(timeoutId);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
