import { listRulerDots } from './ruler-dots';
import {
  createTaskFixture,
  getInstantFromNow,
  NEW_YORK_REGION,
  NOW_MS,
} from '../../../test/support/fixtures';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/instant';

const MONTH_MS = 30 * DAY_MS;

function listDots(deadlines: string[], scaleMs = MONTH_MS, nowMs = NOW_MS) {
  const tasks = deadlines.map((deadline) =>
    createTaskFixture({ deadlineUtc: new Date(deadline).toISOString() }),
  );
  return listRulerDots(tasks, scaleMs, { nowMs, region: NEW_YORK_REGION });
}

function listColumnIndices(...args: Parameters<typeof listDots>) {
  return listDots(...args).map(({ columnIndex }) => columnIndex);
}

it('stacks the tasks of one day, each in the colour of its own state', () => {
  expect(listDots(['2027-01-13T09:00-05:00', '2027-01-13T17:00-05:00'])).toEqual([
    { columnIndex: 1, stackIndex: 0, urgency: 'urgent', hasMore: false },
    { columnIndex: 1, stackIndex: 1, urgency: 'near', hasMore: false },
  ]);
});

it.each([
  [3, [false, false, false]],
  [8, [false, false, true]],
])('marks the top dot of %d tasks on one day as %j', (taskCount, expectedFlags) => {
  const dots = listDots(Array(taskCount).fill('2027-01-14T17:00-05:00'));

  expect(dots.map(({ hasMore }) => hasMore)).toEqual(expectedFlags);
});

it('has dots only for tasks that are ahead and on the scale', () => {
  const offsetsMs = [-HOUR_MS, 0, MINUTE_MS, MONTH_MS, MONTH_MS + MINUTE_MS];

  expect(listColumnIndices(offsetsMs.map(getInstantFromNow))).toEqual([0, 30]);
});

it.each([
  ['2027-01-12T23:59-05:00', [1, 2]],
  ['2027-01-13T00:00-05:00', [0, 1]],
])('at %s, splits days at midnight into the columns %j', (now, expectedIndices) => {
  const deadlines = ['2027-01-13T23:59-05:00', '2027-01-14T00:00-05:00'];

  expect(listColumnIndices(deadlines, MONTH_MS, Date.parse(now))).toEqual(expectedIndices);
});

it.each([
  ['23-hour', '2027-03-13T12:00-05:00', ['2027-03-14T23:59-04:00', '2027-03-15T00:00-04:00']],
  ['25-hour', '2027-11-06T12:00-04:00', ['2027-11-07T23:59-05:00', '2027-11-08T00:00-05:00']],
])('ends the column of a %s day at its midnight', (_length, now, deadlines) => {
  expect(listColumnIndices(deadlines, MONTH_MS, Date.parse(now))).toEqual([1, 2]);
});

it('stacks by thirtieths of a shorter scale', () => {
  const deadlines = [1, 48, 49, 1440, 1441].map((minutes) =>
    getInstantFromNow(minutes * MINUTE_MS),
  );

  expect(listColumnIndices(deadlines, DAY_MS)).toEqual([0, 0, 1, 29]);
});

it('draws at most 93 dots for 5,000 tasks', () => {
  const deadlines = Array.from({ length: 5000 }, (_, index) =>
    getInstantFromNow(index * 10 * MINUTE_MS),
  );

  expect(listDots(deadlines)).toHaveLength(93);
});
