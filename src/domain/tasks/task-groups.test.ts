import { groupDoneTasks, groupOpenTasks } from './task-groups';
import { createTaskFixture, NEW_YORK_REGION, NOW_MS } from '../../../test/support/fixtures';

const CONTEXT = { nowMs: NOW_MS, region: NEW_YORK_REGION };

/** Returns a task that is due and completed at `wallClock`, in New York's standard time. */
function createTaskAt(wallClock: string) {
  const instantUtc = new Date(`${wallClock}-05:00`).toISOString();
  return createTaskFixture({ deadlineUtc: instantUtc, completedAt: instantUtc });
}

it.each([
  {
    groupTasks: groupOpenTasks,
    expectedGroups: {
      Overdue: ['2026-12-01T09:00', '2027-01-12T14:20'],
      Today: ['2027-01-12T14:21', '2027-01-12T23:59'],
      Tomorrow: ['2027-01-13T00:00', '2027-01-13T23:59'],
      'Next 7 days': ['2027-01-14T00:00', '2027-01-19T23:59'],
      'Later in January': ['2027-01-20T00:00', '2027-01-31T23:59'],
      February: ['2027-02-01T00:00'],
      'January 2028': ['2028-01-05T09:00'],
    },
  },
  {
    groupTasks: groupDoneTasks,
    expectedGroups: {
      Today: ['2027-01-12T14:00', '2027-01-12T00:00'],
      Yesterday: ['2027-01-11T23:59', '2027-01-11T00:00'],
      'Earlier in January': ['2027-01-10T23:59', '2027-01-01T00:00'],
      'December 2026': ['2026-12-31T23:59'],
    },
  },
])('$groupTasks.name splits at boundaries in the device zone', ({ groupTasks, expectedGroups }) => {
  const expectedItems = Object.entries(expectedGroups).flatMap(([label, wallClocks]) => [
    label,
    ...wallClocks.map(createTaskAt),
  ]);
  const tasks = expectedItems.filter((item) => typeof item !== 'string');

  expect(groupTasks(tasks, CONTEXT)).toEqual(expectedItems);
});

it('groupOpenTasks ends a 23-hour day at its midnight', () => {
  const task = createTaskFixture({ deadlineUtc: '2027-03-15T04:00:00.000Z' });
  const nowMs = Date.parse('2027-03-14T05:30:00.000Z');

  expect(groupOpenTasks([task], { ...CONTEXT, nowMs })).toEqual(['Tomorrow', task]);
});
