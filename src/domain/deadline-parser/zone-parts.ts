/** Zones. An abbreviation or an offset may stand anywhere, and a place only where a zone is expected. */
import type { Part, ZonePart } from './phrase';
import { getSpanText, getTextAfter, type ScanText, type Span } from './scan-text';
import { startsWithContentWord, WORD_END, WORD_START } from './vocabulary';
import { ZONE_ABBREVIATIONS } from '../zones/zone-abbreviations';
import { getFixedOffsetMinutes, getZoneName } from '../zones/zone-ids';
import { isPreferredZone } from '../zones/zone-index';
import { parseUtcOffset } from '../zones/zone-offset';
import { findExactZones } from '../zones/zone-search';

const ABBREVIATIONS = ZONE_ABBREVIATIONS.flatMap(([names]) => names.toLowerCase().split(' '));
/** These abbreviations are ordinary words unless they are in upper case. */
const WORD_LIKE_PATTERN = /^(?:art|cat|eat|wat|west|wet|us)(?: time)?$/;

/** An abbreviation before a number may be a label, as in "pt. 2" and the course "ART 101". */
const LABEL_NUMBER_PATTERN = /^\.? ?\d+\b(?![:.]\d| ?[ap]\.?m\b)/;
const COURSE_NUMBER_PATTERN = /^ \d{3,4}\b/;

