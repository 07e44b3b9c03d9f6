/** Two browser contexts share one account. The tablet's clock is ahead, so its edits are later. */
import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { MINUTE_MS } from '@/domain/time/instant';

import { createTaskFixture, NOW_MS } from '../../test/support/fixtures';
import { launchApp } from '../support/launch-app';
import { getButton, getInput, getTab, getTaskRow } from '../support/locators';
import { test as baseTest } from '../support/test';

/** Both devices have the task "Report", and are offline. */
const test = baseTest.extend<{ devices: readonly [phone: Page, tablet: Page] }>({
  devices: async ({ browser }, runTest) => {
    const options = { account: randomUUID() };
    const devices = [await browser.newPage(), await browser.newPage()] as const;
    await launchApp(devices[0], { options, tasks: [createTaskFixture()] });
    await launchApp(devices[1], { options, nowMs: NOW_MS + 5 * MINUTE_MS });
    await getTaskRow(devices[1], 'Report').waitFor();
    for (const device of devices) await device.route('**/dev-files/**', (route) => route.abort());

    await runTest(devices);

    for (const device of devices) await device.close();
  },
});

async function editReport(device: Page, label: 'Title' | 'Notes', text: string) {
  await getTaskRow(device, 'Report').tap();
  await getInput(device, label).fill(text);
  await saveEditor(device);
}

async function saveEditor(device: Page) {
  await getButton(device, 'Save').tap();
  await getInput(device, 'Title').waitFor({ state: 'detached' });
}

async function reconnectDevices(devices: readonly Page[]) {
  for (const device of devices) await device.unrouteAll();
}

test('the later of two titles wins on both devices', async ({ devices }) => {
  const [phone, tablet] = devices;
  await editReport(phone, 'Title', 'Earlier edit');
  await editReport(tablet, 'Title', 'Later edit');

  await reconnectDevices(devices);

  for (const device of devices) await expect(getTaskRow(device, 'Later edit')).toBeVisible();
});

test('notes and a later completion are both kept on both devices', async ({ devices }) => {
  const [phone, tablet] = devices;
  await editReport(phone, 'Notes', 'From the phone');
  await tablet.getByRole('checkbox', { name: /Report/ }).tap();

  await reconnectDevices(devices);

  for (const device of devices) {
    await getTaskRow(device, 'Report').waitFor({ state: 'detached' });
    await getTab(device, 'Done').tap();
    await getTaskRow(device, 'Report').tap();
    await expect(getInput(device, 'Notes')).toHaveValue('From the phone');
  }
});

test.describe('notes edited on both devices', () => {
  test.beforeEach(async ({ devices }) => {
    await editReport(devices[0], 'Notes', 'From the phone');
    await editReport(devices[1], 'Notes', 'From the tablet');
    await reconnectDevices(devices);
    for (const device of devices) {
      await getTaskRow(device, 'Report').tap();
      await getButton(device, 'Add to notes').waitFor();
    }
  });

  test('keep the later as the value and the earlier as a conflict', async ({ devices }) => {
    for (const device of devices) {
      await expect(getInput(device, 'Notes')).toHaveValue('From the tablet');
      await expect(device.getByText('From the phone')).toBeVisible();
    }
  });

  test('are joined on both devices by "Add to notes" on one', async ({ devices }) => {
    const [phone, tablet] = devices;

    await getButton(phone, 'Add to notes').tap();
    await saveEditor(phone);

    await expect(getInput(tablet, 'Notes')).toHaveValue('From the tablet\nFrom the phone');
    await expect(getButton(tablet, 'Add to notes')).toBeHidden();
  });
});
