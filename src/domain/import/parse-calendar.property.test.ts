import fc from 'fast-check';
import ICAL from 'ical.js';
import * as S from 'sury';

import { MAX_IMPORTED_DEADLINE_COUNT } from './import-result';
import { parseCalendar } from './parse-calendar';
import { createReviewRows } from './review-rows';
import { buildImportedTask } from './review-selection';
import { indexTasks } from './review-status';
import {
  CENTRAL_EUROPE_OBSERVANCES,
  createCalendar,
  createEvent,
  createTodo,
  createZoneDefinition,
} from '../../../test/support/calendar-fixtures';
import { PARSE_CONTEXT } from '../../../test/support/read-calendar';
import { instantSchema } from '../records/value-schemas';
import { validateDetail, validateNotes, validateTitle } from '../tasks/task-validation';
import { isKnownZone } from '../time/time-zone';

const OPTIONS = { seed: 2027, numRuns: 300 };

const SAMPLE_TEXT = createCalendar(
  createZoneDefinition('Custom', CENTRAL_EUROPE_OBSERVANCES),
  createEvent(
    'UID:quiz',
    'SUMMARY:Quiz',
    'DTSTART;TZID=Custom:20270107T235900',
    'RRULE:FREQ=WEEKLY;INTERVAL=2;BYDAY=TH;UNTIL=20270601T000000Z',
    'EXDATE;TZID=Custom:20270121T235900',
  ),
  createEvent(
    'UID:quiz',
    'RECURRENCE-ID:20270204T225900Z',
    'DTSTART;TZID=Asia/Tokyo:20270205T100000',
  ),
  createEvent('SUMMARY:Essay', 'DTSTART;VALUE=DATE:20270201', 'URL:https://example.edu'),
  createTodo('UID:rent', 'DTSTART:20260101T090000', 'DURATION:P2D', 'RRULE:FREQ=MONTHLY;COUNT=20'),
);

const fragments = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 8 }),
  fc.nat(9999).map(String),
  fc.constantFrom(
    '',
    '\r\n',
    '\r\n ',
    ';',
    ':',
    '=',
    '"',
    '\\',
    '-',
    '9'.repeat(20),
    'x'.repeat(6000),
  ),
  fc.constantFrom(...SAMPLE_TEXT.split('\r\n')).map((line) => `\r\n${line}\r\n`),
);

/** Each edit replaces a few characters of the sample with a fragment. */
const mutatedTexts = fc
  .array(fc.tuple(fc.nat(SAMPLE_TEXT.length), fc.nat(6), fragments), { minLength: 1, maxLength: 6 })
  .map((edits) =>
    edits.reduce(
      (text, [index, length, fragment]) =>
        text.slice(0, index) + fragment + text.slice(index + length),
      SAMPLE_TEXT,
    ),
  );

function createRulePart(name: string, values: fc.Arbitrary<string | number>) {
  return fc
    .array(values, { minLength: 1, maxLength: 3 })
    .map((list) => `${name}=${list.join(',')}`);
}

const rules = fc
  .tuple(
    fc.constantFrom('SECONDLY', 'MINUTELY', 'HOURLY', 'DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'),
    fc.array(
      fc.oneof(
        createRulePart('INTERVAL', fc.integer({ min: -1, max: 1200 })),
        createRulePart('COUNT', fc.integer()),
        createRulePart('BYDAY', fc.constantFrom('MO', 'SU', '5FR', '-1TU', '53WE')),
        createRulePart('BYMONTH', fc.integer({ min: 1, max: 12 })),
        createRulePart('BYMONTHDAY', fc.integer({ min: -31, max: 31 })),
        createRulePart('BYYEARDAY', fc.integer({ min: -366, max: 366 })),
        createRulePart('BYWEEKNO', fc.integer({ min: -53, max: 53 })),
        createRulePart('BYSETPOS', fc.integer({ min: -9, max: 9 })),
        createRulePart('BYHOUR', fc.nat(23)),
      ),
      { maxLength: 4 },
    ),
  )
  .map(([frequency, parts]) => ['RRULE:FREQ=' + frequency, ...parts].join(';'));

const ruleTexts = fc
  .tuple(fc.integer({ min: 1000, max: 9999 }), fc.constantFrom('0101', '0229', '1231'), rules)
  .map(([year, day, rule]) => createCalendar(createEvent(`DTSTART:${year}${day}T090000Z`, rule)));

/** Returns every way in which the tasks that `text` would add are invalid. */
function listViolations(text: string) {
  const result = parseCalendar(text, PARSE_CONTEXT);
  const rows = createReviewRows(result.isValid ? result.deadlines : []);
  return rows
    .map((row) => buildImportedTask(row, indexTasks([]), []).fields)
    .flatMap(({ title, notes, details, deadlineUtc, timeZone }) => [
      validateTitle(title),
      validateNotes(notes),
      ...details.map(validateDetail),
      S.parseAsResult(instantSchema, deadlineUtc).success ? null : deadlineUtc,
      isKnownZone(timeZone) ? null : timeZone,
    ])
    .filter((violation) => violation !== null);
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['arbitrary text', fc.array(fragments, { maxLength: 40 }).map((list) => list.join(''))],
  ['a mutated calendar', mutatedTexts],
  ['an arbitrary rule', ruleTexts],
])('gives an error or valid tasks for %s, and never throws', (_, texts) => {
  fc.assert(
    fc.property(texts, (text) => {
      expect(listViolations(text)).toEqual([]);
    }),
    OPTIONS,
  );
});

it('hands ical.js no more text than the file has', () => {
  const parseSpy = jest.spyOn(ICAL.parse, 'property');

  fc.assert(
    fc.property(mutatedTexts, (text) => {
      parseSpy.mockClear();
      parseCalendar(text, PARSE_CONTEXT);
      const parsedText = parseSpy.mock.calls.map(([line]) => line).join('');
      expect(parsedText.length).toBeLessThanOrEqual(text.length);
    }),
    OPTIONS,
  );
});

it('reads no date after the first deadline over the limit', () => {
  const parseSpy = jest.spyOn(ICAL.parse, 'property');
  const events = Array.from({ length: 2 * MAX_IMPORTED_DEADLINE_COUNT }, (_, index) =>
    createEvent(`UID:${index}`, 'DTSTART:20270301T090000Z'),
  );

  parseCalendar(createCalendar(...events), PARSE_CONTEXT);

  const dateLines = parseSpy.mock.calls.filter(([line]) => line.startsWith('DTSTART'));
  expect(dateLines).toHaveLength(MAX_IMPORTED_DEADLINE_COUNT + 1);
});

it('takes no more rule steps for 400 endless rules than for 40', () => {
  const stepSpy = jest.spyOn(ICAL.RecurIterator.prototype, 'check_contracting_rules');
  function countSteps(eventCount: number) {
    const events = Array.from({ length: eventCount }, (_, index) =>
      createEvent(`UID:${index}`, 'DTSTART:20200101T090000Z', 'RRULE:FREQ=SECONDLY'),
    );
    stepSpy.mockClear();
    parseCalendar(createCalendar(...events), PARSE_CONTEXT);
    return stepSpy.mock.calls.length;
  }

  const smallFileStepCount = countSteps(40);

  expect(smallFileStepCount).toBeGreaterThan(0);
  expect(countSteps(400)).toBe(smallFileStepCount);
});
