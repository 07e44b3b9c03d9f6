import type { Locator, Page } from '@playwright/test';

import { getButton } from './locators';

/** The handle follows the preset's button and is hidden from screen readers, so it has no role. */
export function getDragHandle(page: Page, presetLabel: string): Locator {
  return getButton(page, new RegExp(`^${presetLabel}`)).locator(
    'xpath=../following-sibling::*[@aria-hidden]',
  );
}
