/**
 * Dates and durations through chrono-node. It computes with Date's local fields, so it receives a
 * reference whose local fields hold the required date, and only calendar fields are read back.
 */
import { casual, Chrono, GB, type Parser } from 'chrono-node/en';

import { DAY_MS, formatInstant } from '../time/instant';
import {
  addDays,
  getDatePart,
  getDayOfMonth,
  getMonthIndex,
  getMonthStart,
  getWeekdayIndex,
  getYear,
} from '../time/wall-clock';

export interface DateContext {
  readonly today: string;
  readonly isMonthFirst: boolean;
}

export interface ParsedDate {
  readonly date: string;
  /** True for "fri", which also names the same day of the next week. */
  readonly isWeekdayOnly: boolean;
  /** True for "Fri May 15" when the next 15 May is not a Friday, so the year is in doubt. */
  readonly hasWeekdayConflict: boolean;
}

type ChronoResult = ReturnType<typeof casual.parse>[number];

const MAX_YEARS_BEFORE = 10;
const MAX_YEARS_AFTER = 50;
const MAX_SHORT_YEARS_AFTER = 2;

/** No zone has a transition at noon. */
const REFERENCE_HOUR = 12;
/** No zone has a transition within `MAX_DURATION_MS` after this date. */
const DURATION_REFERENCE_DATE = '2023-06-01';
const MAX_DURATION_MS = 90 * DAY_MS;

/** Matches the start of every supported date. Other text is rejected without running chrono. */
const DATE_START_PATTERN =
  /^(?:\d|jan|feb|mar|apr|may|ju[nl]|aug|sep|oct|nov|dec|mon|tue|wed|thu|fri|sat|sun|to[dmn]|tmr|(?:this|next|in|within|end|day|the|a|one|two|three) )/i;
const NUMERIC_DATE_PATTERN = /(?:^|[ ,])\d{1,2}[/.-]\d/;
const NON_DEADLINE_PATTERN =
  /\b(?:last|past|ago|yesterday|weekend|weekday|for|morning|afternoon|evening|night)\b|^24\/7$/i;
const RELATIVE_DEADLINE_PATTERN = /^(?:in|within) | (?:from|after|before) |\bend of /i;
/** In "ICML 2027 May 15" the year belongs to the title. */
const LEADING_YEAR_PATTERN = /^\d{3,4},? /;
const SHORT_YEAR_PATTERN = /^\d{1,2} [a-z]+\.? \d\d$/i;

/** The words that end a relative offset, as in "3 days from now" or "2 weeks before May 15". */
const OFFSET_WORD_PATTERN = /ago|before|earlier|later|after|from|henceforth|forward|out/i;
const NO_MATCH_PATTERN = /(?!)/;

/**
 * Skips `parser` if it reads relative offsets and the text has none. Those two patterns take most
 * of the first parse to compile. chrono exports no parser class, so they are identified by content.
 */
function skipUnneededOffsetParser(parser: Parser): Parser {
  return {
    pattern(context) {
      const pattern = parser.pattern(context);
      const isOffsetParser = pattern.source.includes('earlier') || pattern.source.includes('later');
      return isOffsetParser && !OFFSET_WORD_PATTERN.test(context.text) ? NO_MATCH_PATTERN : pattern;
    },
    extract: (context, match) => parser.extract(context, match),
  };
}

function createDateParser({ parsers, refiners }: Chrono): Chrono {
  return new Chrono({ parsers: parsers.map(skipUnneededOffsetParser), refiners });
}

const monthFirstParser = createDateParser(casual);
const dayFirstParser = createDateParser(GB);

/** Returns chrono's result if it is a single date that spans all of `text`. */
function parseWholeText(text: string, context: DateContext): ChronoResult | null {
  const { today, isMonthFirst } = context;
  const reference = new Date(
    getYear(today),
    getMonthIndex(today),
    getDayOfMonth(today),
    REFERENCE_HOUR,
  );
  // The day-first parser reads "May 15" as May 2015, so it receives numeric dates only.
  const parser =
    !isMonthFirst && NUMERIC_DATE_PATTERN.test(text) ? dayFirstParser : monthFirstParser;
  const [result] = parser.parse(text, reference, { forwardDate: true });
  return result?.text === text && !result.end ? result : null;
}

