/** Finds every date, time, zone and repeat in a text, wherever it stands. */
import { ABSOLUTE_DATE_RULES } from './absolute-date-rules';
import type { DatePart, Part } from './phrase';
import { RELATIVE_DATE_RULES } from './relative-date-rules';
import { REPEAT_RULES, statesUnsupportedRepeat } from './repeat-rules';
import { getSpanText, getTextBefore, getTextBetween, type ScanText } from './scan-text';
import { judgeTentativeTimes } from './tentative-times';
import { TIME_RULES } from './time-rules';
import { UNREAD_DAY_RULES } from './unread-day-rules';
import { NUMBERED_NOUN_PATTERN, WEEKDAY } from './vocabulary';
import { findZoneAfter } from './zone-parts';

export interface ScanOptions {
  readonly isMonthFirst: boolean;
  readonly currentYear: number;
}

/** Of two matches with the same span, the earlier rule wins. */
const RULES = [
  ...ABSOLUTE_DATE_RULES,
  ...RELATIVE_DATE_RULES,
  ...TIME_RULES,
  ...REPEAT_RULES,
  ...UNREAD_DAY_RULES,
];
const MAX_ZONE_COUNT = 3;
const TRAILING_WEEKDAY_PATTERN = new RegExp(`\\b${WEEKDAY},? $`);
/** The end of a name that a number can label, as "Lab" is in "Lab 3". */
const TRAILING_NAME_PATTERN = /[a-z](?<!\b(?:due|by|on|deadline|is|before|until)) $/;

/** Returns the matches of all rules, leftmost first and then longest first. Each holds its parts. */
function listMatches(scan: ScanText): (readonly [Part, ...Part[]])[] {
  const matches: [Part, ...Part[]][] = [];
  for (const { pattern, readParts } of RULES) {
    for (let match = pattern.exec(scan.text); match; match = pattern.exec(scan.text)) {
      const span = { startIndex: match.index, endIndex: match.index + match[0].length };
      const [part, ...otherParts] = readParts(match.slice(1), span, scan);
      if (part) matches.push([part, ...otherParts]);
    }
  }
  return matches.sort(
    ([left], [right]) => left.startIndex - right.startIndex || right.endIndex - left.endIndex,
  );
}

/** Chooses between "3 June" and "June 28" in "Lab 3 June 28", or keeps both. */
function chooseOverlappingDate(
  { text }: ScanText,
  dayFirstPart: DatePart,
  monthFirstPart: DatePart,
  { isMonthFirst, currentYear }: ScanOptions,
): DatePart {
  const { date } = monthFirstPart;
  if (date.form !== 'calendar' || monthFirstPart.endIndex <= dayFirstPart.endIndex)
    return dayFirstPart;
  if (date.year !== null || /\d(?:st|nd|rd|th)$/.test(getSpanText(text, monthFirstPart)))
    return monthFirstPart;

  const textBefore = getTextBefore(text, dayFirstPart);
  const hasOrdinal = /\d[a-z]/.test(getSpanText(text, dayFirstPart));
  if (hasOrdinal || TRAILING_WEEKDAY_PATTERN.test(textBefore)) return dayFirstPart;

  const mayBeYear = [0, 1].includes(date.day - (currentYear % 100));
  const isLabel =
    NUMBERED_NOUN_PATTERN.test(textBefore) ||
    (!mayBeYear && TRAILING_NAME_PATTERN.test(textBefore));
  return isMonthFirst && isLabel
    ? monthFirstPart
    : { ...monthFirstPart, overlappingPart: dayFirstPart };
}

function selectParts(scan: ScanText, options: ScanOptions): Part[] {
  const parts: Part[] = [];
  for (const match of listMatches(scan)) {
    const [part] = match;
    const previous = parts[parts.length - 1];
    if (!previous || part.startIndex >= previous.endIndex) {
      parts.push(...match);
      continue;
    }
    const startsWithMonth = part.kind === 'date' && /^[a-z]/.test(getSpanText(scan.text, part));
    if (startsWithMonth && previous.kind === 'date' && previous.date.form === 'calendar') {
      parts[parts.length - 1] = chooseOverlappingDate(scan, previous, part, options);
    }
  }
  return parts;
}

/** A period counts only after a day or a time, so "Movie night friday" has none. */
function isStandalonePeriod({ text }: ScanText, part: Part, previous: Part | undefined): boolean {
  if (part.kind !== 'period') return false;
  const followsDayOrTime = previous?.kind === 'date' || previous?.kind === 'time';
  return !followsDayOrTime || !/^,? ?$/.test(getTextBetween(text, previous, part));
}

function insertZones(scan: ScanText, parts: readonly Part[]): Part[] {
  const partsWithZones: Part[] = [];
  let endIndex = 0;
  parts.forEach((part, index) => {
    // The digits of "UTC+9" have also matched as a time.
    if (part.startIndex < endIndex) return;
    partsWithZones.push(part);
    const nextIndex = parts[index + 1]?.startIndex ?? Infinity;
    let previous = part;
    for (let zoneCount = 0; zoneCount < MAX_ZONE_COUNT; zoneCount += 1) {
      const zone = findZoneAfter(scan, previous, nextIndex);
      if (!zone) break;
      partsWithZones.push(zone);
      previous = zone;
      endIndex = zone.endIndex;
    }
  });
  return partsWithZones;
}

/** "Monthly" is no repeat in "twice monthly", and nor is "Fridays" in "Fridays every 3 weeks". */
function removeUnsupportedRepeats({ text }: ScanText, parts: Part[]): Part[] {
  const otherParts = parts.filter(({ kind }) => kind !== 'repeat');
  return otherParts.length < parts.length && statesUnsupportedRepeat(text) ? otherParts : parts;
}

/** Returns the parts of `scan` in order. */
export function findParts(scan: ScanText, options: ScanOptions): Part[] {
  const parts = judgeTentativeTimes(
    scan,
    removeUnsupportedRepeats(scan, selectParts(scan, options)),
  );
  return insertZones(
    scan,
    parts.filter((part, index) => !isStandalonePeriod(scan, part, parts[index - 1])),
  );
}
