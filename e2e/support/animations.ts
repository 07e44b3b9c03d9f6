import type { Page } from '@playwright/test';

import { LAYOUT_DURATION_MS, TAP_BATCH_TIMEOUT_MS } from '@/theme/metrics';

/** The app's longest scripted sequence: a ticked row waits, and then the others close its gap. */
const SCRIPTED_ANIMATION_TIMEOUT_MS = TAP_BATCH_TIMEOUT_MS + LAYOUT_DURATION_MS;

/**
 * Resolves once the animations that have started are over. The timeout runs in the page, where it
 * queues behind the app's own timers however busy the machine is.
 */
export async function waitForAnimations(page: Page): Promise<void> {
  await page.evaluate(async (timeoutMs) => {
    await new Promise((resolve) => setTimeout(resolve, timeoutMs));
    const finiteAnimations = document
      .getAnimations()
      .filter(({ effect }) => effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(finiteAnimations.map(({ finished }) => finished));
  }, SCRIPTED_ANIMATION_TIMEOUT_MS);
}
