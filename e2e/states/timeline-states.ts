import type { Page } from '@playwright/test';

import { DONE_STATES } from './done-states';
import { DEMO_DATA, type ScreenState } from './screen-state';
import { SIX_OVERDUE_DATA, TIMELINE_TERM_STATES } from './timeline-term-states';
import { createTaskFixture } from '../../test/support/fixtures';
import { getButton, getInput, getTaskRow } from '../support/locators';
import { tapInSheet } from '../support/sheet';
import { dragElement, longPressElement, startTouch } from '../support/touch';

const LAB_REPORT = 'Lab report';

async function shiftLabReport(page: Page, chipName: RegExp): Promise<void> {
  await dragElement(getTaskRow(page, LAB_REPORT), 110);
  await tapInSheet(getButton(page, chipName));
}

async function searchTasks(page: Page, query: string): Promise<void> {
  await getButton(page, 'Search').tap();
  await page.getByRole('searchbox').fill(query);
}

export const TIMELINE_STATES: readonly ScreenState[] = [
  { name: 'timeline', ...DEMO_DATA, expectedText: LAB_REPORT, isCapturedAtEverySize: true },
  { name: 'timeline-empty', expectedText: 'No deadlines yet', isCapturedAtEverySize: true },
  {
    name: 'timeline-all-done',
    tasks: [createTaskFixture({ status: 'done' })],
    expectedText: 'All done',
  },
  { name: 'timeline-checking-icloud', options: { cloud: 'slow' }, expectedText: 'Checking iCloud' },
  {
    name: 'timeline-saved-task',
    ...DEMO_DATA,
    async runSteps(page) {
      await getButton(page, 'Add deadline').tap();
      await getInput(page, 'Title').fill('Poster due Feb 3');
      await getButton(page, 'Save').tap();
    },
    expectedText: 'Deadline added',
  },
  {
    name: 'timeline-mid-swipe',
    isMidGesture: true,
    ...DEMO_DATA,
    runSteps: async (page) =>
      (await startTouch(getTaskRow(page, 'Brand deck, final files'))).moveBy(104, 0),
    expectedText: 'Postpone',
  },
  {
    name: 'timeline-mid-swipe-left',
    isMidGesture: true,
    ...DEMO_DATA,
    runSteps: async (page) => (await startTouch(getTaskRow(page, LAB_REPORT))).moveBy(-104, 0),
    expectedText: 'Advance',
  },
  {
    name: 'timeline-shift-sheet',
    ...DEMO_DATA,
    runSteps: (page) => dragElement(getTaskRow(page, LAB_REPORT), 110),
    expectedText: '+15m',
    isCapturedAtEverySize: true,
  },
  {
    name: 'timeline-shift-sheet-overdue',
    ...SIX_OVERDUE_DATA,
    runSteps: (page) => dragElement(getTaskRow(page, 'Expense claim'), 110),
    expectedText: 'From now',
    isCapturedAtEverySize: true,
  },
  {
    name: 'timeline-shift-sheet-other-zone',
    tasks: DEMO_DATA.tasks.filter(({ id }) => id === 'abstract'),
    runSteps: (page) => dragElement(getTaskRow(page, 'Submit abstract'), 110),
    expectedText: 'Your time',
  },
  {
    name: 'timeline-task-menu',
    ...DEMO_DATA,
    runSteps: (page) => longPressElement(getTaskRow(page, LAB_REPORT)),
    expectedText: 'Duplicate',
  },
  {
    name: 'timeline-advance-into-past',
    ...DEMO_DATA,
    runSteps: (page) => shiftLabReport(page, /^Advance 1 day/),
    expectedText: 'Move into the past?',
  },
  {
    name: 'timeline-undo-toast',
    ...DEMO_DATA,
    runSteps: (page) => shiftLabReport(page, /^Postpone 1 hour/),
    expectedText: 'Postponed 1 hour',
    isCapturedAtEverySize: true,
  },
  {
    name: 'timeline-permission-banner',
    ...DEMO_DATA,
    options: { permission: 'denied' },
    expectedText: /^Notifications are off/,
    isCapturedAtEverySize: true,
  },
  {
    name: 'timeline-new-device',
    ...DEMO_DATA,
    syncMetadata: { accountId: 'previous-account' },
    options: { permission: 'undetermined' },
    expectedText: 'iCloud sync is paused.',
  },
  {
    name: 'timeline-search',
    ...DEMO_DATA,
    runSteps: (page) => searchTasks(page, 'photo'),
    expectedText: 'Visa application',
  },
  {
    name: 'timeline-search-no-match',
    ...DEMO_DATA,
    runSteps: (page) => searchTasks(page, 'dentist'),
    expectedText: 'No open tasks match',
  },
  {
    name: 'timeline-failed-write',
    tasks: DEMO_DATA.tasks,
    options: { storage: 'full', cloud: 'none' },
    runSteps: (page) => getButton(page, 'Dismiss hint').tap(),
    expectedText: 'Couldn’t save to this device',
  },
  ...TIMELINE_TERM_STATES,
  ...DONE_STATES,
];
