import type { Page } from '@playwright/test';

import { installTapPacing } from './tap-pacing';
import type { LaunchOptions } from '../../dev/launch-options';
import { encodeStoredData, type StoredData } from '../../dev/sample-data/stored-data';
import { NOW_MS } from '../../test/support/fixtures';

export interface AppLaunch extends StoredData {
  readonly path?: string;
  readonly options?: Partial<LaunchOptions>;
  /** The page's clock starts here and runs. */
  readonly nowMs?: number;
}

/** Replaces the stored data of the page's profile, without starting the app. */
export async function seedStorage(page: Page, data: StoredData): Promise<void> {
  await page.goto('/preview.css');
  await page.evaluate((entries) => {
    localStorage.clear();
    entries.forEach(([key, value]) => localStorage.setItem(key, value));
  }, encodeStoredData(data));
}

export async function launchApp(page: Page, launch: AppLaunch = {}): Promise<void> {
  const { path = '/', options = {}, nowMs = NOW_MS } = launch;
  const query = Object.entries({ permission: 'granted', ...options }).map(
    ([name, value]) => `${name}=${value}`,
  );
  await page.clock.install({ time: nowMs });
  await installTapPacing(page);
  await seedStorage(page, launch);
  await page.goto(`${path}${path.includes('?') ? '&' : '?'}${query.join('&')}`);
  await page.getByRole('heading').first().waitFor();
}
