import type { Runtime } from '@/hooks/use-runtime';
import { createReminderController } from '@/reminders/reminder-controller';
import type { CloudSync } from '@/services/cloud-sync';
import type { Device, Unsubscribe } from '@/services/device';
import type { FileTransfer } from '@/services/file-transfer';
import type { KeyValueStorage } from '@/services/key-value-storage';
import type { Logger } from '@/services/logger';
import type { Notifier } from '@/services/notifier';
import type { WidgetHost } from '@/services/widget-host';
import { createAppStore } from '@/store/app-store';
import { startPersistence } from '@/store/persistence';
import { createRecoveryArchive } from '@/store/recovery';
import { startRepeatTimer } from '@/store/repeat-timer';
import { openRepository, type Repository, UnreadableValuesError } from '@/store/repository';
import { createSerialJob } from '@/store/serial-job';
import { createSyncEngine } from '@/sync/sync-engine';
import { startSnapshotPublisher } from '@/widgets/snapshot-publisher';

/** What an entry point hands in. */
export interface Services {
  readonly device: Device;
  readonly logger: Logger;
  readonly storage: KeyValueStorage;
  readonly notifier: Notifier;
  /** Null on a platform without iCloud. */
  readonly cloudSync: CloudSync | null;
  readonly widgetHost: WidgetHost;
  readonly fileTransfer: FileTransfer;
}

/** Has no side effect until `start`, because Android also loads the app just to redraw a widget. */
export function createRuntime(services: Services): Runtime {
  const { device, logger, storage, notifier, cloudSync, widgetHost, fileTransfer } = services;
  const store = createAppStore(device);
  const recovery = createRecoveryArchive({ store, storage, logger });
  const reminders = createReminderController({ store, device, logger, notifier });
  const sync = createSyncEngine({ store, device, logger, recovery, cloudSync });
  const subscriptions: Unsubscribe[] = [];
  let discardedKeys: readonly string[] = [];

  function refreshRegion(): void {
    store.actions.setRegion(device.getRegion());
  }

  function refreshFromDevice(): void {
    refreshRegion();
    store.actions.expireDeletedRecords();
  }

  async function loadRepository(): Promise<Repository | null> {
    try {
      return await openRepository({ storage, logger }, discardedKeys);
    } catch (error) {
      logger.logError('Failed to load the state from storage', error);
      const unreadableKeys = error instanceof UnreadableValuesError ? error.keys : [];
      store.setState({ loadStatus: 'failed', unreadableKeys });
      return null;
    }
  }

  const launchJob = createSerialJob(async () => {
    if (store.getState().loadStatus === 'ready') return;
    const repository = await loadRepository();
    if (!repository) return;

    subscriptions.push(startPersistence({ store, repository, device, logger }));
    refreshFromDevice();
    subscriptions.push(
      // Subscribed first, so that the other foreground listeners see the new region.
      device.subscribeToForeground(refreshFromDevice),
      device.subscribeToRegionChanges(refreshRegion),
      startRepeatTimer(store, device),
      reminders.start(),
      startSnapshotPublisher({ store, device, logger, widgetHost }),
      sync.start(),
    );
    fileTransfer.removeCachedFiles();
  });

  return {
    store,
    reminders,
    sync,
    device,
    logger,
    fileTransfer,
    recovery,
    start: launchJob.requestRun,
    startWithoutUnreadableValues() {
      discardedKeys = store.getState().unreadableKeys;
      return launchJob.requestRun();
    },
    stop: () => subscriptions.splice(0).forEach((unsubscribe) => unsubscribe()),
  };
}
