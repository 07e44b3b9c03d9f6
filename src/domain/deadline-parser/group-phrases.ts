/** Joins neighbouring parts into phrases. */
import {
  type DatePart,
  findMainDate,
  findPart,
  hasTime,
  isAbsoluteDate,
  listDateParts,
  listParts,
  type Part,
  type Phrase,
} from './phrase';
import { getSourceText, getTextAfter, getTextBetween, type ScanText } from './scan-text';
import { startsWithContentWord } from './vocabulary';

const MAX_GAP_LENGTH = 24;
const MAX_PART_COUNT = 10;
const PUNCTUATION_PATTERN = /[ ,:@|/·•()[\]"-]+/g;
const RANGE_GAP_PATTERN = /^ ?(?:--?|~|to|through|thru|until|till) ?$/;
const REPEAT_END_GAP_PATTERN = /^[ ,(]*(?:until|'?till?|through|thru|ending|ends)(?: on)? $/;

/** The words that may join a part of each kind to the part before it. */
const JOINING_WORD_PATTERNS: Readonly<Record<Part['kind'], RegExp>> = {
  date: /^(?:on|of)?$/,
  unreadDay: /^(?:on|at|by|due)?$/,
  time: /^(?:t|(?:due ?)?(?:at|by|before|from|until|(?:no|not) later than)?)$/,
  zone: /^(?:in|in the)?$/,
  period: /^$/,
  duration: /^$/,
  dayShift: /^$/,
  repeat: /^(?:of|and|then|repeats?|repeating)?$/,
  repeatEnd: /^$/,
};
const REPEAT_START_PATTERN = /^(?:at|by|due|from|(?:starting|beginning)(?: on| from)?)$/;

/** A phrase may name its day once in each class: "tomorrow, Wednesday the 13th". */
function getDateClass({ date }: DatePart): string {
  if (date.form === 'weekday') return 'weekday';
  return isAbsoluteDate(date) || date.form === 'dayOfMonth' ? 'absolute' : 'relative';
}

function hasRoomFor(parts: readonly Part[], part: Part): boolean {
  if (parts.length >= MAX_PART_COUNT) return false;
  if (part.kind === 'zone') return true;
  if (part.kind === 'duration' || findPart(parts, 'duration')) return false;
  if (part.kind === 'unreadDay') return !findPart(parts, 'date');
  if (part.kind !== 'date') return !findPart(parts, part.kind);
  if (findPart(parts, 'unreadDay')) return false;
  return listParts(parts, 'date').every((other) => getDateClass(other) !== getDateClass(part));
}

/** In "Mar 24 - Sun Mar 30", the weekday belongs to the date after it. */
function startsNextDate(text: string, phrase: Phrase, part: Part, next: Part | undefined): boolean {
  return (
    part.kind === 'date' &&
    next?.kind === 'date' &&
    isAbsoluteDate(next.date) &&
    isAbsoluteDate(findMainDate(phrase.parts)) &&
    /^,? $/.test(getTextBetween(text, part, next))
  );
}

function canJoin(text: string, phrase: Phrase, part: Part, next: Part | undefined): boolean {
  if (part.startIndex - phrase.endIndex > MAX_GAP_LENGTH) return false;
  if (!hasRoomFor(phrase.parts, part) || startsNextDate(text, phrase, part, next)) return false;
  const words = getTextBetween(text, phrase, part).replace(PUNCTUATION_PATTERN, ' ').trim();
  // In "Jan 14 | 2nd draft", the ordinal is not a day.
  if (part.kind === 'date' && part.date.form === 'dayOfMonth' && describesNoun(text, part, next))
    return false;
  const startsRepeat = part.kind === 'date' && findPart(phrase.parts, 'repeat') !== undefined;
  return (
    JOINING_WORD_PATTERNS[part.kind].test(words) ||
    (startsRepeat && REPEAT_START_PATTERN.test(words))
  );
}

function describesNoun(text: string, part: Part, next: Part | undefined): boolean {
  return next?.startIndex !== part.endIndex + 1 && startsWithContentWord(getTextAfter(text, part));
}

function joinParts({ text }: ScanText, parts: readonly Part[]): Phrase[] {
  const phrases: Phrase[] = [];
  parts.forEach((part, index) => {
    const phrase = phrases[phrases.length - 1];
    if (phrase && canJoin(text, phrase, part, parts[index + 1])) {
      phrases[phrases.length - 1] = {
        ...phrase,
        endIndex: part.endIndex,
        parts: [...phrase.parts, part],
      };
    } else if (part.kind !== 'zone') {
      phrases.push({ startIndex: part.startIndex, endIndex: part.endIndex, parts: [part] });
    }
  });
  return phrases;
}

/** Returns "every Thursday until May 6", or "weekly from Feb 4 to May 6", as one phrase. */
function mergeRepeatEnd(scan: ScanText, first: Phrase, second: Phrase): Phrase | null {
  const date = findMainDate(second.parts);
  if (
    !date ||
    !findPart(first.parts, 'repeat') ||
    findPart(first.parts, 'repeatEnd') ||
    hasTime(second.parts)
  )
    return null;
  const gap = getTextBetween(scan.text, first, second);
  const isRange = isAbsoluteDate(findMainDate(first.parts)) && RANGE_GAP_PATTERN.test(gap);
  if (!isRange && !REPEAT_END_GAP_PATTERN.test(gap)) return null;
  const { startIndex, endIndex } = second;
  return {
    ...first,
    endIndex,
    parts: [...first.parts, { startIndex, endIndex, kind: 'repeatEnd', date }],
  };
}

/** Returns "March 30 - April 2" as one phrase that names its last day. */
function mergeDateRange(scan: ScanText, first: Phrase, second: Phrase): Phrase | null {
  const [firstPart] = listDateParts(first.parts);
  const [lastPart] = listDateParts(second.parts);
  const [firstDate, lastDate] = [firstPart?.date, lastPart?.date];
  if (!firstPart || !lastPart || !isAbsoluteDate(firstDate) || !isAbsoluteDate(lastDate))
    return null;
  const losesField =
    (firstDate.year !== null && lastDate.year === null) ||
    (hasTime(first.parts) && !hasTime(second.parts));
  if (firstDate.form !== lastDate.form || losesField) return null;
  if (!RANGE_GAP_PATTERN.test(getTextBetween(scan.text, first, second))) return null;

  const rangeText = `${getSourceText(scan, firstPart)} – ${getSourceText(scan, lastPart)}`;
  return {
    startIndex: first.startIndex,
    endIndex: second.endIndex,
    parts: second.parts.map((part) => (part === lastPart ? { ...lastPart, rangeText } : part)),
  };
}

export function groupPhrases(scan: ScanText, parts: readonly Part[]): Phrase[] {
  const phrases: Phrase[] = [];
  for (const phrase of joinParts(scan, parts)) {
    const previous = phrases[phrases.length - 1];
    const mergedPhrase =
      previous &&
      (mergeRepeatEnd(scan, previous, phrase) ?? mergeDateRange(scan, previous, phrase));
    if (mergedPhrase) phrases[phrases.length - 1] = mergedPhrase;
    else phrases.push(phrase);
  }
  return phrases;
}
