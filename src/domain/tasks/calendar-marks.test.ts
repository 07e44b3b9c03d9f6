import { getCalendarMarks } from './calendar-marks';
import { createTaskFixture, NOW_MS } from '../../../test/support/fixtures';

it('getCalendarMarks marks each local date of the month by its first deadline', () => {
  const tasks = [
    '2026-12-31T23:59-05:00',
    '2027-01-12T09:00-05:00',
    '2027-01-12T17:00-05:00',
    '2027-01-13T00:00-05:00',
    '2027-01-31T23:59-05:00',
    '2027-02-01T00:00-05:00',
  ].map((time) => createTaskFixture({ deadlineUtc: new Date(time).toISOString() }));

  const marks = getCalendarMarks(tasks, '2027-01-01', 'America/New_York', NOW_MS);

  expect(Object.fromEntries(marks)).toEqual({
    '2027-01-12': 'overdue',
    '2027-01-13': 'urgent',
    '2027-01-31': 'calm',
  });
});
