/** @jest-environment ./test/support/time-zone-environment.js */
import { parseDeadline } from './parse-deadline';

const NEW_YORK = 'America/New_York';
/** Tuesday 12 January, 14:20 in New York. */
const CONTEXT = { nowMs: Date.parse('2027-01-12T19:20:30Z'), timeZone: NEW_YORK, locale: 'en-US' };

describe.each([
  ['UTC', 0],
  [NEW_YORK, 300],
  ['Asia/Tokyo', -540],
  ['Pacific/Kiritimati', -840],
])('with the process in %s', (processZone, expectedLocalOffset) => {
  beforeAll(() => setProcessTimeZone(processZone));

  it('runs with that local offset', () => {
    expect(new Date('2027-01-12').getTimezoneOffset()).toBe(expectedLocalOffset);
  });

  it.each([
    ['Grant report fri 5pm Berlin', 'Grant report', '2027-01-15T17:00', 'Europe/Berlin'],
    ['Paper due May 15, 23:59 AoE', 'Paper', '2027-05-15T23:59', 'Etc/GMT+12'],
    ['Form 1040 by apr 15 5pm PT', 'Form 1040', '2027-04-15T17:00', 'America/Los_Angeles'],
    ['Invoice in 3 hours', 'Invoice', '2027-01-12T17:20', NEW_YORK],
    ['Essay tomorrow', 'Essay', '2027-01-13T17:00', NEW_YORK],
    ['Slides friday midnight', 'Slides', '2027-01-15T23:59', NEW_YORK],
    ['Taxes 4/5', 'Taxes', '2027-04-05T17:00', NEW_YORK],
  ])('parses "%s"', (text, title, wallClock, timeZone) => {
    expect(parseDeadline(text, CONTEXT)).toMatchObject({
      title,
      wallClock,
      timeZone,
      ambiguousZoneQuery: null,
    });
  });

  it.each([
    ['in 3 hours', '2027-03-14T04:30Z', '2027-03-14T07:30'],
    ['in 2 hours', '2027-11-07T04:30Z', '2027-11-07T06:30'],
    ['tomorrow', '2027-03-14T04:30Z', '2027-03-14T21:00'],
    ['tomorrow 1:30am', '2027-11-06T16:00Z', '2027-11-07T05:30'],
    ['mar 14 2:30am Tokyo', '2027-03-13T12:00Z', '2027-03-13T17:30'],
    ['today', '2027-01-12T23:00Z', '2027-01-13T04:59'],
    ['jan 2', '2027-12-31T23:00Z', '2028-01-02T22:00'],
  ])('resolves "%s" at %s to %sZ', (phrase, nowUtc, expectedUtc) => {
    const deadline = parseDeadline(`Paper ${phrase}`, { ...CONTEXT, nowMs: Date.parse(nowUtc) });

    expect(deadline.deadlineUtc).toBe(`${expectedUtc}:00.000Z`);
  });

  it('keeps the typed wall clock in a DST gap', () => {
    expect(parseDeadline('Paper mar 14 2:30am', CONTEXT)).toMatchObject({
      wallClock: '2027-03-14T02:30',
      deadlineUtc: '2027-03-14T07:00:00.000Z',
    });
  });
});

it.each([
  'Paper 2027-09-15 23:59:59 AoE',
  'Paper 2027-09-15T23:59-12:00',
  'Paper 2027-09-16T11:59:00.000Z',
  'Paper September 15, 2027 11:59 PM Anywhere on Earth',
  'Paper – 15 September 2027, 23:59 (AoE)',
  'Paper—Sept. 15 at 11:59\u202fp.m.\u00a0AoE (UTC\u221212).',
  'Paper deadline: 4:59am PT on Thursday, September 16th, 2027',
  'Paper is due by 13:59 Berlin time on the 16th of September',
  'Paper (due Sep 16 17:29 UTC+5:30)',
  'Paper Thu, 16 Sep 2027 11:59:00 +0000',
  'Paper sep 16 6:59 utc-5',
  'Paper September 16, 2027, 4:59 PT',
  'Paper sep 15 aoe',
  'Paper Sep 16 19:59 CST (UTC+8)',
])('reads the title and instant in "%s"', (text) => {
  expect(parseDeadline(text, CONTEXT)).toMatchObject({
    title: 'Paper',
    deadlineUtc: '2027-09-16T11:59:00.000Z',
    ambiguousZoneQuery: null,
  });
});

