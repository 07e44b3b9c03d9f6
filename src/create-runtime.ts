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
import { startRepeatTimer } from '@/store/repeat-timer';
import { openRepository } from '@/store/repository';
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
  const reminders = createReminderController({ store, device, notifier });
  const sync = createSyncEngine({ store, device, storage, cloudSync });
  const subscriptions: Unsubscribe[] = [];

  function refreshFromDevice(): void {
    store.actions.setRegion(device.getRegion());
    store.actions.expireDeletedRecords();
  }

  const launchJob = createSerialJob(async () => {
    if (store.getState().loadStatus === 'ready') return;
    const repository = await openRepository(storage).catch(() => null);
    if (!repository) {
      store.setState({ loadStatus: 'failed' });
      return;
    }

    subscriptions.push(startPersistence(store, repository, device));
    refreshFromDevice();
    subscriptions.push(
      // Subscribed first, so that the other foreground listeners see the new region.
      device.subscribeToForeground(refreshFromDevice),
      startRepeatTimer(store, device),
      reminders.start(),
      startSnapshotPublisher({ store, device, widgetHost }),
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
    start: launchJob.requestRun,
    stop: () => subscriptions.splice(0).forEach((unsubscribe) => unsubscribe()),
  };
}
