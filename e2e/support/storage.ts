import { expect, type Page } from '@playwright/test';

import { applyChanges, openDatabase, readEntries } from '../../dev/fakes/indexed-db-storage';
import { encodeStoredData, type StoredData } from '../../dev/sample-data/stored-data';

/** Replaces the stored data of the page's profile, without starting the app. */
export async function seedStorage(page: Page, data: StoredData): Promise<void> {
  await page.goto('/preview.css');
  // The stand-ins keep the device's and the account's ids here.
  await page.evaluate(() => localStorage.clear());
  const database = await page.evaluateHandle(openDatabase);
  const removedKeys = (await database.evaluate(readEntries, '')).map(([key]) => key);
  await database.evaluate(applyChanges, { removedKeys, entries: encodeStoredData(data) });
}

/** Resolves once the app has stored `text` under a key that starts with `keyPrefix`. */
export async function waitForStoredText(
  page: Page,
  keyPrefix: string,
  text: string,
): Promise<void> {
  const database = await page.evaluateHandle(openDatabase);
  await expect
    .poll(async () => (await database.evaluate(readEntries, keyPrefix)).join())
    .toContain(text);
}
