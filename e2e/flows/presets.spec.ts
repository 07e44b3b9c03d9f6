import { expect } from '@playwright/test';

import { launchApp } from '../support/launch-app';
import { getButton } from '../support/locators';
import { getDragHandle } from '../support/presets';
import { waitForStoredText } from '../support/storage';
import { test } from '../support/test';
import { dragElement } from '../support/touch';

test('a preset dragged as soon as its handle appears keeps its position after a restart', async ({
  page,
}) => {
  await launchApp(page, { path: '/presets' });

  await dragElement(getDragHandle(page, '1 day before'), 0, 75);
  await waitForStoredText(page, 'dueline/state/presets', 'starter-1-day');
  await page.reload();

  await expect(getButton(page, /before/).first()).toContainText('2 hours before');
});