/** Returns the calendar fields of `result` as if they were in UTC; NaN if they overflow. */
function getFieldsMs({ start }: ChronoResult): number {
  return Date.UTC(
    start.get('year') ?? NaN,
    (start.get('month') ?? NaN) - 1,
    start.get('day') ?? NaN,
    start.get('hour') ?? NaN,
    start.get('minute') ?? NaN,
  );
}

function isSingleDay(result: ChronoResult): boolean {
  if (result.start.isCertain('hour') || result.start.isCertain('timezoneOffset')) return false;
  if (result.tags().has('result/relativeDate')) return RELATIVE_DEADLINE_PATTERN.test(result.text);
  return result.start.isCertain('day') || result.start.isCertain('weekday');
}

function hasPlausibleYear({ text, start }: ChronoResult, context: DateContext): boolean {
  const yearsAfter = (start.get('year') ?? NaN) - getYear(context.today);
  // "Chapter 5 May 15" ends in 15 May, not in 5 May 2015.
  if (SHORT_YEAR_PATTERN.test(text)) {
    return !context.isMonthFirst && yearsAfter >= 0 && yearsAfter <= MAX_SHORT_YEARS_AFTER;
  }
  return yearsAfter >= -MAX_YEARS_BEFORE && yearsAfter <= MAX_YEARS_AFTER;
}

/** Rewrites "the 1st of May", "May 1 '27", "next week on fri" and "May 15 (Sat" for chrono. */
function rewriteForChrono(text: string): string {
  return text
    .replace(/\bthe (?=\d)/i, '')
    .replace(/ '(\d\d)$/, ' 20$1')
    .replace(/^((?:this|next) week),? (?:on )?([a-z]+)$/i, '$2 $1')
    .replace(/^(.+) \(((?:mon|tue|wed|thu|fri|sat|sun)[a-z]*)$/i, '$2 $1');
}

/** Returns the next date with the day in "the 15th", a form that chrono does not know. */
function parseDayOfMonth(text: string, today: string): ParsedDate | null {
  const match = /^the (\d\d?)(?:st|nd|rd|th)$/i.exec(text);
  if (!match) return null;
  const day = Number(match[1]);
  const date = [0, 1, 2]
    .map((monthOffset) => addDays(getMonthStart(today, monthOffset), day - 1))
    .find((candidate) => candidate >= today && getDayOfMonth(candidate) === day);
  return date ? { date, isWeekdayOnly: false, hasWeekdayConflict: false } : null;
}

/** Returns the day that all of `text` names. Without a year it is `context.today` or later. */
export function parseDate(text: string, context: DateContext): ParsedDate | null {
  if (!DATE_START_PATTERN.test(text) || text.includes(':')) return null;
  if (NON_DEADLINE_PATTERN.test(text) || LEADING_YEAR_PATTERN.test(text)) return null;
  const result = parseWholeText(rewriteForChrono(text), context);
  if (!result) return parseDayOfMonth(text, context.today);
  if (!isSingleDay(result) || !hasPlausibleYear(result, context)) return null;

  const { start } = result;
  const date = getDatePart(formatInstant(getFieldsMs(result)));
  const hasWeekday = start.isCertain('weekday');
  return {
    date,
    isWeekdayOnly: hasWeekday && !start.isCertain('day'),
    hasWeekdayConflict:
      hasWeekday && !start.isCertain('year') && start.get('weekday') !== getWeekdayIndex(date),
  };
}

/** Returns the milliseconds in "in 3 hours" or "within 1h 30m". Whole days are dates instead. */
export function parseDurationMs(text: string): number | null {
  if (!/^(?:in|within) .*(?:h|hrs?|hours?|m|mins?|minutes?)$/i.test(text)) return null;
  if (/\d ?[ap]m$/i.test(text)) return null;
  const result = parseWholeText(text, { today: DURATION_REFERENCE_DATE, isMonthFirst: true });
  if (!result?.tags().has('result/relativeDateAndTime')) return null;

  const durationMs =
    getFieldsMs(result) - Date.parse(`${DURATION_REFERENCE_DATE}T${REFERENCE_HOUR}:00:00Z`);
  return durationMs > 0 && durationMs <= MAX_DURATION_MS ? durationMs : null;
}
