import type { Page } from '@playwright/test';

import { getDocumentName } from '@/adapters/icloud-files';
import { serializeSyncDocument } from '@/domain/records/sync-document';
import type { TaskRecord } from '@/domain/types';

import { FakeICloudAccount } from '../../dev/fakes/fake-icloud-account';
import { HttpFiles } from '../../dev/fakes/http-files';

async function writeDocument(page: Page, deviceId: string, text: string): Promise<void> {
  const { accountId, nowMs } = await page.evaluate(() => ({
    accountId: localStorage.getItem('dev/account-id') ?? '',
    nowMs: Date.now(),
  }));
  const account = new FakeICloudAccount(accountId, new HttpFiles(new URL(page.url()).origin));
  await account.writeFile(getDocumentName(deviceId), text, nowMs);
}

/** Uploads `tasks` to the page's cloud account, as another device of the same user. */
export async function pushFromOtherDevice(page: Page, tasks: readonly TaskRecord[]): Promise<void> {
  const text = await serializeSyncDocument({ tasks, presets: [] }, new AbortController().signal);
  await writeDocument(page, 'other-device', text);
}

/** Truncates the document of the page's own device, once Settings says that it is uploaded. */
export async function corruptOwnDocument(page: Page): Promise<void> {
  await page.getByText(/^Last synced/).waitFor();
  const deviceId = await page.evaluate(() => localStorage.getItem('dev/device-id') ?? '');
  await writeDocument(page, deviceId, '{"schemaVersion":2,"task');
}
