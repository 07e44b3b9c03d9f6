import { normalizeLine } from './strings';

it.each([
  ['lines from an email', ' Grant\r\n\r\n  report\n', 'Grant report'],
  ['spreadsheet cells', 'Grant\treport', 'Grant report'],
  ['a soft line break from a slide', 'Grant\vreport', 'Grant report'],
  ['zero-width spaces at both ends', '\u200b Grant report\u200b ', 'Grant report'],
  ['a single character', ' A ', 'A'],
  ['an emoji sequence', '👩‍🔬', '👩‍🔬'],
])('normalizeLine makes one line of %s', (_description, text, expectedText) => {
  expect(normalizeLine(text)).toBe(expectedText);
});
