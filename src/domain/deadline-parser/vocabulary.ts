/** The words and pattern fragments that several rules share. Fragments match lower-case text. */
import { normalizeDigits } from '../text/digits';
import { MONTH_NAMES, WEEKDAY_NAMES } from '../time/calendar-names';

const MONTH_PREFIXES = MONTH_NAMES.map((name) => name.slice(0, 3).toLowerCase());
const WEEKDAY_PREFIXES = WEEKDAY_NAMES.map((name) => name.slice(0, 3).toLowerCase());
const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');

/** Unlike `\b`, these treat an accented letter as part of a word. */
export const WORD_START = '(?<![\\w\\u00c0-\\u024f])';
export const WORD_END = '(?![\\w\\u00c0-\\u024f])';
/** A number that is not the rest of another, an amount of money or a UTC offset. */
export const NUMBER_START = '(?<![\\w$£€#]|\\d[.,:/]|(?:utc|gmt) ?[+-] ?)';
/** Rejects a number that counts something: "15%" or "10 pages". */
export const NO_UNIT =
  '(?! ?%|[ -]?(?:pages?|words?|points?|pts|marks?|credits?|mins?|minutes?)\\b)';

const FULL_MONTH = `(?:${MONTH_NAMES.join('|').toLowerCase()})`;
export const MONTH = `(?:${FULL_MONTH}(?![a-z])|(?:sept|${MONTH_PREFIXES.join('|')})(?![a-z])(?:(?<!may)\\.)?)`;
export const FULL_WEEKDAY = `(?:${WEEKDAY_NAMES.join('|').toLowerCase()})`;
export const WEEKDAY = `(?:${FULL_WEEKDAY}${WORD_END}|(?:tues|weds|thurs?|${WEEKDAY_PREFIXES.join('|')})${WORD_END}\\.?)`;
export const DAY = '(?:3[01]|[12]\\d|0?[1-9])';
export const ORDINAL_SUFFIX = '(?:st|nd|rd| ?th)';
export const NUMBER_WORD = `(?:${NUMBER_WORDS.join('|')})`;
export const COUNT = `(?:\\d{1,3}|an?|${NUMBER_WORD})`;
export const EVERY = '(?:every|each)';
export const LAST_DAY_OF = '(?:the )?(?:end|last day) of ';

/** A short number that ends a text, as in "Lab 2", is a time only after a preposition. */
const NUMBER_HINT = '\\d\\D|\\d{3}|(?:at|by|before|@)\\s?\\d';
/** Every date, time and repeat that the rules read holds one of these fragments. */
const DATE_HINT_PATTERN = new RegExp(
  `${NUMBER_HINT}|${MONTH}|${WEEKDAY}|day|week|month|year|night|noon|tom+or|tmr|quarter|annual|morning|evening|business|\\b(?:eo[dwm]|cob)\\b|in (?:${COUNT}|half an) ?[hm]`,
  'i',
);

/** Words that follow a complete phrase. Any other word may be a noun that the phrase describes. */
const FUNCTION_WORDS =
  'about and as at because but by deadline due for from if in is latest on online or otherwise please pls re sharp so thanks the then through to until using via when which with';
const CONTENT_WORD_PATTERN = new RegExp(
  `^[ -]?(?!(?:${FUNCTION_WORDS.replaceAll(' ', '|')})\\b)[a-z\\u00c0-\\u024f]`,
);

/** Nouns after which "4/5" is a fraction, a score or a pair of numbers. */
const MEASURED_NOUNS =
  'part pt chapter ch page step section unit lesson module exercise problem question episode season round phase sprint week day level grade year size room score scored rate rated rating version volume dose batch ratio fraction';
/** Nouns after which a number is a label, as in "Lab 2". */
const NUMBERED_NOUNS = `${MEASURED_NOUNS} assignment checkpoint draft essay exam form homework hw issue lab lecture midterm milestone paper project ps pset quiz reading report session set sheet task test worksheet`;

function createNounPattern(nouns: string): RegExp {
  return new RegExp(`\\b(?:${nouns.replaceAll(' ', '|')})s?\\.? $`);
}

export const MEASURED_NOUN_PATTERN = createNounPattern(MEASURED_NOUNS);
export const NUMBERED_NOUN_PATTERN = createNounPattern(NUMBERED_NOUNS);

/** Returns false when no rule can match `text`, at a fraction of the cost of running them. */
export function mayHoldDateOrTime(text: string): boolean {
  return DATE_HINT_PATTERN.test(normalizeDigits(text));
}

export function startsWithContentWord(text: string): boolean {
  return CONTENT_WORD_PATTERN.test(text);
}

/** Returns 1 for a match of `MONTH` that is January. */
export function readMonth(text = ''): number {
  return MONTH_PREFIXES.indexOf(text.slice(0, 3)) + 1;
}

/** Returns 0 for a match of `WEEKDAY` that is Sunday. */
export function readWeekday(text = ''): number {
  return WEEKDAY_PREFIXES.indexOf(text.slice(0, 3));
}

/** Returns the value of a match of `COUNT`, or of a decimal number. */
export function readCount(text = ''): number {
  if (/^an?$/.test(text)) return 1;
  return NUMBER_WORDS.indexOf(text) + 1 || Number(text);
}

/** Returns the year for "2027", "27" or "'27". */
export function readYear(text: string | undefined): number | null {
  if (text === undefined) return null;
  const year = Number(text.replace("'", ''));
  return year < 100 ? 2000 + year : year;
}
