import {
  CENTRAL_EUROPE_OBSERVANCES,
  createEvent,
  createZoneDefinition,
} from '../../../test/support/calendar-fixtures';
import { readDeadlines } from '../../../test/support/read-calendar';

/** Returns the deadline of an event at noon on `date` in the zone called `zoneName`. */
function readNoon(zoneName: string, date = '20270701', observanceLines?: readonly string[]) {
  const event = createEvent(`DTSTART;TZID="${zoneName}":${date}T120000`);
  const definitions = observanceLines ? [createZoneDefinition(zoneName, observanceLines)] : [];
  return readDeadlines(event, ...definitions)[0];
}

function createFixedObservance(offset: string, ...lines: string[]) {
  const offsetLines = [`TZOFFSETFROM:${offset}`, `TZOFFSETTO:${offset}`];
  return ['BEGIN:STANDARD', 'DTSTART:19700101T000000', ...offsetLines, ...lines, 'END:STANDARD'];
}

describe('without a VTIMEZONE', () => {
  it.each([
    ['Europe/Berlin', 'Europe/Berlin', '2027-07-01T10:00'],
    ['Etc/GMT+12', 'Etc/GMT+12', '2027-07-02T00:00'],
    ['UTC', 'UTC', '2027-07-01T12:00'],
    ['US/Pacific', 'America/Los_Angeles', '2027-07-01T19:00'],
    ['/mozilla.org/20050126_1/Europe/Berlin', 'Europe/Berlin', '2027-07-01T10:00'],
    ['W. Europe Standard Time', 'Europe/Berlin', '2027-07-01T10:00'],
    ['GMT Standard Time', 'Europe/London', '2027-07-01T11:00'],
    ['India Standard Time', 'Asia/Kolkata', '2027-07-01T06:30'],
    ['Pacific Standard Time 1', 'America/Los_Angeles', '2027-07-01T19:00'],
    ['(UTC-06:00) Central Time (US & Canada)', 'America/Chicago', '2027-07-01T17:00'],
    ['(UTC+09:00) Osaka, Sapporo, Tokyo', 'Asia/Tokyo', '2027-07-01T03:00'],
    ['GMT+02:00', 'Etc/GMT-2', '2027-07-01T10:00'],
    ['Tokyo', 'Asia/Tokyo', '2027-07-01T03:00'],
  ])('reads %s as %s', (zoneName, timeZone, utcWallClock) => {
    expect(readNoon(zoneName)).toMatchObject({
      timeZone,
      deadlineUtc: `${utcWallClock}:00.000Z`,
      uncertaintyReason: null,
    });
  });

  it('reads a display name that lacks its quotes', () => {
    const event = createEvent('DTSTART;TZID=(UTC+09:00) Osaka, Tokyo:20270701T120000');

    expect(readDeadlines(event)[0].deadlineUtc).toBe('2027-07-01T03:00:00.000Z');
  });

  it.each(['Campus Clock', 'Etc/GMT+99'])('leaves the zone of %s to the user', (zoneName) => {
    expect(readNoon(zoneName)).toMatchObject({
      wallClock: '2027-07-01T12:00',
      hasOwnZone: false,
      uncertaintyReason: 'unknown-zone',
    });
  });

  it('is uncertain of a name with several meanings', () => {
    expect(readNoon('IST').uncertaintyReason).toBe('unknown-zone');
  });
});

describe('with a VTIMEZONE', () => {
  it('prefers an IANA id to the definition', () => {
    expect(readNoon('Asia/Tokyo', '20270701', CENTRAL_EUROPE_OBSERVANCES).deadlineUtc).toBe(
      '2027-07-01T03:00:00.000Z',
    );
  });

  it('prefers the definition to the meaning of any other name', () => {
    expect(readNoon('Tokyo', '20270701', CENTRAL_EUROPE_OBSERVANCES).deadlineUtc).toBe(
      '2027-07-01T10:00:00.000Z',
    );
  });

  it.each([
    ['20270327', '2027-03-27T11:00:00.000Z'],
    ['20270328', '2027-03-28T10:00:00.000Z'],
    ['20271030', '2027-10-30T10:00:00.000Z'],
    ['20271031', '2027-10-31T11:00:00.000Z'],
    ['20280115', '2028-01-15T11:00:00.000Z'],
  ])('applies the offset in force on %s', (date, deadlineUtc) => {
    expect(readNoon('Custom', date, CENTRAL_EUROPE_OBSERVANCES).deadlineUtc).toBe(deadlineUtc);
  });

  it('keeps the last offset of a zone whose rules have ended', () => {
    const endedLines = CENTRAL_EUROPE_OBSERVANCES.map((line) =>
      line.startsWith('RRULE') ? `${line};UNTIL=20190401T000000Z` : line,
    );

    expect(readNoon('Custom', '20270115', endedLines).deadlineUtc).toBe('2027-01-15T10:00:00.000Z');
  });

  it.each([
    ['the named zone', 'Romance Standard Time', CENTRAL_EUROPE_OBSERVANCES, 'Europe/Paris'],
    ['the device zone', 'Custom', createFixedObservance('-0400'), 'America/New_York'],
    ['a fixed offset', 'Custom', createFixedObservance('+0900'), 'Etc/GMT-9'],
    ['a zone with its offset', 'Custom', createFixedObservance('+0545'), 'Asia/Kathmandu'],
  ])('gives the task %s that agrees with it', (_, zoneName, observanceLines, timeZone) => {
    expect(readNoon(zoneName, '20270701', observanceLines)).toMatchObject({
      timeZone,
      wallClock: '2027-07-01T12:00',
    });
  });

  it('is uncertain when the definition changes every second', () => {
    const observanceLines = createFixedObservance('+0100', 'RRULE:FREQ=SECONDLY');

    expect(readNoon('Custom', '20270701', observanceLines).uncertaintyReason).toBe('unknown-zone');
  });
});
