/** The repeats that a task can have. Others, such as "every 3 weeks", stay unread. */
import { createRule, type PartRule } from './part-rule';
import type { Part } from './phrase';
import { getTextBefore } from './scan-text';
import { FULL_WEEKDAY, readWeekday, WEEKDAY, WORD_END, WORD_START } from './vocabulary';
import type { RepeatInterval } from '../types';

const EVERY = '(?:every|each)';
const WEEKLY: RepeatInterval = { unit: 'week', interval: 1 };

const REPEAT_SOURCES: readonly (readonly [source: string, repeat: RepeatInterval])[] = [
  [`weekly|${EVERY} week|${EVERY}(?= ${WEEKDAY})`, WEEKLY],
  [
    `bi-?weekly|fortnightly|${EVERY} (?:(?:2|two) weeks|other week|fortnight|other(?= ${WEEKDAY}))`,
    { unit: 'week', interval: 2 },
  ],
  [`monthly|${EVERY} month`, { unit: 'month', interval: 1 }],
  [`quarterly|${EVERY} (?:(?:3|three) months|quarter)`, { unit: 'month', interval: 3 }],
  [`yearly|annually|${EVERY} (?:year|12 months)`, { unit: 'month', interval: 12 }],
];

export const REPEAT_RULES: readonly PartRule[] = [
  ...REPEAT_SOURCES.map(([source, repeat]) =>
    createRule(`${WORD_START}(?:${source})${WORD_END}`, (_groups, span) => [
      { ...span, kind: 'repeat', repeat },
    ]),
  ),
  // "Thursdays" is weekly, unless another repeat introduces it.
  createRule(`${WORD_START}(${FULL_WEEKDAY})s${WORD_END}`, ([weekday], span, { text }) => {
    const weekdayIndex = readWeekday(weekday);
    const datePart: Part = {
      ...span,
      kind: 'date',
      date: { form: 'weekday', weekdayIndex, qualifier: 'none' },
    };
    const followsRepeat = /(?:weekly|nightly|weeks?) (?:on )?$/.test(getTextBefore(text, span));
    return followsRepeat ? [datePart] : [{ ...span, kind: 'repeat', repeat: WEEKLY }, datePart];
  }),
];
