/** Splits the end of a title into the date, time and zone parts of a deadline phrase. */
import { type DateContext, parseDate, type ParsedDate, parseDurationMs } from './parse-date';
import { parseDayPeriod, type ParsedTime, parseTime } from './parse-time';
import { UTC_ZONE } from '../zones/zone-ids';
import { findExactZones } from '../zones/zone-search';

interface TextSpan {
  readonly startIndex: number;
  /** With single spaces. */
  readonly text: string;
}

export type ZonePart = TextSpan & { readonly kind: 'zone'; readonly zoneIds: readonly string[] };
type DatePart = TextSpan & ParsedDate & { readonly kind: 'date' };
type TimePart = TextSpan & ParsedTime & { readonly kind: 'time' };
type PeriodPart = TextSpan & { readonly kind: 'period'; readonly time: string };
type DurationPart = TextSpan & { readonly kind: 'duration'; readonly durationMs: number };
type PhrasePart = ZonePart | DatePart | TimePart | PeriodPart | DurationPart;

export interface DeadlinePhrase {
  readonly firstPart: PhrasePart;
  readonly date?: DatePart;
  readonly time?: TimePart;
  readonly period?: PeriodPart;
  readonly duration?: DurationPart;
  /** More than one when the zone is restated: "AoE (UTC-12)". */
  readonly zones: readonly ZonePart[];
}

const MAX_PART_WORDS = 7;
const MAX_ZONE_PARTS = 3;
/** Unlike a hyphen, an em dash separates words without spaces. Between digits it is a range. */
const SEPARATING_EM_DASH_PATTERN = /(?<!\d)—|—(?!\d)/g;
const TRAILING_PUNCTUATION_PATTERN = /[ ,.;:!@|·•()[\]-]+$/;

/** Every phrase matches one of these, so other text needs neither the zone index nor chrono. */
const PHRASE_HINT_PATTERNS = Object.values({
  numericDateOrTime: /\d(?:[:/.-]\w|[a-z]| +[ap]\.? *m\b| +o'?clock)/i,
  introducedNumber: /(?:\b(?:at|by|in|within)|@) *\d/i,
  month:
    /\b(?:jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec|january|february|march|april|june|july|august|september|october|november|december)(?![a-z])/i,
  weekday: /\b(?:mon|tues?|wed|wednes|thu|thurs?|fri|sat|satur|sun)(?:day)?\b/i,
  relativeDay: /\b(?:now|today|tonight|tomorrow|tmrw?)\b/i,
  timeOfDay: /\b(?:noon|midday|midnight|eod|cob|close +of|morning|afternoon|evening|night)\b/i,
  timeUnit: /\b(?:min|minute|hr|hour|day|week|month|quarter|year)s?\b/i,
});

/** The word that may join a part of each kind to the part before it. */
const JOINING_WORD_PATTERNS: Readonly<Record<PhrasePart['kind'], RegExp>> = {
  zone: / in$/i,
  date: / on$/i,
  time: / (?:at|by|before|until|no later than)$|(?<=\d)t$/i,
  period: / at$/i,
  duration: / due$/i,
};

/** As in `("anywhere on Earth")`. Other quotation marks belong to the title. */
const QUOTED_AOE_PATTERN = /(\(?)["“](anywhere on earth|aoe)["”](\)?)/gi;

/** Replaces typographic characters one for one, so that indexes still apply to `text`. */
export function normalizePunctuation(text: string): string {
  return text
    .replace(/[\s\u200b\u200e\u200f\u2060]/g, ' ')
    .replace(SEPARATING_EM_DASH_PATTERN, '|')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\uff01-\uff5e]/g, (fullWidthCharacter) => fullWidthCharacter.normalize('NFKC'))
    .replace(QUOTED_AOE_PATTERN, ' $1$2$3 ')
    .replaceAll('’', "'");
}

