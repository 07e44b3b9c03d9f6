/** Dates that name a month and a day. */
import { createRule, type PartRule } from './part-rule';
import type { DatePart } from './phrase';
import { getTextBefore, type Span } from './scan-text';
import {
  DAY,
  MEASURED_NOUN_PATTERN,
  MONTH,
  NO_UNIT,
  NUMBER_START,
  ORDINAL_SUFFIX,
  readMonth,
  readYear,
  WEEKDAY,
  WORD_END,
  WORD_START,
} from './vocabulary';

const MONTH_COUNT = 12;
const RANGE_SEPARATOR = '(?: ?--? ?| to | through )';
const NUMBER_END = `${WORD_END}(?![:./]\\d)${NO_UNIT}`;
/** The number after a month is not its day when it starts a time: "15 May 5 pm", "15 May 9-11am". */
const DAY_END = `${ORDINAL_SUFFIX}?${NUMBER_END}(?!(?:-\\d\\d?(?::\\d\\d)?)? ?[ap]\\.?m\\b| (?:noon|o'clock))`;
/** Other four-digit numbers are years only before a time, because "1700" may be one itself. */
const YEAR = `(?:(?: ?\\(${WEEKDAY}\\))?(?: ?, ?|[ -])?((?:19|20)\\d\\d|'\\d\\d|[1-9]\\d{3}(?=, \\d\\d?:))${NUMBER_END})?`;

interface DateFields {
  readonly year?: string;
  readonly month: number;
  readonly day?: string;
  /** The first day of a range that ends on `day`. */
  readonly firstDay?: string;
}

function createCalendarPart(span: Span, { year, month, day, firstDay }: DateFields): DatePart {
  return {
    ...span,
    kind: 'date',
    date: { form: 'calendar', year: readYear(year), month, day: Number(day) },
    rangeText: firstDay && `${Number(firstDay)}–${Number(day)}`,
  };
}

function createNumericParts(
  span: Span,
  fields: readonly (string | undefined)[],
  isDotted: boolean,
): DatePart[] {
  const [first, second] = [Number(fields[0]), Number(fields[1])];
  if (Math.min(first, second) > MONTH_COUNT) return [];
  const year = readYear(fields[2]);
  return [{ ...span, kind: 'date', date: { form: 'numeric', year, first, second, isDotted } }];
}

export const ABSOLUTE_DATE_RULES: readonly PartRule[] = [
  // "May 15", "Sept. 15th, 2027"
  createRule(
    `${WORD_START}(${MONTH})[ -]?(?:the )?(${DAY})${DAY_END}${YEAR}`,
    ([month, day, year], span) => [
      createCalendarPart(span, { year, month: readMonth(month), day }),
    ],
  ),
  // "March 24-30". In "Feb 3 - 12 Angry Men", the second number starts the title.
  createRule(
    `${WORD_START}(${MONTH}) ?(${DAY})${ORDINAL_SUFFIX}?(?! - \\d+ (?!aoe)[a-z])${RANGE_SEPARATOR}(${DAY})${DAY_END}${YEAR}`,
    ([month, firstDay, day, year], span) =>
      Number(firstDay) < Number(day)
        ? [createCalendarPart(span, { year, month: readMonth(month), day, firstDay })]
        : [],
  ),
  // "15 May", "the 16th of September 2027". A copied table can lose the space in "Paper13th June".
  createRule(
    `(?:\\bthe )?(?:${NUMBER_START}|(?<=[a-z])(?=${DAY}${ORDINAL_SUFFIX} ))(${DAY})(?:${ORDINAL_SUFFIX}|\\.)?(?: of |[ -])?(?!may (?:be|not|have)\\b)(${MONTH})${YEAR}${WORD_END}`,
    ([day, month, year], span) => [
      createCalendarPart(span, { year, month: readMonth(month), day }),
    ],
  ),
  // "24-30 March". In "Lab 2 - 14 March", the first number ends the title.
  createRule(
    `${NUMBER_START}(${DAY})${ORDINAL_SUFFIX}?(?<![a-z] \\d\\d?(?= - ))${RANGE_SEPARATOR}(${DAY})${ORDINAL_SUFFIX}?(?: of)? (${MONTH})(?! ?${DAY}${DAY_END})${YEAR}`,
    ([firstDay, day, month, year], span) =>
      Number(firstDay) < Number(day)
        ? [createCalendarPart(span, { year, month: readMonth(month), day, firstDay })]
        : [],
  ),
  // "15-May-27", "15/May/2027"
  createRule(
    `${NUMBER_START}(${DAY})[/-](${MONTH})[/-](\\d{4}|\\d\\d)${NUMBER_END}`,
    ([day, month, year], span) => [
      createCalendarPart(span, { year, month: readMonth(month), day }),
    ],
  ),
  // "2027-05-15", "2027/5/15"
  createRule(
    `${NUMBER_START}((?:19|20)\\d\\d)([/.-])(1[0-2]|0?[1-9])\\2(${DAY})(?:${WORD_END}|(?=t\\d))`,
    ([year, , month, day], span) => [createCalendarPart(span, { year, month: Number(month), day })],
  ),
  // "4/5", "1/22/27"
  createRule(
    `${NUMBER_START}(?!24/7(?!/))(${DAY})/(${DAY})(?:/(\\d{4}|\\d\\d))?${NUMBER_END}(?!")`,
    (fields, span, { text }) =>
      fields[2] === undefined && MEASURED_NOUN_PATTERN.test(getTextBefore(text, span))
        ? []
        : createNumericParts(span, fields, false),
  ),
  // "03.02.2027", "3-2-2027", "10.12.27"
  createRule(
    `${NUMBER_START}(?<!\\d-)(${DAY})([.-])(${DAY})\\2(\\d{4}|\\d\\d)${NUMBER_END}`,
    ([first, separator, second, year], span) =>
      createNumericParts(span, [first, second, year], separator === '.'),
  ),
];
