import { expect, type Page } from '@playwright/test';

import { DEMO_DATA } from '../states/screen-state';
import { launchApp } from '../support/launch-app';
import { getButton, getTab, getTaskRow } from '../support/locators';
import { tapInSheet, waitForSheet } from '../support/sheet';
import { test } from '../support/test';
import { dragElement, longPressElement, startTouch } from '../support/touch';

const LAB_REPORT = 'Lab report';

test.describe('one swipe and one tap', () => {
  test.beforeEach(async ({ page }) => {
    await launchApp(page, DEMO_DATA);
    await dragElement(getTaskRow(page, LAB_REPORT), 110);
    await tapInSheet(getButton(page, /^Postpone 1 hour/));
  });

  test('postpone a task', async ({ page }) => {
    await expect(getTaskRow(page, LAB_REPORT)).toContainText('Tue 23:00');
  });

  test('are reversed by Undo', async ({ page }) => {
    await getButton(page, 'Undo').tap();

    await expect(getTaskRow(page, LAB_REPORT)).toContainText('Tue 22:00');
  });
});

test('a swipe to the left advances a task', async ({ page }) => {
  await launchApp(page, DEMO_DATA);

  await dragElement(getTaskRow(page, LAB_REPORT), -110);
  await tapInSheet(getButton(page, /15 minutes/).first());

  await expect(getTaskRow(page, LAB_REPORT)).toContainText('Tue 21:45');
});

test('a swipe moves only its own row of a card', async ({ page }) => {
  await launchApp(page, DEMO_DATA);
  const getLeft = async (title: string) => (await getTaskRow(page, title).boundingBox())?.x ?? NaN;
  const restingLeft = await getLeft('Problem set');

  await (await startTouch(getTaskRow(page, 'Slides for seminar'))).moveBy(100, 0);

  await expect.poll(() => getLeft('Slides for seminar')).toBeGreaterThan(restingLeft + 50);
  expect(await getLeft('Problem set')).toBe(restingLeft);
});

test('a shifted row moves to its new position', async ({ page }) => {
  await launchApp(page, DEMO_DATA);
  const getTop = async (title: string) => (await getTaskRow(page, title).boundingBox())?.y ?? NaN;

  await dragElement(getTaskRow(page, LAB_REPORT), 110);
  await tapInSheet(getButton(page, /^Postpone 1 week/));

  await expect
    .poll(async () => (await getTop(LAB_REPORT)) - (await getTop('Visa application')))
    .toBeGreaterThan(60);
});

test('a long press opens the task menu', async ({ page }) => {
  await launchApp(page, DEMO_DATA);

  await longPressElement(getTaskRow(page, 'Visa application'));
  await tapInSheet(getButton(page, 'Focus'));

  await expect(getButton(page, /^Edit Visa application/)).toBeVisible();
});

test('one tap completes a task', async ({ page }) => {
  await launchApp(page, DEMO_DATA);

  await page.getByRole('checkbox', { name: LAB_REPORT }).tap();

  await expect(page.getByRole('tab', { name: 'Done, 5 tasks' })).toBeVisible();
});

test('a vertical drag scrolls the list and opens nothing', async ({ page }) => {
  await launchApp(page, DEMO_DATA);

  await dragElement(getTaskRow(page, 'Visa application'), 20, -300);

  await expect(getTaskRow(page, 'Submit abstract')).toBeInViewport();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test.describe('Focus’s task picker', () => {
  test.beforeEach(async ({ page }) => {
    await launchApp(page, DEMO_DATA);
    await getTab(page, 'Focus').tap();
    await getButton(page, 'Switch task').tap();
    await waitForSheet(page);
  });

  test('leaves the top third of the screen uncovered', async ({ page }) => {
    const box = await page.getByRole('heading', { name: 'Focus on' }).boundingBox();

    expect(box?.y).toBeGreaterThan(844 / 3);
  });

  test('mounts the rows below its first screen without a drag', async ({ page }) => {
    await expect(page.getByRole('radio')).toHaveCount(20);
  });

  test('scrolls beyond its first screen', async ({ page }) => {
    await dragElement(page.getByRole('radio', { name: 'Submit abstract' }), 0, -400);

    await expect(page.getByRole('radio', { name: 'Midterm' })).toBeInViewport({ ratio: 1 });
  });

  test.describe('on an iPad', () => {
    test.use({ viewport: { width: 820, height: 1180 } });

    test('grows beyond the ten rows that it mounts first', async ({ page }) => {
      await expect(page.getByRole('radio').nth(11)).toBeInViewport();
    });
  });
});

test('a sheet closes when dragged down', async ({ page }) => {
  await launchApp(page, DEMO_DATA);
  await dragElement(getTaskRow(page, LAB_REPORT), 110);
  await waitForSheet(page);

  await dragElement(page.getByRole('heading', { name: LAB_REPORT }), 0, 300);

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test.describe('the minute wheel', () => {
  const NEXT_MINUTE_POSITION = { x: 34, y: 96 };

  function getWheel(page: Page) {
    return page.getByRole('slider', { name: 'Minute' });
  }

  test.beforeEach(async ({ page }) => {
    await launchApp(page, { ...DEMO_DATA, path: '/editor?taskId=report' });
    await getButton(page, /^Time, /).tap();
    await waitForSheet(page);
    await expect(getWheel(page).getByText('01').last()).toBeInViewport();
  });

  test('turns on a tap on the next minute', async ({ page }) => {
    await getWheel(page).tap({ position: NEXT_MINUTE_POSITION });

    await expect(getWheel(page)).toHaveAttribute('aria-valuetext', '01');
  });

  test('gives its minute to the deadline', async ({ page }) => {
    await getWheel(page).tap({ position: NEXT_MINUTE_POSITION });
    await getWheel(page).and(page.locator('[aria-valuetext="01"]')).waitFor();

    await getButton(page, 'Set deadline').tap();

    await expect(getButton(page, 'Time, 17:01')).toBeVisible();
  });
});
