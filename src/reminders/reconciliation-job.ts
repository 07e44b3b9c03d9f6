/** Decides when notifications are reconciled, and reports a failure that lasts. */
import type { StoreApi } from 'zustand/vanilla';

import { listValidSnoozes } from '@/domain/reminders/snoozes';
import { MAX_TIMER_DELAY_MS, MINUTE_MS, SECOND_MS } from '@/domain/time/instant';
import type { NotificationPermission } from '@/services/notifier';
import { createDeferredJob, type DeferredJob } from '@/store/deferred-job';
import { selectOpenTasks } from '@/store/selectors';

import { createReconciler, type ReminderDependencies } from './reconciler';
import type { ReminderStatus } from './reminder-status';

/** This is long enough for the frame that shows the user's action to be painted first. */
export const RECONCILE_DELAY_MS = 50;
export const RETRY_DELAYS_MS = [SECOND_MS, 5 * SECOND_MS, 30 * SECOND_MS, 5 * MINUTE_MS] as const;
/** The first attempt and two retries, which take about six seconds. */
const LASTING_FAILURE_COUNT = 3;
/** The system needs a moment to take a delivered notification off its pending list. */
const REFILL_DELAY_MS = SECOND_MS;

interface JobOptions {
  readonly statusStore: StoreApi<ReminderStatus>;
  readonly refreshPermission: () => Promise<NotificationPermission>;
  readonly signal: AbortSignal;
}

/** Returns a job that also runs by itself after each delivery, which refills the queue. */
export function createReconciliationJob(
  dependencies: ReminderDependencies,
  { statusStore, refreshPermission, signal }: JobOptions,
): DeferredJob {
  const { store, device, logger } = dependencies;
  let failureCount = 0;
  let refillTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function setFailureCount(count: number): void {
    failureCount = count;
    const hasSchedulingFailed = count >= LASTING_FAILURE_COUNT;
    if (hasSchedulingFailed !== statusStore.getState().hasSchedulingFailed)
      statusStore.setState({ hasSchedulingFailed });
  }

  function scheduleRefill(nextFireAtMs: number | null): void {
    clearTimeout(refillTimeoutId);
    if (nextFireAtMs === null) return;
    const delayMs = nextFireAtMs + REFILL_DELAY_MS - device.getNowMs();
    refillTimeoutId = setTimeout(job.requestRun, Math.min(delayMs, MAX_TIMER_DELAY_MS));
  }

  const reconciler = createReconciler(dependencies, { signal, onPlanned: scheduleRefill });
  const job = createDeferredJob(
    async () => {
      const state = store.getState();
      store.actions.setSnoozes(listValidSnoozes(state.snoozes, selectOpenTasks(state)));
      await reconciler.reconcileNotifications(await refreshPermission());
      setFailureCount(0);
    },
    {
      startDelayMs: RECONCILE_DELAY_MS,
      retryDelaysMs: RETRY_DELAYS_MS,
      signal,
      onError(error) {
        logger.logError('Reconciling the notifications failed', error);
        setFailureCount(failureCount + 1);
      },
    },
  );
  signal.addEventListener('abort', () => clearTimeout(refillTimeoutId));
  return job;
}
