import { expect, type Page } from '@playwright/test';

import { DAY_MS } from '@/domain/time/instant';

import { generateTasks } from '../../dev/sample-data/generated-tasks';
import { createTaskFixture, getInstantFromNow, NOW_MS } from '../../test/support/fixtures';
import { DEMO_DATA } from '../states/screen-state';
import { waitForAnimations } from '../support/animations';
import { launchApp } from '../support/launch-app';
import { getButton, getInput, getTab, getTaskRow } from '../support/locators';
import { setSafeAreaInsets } from '../support/phone-emulation';
import { test } from '../support/test';

async function addTask(page: Page, title: string) {
  await getButton(page, 'Add deadline').tap();
  await getInput(page, 'Title').fill(title);
  await getButton(page, 'Save').tap();
}

/** Returns the label of the row that is drawn at the middle of the screen, with its position. */
async function getMiddleRow(page: Page) {
  await waitForAnimations(page);
  return page.evaluate(() => {
    // A group's header may be at one of these positions, or at two.
    const rows = [400, 445, 490].map((y) => document.elementFromPoint(200, y)?.closest('button'));
    const row = rows.find(Boolean);
    if (!row) throw new Error('Expected a row between y = 400 and y = 490');
    return { label: row.ariaLabel, top: row.getBoundingClientRect().top };
  });
}

for (const overdueCount of [3, 200]) {
  test(`the next deadline is on the first screen under ${overdueCount} overdue tasks`, async ({
    page,
  }) => {
    const overdueTasks = Array.from({ length: overdueCount }, (_, index) =>
      createTaskFixture({
        title: 'An overdue task with a title that takes two lines of its row',
        deadlineUtc: getInstantFromNow(-(index + 1) * DAY_MS),
      }),
    );
    await setSafeAreaInsets(page, { top: 47, bottom: 34 });

    await launchApp(page, { tasks: [...overdueTasks, ...DEMO_DATA.tasks] });

    await expect(getTaskRow(page, 'Lab report')).toBeInViewport({ ratio: 1 });
  });
}

test('a long unbroken title leaves the countdown in its row', async ({ page }) => {
  const task = createTaskFixture({
    title: 'W'.repeat(120),
    deadlineUtc: getInstantFromNow(-DAY_MS),
  });

  await launchApp(page, { tasks: [task] });

  await expect(page.getByText('Overdue 1d')).toBeInViewport({ ratio: 1 });
});

test('a saved task is scrolled into view', async ({ page }) => {
  await launchApp(page, DEMO_DATA);

  await addTask(page, 'Poster due April 20');

  await expect(getTaskRow(page, 'Poster')).toBeInViewport({ ratio: 1 });
});

test('a saved task is scrolled into view among 5,000, with few rows mounted', async ({ page }) => {
  await launchApp(page, { tasks: generateTasks({ taskCount: 5000, seed: 1, nowMs: NOW_MS }) });

  await addTask(page, 'Poster due April 20');

  await expect(getTaskRow(page, 'Poster')).toBeInViewport({ ratio: 1 });
  expect(await page.getByRole('checkbox').count()).toBeLessThan(40);
});

test('a list mounts more rows ahead once it has been scrolled', async ({ page }) => {
  await launchApp(page, DEMO_DATA);
  await waitForAnimations(page);
  const initialRowCount = await page.getByRole('checkbox').count();

  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 1);

  await expect.poll(() => page.getByRole('checkbox').count()).toBeGreaterThan(initialRowCount + 1);
});

for (const [segment, otherSegment] of [
  ['Open', 'Done'],
  ['Done', 'Open'],
] as const) {
  test(`${segment} keeps its scroll position`, async ({ page }) => {
    await launchApp(page, { tasks: generateTasks({ taskCount: 1000, seed: 1, nowMs: NOW_MS }) });
    await getTab(page, segment).tap();
    const initialRow = await getMiddleRow(page);
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 600);
    const scrolledRow = await getMiddleRow(page);
    expect(scrolledRow).not.toEqual(initialRow);

    await getTab(page, otherSegment).tap();
    await getTab(page, segment).tap();

    expect(await getMiddleRow(page)).toEqual(scrolledRow);
  });
}
