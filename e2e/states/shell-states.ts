import type { Page } from '@playwright/test';

import { DEMO_DATA, type ScreenState } from './screen-state';
import { getButton, getTab, getTaskRow } from '../support/locators';
import { tapInSheet, waitForSheet } from '../support/sheet';
import { dragElement, longPressElement } from '../support/touch';

async function postponeLabReport(page: Page): Promise<void> {
  await dragElement(getTaskRow(page, 'Lab report'), 110);
  await tapInSheet(getButton(page, /^Postpone 1 hour/));
  await getButton(page, 'Undo').waitFor();
}

/** Undo follows the user to a tab with a footer, into a modal and above a sheet. */
export const SHELL_STATES: readonly ScreenState[] = [
  {
    name: 'shell-toast-on-focus',
    ...DEMO_DATA,
    async runSteps(page) {
      await postponeLabReport(page);
      await getTab(page, 'Focus').tap();
    },
    expectedText: 'Undo',
    isCapturedAtEverySize: true,
  },
  {
    name: 'shell-toast-in-modal',
    ...DEMO_DATA,
    async runSteps(page) {
      await postponeLabReport(page);
      await getButton(page, 'Add deadline').tap();
      await getButton(page, 'Save').waitFor();
    },
    expectedText: 'Undo',
  },
  {
    name: 'shell-toast-above-sheet',
    ...DEMO_DATA,
    async runSteps(page) {
      await postponeLabReport(page);
      await longPressElement(getTaskRow(page, 'Lab report'));
      await waitForSheet(page);
    },
    expectedText: 'Undo',
    isCapturedAtEverySize: true,
  },
];