it.each([
  ['5pm', '2027-01-12T17:00'],
  ['9am', '2027-01-13T09:00'],
  ['by noon', '2027-01-13T12:00'],
  ['tue', '2027-01-12T17:00'],
  ['tue 9am', '2027-01-19T09:00'],
  ['next fri', '2027-01-22T17:00'],
  ['next week on friday', '2027-01-22T17:00'],
  ['fri at 5', '2027-01-15T17:00'],
  ['fri 9:30', '2027-01-15T09:30'],
  ['EOD friday', '2027-01-15T17:00'],
  ['tomorrow morning', '2027-01-13T09:00'],
  ['tonight', '2027-01-12T23:59'],
  ['tonight at 9', '2027-01-12T21:00'],
  ['tonight at 1am', '2027-01-13T01:00'],
  ['in half an hour', '2027-01-12T14:50'],
  ['in 2 weeks', '2027-01-26T17:00'],
  ['by end of month', '2027-01-31T17:00'],
  ['by the 1st', '2027-02-01T17:00'],
  ['jan 11', '2028-01-11T17:00'],
  ['jan 11 2027', '2027-01-11T17:00'],
])('reads "%s" as %s', (phrase, wallClock) => {
  expect(parseDeadline(`Paper ${phrase}`, CONTEXT)).toMatchObject({ title: 'Paper', wallClock });
});

it.each([
  ['4/5', '2027-05-04T17:00'],
  ['May 15', '2027-05-15T17:00'],
  ['15 May 27', '2027-05-15T17:00'],
  ['2027-04-05', '2027-04-05T17:00'],
])('reads "%s" as %s on a day-first device', (phrase, wallClock) => {
  const deadline = parseDeadline(`Taxes ${phrase}`, { ...CONTEXT, locale: 'en-GB' });

  expect(deadline).toMatchObject({ title: 'Taxes', wallClock });
});

it.each([
  ['Chapter 5 May 15', 'Chapter 5'],
  ['ICML 2027 May 15', 'ICML 2027'],
  ['Send December invoice by friday', 'Send December invoice'],
  ['Fly to Berlin on friday', 'Fly to Berlin'],
  ['Turn the heating on tomorrow', 'Turn the heating on'],
  ['Paper (round 1, May 15)', 'Paper (round 1)'],
  ['🎓 Zoë’s thesis – draft tomorrow', '🎓 Zoë’s thesis – draft'],
])('leaves of "%s" the title "%s"', (text, expectedTitle) => {
  expect(parseDeadline(text, CONTEXT).title).toBe(expectedTitle);
});

it.each([
  ['CST', 'America/Chicago', 'CST'],
  ['Australia', 'Australia/Sydney', 'Australia'],
  ['Germany', 'Europe/Berlin', null],
  ['UTC+9:30', 'Australia/Darwin', null],
])('resolves the zone %s to %s with the picker query %s', (zone, timeZone, ambiguousZoneQuery) => {
  expect(parseDeadline(`Call fri 5pm ${zone}`, CONTEXT)).toMatchObject({
    timeZone,
    ambiguousZoneQuery,
  });
});

it.each([
  'Paper January 28, 2027 11:59PM UTC-12:00 ("anywhere on Earth")',
  'Paper January 28, 2027 “AoE”',
  "Paper Jan 28 '27 (Anywhere on Earth)",
  'Paper January 28, 2027, end of day AoE',
])('parses the call-for-papers wording %s', (text) => {
  expect(parseDeadline(text, CONTEXT)).toMatchObject({
    title: 'Paper',
    deadlineUtc: '2027-01-29T11:59:00.000Z',
  });
});
