import { createEvent, createTodo } from '../../../test/support/calendar-fixtures';
import { PARSE_CONTEXT, readCalendar, readDeadlines } from '../../../test/support/read-calendar';
import { WEEK_MS } from '../time/instant';

const NEW_YORK = 'TZID=America/New_York';

/** It repeats on Thursdays at 23:59 from 7 January, so the next occurrence is on 14 January. */
function createWeeklyQuiz(...lines: string[]) {
  const start = `DTSTART;${NEW_YORK}:20270107T235900`;
  return createEvent('UID:quiz', 'SUMMARY:Quiz', start, 'RRULE:FREQ=WEEKLY', ...lines);
}

function createOverride(originalDate: string, ...lines: string[]) {
  return createEvent('UID:quiz', `RECURRENCE-ID;${NEW_YORK}:${originalDate}T235900`, ...lines);
}

function readWallClocks(...components: string[]) {
  return readDeadlines(...components).map(({ wallClock }) => wallClock);
}

function createSeries(start: string, rule: string) {
  return createEvent(`UID:${start}${rule}`, `DTSTART;${NEW_YORK}:${start}`, `RRULE:${rule}`);
}

describe('a rule', () => {
  it.each([
    ['20270107T235900', 'FREQ=WEEKLY', '2027-01-14T23:59'],
    ['20270201T090000', 'FREQ=WEEKLY;BYDAY=TH', '2027-02-01T09:00'],
    ['20270101T150000', 'FREQ=DAILY', '2027-01-12T15:00'],
    ['20270101T140000', 'FREQ=DAILY', '2027-01-13T14:00'],
    ['19500101T090000', 'FREQ=DAILY', '2027-01-13T09:00'],
    ['20200106T090000', 'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,FR', '2027-01-15T09:00'],
    ['20100131T090000', 'FREQ=MONTHLY', '2027-01-31T09:00'],
    ['20200215T090000', 'FREQ=MONTHLY;INTERVAL=5', '2027-03-15T09:00'],
    ['20260130T090000', 'FREQ=MONTHLY;BYDAY=-1FR', '2027-01-29T09:00'],
    ['16040415T090000', 'FREQ=YEARLY', '2027-04-15T09:00'],
    ['20200101T003000', 'FREQ=HOURLY', '2027-01-12T14:30'],
    ['20261231T090000', 'FREQ=WEEKLY;COUNT=3', '2027-01-14T09:00'],
    ['20261231T090000', 'FREQ=WEEKLY;UNTIL=20270114T140000Z', '2027-01-14T09:00'],
    ['20261231T090000', 'FREQ=WEEKLY;UNTIL=20270114', '2027-01-14T09:00'],
  ])('from %s with %s next falls on %s', (start, rule, wallClock) => {
    expect(readDeadlines(createSeries(start, rule))).toMatchObject([
      { wallClock, uncertaintyReason: null, isNextOccurrence: true, repeat: null },
    ]);
  });

  it.each(['COUNT=2', 'UNTIL=20270114T135900Z', 'UNTIL=20270108'])(
    'gives nothing once it has ended by %s',
    (limit) => {
      expect(readDeadlines(createSeries('20261231T090000', `FREQ=WEEKLY;${limit}`))).toEqual([]);
    },
  );

  it('keeps its wall clock across a clock change', () => {
    expect(readDeadlines(createSeries('20260702T235900', 'FREQ=WEEKLY'))[0].deadlineUtc).toBe(
      '2027-01-15T04:59:00.000Z',
    );
  });

  it('counts as absent when it is empty', () => {
    expect(readDeadlines(createSeries('20270201T090000', ''))[0].uncertaintyReason).toBeNull();
  });

  it('keeps the gap between the start and the due time of a to-do', () => {
    const todo = createTodo(
      'DTSTART:20270104T090000',
      'DUE:20270108T120000',
      'RRULE:FREQ=WEEKLY;BYDAY=MO',
    );

    expect(readWallClocks(todo)).toEqual(['2027-01-15T12:00']);
  });

  it.each([
    'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30',
    'FREQ=DAILY;BYDAY=1MO',
    'FREQ=YEARLY;BYWEEKNO=1',
    'FREQ=SECONDLY',
    'FREQ=HOURLY;INTERVAL=999999999999999999',
    'FREQ=MINUTELY;COUNT=999999999',
    'FREQ=FORTNIGHTLY',
    'INTERVAL=2',
  ])('gives its first date as uncertain when it is %s', (rule) => {
    expect(readDeadlines(createSeries('20260105T090000', rule))).toMatchObject([
      { wallClock: '2026-01-05T09:00', uncertaintyReason: 'unclear-repeat' },
    ]);
  });

  it('is expanded after a rule that never ends', () => {
    const endlessSeries = createSeries('20260105T090000', 'FREQ=SECONDLY');

    expect(readWallClocks(endlessSeries, createWeeklyQuiz())[1]).toBe('2027-01-14T23:59');
  });

  it('is expanded for each of 2,000 old weekly series', () => {
    const events = Array.from({ length: 2000 }, (_, index) =>
      createEvent(`UID:${index}`, 'DTSTART:20100107T120000Z', 'RRULE:FREQ=WEEKLY'),
    );

    expect(new Set(readWallClocks(...events))).toEqual(new Set(['2027-01-14T07:00']));
  });
});

