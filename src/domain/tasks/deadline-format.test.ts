import { formatDeadline } from './deadline-format';
import { NEW_YORK_REGION, NOW_MS } from '../../../test/support/fixtures';

it.each([
  ['01-14T22:00', 'America/Toronto', 'task', 'Thu 17:00'],
  ['01-14T22:00', 'Mars/Olympus_Mons', 'task', 'Thu 17:00'],
  ['01-14T22:00', 'Europe/Berlin', 'device', 'Thu 17:00 · 23:00 Berlin'],
  ['01-14T22:00', 'Europe/Berlin', 'task', 'Thu 23:00 Berlin · 17:00 local'],
  ['01-15T00:00', 'Asia/Tokyo', 'device', 'Thu 19:00 · Fri 09:00 Tokyo'],
  ['01-15T00:00', 'Asia/Tokyo', 'task', 'Fri 09:00 Tokyo · Thu 19:00 local'],
  ['03-13T17:30', 'Asia/Tokyo', 'device', 'Sat 13 Mar 12:30 · Sun 02:30 Tokyo'],
  ['05-16T11:59', 'Etc/GMT+12', 'device', 'Sun 16 May 07:59 · Sat 23:59 AoE'],
  ['01-14T22:00', 'America/Lima', 'device', 'Thu 17:00'],
  ['07-01T21:00', 'America/Lima', 'device', 'Thu 1 Jul 17:00 · 16:00 Lima'],
] as const)('%sZ in %s, %s zone first, reads "%s"', (time, timeZone, zoneDisplay, expectedText) => {
  const deadline = { deadlineUtc: `2027-${time}:00.000Z`, timeZone };
  const displayContext = { nowMs: NOW_MS, region: NEW_YORK_REGION, zoneDisplay };

  expect(formatDeadline(deadline, displayContext)).toBe(expectedText);
});

it('a New York deadline reads in Tokyo time first after travel to Tokyo', () => {
  const deadline = { deadlineUtc: '2027-02-10T22:00:00.000Z', timeZone: 'America/New_York' };
  const region = { ...NEW_YORK_REGION, timeZone: 'Asia/Tokyo' };

  expect(formatDeadline(deadline, { nowMs: NOW_MS, region, zoneDisplay: 'device' })).toBe(
    'Thu 11 Feb 07:00 · Wed 17:00 New\u00a0York',
  );
});
