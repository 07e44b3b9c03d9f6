import { findBusiestDay, groupDoneTasks, groupOpenTasks, type TaskGroup } from './task-groups';
import { createTaskFixture, NEW_YORK_REGION, NOW_MS } from '../../../test/support/fixtures';

const FORMAT_CONTEXT = { nowMs: NOW_MS, region: NEW_YORK_REGION };

/** Returns a task that is titled, due and completed at `time`, by default in New York's winter. */
function createTaskAt(time: string) {
  const instantUtc = new Date(time.length > 16 ? time : `${time}-05:00`).toISOString();
  return createTaskFixture({ title: time, deadlineUtc: instantUtc, completedAt: instantUtc });
}

function listGroupEntries(groups: TaskGroup[]) {
  return groups.map(({ title, tasks }) => [title, tasks.map((task) => task.title)]);
}

it.each([
  {
    groupTasks: groupOpenTasks,
    expectedGroups: {
      Overdue: ['2026-12-01T09:00', '2027-01-12T14:20'],
      Today: ['2027-01-12T14:21', '2027-01-12T23:59'],
      Tomorrow: ['2027-01-13T00:00', '2027-01-13T23:59'],
      Thursday: ['2027-01-14T00:00', '2027-01-14T23:59'],
      Monday: ['2027-01-18T23:59'],
      'Later in January': ['2027-01-19T00:00', '2027-01-31T23:59'],
      February: ['2027-02-01T00:00'],
      'January 2028': ['2028-01-05T09:00'],
    },
  },
  {
    groupTasks: groupDoneTasks,
    expectedGroups: {
      Today: ['2027-01-13T09:00', '2027-01-12T14:00', '2027-01-12T00:00'],
      Yesterday: ['2027-01-11T23:59', '2027-01-11T00:00'],
      'Earlier in January': ['2027-01-10T23:59', '2027-01-01T00:00'],
      'December 2026': ['2026-12-31T23:59'],
    },
  },
])('$groupTasks.name splits at boundaries in the device zone', ({ groupTasks, expectedGroups }) => {
  const tasks = Object.values(expectedGroups).flat().map(createTaskAt);

  expect(listGroupEntries(groupTasks(tasks, FORMAT_CONTEXT))).toEqual(
    Object.entries(expectedGroups),
  );
});

it('groupOpenTasks gives each day its date', () => {
  const tasks = ['2027-01-12T22:00', '2027-01-14T09:00', '2027-02-01T09:00'].map(createTaskAt);

  const subtitles = groupOpenTasks(tasks, FORMAT_CONTEXT).map(({ subtitle }) => subtitle);

  expect(subtitles).toEqual(['Tue 12 Jan', '14 Jan', undefined]);
});

it.each([
  ['2027-01-12T23:59-05:00', ['Tomorrow', 'Later in January']],
  ['2027-01-13T00:00-05:00', ['Today', 'Tuesday']],
])('groupOpenTasks at %s gives the groups %j', (now, expectedTitles) => {
  const tasks = ['2027-01-13T09:00', '2027-01-19T09:00'].map(createTaskAt);

  const groups = groupOpenTasks(tasks, { ...FORMAT_CONTEXT, nowMs: Date.parse(now) });

  expect(groups.map(({ title }) => title)).toEqual(expectedTitles);
});

it.each([
  ['23-hour', '2027-03-14T00:30-05:00', '2027-03-14T23:59-04:00', '2027-03-15T00:00-04:00'],
  ['25-hour', '2027-11-07T00:30-04:00', '2027-11-07T23:59-05:00', '2027-11-08T00:00-05:00'],
])('groupOpenTasks ends a %s day at its midnight', (_length, now, lastMinute, midnight) => {
  const tasks = [lastMinute, midnight].map(createTaskAt);

  const groups = groupOpenTasks(tasks, { ...FORMAT_CONTEXT, nowMs: Date.parse(now) });

  expect(listGroupEntries(groups)).toEqual([
    ['Today', [lastMinute]],
    ['Tomorrow', [midnight]],
  ]);
});

it('findBusiestDay returns the earliest of the days with the most deadlines', () => {
  const times = ['02T23:59', '03T00:00', '03T23:59', '09T09:00', '09T10:00'];
  const tasks = times.map((time) => createTaskAt(`2027-02-${time}`));

  expect(findBusiestDay(tasks, NEW_YORK_REGION.timeZone)).toEqual({
    date: '2027-02-03',
    tasks: tasks.slice(1, 3),
  });
});
