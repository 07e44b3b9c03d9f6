import { expect } from '@playwright/test';

import { createLargeCalendar } from '../../test/support/calendar-fixtures';
import { chooseCalendarFile, pasteList } from '../support/import';
import { launchApp } from '../support/launch-app';
import { getButton, getTaskRow } from '../support/locators';
import { test } from '../support/test';

test('a pasted list ends on the Timeline, with Undo in reach', async ({ page }) => {
  await launchApp(page);
  await pasteList(page, ['Essay: Feb 1', 'Exam: Feb 8 at 9am']);

  await getButton(page, 'Add 2 deadlines').tap();
  await expect(getTaskRow(page, 'Essay')).toBeVisible();
  await getButton(page, 'Undo').tap();

  await expect(getTaskRow(page, 'Essay')).toBeHidden();
});

test('a recycled row does not inherit the tick of the row that it replaces', async ({ page }) => {
  await launchApp(page);
  await chooseCalendarFile(page, createLargeCalendar(2000));
  const firstCheckbox = page.getByRole('checkbox', { name: 'Include Reading 1', exact: true });
  await firstCheckbox.tap();

  await firstCheckbox.hover();
  await page.mouse.wheel(0, 20_000);

  await expect(firstCheckbox).toBeHidden();
  await expect(page.getByRole('checkbox', { checked: false })).toHaveCount(0);
  await expect(getButton(page, 'Add 1,999 deadlines')).toBeVisible();
});
