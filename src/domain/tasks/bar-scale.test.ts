import {
  formatScale,
  getBarFraction,
  getBarScaleMs,
  getScaleTicks,
  listScalesMs,
} from './bar-scale';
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
  [['6h', '12h', '18h', '24h'], DAY_MS],
  [['2d', '4d', '6d'], 7 * DAY_MS],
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

it.each([
  [30, [30, 7, 1]],
  [7, [7, 1]],
  [3, [3, 1]],
  [1, [1]],
  [0.5, [0.5]],
])('listScalesMs steps from %d days through %j', (defaultDays, expectedDays) => {
  expect(listScalesMs(defaultDays * DAY_MS)).toEqual(expectedDays.map((days) => days * DAY_MS));
});

it.each([
  ['30 days', 30 * DAY_MS],
  ['9 days', 9 * DAY_MS + 4 * HOUR_MS],
  ['24 hours', DAY_MS],
  ['90 min', 90 * MINUTE_MS],
])('formatScale returns "%s"', (expectedText, scaleMs) => {
  expect(formatScale(scaleMs)).toBe(expectedText);
});
