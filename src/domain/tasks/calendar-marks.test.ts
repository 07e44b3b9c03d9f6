import { getCalendarMarks, listCalendarWeeks } from './calendar-marks';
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

it.each([
  ['2027-01-01', 0, 6, '2026-12-27', '2027-02-06'],
  ['2027-01-01', 1, 5, '2026-12-28', '2027-01-31'],
  ['2027-02-01', 1, 4, '2027-02-01', '2027-02-28'],
  ['2027-02-01', 6, 5, '2027-01-30', '2027-03-05'],
])(
  'listCalendarWeeks covers the month of %s from weekday %d in %d weeks',
  (monthStart, firstWeekday, weekCount, firstDate, lastDate) => {
    const dates = listCalendarWeeks(monthStart, firstWeekday).flat();

    expect([dates.length / 7, dates[0], dates.at(-1)]).toEqual([weekCount, firstDate, lastDate]);
  },
);
