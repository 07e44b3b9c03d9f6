import { SECOND_MS } from '@/domain/instant';
import { createWidgetPayload } from '@/domain/widget-snapshot';
import type { Device, Unsubscribe } from '@/services/device';
import type { WidgetHost } from '@/services/widget-host';
import type { AppState } from '@/store/app-state';
import type { AppStore } from '@/store/app-store';
import { selectOpenTasks } from '@/store/selectors';
import { createSerialJob } from '@/store/serial-job';

/** Lets the screen paint a change first, and merges a burst of changes into one write. */
export const PUBLISH_DELAY_MS = 100;
export const RETRY_DELAY_MS = 30 * SECOND_MS;

interface SnapshotPublisherOptions {
  readonly store: AppStore;
  readonly device: Device;
  readonly widgetHost: WidgetHost;
}

function hasWidgetStateChanged(state: AppState, previousState: AppState): boolean {
  return (
    state.taskRecords !== previousState.taskRecords ||
    state.region !== previousState.region ||
    state.settings.zoneDisplay !== previousState.settings.zoneDisplay
  );
}

/**
 * Publishes the nearest open tasks to `widgetHost` on launch, on foreground and on every change
 * that a widget can show, and retries after a failure. `store` must have loaded.
 */
export function startSnapshotPublisher({
  store,
  device,
  widgetHost,
}: SnapshotPublisherOptions): Unsubscribe {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  const publishJob = createSerialJob(async () => {
    if (isStopped) return;
    const state = store.getState();
    try {
      await widgetHost.publishSnapshot(
        createWidgetPayload(selectOpenTasks(state), {
          nowMs: device.getNowMs(),
          region: state.region,
          zoneDisplay: state.settings.zoneDisplay,
        }),
      );
    } catch {
      // A publish that is already scheduled serves as the retry.
      if (!isStopped && timeoutId === undefined) schedulePublish(RETRY_DELAY_MS);
    }
  });

  function schedulePublish(delayMs: number): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => {
      timeoutId = undefined;
      void publishJob.requestRun();
    }, delayMs);
  }

  const unsubscribeFromStore = store.subscribe((state, previousState) => {
    if (hasWidgetStateChanged(state, previousState)) schedulePublish(PUBLISH_DELAY_MS);
  });
  const unsubscribeFromForeground = device.subscribeToForeground(() =>
    schedulePublish(PUBLISH_DELAY_MS),
  );
  schedulePublish(PUBLISH_DELAY_MS);

  return () => {
    isStopped = true;
    clearTimeout(timeoutId);
    unsubscribeFromStore();
    unsubscribeFromForeground();
  };
}
