import { createSerialJob } from './serial-job';

it('requests made during a run share one later run', async () => {
  jest.useFakeTimers();
  const events: string[] = [];
  const { requestRun } = createSerialJob(async () => {
    events.push('start');
    await new Promise((resolve) => setTimeout(resolve, 100));
    events.push('end');
  });

  void requestRun();
  await jest.advanceTimersByTimeAsync(50);
  void requestRun();
  void requestRun().then(() => events.push('resolved'));
  await jest.runAllTimersAsync();

  expect(events).toEqual(['start', 'end', 'start', 'end', 'resolved']);
});

it('a rejected run does not block the next', async () => {
  const runJob = jest.fn().mockRejectedValueOnce(new Error('Simulated failure'));
  const { requestRun } = createSerialJob(runJob);

  await expect(requestRun()).rejects.toThrow('Simulated failure');
  await requestRun();

  expect(runJob).toHaveBeenCalledTimes(2);
});
