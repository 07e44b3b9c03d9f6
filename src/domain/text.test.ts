import { formatCount, isRightToLeft, normalizeLine } from './text';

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

it.each([
  ['דוח שנתי', true],
  ['📌 2027: تقرير PDF', true],
  ['Report تقرير', false],
  ['報告 تقرير', false],
  ['2027', false],
])('isRightToLeft("%s") is %p', (text, expected) => {
  expect(isRightToLeft(text)).toBe(expected);
});

it.each([
  [0, '0 tasks'],
  [1, '1 task'],
  [5000, '5,000 tasks'],
])('formatCount writes %d as "%s"', (count, expectedText) => {
  expect(formatCount(count, 'task')).toBe(expectedText);
});
