import type { Page } from '@playwright/test';

import { DAY_MS, HOUR_MS } from '@/domain/time/instant';

import { DEMO_DATA, LONGEST_TITLE, type ScreenState } from './screen-state';
import { createTaskFixture, getInstantFromNow } from '../../test/support/fixtures';
import { getButton, getTab, getTaskRow } from '../support/locators';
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
  {
    name: 'timeline-one-task',
    tasks: [createTaskFixture({ title: 'Grant report' })],
    expectedText: /^Swipe/,
  },
  {
    name: 'timeline-unusual-titles',
    settings: DEMO_DATA.settings,
    tasks: [
      createTaskFixture({ title: LONGEST_TITLE, deadlineUtc: getInstantFromNow(0) }),
      createTaskFixture({
        title: '🎂 Order the cake 🎈',
        deadlineUtc: getInstantFromNow(20 * HOUR_MS),
      }),
      createTaskFixture({ title: 'تسليم التقرير النهائي', timeZone: 'Asia/Dubai' }),
      createTaskFixture({
        title: 'הגשת עבודה (חלק 2)',
        deadlineUtc: getInstantFromNow(12 * DAY_MS),
      }),
      createTaskFixture({
        title: 'Thesis',
        deadlineUtc: getInstantFromNow(400 * DAY_MS),
        timeZone: 'Australia/Sydney',
        notes: 'Bind two copies.',
        reminderOffsetsMinutes: [0],
      }),
    ],
    expectedText: 'Due now',
  },
  {
    name: 'timeline-mid-swipe',
    isMidGesture: true,
    ...DEMO_DATA,
    runSteps: async (page) => (await startTouch(getTaskRow(page, LAB_REPORT))).moveBy(104, 0),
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
    ...DEMO_DATA,
    runSteps: (page) => dragElement(getTaskRow(page, 'Return signed lease'), 110),
    expectedText: 'Tomorrow',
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
  {
    name: 'done',
    ...DEMO_DATA,
    runSteps: (page) => getTab(page, 'Done').tap(),
    expectedText: 'Book venue',
    isCapturedAtEverySize: true,
  },
  {
    name: 'done-empty',
    tasks: [createTaskFixture()],
    runSteps: (page) => getTab(page, 'Done').tap(),
    expectedText: 'Nothing done yet',
  },
  {
    name: 'done-archived',
    ...DEMO_DATA,
    async runSteps(page) {
      await getTab(page, 'Done').tap();
      await getButton(page, 'Show 2 archived').tap();
    },
    expectedText: 'Renew passport',
  },
];
