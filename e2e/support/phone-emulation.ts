import type { Page } from '@playwright/test';

import { type ColorScheme, PALETTES } from '@/theme/colors';

export async function setSafeAreaInsets(
  page: Page,
  insets: { top: number; bottom: number },
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Resolves once the app has rendered in `colorScheme`, which follows the browser's change event. */
export async function setColorScheme(page: Page, colorScheme: ColorScheme): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.waitForFunction((backgroundColor) => {
    const { style } = document.createElement('div');
    style.backgroundColor = backgroundColor;
    return [...document.querySelectorAll('#root div')].some(
      (element) => getComputedStyle(element).backgroundColor === style.backgroundColor,
    );
  }, PALETTES[colorScheme].background);
}

interface Fiber {
  readonly return: Fiber | null;
  readonly memoizedProps?: { readonly maxFontSizeMultiplier?: number };
}

/**
 * Enlarges text as the system text size does on a phone. react-native-web drops each text's
 * `maxFontSizeMultiplier`, so the limit is read from the React element that rendered it.
 */
export async function enlargeText(page: Page, fontScale: number): Promise<void> {
  await page.addInitScript((scale) => {
    function findMaxScale(fiber: Fiber | null | undefined): number {
      if (!fiber) return scale;
      return fiber.memoizedProps?.maxFontSizeMultiplier ?? findMaxScale(fiber.return);
    }

    const scaledElements = new WeakSet<Element>();
    new MutationObserver(() => {
      for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"]')) {
        if (scaledElements.has(element)) continue;
        scaledElements.add(element);
        const fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
        const factor = Math.min(scale, findMaxScale(fiber));
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
      }
    }).observe(document, { childList: true, subtree: true });
  }, fontScale);
}
