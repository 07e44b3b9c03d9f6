import { MAX_DETAIL_COUNT } from '@/domain/limits';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/instant';

import { DEMO_DATA, LONGEST_TITLE, type ScreenState } from './screen-state';
import type { SampleTaskFields } from '../../dev/sample-data/sample-task';
import { createTaskFixture, getInstantFromNow } from '../../test/support/fixtures';
import type { AppLaunch } from '../support/launch-app';
import { getButton } from '../support/locators';

function createDemoLaunch(taskId: string): AppLaunch {
  return { ...DEMO_DATA, path: '/focus', focus: { taskId, startedAt: getInstantFromNow(0) } };
}

function createSingleTaskLaunch(fields: SampleTaskFields): AppLaunch {
  const task = createTaskFixture(fields);
  return { ...createDemoLaunch(task.id), tasks: [...DEMO_DATA.tasks, task] };
}

const LONG_TEXT_LAUNCH = createSingleTaskLaunch({
  title: LONGEST_TITLE,
  notes: 'Check every figure against its sources. '.repeat(125),
  details: Array.from({ length: MAX_DETAIL_COUNT }, (_, index) => ({
    label: `Sample ${index + 1}`,
    value: `B-${2041 + index}`,
  })),
});

export const FOCUS_STATES: readonly ScreenState[] = [
  {
    name: 'focus',
    ...createDemoLaunch('lab'),
    expectedText: 'In focus',
    isCapturedAtEverySize: true,
  },
  { name: 'focus-empty', path: '/focus', expectedText: 'Nothing to focus on' },
  {
    name: 'focus-offer',
    path: '/focus',
    tasks: DEMO_DATA.tasks.slice(1),
    expectedText: 'Nearest deadline',
  },
  {
    name: 'focus-final-hour',
    ...createSingleTaskLaunch({
      title: 'Submit abstract',
      deadlineUtc: getInstantFromNow(35 * MINUTE_MS),
      createdAt: getInstantFromNow(-10 * HOUR_MS),
      notes: 'Trim to 250 words, then paste it into the form.',
      details: [{ label: 'Form', value: 'https://example.org/submit' }],
    }),
    expectedText: /^34:\d\d$/,
  },
  {
    name: 'focus-overdue',
    ...createSingleTaskLaunch({
      title: 'Expense claim',
      deadlineUtc: getInstantFromNow(-3 * HOUR_MS),
      notes: 'Attach the hotel receipt.',
    }),
    expectedText: '100% of time used',
  },
  {
    name: 'focus-steps-done',
    ...createSingleTaskLaunch({
      title: 'Poster',
      notes: '- [x] Draw the figures\n- [x] Order the print at example.org/print',
    }),
    expectedText: /All steps done/,
  },
  { name: 'focus-no-notes', ...createDemoLaunch('report'), expectedText: 'Quarterly report' },
  {
    name: 'focus-long-notes',
    ...LONG_TEXT_LAUNCH,
    expectedText: LONGEST_TITLE,
    isCapturedAtEverySize: true,
  },
  {
    name: 'focus-long-notes-scrolled',
    ...LONG_TEXT_LAUNCH,
    runSteps: (page) => getButton(page, 'Sample 20 B-2060').scrollIntoViewIfNeeded(),
    expectedText: 'Sample 20',
    isCapturedAtEverySize: true,
  },
  {
    name: 'focus-task-picker',
    ...createDemoLaunch('deck'),
    runSteps: (page) => getButton(page, 'Switch task').tap(),
    expectedText: 'Visa application',
  },
];
