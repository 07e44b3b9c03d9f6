/** Reads pasted text with one deadline a line. Each line goes through the parser of titles. */
import {
  type ImportedDeadline,
  type ImportResult,
  MAX_IMPORTED_DEADLINE_COUNT,
  MAX_LIST_LENGTH,
} from './import-result';
import { inferListSettings } from './list-dates';
import { iterateEntries, type ListEntry } from './list-entries';
import { completeDefaults, type ListDefaults, NO_DEFAULTS } from './list-heading';
import { joinCells, splitCells } from './list-lines';
import { pairTitlesWithDates } from './list-pairing';
import { resolveRow } from './list-row';
import {
  createParserSettings,
  type ParseContext,
  type ParserSettings,
} from '../deadline-parser/parse-context';
import { findMainDate, findPart, isAbsoluteDate } from '../deadline-parser/phrase';
import { listZoneIds } from '../deadline-parser/resolve-phrase';
import { listTimes } from '../deadline-parser/resolve-time';

/** Returns null as soon as there are too many rows. */
function collectEntries(text: string, settings: ParserSettings): ListEntry[] | null {
  const entries: ListEntry[] = [];
  let rowCount = 0;
  for (const entry of iterateEntries(text, settings)) {
    if (entry.kind === 'row') rowCount += 1;
    if (rowCount > MAX_IMPORTED_DEADLINE_COUNT) return null;
    entries.push(entry);
  }
  return entries;
}

/** Returns the first time and zone that any heading sets. They also apply to the rows above it. */
function findListDefaults(entries: readonly ListEntry[]): ListDefaults {
  return entries.reduce(
    (defaults, entry) =>
      entry.kind === 'heading' ? completeDefaults(defaults, entry.defaults) : defaults,
    NO_DEFAULTS,
  );
}

/** Returns the deadlines and the undated lines of `text`, or the limit that it exceeds. */
export function parseDeadlineList(text: string, parseContext: ParseContext): ImportResult {
  if (text.length > MAX_LIST_LENGTH) return { isValid: false, error: 'text-too-large' };
  const deviceSettings = createParserSettings(parseContext);
  const lineEntries = collectEntries(text, deviceSettings);
  if (!lineEntries) return { isValid: false, error: 'too-many-deadlines' };

  const entries = pairTitlesWithDates(lineEntries, deviceSettings);
  const dates = entries
    .flatMap((entry) => (entry.kind === 'row' ? entry.candidates : []))
    .map(({ parts }) => findMainDate(parts))
    .filter(isAbsoluteDate);
  const settings = inferListSettings(dates, deviceSettings);
  const defaults = findListDefaults(entries);

  const deadlines: ImportedDeadline[] = [];
  const undatedLines: string[] = [];
  for (const entry of entries) {
    const deadline = entry.kind === 'row' ? resolveRow(entry, defaults, settings) : null;
    if (deadline) deadlines.push(deadline);
    else if (entry.kind !== 'heading') undatedLines.push(joinCells(splitCells(entry.text)));
  }

  const defaultZone = findPart(defaults.zoneParts, 'zone');
  return {
    isValid: true,
    deadlines,
    undatedLines,
    defaultTime:
      listTimes([...defaults.timeParts, ...defaults.zoneParts], settings.uses24HourClock)[0] ??
      null,
    defaultTimeZone: (defaultZone && listZoneIds(defaultZone, settings)[0]) ?? null,
  };
}

/** A passing mention, such as "I hope Monday went well", does not make a message a list. */
function statesDeadline(entry: ListEntry): boolean {
  return (
    entry.kind === 'row' &&
    entry.candidates.some(
      ({ role, parts }) =>
        role === 'due' || role === 'plain' || isAbsoluteDate(findMainDate(parts)),
    )
  );
}

/**
 * Returns whether pasted `text` belongs on the review screen: two lines hold a deadline, or it has
 * several lines and exceeds the size limit, which that screen names. It stops at the second one.
 */
export function hasSeveralDeadlines(text: string, parseContext: ParseContext): boolean {
  if (!/[\n\r\v\u2028\u2029]/.test(text)) return false;
  if (text.length > MAX_LIST_LENGTH) return true;
  let deadlineCount = 0;
  for (const entry of iterateEntries(text, createParserSettings(parseContext))) {
    if (statesDeadline(entry)) deadlineCount += 1;
    if (deadlineCount === 2) return true;
  }
  return false;
}
