import { MAX_CALENDAR_SIZE_BYTES } from './import-result';
import { parseCalendar } from './parse-calendar';
import {
  createCalendar,
  createEvent,
  createLargeCalendar,
  createTodo,
} from '../../../test/support/calendar-fixtures';
import { PARSE_CONTEXT, readCalendar, readDeadlines } from '../../../test/support/read-calendar';

const START = 'DTSTART:20270201T220000Z';
const ESSAY = createEvent('UID:essay', 'SUMMARY:Essay', START);

describe('an event', () => {
  it.each([
    ['a UTC time', START, '2027-02-01T22:00:00.000Z'],
    ['seconds', 'DTSTART:20270201T235959Z', '2027-02-01T23:59:00.000Z'],
    ['a floating time', 'DTSTART:20270201T090000', '2027-02-01T14:00:00.000Z'],
    ['a date', 'DTSTART;VALUE=DATE:20270201', '2027-02-01T22:00:00.000Z'],
    ['an undeclared date', 'DTSTART:20270201', '2027-02-01T22:00:00.000Z'],
    ['a repeated parameter', 'DTSTART;VALUE=DATE;VALUE=DATE:20270201', '2027-02-01T22:00:00.000Z'],
    ['a lower-case name', 'dtstart:20270201T220000Z', '2027-02-01T22:00:00.000Z'],
  ])('is due at its start, given as %s, in the device zone', (_, line, deadlineUtc) => {
    expect(readDeadlines(createEvent(line, 'DTEND:20270301T000000Z'))).toMatchObject([
      { deadlineUtc, timeZone: 'America/New_York', uncertaintyReason: null },
    ]);
  });

  it.each([
    [START, { hasOwnTime: true, hasOwnZone: true }],
    ['DTSTART:20270201T090000', { hasOwnTime: true, hasOwnZone: false }],
    ['DTSTART;VALUE=DATE:20270201', { hasOwnTime: false, hasOwnZone: false }],
  ])('reports what %s names', (line, expectedFlags) => {
    expect(readDeadlines(createEvent(line))).toMatchObject([expectedFlags]);
  });

  it('has its unfolded and unescaped description as notes', () => {
    const event = createEvent(START, 'DESCRIPTION:Read ch. 1\\, 2\\nBring a pri', ' ntout');

    expect(readDeadlines(event)[0].notes).toBe('Read ch. 1, 2\nBring a printout');
  });

  it('has its URL as a detail', () => {
    const event = createEvent(START, 'URL;VALUE=URI:https://example.edu/a?b=1;c=2');

    expect(readDeadlines(event)[0].details).toEqual([
      { label: 'Link', value: 'https://example.edu/a?b=1;c=2' },
    ]);
  });

  it('reads a summary whose parameter holds a colon', () => {
    const event = createEvent(START, 'SUMMARY;ALTREP="cid:1";LANGUAGE=en:Quiz: week 2');

    expect(readDeadlines(event)[0].title).toBe('Quiz: week 2');
  });

  it('ignores the description of its alarm', () => {
    const event = createEvent(START, 'BEGIN:VALARM', 'DESCRIPTION:Reminder', 'END:VALARM');

    expect(readDeadlines(event)[0].notes).toBe('');
  });

  it('is skipped when cancelled', () => {
    expect(readDeadlines(createEvent(START, 'STATUS:CANCELLED'))).toEqual([]);
  });

  it('is skipped in a cancellation message', () => {
    expect(readDeadlines('METHOD:CANCEL', ESSAY)).toEqual([]);
  });

  it('is read despite a malformed line', () => {
    expect(readDeadlines(createEvent('this line lost its fold', START))).toHaveLength(1);
  });

  it.each(['DTSTART:20270230T090000', 'DTSTART:next week', 'DTSTART:99991231T235959Z', 'X-A:1'])(
    'is listed as undated with %s',
    (line) => {
      expect(readCalendar([createEvent('SUMMARY:Essay', line)])).toMatchObject({
        deadlines: [],
        undatedLines: ['Essay'],
      });
    },
  );
});

