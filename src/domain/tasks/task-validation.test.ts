import { validateDetail, validateNotes, validateTitle } from './task-validation';

it.each([
  ['nothing', ''],
  ['white space', ' \n\u00a0\u3000'],
  ['zero-width and direction marks', '\u200b \u200e\u2060'],
  ['an attachment placeholder', '\ufffc'],
])('validateTitle rejects a title of %s', (_description, title) => {
  expect(validateTitle(title)).toBe('Enter a title.');
});

describe.each([
  ['title', 120, '121 of 120', validateTitle],
  ['notes', 5000, '5,001 of 5,000', validateNotes],
  ['label', 60, '61 of 60', (label: string) => validateDetail({ label, value: '' })],
  ['value', 500, '501 of 500', (value: string) => validateDetail({ label: '', value })],
])('the %s limit of %d', (_field, maxLength, expectedCount, validateText) => {
  it('counts code points after trimming', () => {
    expect(validateText(` ${'🎓'.repeat(maxLength)}\n`)).toBeNull();
  });

  it('shows the count when exceeded', () => {
    expect(validateText('a'.repeat(maxLength + 1))).toContain(expectedCount);
  });
});

it('validateDetail measures a pasted label as it will be saved', () => {
  expect(validateDetail({ label: `${'a'.repeat(58)}\r\n  b`, value: '' })).toBeNull();
});
