/** Days and durations that are counted from now. */
import { createRule, type PartRule } from './part-rule';
import type { DateValue, Part, WeekdayDate } from './phrase';
import { getSpanText, getTextBefore, type Span } from './scan-text';
import {
  COUNT,
  DAY,
  EVERY,
  LAST_DAY_OF,
  MONTH,
  NUMBER_START,
  ORDINAL_SUFFIX,
  readCount,
  readMonth,
  readWeekday,
  readYear,
  WEEKDAY,
  WORD_END,
  WORD_START,
} from './vocabulary';
import { HOUR_MS, MINUTE_MS } from '../time/instant';

const DAY_UNIT = '(day|week|fortnight|month|year)s?';
const UNIT_LENGTHS: Readonly<Record<string, readonly [dayCount: number, monthCount: number]>> = {
  day: [1, 0],
  week: [7, 0],
  fortnight: [14, 0],
  month: [0, 1],
  year: [0, 12],
};
const HOUR_UNIT = ' ?(?:hours?|hrs?|h)';
const MINUTE_UNIT = ' ?(?:minutes?|mins?|m)';
const END_OF = '(?:the )?end of ';

function createDateParts(span: Span, date: DateValue): Part[] {
  return [{ ...span, kind: 'date', date }];
}

export function createDayOffsetParts(span: Span, dayCount: number): Part[] {
  return createDateParts(span, { form: 'relative', dayCount, monthCount: 0 });
}

function readUnitOffset([count, unit = '']: readonly (string | undefined)[], span: Span): Part[] {
  const [dayCount, monthCount] = UNIT_LENGTHS[unit] ?? [0, 0];
  return createDateParts(span, {
    form: 'relative',
    dayCount: dayCount * readCount(count),
    monthCount: monthCount * readCount(count),
  });
}

function createDurationParts(span: Span, hourCount: number, minuteCount: number): Part[] {
  const durationMs = hourCount * HOUR_MS + minuteCount * MINUTE_MS;
  return durationMs > 0 ? [{ ...span, kind: 'duration', durationMs }] : [];
}

function readWeekdayQualifier(text: string): WeekdayDate['qualifier'] {
  if (text.includes('next week')) return 'nextWeek';
  return text.startsWith('next') ? 'next' : 'none';
}

export const RELATIVE_DATE_RULES: readonly PartRule[] = [
  createRule(`${WORD_START}today${WORD_END}`, (_groups, span) => createDayOffsetParts(span, 0)),
  createRule(
    `${WORD_START}((?:the )?day after )?(?:tomm?orr?ow|tmrw?)${WORD_END}`,
    ([dayAfter], span) => createDayOffsetParts(span, dayAfter ? 2 : 1),
  ),
  // "fri", "next Saturday", "next week on Friday", "Friday next week"
  createRule(
    `${WORD_START}(?:(?:this|next) week,? (?:on )?|(?:this coming|this|coming|next) )?(${WEEKDAY})(?:,? (?:of )?(?:this|next) week${WORD_END})?`,
    ([weekday], span, { text, casedText }) => {
      const isExamName =
        /^SAT\.?$/.test(getSpanText(casedText, span)) &&
        !/\b(?:due|by|on):? $/.test(getTextBefore(text, span));
      if (isExamName) return [];
      const qualifier = readWeekdayQualifier(getSpanText(text, span));
      return createDateParts(span, {
        form: 'weekday',
        weekdayIndex: readWeekday(weekday),
        qualifier,
      });
    },
  ),
  // "the 22nd", "22nd"
  createRule(`(?:\\bthe )?${NUMBER_START}(${DAY})${ORDINAL_SUFFIX}${WORD_END}`, ([day], span) =>
    createDateParts(span, { form: 'dayOfMonth', day: Number(day) }),
  ),
  createRule(
    `${WORD_START}(?:in|within) (${COUNT}) ${DAY_UNIT}(?:'? time)?${WORD_END}`,
    readUnitOffset,
  ),
  createRule(`${WORD_START}(?:in )?(${COUNT}) ${DAY_UNIT} from now${WORD_END}`, readUnitOffset),
  // "2 weeks before", "a week on", which shift the date that follows, unlike "twice a week on".
  createRule(
    `${WORD_START}(?<!${EVERY} |twice |times )(?:(${COUNT}) (day|week)s? (before|after|from)|a week on)(?= )`,
    ([count = '1', unit = 'week', direction], span) => {
      const dayCount = readCount(count) * (unit === 'week' ? 7 : 1);
      return [
        { ...span, kind: 'dayShift', dayCount: direction === 'before' ? -dayCount : dayCount },
      ];
    },
  ),
  createRule(
    `${WORD_START}(?:${LAST_DAY_OF}(?:the |this |(next ))?month|eom)${WORD_END}`,
    ([next], span) => createDateParts(span, { form: 'monthEnd', monthCount: next ? 1 : 0 }),
  ),
  createRule(
    `${WORD_START}${END_OF}(${MONTH})(?:,? (20\\d\\d))?${WORD_END}`,
    ([month, year], span) =>
      createDateParts(span, {
        form: 'namedMonthEnd',
        year: readYear(year),
        month: readMonth(month),
      }),
  ),
  createRule(
    `${WORD_START}(?:${END_OF}(?:the |this )?week(?! \\d)|eow)${WORD_END}`,
    (_groups, span) => createDateParts(span, { form: 'weekEnd' }),
  ),
  // "in 3 hours", "within 1h 30m", "in an hour and a half"
  createRule(
    `${WORD_START}(?:in|within) (\\d\\d?\\.\\d\\d?|${COUNT})${HOUR_UNIT}(?:(?: and)? ?(\\d\\d?)${MINUTE_UNIT}|( and a half))?${WORD_END}`,
    ([hours, minutes, half], span) =>
      createDurationParts(span, readCount(hours), half ? 30 : Number(minutes ?? 0)),
  ),
  createRule(
    `${WORD_START}(?:in|within) (?:(\\d{1,3}|five|ten)${MINUTE_UNIT}|half an hour)${WORD_END}`,
    ([minutes = '30'], span) => createDurationParts(span, 0, readCount(minutes)),
  ),
];
