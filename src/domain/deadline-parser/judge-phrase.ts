/** Decides from the words around a phrase whether it states a deadline. */
import {
  findMainDate,
  findPart,
  hasDate,
  hasTime,
  hasZone,
  isAbsoluteDate,
  listDateParts,
  type NumericDate,
  type Phrase,
} from './phrase';
import {
  getSpanText,
  getTextAfter,
  getTextBefore,
  isLeadingSpan,
  type ScanText,
} from './scan-text';
import { FULL_WEEKDAY, MONTH, startsWithContentWord, WEEKDAY } from './vocabulary';

/**
 * - `due`: a word such as "due" or "by" introduces it.
 * - `plain`: nothing suggests another meaning.
 * - `descriptive`: it may be part of a name, as in "Book the Friday flight" or "Wrench 3/8".
 * - `qualified`: a word changes its meaning, as in "after Friday" or "May 15 or 16".
 * - `none`: it is no deadline, as in "Black Friday", or its day is unknown.
 */
export type PhraseRole = 'due' | 'plain' | 'descriptive' | 'qualified' | 'none';

const DUE_PATTERN =
  /\b(?:(?:due|deadline|closes?|closing)(?: date)?(?: is)?(?: on| at)?|by|before|until|till|later than|(?:extended|postponed) to)[ :(@-]*$/;
const PREPOSITION_PATTERN = /(?:\b(?:on|at|for) |@ ?)$/;
const DETERMINER_PATTERN = /\b(?:the|an?|my|our|your|his|their|that|some) $/;
const PAST_PATTERN = /\b(?:last|past|previous|since|(?:was|were) due(?: on)?) $/;
/** Words that make the date a start, a topic, an estimate or one of several. */
const QUALIFIER_PATTERN =
  /(?:\b(?:from|after|of|about|around|with|to|through|thru|between|or|and|not|not (?:before|until|due|by|on)|(?:weeks|a week|fortnight)(?: on)?|w\/c|every|each|other|following|starting|first|second|third|fourth|\d(?:st|nd|rd|th))|(?<!later )than|[&~]|(?:^|due |by )20\d\d,?) $|\d[/-]$/;
/** Text that adds another day, or moves this one: "May 15 or 16", "Friday week". */
const TRAILING_QUALIFIER_PATTERN =
  /^(?: ?(?:or|and|&|\/|,) ?\d\d?(?:st|nd|rd|th)?(?: ?$|[,.;)]| (?:or|and|at)\b)|-\d| (?:week|after|or so|onwards?|and \d+ (?:day|hour))\b)/;
/** An amount of time that `dayShift` does not cover: "2 hours before". */
const SHIFT_PATTERN =
  /(?:\b(?:minute|hour|day|night|evening|week|weekend|month)s?|\d ?(?:hrs?|h)) (?:before|after|prior to) $/;
const EXCEPTION_PATTERN = /(?:\bexcept(?: on| for)?|, not) $/;
/** Text that puts a weekday or a repeat in another week or month: "every Friday from March". */
const TRAILING_PERIOD_PATTERN = new RegExp(
  `^,? (?:next month|(?:in|of|from|(?:starting|beginning)(?: in| from)?) (?:${MONTH}(?! ?\\d)|next (?:week|month)))`,
);
/** Words beside a repeat that may say on which day it falls: "monthly on the last day". */
const DAY_WORD_PATTERN = new RegExp(
  `\\b(?:days?|first|last|start|starting|beginning|end|mid|middle|${MONTH}|${WEEKDAY})\\b`,
);
const NAMED_DAY_PATTERN =
  /\b(?:(?:black|good|casual|freaky) friday|(?:cyber|easter|blue|whit|meatless) monday|(?:super|taco|giving|shrove|fat|patch|pancake) tuesday|ash wednesday|(?:maundy|throwback) thursday|(?:holy|business) saturday|(?:easter|palm|bowl|mothering) sunday|(?:usa|psychology) today)$/;
/** After a work that has a subject, "on" may introduce the subject: "Essay on 9/11". */
const TOPIC_PATTERN =
  /\b(?:article|book|chapter|documentary|essay|film|lecture|notes|paper|podcast|post|presentation|project|reading|report|research|speech|story|talk|thesis|video)s? on $/;
