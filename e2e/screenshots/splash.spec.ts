import { readFileSync } from 'node:fs';

import { test } from '@playwright/test';

import { PALETTES } from '@/theme/colors';

const SPLASH_IMAGE_WIDTH = 160;

// The system draws the splash screen, so the preview has none. This draws its image and colour.
for (const colorScheme of ['light', 'dark'] as const) {
  test(`launch-splash-${colorScheme}`, async ({ page }) => {
    const image = readFileSync(`assets/splash-${colorScheme}.png`, 'base64');
    const background = `${PALETTES[colorScheme].background} url(data:image/png;base64,${image}) center / ${SPLASH_IMAGE_WIDTH}px no-repeat fixed`;
    await page.setContent(
      `<meta name="viewport" content="width=device-width"><body style="background: ${background}">`,
    );
    await page.screenshot({ path: `dist/screenshots/launch-splash-${colorScheme}.png` });
  });
}
