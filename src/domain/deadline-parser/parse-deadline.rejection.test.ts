import fc from 'fast-check';

import { parseDeadline } from './parse-deadline';

const CONTEXT = {
  nowMs: Date.parse('2027-01-12T19:20:00Z'),
  timeZone: 'America/New_York',
  locale: 'en-US',
};

it.each([
  'Send December invoice',
  'SAT prep',
  'Watch 60 minutes',
  'Read chapter 5',
  'Call April',
  'Retake SAT',
  'Sit in the sun',
  'Release 2.5',
  'Release 10.12.27',
  'Black Friday',
  'John 3:16',
  'Essay part 1/2',
  'Support 24/7',
  'Close books January 2027',
  'Notes from last Friday',
  'Gym every Monday',
  'Walk for 30 minutes',
  'Plan next week',
  'Movie night',
  'Raise price by 5',
  'Trip to Berlin',
])('returns null for the ordinary title "%s"', (text) => {
  expect(parseDeadline(text, CONTEXT)).toBeNull();
});

it.each([
  'Call fri 5pm XYZ',
  'Call fri 5pm Berl',
  'Call fri 5pm WITA',
  'Call 5pm Atlantis on friday',
  'Call fri 5pm UTC+5:17',
  'Call fri 5pm UTC-13:00',
  'Call fri 5pm PT (UTC+1)',
  'Call SGT fri 5pm',
  'Call 1700 Berlin on friday',
  'Call Berlin time fri 5pm',
  'Paper deadline (AoE): May 15',
])('returns null instead of dropping the zone in "%s"', (text) => {
  expect(parseDeadline(text, CONTEXT)).toBeNull();
});

it.each(['fri 9:00-10:00', 'fri 3-5pm', 'May 15 - May 17', 'Monday or Tuesday'])(
  'returns null for the range or choice "%s"',
  (phrase) => {
    expect(parseDeadline(`Workshop ${phrase}`, CONTEXT)).toBeNull();
  },
);

it.each([
  'Feb 30',
  'Feb 30 5pm',
  'fri 25:00',
  'Friday May 15',
  'May 15 9999',
  'May 15 1999',
  'in 999999999999 days',
  'in 999999999999 hours',
])('returns null for the invalid or implausible "%s"', (phrase) => {
  expect(parseDeadline(`Paper ${phrase}`, CONTEXT)).toBeNull();
});

it.each(['a week on friday', '2 hours before friday 5pm', 'next week at 5pm'])(
  'returns null instead of reading only the end of "%s"',
  (phrase) => {
    expect(parseDeadline(`Paper ${phrase}`, CONTEXT)).toBeNull();
  },
);

it.each(['', 'tomorrow', 'due fri 5pm'])('returns null when "%s" leaves no title', (text) => {
  expect(parseDeadline(text, CONTEXT)).toBeNull();
});

it('returns null for an unknown context zone', () => {
  expect(parseDeadline('Essay tomorrow', { ...CONTEXT, timeZone: 'Mars/Gale' })).toBeNull();
});

it('keeps all of a 5,000-character title', () => {
  const title = 'word '.repeat(1000).trim();

  expect(parseDeadline(`${title} tomorrow`, CONTEXT).title).toBe(title);
});

it('never throws', () => {
  const phraseWords =
    'in by at the next fri may 31st 0 99999999 4/5 5pm 24:00 days hours ago AoE +05:30 - ('.split(
      ' ',
    );
  const words = fc.array(
    fc.oneof(
      { arbitrary: fc.constantFrom(...phraseWords), weight: 9 },
      { arbitrary: fc.string({ unit: 'binary' }), weight: 1 },
    ),
  );

  fc.assert(
    fc.property(words, (textWords) => {
      expect(() => parseDeadline(textWords.join(' '), CONTEXT)).not.toThrow();
    }),
    { numRuns: 1000 },
  );
});
