import fc from 'fast-check';

import { parseDeadline } from './parse-deadline';
import { formatSharedLine } from './shared-line';
import { createParseContext } from '../../../test/support/parse-context';
import { formatInstant, MAX_INSTANT_UTC, MIN_INSTANT_UTC, truncateToMinute } from '../time/instant';
import { listCatalogZones } from '../zones/zone-catalog';

const REGION = {
  timeZone: 'Europe/London',
  locale: 'en-GB',
  uses24HourClock: true,
  firstWeekday: 1,
};

it.each([
  ['2027-05-16T11:59', 'Etc/GMT+12', 'Sat 15 May 2027, 23:59 AoE'],
  ['2027-01-15T16:00', 'Europe/Berlin', 'Fri 15 Jan 2027, 17:00 Berlin time'],
  ['2027-01-15T11:30', 'UTC', 'Fri 15 Jan 2027, 11:30 AM UTC'],
  ['2027-11-07T05:30', 'America/New_York', 'Sun 7 Nov 2027, 01:30 New York time'],
  ['2027-11-07T06:30', 'America/New_York', 'Sun 7 Nov 2027, 01:30 New York time (UTC−5)'],
  ['2027-01-15T16:00', 'Mars/Gale', 'Fri 15 Jan 2027, 16:00 London time'],
])('formatSharedLine writes %sZ in %s as "%s"', (instant, timeZone, expectedText) => {
  const task = { title: 'Paper', deadlineUtc: `${instant}:00.000Z`, timeZone };

  expect(formatSharedLine(task, REGION)).toBe(`Paper due ${expectedText}`);
});

it('formatSharedLine follows the date order and clock of the device', () => {
  const task = { title: 'Paper', deadlineUtc: '2027-05-16T11:59:00.000Z', timeZone: 'Etc/GMT+12' };

  expect(formatSharedLine(task, { ...REGION, locale: 'en-US', uses24HourClock: false })).toBe(
    'Paper due Sat May 15, 2027, 11:59 PM AoE',
  );
});

describe('parseDeadline reads a shared line back on any device', () => {
  const zones = fc.constantFrom(...listCatalogZones().map(({ id }) => id));
  const regions = fc.record({
    timeZone: fc.constantFrom('America/New_York', 'Asia/Kolkata', 'Europe/Dublin'),
    locale: fc.constantFrom('en-US', 'en-GB', 'de-DE', 'ja-JP', 'ar-EG'),
    uses24HourClock: fc.boolean(),
  });
  const trickyWords =
    'Essay|due|by|every Friday|Feb 3|5pm CST|(|last|2 weeks before|3|www.a.b|🎓'.split('|');
  const titles = fc
    .array(fc.constantFrom(...trickyWords), { minLength: 1 })
    .map((words) => words.join(' '));

  function createInstants(minUtc, maxUtc) {
    return fc
      .date({ min: new Date(minUtc), max: new Date(maxUtc), noInvalidDate: true })
      .map((date) => formatInstant(truncateToMinute(date.getTime())));
  }

  function assertRoundTrip(tasks) {
    fc.assert(
      fc.property(tasks, regions, regions, (task, senderRegion, readerRegion) => {
        const line = formatSharedLine(task, senderRegion);

        expect(parseDeadline(line, createParseContext(readerRegion))).toMatchObject({
          title: task.title,
          deadlineUtc: task.deadlineUtc,
          isCertain: true,
          repeat: null,
        });
      }),
      { seed: 2027, numRuns: 400 },
    );
  }

  it.each([
    ['2026-01-01', '2030-01-01'],
    [MIN_INSTANT_UTC, '1980-01-01'],
    [MIN_INSTANT_UTC, MAX_INSTANT_UTC],
  ])('in any zone from %s to %s', (minUtc, maxUtc) => {
    assertRoundTrip(
      fc.record({ title: titles, deadlineUtc: createInstants(minUtc, maxUtc), timeZone: zones }),
    );
  });

  it.each([
    ['America/New_York', '2027-11-07T05:00Z', '2027-11-07T07:00Z'],
    ['Australia/Lord_Howe', '2027-04-03T14:30Z', '2027-04-03T15:30Z'],
  ])('in the repeated hour of %s', (timeZone, minUtc, maxUtc) => {
    assertRoundTrip(
      fc.record({
        title: titles,
        deadlineUtc: createInstants(minUtc, maxUtc),
        timeZone: fc.constant(timeZone),
      }),
    );
  });
});
