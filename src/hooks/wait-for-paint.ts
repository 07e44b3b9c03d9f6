/** Resolves once the current state is on screen, so that work that blocks the thread can follow. */
export function waitForPaint(): Promise<number> {
  return new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
}
