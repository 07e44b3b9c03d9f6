import { formatLongDate, formatTime, formatWallClock, isMonthFirst } from './date-format';
import { NEW_YORK_REGION, NOW_MS } from '../../../test/support/fixtures';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['2027-01-12T09:00', 'en-GB', 'Tue 09:00'],
  ['2027-01-18T17:00', 'en-GB', 'Mon 17:00'],
  ['2027-01-19T17:00', 'en-GB', 'Tue 19 Jan 17:00'],
  ['2027-01-11T17:00', 'en-GB', 'Mon 11 Jan 17:00'],
  ['2028-02-29T17:00', 'en-GB', 'Tue 29 Feb 2028 17:00'],
  ['2027-01-19T17:00', 'en-US', 'Tue Jan 19 17:00'],
  ['2028-02-29T17:00', 'en-US', 'Tue Feb 29, 2028 17:00'],
])('formatWallClock writes %s in %s as "%s"', (wallClock, locale, expectedText) => {
  const formatContext = { nowMs: NOW_MS, region: { ...NEW_YORK_REGION, locale } };

  expect(formatWallClock(wallClock, formatContext)).toBe(expectedText);
});

it.each([
  ['00:05', '12:05\u00a0AM'],
  ['12:00', '12:00\u00a0PM'],
  ['23:59', '11:59\u00a0PM'],
])('formatTime writes %s as "%s" on a 12-hour clock', (time, expectedText) => {
  expect(formatTime(time, { ...NEW_YORK_REGION, uses24HourClock: false })).toBe(expectedText);
});

it.each([
  ['en-GB', 'Tuesday 12 January'],
  ['de-DE', 'Tuesday 12 January'],
  ['ar-EG', 'Tuesday 12 January'],
  ['en-US', 'Tuesday, January 12'],
  ['ja-JP', 'Tuesday, January 12'],
])('formatLongDate follows the day and month order of %s', (locale, expectedText) => {
  expect(formatLongDate('2027-01-12', { ...NEW_YORK_REGION, locale })).toBe(expectedText);
});

it('isMonthFirst accepts the single part that Hermes on iOS makes of "1月1日"', () => {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'formatToParts')
    .mockReturnValue([{ type: 'month', value: '1月1日' }]);

  expect(isMonthFirst('zh-CN')).toBe(true);
});
