import { formatUtcOffset, getZoneName, listZoneAliases } from './zone-ids';

it.each([
  ['America/Argentina/Buenos_Aires', 'Buenos Aires'],
  ['Asia/Calcutta', 'Kolkata'],
  ['Etc/GMT+12', 'AoE'],
  ['Etc/GMT-9', 'UTC+9'],
  ['Etc/GMT+5', 'UTC−5'],
  ['Etc/UTC', 'UTC'],
  ['GMT', 'UTC'],
])('getZoneName shows %s as "%s"', (timeZone, expectedName) => {
  expect(getZoneName(timeZone)).toBe(expectedName);
});

it.each([
  [345, 'UTC+5:45'],
  [-210, 'UTC−3:30'],
])('formatUtcOffset writes %d as "%s"', (offsetMinutes, expectedText) => {
  expect(formatUtcOffset(offsetMinutes)).toBe(expectedText);
});

it.each(['Europe/Kyiv', 'Europe/Kiev'])('listZoneAliases returns both ids for %s', (timeZone) => {
  expect(listZoneAliases(timeZone)).toEqual(['Europe/Kyiv', 'Europe/Kiev']);
});