/** These words have a capital after another capitalized word mostly in names: "Darkness at Noon". */
const CAPITALIZED_TIME_PATTERN = /^(?:Noon|Midday|Midnight|Today|Tonight|Tomorrow)\D*$/;
const TRAILING_NAME_PATTERN = /\b[A-Z][\w']* (?:[a-z]{1,3} )?$/;
const PLURAL_WEEKDAY_PATTERN = new RegExp(`^${FULL_WEEKDAY}s$`);
/** The first day of "Mon-Fri" or "Tue/Thu". */
const PRECEDING_WEEKDAY_PATTERN = new RegExp(`\\b${WEEKDAY}[/-]$`);
const COMMON_DENOMINATORS = [2, 3, 4, 8, 16];

interface Surroundings {
  readonly phraseText: string;
  readonly textBefore: string;
  readonly textAfter: string;
  readonly isDue: boolean;
  /** True when "due", "by", "on", "at" or "for" comes before the phrase. */
  readonly isIntroduced: boolean;
  readonly precedesNoun: boolean;
}

function getSurroundings({ text }: ScanText, phrase: Phrase): Surroundings {
  const textBefore = getTextBefore(text, phrase);
  const textAfter = getTextAfter(text, phrase);
  const isDue = DUE_PATTERN.test(textBefore);
  return {
    phraseText: getSpanText(text, phrase),
    textBefore,
    textAfter,
    isDue,
    isIntroduced: isDue || PREPOSITION_PATTERN.test(textBefore),
    precedesNoun: startsWithContentWord(textAfter),
  };
}

/** Returns whether a phrase of one part is an ordinary word or number. */
function isOrdinaryText({ parts }: Phrase, surroundings: Surroundings): boolean {
  const { phraseText, textBefore, textAfter, isIntroduced, precedesNoun } = surroundings;
  const [part] = parts;
  if (!part || parts.length > 1) return false;
  if (part.kind === 'repeat') return !/^e/.test(phraseText) && (precedesNoun || textBefore === '');
  if (part.kind === 'time') return DETERMINER_PATTERN.test(textBefore) && !/\d/.test(phraseText);
  if (part.kind !== 'date') return part.kind !== 'duration';

  const { date } = part;
  if (date.form === 'dayOfMonth') return !isIntroduced || precedesNoun || /^ of\b/.test(textAfter);
  if (date.form !== 'weekday') return false;
  const isAlsoWord = /^(?:sun|sat|wed|mon)$/.test(phraseText);
  return isAlsoWord && (precedesNoun || DETERMINER_PATTERN.test(textBefore));
}

/** Returns whether the day depends on words that are not read, so that any reading would be wrong. */
function hasUnknownDay({ parts }: Phrase, { textBefore, textAfter }: Surroundings): boolean {
  if (findPart(parts, 'unreadDay')) return true;
  const repeat = findPart(parts, 'repeat')?.repeat;
  const [datePart] = listDateParts(parts);
  if (!datePart) {
    const mayNameDay =
      DAY_WORD_PATTERN.test(`${textBefore} ${textAfter}`) ||
      textBefore.endsWith(' of ') ||
      /^,? (?:on |from |\d)/.test(textAfter);
    return repeat !== undefined && mayNameDay;
  }
  // A range resolves to its last day, which is not where "every Friday, March 5-26" starts.
  if (datePart.rangeText !== undefined) return repeat?.unit === 'week';
  if (repeat && textAfter.startsWith(' after ')) return true;
  const { form } = datePart.date;
  return (form === 'weekday' || form === 'dayOfMonth') && TRAILING_PERIOD_PATTERN.test(textAfter);
}

function isNoDeadline(phrase: Phrase, surroundings: Surroundings): boolean {
  const { phraseText, textBefore, textAfter } = surroundings;
  const isName = NAMED_DAY_PATTERN.test(textBefore + phraseText) || /^'s\b/.test(textAfter);
  const isPast = PAST_PATTERN.test(textBefore) && !isAbsoluteDate(findMainDate(phrase.parts));
  return (
    isName ||
    isPast ||
    SHIFT_PATTERN.test(textBefore) ||
    EXCEPTION_PATTERN.test(textBefore) ||
    isOrdinaryText(phrase, surroundings) ||
    hasUnknownDay(phrase, surroundings)
  );
}

/** True for "3/8" and "10.12.27", which may be a fraction and a version. */
function resemblesNumber(
  { first, second, year, isDotted }: NumericDate,
  phraseText: string,
): boolean {
  if (isDotted) return !/\d{4}$/.test(phraseText);
  return year === null && first < second && COMMON_DENOMINATORS.includes(second);
}

/** Returns whether a phrase that no word introduces has a form that also occurs in names. */
function hasAmbiguousForm({ parts }: Phrase, { phraseText }: Surroundings): boolean {
  const date = findMainDate(parts);
  // "Tuesdays with Morrie" is unlike "on Tuesdays" and "Tuesdays 5pm".
  if (PLURAL_WEEKDAY_PATTERN.test(phraseText)) return true;
  if (parts.length > 1) return false;
  if (date?.form === 'numeric') return resemblesNumber(date, phraseText);
  if (date) return phraseText === 'sun';
  // "High noon" and "Run 5:30" are unlike "5pm", "EOD" and "17:30".
  return (
    hasTime(parts) &&
    /^(?:noon|midday|midnight|cob|23\.59|\d:\d\d|\d\d:(?!00|15|30|45|59)\d\d)$/.test(phraseText)
  );
}

function mayBeTopic({ parts }: Phrase, { textBefore }: Surroundings): boolean {
  return (
    parts.length === 1 && isAbsoluteDate(findMainDate(parts)) && TOPIC_PATTERN.test(textBefore)
  );
}

function isCapitalizedAsName({ casedText }: ScanText, phrase: Phrase): boolean {
  return (
    CAPITALIZED_TIME_PATTERN.test(getSpanText(casedText, phrase)) &&
    TRAILING_NAME_PATTERN.test(getTextBefore(casedText, phrase))
  );
}

export function judgePhrase(scan: ScanText, phrase: Phrase): PhraseRole {
  const surroundings = getSurroundings(scan, phrase);
  if (isNoDeadline(phrase, surroundings)) return 'none';

  const { parts } = phrase;
  const { textBefore, textAfter, isDue, isIntroduced, precedesNoun } = surroundings;
  const isRange = listDateParts(parts)[0]?.rangeText !== undefined;
  const hasQualifier =
    QUALIFIER_PATTERN.test(textBefore) &&
    !/(?:extended|postponed) to $/.test(textBefore) &&
    !(isRange && /from $/.test(textBefore));
  const lacksDay =
    !hasDate(parts) && (findPart(parts, 'repeat') ?? findPart(parts, 'dayShift')) !== undefined;
  // "Quarterly on the 15th" does not say in which month it starts.
  const lacksMonth =
    (findPart(parts, 'repeat')?.repeat.interval ?? 1) > 1 &&
    ['dayOfMonth', 'monthEnd'].includes(findMainDate(parts)?.form ?? '');
  const isOneOfSeveralDays =
    findMainDate(parts)?.form === 'weekday' && PRECEDING_WEEKDAY_PATTERN.test(textBefore);
  if (
    hasQualifier ||
    isOneOfSeveralDays ||
    lacksDay ||
    lacksMonth ||
    TRAILING_QUALIFIER_PATTERN.test(textAfter)
  )
    return 'qualified';
  if (isDue) return 'due';

  if (mayBeTopic(phrase, surroundings)) return 'qualified';
  if (DETERMINER_PATTERN.test(textBefore) || isCapitalizedAsName(scan, phrase))
    return 'descriptive';
  if (!isIntroduced && hasAmbiguousForm(phrase, surroundings)) return 'descriptive';
  const isLeading = isLeadingSpan(scan.text, phrase);
  const isSpecific = isAbsoluteDate(findMainDate(parts)) || hasZone(parts);
  return precedesNoun && !(isLeading && isSpecific) ? 'descriptive' : 'plain';
}
