import type { Page } from '@playwright/test';

import type { Task } from '@/domain/types';

import { DEMO_DATA, LONGEST_TITLE, type ScreenState } from './screen-state';
import { addSampleConflict } from '../../dev/sample-data/sample-task';
import { createTaskFixture, createTombstoneFixture, WEEKLY } from '../../test/support/fixtures';
import type { AppLaunch } from '../support/launch-app';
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

const LAB_REPORT = createTaskFixture({
  id: 'lab',
  title: 'Lab report',
  notes:
    '- [x] Plot the calibration curve\n- [x] Error analysis\n- [ ] Write the discussion\n- [ ] Check the references\nTen pages at most.',
  details: [
    { label: 'Upload', value: 'https://example.org/labs/4' },
    { label: 'Group code', value: 'B-2041' },
    {
      label: 'Room for the printed copy',
      value: 'Science building, second floor, the box beside room 214',
    },
  ],
});
const CONFLICT_WRITTEN_AT_MS = Date.parse('2027-01-11T23:04:00Z');

function openTask(task: Task): AppLaunch {
  return { path: `/editor?taskId=${task.id}`, tasks: [task] };
}

function openProblemSet(endDate: string | null): AppLaunch {
  return openTask(
    createTaskFixture({
      title: 'Problem set',
      deadlineUtc: '2027-01-15T04:59:00.000Z',
      repeatSchedule: { ...WEEKLY, endDate },
    }),
  );
}

function typeTitle(page: Page, title: string): Promise<void> {
  return getInput(page, 'Title').fill(title);
}

function scrollToEnd(page: Page): Promise<void> {
  return getButton(page, 'Delete').evaluate((button) => button.scrollIntoView());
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
    runSteps: (page) => typeTitle(page, 'Grant report fri 5pm Berlin'),
    expectedText: 'Fri 11:00 your time',
    isCapturedAtEverySize: true,
  },
  {
    name: 'editor-offered-deadline',
    ...NEW_TASK,
    runSteps: (page) => typeTitle(page, 'Call next Saturday'),
    expectedText: 'Which?',
  },
  {
    name: 'editor-offered-deadline-chosen',
    ...NEW_TASK,
    async runSteps(page) {
      await typeTitle(page, 'Bid fri 5pm CST');
      await page.getByRole('radio', { name: 'Shanghai' }).tap();
    },
    expectedText: 'Fri 04:00 your time',
  },
  {
    name: 'editor-offered-on-saved-task',
    ...openTask(LAB_REPORT),
    runSteps: (page) => typeTitle(page, 'Lab report monday 9am'),
    expectedText: 'Mon 09:00',
  },
  {
    name: 'editor-long-paste',
    ...NEW_TASK,
    runSteps: (page) =>
      typeTitle(
        page,
        'Hello everyone, thank you for the lively discussion in the seminar. Please send me your revised essay, with the bibliography attached, by Friday 5pm.',
      ),
    expectedText: /^The pasted text/,
  },
  {
    name: 'editor-save-without-date',
    ...NEW_TASK,
    async runSteps(page) {
      await typeTitle(page, 'Grant report');
      await getButton(page, 'Save').tap();
    },
    expectedText: 'Choose a day',
  },
  {
    name: 'editor-repeat',
    ...openProblemSet(null),
    runSteps: (page) => getButton(page, /^Repeat/).tap(),
    expectedText: 'Every 3 months',
  },
  {
    name: 'editor-repeat-with-last-date',
    ...openProblemSet('2027-04-29'),
    expectedText: 'Thu 29 Apr',
    isCapturedAtEverySize: true,
  },
  {
    name: 'editor-last-date',
    ...openProblemSet(null),
    runSteps: (page) => getButton(page, /^Last date/).tap(),
    expectedText: 'Set last date',
  },
  {
    name: 'editor-skip-or-stop',
    ...openProblemSet(null),
    runSteps: (page) => getButton(page, 'Delete').tap(),
    expectedText: 'Skip this one',
  },
  {
    name: 'editor-steps',
    ...openTask(LAB_REPORT),
    runSteps: (page) => getButton(page, 'Add step').tap(),
    expectedText: 'Add step',
  },
  {
    name: 'editor-detail-inputs',
    ...openTask(LAB_REPORT),
    async runSteps(page) {
      await getButton(page, /^Upload/).tap();
      await scrollToEnd(page);
    },
    expectedText: 'B-2041',
  },
  {
    name: 'editor-notes-conflict',
    ...openTask(
      addSampleConflict(
        LAB_REPORT,
        { notes: 'Ask whether the appendix counts.' },
        CONFLICT_WRITTEN_AT_MS,
      ),
    ),
    runSteps: (page) =>
      getButton(page, 'Add to notes').evaluate((button) =>
        button.scrollIntoView({ block: 'center' }),
      ),
    expectedText: 'Add to notes',
    isCapturedAtEverySize: true,
  },
  {
    name: 'editor-details-conflict',
    ...openTask(
      addSampleConflict(
        LAB_REPORT,
        {
          details: [
            { label: 'Office', value: 'office@example.org' },
            { label: 'Group code', value: 'B-2047' },
          ],
        },
        CONFLICT_WRITTEN_AT_MS,
      ),
    ),
    runSteps: scrollToEnd,
    expectedText: 'Add to details',
  },
  {
    name: 'editor-time',
    ...SAVED_TASK,
    runSteps: (page) => getButton(page, /^Time,/).tap(),
    expectedText: 'Time in Berlin',
    isCapturedAtEverySize: true,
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
    async runSteps(page) {
      await getInput(page, 'Notes').fill('Check every figure against the source. '.repeat(130));
      await getButton(page, 'Save').tap();
    },
    expectedText: /^Shorten the notes/,
  },
  {
    name: 'editor-detail-too-long',
    ...NEW_TASK,
    async runSteps(page) {
      await typeTitle(page, 'Poster');
      await getButton(page, 'Add detail').tap();
      await getInput(page, 'Detail 1 label').fill('Format');
      await getInput(page, 'Detail 1 value').fill('PDF/X-4 with 3 mm bleed. '.repeat(21));
      await getButton(page, 'Save').tap();
    },
    expectedText: /^Shorten the value/,
  },
  {
    name: 'editor-dst-notice',
    ...NEW_TASK,
    runSteps: (page) => typeTitle(page, 'Server migration mar 14 2:30am'),
    expectedText: /^Clocks skip 02:30/,
  },
  {
    name: 'editor-past-dialog',
    ...NEW_TASK,
    async runSteps(page) {
      await typeTitle(page, 'Expense claim 8 January 2027');
      await getButton(page, 'Save').tap();
    },
    expectedText: 'This deadline has passed',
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