/** Returns the suffixes of `text` at which a part can start, longest first. */
function listSuffixes(text: string): TextSpan[] {
  const wordStart = /(?<=^|[ ,;@|([]|[a-z]:)[^ ,;@|([]/;
  const isoTimeStart = /(?<=\dt)\d/;
  const attachedZoneStart = /(?<=:\d\d|\.\d{3}|\d[ap]m)[a-z+-]/;
  const partStart = new RegExp(
    `${wordStart.source}|${isoTimeStart.source}|${attachedZoneStart.source}`,
    'gi',
  );
  return [...text.matchAll(partStart)]
    .slice(-MAX_PART_WORDS)
    .map(({ index }) => ({ startIndex: index, text: text.slice(index).replace(/ +/g, ' ') }));
}

function parseZone(text: string, precedingText: string): string[] {
  const followsTime = /:\d\d(?:\.\d+)? ?(?:[ap]m )?$/i.test(precedingText);
  if (/^z$/i.test(text)) return followsTime ? [UTC_ZONE] : [];
  if (/^[+-]/.test(text)) {
    // "9:00-10:00" is a range, while "T09:00-10:00" and "09:00:00-10:00" end in an offset.
    const isRange = text.startsWith('-') && /(?:^|[^t:\d])\d\d?:\d\d$/i.test(precedingText);
    return followsTime && !isRange && /^.\d\d(?::?\d\d)?$/.test(text) ? findExactZones(text) : [];
  }
  // These abbreviations are ordinary words unless they are in upper case.
  if (/^(?:art|cat|eat|wat|west|wet)\b(?: time)?$/i.test(text) && !/^[A-Z]{3}/.test(text))
    return [];
  return findExactZones(text);
}

function parsePart(span: TextSpan, precedingText: string, context: DateContext): PhrasePart | null {
  const { text } = span;
  const zoneIds = parseZone(text, precedingText);
  if (zoneIds.length > 0) return { ...span, kind: 'zone', zoneIds };

  const isPlainNumber = /^\d+$/.test(text) && !/(?:\bat|\bby|@) *$/i.test(precedingText);
  const time = isPlainNumber ? null : parseTime(text);
  if (time) return { ...span, ...time, kind: 'time' };

  const periodTime = parseDayPeriod(text);
  if (periodTime) return { ...span, kind: 'period', time: periodTime };

  const durationMs = parseDurationMs(text);
  if (durationMs) return { ...span, kind: 'duration', durationMs };

  const date = parseDate(text, context);
  return date && { ...span, ...date, kind: 'date' };
}

/** Returns the longest part that ends `text`, ignoring trailing punctuation. */
export function findLastPart(text: string, context: DateContext): PhrasePart | null {
  for (const span of listSuffixes(text.replace(TRAILING_PUNCTUATION_PATTERN, ''))) {
    const part = parsePart(span, text.slice(0, span.startIndex), context);
    if (part) return part;
  }
  return null;
}

function canAddPart(parts: readonly PhrasePart[], { kind }: PhrasePart): boolean {
  const sameKindCount = parts.filter((part) => part.kind === kind).length;
  return sameKindCount < (kind === 'zone' ? MAX_ZONE_PARTS : 1);
}

function listTrailingParts(text: string, context: DateContext): PhrasePart[] {
  const parts: PhrasePart[] = [];
  let part = findLastPart(text, context);
  while (part && canAddPart(parts, part)) {
    parts.unshift(part);
    const precedingText = text
      .slice(0, part.startIndex)
      .replace(TRAILING_PUNCTUATION_PATTERN, '')
      .replace(JOINING_WORD_PATTERNS[part.kind], '');
    part = findLastPart(precedingText, context);
  }
  return parts;
}

/** In "Fly to Berlin friday" and "Movie night friday", the phrase starts at "friday". */
function canStartPhrase({ kind, text }: PhrasePart): boolean {
  return kind === 'period' ? /^this /i.test(text) : kind !== 'zone';
}

/** Returns the phrase that ends `text`, which has been through `normalizePunctuation`. */
export function findDeadlinePhrase(text: string, context: DateContext): DeadlinePhrase | null {
  if (!PHRASE_HINT_PATTERNS.some((pattern) => pattern.test(text))) return null;
  const trailingParts = listTrailingParts(text, context);
  const firstPart = trailingParts.find(canStartPhrase);
  if (!firstPart) return null;

  const parts = trailingParts.slice(trailingParts.indexOf(firstPart));
  return {
    firstPart,
    date: parts.find((part) => part.kind === 'date'),
    time: parts.find((part) => part.kind === 'time'),
    period: parts.find((part) => part.kind === 'period'),
    duration: parts.find((part) => part.kind === 'duration'),
    zones: parts.filter((part) => part.kind === 'zone'),
  };
}
