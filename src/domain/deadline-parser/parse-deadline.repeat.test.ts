import { parseDeadline } from './parse-deadline';
import { createParseContext } from '../../../test/support/parse-context';

const CONTEXT = createParseContext();

it.each([
  ['every Thursday 23:59', '2027-01-14T23:59', 'week', 1],
  ['Thursdays at 5pm', '2027-01-14T17:00', 'week', 1],
  ['friday, weekly', '2027-01-15T17:00', 'week', 1],
  ['every other Friday', '2027-01-15T17:00', 'week', 2],
  ['every 2 weeks on Fridays', '2027-01-15T17:00', 'week', 2],
  ['every 2 weeks starting Jan 22', '2027-01-22T17:00', 'week', 2],
  ['alternate Fridays', '2027-01-15T17:00', 'week', 2],
  ['on Fridays, fortnightly', '2027-01-15T17:00', 'week', 2],
  ['once a week on Friday', '2027-01-15T17:00', 'week', 1],
  ['last day of every month', '2027-01-31T17:00', 'month', 1],
  ['at the end of each month 9am', '2027-01-31T09:00', 'month', 1],
  ['monthly at end of month', '2027-01-31T17:00', 'month', 1],
  ['monthly on the 1st', '2027-02-01T17:00', 'month', 1],
  ['on the 15th of every month at 9am', '2027-01-15T09:00', 'month', 1],
  ['monthly on the 12th 9am', '2027-02-12T09:00', 'month', 1],
  ['quarterly from Apr 15', '2027-04-15T17:00', 'month', 3],
  ['every year on Jan 10', '2028-01-10T17:00', 'month', 12],
])('reads "%s" as a series from %s', (phrase, wallClock, unit, interval) => {
  expect(parseDeadline(`Report ${phrase}`, CONTEXT)).toMatchObject({
    title: 'Report',
    wallClock,
    isCertain: true,
    repeat: { unit, interval, endDate: null },
  });
});

it.each(['until', 'til'])('reads the date after "%s" as the last date', (word) => {
  expect(parseDeadline(`Quiz every Thursday 23:59 ${word} May 6`, CONTEXT)).toMatchObject({
    title: 'Quiz',
    wallClock: '2027-01-14T23:59',
    isCertain: true,
    repeat: { endDate: '2027-05-06' },
  });
});

it('reads the days of a range as the first and the last date', () => {
  expect(parseDeadline('Quiz every Friday from Feb 5 to Apr 30', CONTEXT)).toMatchObject({
    wallClock: '2027-02-05T17:00',
    repeat: { unit: 'week', endDate: '2027-04-30' },
  });
});

it('only offers a first date for a repeat that names no day', () => {
  expect(parseDeadline('Report every 2 weeks', CONTEXT)).toMatchObject({
    wallClock: '2027-01-26T17:00',
    isCertain: false,
    hasDate: false,
    repeat: { unit: 'week', interval: 2 },
  });
});

it('reads no repeat from an adjective', () => {
  expect(parseDeadline('Weekly report friday', CONTEXT)).toMatchObject({
    title: 'Weekly report',
    repeat: null,
  });
});

it.each([
  'every 3 weeks on friday',
  'every day at 9am',
  'quarterly on the 15th',
  'quarterly, end of month',
  'every 2 wks on Friday',
  'biannually March 3',
  'Mon-Fri 9am',
  'Monday of every month',
  'every Thursday until summer',
  'every Thursday until Jan 1, 2027',
])('only offers "%s", which a task cannot follow in full', (phrase) => {
  expect(parseDeadline(`Report ${phrase}`, CONTEXT).isCertain).toBe(false);
});

it.each([
  ['bi-monthly on the 5th', '2027-02-05T17:00'],
  ['semi-annually on March 1', '2027-03-01T17:00'],
  ['twice yearly from March 1', '2027-03-01T17:00'],
  ['twice a week on Friday', '2027-01-15T17:00'],
  ['Fridays every 3 weeks', '2027-01-15T17:00'],
  ['every 4 weeks from Jan 22', '2027-01-22T17:00'],
  ['every night at 11pm', '2027-01-12T23:00'],
  ['every Friday after Feb 5', '2027-02-05T17:00'],
  ['most Fridays', '2027-01-15T17:00'],
  ['monthly on Friday', '2027-01-15T17:00'],
  ['5 days before the end of every month', '2027-01-26T17:00'],
  ['end of every month starting Feb 28', '2027-02-28T17:00'],
  ['monthly on the second Tuesday starting Feb 9', '2027-02-09T17:00'],
])('offers "%s" on %s without a repeat', (phrase, wallClock) => {
  expect(parseDeadline(`Report ${phrase}`, CONTEXT)).toMatchObject({
    wallClock,
    isCertain: false,
    repeat: null,
  });
});

it('offers the last day of a short month without a repeat, which would stay on the 30th', () => {
  const aprilContext = createParseContext({ nowMs: Date.parse('2027-04-12T18:00Z') });

  expect(parseDeadline('Invoice last day of every month', aprilContext)).toMatchObject({
    wallClock: '2027-04-30T17:00',
    isCertain: false,
    repeat: null,
  });
});

it.each([' except', ', not'])('does not offer the date after "%s"', (words) => {
  expect(parseDeadline(`Quiz every Friday${words} Jan 22`, CONTEXT).alternatives).toEqual([]);
});

it.each([
  'first Monday of every month',
  '1st Monday of every month',
  'first Monday of the month',
  'first Monday in March',
  'monthly on the 2nd Tuesday',
  'every 2nd Tuesday',
  'every last Friday at 3pm',
  'last Friday of the month at 3pm',
  'last working day of every month',
  'second to last day of the month',
  'on the first of each month at 9am',
  'start of every month',
  'end of each quarter',
  'end of every other month',
  'each month end at 5pm',
  'mid-month monthly',
  'monthly on the last day',
  'monthly 15',
  'annually in April',
  '1st and 15th of every month',
  'first and third Fridays',
  '15th of next month at 9am',
  'in 2 months on the 5th',
  'Friday next month',
  'every Friday from March',
  'every Friday starting next week',
  'every Friday March 5-26',
  'every Monday and Thursday',
  'every Mon/Wed/Fri 9am',
  'Mondays and Wednesdays at 9am',
  'Monday and Thursday every week',
  'every weekday',
  'twice a month',
  'twice weekly',
  'semi-monthly',
])('finds no deadline in "%s", whose day it does not resolve', (phrase) => {
  expect(parseDeadline(`Report ${phrase}`, CONTEXT)).toBeNull();
});

it.each([
  'End of year party',
  'Last day of the quarter:',
  'Read 1st and 2nd chapters',
  'Semi-monthly report',
  'Read every chapter',
])('applies the day after "%s", which only resembles a schedule', (title) => {
  expect(parseDeadline(`${title} Friday`, CONTEXT)).toMatchObject({
    title: title.replace(':', ''),
    wallClock: '2027-01-15T17:00',
    isCertain: true,
    repeat: null,
  });
});

it('reads no date from a name that starts with "last day of"', () => {
  expect(parseDeadline('Last day of March break party Friday', CONTEXT)).toMatchObject({
    wallClock: '2027-01-15T17:00',
    alternatives: [],
  });
});
