import { MINUTE_MS, SECOND_MS } from '@/domain/instant';
import { createSerialJob } from '@/store/serial-job';

/** Long enough for the frame that shows the user's action to be painted first. */
export const START_DELAY_MS = 50;
export const RETRY_DELAYS_MS = [SECOND_MS, 5 * SECOND_MS, 30 * SECOND_MS, 5 * MINUTE_MS] as const;

export interface DeferredJob {
  /** Requests made within `START_DELAY_MS` of each other share one run. */
  requestRun(): void;
}

/**
 * Runs `runJob` shortly after a request, one call at a time, until `signal` aborts. A run that
 * rejects is retried after each of `RETRY_DELAYS_MS`, and then at the next request.
 */
export function createDeferredJob(runJob: () => Promise<void>, signal: AbortSignal): DeferredJob {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;

  const serialJob = createSerialJob(async () => {
    if (signal.aborted) return;
    await runJob().catch(scheduleRetry);
  });

  function scheduleRun(delayMs: number): void {
    if (signal.aborted) return;
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => {
      timeoutId = undefined;
      void serialJob.requestRun();
    }, delayMs);
  }

  function scheduleRetry(): void {
    const delayMs = RETRY_DELAYS_MS[retryCount];
    const isRunScheduled = timeoutId !== undefined;
    if (delayMs === undefined || isRunScheduled) return;
    retryCount += 1;
    scheduleRun(delayMs);
  }

  signal.addEventListener('abort', () => clearTimeout(timeoutId));

  return {
    requestRun() {
      retryCount = 0;
      scheduleRun(START_DELAY_MS);
    },
  };
}
