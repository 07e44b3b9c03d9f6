/** @jest-environment ./test/support/time-zone-environment.js */
import { addDays, countDaysBetween, getMonthStart, getWeekdayIndex } from './wall-clock';

// A zone behind UTC, with DST, exposes any use of local time.
beforeAll(() => setProcessTimeZone('America/New_York'));

it.each([
  ['2027-03-13', 2, '2027-03-15'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
])('%s plus %d days is %s', (startDate, dayCount, endDate) => {
  expect(addDays(startDate, dayCount)).toBe(endDate);
  expect(countDaysBetween(startDate, endDate)).toBe(dayCount);
});

it.each([
  ['2027-01-31', 1, '2027-02-01'],
  ['2027-12-31', 1, '2028-01-01'],
  ['2027-01-01', -1, '2026-12-01'],
])('getMonthStart(%s, %d) is %s', (date, monthOffset, expectedDate) => {
  expect(getMonthStart(date, monthOffset)).toBe(expectedDate);
});

it('getWeekdayIndex returns 0 for a Sunday', () => {
  expect(getWeekdayIndex('2027-03-14')).toBe(0);
});
