import { expect, type Locator } from '@playwright/test';

import { HOUR_MS } from '@/domain/time/instant';

import { createTaskFixture, NOW_MS } from '../../test/support/fixtures';
import { launchApp } from '../support/launch-app';
import { getButton, getTaskRow } from '../support/locators';
import { enlargeText } from '../support/phone-emulation';
import { test } from '../support/test';
import { dragElement } from '../support/touch';

const tasks = ['Essay', 'Slides'].map((title) => createTaskFixture({ id: title, title }));

/** Returns the names of the buttons and tabs that `toast` overlaps, other than its own. */
function listCoveredControls(toast: Locator) {
  return toast.evaluate((toastElement) => {
    const toastBox = toastElement.getBoundingClientRect();
    const centerY = (toastBox.top + toastBox.bottom) / 2;
    return [...document.querySelectorAll('button, [role=tab]')]
      .filter((control) => !toastElement.contains(control))
      .filter((control) => {
        const box = control.getBoundingClientRect();
        const overlapTop = Math.max(box.top, toastBox.top);
        const overlapBottom = Math.min(box.bottom, toastBox.bottom);
        const overlapY = overlapTop < overlapBottom ? (overlapTop + overlapBottom) / 2 : centerY;
        return document.elementsFromPoint(box.x + box.width / 2, overlapY).includes(control);
      })
      .map((control) => control.ariaLabel);
  });
}

for (const fontScale of [1, 2]) {
  test(`a toast covers none of Focus's buttons at 320 pt with ${fontScale * 100}% text`, async ({
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await enlargeText(page, fontScale);
    await launchApp(page, { path: '/focus?taskId=Essay', tasks, options: { fontScale } });

    await getButton(page, 'Done').tap();
    await getButton(page, /^Edit Slides/).waitFor();
    await getButton(page, 'Undo').tap({ trial: true });

    expect(await listCoveredControls(page.getByRole('status'))).toEqual([]);
  });
}

for (const [intervalMs, expectedDetailCount] of [
  [150, 2],
  [400, 1],
] as const) {
  test(`two taps ${intervalMs} ms apart on Remove leave ${expectedDetailCount} of 3 details`, async ({
    page,
  }) => {
    const details = ['Room', 'Code', 'Fee'].map((label) => ({ label, value: '1' }));
    const task = createTaskFixture({ details });
    await launchApp(page, {
      path: `/editor?taskId=${task.id}`,
      tasks: [task],
      isTapPacingDisabled: true,
    });
    // With the page's clock paused, the interval does not depend on the machine's speed.
    await page.clock.pauseAt(NOW_MS + HOUR_MS);

    await getButton(page, 'Remove detail 1').tap();
    await page.clock.runFor(intervalMs);
    await getButton(page, 'Remove detail 1').tap();

    await expect(getButton(page, /^Remove detail/)).toHaveCount(expectedDetailCount);
  });
}

test('a swipe dismisses a toast', async ({ page }) => {
  await launchApp(page, { tasks });
  await page.getByRole('checkbox', { name: 'Essay' }).tap();

  await dragElement(page.getByText('Marked done'), 0, 60);

  expect(await page.getByRole('status').count()).toBe(0);
});

test('a repeated query parameter opens the first task', async ({ page }) => {
  await launchApp(page, { path: '/editor?taskId=Slides&taskId=Essay', tasks });

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Slides');
});

test('a keyboard activates a row', async ({ page }) => {
  await launchApp(page, { tasks });

  await getTaskRow(page, 'Essay').press('Enter');

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Essay');
});