describe('a to-do', () => {
  it.each([
    ['its due time', 'DUE:20270205T120000Z'],
    ['its start plus its duration', 'DURATION:P3DT14H'],
  ])('is due at %s', (_, line) => {
    expect(readDeadlines(createTodo(START, line))[0].deadlineUtc).toBe('2027-02-05T12:00:00.000Z');
  });

  it('is listed as undated when it has only a start', () => {
    expect(readCalendar([createTodo('SUMMARY:Someday', START)]).undatedLines).toEqual(['Someday']);
  });

  it.each(['STATUS:COMPLETED', 'COMPLETED:20270105T120000Z'])('is skipped with %s', (line) => {
    expect(readDeadlines(createTodo('DUE:20270205T120000Z', line))).toEqual([]);
  });
});

describe('the task id', () => {
  const getTaskId = (...lines: string[]) => readDeadlines(createEvent(...lines))[0].calendarTaskId;

  it('stays when an event with a UID is renamed and moved', () => {
    expect(getTaskId('UID:essay', 'SUMMARY:Paper', 'DTSTART:20270301')).toBe(
      getTaskId('UID:essay', 'SUMMARY:Essay', START),
    );
  });

  it('is the one that earlier imports stored', () => {
    expect(getTaskId('UID:essay', START)).toBe('b407e238-3775-51d4-9dc6-745e86b4d703');
  });

  it.each(['a/b?c#d', 'series~2', '\ud800', 'x'.repeat(5000)])('is a UUID for UID %#', (uid) => {
    expect(getTaskId(`UID:${uid}`, START)).toMatch(/^[0-9a-f-]{36}$/);
  });

  it.each([
    ['no UID', 'X-A:1'],
    ['one UID', 'UID:shared'],
  ])('differs between events that have %s', (_, uidLine) => {
    const deadlines = readDeadlines(
      createEvent(uidLine, 'SUMMARY:Quiz', START),
      createEvent(uidLine, 'SUMMARY:Quiz', 'DTSTART:20270208T220000Z'),
      createEvent(uidLine, 'SUMMARY:Lab', START),
    );

    expect(new Set(deadlines.map(({ calendarTaskId }) => calendarTaskId)).size).toBe(3);
  });
});

describe('a file', () => {
  const text = createCalendar(createEvent('UID:essay', 'SUMMARY:Es', ' say', START));

  it.each([
    ['a byte order mark', `\ufeff${text}`],
    ['a blank first line', `\r\n${text}`],
    ['LF line endings', text.replaceAll('\r\n', '\n')],
    ['CR line endings', text.replaceAll('\r\n', '\r')],
    ['doubled line endings', text.replaceAll('\r\n', '\r\r\n')],
    ['an event listed twice', createCalendar(ESSAY, ESSAY)],
    ['an empty calendar before its own', createCalendar() + text],
  ])('reads the same with %s', (_, variant) => {
    expect(parseCalendar(variant, PARSE_CONTEXT)).toEqual(readCalendar([ESSAY]));
  });

  it('gives the latest revision of an event', () => {
    const revision = createEvent('UID:essay', 'SUMMARY:Paper', 'SEQUENCE:2', 'DTSTART:20270301');

    expect(readDeadlines(revision, ESSAY)).toMatchObject([{ title: 'Paper' }]);
  });

  it('is read with 2,000 deadlines', () => {
    expect(parseCalendar(createLargeCalendar(2000), PARSE_CONTEXT).deadlines).toHaveLength(2000);
  });

  it.each([
    ['empty-file', ' \n'],
    ['not-calendar', '{"format":"dueline-backup"}'],
    ['not-calendar', 'BEGIN:VCARD\nFN:Ada\nEND:VCARD'],
    ['web-page', '<!DOCTYPE html><title>Sign in</title>'],
    ['zip-archive', 'PK\u0003\u0004calendar.ics'],
    ['unsupported-encoding', [...text].join('\0')],
    ['damaged-calendar', text.slice(0, -30)],
    ['too-many-deadlines', createLargeCalendar(2001)],
    ['file-too-large', text.padEnd(MAX_CALENDAR_SIZE_BYTES + 1)],
  ])('is refused as %s', (error, refusedText) => {
    expect(parseCalendar(refusedText, PARSE_CONTEXT)).toEqual({ isValid: false, error });
  });
});
