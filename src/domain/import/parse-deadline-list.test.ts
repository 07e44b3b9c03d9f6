import { MAX_IMPORTED_DEADLINE_COUNT, MAX_LIST_LENGTH } from './import-result';
import { hasSeveralDeadlines, parseDeadlineList } from './parse-deadline-list';
import { createParseContext } from '../../../test/support/parse-context';

const CONTEXT = createParseContext();
const AOE = 'Etc/GMT+12';

function parseLines(lines) {
  return parseDeadlineList(lines.join('\n'), CONTEXT);
}

/** Returns "Essay: 2027-02-03T17:00" for each row, followed by the reason if it is uncertain. */
function listRows(lines) {
  return parseLines(lines).deadlines.map(({ title, wallClock, uncertaintyReason }) =>
    `${title}: ${wallClock} ${uncertaintyReason ?? ''}`.trim(),
  );
}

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

  it('names the range whose last day is the deadline', () => {
    expect(parseLines(['Author response: March 24–30']).deadlines[0].rangeText).toBe('24–30');
  });
});

describe('headings', () => {
  it('applies a zone to every row', () => {
    expect(
      parseLines(['Key dates (all AoE)', '- Abstract: Feb 3', '- Paper: Feb 10 (firm)']),
    ).toMatchObject({
      deadlines: [
        {
          title: 'Abstract',
          wallClock: '2027-02-03T23:59',
          timeZone: AOE,
          uncertaintyReason: null,
        },
        {
          title: 'Paper (firm)',
          wallClock: '2027-02-10T23:59',
          timeZone: AOE,
          uncertaintyReason: null,
        },
      ],
      undatedLines: [],
    });
  });

  it.each([
    ['All times 23:59 AoE', '23:59', AOE],
    ['Work is due at 11:59 PM.', '23:59', null],
    ['All times are Eastern.', null, 'America/New_York'],
    ['All deadlines are 11.59 pm UTC -12h (“anywhere on Earth”).', '23:59', AOE],
    ['Task\tDeadline (noon CET)', '12:00', 'Europe/Berlin'],
    ['Office hours 3pm', null, null],
    ['All lectures start at 9:30am', null, null],
    ['All labs are due at 9:30am', '09:30', null],
    ['ART 101 important dates', null, null],
  ])('reads "%s" as the time %s and the zone %s', (heading, defaultTime, defaultTimeZone) => {
    expect(parseLines([heading, 'Essay Feb 3'])).toMatchObject({ defaultTime, defaultTimeZone });
  });

  it('applies a footer to the rows above it', () => {
    expect(listRows(['Essay Feb 3', 'All work is due at noon.'])).toEqual([
      'Essay: 2027-02-03T12:00',
    ]);
  });

  it('says which rows name their own time and zone', () => {
    const { deadlines } = parseLines([
      'All times 23:59 AoE',
      'A Feb 3',
      'B Feb 4 12:00',
      'C Feb 5 9am PT',
    ]);

    expect(deadlines).toMatchObject([
      { hasOwnTime: false, hasOwnZone: false, timeZone: AOE },
      { hasOwnTime: true, hasOwnZone: false, timeZone: AOE },
      { hasOwnTime: true, hasOwnZone: true, timeZone: 'America/Los_Angeles' },
    ]);
  });

  it('gives the rows below a second heading its time as their own', () => {
    const { deadlines } = parseLines([
      'Labs are due at 9am',
      'Lab Feb 3',
      'Essays are due at noon',
      'Essay Feb 4',
    ]);

    expect(deadlines).toMatchObject([
      { wallClock: '2027-02-03T09:00', hasOwnTime: false },
      { wallClock: '2027-02-04T12:00', hasOwnTime: true },
    ]);
  });

  it('makes the rows uncertain when its zone is ambiguous', () => {
    expect(listRows(['All times CST', 'Bid Feb 3'])).toEqual([
      'Bid: 2027-02-03T17:00 several-readings',
    ]);
  });
});

describe('two dates in a row', () => {
  it('takes the one under "Due"', () => {
    const lines = [
      'Work is due at 11:59 PM.',
      'Task\tOut\tDue',
      'Lab 1\t1/14\t1/28',
      'Lab 2\t1/28\t2/11',
    ];

    expect(listRows(lines)).toEqual(['Lab 1: 2027-01-28T23:59', 'Lab 2: 2027-02-11T23:59']);
  });

  it.each([
    ['under "Due", though it is earlier', ['Task\tDue\tReturned', 'Lab\t1/28\t2/11']],
    ['after "due", though it is earlier', ['Lab due Jan 28, Feb 11']],
    ['that is later', ['Lab out Jan 14, Jan 28']],
  ])('takes the one %s', (_description, lines) => {
    expect(listRows(lines)).toEqual(['Lab: 2027-01-28T17:00']);
  });

  it.each([
    ['its "Due" cell has no date', ['Task\tOut\tDue', 'Lab\t1/14\tTBA']],
    ['the work is due on another day', ['Jan 14: lecture, lab due Friday']],
    ['its date may be a fraction', ['Read 1/2 of the book']],
  ])('is uncertain when %s', (_description, lines) => {
    expect(parseLines(lines).deadlines[0].uncertaintyReason).toBe('unclear-text');
  });
});

