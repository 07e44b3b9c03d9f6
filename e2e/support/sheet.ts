import { expect, type Locator, type Page } from '@playwright/test';

import { getButton } from './locators';

/** Resolves once a sheet has finished sliding in. A tap before that can miss its moving target. */
export async function waitForSheet(page: Page): Promise<void> {
  const scrim = getButton(page, 'Close').locator('div');
  await expect(scrim).toHaveCSS('opacity', '1');
}

export async function tapInSheet(locator: Locator): Promise<void> {
  await waitForSheet(locator.page());
  await locator.tap();
}
