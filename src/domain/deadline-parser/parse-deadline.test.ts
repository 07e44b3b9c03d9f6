/** @jest-environment ./test/support/time-zone-environment.js */
import { parseDeadline } from './parse-deadline';
import { createParseContext } from '../../../test/support/parse-context';

const NEW_YORK = 'America/New_York';
const CONTEXT = createParseContext();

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
      isCertain: true,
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
  'Paper September 16, 2027, 04:59 PT',
  'Paper sep 15 aoe',
  'Paper Sep 16 19:59 CST (UTC+8)',
])('reads the title and instant in "%s"', (text) => {
  expect(parseDeadline(text, CONTEXT)).toMatchObject({
    title: 'Paper',
    deadlineUtc: '2027-09-16T11:59:00.000Z',
    isCertain: true,
  });
});

it.each([
  ['5pm', '2027-01-12T17:00'],
  ['9am', '2027-01-13T09:00'],
  ['by noon', '2027-01-13T12:00'],
  ['tue', '2027-01-12T17:00'],
  ['tue 9am', '2027-01-19T09:00'],
  ['next monday', '2027-01-18T17:00'],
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
  ['dec 13', '2026-12-13T17:00'],
  ['dec 12', '2027-12-12T17:00'],
  ['3 days from now', '2027-01-15T17:00'],
  ['2 weeks before May 15', '2027-05-01T17:00'],
  ['a week on friday', '2027-01-22T17:00'],
  ['day after tomorrow', '2027-01-14T17:00'],
  ['in 1 month', '2027-02-12T17:00'],
  ['by end of February', '2027-02-28T17:00'],
  ['within 1h 30m', '2027-01-12T15:50'],
  ['tomorrow (Wed)', '2027-01-13T17:00'],
  ['friday at 7 in the evening', '2027-01-15T19:00'],
  ['friday 17.30', '2027-01-15T17:30'],
  ['friday 05:30', '2027-01-15T05:30'],
  ['friday 6:59', '2027-01-15T18:59'],
  ['friday 8:00', '2027-01-15T08:00'],
  ['friday 12:15', '2027-01-15T12:15'],
  ['2027-01-15 3:30', '2027-01-15T03:30'],
  ['25/2', '2027-02-25T17:00'],
  ['15-May-27', '2027-05-15T17:00'],
  ['May 15 - May 17', '2027-05-17T17:00'],
  ['24-30 March', '2027-03-30T17:00'],
  ['Feb ۱۰', '2027-02-10T17:00'],
  ['jan 11 2027', '2027-01-11T17:00'],
])('reads "%s" as %s', (phrase, wallClock) => {
  expect(parseDeadline(`Paper ${phrase}`, CONTEXT)).toMatchObject({
    title: 'Paper',
    wallClock,
    isCertain: true,
  });
});

it.each([
  ['4/5', '2027-05-04T17:00'],
  ['May 15', '2027-05-15T17:00'],
  ['03.02.2027', '2027-02-03T17:00'],
  ['2027-04-05', '2027-04-05T17:00'],
])('reads "%s" as %s on a day-first device', (phrase, wallClock) => {
  const deadline = parseDeadline(`Taxes ${phrase}`, { ...CONTEXT, locale: 'en-GB' });

  expect(deadline).toMatchObject({ title: 'Taxes', wallClock, isCertain: true });
});

it.each([
  ['Chapter 5 May 15', 'Chapter 5'],
  ['Lab 2 tomorrow', 'Lab 2'],
  ['May 15 23:59 UTC - CT-RSA paper', 'CT-RSA paper'],
  ['Paper deadline (AoE): May 15', 'Paper'],
  ['Paper May 15 (23:59, firm)', 'Paper (firm)'],
  ['Movie night friday', 'Movie night'],
  ['Read https://example.com/2027/05/15 by friday', 'Read https://example.com/2027/05/15'],
  ['due fri 5pm', 'due fri 5pm'],
  ['ICML 2027 May 15', 'ICML 2027'],
  ['Send December invoice by friday', 'Send December invoice'],
  ['Fly to Berlin on friday', 'Fly to Berlin'],
  ['Turn the heating on tomorrow', 'Turn the heating on'],
  ['Paper (round 1, May 15)', 'Paper (round 1)'],
  ['🎓 Master’s exposé – draft tomorrow', '🎓 Master’s exposé – draft'],
])('leaves of "%s" the title "%s"', (text, expectedTitle) => {
  expect(parseDeadline(text, CONTEXT)).toMatchObject({ title: expectedTitle, isCertain: true });
});

