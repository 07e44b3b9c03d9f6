import type { Page } from '@playwright/test';

import { getButton } from './locators';

/** Starts a restore from Settings and picks a file that holds `text`. */
export async function chooseBackupFile(page: Page, text: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Restore from backup').tap();
  await (
    await fileChooser
  ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
}
