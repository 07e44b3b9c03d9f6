import { parseDeadline } from './parse-deadline';
import { createParseContext } from '../../../test/support/parse-context';

const CONTEXT = createParseContext();

describe('what the editor receives', () => {
  it('gives the words used as typed', () => {
    expect(parseDeadline(' 🎓  Grant fri  5pm Berlin!', CONTEXT).phrase).toBe('fri  5pm Berlin');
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

  it('keeps all of a 5,000-character title', () => {
    const title = 'word '.repeat(1000).trim();

    expect(parseDeadline(`${title} tomorrow`, CONTEXT).title).toBe(title);
  });
});
