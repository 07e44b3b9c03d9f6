import { type CalendarComponent, getText, parseComponents } from './calendar-components';
import { type CalendarEntry, type EntryGroup, iterateEntryGroups } from './calendar-entries';
import { createStepBudget } from './calendar-recurrence';
import {
  findNextOccurrence,
  hasUnsupportedRule,
  isSeries,
  type SeriesContext,
} from './calendar-series';
import { createTimeResolver, type ResolvedTime } from './calendar-time-resolver';
import { deriveTaskId } from './import-identity';
import {
  type ImportedDeadline,
  type ImportError,
  type ImportResult,
  MAX_CALENDAR_SIZE_BYTES,
  MAX_IMPORTED_DEADLINE_COUNT,
} from './import-result';
import type { ParseContext } from '../deadline-parser/parse-deadline';
import { MIN_INSTANT_UTC } from '../time/instant';
import { getDatePart } from '../time/wall-clock';

const CALENDAR_START_PATTERN = /^BEGIN:V(?:CALENDAR|EVENT|TODO)/im;
const ZIP_SIGNATURE = 'PK\u0003\u0004';
const WEB_PAGE_PATTERN = /^<(?:!doctype html|html)/i;
/** This is how "BEGIN" in UTF-16 reads when it is decoded as UTF-8. */
const UTF_16_BEGIN = [...'BEGIN'].join('\0');

function findFormatError(text: string): ImportError | null {
  if (text === '') return 'empty-file';
  if (text.startsWith(ZIP_SIGNATURE)) return 'zip-archive';
  if (WEB_PAGE_PATTERN.test(text)) return 'web-page';
  if (CALENDAR_START_PATTERN.test(text)) return null;
  return text.includes(UTF_16_BEGIN) ? 'unsupported-encoding' : 'not-calendar';
}

/** Returns the contents of every calendar, and any event that stands outside one. */
function listCalendarContents(rootComponents: readonly CalendarComponent[]): CalendarComponent[] {
  return rootComponents
    .filter((component) => getText(component, 'METHOD').toUpperCase() !== 'CANCEL')
    .flatMap((component) => (component.name === 'VCALENDAR' ? component.children : component));
}

/** An override that omits a text takes the text of `mainEntry`. */
function createDeadline(
  entry: CalendarEntry,
  mainEntry: CalendarEntry,
  { reading, isZoneCertain }: ResolvedTime,
  calendarTaskId: string,
): ImportedDeadline {
  const getEntryText = (name: string): string =>
    getText(entry.component, name) || getText(mainEntry.component, name);
  const url = getEntryText('URL');
  return {
    ...reading,
    title: getEntryText('SUMMARY'),
    uncertaintyReason: isZoneCertain ? null : 'unknown-zone',
    alternatives: [],
    rangeText: null,
    notes: getEntryText('DESCRIPTION'),
    details: url === '' ? [] : [{ label: 'Link', value: url }],
    repeat: null,
    calendarTaskId,
  };
}

function isUndated({ due }: CalendarEntry): boolean {
  return due === null || due.date <= getDatePart(MIN_INSTANT_UTC);
}

function readMainEntry(group: EntryGroup, seriesContext: SeriesContext): ImportedDeadline | null {
  const { key, mainEntry } = group;
  if (!mainEntry?.due || isUndated(mainEntry)) return null;
  return createDeadline(
    mainEntry,
    mainEntry,
    seriesContext.resolveTime(mainEntry.due),
    deriveTaskId(key),
  );
}

function readNextOccurrence(
  group: EntryGroup,
  seriesContext: SeriesContext,
): ImportedDeadline | null {
  const occurrence = findNextOccurrence(group, seriesContext);
  if (!occurrence) return null;
  const { entry, startKey } = occurrence;
  const taskId = deriveTaskId(group.key, startKey);
  const deadline = createDeadline(entry, group.mainEntry ?? entry, occurrence, taskId);
  return { ...deadline, isNextOccurrence: true };
}

function markRepeatUnclear(deadline: ImportedDeadline | null): ImportedDeadline | null {
  return deadline && { ...deadline, uncertaintyReason: 'unclear-repeat' };
}

/** A series whose rule cannot be expanded gives its first date, as an uncertain row. */
function readSeries(group: EntryGroup, seriesContext: SeriesContext): ImportedDeadline | null {
  try {
    const deadline = readNextOccurrence(group, seriesContext);
    return hasUnsupportedRule(group) ? markRepeatUnclear(deadline) : deadline;
  } catch {
    return markRepeatUnclear(readMainEntry(group, seriesContext));
  }
}

function readContents(
  contents: readonly CalendarComponent[],
  parseContext: ParseContext,
): ImportResult {
  const budget = createStepBudget();
  const zoneDefinitions = contents.filter(({ name }) => name === 'VTIMEZONE');
  const resolveTime = createTimeResolver(zoneDefinitions, budget, parseContext);
  const seriesContext = { nowMs: parseContext.nowMs, budget, resolveTime };
  const deadlinesById = new Map<string | null, ImportedDeadline>();
  const undatedLines: string[] = [];

  for (const group of iterateEntryGroups(contents)) {
    const { mainEntry } = group;
    if (mainEntry?.isClosed) continue;
    const deadline = isSeries(group)
      ? readSeries(group, seriesContext)
      : readMainEntry(group, seriesContext);
    if (deadline) deadlinesById.set(deadline.calendarTaskId, deadline);
    else if (mainEntry && isUndated(mainEntry)) undatedLines.push(mainEntry.summary);
    if (deadlinesById.size > MAX_IMPORTED_DEADLINE_COUNT)
      return { isValid: false, error: 'too-many-deadlines' };
  }
  const deadlines = [...deadlinesById.values()];
  return { isValid: true, deadlines, undatedLines, defaultTime: null, defaultTimeZone: null };
}

/** Returns one deadline for each open event and to-do of an iCalendar file. It never throws. */
export function parseCalendar(text: string, parseContext: ParseContext): ImportResult {
  // Every UTF-16 code unit came from at least one byte.
  if (text.length > MAX_CALENDAR_SIZE_BYTES) return { isValid: false, error: 'file-too-large' };
  // trim also removes a byte order mark.
  const trimmedText = text.trim();
  const formatError = findFormatError(trimmedText);
  if (formatError) return { isValid: false, error: formatError };

  const rootComponents = parseComponents(trimmedText);
  if (!rootComponents) return { isValid: false, error: 'damaged-calendar' };
  return readContents(listCalendarContents(rootComponents), parseContext);
}
