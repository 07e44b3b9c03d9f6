/**
 * Ways to name a day that the parser does not resolve. They are matched so that their words are not
 * read one by one, as the coming Monday would be in "first Monday of the month".
 */
import { createRule, type PartRule } from './part-rule';
import {
  COUNT,
  DAY,
  EVERY,
  FULL_WEEKDAY,
  MONTH,
  ORDINAL_SUFFIX,
  WEEKDAY,
  WORD_END,
  WORD_START,
} from './vocabulary';

const NUMERIC_ORDINAL = `${DAY}${ORDINAL_SUFFIX}`;
const ORDINAL_WORD = '(?:first|second|third|fourth|fifth)';
const ORDINAL = `(?:${ORDINAL_WORD}|${NUMERIC_ORDINAL})`;
const LAST = `(?:(?:${ORDINAL}|next)(?:[ -]to)?[ -])?(?:last|final)`;
const ANY_WEEKDAY = `(?:${FULL_WEEKDAY}s|${WEEKDAY})`;
const WEEKDAY_SEPARATOR = '(?: ?[,/&+-] ?|,? (?:and|or|to|through) )';
const OTHER_WEEKDAYS = `(?:${WEEKDAY_SEPARATOR}${ANY_WEEKDAY}){1,6}`;
const DAY_NOUN = `(?:(?:business |working |work ?)?day|week(?:day|end)?|${ANY_WEEKDAY})`;
const PERIOD = `(?:(?:(?:the|this|next|a|${EVERY}) )?(?:week|month|quarter|year)|q[1-4]|${MONTH}(?! ?${DAY}(?!\\d)))`;

const UNREAD_DAY_SOURCES = [
  // "last business day of the month", "second week in March"
  `(?:${ORDINAL}|${LAST}) ${DAY_NOUN} (?:of|in) ${PERIOD}`,
  // "start of next month", "first of every month", "end of each quarter"
  `(?:start|beginning|middle|end|${ORDINAL_WORD}|${LAST}) of ${PERIOD}`,
  // "every month end", "mid-month"
  `(?:(?:${EVERY} )?(?:month|quarter|year)[ -]end|mid[ -]?month)`,
  // "15th of next month"
  `${NUMERIC_ORDINAL} of (?:the|this|next) month`,
  // "next month on the 5th"
  `(?:next month|in ${COUNT} months?|in ${MONTH}),? on the ${NUMERIC_ORDINAL}`,
  // "2nd Tuesday"
  `(?:${ORDINAL_WORD}|[1-5]${ORDINAL_SUFFIX}) ${ANY_WEEKDAY}(?!,? ${MONTH})`,
  // "every last Friday", whereas "last Friday" alone is in the past.
  `${EVERY} ${LAST} ${ANY_WEEKDAY}`,
  // "1st and 15th", "first and third Friday"
  `${ORDINAL} ?(?:and|&|/) ?(?:the )?(?:${ORDINAL}|last)(?: ${ANY_WEEKDAY})?(?! (?:of )?${MONTH})`,
  // "every Mon/Wed/Fri", "Mondays and Thursdays", "Monday and Thursday every week"
  `(?:(?:${EVERY} (?:other )?|weekly on )${WEEKDAY}|${FULL_WEEKDAY}s)${OTHER_WEEKDAYS}`,
  `${WEEKDAY}${OTHER_WEEKDAYS}(?:(?<=days)|,? (?:weekly|${EVERY} week))`,
];

export const UNREAD_DAY_RULES: readonly PartRule[] = UNREAD_DAY_SOURCES.map((source) =>
  createRule(`${WORD_START}(?:the )?${source}${WORD_END}`, (_groups, span) => [
    { ...span, kind: 'unreadDay' },
  ]),
);
