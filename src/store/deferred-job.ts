import { createSerialJob } from './serial-job';

interface DeferredJobOptions {
  readonly startDelayMs: number;
  readonly retryDelaysMs: readonly number[];
  readonly signal: AbortSignal;
}

export interface DeferredJob {
  /** Requests made within `startDelayMs` of each other share one run. */
  requestRun(): void;
}

/**
 * Runs `runJob` shortly after a request, one call at a time, until `signal` aborts. A run that
 * rejects is retried after each of `retryDelaysMs`, and then at the next request.
 */
export function createDeferredJob(
  runJob: () => Promise<void>,
  { startDelayMs, retryDelaysMs, signal }: DeferredJobOptions,
): DeferredJob {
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
    const delayMs = retryDelaysMs[retryCount];
    const isRunScheduled = timeoutId !== undefined;
    if (delayMs === undefined || isRunScheduled) return;
    retryCount += 1;
    scheduleRun(delayMs);
  }

  signal.addEventListener('abort', () => clearTimeout(timeoutId));

  return {
    requestRun() {
      retryCount = 0;
      scheduleRun(startDelayMs);
    },
  };
}
