/** The repeats that a task can have, and the wording of those that it cannot. */
import { createRule, type PartRule } from './part-rule';
import type { Part } from './phrase';
import { getTextAfter, getTextBefore } from './scan-text';
import {
  COUNT,
  EVERY,
  FULL_WEEKDAY,
  LAST_DAY_OF,
  MONTH,
  readWeekday,
  WEEKDAY,
  WORD_END,
  WORD_START,
} from './vocabulary';
import type { RepeatInterval } from '../types';

const WEEKLY: RepeatInterval = { unit: 'week', interval: 1 };
const MONTHLY: RepeatInterval = { unit: 'month', interval: 1 };
const FORTNIGHTLY_SOURCE = `bi-?weekly|fortnightly|${EVERY} (?:(?:2|two) weeks|other week|fortnight)`;
/** A weekday is weekly only when no other interval follows it, as one does in "Fridays, biweekly". */
const TRAILING_INTERVAL = `[ ,(]{1,3}(?:${FORTNIGHTLY_SOURCE}|monthly|(?:of )?${EVERY} month)`;
const TRAILING_INTERVAL_PATTERN = new RegExp(`^${TRAILING_INTERVAL}`);
const LEADING_INTERVAL_PATTERN =
  /(?:weekly|nightly|monthly|weeks?|months?|other|alternate|alternating) (?:on )?$/;

const REPEAT_SOURCES: readonly (readonly [source: string, repeat: RepeatInterval])[] = [
  [`weekly|(?:${EVERY}|once a) week|${EVERY}(?= ${WEEKDAY}(?!${TRAILING_INTERVAL}))`, WEEKLY],
  [
    `${FORTNIGHTLY_SOURCE}|${EVERY} other(?= ${WEEKDAY})|(?:${EVERY} other|alternate|alternating)(?= ${FULL_WEEKDAY}s)`,
    { unit: 'week', interval: 2 },
  ],
  [`monthly|(?:${EVERY}|once a) month`, MONTHLY],
  [`quarterly|${EVERY} (?:(?:3|three) months|quarter)`, { unit: 'month', interval: 3 }],
  [`yearly|annually|${EVERY} (?:year|12 months)`, { unit: 'month', interval: 12 }],
];

export const REPEAT_RULES: readonly PartRule[] = [
  ...REPEAT_SOURCES.map(([source, repeat]) =>
    createRule(`${WORD_START}(?:${source})${WORD_END}`, (_groups, span) => [
      { ...span, kind: 'repeat', repeat },
    ]),
  ),
  // "Thursdays" is weekly, unless another interval stands beside it.
  createRule(`${WORD_START}(${FULL_WEEKDAY})s${WORD_END}`, ([weekday], span, { text }) => {
    const weekdayIndex = readWeekday(weekday);
    const datePart: Part = {
      ...span,
      kind: 'date',
      date: { form: 'weekday', weekdayIndex, qualifier: 'none' },
    };
    const hasOtherInterval =
      LEADING_INTERVAL_PATTERN.test(getTextBefore(text, span)) ||
      TRAILING_INTERVAL_PATTERN.test(getTextAfter(text, span));
    return hasOtherInterval ? [datePart] : [{ ...span, kind: 'repeat', repeat: WEEKLY }, datePart];
  }),
  // "the last day of every month"
  createRule(`${WORD_START}${LAST_DAY_OF}${EVERY} month${WORD_END}`, (_groups, span) => [
    { ...span, kind: 'repeat', repeat: MONTHLY },
    { ...span, kind: 'date', date: { form: 'monthEnd', monthCount: 0 } },
  ]),
];

const SUPPORTED_REPEAT = `(?:${REPEAT_SOURCES.map(([source]) => source).join('|')})\\b`;
const UNSUPPORTED_REPEAT_PATTERN = new RegExp(
  `\\b(?:${[
    // "every 3 weeks", "every night"
    `(?!${SUPPORTED_REPEAT})${EVERY} (?:\\w{1,6} )?(?:day|morning|evening|night|week(?:day|end)?|wk|month|mo|quarter|year|yr)s?\\b`,
    // "twice a month", "2x weekly"
    `(?:twice|\\d ?x|${COUNT} times)[ -](?:(?:a|per|${EVERY}) )?(?:day|daily|week|month|quarter|year|annual)`,
    // "semi-monthly", unless it describes a noun.
    `(?:(?:bi|semi|half)[ -]?(?:monthly|yearly|annually)|semi[ -]?weekly)(?! (?!(?:on|at|by|from|starting|due)\\b|${WEEKDAY}|${MONTH})[a-z])`,
    // "most Fridays"
    `(?:most|some) ${FULL_WEEKDAY}s`,
  ].join('|')})`,
);

/** Returns whether `text`, a `ScanText.text`, states a repeat that a task cannot have. */
export function statesUnsupportedRepeat(text: string): boolean {
  return UNSUPPORTED_REPEAT_PATTERN.test(text);
}
