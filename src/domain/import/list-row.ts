/** Resolves one row of a list to a deadline. */
import type { ImportedDeadline, ImportedReading, UncertaintyReason } from './import-result';
import type { RowEntry } from './list-entries';
import { completeDefaults, type ListDefaults } from './list-heading';
import { chooseRowDeadline, type RowChoice } from './list-row-choice';
import type { Candidate } from '../deadline-parser/find-candidates';
import type { ParserSettings } from '../deadline-parser/parse-context';
import { MAX_ALTERNATIVE_COUNT } from '../deadline-parser/parse-deadline';
import {
  findMainDate,
  findPart,
  hasTime,
  hasZone,
  isAbsoluteDate,
  listDateParts,
} from '../deadline-parser/phrase';
import {
  hasImplausibleYear,
  removeDuplicateReadings,
  resolvePhrase,
} from '../deadline-parser/resolve-phrase';
import { isRepeatIncomplete, resolveRepeat } from '../deadline-parser/resolve-repeat';
import { getTextAfter, getTextBefore, MAX_SCANNED_LENGTH } from '../deadline-parser/scan-text';
import { hasUnreadText } from '../deadline-parser/unread-text';
import { getZonedDate } from '../time/time-zone';
import { addMonths, getDatePart } from '../time/wall-clock';

const MAX_MONTHS_AHEAD = 9;

/** `listDefaults` are the ones that the review screen shows. A later heading counts as the row's own. */
function listReadings(
  { parts }: Candidate,
  row: RowEntry,
  listDefaults: ListDefaults,
  settings: ParserSettings,
): ImportedReading[] {
  const { timeParts, zoneParts } = completeDefaults(row.defaults, listDefaults);
  const completeParts = [
    ...parts,
    ...(hasTime(parts) ? [] : timeParts),
    ...(hasZone(parts) ? [] : zoneParts),
  ];
  const isDuration = parts.some(({ kind }) => kind === 'duration');
  return resolvePhrase(completeParts, settings).map((reading) => ({
    ...reading,
    hasOwnTime: hasTime(parts) || timeParts !== listDefaults.timeParts,
    hasOwnZone: hasZone(parts) || isDuration || zoneParts !== listDefaults.zoneParts,
  }));
}

/** A row is expected to hold a date, so words may stand on both sides of one, unlike in a title. */
function hasDeadlineRole({ scan }: RowEntry, candidate: Candidate): boolean {
  if (candidate.role !== 'descriptive') return candidate.role !== 'qualified';
  const form = findMainDate(candidate.parts)?.form;
  if (form !== 'numeric') return form === 'calendar';
  // "1/2" is a fraction in "Read 1/2 of the book".
  const textAfter = getTextAfter(scan.text, candidate);
  const isInSentence =
    /[a-z] $/.test(getTextBefore(scan.text, candidate)) && /^ [a-z]/.test(textAfter);
  return !isInSentence && !/^ of\b/.test(textAfter);
}

/** Below "Week of Jan 25", "Wed: quiz" does not mean the coming Wednesday. */
function mayBeInOtherWeek({ followsPeriod }: RowEntry, { parts }: Candidate): boolean {
  return followsPeriod && findMainDate(parts)?.form === 'weekday' && !findPart(parts, 'repeat');
}

function isUnclear(row: RowEntry, { candidate, mayBeOtherDate }: RowChoice): boolean {
  return (
    mayBeOtherDate ||
    candidate.isGuess ||
    row.hasDoubtfulTitle ||
    mayBeInOtherWeek(row, candidate) ||
    row.text.length > MAX_SCANNED_LENGTH ||
    !hasDeadlineRole(row, candidate) ||
    hasUnreadText(
      row.scan,
      candidate,
      row.candidates.flatMap(({ spans }) => spans),
    )
  );
}

/** Returns whether the year given to a date without one is in doubt. */
function isDistantReading({ term }: RowEntry, reading: ImportedReading, nowMs: number): boolean {
  const date = getDatePart(reading.wallClock);
  if (term) return date < term.startDate || date >= term.endDate;
  return date > addMonths(getZonedDate(nowMs, reading.timeZone), MAX_MONTHS_AHEAD);
}

function getUncertaintyReason(
  row: RowEntry,
  choice: RowChoice,
  reading: ImportedReading & Pick<ImportedDeadline, 'repeat'>,
  { nowMs }: ParserSettings,
): UncertaintyReason | null {
  if (row.sharedTitle !== null) return null;
  const { parts } = choice.candidate;
  if (
    isUnclear(row, choice) ||
    hasImplausibleYear(reading, nowMs) ||
    isRepeatIncomplete(parts, reading.repeat)
  )
    return 'unclear-text';
  const date = findMainDate(parts);
  const lacksYear = isAbsoluteDate(date) && date.year === null;
  return lacksYear && isDistantReading(row, reading, nowMs) ? 'distant-date' : null;
}

/** Returns null when the row's date does not exist, such as 30 February. */
export function resolveRow(
  row: RowEntry,
  listDefaults: ListDefaults,
  listSettings: ParserSettings,
): ImportedDeadline | null {
  const settings = row.term
    ? { ...listSettings, earliestDate: row.term.earliestDate }
    : listSettings;
  const choice = chooseRowDeadline(row, settings);
  if (!choice) return null;
  const { candidate, rivals, title } = choice;
  const [best, ...alternatives] = removeDuplicateReadings(
    [candidate, ...rivals].flatMap((each) => listReadings(each, row, listDefaults, settings)),
  );
  if (!best) return null;
  const reading = { ...best, repeat: resolveRepeat(candidate.parts, best, settings) };
  return {
    ...reading,
    title,
    uncertaintyReason:
      alternatives.length > 0
        ? 'several-readings'
        : getUncertaintyReason(row, choice, reading, settings),
    alternatives: alternatives.slice(0, MAX_ALTERNATIVE_COUNT),
    rangeText: listDateParts(candidate.parts)[0]?.rangeText ?? null,
    notes: '',
    details: [],
    calendarTaskId: null,
  };
}
