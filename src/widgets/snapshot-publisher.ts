import { projectOccurrences } from '@/domain/repeat/occurrence-projection';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/instant';
import { createWidgetPayload } from '@/domain/widgets/widget-snapshot';
import type { Device, Unsubscribe } from '@/services/device';
import type { Logger } from '@/services/logger';
import type { WidgetHost } from '@/services/widget-host';
import type { AppState } from '@/store/app-state';
import type { AppStore } from '@/store/app-store';
import { createDeferredJob } from '@/store/deferred-job';
import { selectDisplayContext, selectOpenTasks, selectSeries } from '@/store/selectors';

/** Lets the screen paint a change first, and merges a burst of changes into one write. */
export const PUBLISH_DELAY_MS = 100;
export const RETRY_DELAYS_MS = [30 * SECOND_MS, MINUTE_MS, 5 * MINUTE_MS] as const;

interface SnapshotPublisherOptions {
  readonly store: AppStore;
  readonly device: Device;
  readonly logger: Logger;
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
  logger,
  widgetHost,
}: SnapshotPublisherOptions): Unsubscribe {
  async function publishSnapshot(): Promise<void> {
    const state = store.getState();
    const nowMs = device.getNowMs();
    const { occurrences } = projectOccurrences(selectSeries(state), nowMs);
    await widgetHost.publishSnapshot(
      createWidgetPayload(selectOpenTasks(state), occurrences, selectDisplayContext(state, nowMs)),
    );
  }

  const abortController = new AbortController();
  const publishJob = createDeferredJob(publishSnapshot, {
    startDelayMs: PUBLISH_DELAY_MS,
    retryDelaysMs: RETRY_DELAYS_MS,
    signal: abortController.signal,
    onError: (error) => logger.logError('Publishing the widget snapshot failed', error),
  });

  const unsubscribeFromStore = store.subscribe((state, previousState) => {
    if (hasWidgetStateChanged(state, previousState)) publishJob.requestRun();
  });
  const unsubscribeFromForeground = device.subscribeToForeground(publishJob.requestRun);
  publishJob.requestRun();

  return () => {
    abortController.abort();
    unsubscribeFromStore();
    unsubscribeFromForeground();
  };
}
