import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@/services/device';
import type { NotificationPermission } from '@/services/notifier';
import type { AppState } from '@/store/app-state';
import type { DeferredJob } from '@/store/deferred-job';
import { createSerialJob } from '@/store/serial-job';

import { createResponseHandler, type ResponseHandler } from './notification-response';
import type { ReminderDependencies } from './reconciler';
import { createReconciliationJob } from './reconciliation-job';
import type { ReminderStatus } from './reminder-status';

export interface ReminderController extends ResponseHandler {
  readonly statusStore: StoreApi<ReminderStatus>;
  /** Keeps notifications reconciled. The store must have loaded. */
  start(): Unsubscribe;
  /** Prompts if the permission is undetermined, then requests a reconciliation. Never rejects. */
  requestPermission(): Promise<void>;
  /** Resolves when `statusStore` holds the result of a new reconciliation. Never rejects. */
  retryScheduling(): Promise<void>;
}

function affectsNotifications(state: AppState, previousState: AppState): boolean {
  return (
    state.taskRecords !== previousState.taskRecords ||
    state.snoozes !== previousState.snoozes ||
    state.settings.headsUpTime !== previousState.settings.headsUpTime ||
    state.region !== previousState.region
  );
}

export function createReminderController(dependencies: ReminderDependencies): ReminderController {
  const { store, device, logger, notifier } = dependencies;
  const statusStore = createStore<ReminderStatus>(() => ({
    permission: 'undetermined',
    hasSchedulingFailed: false,
  }));
  let reconciliationJob: DeferredJob | undefined;

  function setPermission(permission: NotificationPermission): void {
    if (permission !== statusStore.getState().permission) statusStore.setState({ permission });
  }

  // The job is serial, so that a call made while the prompt is showing waits for its answer.
  const permissionJob = createSerialJob(async () => {
    try {
      const permission = await notifier.getPermission();
      setPermission(
        permission === 'undetermined' ? await notifier.requestPermission() : permission,
      );
    } catch (error) {
      logger.logError('Requesting the notification permission failed', error);
    }
    reconciliationJob?.requestRun();
  });

  return {
    ...createResponseHandler(dependencies),
    statusStore,
    requestPermission: permissionJob.requestRun,
    retryScheduling: async () => reconciliationJob?.runNow(),

    start() {
      const abortController = new AbortController();
      const { signal } = abortController;

      async function refreshPermission(): Promise<NotificationPermission> {
        const permission = await notifier.getPermission();
        if (!signal.aborted) setPermission(permission);
        return permission;
      }

      const job = createReconciliationJob(dependencies, { statusStore, refreshPermission, signal });
      reconciliationJob = job;
      const subscriptions = [
        store.subscribe((state, previousState) => {
          if (affectsNotifications(state, previousState)) job.requestRun();
        }),
        device.subscribeToForeground(job.requestRun),
      ];
      // This read comes ahead of the job's, so that the first screen can show the permission banner.
      refreshPermission().catch((error: unknown) => {
        logger.logError('Reading the notification permission failed', error);
      });
      job.requestRun();

      return () => {
        abortController.abort();
        subscriptions.forEach((unsubscribe) => unsubscribe());
      };
    },
  };
}
