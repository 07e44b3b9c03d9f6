import { MAX_IMPORTED_DEADLINE_COUNT, MAX_LIST_LENGTH } from './import-result';
import { hasSeveralDeadlines } from './parse-deadline-list';
import { createParseContext } from '../../../test/support/parse-context';
import { listRows, parseLines } from '../../../test/support/parse-list';

const CONTEXT = createParseContext();

describe('layouts', () => {
  it.each([
    ['bullets', ['• Sketch: Feb 4', '\uf0b7\tModel – Feb 18']],
    ['a numbered list', ['1. 4 Feb Sketch', '2) 18 Feb Model']],
    [
      'a checklist with emphasis',
      ['- [ ] **Sketch** due _Feb 4_', '- [ ] [Model](https://a.b/1) due Feb 18'],
    ],
    ['a quoted email', ['> Sketch is due Feb 4.', '> Model is due Feb 18.']],
    ['sentences after dates', ['Feb 4 – Sketch is due.', 'Feb 18 – Model is due.']],
    ['cells that have run together', ['Sketch4th of Feb', 'Model18th of Feb']],
    ['ranges that wrap', ['1 Feb -', '4 Feb', 'Sketch', '15 Feb -', '18 Feb', 'Model']],
    [
      'nested bullets',
      ['* Sketch:', '  * Available 1/28 and due 2/4.', '* Model:', '  * Out 2/4, due 2/18'],
    ],
    ['Windows line endings', ['Sketch Feb 4\r', 'Model Feb 18\r']],
    ['dot leaders', ['Sketch.........Feb 4', 'Model..........Feb 18']],
    ['a struck-out date', ['Sketch ~~Feb 9~~ Feb 4', 'Model Feb 18']],
    [
      'a Markdown table',
      ['| # | Task | Due |', '|---|:--|--:|', '| 1 | Sketch | Feb 4 |', '| 2 | Model | Feb 18 |'],
    ],
    ['comma-separated cells', ['Task,Due,Returned', 'Sketch,2/4,2/11', 'Model,2/18,2/25']],
    ['semicolon-separated cells', ['Sketch;04.02.2027;1,5', 'Model;18.02.2027;2,5']],
    ['quoted cells', ['"Sketch","Feb 4, 2027"', '"Model","Feb 18, 2027"']],
    ['a weekday column', ['Thu\t2/4\tSketch\t10%', 'Thu\t2/18\tModel\t20%']],
    ['a class schedule', ['Date\tTopic\tDue', 'Feb 4\tLines\tSketch', 'Feb 18\tSolids\tModel due']],
    ['dates above their titles', ['4 Feb', 'Sketch due', '18 Feb', 'Model due']],
    ['dates below their titles', ['Sketch', '4 Feb', 'Model', '18 Feb']],
    [
      'dates above their titles, after a heading',
      ['Key dates', '4 Feb', 'Sketch', '18 Feb', 'Model'],
    ],
    ['blocks', ['Studio', '', '4 Feb', 'Sketch', '', '18 Feb', 'Model', '', 'Good luck']],
    [
      'labelled dates below their titles',
      ['Sketch', 'Due Feb 4 | 10 pts', 'Model', 'Due Feb 18 | 20 pts', 'Good luck'],
    ],
    [
      'a course site with availability dates',
      [
        'Sketch',
        'Available until Feb 6 | Due Feb 4 | -/20 pts',
        'Model',
        'Not available until Feb 8 | Due Feb 18 | -/20 pts',
      ],
    ],
  ])('reads %s', (_description, lines) => {
    expect(listRows(lines)).toEqual(['Sketch: 2027-02-04T17:00', 'Model: 2027-02-18T17:00']);
  });

  it('is uncertain when the titles could be above or below', () => {
    expect(listRows(['Studio', '4 Feb', 'Sketch'])).toEqual([
      'Studio: 2027-02-04T17:00 unclear-text',
    ]);
  });

  it.each([
    ['on the next line', ['Sketch', 'Feb 4', '11:59 PM']],
    ['in another cell', ['Feb 4\tSketch\t11:59 PM']],
    ['after the title', ['Feb 4: Sketch due at 11:59pm']],
  ])('reads a time %s', (_description, lines) => {
    expect(listRows(lines)).toEqual(['Sketch: 2027-02-04T23:59']);
  });

  it.each([
    ['Essay 1,2/3/2027', 'Essay 1'],
    ['2027-02-03,Essay 1,100', 'Essay 1'],
    ['Essay 1,Feb 3,2027', 'Essay 1'],
    ['"Essay 1,2",2/3/2027', 'Essay 1,2'],
    ['Read 1,2,3 by Feb 3', 'Read 1,2,3'],
  ])('reads the commas of %s to give the title "%s"', (line, expectedTitle) => {
    expect(listRows([line])).toEqual([`${expectedTitle}: 2027-02-03T17:00`]);
  });

  it.each([
    'tmrw',
    'tonight',
    'FRI',
    'EOW',
    'end of March',
    'in a fortnight',
    'in two hours',
    '۲/۳',
  ])('reads the deadline "%s", which has no ASCII digit', (phrase) => {
    expect(parseLines([`Essay ${phrase}`]).deadlines).toHaveLength(1);
  });

  it('lists the lines that have no date', () => {
    const lines = [
      'Sent: Monday, January 11, 2027',
      '- Workshop: summer 2027',
      'Essay Feb 3',
      'Exam\tTBA',
      'Lab Feb 30',
    ];

    expect(parseLines(lines).undatedLines).toEqual([
      'Sent: Monday, January 11, 2027',
      'Workshop: summer 2027',
      'Exam – TBA',
      'Lab Feb 30',
    ]);
  });

  it('keeps the dates in the title of a shared line', () => {
    expect(listRows(['Notes of Feb 3 due Sat 15 May 2027, 23:59 AoE'])).toEqual([
      'Notes of Feb 3: 2027-05-15T23:59',
    ]);
  });

  it.each([
    ['March 24–30', '24–30'],
    ['March 24-30', '24–30'],
    ['Tue 30 Mar to Fri 2 Apr', '30 Mar – 2 Apr'],
  ])('names the range "%s", whose last day is the deadline, as "%s"', (phrase, expectedText) => {
    expect(parseLines([`Author response: ${phrase}`]).deadlines[0].rangeText).toBe(expectedText);
  });
});

describe('limits', () => {
  it('accepts the largest count of deadlines', () => {
    const { deadlines } = parseLines(Array(MAX_IMPORTED_DEADLINE_COUNT).fill('Essay Feb 3'));

    expect(deadlines).toHaveLength(MAX_IMPORTED_DEADLINE_COUNT);
  });

  it('rejects one more deadline', () => {
    expect(parseLines(Array(MAX_IMPORTED_DEADLINE_COUNT + 1).fill('Essay Feb 3'))).toEqual({
      isValid: false,
      error: 'too-many-deadlines',
    });
  });

  it('rejects text over the size limit', () => {
    expect(parseLines(['a'.repeat(MAX_LIST_LENGTH + 1)])).toEqual({
      isValid: false,
      error: 'text-too-large',
    });
  });
});

it.each([
  ['Essay Feb 3\nLab Feb 10', true],
  ['4 Feb\nSketch\n18 Feb\nModel', true],
  ['Lab out Jan 14, due Jan 28', false],
  ['I hope your Monday went well.\nPlease send the logo by Friday.', false],
])('hasSeveralDeadlines(%j) returns %s', (text, expected) => {
  expect(hasSeveralDeadlines(text, CONTEXT)).toBe(expected);
});
