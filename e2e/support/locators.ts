import type { Locator, Page } from '@playwright/test';

/** A string matches the whole accessible name. */
export function getButton(page: Page | Locator, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getInput(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function getTab(
  page: Page,
  name: 'Timeline' | 'Focus' | 'Settings' | 'Open' | 'Done',
): Locator {
  return page.getByRole('tab', { name });
}

/** The card of an open task, or the row of a done one. */
export function getTaskRow(page: Page, title: string): Locator {
  return page.getByRole('button', { name: `${title}, ` });
}
