import type { Page } from '@playwright/test';

import { deriveTaskId } from '@/domain/import/import-identity';
import type { Task } from '@/domain/types';

import { LONGEST_TITLE, type ScreenState } from './screen-state';
import {
  createCalendar,
  createCourseCalendar,
  createEvent,
  createLargeCalendar,
  createTodo,
} from '../../test/support/calendar-fixtures';
import { createTaskFixture } from '../../test/support/fixtures';
import { chooseCalendarFile, pasteList } from '../support/import';
import { getButton } from '../support/locators';

const CALL_FOR_PAPERS = [
  'Important dates (all 23:59 AoE)',
  '- Submission site opens: Jan 4',
  '- Abstract: Jan 23',
  '- Full paper: Jan 28',
  '- Author response: March 24–30',
  '- Notification: April 30',
  '- Camera-ready: May 28, 12:00',
  '- Workshop: summer 2027',
];
const UNCERTAIN_LIST = [
  'Poster: next Saturday',
  'Essay: Feb 1',
  'Grant report: Feb 12, 5pm IST',
  'Thesis: Apr 30',
];

const COURSE_CALENDAR = createCalendar(
  createEvent('SUMMARY:Syllabus quiz [PHY 131]', 'DTSTART;VALUE=DATE:20270108'),
  createEvent(
    'SUMMARY:Lab report 1 [PHY 131]',
    'DTSTART;VALUE=DATE:20270121',
    'DESCRIPTION:Submit one PDF.\\n\\nInclude the raw data and your error analysis.',
  ),
  createEvent('SUMMARY:Reading quiz', 'DTSTART:20270107T235900', 'RRULE:FREQ=WEEKLY'),
  createEvent('SUMMARY:Exchange application', 'DTSTART;TZID=Europe/Berlin:20270215T120000'),
  createEvent(`SUMMARY:${LONGEST_TITLE} Then relax.`, 'DTSTART:20270301T220000Z'),
  createEvent('SUMMARY:Midterm', 'DTSTART;TZID=Campus time:20270302T090000'),
  createTodo('SUMMARY:Find a lab partner'),
);

const UPDATED_CALENDAR = createCourseCalendar({
  'Problem set 1': '20270122T220000Z',
  'Essay outline': '20270129T220000Z',
  'Problem set 2': '20270205T220000Z',
  Midterm: '20270304T140000Z',
  'Field trip form': '20270312T220000Z',
  'Final project': '20270430T210000Z',
});

function createImportedTask(title: string, deadlineUtc: string, deleted = false): Task {
  const id = deriveTaskId(title);
  return createTaskFixture({ id, title, deadlineUtc, importedDeadlineUtc: deadlineUtc, deleted });
}

const IMPORTED_TASKS = [
  createImportedTask('Problem set 1', '2027-01-22T22:00:00.000Z'),
  createImportedTask('Essay outline', '2027-01-26T22:00:00.000Z'),
  createImportedTask('Problem set 2', '2027-02-05T22:00:00.000Z'),
  createImportedTask('Midterm', '2027-03-02T14:00:00.000Z'),
  createImportedTask('Field trip form', '2027-03-12T22:00:00.000Z', true),
];

async function editCalendarRow(page: Page, text: string, title: RegExp): Promise<void> {
  await chooseCalendarFile(page, text);
  await getButton(page, title).tap();
}

export const IMPORT_STATES: readonly ScreenState[] = [
  {
    name: 'review-pasted',
    tasks: [
      createTaskFixture({
        title: 'Abstract',
        deadlineUtc: '2027-01-24T11:59:00.000Z',
        timeZone: 'Etc/GMT+12',
      }),
    ],
    runSteps: (page) => pasteList(page, CALL_FOR_PAPERS),
    expectedText: 'Add 4 deadlines',
    isCapturedAtEverySize: true,
  },
  {
    name: 'review-uncertain',
    runSteps: (page) => pasteList(page, UNCERTAIN_LIST),
    expectedText: '4 found',
    isCapturedAtEverySize: true,
  },
  {
    name: 'review-default-time',
    async runSteps(page) {
      await pasteList(page, CALL_FOR_PAPERS);
      await getButton(page, /^If no time is given/).tap();
    },
    expectedText: 'Set time',
  },
  {
    name: 'review-calendar',
    runSteps: (page) => chooseCalendarFile(page, COURSE_CALENDAR),
    expectedText: '6 found',
  },
  {
    name: 'review-moved',
    path: '/settings',
    tasks: IMPORTED_TASKS,
    runSteps: (page) => chooseCalendarFile(page, UPDATED_CALENDAR),
    expectedText: 'Add 1 and update 2',
  },
  {
    name: 'review-all-added',
    path: '/settings',
    tasks: IMPORTED_TASKS,
    runSteps: (page) =>
      chooseCalendarFile(
        page,
        createCourseCalendar({
          'Problem set 1': '20270122T220000Z',
          'Problem set 2': '20270205T220000Z',
        }),
      ),
    expectedText: 'You already have all of these.',
  },
  {
    name: 'review-2000-rows',
    runSteps: (page) => chooseCalendarFile(page, createLargeCalendar(2000)),
    expectedText: 'Add 2,000 deadlines',
  },
  {
    name: 'review-nothing-found',
    runSteps: (page) => chooseCalendarFile(page, createCalendar()),
    expectedText: 'No deadlines found',
  },
  {
    name: 'review-refused-file',
    runSteps: (page) => chooseCalendarFile(page, 'Dear students,'),
    expectedText: 'This isn’t a calendar file',
  },
  {
    name: 'review-row',
    runSteps: (page) => editCalendarRow(page, COURSE_CALENDAR, /^Lab report 1/),
    expectedText: 'Edit deadline',
    isCapturedAtEverySize: true,
  },
  {
    name: 'review-row-uncertain',
    async runSteps(page) {
      await pasteList(page, UNCERTAIN_LIST);
      await getButton(page, /^Grant report/).tap();
    },
    expectedText: 'Edit deadline',
  },
  {
    name: 'review-row-moved',
    path: '/settings',
    tasks: IMPORTED_TASKS,
    runSteps: (page) => editCalendarRow(page, UPDATED_CALENDAR, /^Midterm.*Moved/),
    expectedText: 'Edit deadline',
  },
];
