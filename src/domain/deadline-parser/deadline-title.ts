/** Decides from the text before a phrase whether it is a deadline, and where the title ends. */
import { type DeadlinePhrase, findLastPart } from './deadline-phrase';
import type { DateContext } from './parse-date';

const SEPARATOR_PATTERN = /[ ,;:@|·•→([-]+$/;
const PREPOSITION_PATTERN = /(?:^| |\()(?:on or before|no later than|by|on|at|before|until|till)$/i;
const LABEL_PATTERN =
  /(?:^| |\(|\[)(?:(?:is |are )?due(?: date)?|(?<!\b(?:the|a) )deadline(?: is)?)$/i;

/** Words after which a date is a topic, a start, a recurrence or one of several. */
const NON_DEADLINE_WORD_PATTERN =
  /(?:^| )(?:the|an|my|our|your|his|their|that|some|every|each|other|last|past|previous|next|since|from|after|of|for|about|under|with|to|through|thru|or|and|&|not|except|than)$/i;
/** Words that move or repeat the date after them: "a week on friday". */
const DATE_MODIFIER_PATTERN =
  /\b(?:(?:a|one|next|last|every|each) (?:week|fortnight|month|year)|weeks|(?:minute|hour|day|week|month)s? before)$/i;
/** Words that form a name with a weekday or with "today". */
const NAMED_DAY_PATTERN =
  /\b(?:(?:black|good|casual|freaky) friday|(?:cyber|easter|blue|whit|meatless) monday|(?:super|taco|giving|shrove|fat|patch|pancake) tuesday|ash wednesday|(?:maundy|throwback) thursday|(?:holy|business) saturday|(?:easter|palm|bowl|mothering) sunday|(?:usa|psychology) today)$/i;
/** Words after which "4/5" is a fraction, a score or a pair of numbers. */
const COUNTED_NOUN_PATTERN =
  /\b(?:part|pt|chapter|ch|page|step|section|unit|lesson|lecture|module|exercise|problem|question|episode|season|round|phase|sprint|week|day|session|level|grade|year|size|room|score|scored|rated?|rating|version|volume|dose|batch|ratio|fraction)s?\.?$/i;

const ZONE_MENTION_PATTERN =
  /\b(?:aoe|utc|gmt|anywhere on earth|(?:pacific|eastern|central|mountain|standard|daylight) time)\b/i;
const ZONE_ABBREVIATION_PATTERN = /\b(?:[ECMP][SD]T|CES?T|[BIJK]ST|AE[SD]T)\b|\([ECMP]T\)/;
const TIME_MENTION_PATTERN = /\d:\d\d|\d ?[ap]\.?m\b|\b(?:noon|midnight)\b/i;
const DATE_MENTION_PATTERN =
  /\b(?:(?:mon|tues|wednes|thurs|fri|satur|sun|yester)day|mon|tues?|wed|thu|thurs?|fri|sat|sun|tomorrow|weekend|weeks?|months?|days?|daily|january|february|march|april|june|july|august|september|october|november|december|jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec|\d+(?:st|nd|rd|th)|\d+[/.-]\d+)\b/i;

const TRAILING_ON_PATTERN = / on$/i;
const TRAILING_DUE_ON_PATTERN = /due on$/i;
const TRAILING_COMMA_AND_ON_PATTERN = /,? on$/i;
const TRAILING_IN_PATTERN = / in$/i;
const TRAILING_UNTIL_PATTERN = / (?:until|till) +$/i;
const TRAILING_HYPHEN_PATTERN = /- *$/;
const TRAILING_AT_SIGN_PATTERN = /@ *$/;
const TRAILING_NUMBER_PATTERN = /\dh? +\(?$/;

/** "today", "tomorrow", "tmrw" or "in 3 days". */
const RELATIVE_DATE_PATTERN = /^(?:to|tm|in |within )/i;
/** "4/5" or "1.2.27", which may be a fraction or a version. */
const NUMBER_PAIR_PATTERN = /^\d+[/.]\d+(?:\.\d\d)?$/;
/** "SAT", "sun" or "the 3rd", which also occur in ordinary titles. */
const AMBIGUOUS_DAY_PATTERN = /^(?:SAT|[Ss]un|[Tt]he \d+\w\w)$/;
const MERIDIEM_SUFFIX_PATTERN = /m$/i;
const ROUND_MINUTES_PATTERN = /(?:[03]0|[14]5|59)$/;
const UPPER_CASE_ABBREVIATION_PATTERN = /^[A-Z]{3,4}$/;
/** "Berlin time" or "Europe/Berlin". */
const EXPLICIT_ZONE_PATTERN = / time$|\//i;

function removeSeparators(text: string): string {
  return text.replace(SEPARATOR_PATTERN, '');
}

/** Removes "by", "is due on" or "deadline:" from the end of `text`. */
function removeIntroduction(text: string, { firstPart }: DeadlinePhrase): string {
  // In "Turn the heating on tomorrow", "on" belongs to the title.
  const canFollowOn = firstPart.kind === 'date' && !RELATIVE_DATE_PATTERN.test(firstPart.text);
  if (TRAILING_ON_PATTERN.test(text) && !canFollowOn && !TRAILING_DUE_ON_PATTERN.test(text))
    return text;
  const withoutPreposition = removeSeparators(text.replace(PREPOSITION_PATTERN, ''));
  return removeSeparators(withoutPreposition.replace(LABEL_PATTERN, ''));
}

/** Returns whether a `phrase` that no word introduces reads as the end of `title`. */
function isPartOfTitle(title: string, phrase: DeadlinePhrase): boolean {
  const { firstPart, date, time, period, zones } = phrase;
  if (NON_DEADLINE_WORD_PATTERN.test(title)) return true;
  if (NAMED_DAY_PATTERN.test(`${title} ${firstPart.text}`)) return true;
  if (NUMBER_PAIR_PATTERN.test(firstPart.text)) {
    return firstPart.text.includes('.') ? !time : COUNTED_NOUN_PATTERN.test(title);
  }
  if (firstPart.kind === 'time') {
    if (!date && TRAILING_IN_PATTERN.test(title) && !MERIDIEM_SUFFIX_PATTERN.test(firstPart.text))
      return true;
    const isRoundTimeOnDate = date !== undefined && ROUND_MINUTES_PATTERN.test(firstPart.time);
    return !firstPart.isUnambiguous && !isRoundTimeOnDate && zones.length === 0;
  }
  return AMBIGUOUS_DAY_PATTERN.test(firstPart.text) && !time && !period;
}

/** True for "Berlin time" or "1700 Berlin". A city alone is a topic, as in "Fly to Berlin". */
function endsInZone(title: string, phrase: DeadlinePhrase, context: DateContext): boolean {
  const part = findLastPart(title, context);
  if (part?.kind !== 'zone') return false;
  const followsNumber = TRAILING_NUMBER_PATTERN.test(title.slice(0, part.startIndex));
  const isAbbreviationWithTime =
    phrase.time !== undefined && UPPER_CASE_ABBREVIATION_PATTERN.test(part.text);
  return followsNumber || isAbbreviationWithTime || EXPLICIT_ZONE_PATTERN.test(part.text);
}

/** Returns whether `title` holds a zone, time or date for which `phrase` would use a default. */
function hasOmittedPart(title: string, phrase: DeadlinePhrase, context: DateContext): boolean {
  if (phrase.duration) return false;
  if (!phrase.time && TIME_MENTION_PATTERN.test(title)) return true;
  if (!phrase.date && !phrase.period && DATE_MENTION_PATTERN.test(title)) return true;
  if (phrase.zones.length > 0) return false;
  if (ZONE_MENTION_PATTERN.test(title) || ZONE_ABBREVIATION_PATTERN.test(title)) return true;
  return endsInZone(title, phrase, context);
}

/** Returns whether `phrase` ends a range or a list: "3 - 5pm", "Mon, Wed", "15 - 17 May". */
function isEndOfRange(
  precedingText: string,
  { firstPart }: DeadlinePhrase,
  context: DateContext,
): boolean {
  const rangeStart = precedingText.replace(TRAILING_UNTIL_PATTERN, '');
  const previousPart = findLastPart(rangeStart, context);
  if (!previousPart || previousPart.kind === 'zone' || previousPart.kind === 'period') return false;
  return (
    previousPart.text !== 'SAT' &&
    (previousPart.kind === firstPart.kind || TRAILING_HYPHEN_PATTERN.test(rangeStart))
  );
}

/**
 * Returns the length of the title in `precedingText`, the normalized text before `phrase`. Returns
 * null when `phrase` is not a complete deadline.
 */
export function findTitleLength(
  precedingText: string,
  phrase: DeadlinePhrase,
  context: DateContext,
): number | null {
  const trimmedText = removeSeparators(precedingText);
  const title = removeIntroduction(trimmedText, phrase);
  const isIntroduced = title !== trimmedText || TRAILING_AT_SIGN_PATTERN.test(precedingText);

  if (!isIntroduced && isPartOfTitle(title, phrase)) return null;
  if (DATE_MODIFIER_PATTERN.test(trimmedText.replace(TRAILING_COMMA_AND_ON_PATTERN, '')))
    return null;
  if (hasOmittedPart(title, phrase, context)) return null;
  return isEndOfRange(precedingText, phrase, context) ? null : title.length;
}

/** Restores the parenthesis that followed the phrase in "Paper (round 1, May 15)". */
export function closeParenthesis(title: string, removedText: string): string {
  const isUnclosed = title.lastIndexOf('(') > title.lastIndexOf(')');
  return isUnclosed && removedText.includes(')') ? `${title})` : title;
}