const ANYWHERE_ON_EARTH = '(?:aoe|anywhere[ -]on[ -]earth)';
const OFFSET = '(?:etc/)?(?:utc|gmt) ?[+-] ?\\d{1,4}(?:[:.]\\d\\d?)?(?: ?(?:hours|hrs?|h)\\b)?';
const OFFSET_PATTERN = new RegExp(`^${OFFSET}`);
/** An offset without "UTC" follows a time with minutes: "11:59:00 +0000", "23:59Z". */
const BARE_OFFSET_PATTERN = /^(?: ?[+-]\d\d:?\d\d|\+\d\d| ?z)(?![\w:])/;
const ZONE_GAP_PATTERN = /^(?:(,? in )(?:the )?|[ ,/|-]{0,3}[(["]{0,2} ?)/;
const NAME_PATTERN = /^[a-z\u00c0-\u024f][a-z\u00c0-\u024f .'/_-]{0,44}/;
const NAME_WORD_PATTERN = /[a-z\u00c0-\u024f]+/g;
const MAX_NAME_WORD_COUNT = 6;
/** Text that is a zone wherever it stands, unlike "Chad" or "Central". */
const EXPLICIT_NAME = `(?:${ANYWHERE_ON_EARTH}|utc|${ABBREVIATIONS.join('|')}|[a-z]{2,12}/[a-z_/-]{2,32}|[a-z\\u00c0-\\u024f .'-]{2,36} time(?: ?zone)?)`;
const EXPLICIT_NAME_PATTERN = new RegExp(`^${EXPLICIT_NAME}$`);
const EXPLICIT_PREFIX_PATTERN = new RegExp(`^${EXPLICIT_NAME}${WORD_END}`);

/** Where a zone that follows no time or date may start. */
const DETACHED_ZONE_PATTERN = new RegExp(
  `${WORD_START}(?:${ANYWHERE_ON_EARTH}|utc|${ABBREVIATIONS.join('|')}|[a-z]{2,12}(?=(?: [a-z]{2,12}){0,2} time\\b))${WORD_END}`,
  'g',
);

function createZonePart(span: Span, query: string): ZonePart | null {
  const zoneIds = findExactZones(query);
  if (zoneIds.length === 0) return null;
  const offsetMinutes = query === 'utc' ? getFixedOffsetMinutes('UTC') : parseUtcOffset(query);
  const hasUnknownHourCycle = /^(?:aoe|anywhere|gmt$)/.test(query);
  return { ...span, kind: 'zone', zoneIds, offsetMinutes, hasUnknownHourCycle };
}

/** Returns the longest zone that starts at `startIndex`. */
export function readZone(
  scan: ScanText,
  startIndex: number,
  allowsPlace: boolean,
): ZonePart | null {
  const text = getTextAfter(scan.text, { startIndex, endIndex: startIndex });
  const offsetText = OFFSET_PATTERN.exec(text)?.[0];
  if (offsetText) {
    const span = { startIndex, endIndex: startIndex + offsetText.length };
    return createZonePart(span, offsetText.replace(/ ?h[a-z]*$/, ''));
  }
  if (!allowsPlace && !EXPLICIT_PREFIX_PATTERN.test(text)) return null;

  const words = [...(NAME_PATTERN.exec(text)?.[0] ?? '').matchAll(NAME_WORD_PATTERN)];
  for (const word of words.slice(0, MAX_NAME_WORD_COUNT).reverse()) {
    const name = text.slice(0, word.index + word[0].length);
    const span = { startIndex, endIndex: startIndex + name.length };
    const isWord =
      WORD_LIKE_PATTERN.test(name) && !/^[A-Z]{2}/.test(getSpanText(scan.casedText, span));
    const isAllowed = !isWord && (allowsPlace || EXPLICIT_NAME_PATTERN.test(name));
    const zone = isAllowed ? createZonePart(span, name) : null;
    if (zone) return zone;
  }
  return null;
}

function readBareOffset({ text }: ScanText, time: Span): ZonePart | null {
  const offsetText = BARE_OFFSET_PATTERN.exec(getTextAfter(text, time))?.[0];
  if (!offsetText || !/:\d\d(?:\.\d+)?$/.test(getSpanText(text, time))) return null;
  const span = { startIndex: time.endIndex, endIndex: time.endIndex + offsetText.length };
  return createZonePart(span, offsetText.endsWith('z') ? 'utc' : offsetText.trim());
}

/** A place other than a zone's own city, outside the major zones, is often a name: "Jordan". */
function isMinorPlace(scan: ScanText, zone: ZonePart): boolean {
  const [zoneId, ...otherZoneIds] = zone.zoneIds;
  if (zoneId === undefined || otherZoneIds.length > 0 || isPreferredZone(zoneId)) return false;
  const isZoneCity = getSpanText(scan.text, zone).includes(getZoneName(zoneId).toLowerCase());
  return !isZoneCity || zoneId.startsWith('Antarctica/');
}

/** Returns the zone after `part`. `nextIndex` is where the next part starts. */
export function findZoneAfter(scan: ScanText, part: Part, nextIndex: number): ZonePart | null {
  const bareOffset = part.kind === 'time' ? readBareOffset(scan, part) : null;
  if (bareOffset) return bareOffset;

  const [gap = '', inWord] = ZONE_GAP_PATTERN.exec(getTextAfter(scan.text, part)) ?? [];
  const startIndex = part.endIndex + gap.length;
  if (startIndex >= nextIndex) return null;
  const allowsPlace = part.kind === 'time' && (inWord !== undefined || /^ ?\(?$/.test(gap));
  const zone = readZone(scan, startIndex, allowsPlace);
  if (!zone) return null;

  const name = getSpanText(scan.text, zone);
  const isPlace = zone.offsetMinutes === null && !EXPLICIT_NAME_PATTERN.test(name);
  const isAcronym = ABBREVIATIONS.includes(name);
  // "CT-RSA" is a name.
  if (isAcronym && /^-[a-z]/.test(getTextAfter(scan.text, zone))) return null;
  const mayBeAcronym = isAcronym && !allowsPlace;
  const describesNoun =
    zone.endIndex + 1 < nextIndex && startsWithContentWord(getTextAfter(scan.text, zone));
  const isLabel = isAcronym && LABEL_NUMBER_PATTERN.test(getTextAfter(scan.text, zone));
  const isTentative = isPlace
    ? describesNoun || inWord !== undefined || isMinorPlace(scan, zone)
    : (mayBeAcronym && describesNoun) || isLabel;
  return isTentative ? { ...zone, zoneIds: zone.zoneIds.slice(0, 1), isTentative } : zone;
}

/** Returns whether an abbreviation is a word ("est") or a course code ("ART 101"), and no zone. */
function isOtherAcronym({ text, casedText }: ScanText, zone: Span): boolean {
  if (!ABBREVIATIONS.includes(getSpanText(text, zone))) return false;
  return (
    /[a-z]/.test(getSpanText(casedText, zone)) ||
    COURSE_NUMBER_PATTERN.test(getTextAfter(text, zone))
  );
}

/** Returns the first zone outside `spans`, as in "Paper (AoE): May 15" or "All times are Pacific Time". */
export function findDetachedZone(scan: ScanText, spans: readonly Span[]): ZonePart | null {
  for (const { index } of scan.text.matchAll(DETACHED_ZONE_PATTERN)) {
    const isRead = spans.some(
      ({ startIndex, endIndex }) => index >= startIndex && index < endIndex,
    );
    const zone = isRead ? null : readZone(scan, index, false);
    if (zone && !isOtherAcronym(scan, zone)) return zone;
  }
  return null;
}
