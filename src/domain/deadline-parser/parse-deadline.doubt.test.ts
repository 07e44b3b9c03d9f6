import { parseDeadline } from './parse-deadline';
import { createParseContext } from '../../../test/support/parse-context';

const CONTEXT = createParseContext();

function listReadings(text, overrides = {}) {
  const deadline = parseDeadline(text, createParseContext(overrides));
  return deadline.isCertain ? [] : [deadline, ...deadline.alternatives];
}

describe('a phrase with several readings', () => {
  it.each([
    ['Quiz monday at 11:59', 'en-US', ['01-18T23:59', '01-18T11:59']],
    ['Dinner friday at 7', 'en-US', ['01-15T19:00', '01-15T07:00']],
    ['Call next Saturday', 'en-US', ['01-16T17:00', '01-23T17:00']],
    ['Lab 2 Feb 2 Feb 16', 'en-US', ['02-16T17:00', '02-02T17:00']],
    ['Lab 3 June 28', 'en-GB', ['06-03T17:00', '06-28T17:00']],
    ['Call 9 tomorrow', 'en-US', ['01-13T09:00', '01-13T17:00']],
    ['Call 1400 tomorrow', 'en-US', ['01-13T14:00', '01-13T17:00']],
    ['Abgabe Freitag 18:00', 'de-DE', ['01-12T18:00']],
    ['Workshop fri 3-5pm', 'en-US', ['01-15T15:00', '01-15T17:00']],
    ['Report by end of week', 'en-US', ['01-15T17:00', '01-17T17:00']],
    ['Draft 03.02.2027', 'en-US', ['02-03T17:00', '03-02T17:00']],
    ['Paper Friday May 15', 'en-US', ['05-15T17:00', '01-15T17:00']],
    ['Lab out Jan 14, due Jan 28', 'en-US', ['01-28T17:00', '01-14T17:00']],
    ['Tomorrow call IT at 4pm', 'en-US', ['01-13T16:00']],
    ['Paper May 15 11:59 AoE', 'en-GB', ['05-15T23:59', '05-15T11:59']],
  ])('offers "%s" in %s as %j', (text, locale, expectedWallClocks) => {
    const readings = listReadings(text, { locale });

    expect(readings.map(({ wallClock }) => wallClock.slice(5))).toEqual(expectedWallClocks);
  });

  it.each([
    ['Bid fri 5pm CST', ['America/Chicago', 'Asia/Shanghai', 'America/Havana']],
    ['Meeting 9am Davis', ['Antarctica/Davis', 'America/New_York']],
    ['Call fri 5pm Jordan', ['Asia/Amman', 'America/New_York']],
    ['Meet fri 5pm in Berlin', ['Europe/Berlin', 'America/New_York']],
    ['Meet fri 5pm Paris office', ['Europe/Paris', 'America/New_York']],
    ['Call SGT fri 5pm', ['Asia/Singapore', 'America/New_York']],
    ['Call Berlin time fri 5pm', ['Europe/Berlin', 'America/New_York']],
    ['Call fri 5pm PT (UTC+1)', ['America/Los_Angeles', 'Etc/GMT-1']],
  ])('offers "%s" in the zones %j', (text, expectedZones) => {
    expect(listReadings(text).map(({ timeZone }) => timeZone)).toEqual(expectedZones);
  });

  it('resolves each reading from the today of its own zone', () => {
    const readings = listReadings('Report fri 5pm IST', {
      nowMs: Date.parse('2027-07-16T12:00Z'),
      timeZone: 'Europe/Dublin',
    });

    expect(readings.map(({ timeZone, wallClock }) => [timeZone, wallClock])).toEqual([
      ['Europe/Dublin', '2027-07-16T17:00'],
      ['Asia/Kolkata', '2027-07-23T17:00'],
      ['Asia/Jerusalem', '2027-07-16T17:00'],
    ]);
  });

  it('gives each reading the title that its words leave', () => {
    const readings = listReadings('Lab 3 June 28', { locale: 'en-GB' });

    expect(readings.map(({ title }) => title)).toEqual(['Lab 28', 'Lab 3']);
  });

  it("offers tonight and next week for today's weekday after 17:00", () => {
    const readings = listReadings('Essay tuesday', { nowMs: Date.parse('2027-01-12T23:00Z') });

    expect(readings.map(({ wallClock }) => wallClock)).toEqual([
      '2027-01-12T23:59',
      '2027-01-19T17:00',
    ]);
  });

  it('offers both nights for "tonight" after midnight', () => {
    const readings = listReadings('Essay tonight at 2am', {
      nowMs: Date.parse('2027-01-13T06:00Z'),
    });

    expect(readings.map(({ wallClock }) => wallClock)).toEqual([
      '2027-01-13T02:00',
      '2027-01-14T02:00',
    ]);
  });

  it('reads 11:59 as written on a 24-hour device', () => {
    const deadline = parseDeadline('Quiz monday at 11:59', { ...CONTEXT, uses24HourClock: true });

    expect(deadline).toMatchObject({ wallClock: '2027-01-18T11:59', isCertain: true });
  });
});

