import { addMissingNotes, findMissingNotes } from './missing-text';

it.each([
  ['a line that is absent', 'One', 'One\nTwo', 'Two'],
  ['nothing for other spacing', ' One\r\nTwo', 'Two\n\nOne', ''],
  ['a tick that is absent', '- [ ] Plot', '- [x] Plot', '- [x] Plot'],
  ['nothing for a step that has since been ticked', '- [x] Plot', '- [ ] Plot', ''],
])('findMissingNotes finds %s', (_description, notes, otherNotes, expectedNotes) => {
  expect(findMissingNotes(notes, otherNotes)).toBe(expectedNotes);
});

it.each([
  ['appends a line', 'One\n', 'Two\nOne', 'One\nTwo'],
  ['fills empty notes', '', 'Two', 'Two'],
  ['ticks a step in place', '- [ ] Plot\n- [x] Check', '- [x] Plot', '- [x] Plot\n- [x] Check'],
])('addMissingNotes %s', (_description, notes, otherNotes, expectedNotes) => {
  expect(addMissingNotes(notes, otherNotes)).toBe(expectedNotes);
});
