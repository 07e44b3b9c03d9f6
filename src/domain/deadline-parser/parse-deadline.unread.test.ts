import { parseDeadline } from './parse-deadline';
import { createParseContext } from '../../../test/support/parse-context';

const CONTEXT = createParseContext();

it.each([
  'Essay wensday 5pm',
  'Essay febuary 3 5pm',
  'Essay tmw 5pm',
  'Essay fridy 9am',
  'Essay Mo 9am',
  'Essay on the 20 at 5pm',
  'Essay on the third at 5pm',
  'Essay in 3 wks at 5pm',
  'Essay week 5 at 5pm',
  'Essay tonite 9pm',
  'Quiz MWF 9am',
  'Essay next class 9am',
  'Essay due F 5pm',
  'Essay due on halloween 5pm',
])('only offers "%s", whose day is unread', (text) => {
  expect(parseDeadline(text, CONTEXT).isCertain).toBe(false);
});

it.each([
  'Essay friday five pm',
  'Essay friday am',
  'Essay friday around 5',
  'Essay friday early morning',
  'Essay tmrw b4 class',
  'Essay friday before seminar',
  'Midterm Feb 25, in class',
  'Exam friday from 2 to 4',
  'Exam May 4, 8-10',
])('only offers "%s", whose time is unread', (text) => {
  expect(parseDeadline(text, CONTEXT).isCertain).toBe(false);
});

it.each([
  'Essay nxt fri',
  'Essay friday next wk',
  'Essay friday (week 5)',
  'Essay friday of finals week',
  'Essay friday before spring break',
  'Essay 2 fridays from now',
  'Essay due 28 thursday',
  'Essay w/c 1 Feb',
  'Essay in a week and a half',
  'Invoice end of month + 30',
  'Essay in 2 weeks and 3 days',
  'Revise 3 days before the exam on Feb 10',
])('only offers "%s", whose other words move the day', (text) => {
  expect(parseDeadline(text, CONTEXT).isCertain).toBe(false);
});

it.each(['Essay was due monday', 'Essay the night before Feb 3', 'Essay 24h before friday'])(
  'finds no deadline in "%s"',
  (text) => {
    expect(parseDeadline(text, CONTEXT)).toBeNull();
  },
);

it.each(['Essay friday pt 2', 'Quiz friday 2pm ART 101'])(
  'offers "%s" with its label in the title and in the device zone',
  (text) => {
    expect(parseDeadline(text, CONTEXT)).toMatchObject({
      isCertain: false,
      alternatives: [{ timeZone: 'America/New_York', title: expect.stringMatching(/\d$/) }],
    });
  },
);

it.each([
  'Essay due by 5pm',
  'Essay due on or before friday',
  'Essay due no later than friday',
  'Essay due to the tutor friday',
  'Due diligence friday',
  'Buy birthday cake 5pm',
  'Return library book 5pm',
  'ART 101 sketch fri 5pm',
])('applies "%s"', (text) => {
  expect(parseDeadline(text, CONTEXT).isCertain).toBe(true);
});
