/** Finds the next occurrence of a repeating calendar entry. */
import { listProperties } from './calendar-components';
import type { CalendarEntry, EntryGroup } from './calendar-entries';
import {
  iterateOccurrences,
  parseRecurrenceRule,
  type RecurrenceRule,
  type StepBudget,
} from './calendar-recurrence';
import {
  type CalendarTime,
  getCalendarWallClock,
  listCalendarTimes,
  setCalendarWallClock,
} from './calendar-time';
import type { ResolvedTime, TimeResolver } from './calendar-time-resolver';
import { getSourceDeadlineUtc } from './import-identity';
import { compareStrings } from '../text/strings';
import { isPastDeadline } from '../time/countdown';
import { formatInstant } from '../time/instant';
import { addDays, countDaysBetween, getDatePart } from '../time/wall-clock';

export interface SeriesContext {
  readonly nowMs: number;
  readonly budget: StepBudget;
  readonly resolveTime: TimeResolver;
}

interface Occurrence extends ResolvedTime {
  /** The override of this occurrence, or else the main entry. */
  readonly entry: CalendarEntry;
  /** Identifies the occurrence in its series by its original start. */
  readonly startKey: string;
}

export function isSeries({ mainEntry, overrides }: EntryGroup): boolean {
  const linesByName = mainEntry?.component.linesByName;
  return overrides.length > 0 || ['RRULE', 'RDATE'].some((name) => linesByName?.has(name));
}

/** Returns whether the series uses `EXRULE` or `THISANDFUTURE`, which are not applied. */
export function hasUnsupportedRule({ mainEntry, overrides }: EntryGroup): boolean {
  const hasRange = ({ component }: CalendarEntry): boolean =>
    listProperties(component, 'RECURRENCE-ID').some(({ parameters }) => 'range' in parameters);
  return mainEntry?.component.linesByName.has('EXRULE') || overrides.some(hasRange);
}

/** No zone is a whole day behind UTC, so any earlier date has passed everywhere. */
function getEarliestCurrentDate(nowMs: number): string {
  return addDays(getDatePart(formatInstant(nowMs)), -1);
}

/** Exporters write exceptions and limits in other forms than the start of their series. */
function alignWithStart(calendarTime: CalendarTime, start: CalendarTime): CalendarTime {
  const { date, time, isUtc, zoneName } = calendarTime;
  if (time === null || start.time === null) return { ...start, date };
  return isUtc || zoneName !== null ? calendarTime : { ...start, date, time };
}

function getStartKey(
  calendarTime: CalendarTime,
  start: CalendarTime,
  { resolveTime }: SeriesContext,
): string {
  return getSourceDeadlineUtc(resolveTime(alignWithStart(calendarTime, start)).reading);
}

/** Returns the upcoming occurrences of `entry` that nothing replaces: each listed one, and one a rule. */
function listRegularOccurrences(
  entry: CalendarEntry,
  overrides: readonly CalendarEntry[],
  seriesContext: SeriesContext,
): Occurrence[] {
  const { component, start, due } = entry;
  if (!start || !due) return [];
  const dueDayOffset = countDaysBetween(start.date, due.date);
  const fromDate = addDays(getEarliestCurrentDate(seriesContext.nowMs), -Math.max(dueDayOffset, 0));
  const earliestExceptionDate = addDays(fromDate, -1);
  const replacedKeys = new Set(
    [
      ...listCalendarTimes(component, 'EXDATE'),
      ...overrides.flatMap(({ recurrenceId }) => recurrenceId ?? []),
    ]
      .filter(({ date }) => date >= earliestExceptionDate)
      .map((exception) => getStartKey(exception, start, seriesContext)),
  );

  const createOccurrence = (occurrenceStart: CalendarTime): Occurrence => ({
    entry,
    startKey: getStartKey(occurrenceStart, start, seriesContext),
    ...seriesContext.resolveTime(
      due === start
        ? alignWithStart(occurrenceStart, start)
        : { ...due, date: addDays(occurrenceStart.date, dueDayOffset) },
    ),
  });
  const isUpcoming = ({ startKey, reading }: Occurrence): boolean =>
    !replacedKeys.has(startKey) && !isPastDeadline(reading.deadlineUtc, seriesContext.nowMs);

  const findRuleOccurrence = ({ pattern, until }: RecurrenceRule): Occurrence | undefined => {
    if (until && until.date < earliestExceptionDate) return undefined;
    const untilKey = until && getStartKey(until, start, seriesContext);
    const startWallClock = getCalendarWallClock(start);
    for (const wallClock of iterateOccurrences(
      pattern,
      startWallClock,
      fromDate,
      seriesContext.budget,
    )) {
      const occurrence = createOccurrence(setCalendarWallClock(start, wallClock));
      if (untilKey !== null && occurrence.startKey > untilKey) break;
      if (isUpcoming(occurrence)) return occurrence;
    }
    return undefined;
  };

  const listedOccurrences = [start, ...listCalendarTimes(component, 'RDATE')]
    .filter(({ date }) => date >= fromDate)
    .map(createOccurrence)
    .filter(isUpcoming);
  const ruleOccurrences = listProperties(component, 'RRULE').flatMap(
    (property) => findRuleOccurrence(parseRecurrenceRule(property)) ?? [],
  );
  return [...listedOccurrences, ...ruleOccurrences];
}

function listOverriddenOccurrences(
  { mainEntry, overrides }: EntryGroup,
  seriesContext: SeriesContext,
): Occurrence[] {
  const fromDate = getEarliestCurrentDate(seriesContext.nowMs);
  return overrides.flatMap((entry) => {
    const { recurrenceId, due, isClosed } = entry;
    if (isClosed || !recurrenceId || !due || due.date < fromDate) return [];
    const resolvedTime = seriesContext.resolveTime(due);
    if (isPastDeadline(resolvedTime.reading.deadlineUtc, seriesContext.nowMs)) return [];
    const startKey = getStartKey(recurrenceId, mainEntry?.start ?? recurrenceId, seriesContext);
    return { ...resolvedTime, entry, startKey };
  });
}

/** Returns undefined when the series has ended. Throws when one of its rules cannot be expanded. */
export function findNextOccurrence(
  group: EntryGroup,
  seriesContext: SeriesContext,
): Occurrence | undefined {
  const occurrences = [
    ...(group.mainEntry
      ? listRegularOccurrences(group.mainEntry, group.overrides, seriesContext)
      : []),
    ...listOverriddenOccurrences(group, seriesContext),
  ];
  return occurrences.sort((left, right) =>
    compareStrings(left.reading.deadlineUtc, right.reading.deadlineUtc),
  )[0];
}
