import { describeFreeTime } from './free-time';
import { createTaskFixture, NEW_YORK_REGION, NOW_MS } from '../../../test/support/fixtures';
import { listSeries } from '../repeat/series';
import { DAY_MS } from '../time/instant';

const { timeZone } = NEW_YORK_REGION;

function createRange(startDay: number, endDay: number) {
  return { startMs: NOW_MS + startDay * DAY_MS, endMs: NOW_MS + endDay * DAY_MS };
}

it.each([
  [13, null],
  [14, '2 weeks free'],
  [62, '8 weeks free'],
  [63, '2 months free'],
  [347, '11 months free'],
  [730, '2 years free'],
])('describeFreeTime describes %d days as %p', (dayCount, expectedText) => {
  expect(describeFreeTime(createRange(0, dayCount), [], timeZone)).toBe(expectedText);
});

it('describeFreeTime counts calendar days across a clock change', () => {
  const range = {
    startMs: Date.parse('2027-03-05T23:59-05:00'),
    endMs: Date.parse('2027-03-19T09:00-04:00'),
  };

  expect(describeFreeTime(range, [], timeZone)).toBe('2 weeks free');
});

it.each([
  ['has no last date', null, null],
  ['ends inside the range', '2027-02-04', null],
  ['ends before the range', '2027-01-28', '4 weeks free'],
])(
  'describeFreeTime with a weekly repeat that %s (%p) returns %p',
  (_title, endDate, expectedText) => {
    const task = createTaskFixture({ repeatSchedule: { unit: 'week', interval: 1, endDate } });

    expect(describeFreeTime(createRange(20, 50), listSeries([task]), timeZone)).toBe(expectedText);
  },
);
