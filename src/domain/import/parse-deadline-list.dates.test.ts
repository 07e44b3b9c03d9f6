import { listRows, parseLines } from '../../../test/support/parse-list';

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

describe('a repeat in a list', () => {
  it('is uncertain when a task cannot follow it', () => {
    expect(listRows(['Rent monthly from end of April'])).toEqual([
      'Rent: 2027-04-30T17:00 unclear-text',
    ]);
  });

  it('is an undated line when its day is not resolved', () => {
    const line = 'Report first Monday of every month';

    expect(parseLines([line]).undatedLines).toEqual([line]);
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
