import type { Page } from '@playwright/test';

import { seedStorage } from './storage';
import { installTapPacing } from './tap-pacing';
import type { LaunchOptions } from '../../dev/launch-options';
import type { StoredData } from '../../dev/sample-data/stored-data';
import { NOW_MS } from '../../test/support/fixtures';

export interface AppLaunch extends StoredData {
  readonly path?: string;
  readonly options?: Partial<LaunchOptions>;
  /** The page's clock starts here and runs. */
  readonly nowMs?: number;
  /** Lets two quick taps at one position reach the app. */
  readonly isTapPacingDisabled?: boolean;
}

export async function launchApp(page: Page, launch: AppLaunch = {}): Promise<void> {
  const { path = '/', options = {}, nowMs = NOW_MS } = launch;
  const query = Object.entries({ permission: 'granted', ...options }).map(
    ([name, value]) => `${name}=${value}`,
  );
  await page.clock.install({ time: nowMs });
  if (!launch.isTapPacingDisabled) await installTapPacing(page);
  await seedStorage(page, launch);
  await page.goto(`${path}${path.includes('?') ? '&' : '?'}${query.join('&')}`);
  await page.getByRole('heading').first().waitFor();
}
