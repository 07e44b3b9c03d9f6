/** Abortable steps that keep long work from holding the JS thread. */

export const BATCH_SIZE = 100;
/** Half of a frame. A timer takes longer than a cheap batch, so consecutive batches share this. */
export const TIME_SLICE_MS = 8;

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('signal was aborted');
}

/** Resolves after `delayMs`. Clears its timer and rejects when `signal` aborts. */
export async function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  throwIfAborted(signal);
  await new Promise<void>((resolve) => {
    const timer = setTimeout(stopWaiting, delayMs);
    function stopWaiting(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', stopWaiting);
      resolve();
    }
    signal.addEventListener('abort', stopWaiting);
  });
  throwIfAborted(signal);
}

export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** Calls `processBatch` for each batch, and yields to the event loop after each `TIME_SLICE_MS`. */
export async function forEachBatch<Item>(
  items: readonly Item[],
  processBatch: (batch: readonly Item[]) => void,
  signal: AbortSignal,
): Promise<void> {
  let sliceStartMs = performance.now();
  for (const batch of splitIntoBatches(items, BATCH_SIZE)) {
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      await waitForDelay(0, signal);
      sliceStartMs = performance.now();
    }
    processBatch(batch);
  }
}

/** Concatenates the results of `mapBatch`. It yields as `forEachBatch` does. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapBatch: (batch: readonly Item[]) => readonly Result[],
  signal: AbortSignal,
): Promise<Result[]> {
  const results: Result[] = [];
  await forEachBatch(items, (batch) => results.push(...mapBatch(batch)), signal);
  return results;
}
