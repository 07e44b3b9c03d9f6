import { expect } from '@playwright/test';

import { launchApp } from '../support/launch-app';
import { getButton } from '../support/locators';
import { test } from '../support/test';
import { dragElement } from '../support/touch';

test('a dragged preset keeps its position after a restart', async ({ page }) => {
  await launchApp(page, { path: '/presets' });

  await dragElement(page.getByTestId('drag-handle-starter-1-day'), 0, 75);
  await page.waitForFunction(() =>
    localStorage.getItem('dueline/state/presets')?.includes('starter-1-day'),
  );
  await page.reload();

  await expect(getButton(page, /before/).first()).toContainText('2 hours before');
});
