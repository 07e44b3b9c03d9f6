/** Detects a date, time, zone or repeat that no rule has read, and that could change a deadline. */
import {
  findMainDate,
  findPart,
  hasDate,
  hasTime,
  hasZone,
  isAbsoluteDate,
  type Phrase,
} from './phrase';
import { statesUnsupportedRepeat } from './repeat-rules';
import {
  getTextAfter,
  getTextBefore,
  isLeadingSpan,
  type ScanText,
  type Span,
  splitAroundSpans,
} from './scan-text';
import { COUNT, MONTH, NO_UNIT, NUMBER_WORD, startsWithContentWord, WEEKDAY } from './vocabulary';

function createAlternation(sources: readonly string[]): RegExp {
  return new RegExp(sources.join('|'));
}

const TIME_PATTERN = createAlternation([
  '\\d:\\d\\d|\\d-?ish\\b|(?:\\bat |@ ?)\\d',
  `(?:\\d|\\b${NUMBER_WORD}) ?[ap]\\.?m\\b|\\bat ${NUMBER_WORD}\\b`,
  "\\b(?:noon|midnight|o'?clock|(?:half|quarter) (?:past|to)|first thing)\\b",
  '\\b(?:before|b4|by|after|in|during|(?:start|beginning|end) of) (?:the )?(?:class|lecture|lab|seminar|section|recitation|tutorial|lunch|breakfast|dinner)\\b',
  '\\b(?:at lunch|(?:lunch|dinner) ?time|(?:in the|early|late) (?:morning|afternoon|evening|night))\\b',
]);
/** Words that are a time only straight after a day: "friday am", "friday from 2 to 4". */
const ADJACENT_TIME_PATTERN = new RegExp(
  `^,? (?:[ap]m|(?:around|by|from|half) (?:\\d\\d?|${NUMBER_WORD})|\\d\\d?-\\d\\d?)\\b${NO_UNIT}`,
);
const OTHER_WEEK_PATTERN = createAlternation([
  '\\b(?:next|nxt|last|following) (?:week|wk|month|year|term|semester)',
  `\\b(?:in|of) ${MONTH}|\\bthe \\d\\d?(?:st|nd|rd|th)(?! [a-z])`,
  '\\bof (?:[a-z]+ )?(?:week|wk)\\b|\\bbefore (?:[a-z]+ )?break\\b|\\bfrom now\\b|\\bnxt\\b',
]);
/** Words beside a weekday that say which one it is: "week 5 friday", "fri (wk 5)". */
const WEEK_BEFORE_PATTERN = /\b(?:week|wk) \d+[ ,:]+$/;
const WEEK_AFTER_PATTERN = /^[ ,(]+(?:week|wk) ?\d/;
/** The rest of an amount of time: "in a week and a half", "in a day or two", "friday + 2 days". */
const AMOUNT_AFTER_PATTERN = new RegExp(
  `^ (?:(?:and|plus|\\+) (?:a half|${COUNT} (?:hour|day|week)s?)|or ${COUNT})\\b`,
);
/** An offset from an event, as in "3 days before the exam on Feb 10". */
const OFFSET_PATTERN = /\b(?:day|week|month)s? (?:before|after)\b/;
const DATE_PATTERN = createAlternation([
  `\\b(?:${WEEKDAY}|${MONTH})|\\b\\d{1,4}[/.-]\\d|\\b\\d\\d?\\. [a-z]|\\bthe \\d\\d?(?:st|nd|rd|th)\\b`,
  '\\b(?:tomorrow|weekends?|daily|days|weeks|months|(?:this|last|every|each|a) (?:day|week|month|year))\\b',
  '\\b(?:next|nxt) [a-z]',
  // Misspelled and shortened days and months: "wensday", "tmw", "tonite", "MWF", "Febuary".
  '\\b(?!birthday|holiday)(?:\\w{1,8}days?|(?:jan|feb)[a-z]{1,3}ry)\\b',
  '\\b(?:tmw|(?:to|2)m{1,2}or{1,2}ow?|(?:to|2)ni(?:te|ght)|mwf?|t?th|tu)\\b',
]);
/** Words that may be a day only straight before a time: "frid 9am", "on the 20 at 5pm". */
const DAY_BEFORE_TIME_PATTERN = new RegExp(
  `\\b(?:${[
    '(?:mon|tue|wed|thu|fri|sat|sun|tom|tmr|toni)[a-z]{0,5}|mo|we|fr|sa|su',
    '(?:on|by) (?:the )?\\d\\d?|the (?:first|second|third|[a-z-]{3,12}th)',
    'in \\d+ ?(?:d|wks?)|(?:week|wk) ?\\d*|break|eve',
  ].join('|')}),? (?:at |by |@ ?)?$`,
);
/** Words between "due" and a phrase may be the rest of the deadline: "due halloween 5pm". */
const WORDS_AFTER_DUE_PATTERN =
  /\bdue (?!diligence|dates?\b|to |back |online |via )(?!(?:(?:on|or|by|at|before|until|for|from|not?|later|than) ){1,4}$)(?:[\w/']+ ){1,4}$/;
const REPEAT_PATTERN =
  /\b(?:every|each) (?:other |\w{1,6} )?(?:day|weekday|week|month|year)s?\b|\bdaily\W*$/;
const REPEAT_END_PATTERN = /^[ ,(]*(?:until|till|through|for \w+ (?:week|month))/;
const YEAR_PATTERN = /^[ ,()]*(?:of |in )?(?:\d{4}(?![ -]?words)|(?:next|last) year)\b/;
const ADJACENT_MONTH_PATTERN = new RegExp(`^[ ,]*${MONTH}|^ \\d\\d?(?:st|nd|rd|th)\\b`);
const UNKNOWN_ZONE_PATTERN = /^[ ,(]*(?:utc|gmt|[+-]\d\d:?\d\d|(?!local )(?:[a-z.]+ ){1,3}time\b)/;
/** A name or an acronym straight after a time, such as "WITA" or a partly typed "Berl". */
const CAPITALIZED_WORD_PATTERN = /^(?: [A-Z]| ?\([A-Z]{2,5}\))/;

/** A number straight after a phrase may continue it: "tomorrow 10-11", "in 1 day 3 hours", "5pm +2". */
const ADJACENT_NUMBER_PATTERN =
  /^ ?(?:\+ ?|-)?\d(?![\d.]{0,4} ?(?:%|(?:pages?|words|points|pts|marks)\b))/;

function hasUnreadTime({ text }: ScanText, phrase: Phrase, unreadText: string): boolean {
  if (hasTime(phrase.parts)) return false;
  return TIME_PATTERN.test(unreadText) || ADJACENT_TIME_PATTERN.test(getTextAfter(text, phrase));
}

function hasUnreadDate({ text }: ScanText, phrase: Phrase, unreadText: string): boolean {
  const date = findMainDate(phrase.parts);
  const textBefore = getTextBefore(text, phrase);
  const textAfter = getTextAfter(text, phrase);
  if (OFFSET_PATTERN.test(unreadText)) return true;
  if (isAbsoluteDate(date)) return date.year === null && YEAR_PATTERN.test(textAfter);
  if (WORDS_AFTER_DUE_PATTERN.test(textBefore)) return true;
  if (!hasDate(phrase.parts))
    return DATE_PATTERN.test(unreadText) || DAY_BEFORE_TIME_PATTERN.test(textBefore);
  if (ADJACENT_MONTH_PATTERN.test(textAfter) || AMOUNT_AFTER_PATTERN.test(textAfter)) return true;
  return (
    date?.form !== 'relative' &&
    (WEEK_BEFORE_PATTERN.test(textBefore) ||
      WEEK_AFTER_PATTERN.test(textAfter) ||
      OTHER_WEEK_PATTERN.test(unreadText))
  );
}

function hasUnreadZone({ text, casedText }: ScanText, phrase: Phrase): boolean {
  const textAfter = getTextAfter(text, phrase);
  if (/^[ ,(]*(?:utc|gmt)/.test(textAfter)) return true;
  const time = findPart(phrase.parts, 'time');
  if (!time || hasZone(phrase.parts)) return false;
  const casedTextAfter = getTextAfter(casedText, phrase);
  const isName =
    time.endIndex === phrase.endIndex &&
    CAPITALIZED_WORD_PATTERN.test(casedTextAfter) &&
    (isLeadingSpan(text, phrase)
      ? /^\W+[A-Z]{2,4}T\b/.test(casedTextAfter)
      : startsWithContentWord(textAfter.replace('(', '')));
  return isName || UNKNOWN_ZONE_PATTERN.test(textAfter);
}

/** `readSpans` are the spans of all phrases that have been accounted for, including `phrase`. */
export function hasUnreadText(scan: ScanText, phrase: Phrase, readSpans: readonly Span[]): boolean {
  const unreadText = splitAroundSpans(scan.text, readSpans).join('|');
  const hasUnreadRepeat = findPart(phrase.parts, 'repeat')
    ? REPEAT_END_PATTERN.test(getTextAfter(scan.text, phrase))
    : REPEAT_PATTERN.test(unreadText);
  return (
    hasUnreadTime(scan, phrase, unreadText) ||
    hasUnreadRepeat ||
    statesUnsupportedRepeat(scan.text) ||
    (ADJACENT_NUMBER_PATTERN.test(getTextAfter(scan.text, phrase)) &&
      !isLeadingSpan(scan.text, phrase)) ||
    hasUnreadDate(scan, phrase, unreadText) ||
    hasUnreadZone(scan, phrase)
  );
}
