import fc from 'fast-check';

import { parseDeadlineList } from './parse-deadline-list';
import { createParseContext } from '../../../test/support/parse-context';
import { parseDeadline } from '../deadline-parser/parse-deadline';

const CONTEXT = createParseContext();
const SEED = 2027;
const WORDS =
  'in by at the next due until every all fri may Feb 29 31st 0 9 1900 9000 99999999 4/5 25.2.27 5pm 24:00 days years hours before tonight AoE CST UTC+5:30 +05:30 time - ( ) | ** ~~ Essay';

const texts = fc
  .array(
    fc.tuple(
      fc.oneof(
        { arbitrary: fc.constantFrom(...WORDS.split(' ')), weight: 9 },
        { arbitrary: fc.string({ unit: 'binary' }), weight: 1 },
      ),
      fc.constantFrom(' ', ' ', ' ', ' ', '', ', ', '\t', '\n'),
    ),
    { minLength: 1, maxLength: 20, size: 'max' },
  )
  .map((tokens) => tokens.flat().join(''));

/** Returns how many characters all regular expressions pass over while `run` runs. */
function countScannedCharacters(run) {
  const { exec } = RegExp.prototype;
  let characterCount = 0;
  const execSpy = jest.spyOn(RegExp.prototype, 'exec').mockImplementation(function (text) {
    const startIndex = this.global || this.sticky ? this.lastIndex : 0;
    const match = exec.call(this, text);
    const failureIndex = this.sticky ? startIndex : text.length;
    characterCount += 1 + (match ? match.index + match[0].length : failureIndex) - startIndex;
    return match;
  });
  try {
    run();
  } finally {
    execSpy.mockRestore();
  }
  return characterCount;
}

describe.each([
  ['parseDeadline', parseDeadline],
  ['parseDeadlineList', parseDeadlineList],
])('%s', (_name, parse) => {
  it('never throws', () => {
    fc.assert(
      fc.property(texts, (text) => {
        expect(() => parse(text, CONTEXT)).not.toThrow();
      }),
      { seed: SEED, numRuns: 2000 },
    );
  });

  it('scans at most five times as much of a text that is four times as long', () => {
    fc.assert(
      fc.property(texts, (text) => {
        const [shortText, longText] = [text.repeat(10), text.repeat(40)];
        // The first call builds the zone index.
        parse(longText, CONTEXT);

        const shortCount = countScannedCharacters(() => parse(shortText, CONTEXT));
        const longCount = countScannedCharacters(() => parse(longText, CONTEXT));

        expect(longCount).toBeLessThanOrEqual(5 * shortCount);
      }),
      { seed: SEED, numRuns: 40 },
    );
  });
});
