import { createStore, type StoreApi } from 'zustand/vanilla';

import { MINUTE_MS, SECOND_MS } from '@/domain/time/instant';
import type { Unsubscribe } from '@/services/device';
import type { NotificationPermission, NotificationResponse } from '@/services/notifier';
import type { AppState } from '@/store/app-state';
import { createDeferredJob, type DeferredJob } from '@/store/deferred-job';
import { createSerialJob } from '@/store/serial-job';

import { applyResponse, getResponseKey } from './notification-response';
import { createReconciler, type ReminderDependencies } from './reconciler';
import type { ReminderStatus } from './reminder-status';

/** Long enough for the frame that shows the user's action to be painted first. */
export const RECONCILE_DELAY_MS = 50;
export const RETRY_DELAYS_MS = [SECOND_MS, 5 * SECOND_MS, 30 * SECOND_MS, 5 * MINUTE_MS] as const;

export interface ReminderController {
  readonly statusStore: StoreApi<ReminderStatus>;
  /** Keeps notifications reconciled and handles responses. The store must have loaded. */
  start(): Unsubscribe;
  /** Prompts if the permission is undetermined, then requests a reconciliation. Never rejects. */
  requestPermission(): Promise<void>;
  clearOpenedTask(): void;
  clearActionResult(): void;
}

function affectsNotifications(state: AppState, previousState: AppState): boolean {
  return state.taskRecords !== previousState.taskRecords || state.region !== previousState.region;
}

export function createReminderController(dependencies: ReminderDependencies): ReminderController {
  const { store, device, notifier } = dependencies;
  const statusStore = createStore<ReminderStatus>(() => ({
    permission: 'undetermined',
    openedTaskId: null,
    actionResult: null,
  }));
  const handledResponseKeys = new Set<string>();
  let reconciliationJob: DeferredJob | undefined;

  function requestReconciliation(): void {
    reconciliationJob?.requestRun();
  }

  function setPermission(permission: NotificationPermission): void {
    if (permission !== statusStore.getState().permission) statusStore.setState({ permission });
  }

  async function refreshPermission(signal: AbortSignal): Promise<NotificationPermission> {
    const permission = await notifier.getPermission();
    if (!signal.aborted) setPermission(permission);
    return permission;
  }

  function handleResponse(response: NotificationResponse): void {
    // A response can arrive twice: as the launch response, and as an event.
    const responseKey = getResponseKey(response);
    if (handledResponseKeys.has(responseKey)) return;
    handledResponseKeys.add(responseKey);

    const statusChanges = applyResponse(store, response);
    if (statusChanges) statusStore.setState(statusChanges);
    // A tap on the overflow notice while the app is open causes no foreground event.
    requestReconciliation();
  }

  // Serial, so that a call made while the prompt is showing waits for its answer.
  const permissionJob = createSerialJob(async () => {
    try {
      const permission = await notifier.getPermission();
      setPermission(
        permission === 'undetermined' ? await notifier.requestPermission() : permission,
      );
    } catch {
      // The reconciliation reads the permission again, and the next call can still prompt.
    }
    requestReconciliation();
  });

  return {
    statusStore,

    start() {
      const abortController = new AbortController();
      const { signal } = abortController;
      const reconciler = createReconciler(dependencies, signal);
      reconciliationJob = createDeferredJob(
        async () => reconciler.reconcileNotifications(await refreshPermission(signal)),
        { startDelayMs: RECONCILE_DELAY_MS, retryDelaysMs: RETRY_DELAYS_MS, signal },
      );

      const subscriptions = [
        store.subscribe((state, previousState) => {
          if (affectsNotifications(state, previousState)) requestReconciliation();
        }),
        device.subscribeToForeground(requestReconciliation),
        notifier.subscribeToResponses(handleResponse),
      ];
      // Read ahead of the reconciliation, so that the first screen can show the permission banner.
      refreshPermission(signal).catch(requestReconciliation);
      requestReconciliation();

      return () => {
        abortController.abort();
        subscriptions.forEach((unsubscribe) => unsubscribe());
      };
    },

    requestPermission: permissionJob.requestRun,
    clearOpenedTask: () => statusStore.setState({ openedTaskId: null }),
    clearActionResult: () => statusStore.setState({ actionResult: null }),
  };
}
