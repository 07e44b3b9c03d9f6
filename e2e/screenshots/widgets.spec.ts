import path from 'node:path';

import { test } from '@playwright/test';

import { shrinkOverflowingText } from '../widget-preview/html';
import { renderPreviewPage } from '../widget-preview/preview-page';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../dist/screenshots');

test.use({ viewport: { width: 1132, height: 800 }, deviceScaleFactor: 2, isMobile: false });
// The first render may have to bundle the iOS widget runtime.
test.describe.configure({ timeout: 120_000 });

for (const platform of ['ios', 'android'] as const) {
  for (const colorScheme of ['light', 'dark'] as const) {
    test(`${platform} widgets, ${colorScheme}`, async ({ page }) => {
      await page.setContent(renderPreviewPage(platform, colorScheme));
      await page.evaluate(() => document.fonts.ready);
      await page.evaluate(shrinkOverflowingText);

      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `widgets-${platform}-${colorScheme}.png`),
        fullPage: true,
      });
    });
  }
}
