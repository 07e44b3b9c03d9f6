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

it('reads the date after "until" as the last date', () => {
  expect(parseDeadline('Quiz every Thursday 23:59 until May 6', CONTEXT)).toMatchObject({
    title: 'Quiz',
    wallClock: '2027-01-14T23:59',
    isCertain: true,
    repeat: { endDate: '2027-05-06' },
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
  'every Monday and Thursday',
  'first Monday of every month',
  'Monday of every month',
  'every Thursday until summer',
  'every Thursday until Jan 1, 2027',
])('only offers "%s", which a task cannot follow in full', (phrase) => {
  expect(parseDeadline(`Report ${phrase}`, CONTEXT).isCertain).toBe(false);
});
