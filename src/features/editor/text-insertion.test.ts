import { findInsertion, getPastedText } from './text-insertion';

it.each([
  ['', 'Essay', { index: 0, text: 'Essay' }],
  ['Lab due', 'Lab 2 due', { index: 4, text: '2 ' }],
  ['Essay', 'Ess', null],
  ['Essay', 'Report', null],
])('findInsertion from %j to %j gives %j', (previousText, nextText, expectedInsertion) => {
  expect(findInsertion(previousText, nextText)).toEqual(expectedInsertion);
});

it.each([1, 2])('findInsertion places a repeated character at caretIndex %d', (caretIndex) => {
  expect(findInsertion('a\nb', 'a\n\nb', caretIndex)).toEqual({ index: caretIndex, text: '\n' });
});

it('findInsertion ignores a caretIndex that cannot give the text', () => {
  expect(findInsertion('abc', 'abc\n', 1)).toEqual({ index: 3, text: '\n' });
});

it.each([
  ['a typed letter', 'Lab repor', 'Lab report', ''],
  ['a deletion', 'Lab report due', 'Lab due', ''],
  ['an autocorrection', 'Send teh report', 'Send the report', ''],
  ['unchanged text', 'Lab report', 'Lab report', ''],
  ['inserted words', 'Lab: ', 'Lab: due Friday', 'due Friday'],
  ['words that replace a selection', 'Exam', 'Essay due Friday', 'Essay due Friday'],
])('getPastedText handles %s', (_edit, previousText, nextText, expectedText) => {
  expect(getPastedText(previousText, nextText)).toBe(expectedText);
});
