import { formatSpokenCountdown, formatCountdown, getRemainingMs, getUrgency } from './countdown';
import { DAY_MS, HOUR_MS, MINUTE_MS, WEEK_MS } from './instant';

it.each([
  ['2d 4h', '2 days 4 hours left', 2 * DAY_MS + 4 * HOUR_MS + 59 * MINUTE_MS],
  ['1d', '1 day left', DAY_MS],
  ['23h 59m', '23 hours 59 minutes left', DAY_MS - MINUTE_MS],
  ['3h', '3 hours left', 3 * HOUR_MS],
  ['35m', '35 minutes left', 35 * MINUTE_MS],
  ['Due now', 'due now', 0],
  ['Overdue 1m', 'overdue by 1 minute', -MINUTE_MS],
  ['Overdue 3h', 'overdue by 3 hours', -3 * HOUR_MS - 59 * MINUTE_MS],
  ['Overdue 2d', 'overdue by 2 days', -2 * DAY_MS - 4 * HOUR_MS],
])('a countdown reads "%s" and is spoken as "%s"', (expectedText, expectedSpeech, remainingMs) => {
  expect(formatCountdown(remainingMs)).toBe(expectedText);
  expect(formatSpokenCountdown(remainingMs)).toBe(expectedSpeech);
});

it.each([
  ['calm', WEEK_MS],
  ['near', WEEK_MS - MINUTE_MS],
  ['near', DAY_MS],
  ['urgent', DAY_MS - MINUTE_MS],
  ['urgent', MINUTE_MS],
  ['overdue', 0],
])('getUrgency returns %s for %d ms', (expectedUrgency, remainingMs) => {
  expect(getUrgency(remainingMs)).toBe(expectedUrgency);
});

it.each([
  ['16:59:59', MINUTE_MS],
  ['17:00:59', 0],
  ['17:01:00', -MINUTE_MS],
])('getRemainingMs ignores the seconds of %s', (time, expectedMs) => {
  const nowMs = Date.parse(`2027-01-12T${time}Z`);

  expect(getRemainingMs('2027-01-12T17:00:00.000Z', nowMs)).toBe(expectedMs);
});
