import type { Page } from '@playwright/test';

import { getButton, getInput } from './locators';

/** Presses "Import calendar" on the current screen and picks a file that holds `text`. */
export async function chooseCalendarFile(page: Page, text: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Import calendar/).tap();
  const file = { name: 'term.ics', mimeType: 'text/calendar', buffer: Buffer.from(text) };
  await (await fileChooser).setFiles(file);
}

export async function pasteList(page: Page, lines: readonly string[]): Promise<void> {
  await getButton(page, 'Add deadline').tap();
  await getInput(page, 'Title').fill(lines.join('\n'));
}
