import type { Page } from '@playwright/test';

import type { TaskRecord } from '@/domain/types';

import { FakeCloudSync } from '../../dev/fakes/fake-cloud-sync';
import { HttpFiles } from '../../dev/fakes/http-files';

/** Uploads `tasks` to the page's cloud account, as another device of the same user. */
export async function pushFromOtherDevice(page: Page, tasks: readonly TaskRecord[]): Promise<void> {
  const accountId = await page.evaluate(() => localStorage.getItem('dev/account-id') ?? '');
  const files = new HttpFiles(new URL(page.url()).origin);
  const cloudSync = new FakeCloudSync({ files, accountId, deviceId: 'other-device' });
  await cloudSync.pushRecords(
    { tasks, presets: [] },
    { accountId, signal: new AbortController().signal },
  );
}
