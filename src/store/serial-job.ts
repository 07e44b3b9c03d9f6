interface SerialJob {
  /** Resolves when a run that started after this call has finished. */
  requestRun(): Promise<void>;
}

/**
 * Runs `runJob` one call at a time. Requests made during a run share one further run, so a store
 * subscriber always ends on the latest state. `runJob` must handle its own errors.
 */
export function createSerialJob(runJob: () => Promise<void>): SerialJob {
  let latestRun = Promise.resolve();
  let isRunQueued = false;

  return {
    requestRun() {
      if (!isRunQueued) {
        isRunQueued = true;
        const startRun = (): Promise<void> => {
          isRunQueued = false;
          return runJob();
        };
        latestRun = latestRun.then(startRun, startRun);
      }
      return latestRun;
    },
  };
}
