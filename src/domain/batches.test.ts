import { BATCH_SIZE, mapInBatches, TIME_SLICE_MS } from './batches';

const items = Array.from({ length: 2 * BATCH_SIZE + 1 }, (_, index) => index);

function mapSlowly(batch: readonly number[]) {
  jest.advanceTimersByTime(TIME_SLICE_MS);
  return batch;
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe('mapInBatches', () => {
  it('returns the results of every batch in order', async () => {
    const result = mapInBatches(items, mapSlowly, new AbortController().signal);
    await jest.runAllTimersAsync();

    expect(await result).toEqual(items);
  });

  it('sets no timer between batches that fit in one time slice', async () => {
    expect(await mapInBatches(items, (batch) => batch, new AbortController().signal)).toEqual(
      items,
    );
  });

  it('waits for a timer once a time slice has passed', () => {
    const mapBatch = jest.fn(mapSlowly);

    void mapInBatches(items, mapBatch, new AbortController().signal);

    expect(mapBatch.mock.calls).toEqual([[items.slice(0, BATCH_SIZE)]]);
    expect(jest.getTimerCount()).toBe(1);
  });

  it('clears its timer and rejects when aborted', async () => {
    const controller = new AbortController();
    const result = mapInBatches(items, mapSlowly, controller.signal);

    controller.abort();

    expect(jest.getTimerCount()).toBe(0);
    await expect(result).rejects.toThrow('signal was aborted');
  });
});