describe('exceptions', () => {
  it.each([
    `EXDATE;${NEW_YORK}:20270114T235900`,
    'EXDATE:20270115T045900Z',
    'EXDATE:20270114T235900',
    'EXDATE;VALUE=DATE:20270107,20270114',
  ])('%s skips an occurrence', (line) => {
    expect(readWallClocks(createWeeklyQuiz(line))).toEqual(['2027-01-21T23:59']);
  });

  it('RDATE adds an occurrence', () => {
    const quiz = createWeeklyQuiz(`RDATE;${NEW_YORK}:20270113T100000`);

    expect(readWallClocks(quiz)).toEqual(['2027-01-13T10:00']);
  });

  it.each([
    ['postpones the next occurrence', '20270114', '20270116T100000', '2027-01-16T10:00'],
    ['postpones it past the one after', '20270114', '20270125T100000', '2027-01-21T23:59'],
    ['postpones a past occurrence', '20270107', '20270113T100000', '2027-01-13T10:00'],
    ['advances a later occurrence', '20270128', '20270113T100000', '2027-01-13T10:00'],
  ])('an override %s', (_, originalDate, start, wallClock) => {
    const override = createOverride(originalDate, `DTSTART;${NEW_YORK}:${start}`);

    expect(readWallClocks(override, createWeeklyQuiz())).toEqual([wallClock]);
  });

  it('a cancelled override skips its occurrence', () => {
    const override = createOverride('20270114', 'DTSTART:20270115T045900Z', 'STATUS:CANCELLED');

    expect(readWallClocks(createWeeklyQuiz(), override)).toEqual(['2027-01-21T23:59']);
  });

  it('an override takes the text that it omits from its series', () => {
    const override = createOverride('20270114', 'DTSTART:20270116', 'DESCRIPTION:Open book');

    expect(readDeadlines(createWeeklyQuiz(), override)).toMatchObject([
      { title: 'Quiz', notes: 'Open book' },
    ]);
  });

  it('an override is read without its series', () => {
    expect(readWallClocks(createOverride('20270114', 'DTSTART:20270116T100000'))).toEqual([
      '2027-01-16T10:00',
    ]);
  });

  it('an override of all later occurrences makes the row uncertain', () => {
    const override = createEvent(
      'UID:quiz',
      'RECURRENCE-ID;RANGE=THISANDFUTURE:20270108T045900Z',
      'DTSTART:20270108T120000Z',
    );

    expect(readDeadlines(createWeeklyQuiz(), override)[0].uncertaintyReason).toBe('unclear-repeat');
  });
});

describe('the task id of an occurrence', () => {
  const getTaskId = (components: string[], parseContext = PARSE_CONTEXT) =>
    readCalendar(components, parseContext).deadlines[0].calendarTaskId;

  it('stays when an override moves it', () => {
    const override = createOverride('20270114', 'DTSTART:20270116T100000Z');

    expect(getTaskId([createWeeklyQuiz(), override])).toBe(getTaskId([createWeeklyQuiz()]));
  });

  it('differs from that of the next occurrence', () => {
    const nextWeek = { ...PARSE_CONTEXT, nowMs: PARSE_CONTEXT.nowMs + WEEK_MS };

    expect(getTaskId([createWeeklyQuiz()], nextWeek)).not.toBe(getTaskId([createWeeklyQuiz()]));
  });

  it('does not depend on the device zone', () => {
    const rent = [createEvent('UID:rent', 'DTSTART;VALUE=DATE:20260101', 'RRULE:FREQ=MONTHLY')];

    expect(getTaskId(rent, { ...PARSE_CONTEXT, timeZone: 'Asia/Tokyo' })).toBe(getTaskId(rent));
  });
});
