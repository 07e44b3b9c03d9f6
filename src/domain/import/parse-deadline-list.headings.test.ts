import { listRows, parseLines } from '../../../test/support/parse-list';

const AOE = 'Etc/GMT+12';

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
