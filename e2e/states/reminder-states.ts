import type { Page } from '@playwright/test';

import { DEMO_DATA, type ScreenState } from './screen-state';
import { getButton } from '../support/locators';

const HEADS_UP_ON = { ...DEMO_DATA, path: '/settings' };
const HEADS_UP_OFF = { ...HEADS_UP_ON, settings: { ...DEMO_DATA.settings, headsUpTime: null } };
const SCHEDULING_FAILURE = {
  ...DEMO_DATA,
  options: { notifier: 'failing' },
  runSteps: (page: Page) => page.clock.runFor(10_000),
  expectedText: 'Some reminders couldn’t be scheduled.',
} as const;

function openHeadsUpSheet(page: Page): Promise<void> {
  return getButton(page, /^Morning heads-up/).tap();
}

export const REMINDER_STATES: readonly ScreenState[] = [
  { name: 'settings-heads-up-on', ...HEADS_UP_ON, expectedText: '08:00' },
  { name: 'settings-heads-up-off', ...HEADS_UP_OFF, expectedText: 'Off' },
  {
    name: 'settings-heads-up-sheet-on',
    ...HEADS_UP_ON,
    runSteps: openHeadsUpSheet,
    expectedText: 'Turn off',
    isCapturedAtEverySize: true,
  },
  {
    name: 'settings-heads-up-sheet-off',
    ...HEADS_UP_OFF,
    runSteps: openHeadsUpSheet,
    expectedText: 'Turn on',
  },
  { name: 'timeline-scheduling-failed', ...SCHEDULING_FAILURE },
  { name: 'settings-scheduling-failed', ...SCHEDULING_FAILURE, path: '/settings' },
];
