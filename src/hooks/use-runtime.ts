import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { ReminderController } from '@/reminders/reminder-controller';
import type { Device } from '@/services/device';
import type { FileTransfer } from '@/services/file-transfer';
import type { Logger } from '@/services/logger';
import type { AppState } from '@/store/app-state';
import type { Actions, AppStore } from '@/store/app-store';
import type { RecoveryArchive } from '@/store/recovery';
import type { SyncEngine } from '@/sync/sync-engine';

/** The store, its subscribers and the services that screens call directly. */
export interface Runtime {
  readonly store: AppStore;
  readonly reminders: ReminderController;
  readonly sync: SyncEngine;
  readonly recovery: RecoveryArchive;
  readonly device: Device;
  readonly logger: Logger;
  readonly fileTransfer: FileTransfer;
  /** Loads the store, then starts its subscribers. Retries a failed load; otherwise runs once. */
  start(): Promise<void>;
  /** Retries a failed load, and erases the values that made it fail if they are still unreadable. */
  startWithoutUnreadableValues(): Promise<void>;
  stop(): void;
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

export function useAppState<T>(selector: (state: AppState) => T): T {
  return useStore(useRuntime().store, selector);
}

export function useActions(): Actions {
  return useRuntime().store.actions;
}
