import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { HOUR_MS, MINUTE_MS } from '@/domain/time/instant';

import { createTaskFixture, getInstantFromNow, NOW_MS } from '../../test/support/fixtures';
import { chooseBackupFile } from '../support/backup';
import { launchApp } from '../support/launch-app';
import { getButton, getInput, getTab, getTaskRow } from '../support/locators';
import { test } from '../support/test';

test('after offline edits on two devices, the later one wins on both', async ({ browser }) => {
  async function renameOffline(device: Page, title: string) {
    await getTaskRow(device, 'Report').tap();
    await device.route('**/dev-files/**', (route) => route.abort());
    await getInput(device, 'Title').fill(title);
    await getButton(device, 'Save').tap();
    await getTaskRow(device, title).waitFor();
  }
  const options = { account: randomUUID() };
  const phone = await browser.newPage();
  const tablet = await browser.newPage();
  await launchApp(phone, { options, tasks: [createTaskFixture()] });
  await launchApp(tablet, { options, nowMs: NOW_MS + 5 * MINUTE_MS });
  await getTaskRow(tablet, 'Report').waitFor();

  await renameOffline(phone, 'Earlier edit');
  await renameOffline(tablet, 'Later edit');
  await tablet.unrouteAll();
  await phone.unrouteAll();

  await expect(getTaskRow(phone, 'Later edit')).toBeVisible();
  await expect(getTaskRow(tablet, 'Later edit')).toBeVisible();
  await Promise.all([phone.close(), tablet.close()]);
});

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
