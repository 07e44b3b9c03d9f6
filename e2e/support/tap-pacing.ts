import type { Page } from '@playwright/test';

import { DOUBLE_PRESS_RADIUS, DOUBLE_PRESS_TIMEOUT_MS } from '@/components/ui/double-press';

/**
 * Keeps Playwright from tapping one spot twice faster than a person means to, which the app would
 * ignore as a double tap. Each tap leaves a transparent cover for the length of the app's timeout,
 * and Playwright waits for a covered control. Taps elsewhere are not delayed.
 */
export async function installTapPacing(page: Page): Promise<void> {
  await page.addInitScript(
    ({ radius, timeoutMs }) => {
      function coverTapPosition({ clientX, clientY }: MouseEvent): void {
        const cover = document.createElement('div');
        cover.style.cssText = `position: fixed; left: ${clientX - radius}px; top: ${clientY - radius}px; width: ${2 * radius}px; height: ${2 * radius}px`;
        document.body.append(cover);
        // The timeout starts once the app has recorded the tap.
        setTimeout(() => setTimeout(() => cover.remove(), timeoutMs));
      }
      window.addEventListener('click', coverTapPosition, { capture: true });
    },
    { radius: DOUBLE_PRESS_RADIUS + 1, timeoutMs: DOUBLE_PRESS_TIMEOUT_MS },
  );
}
