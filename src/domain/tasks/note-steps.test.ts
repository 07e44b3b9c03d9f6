import { getStepProgress, parseStep, resetSteps, setStepDone, splitNoteBlocks } from './note-steps';

it.each([
  ['- [ ] Plot', { isDone: false, text: 'Plot' }],
  ['- [x] Plot', { isDone: true, text: 'Plot' }],
  ['* [X] Plot', { isDone: true, text: 'Plot' }],
  ['[ ] Plot', { isDone: false, text: 'Plot' }],
  ['  -[] Plot\r', { isDone: false, text: 'Plot' }],
  ['- Plot [x]', null],
  ['[x](https://example.org)', null],
])('parseStep reads %p', (line, expectedStep) => {
  expect(parseStep(line)).toEqual(expectedStep);
});

it('setStepDone changes only the checkbox of its line', () => {
  expect(setStepDone('* [ ] Plot $1\n  * [ ] Plot $1\r\nEnd', 1, true)).toBe(
    '* [ ] Plot $1\n  * [x] Plot $1\r\nEnd',
  );
});

it('resetSteps unticks every step and keeps other lines', () => {
  expect(resetSteps('- [x] Plot\nMark [x] here\n[X] Check')).toBe(
    '- [ ] Plot\nMark [x] here\n[ ] Check',
  );
});

it('getStepProgress ignores a step without text', () => {
  expect(getStepProgress('- [x] Plot\n- [ ] Check\n- [ ]\nTen pages')).toEqual({
    doneCount: 1,
    stepCount: 2,
  });
});

it('splitNoteBlocks joins the lines between steps into one paragraph', () => {
  expect(splitNoteBlocks('One\n\nTwo\n\n- [x] Plot\n\n- [ ]\nEnd')).toEqual([
    { lineIndex: 0, text: 'One\n\nTwo', isDone: null },
    { lineIndex: 4, text: 'Plot', isDone: true },
    { lineIndex: 7, text: 'End', isDone: null },
  ]);
});
