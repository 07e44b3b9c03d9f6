import { compareByDeadline, compareByLatestCompletion, orderByNearest } from './task-order';
import { createTaskFixture, getInstantFromNow, NOW_MS } from '../../../test/support/fixtures';
import { MINUTE_MS } from '../time/instant';

const EARLIER_UTC = getInstantFromNow(0);
const LATER_UTC = getInstantFromNow(MINUTE_MS);

it('compareByDeadline orders by deadline, then createdAt, then id', () => {
  const expectedTasks = [
    createTaskFixture({ id: 'd', deadlineUtc: EARLIER_UTC, createdAt: LATER_UTC }),
    createTaskFixture({ id: 'c', deadlineUtc: LATER_UTC, createdAt: EARLIER_UTC }),
    createTaskFixture({ id: 'a', deadlineUtc: LATER_UTC, createdAt: LATER_UTC }),
    createTaskFixture({ id: 'b', deadlineUtc: LATER_UTC, createdAt: LATER_UTC }),
  ];

  expect([...expectedTasks].reverse().sort(compareByDeadline)).toEqual(expectedTasks);
});

it('compareByLatestCompletion puts the latest completion first', () => {
  const earlierTask = createTaskFixture({ status: 'done', completedAt: EARLIER_UTC });
  const laterTask = createTaskFixture({ status: 'done', completedAt: LATER_UTC });

  expect([earlierTask, laterTask].sort(compareByLatestCompletion)[0]).toBe(laterTask);
});

it.each([
  { minutes: [-3000, -1441, -1440, 60], expected: [-1440, 60, -3000, -1441] },
  { minutes: [-3000, -2000], expected: [-3000, -2000] },
  { minutes: [], expected: [] },
])(
  'orderByNearest orders deadlines $minutes minutes away as $expected',
  ({ minutes, expected }) => {
    const createItem = (count: number) => ({ deadlineUtc: getInstantFromNow(count * MINUTE_MS) });

    expect(orderByNearest(minutes.map(createItem), NOW_MS)).toEqual(expected.map(createItem));
  },
);
