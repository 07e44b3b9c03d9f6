/** The rows of the review screen, and the user's changes to them. */
import { deriveTaskId, getSourceDeadlineUtc } from './import-identity';
import type { ImportedDeadline, ImportedReading, UncertaintyReason } from './import-result';
import { fitImportedText, type FittedText } from './review-text';
import { getDefaultTime } from '../tasks/day-shortcuts';
import { resolveWallClock } from '../time/time-zone';
import { getDatePart, getTimePart, joinWallClock } from '../time/wall-clock';
import type { RepeatSchedule } from '../types';

/** What the source said about a row. No edit on the review screen changes it. */
interface RowOrigin {
  /** A calendar's row updates the task with `taskId`. A pasted row only recognizes that task. */
  readonly kind: 'calendar' | 'list';
  readonly taskId: string;
  readonly deadlineUtc: string;
}

export interface ReviewRow extends FittedText {
  readonly key: string;
  /** It is null for an undated line to which the user gave a date. */
  readonly origin: RowOrigin | null;
  readonly reading: ImportedReading;
  /** Every reading that the source allows, or none when it has only one. */
  readonly choices: readonly ImportedReading[];
  /** It becomes null once the user has chosen or confirmed a reading. */
  readonly uncertaintyReason: UncertaintyReason | null;
  readonly rangeText: string | null;
  readonly repeat: RepeatSchedule | null;
  readonly isNextOccurrence: boolean;
  /** Whether an earlier row has the same title and deadline. */
  readonly isDuplicate: boolean;
  /** The user's tick. When null, the row's status decides. */
  readonly selection: boolean | null;
}

export interface UndatedLine {
  readonly key: string;
  readonly text: string;
}

function getReading(source: ImportedReading): ImportedReading {
  const { deadlineUtc, timeZone, wallClock, hasOwnTime, hasOwnZone } = source;
  return { deadlineUtc, timeZone, wallClock, hasOwnTime, hasOwnZone };
}

function getOrigin(deadline: ImportedDeadline): RowOrigin {
  const { calendarTaskId, title } = deadline;
  const deadlineUtc = getSourceDeadlineUtc(deadline);
  return calendarTaskId === null
    ? { kind: 'list', taskId: deriveTaskId('list', title.toLowerCase(), deadlineUtc), deadlineUtc }
    : { kind: 'calendar', taskId: calendarTaskId, deadlineUtc };
}

export function createReviewRows(deadlines: readonly ImportedDeadline[]): ReviewRow[] {
  const seenTaskIds = new Set<string>();
  return deadlines.map((deadline, index) => {
    const { alternatives, uncertaintyReason, rangeText, repeat } = deadline;
    const origin = getOrigin(deadline);
    const isDuplicate = seenTaskIds.has(origin.taskId);
    seenTaskIds.add(origin.taskId);
    return {
      ...fitImportedText(deadline),
      key: `row-${index}`,
      origin,
      reading: getReading(deadline),
      choices: alternatives.length > 0 ? [deadline, ...alternatives].map(getReading) : [],
      uncertaintyReason,
      rangeText,
      repeat,
      isNextOccurrence: deadline.isNextOccurrence ?? false,
      isDuplicate,
      selection: null,
    };
  });
}

export function createUndatedLines(lines: readonly string[]): UndatedLine[] {
  return lines.map((text, index) => ({ key: `line-${index}`, text }));
}

/** Returns the reading that `fields` describe, with the instant at which it falls. */
export function resolveReading(fields: Omit<ImportedReading, 'deadlineUtc'>): ImportedReading {
  const { deadlineUtc } = resolveWallClock(fields.wallClock, fields.timeZone);
  return { ...fields, deadlineUtc };
}

/** Returns the ticked row for a line to which the user has given `reading`. */
export function createRowFromLine({ key, text }: UndatedLine, reading: ImportedReading): ReviewRow {
  return {
    ...fitImportedText({ title: text, notes: '', details: [] }),
    key,
    origin: null,
    reading,
    choices: [],
    uncertaintyReason: null,
    rangeText: null,
    repeat: null,
    isNextOccurrence: false,
    isDuplicate: false,
    selection: true,
  };
}

/** Returns `row` ticked, with the title and reading that the user has confirmed. */
export function confirmRow(row: ReviewRow, title: string, reading: ImportedReading): ReviewRow {
  const isSameDay = getDatePart(reading.wallClock) === getDatePart(row.reading.wallClock);
  return {
    ...row,
    title,
    reading,
    uncertaintyReason: null,
    rangeText: isSameDay ? row.rangeText : null,
    selection: true,
  };
}

function mapReadings(
  rows: readonly ReviewRow[],
  updateReading: (reading: ImportedReading) => ImportedReading,
): ReviewRow[] {
  return rows.map((row) => ({
    ...row,
    reading: updateReading(row.reading),
    choices: row.choices.map(updateReading),
  }));
}

/** Gives `time` to every reading that named none. */
export function applyDefaultTime(rows: readonly ReviewRow[], time: string): ReviewRow[] {
  return mapReadings(rows, (reading) => {
    if (reading.hasOwnTime) return reading;
    const wallClock = joinWallClock(getDatePart(reading.wallClock), time);
    return resolveReading({ ...reading, wallClock });
  });
}

/**
 * Gives `timeZone` to every reading that named none. When neither the source nor the user has set a
 * default time, a reading without a time also takes the usual time of that zone.
 */
export function applyDefaultZone(
  rows: readonly ReviewRow[],
  timeZone: string,
  { hasDefaultTime, nowMs }: { hasDefaultTime: boolean; nowMs: number },
): ReviewRow[] {
  return mapReadings(rows, (reading) => {
    if (reading.hasOwnZone) return reading;
    const date = getDatePart(reading.wallClock);
    const time =
      reading.hasOwnTime || hasDefaultTime
        ? getTimePart(reading.wallClock)
        : getDefaultTime(date, timeZone, nowMs);
    return resolveReading({ ...reading, wallClock: joinWallClock(date, time), timeZone });
  });
}
