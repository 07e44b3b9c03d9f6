import { fitImportedText } from './review-text';

const TEXT = { title: 'Essay', notes: 'Cite two sources.', details: [] };

it('leaves text within the limits as it is', () => {
  const text = { ...TEXT, title: '😀'.repeat(120), notes: 'n'.repeat(5000) };

  expect(fitImportedText(text)).toEqual({ ...text, isShortened: false });
});

it('joins the lines of a title', () => {
  expect(fitImportedText({ ...TEXT, title: ' Essay\n one ' }).title).toBe('Essay one');
});

it('names a blank title', () => {
  expect(fitImportedText({ ...TEXT, title: ' \u200b' }).title).toBe('Untitled');
});

it('shortens a long title between code points, and keeps it whole in the notes', () => {
  const title = '😀'.repeat(121);

  expect(fitImportedText({ ...TEXT, title })).toMatchObject({
    title: `${'😀'.repeat(119)}…`,
    notes: `${title}\n\nCite two sources.`,
    isShortened: true,
  });
});

it('shortens long notes', () => {
  expect(fitImportedText({ ...TEXT, notes: 'n'.repeat(5001) })).toMatchObject({
    notes: `${'n'.repeat(4999)}…`,
    isShortened: true,
  });
});

it('moves a long link into the notes, where it still works', () => {
  const value = `https://example.edu/${'a'.repeat(500)}`;

  expect(fitImportedText({ ...TEXT, details: [{ label: 'Link', value }] })).toMatchObject({
    notes: `Link: ${value}\n\nCite two sources.`,
    details: [],
    isShortened: false,
  });
});
