/** What `parseDeadlineList` and `parseCalendar` give to the review screen. */
import type { Deadline, Detail, RepeatSchedule } from '../types';

/** The limit of pasted text, in UTF-16 code units. */
export const MAX_LIST_LENGTH = 1024 * 1024;
export const MAX_CALENDAR_SIZE_BYTES = 10 * 1024 * 1024;
export const MAX_IMPORTED_DEADLINE_COUNT = 2000;

/** One way to read a deadline, with the defaults of its list or of the device already applied. */
export interface ImportedReading extends Deadline {
  /** The date and time in `timeZone` as written, before any adjustment for a DST gap. */
  readonly wallClock: string;
  /** When false, the review screen's "If no time is given" replaces the time. */
  readonly hasOwnTime: boolean;
  /** When false, the review screen's "Time zone" replaces the zone and keeps the wall clock. */
  readonly hasOwnZone: boolean;
}

export type UncertaintyReason =
  /** The row has `alternatives`. */
  | 'several-readings'
  /** Any other doubt about the words, such as a time or date left unread beside the deadline. */
  | 'unclear-text'
  /** The date has no year and lands over nine months ahead. */
  | 'distant-date'
  /** A calendar names a zone that could not be identified. */
  | 'unknown-zone'
  /** A calendar's repeat rule is malformed, or uses a feature that is not applied. */
  | 'unclear-repeat';

/** The inherited fields hold the best reading. */
export interface ImportedDeadline extends ImportedReading {
  /** It may be blank or too long. The review rows fit all text to the limits of a task. */
  readonly title: string;
  /** When null, the deadline is certain. */
  readonly uncertaintyReason: UncertaintyReason | null;
  /** The other readings, best first. */
  readonly alternatives: readonly ImportedReading[];
  /** The range whose last day is the deadline, such as "24–30" or "30 Mar – 2 Apr". */
  readonly rangeText: string | null;
  readonly notes: string;
  readonly details: readonly Detail[];
  readonly repeat: RepeatSchedule | null;
  /** The id of the task that a calendar entry becomes. It is null for pasted text. */
  readonly calendarTaskId: string | null;
  /** It is set when the deadline is the next occurrence of a repeating calendar entry. */
  readonly isNextOccurrence?: boolean;
}

interface ImportContent {
  readonly deadlines: readonly ImportedDeadline[];
  /** Lines without a date and to-dos without a due time, in their original order. */
  readonly undatedLines: readonly string[];
  /** The time that a heading sets for rows that name none, such as "23:59". */
  readonly defaultTime: string | null;
  /** The IANA id of the zone that a heading sets for rows that name none. */
  readonly defaultTimeZone: string | null;
}

export type ImportError =
  | 'text-too-large'
  | 'file-too-large'
  | 'too-many-deadlines'
  | 'empty-file'
  | 'not-calendar'
  | 'zip-archive'
  | 'web-page'
  | 'unsupported-encoding'
  | 'damaged-calendar';

/** Input that holds no deadline is valid, and has no `deadlines`. */
export type ImportResult =
  | ({ readonly isValid: true } & ImportContent)
  | { readonly isValid: false; readonly error: ImportError };
