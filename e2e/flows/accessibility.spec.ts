import { expect, type Page } from '@playwright/test';

import { MIN_TOUCH_TARGET } from '@/theme/metrics';

import { enterState, SCREEN_STATES } from '../states/all-states';
import { DEMO_DATA, LONGEST_TITLE } from '../states/screen-state';
import { listSeriousViolations } from '../support/axe';
import { launchApp } from '../support/launch-app';
import { getTaskRow } from '../support/locators';
import { enlargeText } from '../support/phone-emulation';
import { test } from '../support/test';

/** A switch is left out because its whole row is its target, and a link because it is inline text. */
function listSmallTargets(page: Page) {
  return page
    .locator(
      'button, input:not([role=switch]), textarea, select, [role=tab], [role=radio], [role=checkbox], [role=slider]',
    )
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter((control) => !control.closest('[aria-hidden=true]'))
          .filter((control) => control.offsetWidth < minSize || control.offsetHeight < minSize)
          .map((control) => `target-size: ${control.ariaLabel}`),
      MIN_TOUCH_TARGET,
    );
}

for (const state of SCREEN_STATES.filter(({ isMidGesture }) => !isMidGesture)) {
  test(`${state.name} has no serious violation`, async ({ page }) => {
    await enterState(page, state);

    expect([...(await listSeriousViolations(page)), ...(await listSmallTargets(page))]).toEqual([]);
  });
}

for (const path of ['/', '/focus']) {
  test(`200% text keeps the deadline and countdown in view at ${path}`, async ({ page }) => {
    await enlargeText(page, 2);
    const tasks = DEMO_DATA.tasks
      .filter(({ id }) => id === 'deck')
      .map((task) => ({ ...task, title: LONGEST_TITLE }));

    await launchApp(page, { path, tasks, options: { fontScale: 2 } });

    await expect(page.getByText('Thu 17:00 · 23:00 Berlin')).toBeInViewport({ ratio: 1 });
    await expect(page.getByText('2d 2h')).toBeInViewport({ ratio: 1 });
  });
}

for (const [reducedMotion, isAnimationExpected] of [
  ['no-preference', true],
  ['reduce', false],
] as const) {
  test(`bars ${isAnimationExpected ? 'grow' : 'do not grow'} with motion set to ${reducedMotion}`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await launchApp(page, DEMO_DATA);

    const isAnimated = await getTaskRow(page, 'Visa application').evaluate((row) =>
      [...row.querySelectorAll('*')].some(
        (element) => getComputedStyle(element).animationName !== 'none',
      ),
    );

    expect(isAnimated).toBe(isAnimationExpected);
  });
}
