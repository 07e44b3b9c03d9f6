/**
 * The deadline of a draft has two layers: the parts that the user picked, and above them the parts
 * that a typed phrase sets. Removing the phrase therefore uncovers what was picked.
 */
import type { DeadlineReading } from '@/domain/deadline-parser/parse-deadline';
import { getDefaultTime } from '@/domain/tasks/day-shortcuts';
import { type EnteredDeadline, getWallClock, resolveWallClock } from '@/domain/time/time-zone';
import { getDatePart, getTimePart, joinWallClock } from '@/domain/time/wall-clock';
import type { RepeatInterval, RepeatSchedule } from '@/domain/types';

export interface DeadlineParts {
  readonly date: string | null;
  /** When null, the default time of the date and zone applies. */
  readonly time: string | null;
  readonly timeZone: string;
  /** This selects the occurrence of a repeated wall-clock time. It is ignored if it is neither. */
  readonly exactUtc: string | null;
  readonly repeatInterval: RepeatInterval | null;
  readonly endDate: string | null;
}

export interface AppliedReading {
  readonly reading: DeadlineReading;
  /** The parts that the reading sets, without those that the user has picked since. */
  readonly parts: Partial<DeadlineParts>;
}

export interface DeadlineEntry {
  readonly pickedParts: DeadlineParts;
  readonly appliedReading: AppliedReading | null;
  /**
   * The reading that the user chose or adjusted by hand. It applies whenever the title has its
   * phrase, however the words that are typed beside it change the parser's result.
   */
  readonly confirmedReading: AppliedReading | null;
  /** The instant at which the default time is evaluated, so that it does not change by itself. */
  readonly enteredAtMs: number;
}

export function createEmptyEntry(timeZone: string, nowMs: number): DeadlineEntry {
  return {
    pickedParts: {
      date: null,
      time: null,
      timeZone,
      exactUtc: null,
      repeatInterval: null,
      endDate: null,
    },
    appliedReading: null,
    confirmedReading: null,
    enteredAtMs: nowMs,
  };
}

export function getEntryParts({ pickedParts, appliedReading }: DeadlineEntry): DeadlineParts {
  if (!appliedReading) return pickedParts;
  // A time that is typed alone has a day of its own only until one is picked.
  const date = pickedParts.date ?? getDatePart(appliedReading.reading.wallClock);
  return { ...pickedParts, date, exactUtc: null, ...appliedReading.parts };
}

/** Returns null until the entry has a date. */
export function getEntryDeadline(entry: DeadlineEntry): EnteredDeadline | null {
  const { date, time, timeZone, exactUtc } = getEntryParts(entry);
  if (date === null) return null;

  const wallClock = joinWallClock(date, time ?? getDefaultTime(date, timeZone, entry.enteredAtMs));
  const resolved = resolveWallClock(wallClock, timeZone);
  const isOtherOccurrence =
    exactUtc !== null &&
    exactUtc !== resolved.deadlineUtc &&
    getWallClock(exactUtc, timeZone) === wallClock;
  return isOtherOccurrence
    ? { wallClock, timeZone, deadlineUtc: exactUtc, adjustment: 'none' }
    : { wallClock, timeZone, ...resolved };
}

export function getEntryRepeat(entry: DeadlineEntry): RepeatSchedule | null {
  const { repeatInterval, endDate } = getEntryParts(entry);
  return (
    repeatInterval && { unit: repeatInterval.unit, interval: repeatInterval.interval, endDate }
  );
}

/** Returns whether the reading still decides the date, the time or the repeat. */
function isInUse({ parts }: AppliedReading): boolean {
  return 'date' in parts || 'time' in parts || 'repeatInterval' in parts;
}

/** Makes every typed part a picked one, so that it no longer depends on its phrase. */
export function mergeLayers(entry: DeadlineEntry): DeadlineEntry {
  return {
    ...entry,
    pickedParts: getEntryParts(entry),
    appliedReading: null,
    confirmedReading: null,
  };
}

export function confirmReading(entry: DeadlineEntry): DeadlineEntry {
  return { ...entry, confirmedReading: entry.appliedReading };
}

/** Sets `parts` by hand. Each replaces the same part of the applied reading. */
export function pickParts(
  entry: DeadlineEntry,
  parts: Partial<DeadlineParts>,
  nowMs: number,
): DeadlineEntry {
  const pickedEntry = confirmReading({
    ...entry,
    pickedParts: { ...entry.pickedParts, ...parts },
    appliedReading: entry.appliedReading && {
      ...entry.appliedReading,
      parts: Object.fromEntries(
        Object.entries(entry.appliedReading.parts).filter(([name]) => !(name in parts)),
      ),
    },
    enteredAtMs: parts.date === undefined ? entry.enteredAtMs : nowMs,
  });
  const { appliedReading } = pickedEntry;
  return appliedReading && !isInUse(appliedReading) ? mergeLayers(pickedEntry) : pickedEntry;
}

/** Applies the parts of `reading` that its phrase names, and keeps the picked values of the rest. */
export function applyReading(
  entry: DeadlineEntry,
  reading: DeadlineReading,
  nowMs: number,
): DeadlineEntry {
  const { wallClock, timeZone, deadlineUtc, hasDate, hasTime, hasZone, repeat } = reading;
  const date = getDatePart(wallClock);
  const time = getTimePart(wallClock);
  const parts = {
    exactUtc: deadlineUtc,
    ...(hasDate && { date }),
    ...(hasTime && { time }),
    ...(hasZone && { timeZone }),
    ...(repeat && { repeatInterval: repeat }),
    ...(repeat?.endDate && { endDate: repeat.endDate }),
  };
  return { ...entry, appliedReading: { reading, parts }, enteredAtMs: nowMs };
}

export function removeReading(entry: DeadlineEntry): DeadlineEntry {
  return entry.appliedReading ? { ...entry, appliedReading: null } : entry;
}
