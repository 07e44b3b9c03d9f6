import { BATCH_SIZE, mapInBatches } from './batches';

const items = Array.from({ length: 2 * BATCH_SIZE + 1 }, (_, index) => index);

beforeEach(() => {
  jest.useFakeTimers();
});

describe('mapInBatches', () => {
  it('returns the results of every batch in order', async () => {
    const result = mapInBatches(items, (batch) => batch, new AbortController().signal);
    await jest.runAllTimersAsync();

    expect(await result).toEqual(items);
  });

  it('waits for a timer after the first batch', () => {
    const mapBatch = jest.fn(() => []);

    void mapInBatches(items, mapBatch, new AbortController().signal);

    expect(mapBatch.mock.calls).toEqual([[items.slice(0, BATCH_SIZE)]]);
    expect(jest.getTimerCount()).toBe(1);
  });

  it('clears its timer and rejects when aborted', async () => {
    const controller = new AbortController();
    const result = mapInBatches(items, (batch) => batch, controller.signal);

    controller.abort();

    expect(jest.getTimerCount()).toBe(0);
    await expect(result).rejects.toThrow('signal was aborted');
  });
});
