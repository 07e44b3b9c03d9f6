import { createDeferredJob } from './deferred-job';

const DELAYS = { startDelayMs: 50, retryDelaysMs: [1000, 5000], onError: () => {} };

function createFailingJob(options = {}) {
  const runTimesMs: number[] = [];
  const abortController = new AbortController();
  const job = createDeferredJob(
    async () => {
      runTimesMs.push(Date.now());
      throw new Error('Simulated failure');
    },
    { ...DELAYS, signal: abortController.signal, ...options },
  );
  return { job, runTimesMs, abortController };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));

it('runs once for several requests', async () => {
  const runJob = jest.fn(async () => {});
  const job = createDeferredJob(runJob, { ...DELAYS, signal: new AbortController().signal });

  job.requestRun();
  job.requestRun();
  await jest.runAllTimersAsync();

  expect(runJob).toHaveBeenCalledTimes(1);
});

it('retries once after each of retryDelaysMs', async () => {
  const { job, runTimesMs } = createFailingJob();

  job.requestRun();
  await jest.runAllTimersAsync();

  expect(runTimesMs).toEqual([50, 1050, 6050]);
});

it('resets the retry count on a new request', async () => {
  const { job, runTimesMs } = createFailingJob();
  job.requestRun();
  await jest.runAllTimersAsync();

  job.requestRun();
  await jest.runAllTimersAsync();

  expect(runTimesMs).toHaveLength(2 * (1 + DELAYS.retryDelaysMs.length));
});

it('clears a scheduled retry when the signal aborts', async () => {
  const { job, abortController } = createFailingJob();
  job.requestRun();
  await jest.advanceTimersByTimeAsync(DELAYS.startDelayMs);

  abortController.abort();

  expect(jest.getTimerCount()).toBe(0);
});

it('keeps retrying at retryIntervalMs', async () => {
  const { job, runTimesMs } = createFailingJob({ retryIntervalMs: 10_000 });

  job.requestRun();
  await jest.advanceTimersByTimeAsync(30_000);

  expect(runTimesMs).toEqual([50, 1050, 6050, 16_050, 26_050]);
});

it('passes the reason of a rejected run to onError', async () => {
  const onError = jest.fn();
  const { job } = createFailingJob({ onError });

  await job.runNow();

  expect(onError.mock.calls).toEqual([[new Error('Simulated failure')]]);
});

it('runNow replaces a scheduled run', async () => {
  const { job, runTimesMs } = createFailingJob({ retryDelaysMs: [] });
  job.requestRun();

  await job.runNow();
  await jest.runAllTimersAsync();

  expect(runTimesMs).toEqual([0]);
});