describe('a row with several deadlines', () => {
  it.each([
    [['Draft due Feb 3; final due Feb 17'], ['02-17', '02-03']],
    [['Essay Feb 3 (late until Feb 6)'], ['02-06', '02-03']],
    [['Quizzes: Jan 22, Feb 5, Feb 19'], ['02-19', '01-22', '02-05']],
    [
      ['Task\tDraft due\tFinal due', 'Essay\tFeb 3\tFeb 17'],
      ['02-17', '02-03'],
    ],
  ])('offers %j on the days %j', (lines, expectedDays) => {
    const [deadline] = parseLines(lines).deadlines;

    const readings = [deadline, ...deadline.alternatives];
    expect(readings.map(({ wallClock }) => wallClock.slice(5, 10))).toEqual(expectedDays);
  });
});

describe('a weekday in a list', () => {
  it.each([
    [['Week of Jan 25', 'Wed: quiz']],
    [['Week 4', 'Wed: quiz']],
    [['March', 'Essay due Wednesday']],
    [['Feb 1-5: quiz on Tuesday']],
  ])('is uncertain in the period of %j', (lines) => {
    expect(parseLines(lines).deadlines.at(-1).uncertaintyReason).toBe('unclear-text');
  });

  it('is the coming one when no period is named', () => {
    expect(listRows(['Quiz fri', 'Essay monday'])).toEqual([
      'Quiz: 2027-01-15T17:00',
      'Essay: 2027-01-18T17:00',
    ]);
  });
});

describe('the order of day and month', () => {
  it.each([[['Draft 03.02.2027', 'Final 25.02.2027']], [['Draft 3/2', 'Final 25/2']]])(
    'follows the one unambiguous date in %j',
    (lines) => {
      expect(listRows(lines)).toEqual(['Draft: 2027-02-03T17:00', 'Final: 2027-02-25T17:00']);
    },
  );

  it('is uncertain when the list uses both', () => {
    expect(listRows(['Draft 3/2', 'Review 2/24', 'Final 25/2'])[0]).toBe(
      'Draft: 2027-03-02T17:00 several-readings',
    );
  });
});

describe('dates without a year', () => {
  it.each([
    [
      'spans the new year',
      ['Nov 20', 'Dec 5', 'Feb 1'],
      ['2026-11-20', '2026-12-05', '2027-02-01'],
    ],
    ['has just ended', ['Sep 1', 'Dec 5'], ['2026-09-01', '2026-12-05']],
    ['is ahead', ['Jun 1', 'Mar 5'], ['2027-06-01', '2027-03-05']],
    ['cites a past date', ['Feb 3', 'March 4, 2019'], ['2027-02-03', '2019-03-04']],
    [
      'is mostly in a past year',
      ['Feb 3', 'Mar 4, 2019', 'Apr 4, 2019'],
      ['2019-02-03', '2019-03-04', '2019-04-04'],
    ],
    ['holds a leap day', ['Feb 1', 'Feb 29', 'Mar 5'], ['2027-02-01', '2028-02-29', '2027-03-05']],
    ['states one year', ['Dec 1', 'Jan 15, 2029'], ['2028-12-01', '2029-01-15']],
  ])('stay together in a list that %s', (_description, dates, expectedDates) => {
    const { deadlines } = parseLines(dates.map((date) => `Essay ${date}`));

    expect(deadlines.map(({ wallClock }) => wallClock.slice(0, 10))).toEqual(expectedDates);
  });

  it('are uncertain over nine months ahead', () => {
    const { deadlines } = parseLines(
      ['Feb 1', 'May 1', 'Aug 1', 'Nov 1'].map((date) => `Tax ${date}`),
    );

    expect(deadlines.map(({ uncertaintyReason }) => uncertaintyReason)).toEqual([
      null,
      null,
      null,
      'distant-date',
    ]);
  });
});

describe('a heading with a year', () => {
  it.each([
    ['Fall 2027', 'Dec 5', '2027-12-05'],
    ['CS 101: Algorithms, Fall 2027', 'Jan 10', '2028-01-10'],
    ['Spring semester 2028', 'Feb 3', '2028-02-03'],
    ['2027-28', 'Sep 8', '2027-09-08'],
    ['Spring 2027–2028', 'Feb 3', '2028-02-03'],
    ['March 2028', 'Mar 3', '2028-03-03'],
    ['2028', 'Feb 3', '2028-02-03'],
  ])('"%s" places %s on %s', (heading, date, expectedDate) => {
    expect(listRows([heading, `Essay ${date}`])).toEqual([`Essay: ${expectedDate}T17:00`]);
  });

  it('is not the title of the date below it', () => {
    expect(listRows(['Fall 2027', '4 Oct', 'Sketch'])).toEqual(['Sketch: 2027-10-04T17:00']);
  });

  it('applies until the next one', () => {
    expect(listRows(['Fall 2027', 'Essay Oct 1', 'Fall 2028', 'Thesis Oct 1'])).toEqual([
      'Essay: 2027-10-01T17:00',
      'Thesis: 2028-10-01T17:00',
    ]);
  });

  it('makes a date outside its term uncertain', () => {
    expect(listRows(['Fall 2027', 'Essay Jun 1'])).toEqual([
      'Essay: 2027-06-01T17:00 distant-date',
    ]);
  });

  it.each([
    [['Spring 2028 admissions']],
    [['ICML 2028']],
    [['Lab Feb 1', 'Field trip: spring 2028']],
  ])('is not found in %j', (lines) => {
    expect(listRows([...lines, 'Essay Feb 3']).at(-1)).toBe('Essay: 2027-02-03T17:00');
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
