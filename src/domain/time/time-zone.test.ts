/** @jest-environment ./test/support/time-zone-environment.js */
import fc from 'fast-check';

import {
  DAY_MS,
  formatInstant,
  MAX_INSTANT_UTC,
  MIN_INSTANT_UTC,
  MINUTE_MS,
  truncateToMinute,
} from './instant';
import { getDayStartUtc, getUsableZone, getWallClock, resolveWallClock } from './time-zone';

describe.each([
  ['UTC', 0],
  ['America/New_York', 300],
  ['Asia/Tokyo', -540],
])('with the process in %s', (processZone, expectedLocalOffset) => {
  let timeZoneModule;
  let shiftModule;

  beforeAll(() => {
    setProcessTimeZone(processZone);
    // Fresh modules, so that no offset cached under another process zone is reused.
    jest.resetModules();
    timeZoneModule = require('./time-zone');
    shiftModule = require('../tasks/shift');
  });

  it('runs with that local offset', () => {
    expect(new Date('2027-01-12').getTimezoneOffset()).toBe(expectedLocalOffset);
  });

  it.each([
    ['2027-03-14T02:30', 'America/New_York', '2027-03-14T07:00:00.000Z', 'gap'],
    ['2027-10-03T02:15', 'Australia/Lord_Howe', '2027-10-02T15:30:00.000Z', 'gap'],
    ['2027-10-31T02:30', 'Europe/Berlin', '2027-10-31T00:30:00.000Z', 'ambiguous'],
    ['2027-04-04T02:30', 'Australia/Sydney', '2027-04-03T15:30:00.000Z', 'ambiguous'],
    ['2027-05-15T23:59', 'Etc/GMT+12', '2027-05-16T11:59:00.000Z', 'none'],
    ['2027-01-20T09:00', 'Asia/Kathmandu', '2027-01-20T03:15:00.000Z', 'none'],
  ])('resolves %s in %s to %s (%s)', (wallClock, timeZone, deadlineUtc, adjustment) => {
    expect(timeZoneModule.resolveWallClock(wallClock, timeZone)).toEqual({
      deadlineUtc,
      adjustment,
    });
  });

  it.each([
    ['2027-03-14T07:00:00.000Z', 'America/New_York', '2027-03-14T03:00'],
    ['2027-03-13T17:30:00.000Z', 'Asia/Tokyo', '2027-03-14T02:30'],
    ['2027-02-10T22:00:00.000Z', 'Asia/Tokyo', '2027-02-11T07:00'],
  ])('reads %s in %s as %s', (instantUtc, timeZone, expectedWallClock) => {
    expect(timeZoneModule.getWallClock(instantUtc, timeZone)).toBe(expectedWallClock);
  });

  it('keeps the wall-clock time when +1d crosses a transition', () => {
    const deadline = { deadlineUtc: '2027-03-13T22:00:00.000Z', timeZone: 'America/New_York' };

    expect(shiftModule.shiftDeadline(deadline, DAY_MS, processZone)).toBe(
      '2027-03-14T21:00:00.000Z',
    );
  });
});

it('resolveWallClock inverts getWallClock, up to a repeated hour', () => {
  const minutes = fc.integer({ min: 26_000_000, max: 33_000_000 });
  const zones = fc.constantFrom(
    'America/Santiago',
    'Europe/London',
    'Africa/Casablanca',
    'Pacific/Chatham',
  );

  fc.assert(
    fc.property(minutes, zones, (minute, timeZone) => {
      const wallClock = getWallClock(formatInstant(minute * MINUTE_MS), timeZone);
      const { deadlineUtc } = resolveWallClock(wallClock, timeZone);
      expect(getWallClock(deadlineUtc, timeZone)).toBe(wallClock);
    }),
    { seed: 2027 },
  );
});

it('resolveWallClock rejects a date that does not exist', () => {
  expect(() => resolveWallClock('2027-02-30T09:00', 'UTC')).toThrow('got "2027-02-30T09:00"');
});

it('getDayStartUtc returns the transition instant when midnight is skipped', () => {
  expect(getDayStartUtc('2027-03-14', 'America/Havana')).toBe('2027-03-14T05:00:00.000Z');
});

it('getUsableZone returns the device zone for an unknown id', () => {
  expect(getUsableZone('Mars/Olympus_Mons', 'Asia/Tokyo')).toBe('Asia/Tokyo');
});

describe('from 1900 to 9000', () => {
  const zones = fc.constantFrom(
    'Africa/Monrovia',
    'America/St_Johns',
    'Asia/Kolkata',
    'Europe/Dublin',
    'Pacific/Apia',
  );
  const instants = fc
    .oneof(
      fc.date({ min: new Date(MIN_INSTANT_UTC), max: new Date('1975'), noInvalidDate: true }),
      fc.date({ min: new Date('1975'), max: new Date(MAX_INSTANT_UTC), noInvalidDate: true }),
    )
    .map((date) => formatInstant(truncateToMinute(date.getTime())));

  it('getWallClock returns the minute that Intl shows', () => {
    fc.assert(
      fc.property(instants, zones, (instantUtc, timeZone) => {
        const intlText = new Date(instantUtc).toLocaleString('sv-SE', { timeZone });

        expect(getWallClock(instantUtc, timeZone)).toBe(intlText.slice(0, 16).replace(' ', 'T'));
      }),
      { seed: 2027, numRuns: 300 },
    );
  });

  it('resolveWallClock inverts getWallClock, up to a repeated hour', () => {
    fc.assert(
      fc.property(instants, zones, (instantUtc, timeZone) => {
        const resolved = resolveWallClock(getWallClock(instantUtc, timeZone), timeZone);

        fc.pre(resolved.adjustment !== 'ambiguous');
        expect(resolved.deadlineUtc).toBe(instantUtc);
      }),
      { seed: 2027, numRuns: 300 },
    );
  });
});

it('builds one Intl formatter for a zone, under all of its ids', () => {
  const constructorSpy = jest.spyOn(Intl, 'DateTimeFormat');

  resolveWallClock('2027-03-28T03:30', 'Europe/Kyiv');
  getWallClock('2031-07-01T00:00:00.000Z', 'Europe/Kiev');

  expect(constructorSpy).toHaveBeenCalledTimes(1);
  constructorSpy.mockRestore();
});
