import { getBarFraction, getBarScaleMs, getScaleTicks } from './bar-scale';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/instant';

it.each([
  [2, 8, 0.25],
  [8, 8, 1],
  [15, 90, 0.5],
  [45, 90, 1],
  [-1, 8, 0],
  [0, 0, 0],
])('a bar of %d days beside one of %d days has length %d', (days, furthestDays, expected) => {
  expect(getBarFraction(days * DAY_MS, getBarScaleMs(furthestDays * DAY_MS))).toBe(expected);
});

it.each([
  [['6h', '12h', '18h'], 20 * HOUR_MS],
  [['3d', '6d', '9d'], 10 * DAY_MS],
  [['1w', '2w', '3w', '4w'], 30 * DAY_MS],
])('getScaleTicks returns the round ticks %j', (expectedLabels, scaleMs) => {
  expect(getScaleTicks(scaleMs).map(({ label }) => label)).toEqual(expectedLabels);
});

it('every scale has two to four ticks', () => {
  const tickCounts = new Set<number>();
  for (let furthestMs = -MINUTE_MS; furthestMs <= 31 * DAY_MS; furthestMs += MINUTE_MS) {
    tickCounts.add(getScaleTicks(getBarScaleMs(furthestMs)).length);
  }

  expect(tickCounts).toEqual(new Set([2, 3, 4]));
});
