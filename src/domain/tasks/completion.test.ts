import { countUnarchivedTasks, formatCompletion, getCompletionMargin } from './completion';
import {
  createTaskFixture,
  getInstantFromNow,
  NEW_YORK_REGION,
  NOW_MS,
} from '../../../test/support/fixtures';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/instant';

/** Returns a task that is due now and was completed `offsetMs` from now. */
function createDoneTask(offsetMs: number) {
  const completedAt = getInstantFromNow(offsetMs);
  return createTaskFixture({ status: 'done', deadlineUtc: getInstantFromNow(0), completedAt });
}

it.each([
  ['2d early', false, -2 * DAY_MS - HOUR_MS],
  ['On time', false, 59 * SECOND_MS],
  ['1m late', true, MINUTE_MS],
])('getCompletionMargin returns "%s"', (label, isLate, offsetMs) => {
  expect(getCompletionMargin(createDoneTask(offsetMs))).toMatchObject({ label, isLate });
});

it.each([
  ['Done 13:20', -HOUR_MS],
  ['Done 14:20', -DAY_MS],
  ['Done Sun 10 Jan', -2 * DAY_MS],
])('formatCompletion returns "%s"', (expectedText, offsetMs) => {
  const formatContext = { nowMs: NOW_MS, region: NEW_YORK_REGION };

  expect(formatCompletion(createDoneTask(offsetMs), formatContext)).toBe(expectedText);
});

it.each([
  [1, 1],
  [30, 2],
  [null, 3],
])('countUnarchivedTasks with a period of %p returns %d', (periodDays, expectedCount) => {
  const tasks = [-HOUR_MS, -29 * DAY_MS, -31 * DAY_MS].map(createDoneTask);

  expect(countUnarchivedTasks(tasks, periodDays, NOW_MS)).toBe(expectedCount);
});
