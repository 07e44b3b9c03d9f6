import { findNextOccurrenceIndex, getOccurrenceUtc, hasOccurrence } from './repeat-rule';
import { getWallClock } from '../time/time-zone';
import type { RepeatRule } from '../types';

function createRule(anchorWallClock: string, changes: Partial<RepeatRule> = {}): RepeatRule {
  const timeZone = 'America/New_York';
  return { anchorWallClock, timeZone, unit: 'week', interval: 1, endDate: null, ...changes };
}

it.each([
  [
    'monthly from 31 January',
    createRule('2027-01-31T17:00', { unit: 'month' }),
    ['2027-02-28T17:00', '2027-03-31T17:00'],
  ],
  [
    'weekly across a clock change',
    createRule('2027-03-04T23:59'),
    ['2027-03-11T23:59', '2027-03-18T23:59'],
  ],
  [
    'weekly through a DST gap',
    createRule('2027-03-07T02:30'),
    ['2027-03-14T03:00', '2027-03-21T02:30'],
  ],
  [
    'every 2 weeks',
    createRule('2027-12-17T09:00', { interval: 2 }),
    ['2027-12-31T09:00', '2028-01-14T09:00'],
  ],
  [
    'yearly from 29 February',
    createRule('2028-02-29T12:00', { unit: 'month', interval: 12 }),
    ['2029-02-28T12:00', '2030-02-28T12:00'],
  ],
])('getOccurrenceUtc repeats %s', (_description, rule, expectedWallClocks) => {
  const wallClocks = [1, 2].map((index) =>
    getWallClock(getOccurrenceUtc(rule, index), rule.timeZone),
  );

  expect(wallClocks).toEqual(expectedWallClocks);
});

it('hasOccurrence includes the last date in the zone of the rule', () => {
  const rule = createRule('2027-01-14T23:59', { endDate: '2027-01-21' });

  expect([1, 2].map((index) => hasOccurrence(rule, index))).toEqual([true, false]);
});

it.each([
  ['2026-06-01T00:00Z', 0],
  ['2027-01-31T22:00Z', 1],
  ['2127-02-01T00:00Z', 1201],
])('findNextOccurrenceIndex after %s is %i', (instant, expectedIndex) => {
  const rule = createRule('2027-01-31T17:00', { unit: 'month' });

  expect(findNextOccurrenceIndex(rule, Date.parse(instant))).toBe(expectedIndex);
});
