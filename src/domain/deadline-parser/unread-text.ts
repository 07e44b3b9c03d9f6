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
import {
  getTextAfter,
  getTextBefore,
  isLeadingSpan,
  type ScanText,
  type Span,
  splitAroundSpans,
} from './scan-text';
import { MONTH, startsWithContentWord, WEEKDAY } from './vocabulary';

const TIME_PATTERN =
  /\d:\d\d|\d-?ish\b|\d ?[ap]\.?m\b|(?:\bat |@ ?)\d|\b(?:noon|midnight|o'?clock|(?:half|quarter) (?:past|to)|at (?:one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve)|(?:before|by|after|(?:start|beginning|end) of) (?:the )?(?:class|lecture|lunch|breakfast|dinner)|first thing|(?:lunch|dinner) ?time|in the (?:morning|afternoon|evening))\b/;
const OTHER_WEEK_PATTERN = new RegExp(
  `\\b(?:(?:next|last|following) (?:week|month|year|term|semester)|(?:in|of) ${MONTH}|of week \\d|the \\d\\d?(?:st|nd|rd|th)(?! [a-z]))`,
);
const DATE_PATTERN = new RegExp(
  `\\b(?:${WEEKDAY}|${MONTH}|(?:yesterday|tomorrow|weekends?|weekdays?|daily|(?:this|next|last|every|each|a) (?:day|week|month|year)|days|weeks|months|the \\d\\d?(?:st|nd|rd|th))\\b|\\d{1,4}[/.-]\\d|\\d\\d?\\. [a-z])`,
);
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
  /^ ?[+-]?\d(?![\d.]{0,4} ?(?:%|(?:pages?|words|points|pts|marks)\b))/;

function hasUnreadDate({ text }: ScanText, phrase: Phrase, unreadText: string): boolean {
  if (!hasDate(phrase.parts)) return DATE_PATTERN.test(unreadText);
  const date = findMainDate(phrase.parts);
  const textAfter = getTextAfter(text, phrase);
  if (ADJACENT_MONTH_PATTERN.test(textAfter) && !isAbsoluteDate(date)) return true;
  if (isAbsoluteDate(date)) return date.year === null && YEAR_PATTERN.test(textAfter);
  const followsWeekNumber = /\bweek \d+[ ,:]+$/.test(getTextBefore(text, phrase));
  return date?.form !== 'relative' && (followsWeekNumber || OTHER_WEEK_PATTERN.test(unreadText));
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
    (!hasTime(phrase.parts) && TIME_PATTERN.test(unreadText)) ||
    hasUnreadRepeat ||
    (ADJACENT_NUMBER_PATTERN.test(getTextAfter(scan.text, phrase)) &&
      !isLeadingSpan(scan.text, phrase)) ||
    hasUnreadDate(scan, phrase, unreadText) ||
    hasUnreadZone(scan, phrase)
  );
}
