import {
  type DeadlinePhrase,
  findDeadlinePhrase,
  normalizePunctuation,
  type ZonePart,
} from './deadline-phrase';
import { closeParenthesis, findTitleLength } from './deadline-title';
import { END_OF_DAY_PATTERN, isAfterMidnight, resolveMeridiem } from './parse-time';
import { isMonthFirst } from '../time/date-format';
import { formatInstant, truncateToMinute } from '../time/instant';
import {
  getOffsetMinutes,
  getWallClock,
  getZonedDate,
  isKnownZone,
  resolveWallClock,
} from '../time/time-zone';
import { addDays, DEFAULT_DEADLINE_TIME, END_OF_DAY_TIME, joinWallClock } from '../time/wall-clock';
import { ANYWHERE_ON_EARTH_ZONE, getFixedOffsetMinutes } from '../zones/zone-ids';
import { parseUtcOffset } from '../zones/zone-offset';

export interface ParseContext {
  readonly nowMs: number;
  /** The zone that defines "today", and the zone of a phrase that names none. */
  readonly timeZone: string;
  readonly locale: string;
}

export interface ParsedDeadline {
  /** The text without the phrase and the words that introduce it. Never empty. */
  readonly title: string;
  readonly deadlineUtc: string;
  readonly timeZone: string;
  /** As typed, before any adjustment for a DST gap. */
  readonly wallClock: string;
  /** The typed zone, such as "CST", when `timeZone` is only the best of several candidates. */
  readonly ambiguousZoneQuery: string | null;
}

type Candidate = Pick<ParsedDeadline, 'deadlineUtc' | 'timeZone' | 'wallClock'>;

/** Only this many trailing characters are read, which bounds the cost of a keystroke. */
const MAX_SCANNED_LENGTH = 200;

function createCandidate(date: string, time: string, timeZone: string): Candidate {
  const wallClock = joinWallClock(date, time);
  return { deadlineUtc: resolveWallClock(wallClock, timeZone).deadlineUtc, timeZone, wallClock };
}

function getPeriodTime({ date, period }: DeadlinePhrase): string | undefined {
  return date?.text.toLowerCase() === 'tonight' ? END_OF_DAY_TIME : period?.time;
}

function getPhraseTime(phrase: DeadlinePhrase, timeZone: string): string {
  const periodTime = getPeriodTime(phrase);
  if (!phrase.time || END_OF_DAY_PATTERN.test(phrase.time.text)) {
    // By convention, a day given in AoE lasts until it has ended everywhere.
    const isAnywhereOnEarth = timeZone === ANYWHERE_ON_EARTH_ZONE;
    return periodTime ?? (isAnywhereOnEarth ? END_OF_DAY_TIME : DEFAULT_DEADLINE_TIME);
  }
  // A formal phrase, such as "4:59 UTC" or "June 16, 2027, 4:59", is on the 24-hour clock.
  const hasFixedOffset = phrase.zones.length > 0 && getFixedOffsetMinutes(timeZone) !== null;
  const isFormal = hasFixedOffset || /\d{4}/.test(phrase.date?.text ?? '');
  return isFormal && !periodTime ? phrase.time.time : resolveMeridiem(phrase.time, periodTime);
}

function resolvePhrase(phrase: DeadlinePhrase, timeZone: string, nowMs: number): Candidate {
  if (phrase.duration) {
    const deadlineUtc = formatInstant(truncateToMinute(nowMs) + phrase.duration.durationMs);
    return { deadlineUtc, timeZone, wallClock: getWallClock(deadlineUtc, timeZone) };
  }

  const today = getZonedDate(nowMs, timeZone);
  const time = getPhraseTime(phrase, timeZone);
  const dayOffset = isAfterMidnight(time, getPeriodTime(phrase)) ? 1 : 0;
  const date = addDays(phrase.date?.date ?? today, dayOffset);
  const candidate = createCandidate(date, time, timeZone);
  if (Date.parse(candidate.deadlineUtc) > nowMs) return candidate;

  if (!phrase.date && !phrase.period) return createCandidate(addDays(date, 1), time, timeZone);
  if (phrase.date?.isWeekdayOnly) return createCandidate(addDays(date, 7), time, timeZone);
  if (!phrase.time && date === today) return createCandidate(date, END_OF_DAY_TIME, timeZone);
  return candidate;
}

function listZoneCandidates(phrase: DeadlinePhrase, zone: ZonePart, nowMs: number): Candidate[] {
  const candidates = zone.zoneIds.filter(isKnownZone).map((id) => resolvePhrase(phrase, id, nowMs));
  const offsetMinutes = parseUtcOffset(zone.text);
  if (offsetMinutes === null) return candidates;
  // "UTC+9:30" is Adelaide for only half of the year.
  return candidates.filter(
    ({ deadlineUtc, timeZone }) =>
      getOffsetMinutes(Date.parse(deadlineUtc), timeZone) === offsetMinutes,
  );
}

/** Returns the readings of `phrase` on which all of its zones agree, best first. */
function listCandidates(phrase: DeadlinePhrase, { nowMs, timeZone }: ParseContext): Candidate[] {
  const [candidates, ...restatements] = phrase.zones.map((zone) =>
    listZoneCandidates(phrase, zone, nowMs),
  );
  if (!candidates) return [resolvePhrase(phrase, timeZone, nowMs)];
  return candidates.filter(({ deadlineUtc }) =>
    restatements.every((others) => others.some((other) => other.deadlineUtc === deadlineUtc)),
  );
}

function isConsistent({ date, time, period, duration, zones }: DeadlinePhrase): boolean {
  if (duration) return !date && !time && !period;
  if (date) return !date.hasWeekdayConflict;
  // "Raise the price by 5" has no deadline.
  return period !== undefined || zones.length > 0 || !/^\d+$/.test(time?.text ?? '');
}

/** Returns the deadline that ends `text`, or null if there is none or its meaning is in doubt. */
export function parseDeadline(text: string, context: ParseContext): ParsedDeadline | null {
  if (!isKnownZone(context.timeZone)) return null;
  const dateContext = {
    today: getZonedDate(context.nowMs, context.timeZone),
    isMonthFirst: isMonthFirst(context.locale),
  };

  const trimmedText = text.trim();
  const scanIndex = Math.max(0, trimmedText.length - MAX_SCANNED_LENGTH);
  const scannedText = normalizePunctuation(trimmedText.slice(scanIndex));
  const phrase = findDeadlinePhrase(scannedText, dateContext);
  if (!phrase || !isConsistent(phrase)) return null;

  const precedingText = scannedText.slice(0, phrase.firstPart.startIndex);
  const titleLength = findTitleLength(precedingText, phrase, dateContext);
  if (titleLength === null) return null;
  const title = trimmedText.slice(0, scanIndex + titleLength).trim();

  const [best, ...others] = listCandidates(phrase, context);
  if (!best || title === '') return null;
  const isAmbiguous = others.some(({ deadlineUtc }) => deadlineUtc !== best.deadlineUtc);
  return {
    title: closeParenthesis(title, scannedText.slice(titleLength)),
    ...best,
    ambiguousZoneQuery: isAmbiguous ? (phrase.zones[0]?.text ?? null) : null,
  };
}
