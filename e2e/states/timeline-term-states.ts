/** The Timeline with few, many, overdue, distant and crowded deadlines. */
import type { Page } from '@playwright/test';

import { DAY_MS, HOUR_MS } from '@/domain/time/instant';
import type { Task } from '@/domain/types';

import { DEMO_DATA, LONGEST_TITLE, type ScreenState } from './screen-state';
import { generateTasks } from '../../dev/sample-data/generated-tasks';
import { addSampleConflict } from '../../dev/sample-data/sample-task';
import { createTaskFixture, getInstantFromNow, NOW_MS } from '../../test/support/fixtures';
import { getButton, getTaskRow } from '../support/locators';

const { settings } = DEMO_DATA;

function createTasks(hoursByTitle: Readonly<Record<string, number>>): Task[] {
  return Object.entries(hoursByTitle).map(([title, hours]) =>
    createTaskFixture({
      title,
      // The clock starts at 14:20, so this puts each deadline on the hour.
      deadlineUtc: getInstantFromNow(Math.round((hours - 1 / 3) * HOUR_MS)),
      reminderOffsetsMinutes: [0],
    }),
  );
}

const OVERDUE_TASKS = createTasks({
  'Library books': -500,
  'Course survey': -290,
  'Reference letter': -170,
  'Quiz 1': -98,
  'Expense claim': -50,
  'Return signed lease': -3,
});

export const SIX_OVERDUE_DATA = { settings, tasks: [...OVERDUE_TASKS, ...DEMO_DATA.tasks] };

async function zoomRuler(page: Page, tapCount: number): Promise<void> {
  for (let index = 0; index < tapCount; index++) await getButton(page, / in the next /).tap();
}

async function scrollList(page: Page, offsetY: number): Promise<void> {
  await getTaskRow(page, 'Lab report').hover();
  await page.mouse.wheel(0, offsetY);
}

const SIZED_STATES: readonly ScreenState[] = [
  { name: 'timeline-one-task', tasks: createTasks({ 'Grant report': 51 }), expectedText: /^Swipe/ },
  {
    name: 'timeline-three-tasks',
    settings,
    tasks: createTasks({ 'Grant report': 3, 'Essay outline': 51, 'Rent payment': 460 }),
    expectedText: 'Grant report',
  },
  {
    name: 'timeline-200-tasks',
    settings,
    tasks: generateTasks({ taskCount: 1000, seed: 1, nowMs: NOW_MS }),
    expectedText: '200',
  },
  { name: 'timeline-only-overdue', settings, tasks: OVERDUE_TASKS, expectedText: 'Show 4 older' },
  {
    name: 'timeline-only-distant',
    settings,
    tasks: createTasks({ 'Thesis proposal': 1203, 'Tax return': 2235, 'Renew passport': 10_203 }),
    expectedText: 'Thesis proposal',
  },
  {
    name: 'timeline-eight-on-one-day',
    settings,
    tasks: createTasks({
      'Quiz 2': 43,
      'Seminar slides': 44,
      'Lab notebook': 46,
      'Reading response': 48,
      'Travel grant': 51,
      'Peer review': 52,
      'Essay outline': 55,
      'Problem set': 57,
      Midterm: 380,
    }),
    expectedText: '8 due',
  },
];

export const TIMELINE_TERM_STATES: readonly ScreenState[] = [
  ...SIZED_STATES.map((state) => ({ ...state, isCapturedAtEverySize: true })),
  { name: 'timeline-six-overdue', ...SIX_OVERDUE_DATA, expectedText: 'Show 4 older' },
  {
    name: 'timeline-overdue-expanded',
    ...SIX_OVERDUE_DATA,
    runSteps: (page) => getButton(page, 'Show 4 older').tap(),
    expectedText: 'Hide 4 older',
  },
  {
    name: 'timeline-beyond-30-days',
    ...DEMO_DATA,
    runSteps: (page) => scrollList(page, 866),
    expectedText: '4 weeks free',
  },
  {
    name: 'timeline-zoomed',
    settings,
    tasks: createTasks({
      'Grant form': 2,
      Slides: 5,
      Essay: 9,
      'Problem set': 9,
      'Reading response': 19,
      Invoice: 27,
      Thesis: 1600,
    }),
    runSteps: (page) => zoomRuler(page, 2),
    expectedText: '24 hours',
  },
  {
    name: 'timeline-unusual-rows',
    settings,
    tasks: [
      createTaskFixture({ title: LONGEST_TITLE, deadlineUtc: getInstantFromNow(0) }),
      createTaskFixture({
        title: '🎂 Order the cake 🎈',
        deadlineUtc: getInstantFromNow(20 * HOUR_MS),
      }),
      createTaskFixture({ title: 'تسليم التقرير النهائي', timeZone: 'Asia/Dubai' }),
      addSampleConflict(
        createTaskFixture({
          title: 'https://example.org/courses/2027/spring/assignments/0000000000000000000000042',
          timeZone: 'America/Los_Angeles',
          notes: '- [x] Read the brief',
          repeatSchedule: { unit: 'week', interval: 1, endDate: null },
        }),
        { notes: 'Ask whether the appendix counts.' },
        NOW_MS - HOUR_MS,
      ),
      createTaskFixture({
        title: 'הגשת עבודה (חלק 2)',
        deadlineUtc: getInstantFromNow(12 * DAY_MS),
      }),
    ],
    expectedText: 'Due now',
    isCapturedAtEverySize: true,
  },
];
