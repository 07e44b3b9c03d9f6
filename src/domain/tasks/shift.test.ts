import { shiftDeadline, shiftToDate } from './shift';
import { DAY_MS, HOUR_MS, MINUTE_MS, WEEK_MS } from '../time/instant';

const NEW_YORK = 'America/New_York';
const getInstant = (time: string) => `2027-${time}:00.000Z`;

it.each([
  ['+15m moves the instant across a gap', '03-14T06:50', 15 * MINUTE_MS, '03-14T07:05'],
  ['-15m moves the instant across a gap', '03-14T07:05', -15 * MINUTE_MS, '03-14T06:50'],
  ['+1h enters a repeated hour', '11-07T05:30', HOUR_MS, '11-07T06:30'],
  ['-1h leaves a repeated hour', '11-07T06:30', -HOUR_MS, '11-07T05:30'],
  ['+1d keeps 17:00 across a transition', '03-13T22:00', DAY_MS, '03-14T21:00'],
  ['-1d keeps 17:00 across a transition', '03-14T21:00', -DAY_MS, '03-13T22:00'],
  ['+1w keeps 17:00 across a transition', '11-03T21:00', WEEK_MS, '11-10T22:00'],
  ['-1w keeps 17:00 across a transition', '11-10T22:00', -WEEK_MS, '11-03T21:00'],
  ['+1d into a gap takes the next valid minute', '03-13T07:30', DAY_MS, '03-14T07:00'],
  ['-1d into a repeated hour takes its first occurrence', '11-08T06:30', -DAY_MS, '11-07T05:30'],
])('%s in the zone of the task', (_title, time, shiftMs, expectedTime) => {
  const deadline = { deadlineUtc: getInstant(time), timeZone: NEW_YORK };

  expect(shiftDeadline(deadline, shiftMs, 'Asia/Tokyo')).toBe(getInstant(expectedTime));
});

it('shiftDeadline moves a task with an unknown zone in device time', () => {
  const deadline = { deadlineUtc: getInstant('03-13T22:00'), timeZone: 'Mars/Olympus_Mons' };

  expect(shiftDeadline(deadline, DAY_MS, NEW_YORK)).toBe(getInstant('03-14T21:00'));
});

it.each([
  ['01-12T14:00', NEW_YORK, '01-13T14:00'],
  ['01-03T04:59', NEW_YORK, '01-14T04:59'],
  ['01-11T00:00', 'Asia/Tokyo', '01-14T00:00'],
])('shiftToDate moves %sZ in %s to 13 January on the device', (time, timeZone, expected) => {
  const deadline = { deadlineUtc: getInstant(time), timeZone };

  expect(shiftToDate(deadline, '2027-01-13', NEW_YORK)).toBe(getInstant(expected));
});
