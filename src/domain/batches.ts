/** Abortable steps that keep long work from holding the JS thread. */

export const BATCH_SIZE = 100;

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

/** Concatenates the results of `mapBatch`, and yields to the event loop between batches. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapBatch: (batch: readonly Item[]) => readonly Result[],
  signal: AbortSignal,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    if (startIndex > 0) await waitForDelay(0, signal);
    results.push(...mapBatch(items.slice(startIndex, startIndex + BATCH_SIZE)));
  }
  return results;
}
