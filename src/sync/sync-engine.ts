import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { MINUTE_MS, SECOND_MS } from '@/domain/time/instant';
import type { CloudSync } from '@/services/cloud-sync';
import type { Device, Unsubscribe } from '@/services/device';
import type { Logger } from '@/services/logger';
import type { AppStore } from '@/store/app-store';
import { createDeferredJob, type DeferredJob } from '@/store/deferred-job';
import type { RecoveryArchive } from '@/store/recovery';

import { createSyncRunner, type SyncRunner } from './sync-runner';
import type { SyncState } from './sync-state';

export type { SyncState, SyncStatus } from './sync-state';

export const SYNC_DEBOUNCE_MS = SECOND_MS;
export const RETRY_DELAYS_MS = [5 * SECOND_MS, 30 * SECOND_MS, 2 * MINUTE_MS] as const;
export const RETRY_INTERVAL_MS = 5 * MINUTE_MS;
/** The longest time for which `isCheckingCloud` stays set. */
export const CLOUD_CHECK_TIMEOUT_MS = 20 * SECOND_MS;

export interface SyncEngine {
  readonly statusStore: StoreApi<SyncState>;
  /** Call once the store has loaded. The returned function also aborts a run in progress. */
  start(): Unsubscribe;
  /** Resolves when a run that started after this call has ended. Never rejects. */
  syncNow(): Promise<void>;
  /** Merges with the account that caused the `account-changed` status. */
  acceptAccountChange(): void;
}

interface SyncEngineOptions {
  readonly store: AppStore;
  readonly device: Device;
  readonly logger: Logger;
  readonly recovery: RecoveryArchive;
  /** Null where there is no iCloud. */
  readonly cloudSync: CloudSync | null;
}

/** Exists while the engine is started and sync is on. */
interface ActiveSync {
  readonly runner: SyncRunner;
  readonly job: DeferredJob;
  readonly stopSync: () => void;
}

/**
 * Syncs on launch, foreground, background, a local change and a remote change, one run at a time,
 * and retries a failed run until one succeeds.
 */
export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { store, device, logger } = options;
  const statusStore = createStore<SyncState>(() => ({
    status: options.cloudSync ? 'off' : 'unsupported',
    documentProblem: null,
    isCheckingCloud: false,
  }));
  let activeSync: ActiveSync | null = null;

  function updateState(changes: Partial<SyncState>): void {
    const state = { ...statusStore.getState(), ...changes };
    if (state.status !== 'syncing') state.isCheckingCloud = false;
    if (!shallow(state, statusStore.getState())) statusStore.setState(state);
  }

  function startSync(cloudSync: CloudSync): ActiveSync {
    const controller = new AbortController();
    const { signal } = controller;
    const runner = createSyncRunner({ ...options, cloudSync, signal, onStateChange: updateState });
    const job = createDeferredJob(runner.runSync, {
      startDelayMs: SYNC_DEBOUNCE_MS,
      retryDelaysMs: RETRY_DELAYS_MS,
      retryIntervalMs: RETRY_INTERVAL_MS,
      signal,
      onError: (error) => logger.logError('iCloud sync failed', error),
    });

    function syncBeforeSuspension(): void {
      cloudSync
        .delaySuspension(job.runNow())
        .catch((error: unknown) => logger.logError('The sync background task failed', error));
    }

    const checkTimer = setTimeout(
      () => updateState({ isCheckingCloud: false }),
      CLOUD_CHECK_TIMEOUT_MS,
    );
    const subscriptions = [
      store.subscribe(({ taskRecords, presetRecords }, previous) => {
        if (taskRecords !== previous.taskRecords || presetRecords !== previous.presetRecords) {
          job.requestRun();
        }
      }),
      device.subscribeToForeground(job.runNow),
      device.subscribeToBackground(syncBeforeSuspension),
      cloudSync.subscribeToChanges(job.runNow),
    ];
    const isCheckingCloud = store.getState().syncMetadata.lastSyncAt === null;
    updateState({ status: 'syncing', isCheckingCloud });
    void job.runNow();

    function stopSync(): void {
      controller.abort();
      clearTimeout(checkTimer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    }
    return { runner, job, stopSync };
  }

  function stopSync(): void {
    activeSync?.stopSync();
    activeSync = null;
  }

  function applySyncSetting(): void {
    if (!options.cloudSync) return;
    if (store.getState().settings.syncEnabled) {
      activeSync ??= startSync(options.cloudSync);
    } else {
      stopSync();
      updateState({ status: 'off', documentProblem: null });
    }
  }

  async function syncNow(): Promise<void> {
    if (!activeSync) return;
    updateState({ status: 'syncing' });
    await activeSync.job.runNow();
  }

  return {
    statusStore,
    syncNow,

    start() {
      const unsubscribeFromStore = store.subscribe(applySyncSetting);
      applySyncSetting();
      return () => {
        unsubscribeFromStore();
        stopSync();
      };
    },

    acceptAccountChange() {
      activeSync?.runner.acceptPendingAccount();
      void syncNow();
    },
  };
}
