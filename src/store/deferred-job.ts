import { createSerialJob } from './serial-job';

interface DeferredJobOptions {
  readonly startDelayMs: number;
  readonly retryDelaysMs: readonly number[];
  /** When given, retries continue at this interval after the last of `retryDelaysMs`. */
  readonly retryIntervalMs?: number;
  readonly signal: AbortSignal;
  /** Receives the reason of each rejected run, unless `signal` has aborted. */
  readonly onError: (error: unknown) => void;
}

export interface DeferredJob {
  /** Requests made within `startDelayMs` of each other share one run. */
  requestRun(): void;
  /** Skips the delay. Resolves when a run that started after this call has ended. Never rejects. */
  runNow(): Promise<void>;
}

/**
 * Runs `runJob` shortly after a request, one call at a time, until `signal` aborts. A run that
 * rejects is retried after each of `retryDelaysMs`, and then at the next request.
 */
export function createDeferredJob(
  runJob: () => Promise<void>,
  { startDelayMs, retryDelaysMs, retryIntervalMs, signal, onError }: DeferredJobOptions,
): DeferredJob {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;

  const serialJob = createSerialJob(async () => {
    if (signal.aborted) return;
    try {
      await runJob();
      retryCount = 0;
    } catch (error) {
      if (signal.aborted) return;
      onError(error);
      scheduleRetry();
    }
  });

  function cancelScheduledRun(): void {
    clearTimeout(timeoutId);
    timeoutId = undefined;
  }

  function runNow(): Promise<void> {
    cancelScheduledRun();
    return serialJob.requestRun();
  }

  function scheduleRun(delayMs: number): void {
    cancelScheduledRun();
    if (!signal.aborted) timeoutId = setTimeout(runNow, delayMs);
  }

  function scheduleRetry(): void {
    const delayMs = retryDelaysMs[retryCount] ?? retryIntervalMs;
    const isRunScheduled = timeoutId !== undefined;
    if (delayMs === undefined || isRunScheduled) return;
    retryCount += 1;
    scheduleRun(delayMs);
  }

  signal.addEventListener('abort', cancelScheduledRun);

  return {
    runNow,
    requestRun() {
      retryCount = 0;
      scheduleRun(startDelayMs);
    },
  };
}