it.each([
  ['Germany', 'Europe/Berlin'],
  ['Texas', 'America/Chicago'],
  ['(Tokyo)', 'Asia/Tokyo'],
  ['Eastern Standard Time', NEW_YORK],
  ['America/Argentina/Buenos_Aires', 'America/Argentina/Buenos_Aires'],
  ['UTC+9:30', 'Australia/Darwin'],
])('reads the zone in "5pm %s" as %s', (zone, timeZone) => {
  expect(parseDeadline(`Call fri 5pm ${zone}`, CONTEXT)).toMatchObject({
    title: 'Call',
    timeZone,
    isCertain: true,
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

describe('a deadline anywhere in the title', () => {
  it.each([
    ['Prepare slides for Monday 9am', '2027-01-18T09:00', 'Prepare slides'],
    ['Week 3 reading by 5pm', '2027-01-12T17:00', 'Week 3 reading'],
    ['Study for SAT tomorrow 10am', '2027-01-13T10:00', 'Study for SAT'],
    ['Dentist 10:20 tomorrow', '2027-01-13T10:20', 'Dentist'],
    ['Dentist at 10.20 tomorrow', '2027-01-13T10:20', 'Dentist'],
    ['Call the bank at 3', '2027-01-12T15:00', 'Call the bank'],
    ['Timesheet EOD', '2027-01-12T17:00', 'Timesheet'],
    ['Essay 1 due Feb 10 (15%)', '2027-02-10T17:00', 'Essay 1 (15%)'],
    ['Essay due friday 5p sharp', '2027-01-15T17:00', 'Essay'],
    ['Essay Friday the 22nd', '2027-01-22T17:00', 'Essay'],
    [
      'Poster due: Saturday (Jan. 23) at 11:59PM via the portal',
      '2027-01-23T23:59',
      'Poster via the portal',
    ],
    ['January 28, 2027: Papers due', '2027-01-28T17:00', 'Papers'],
    ['1/28 Papers due', '2027-01-28T17:00', 'Papers'],
    ['Report by the end of the month', '2027-01-31T17:00', 'Report'],
    ['Essay tonight at 12:30', '2027-01-13T00:30', 'Essay'],
    ['Send report friday - Chad', '2027-01-15T17:00', 'Send report - Chad'],
    ['Interview friday 2pm, Charlotte', '2027-01-15T14:00', 'Interview, Charlotte'],
    ['Report Jan 10', '2027-01-10T17:00', 'Report'],
    ['Essay 1/22/2027 at 3:30', '2027-01-22T15:30', 'Essay'],
  ])('reads "%s" as %s in the device zone', (text, wallClock, title) => {
    expect(parseDeadline(text, CONTEXT)).toMatchObject({
      title,
      wallClock,
      timeZone: NEW_YORK,
      isCertain: true,
    });
  });

  it.each([
    [
      'Could you send the logo by EOD Friday PT? Thanks!',
      '2027-01-16T01:00',
      'America/Los_Angeles',
      'Could you send the logo? Thanks!',
    ],
    [
      'Deadline: 1 March 2027 (23:59 CET)',
      '2027-03-01T22:59',
      'Europe/Berlin',
      'Deadline: 1 March 2027 (23:59 CET)',
    ],
    ['Reviews March 24–30 AoE', '2027-03-31T11:59', 'Etc/GMT+12', 'Reviews'],
  ])('reads "%s" as %sZ in %s', (text, expectedUtc, timeZone, title) => {
    expect(parseDeadline(text, CONTEXT)).toMatchObject({
      title,
      deadlineUtc: `${expectedUtc}:00.000Z`,
      timeZone,
      isCertain: true,
    });
  });

  it('takes the year from the today of the named zone', () => {
    const parseContext = createParseContext({
      nowMs: Date.parse('2027-05-16T07:00Z'),
      timeZone: 'Europe/Berlin',
    });

    expect(parseDeadline('Paper May 15, 23:59 AoE', parseContext)).toMatchObject({
      title: 'Paper',
      deadlineUtc: '2027-05-16T11:59:00.000Z',
      isCertain: true,
    });
  });
});
