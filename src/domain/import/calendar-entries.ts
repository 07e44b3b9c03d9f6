/** The events and to-dos of a calendar, grouped with the entries that override their occurrences. */
import ICAL from 'ical.js';

import { type CalendarComponent, getFirstValue, getText } from './calendar-components';
import {
  type CalendarTime,
  getCalendarTime,
  getCalendarWallClock,
  isValidWallClock,
  setCalendarWallClock,
} from './calendar-time';
import { groupBy } from '../group-by';
import { formatClampedInstant, SECOND_MS } from '../time/instant';

export interface CalendarEntry {
  readonly component: CalendarComponent;
  readonly uid: string;
  readonly summary: string;
  /** The time from which the entry repeats. It differs from `due` only for a to-do. */
  readonly start: CalendarTime | null;
  readonly due: CalendarTime | null;
  /** The original start of the occurrence that this entry overrides. */
  readonly recurrenceId: CalendarTime | null;
  /** Whether the entry is cancelled or completed. */
  readonly isClosed: boolean;
}

export interface EntryGroup {
  /** Identifies the group in every export of its calendar. */
  readonly key: string;
  /** It is undefined when the file holds only overrides, as for an invitation to one occurrence. */
  readonly mainEntry: CalendarEntry | undefined;
  readonly overrides: readonly CalendarEntry[];
}

const CLOSED_STATUSES = ['CANCELLED', 'COMPLETED'];

function addDuration(start: CalendarTime, durationText: string): CalendarTime | null {
  try {
    const durationMs = ICAL.Duration.fromString(durationText).toSeconds() * SECOND_MS;
    const startMs = Date.parse(`${getCalendarWallClock(start)}:00.000Z`);
    const wallClock = formatClampedInstant(startMs + durationMs).slice(0, 16);
    return isValidWallClock(wallClock) ? setCalendarWallClock(start, wallClock) : null;
  } catch {
    // A to-do with a malformed duration is listed as undated.
    return null;
  }
}

function getTodoDue(component: CalendarComponent, start: CalendarTime | null): CalendarTime | null {
  const durationText = getText(component, 'DURATION');
  const due = getCalendarTime(component, 'DUE');
  return due ?? (start && durationText !== '' ? addDuration(start, durationText) : null);
}

function readEntry(component: CalendarComponent): CalendarEntry {
  const start = getCalendarTime(component, 'DTSTART');
  const due = component.name === 'VTODO' ? getTodoDue(component, start) : start;
  const status = getText(component, 'STATUS').toUpperCase();
  return {
    component,
    uid: getText(component, 'UID'),
    summary: getText(component, 'SUMMARY'),
    start: start ?? due,
    due,
    recurrenceId: getCalendarTime(component, 'RECURRENCE-ID'),
    // A reopened to-do can keep its COMPLETED time, so an explicit status decides.
    isClosed:
      status === '' ? component.linesByName.has('COMPLETED') : CLOSED_STATUSES.includes(status),
  };
}

function getSequence({ component }: CalendarEntry): number {
  return Number(getFirstValue(component, 'SEQUENCE')) || 0;
}

/** Drops each entry of which `entries`, which share a UID, holds a later revision. */
function removeOutdatedRevisions(entries: readonly CalendarEntry[]): CalendarEntry[] {
  const revisionGroups = groupBy(entries, ({ recurrenceId }) =>
    recurrenceId ? getCalendarWallClock(recurrenceId) : '',
  );
  return [...revisionGroups.values()].flatMap((revisions) => {
    const latestSequence = revisions.reduce(
      (sequence, entry) => Math.max(sequence, getSequence(entry)),
      -Infinity,
    );
    return revisions.filter((entry) => getSequence(entry) === latestSequence);
  });
}

/** Identifies an entry that has no UID of its own by its summary and start. */
function createContentGroup(entry: CalendarEntry): EntryGroup {
  const startText = entry.start ? getCalendarWallClock(entry.start) : '';
  return { key: [entry.uid, entry.summary, startText].join('\n'), mainEntry: entry, overrides: [] };
}

function createUidGroups(uid: string, entries: readonly CalendarEntry[]): EntryGroup[] {
  const currentEntries = removeOutdatedRevisions(entries);
  const overrides = currentEntries.filter((entry) => entry.recurrenceId !== null);
  const mainEntries = currentEntries.filter((entry) => entry.recurrenceId === null);
  const contentGroups = new Map(
    mainEntries.map(createContentGroup).map((group) => [group.key, group]),
  );
  // Some exporters give one UID to every event.
  if (contentGroups.size > 1) {
    return [...contentGroups.values(), { key: uid, mainEntry: undefined, overrides }];
  }
  return [{ key: uid, mainEntry: mainEntries[0], overrides }];
}

/** Yields the groups in file order. It is lazy, so that a caller can stop early. */
export function* iterateEntryGroups(
  components: readonly CalendarComponent[],
): Generator<EntryGroup> {
  const componentsByUid = groupBy(
    components.filter(({ name }) => name === 'VEVENT' || name === 'VTODO'),
    (component) => getText(component, 'UID'),
  );
  for (const [uid, uidComponents] of componentsByUid) {
    if (uid === '') {
      for (const component of uidComponents) yield createContentGroup(readEntry(component));
    } else {
      yield* createUidGroups(uid, uidComponents.map(readEntry));
    }
  }
}
