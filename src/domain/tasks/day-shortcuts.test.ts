import { getDefaultWallClock, listDayShortcuts } from './day-shortcuts';
import { NOW_MS } from '../../../test/support/fixtures';

it.each([
  ['America/New_York', '2027-01-13T17:00'],
  ['Asia/Tokyo', '2027-01-14T17:00'],
])('getDefaultWallClock returns tomorrow 17:00 in %s', (timeZone, expectedWallClock) => {
  expect(getDefaultWallClock(NOW_MS, timeZone)).toBe(expectedWallClock);
});

it.each([
  ['14:21', '14:21'],
  ['14:20', '23:59'],
])('at 14:20 with %s chosen, Today is at %s and other days keep the time', (time, expectedTime) => {
  expect(listDayShortcuts(time, 'America/New_York', NOW_MS)).toEqual([
    { label: 'Today', wallClock: `2027-01-12T${expectedTime}` },
    { label: 'Tomorrow', wallClock: `2027-01-13T${time}` },
    { label: 'Friday', wallClock: `2027-01-15T${time}` },
    { label: 'In a week', wallClock: `2027-01-19T${time}` },
  ]);
});

it.each([
  ['2027-01-14', 'Monday', '2027-01-18T17:00'],
  ['2027-01-15', 'Monday', '2027-01-18T17:00'],
  ['2027-01-16', 'Friday', '2027-01-22T17:00'],
])('on %s the weekday shortcut is %s', (today, label, wallClock) => {
  expect(listDayShortcuts('17:00', 'UTC', Date.parse(today))).toContainEqual({ label, wallClock });
});
