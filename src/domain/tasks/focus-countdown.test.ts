import { getFocusCountdown, getTimeUsedFraction } from './focus-countdown';
import { createTaskFixture, getInstantFromNow, NOW_MS } from '../../../test/support/fixtures';
import { DAY_MS } from '../time/instant';

it.each([
  ['15:59:59', 'Time left', '1h 1m'],
  ['16:00:01', 'Time left', '59:59'],
  ['16:59:59.900', 'Time left', '00:01'],
  ['17:00:30', 'Time’s up', 'Due now'],
  ['20:30:00', 'Overdue', '3h'],
])('at %s a 17:00 deadline reads "%s", "%s"', (time, heading, digits) => {
  const nowMs = Date.parse(`2027-01-12T${time}Z`);

  expect(getFocusCountdown('2027-01-12T17:00:00.000Z', nowMs)).toEqual({ heading, digits });
});

it.each([
  ['is under way', -1, 3, 0.25],
  ['is overdue', -2, -1, 1],
  ['was created after its deadline', -1, -2, 1],
  ['was created on a clock that runs ahead', 1, 2, 0],
])('getTimeUsedFraction handles a task that %s', (_title, createdDay, deadlineDay, expected) => {
  const task = createTaskFixture({
    createdAt: getInstantFromNow(createdDay * DAY_MS),
    deadlineUtc: getInstantFromNow(deadlineDay * DAY_MS),
  });

  expect(getTimeUsedFraction(task, NOW_MS)).toBe(expected);
});
