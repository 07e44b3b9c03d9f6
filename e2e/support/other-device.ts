import type { Page } from '@playwright/test';

import { serializeSyncDocument } from '@/domain/records/sync-document';
import type { TaskRecord } from '@/domain/types';

import { FakeICloudAccount } from '../../dev/fakes/fake-icloud-account';
import { HttpFiles } from '../../dev/fakes/http-files';

/** Uploads `tasks` to the page's cloud account, as another device of the same user. */
export async function pushFromOtherDevice(page: Page, tasks: readonly TaskRecord[]): Promise<void> {
  const { accountId, nowMs } = await page.evaluate(() => ({
    accountId: localStorage.getItem('dev/account-id') ?? '',
    nowMs: Date.now(),
  }));
  const account = new FakeICloudAccount(accountId, new HttpFiles(new URL(page.url()).origin));
  const text = await serializeSyncDocument({ tasks, presets: [] }, new AbortController().signal);
  await account.writeFile('other-device.jsonl', text, nowMs);
}
