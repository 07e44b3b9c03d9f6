import { getDefaultTime, listDayShortcuts } from './day-shortcuts';
import { NOW_MS } from '../../../test/support/fixtures';

it.each([
  [null, 'America/New_York', '17:00'],
  ['2027-01-12', 'America/New_York', '17:00'],
  ['2027-01-12', 'Europe/Berlin', '23:59'],
  ['2027-01-11', 'Europe/Berlin', '17:00'],
  ['2027-03-01', 'Etc/GMT+12', '23:59'],
])('at 19:20 UTC, getDefaultTime of %s in %s is %s', (date, timeZone, expectedTime) => {
  expect(getDefaultTime(date, timeZone, NOW_MS)).toBe(expectedTime);
});

it.each([
  ['14:21', '14:21'],
  ['14:20', null],
])('at 14:20 with %s chosen, Today has time %s and other days keep it', (time, expectedTime) => {
  expect(listDayShortcuts(time, 'America/New_York', NOW_MS)).toEqual([
    { label: 'Today', date: '2027-01-12', time: expectedTime },
    { label: 'Tomorrow', date: '2027-01-13', time },
    { label: 'Friday', date: '2027-01-15', time },
    { label: 'In a week', date: '2027-01-19', time },
  ]);
});

it.each([
  ['2027-01-14', 'Monday', '2027-01-18'],
  ['2027-01-15', 'Monday', '2027-01-18'],
  ['2027-01-16', 'Friday', '2027-01-22'],
])('on %s the weekday shortcut is %s', (today, label, date) => {
  expect(listDayShortcuts(null, 'UTC', Date.parse(today))).toContainEqual({
    label,
    date,
    time: null,
  });
});
