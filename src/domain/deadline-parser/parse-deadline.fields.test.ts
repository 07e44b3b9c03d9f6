/** @jest-environment ./test/support/time-zone-environment.js */
import { parseDeadline } from './parse-deadline';
import { createParseContext } from '../../../test/support/parse-context';

const CONTEXT = createParseContext();

describe('what the editor receives', () => {
  it('locates the words used in the text as typed', () => {
    expect(parseDeadline(' 🎓  Grant fri  5pm Berlin!', CONTEXT)).toMatchObject({
      phrase: 'fri  5pm Berlin',
      phraseRange: { startIndex: 11, endIndex: 26 },
    });
  });

  it.each([
    ['friday', true, false, false],
    ['5pm', false, true, false],
    ['tonight', true, true, false],
    ['in 3 hours', true, true, false],
    ['May 15 AoE', true, false, true],
  ])('says which parts "%s" names', (phrase, hasDate, hasTime, hasZone) => {
    expect(parseDeadline(`Paper ${phrase}`, CONTEXT)).toMatchObject({ hasDate, hasTime, hasZone });
  });

  it.each([
    ['March 24-30', '24–30'],
    ['Tue 30 Mar to Fri 2 Apr', '30 Mar – 2 Apr'],
  ])('describes the range "%s" as "%s"', (phrase, dayRange) => {
    expect(parseDeadline(`Reviews ${phrase}`, CONTEXT).dayRange).toBe(dayRange);
  });

  it('keeps all of a 5,000-character title', () => {
    const title = 'word '.repeat(1000).trim();

    expect(parseDeadline(`${title} tomorrow`, CONTEXT).title).toBe(title);
  });
});
