import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { CloudSync } from '@/services/cloud-sync';
import type { Device, Unsubscribe } from '@/services/device';
import type { KeyValueStorage } from '@/services/key-value-storage';
import type { AppStore } from '@/store/app-store';
import { createSerialJob } from '@/store/serial-job';

import { createSyncRunner, type SyncRunner } from './sync-runner';
import type { SyncState } from './sync-state';

export type { SyncState, SyncStatus } from './sync-state';

/** Short, because iOS suspends the app soon after the user leaves it. */
export const SYNC_DEBOUNCE_MS = 1000;

/** The longest time for which `isCheckingCloud` stays set. */
export const CLOUD_CHECK_TIMEOUT_MS = 20_000;

export interface SyncEngine {
  readonly statusStore: StoreApi<SyncState>;
  /** Call once the store has loaded. The returned function also aborts a run in progress. */
  start(): Unsubscribe;
  /** Resolves when a run that started after this call has ended. Never rejects. */
  syncNow(): Promise<void>;
  /** Merges with the account that caused the `account-changed` status. */
  acceptAccountChange(): void;
}

export interface SyncEngineOptions {
  readonly store: AppStore;
  readonly device: Device;
  readonly storage: KeyValueStorage;
  /** Null where there is no iCloud. */
  readonly cloudSync: CloudSync | null;
}

/** Calls `listener` once tasks and presets have stopped changing for `SYNC_DEBOUNCE_MS`. */
function subscribeToRecordChanges(store: AppStore, listener: () => void): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = store.subscribe(({ taskRecords, presetRecords }, previous) => {
    if (taskRecords === previous.taskRecords && presetRecords === previous.presetRecords) return;
    clearTimeout(timer);
    timer = setTimeout(listener, SYNC_DEBOUNCE_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/** Syncs on launch, foreground, a local change and a remote change, one run at a time. */
export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { store, device, cloudSync } = options;
  const statusStore = createStore<SyncState>(() => ({
    status: cloudSync ? 'off' : 'unsupported',
    documentProblem: null,
    isCheckingCloud: false,
  }));
  /** Null unless the engine is started and sync is on. */
  let activeRunner: SyncRunner | null = null;
  let runnerCleanups: readonly Unsubscribe[] = [];

  const { requestRun: syncNow } = createSerialJob(async () => activeRunner?.runSync());

  function updateState(changes: Partial<SyncState>): void {
    const state = { ...statusStore.getState(), ...changes };
    if (state.status !== 'syncing') state.isCheckingCloud = false;
    if (!shallow(state, statusStore.getState())) statusStore.setState(state);
  }

  function startRunner(): void {
    if (activeRunner || !cloudSync) return;
    const controller = new AbortController();
    const { signal } = controller;
    activeRunner = createSyncRunner({ ...options, cloudSync, signal, onStateChange: updateState });
    const timer = setTimeout(() => updateState({ isCheckingCloud: false }), CLOUD_CHECK_TIMEOUT_MS);
    runnerCleanups = [
      () => clearTimeout(timer),
      () => controller.abort(),
      subscribeToRecordChanges(store, syncNow),
      device.subscribeToForeground(syncNow),
      cloudSync.subscribeToChanges(syncNow),
    ];
    const isCheckingCloud = store.getState().syncMetadata.lastSyncAt === null;
    updateState({ status: 'syncing', isCheckingCloud });
    void syncNow();
  }

  function stopRunner(): void {
    runnerCleanups.forEach((cleanup) => cleanup());
    runnerCleanups = [];
    activeRunner = null;
  }

  function applySyncSetting(): void {
    if (store.getState().settings.syncEnabled) {
      startRunner();
    } else if (cloudSync) {
      stopRunner();
      updateState({ status: 'off', documentProblem: null });
    }
  }

  return {
    statusStore,
    syncNow,

    start() {
      const unsubscribeFromStore = store.subscribe(applySyncSetting);
      applySyncSetting();
      return () => {
        unsubscribeFromStore();
        stopRunner();
      };
    },

    acceptAccountChange() {
      activeRunner?.acceptPendingAccount();
      void syncNow();
    },
  };
}