it.each([
  'Call fri 5pm XYZ',
  'Call by fri 5pm Berl',
  'Call 5pm Atlantis on friday',
  'Call fri 5pm UTC+5:17',
  'Call fri 5pm UTC-13:00',
  'Call 1700 Berlin on friday',
  'Paper fri 25:00',
  'Paper May 15 9999',
  'Paper May 15 1999',
  'Paper May 15 next year',
  'Paper next week at 5pm',
  'Paper due friday before class',
  'Quiz friday of week 3',
  'Call tomorrow 4ish',
  'Meeting tomorrow 10-11',
  'Essay due friday lunchtime',
  'Essay due in the morning on friday',
  'Call in 1 day 3 hours',
  'Call friday 5pm +2',
  'Essay due a week today',
  'Essay due two weeks on friday',
  'Essay due 2028 May 15',
  'Abgabe 15. Mai 18:00',
  'Essay 15.5 at 18:00',
])('only offers "%s", which leaves a date, time or zone unread', (text) => {
  expect(parseDeadline(text, CONTEXT).isCertain).toBe(false);
});

it.each([
  'Book Friday flight',
  'Cancel the friday 5pm',
  'Prepare for Monday meeting',
  'Review 3 March invoices',
  'Friday Night Lights',
  'Wrench 3/8',
  'Release 10.12.27',
  'High noon',
  'essay on 9/11',
  'Report on January 6',
  'Read Darkness at Noon',
  'Watch Chimes at Midnight friday',
  'Tuesdays with Morrie',
  'Join Fridays for Future',
  'Call after friday',
  'Essay not due friday',
  'Workshop May 15 or 16',
  'Workshop Monday or Tuesday',
])('only offers "%s", whose date may mean something else', (text) => {
  expect(parseDeadline(text, CONTEXT).isCertain).toBe(false);
});

it.each([
  '',
  'Send December invoice',
  'SAT prep',
  'Read pages 3-5',
  'Watch 60 minutes',
  'Read chapter 5',
  'Call April',
  'Retake SAT',
  'Sit in the sun',
  'Buy sun cream',
  'Release 2.5',
  'Black Friday',
  "Send Friday's notes",
  'John 3:16',
  'Essay part 1/2',
  'Support 24/7',
  'Close books January 2027',
  'Notes from last Friday',
  'Walk for 30 minutes',
  'Plan next week',
  'Movie night',
  'Raise price by 5',
  'Look at 3 houses',
  'Finish the 2nd draft',
  'Weekly report',
  'Trip to Berlin',
  'Paper Feb 30',
  'Paper Feb 30 5pm',
  'Paper in 999999999999 days',
  'Paper 2 hours before friday 5pm',
])('finds no deadline in "%s"', (text) => {
  expect(parseDeadline(text, CONTEXT)).toBeNull();
});

it('finds no deadline in an unknown context zone', () => {
  expect(parseDeadline('Essay tomorrow', { ...CONTEXT, timeZone: 'Mars/Gale' })).toBeNull();
});

it.each([
  'Abgabe Freitag 18:00',
  'Entrega mañana 18:00',
  'Rapport 3 février 18:00',
  'Отчёт пятница 18:00',
])('only offers "%s", whose day is not in English, on an English device', (text) => {
  expect(parseDeadline(text, CONTEXT).isCertain).toBe(false);
});

it.each([
  ['2027-01-12', false],
  ['2027-06-01', true],
])('on %s, reads "feb 29" as 2028 with isCertain %s', (today, isCertain) => {
  const deadline = parseDeadline('Rent feb 29', { ...CONTEXT, nowMs: Date.parse(today) });

  expect(deadline).toMatchObject({ wallClock: '2028-02-29T17:00', isCertain });
});

it.each([
  'Essay due on 9/11',
  'Dentist on 9/11',
  'Talk on Feb 3 at 5pm',
  'Call IT at noon',
  'Essay Due Tomorrow',
  'Gym on Tuesdays',
  'Call 9am Jordan time',
  'Call fri 5pm Rome',
  'Book café 18:00',
])('applies "%s", which only resembles a name', (text) => {
  expect(parseDeadline(text, CONTEXT).isCertain).toBe(true);
});
