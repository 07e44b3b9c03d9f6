import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { HOUR_MS } from '@/domain/time/instant';

import { createTaskFixture, getInstantFromNow } from '../../test/support/fixtures';
import { chooseBackupFile } from '../support/backup';
import { launchApp } from '../support/launch-app';
import { getButton, getTab, getTaskRow } from '../support/locators';
import { test } from '../support/test';

test('an exported backup restores on a fresh install', async ({ page }) => {
  await launchApp(page, { path: '/settings', tasks: [createTaskFixture()] });
  const download = page.waitForEvent('download');
  await getButton(page, 'Export backup').tap();
  const backupText = await readFile(await (await download).path(), 'utf8');

  await launchApp(page, { path: '/settings' });
  await chooseBackupFile(page, backupText);
  await getButton(page, 'Restore').tap();
  await getTab(page, 'Timeline').tap();

  await expect(getTaskRow(page, 'Report')).toBeVisible();
});

test('a reminder that comes due is delivered, and opens Focus', async ({ page }) => {
  const task = createTaskFixture({
    deadlineUtc: getInstantFromNow(3 * HOUR_MS),
    reminderOffsetsMinutes: [120],
  });
  await launchApp(page, { tasks: [task], options: { permission: 'granted' } });
  await page.clock.runFor(1000);

  await page.clock.fastForward(HOUR_MS);
  await page.getByText('Due in 2 hours · 17:20').tap();

  await expect(page.getByText('In focus')).toBeVisible();
});

test('the demo link shows sample tasks', async ({ page }) => {
  await page.goto('/?scenario=demo');

  await expect(page.getByRole('tab', { name: 'Open, 20 tasks' })).toBeVisible();
});
