import type { Page } from '@playwright/test';

import { DAY_MS } from '@/domain/time/instant';

import { DEMO_DATA, type ScreenState } from './screen-state';
import { createTaskFixture, getInstantFromNow } from '../../test/support/fixtures';
import { getButton, getTab } from '../support/locators';

const DELETED_TASKS = Object.entries({
  'Quiz 1': 0,
  'Book the rehearsal room': 6,
  'Old lease': 28,
}).map(([title, ageDays]) => {
  const updatedAt = getInstantFromNow(-ageDays * DAY_MS);
  const deadlineUtc = getInstantFromNow((9 - ageDays) * DAY_MS);
  return createTaskFixture({ title, deadlineUtc, deleted: true, createdAt: updatedAt, updatedAt });
});
const DELETED_DATA = { ...DEMO_DATA, tasks: [...DEMO_DATA.tasks, ...DELETED_TASKS] };

const openDone = (page: Page): Promise<void> => getTab(page, 'Done').tap();

export const DONE_STATES: readonly ScreenState[] = [
  {
    name: 'done',
    ...DELETED_DATA,
    runSteps: openDone,
    expectedText: 'Book venue',
    isCapturedAtEverySize: true,
  },
  { name: 'done-empty', runSteps: openDone, expectedText: 'Nothing done yet' },
  {
    name: 'done-archived',
    ...DEMO_DATA,
    async runSteps(page) {
      await openDone(page);
      await getButton(page, /^Show 2 archived/).tap();
    },
    expectedText: 'Renew passport',
  },
  {
    name: 'done-search-archived',
    ...DEMO_DATA,
    async runSteps(page) {
      await openDone(page);
      await getButton(page, 'Search').tap();
      await page.getByRole('searchbox').fill('passport');
    },
    expectedText: 'Renew passport',
  },
  {
    name: 'done-recently-deleted',
    ...DELETED_DATA,
    path: '/deleted',
    expectedText: 'Quiz 1',
    isCapturedAtEverySize: true,
  },
  { name: 'done-recently-deleted-empty', path: '/deleted', expectedText: 'Nothing deleted' },
  {
    name: 'done-recently-deleted-remove',
    ...DELETED_DATA,
    path: '/deleted',
    runSteps: (page) => getButton(page, 'Remove Quiz 1 for good').tap(),
    expectedText: 'Remove for good?',
  },
];
