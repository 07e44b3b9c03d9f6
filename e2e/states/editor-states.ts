import type { Page } from '@playwright/test';

import { DEMO_DATA, LONGEST_TITLE, type ScreenState } from './screen-state';
import {
  createTaskFixture,
  createTombstoneFixture,
  getInstantFromNow,
} from '../../test/support/fixtures';
import { getButton, getInput } from '../support/locators';
import { pushFromOtherDevice } from '../support/other-device';
import { tapInSheet } from '../support/sheet';

const NEW_TASK = { ...DEMO_DATA, path: '/editor' };
const SAVED_TASK = { ...DEMO_DATA, path: '/editor?taskId=deck' };
const FULL_TASK = {
  path: '/editor?taskId=full',
  tasks: [
    createTaskFixture({
      id: 'full',
      reminderOffsetsMinutes: [1440, 360, 120, 30, 0],
      details: Array.from({ length: 20 }, (_, index) => ({
        label: `Chapter ${index + 1}`,
        value: `Pages ${index * 12 + 1} to ${index * 12 + 12}`,
      })),
    }),
  ],
};

async function applyTypedDeadline(page: Page, title: string): Promise<void> {
  await getInput(page, 'Title').fill(title);
  await getButton(page, /use as deadline$/).tap();
}

async function searchZones(page: Page, query: string): Promise<void> {
  await getButton(page, /^Time zone/).tap();
  await page.getByRole('searchbox').fill(query);
}

export const EDITOR_STATES: readonly ScreenState[] = [
  {
    name: 'editor-edit',
    ...SAVED_TASK,
    expectedText: 'Edit deadline',
    isCapturedAtEverySize: true,
  },
  { name: 'editor-new', ...NEW_TASK, expectedText: 'New deadline', isCapturedAtEverySize: true },
  { name: 'editor-done-task', ...DEMO_DATA, path: '/editor?taskId=essay', expectedText: 'Reopen' },
  {
    name: 'editor-typed-deadline',
    ...NEW_TASK,
    runSteps: (page) => getInput(page, 'Title').fill('Grant report fri 5pm Berlin'),
    expectedText: 'Fri 15 Jan, 17:00 Berlin',
  },
  {
    name: 'editor-date-and-time',
    ...SAVED_TASK,
    runSteps: (page) => getButton(page, /^Date/).tap(),
    expectedText: 'Set deadline',
    isCapturedAtEverySize: true,
  },
  {
    name: 'editor-month-and-year',
    ...SAVED_TASK,
    async runSteps(page) {
      await getButton(page, /^Date/).tap();
      await tapInSheet(getButton(page, /choose month and year$/));
    },
    expectedText: 'September',
  },
  {
    name: 'editor-title-missing',
    ...NEW_TASK,
    runSteps: (page) => getButton(page, 'Save').tap(),
    expectedText: 'Enter a title.',
  },
  {
    name: 'editor-title-too-long',
    ...NEW_TASK,
    runSteps: (page) => getInput(page, 'Title').fill(`${LONGEST_TITLE} Then rest`),
    expectedText: /^Shorten the title/,
  },
  {
    name: 'editor-notes-too-long',
    ...SAVED_TASK,
    runSteps: (page) =>
      getInput(page, 'Notes').fill('Check every figure against the source. '.repeat(130)),
    expectedText: /^Shorten the notes/,
  },
  {
    name: 'editor-detail-too-long',
    ...SAVED_TASK,
    async runSteps(page) {
      await getInput(page, 'Detail 1 label').fill(
        'Purchase order number as printed on the second page of the contract',
      );
      await getInput(page, 'Detail 2 value').fill('PDF/X-4 with 3 mm bleed. '.repeat(21));
      await getButton(page, 'Save').tap();
    },
    expectedText: /^Shorten the value/,
  },
  {
    name: 'editor-dst-notice',
    ...NEW_TASK,
    runSteps: (page) => applyTypedDeadline(page, 'Server migration mar 14 2:30am'),
    expectedText: /^Clocks skip 02:30/,
  },
  {
    name: 'editor-past-dialog',
    ...NEW_TASK,
    async runSteps(page) {
      await applyTypedDeadline(page, 'Expense claim 8 January 2027');
      await getButton(page, 'Save').tap();
    },
    expectedText: 'This deadline has passed',
  },
  {
    name: 'editor-unused-suggestion-dialog',
    ...NEW_TASK,
    async runSteps(page) {
      await getInput(page, 'Title').fill('Grant report fri 5pm Berlin');
      await getButton(page, 'Save').tap();
    },
    expectedText: 'Which deadline?',
  },
  {
    name: 'editor-discard-dialog',
    ...NEW_TASK,
    async runSteps(page) {
      await getInput(page, 'Title').fill('Grant report');
      await getButton(page, 'Cancel').tap();
    },
    expectedText: 'Discard changes?',
    isCapturedAtEverySize: true,
  },
  {
    name: 'editor-delete-dialog',
    ...SAVED_TASK,
    runSteps: (page) => getButton(page, 'Delete').tap(),
    expectedText: 'Delete this deadline?',
  },
  {
    name: 'editor-five-reminders',
    ...FULL_TASK,
    runSteps: (page) => getButton(page, 'Custom reminder').tap(),
    expectedText: /^A task can have 5/,
  },
  {
    name: 'editor-passed-reminder',
    path: '/editor?taskId=soon',
    tasks: [createTaskFixture({ id: 'soon', reminderOffsetsMinutes: [10_080, 120] })],
    expectedText: /already passed/,
  },
  {
    name: 'editor-custom-reminder',
    ...SAVED_TASK,
    runSteps: (page) => getButton(page, 'Custom reminder').tap(),
    expectedText: /^You’ll be reminded/,
  },
  {
    name: 'editor-twenty-details',
    ...FULL_TASK,
    runSteps: (page) => getButton(page, 'Delete').scrollIntoViewIfNeeded(),
    expectedText: /^A task can have 20/,
  },
  {
    name: 'editor-deleted-elsewhere',
    ...SAVED_TASK,
    runSteps: (page) => pushFromOtherDevice(page, [createTombstoneFixture('deck')]),
    expectedText: /deleted on another device/,
  },
  {
    name: 'time-zone',
    ...SAVED_TASK,
    runSteps: (page) => searchZones(page, ''),
    expectedText: 'Suggested',
    isCapturedAtEverySize: true,
  },
  {
    name: 'time-zone-results',
    ...SAVED_TASK,
    runSteps: (page) => searchZones(page, 'cst'),
    expectedText: 'Chicago',
  },
  {
    name: 'time-zone-no-match',
    ...SAVED_TASK,
    runSteps: (page) => searchZones(page, 'Atlantis'),
    expectedText: 'No time zone found',
  },
];
