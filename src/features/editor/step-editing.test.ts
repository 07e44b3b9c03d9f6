import { addStep, continueSteps, type NotesEdit, removeEmptySteps } from './step-editing';

/** In these tables, "|" is the caret. */
function formatEdit(edit: NotesEdit | null) {
  return edit && `${edit.notes.slice(0, edit.caretIndex)}|${edit.notes.slice(edit.caretIndex)}`;
}

it.each([
  ['', '- [ ] |'],
  ['Ten pages', 'Ten pages\n- [ ] |'],
  ['Ten pages\n', 'Ten pages\n- [ ] |'],
  ['- [x] Plot\nTen pages', '- [x] Plot\n- [ ] |\nTen pages'],
  ['  * [x] Plot', '  * [x] Plot\n  * [ ] |'],
  ['- [x] Plot\n- [ ]', '- [x] Plot\n- [ ] |'],
])('addStep turns %j into %j', (notes, expectedEdit) => {
  expect(formatEdit(addStep(notes))).toBe(expectedEdit);
});

it.each([
  ['- [x] Plot|', '- [x] Plot\n- [ ] |'],
  ['[ ] Plot|\nTen pages', '[ ] Plot\n[ ] |\nTen pages'],
  ['- [ ] Plot|Write', '- [ ] Plot\n- [ ] |Write'],
  ['- [ ] Plot\n- [ ] |', '- [ ] Plot\n|'],
  ['- [ ] | \nTen pages', '|\nTen pages'],
  ['- [ ] Plot\n|', null],
  ['|- [ ] Plot', null],
  ['Ten pages|', null],
])('continueSteps turns %j into %j', (text, expectedEdit) => {
  expect(formatEdit(continueSteps(text.replace('|', ''), text.indexOf('|')))).toBe(expectedEdit);
});

it('removeEmptySteps keeps blank lines and steps with text', () => {
  expect(removeEmptySteps('- [ ] Plot\n- [ ] \n\nTen pages')).toBe('- [ ] Plot\n\nTen pages');
});
