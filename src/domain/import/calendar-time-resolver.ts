/** Turns the times of one calendar file into instants. */
import { type CalendarComponent, getText } from './calendar-components';
import type { StepBudget } from './calendar-recurrence';
import { type CalendarTime, getCalendarWallClock } from './calendar-time';
import { createOffsetLookup } from './calendar-zone-definition';
import { findIanaZone, searchNamedZones } from './calendar-zone-names';
import type { ImportedReading } from './import-result';
import type { ParseContext } from '../deadline-parser/parse-deadline';
import { memoizeByKey } from '../memoize';
import { getDefaultTime } from '../tasks/day-shortcuts';
import { formatInstant, MINUTE_MS } from '../time/instant';
import { getOffsetMinutes, getWallClock, isKnownZone, resolveWallClock } from '../time/time-zone';
import { joinWallClock } from '../time/wall-clock';
import { formatUtcOffset, UTC_ZONE } from '../zones/zone-ids';
import { findExactZones } from '../zones/zone-search';

export interface ResolvedTime {
  readonly reading: ImportedReading;
  /** When false, the `TZID` is unknown or has several meanings. */
  readonly isZoneCertain: boolean;
}

export type TimeResolver = (calendarTime: CalendarTime) => ResolvedTime;

/** A search is slow, and no real calendar has this many zone names that need one. */
const MAX_ZONE_SEARCH_COUNT = 200;

function resolveInZone(wallClock: string, timeZone: string): ImportedReading {
  const { deadlineUtc } = resolveWallClock(wallClock, timeZone);
  return { deadlineUtc, timeZone, wallClock, hasOwnTime: true, hasOwnZone: true };
}

function resolveInstant(instantMs: number, timeZone: string): ImportedReading {
  const deadlineUtc = formatInstant(instantMs);
  const wallClock = getWallClock(deadlineUtc, timeZone);
  return { deadlineUtc, timeZone, wallClock, hasOwnTime: true, hasOwnZone: true };
}

/** `definitions` are the file's `VTIMEZONE` components. */
export function createTimeResolver(
  definitions: readonly CalendarComponent[],
  budget: StepBudget,
  { nowMs, timeZone: deviceZone }: ParseContext,
): TimeResolver {
  const definitionsByName = new Map(
    definitions.map((definition) => [getText(definition, 'TZID'), definition]),
  );
  const getIanaZone = memoizeByKey(findIanaZone);
  let searchCount = 0;
  const getNamedZones = memoizeByKey((zoneName: string) => {
    searchCount += 1;
    return searchCount > MAX_ZONE_SEARCH_COUNT ? [] : searchNamedZones(zoneName);
  });
  const getOffsetZones = memoizeByKey((offsetMinutes: number) =>
    findExactZones(formatUtcOffset(offsetMinutes)),
  );
  const getOffsetLookup = memoizeByKey((zoneName: string) => {
    const definition = definitionsByName.get(zoneName);
    return definition && createOffsetLookup(definition, budget);
  });

  /** The definition gives the instant. The task's zone is the likeliest one that agrees with it. */
  function resolveByDefinition(wallClock: string, zoneName: string): ImportedReading | null {
    const offsetMinutes = getOffsetLookup(zoneName)?.(wallClock) ?? null;
    if (offsetMinutes === null) return null;
    const instantMs = Date.parse(`${wallClock}:00.000Z`) - offsetMinutes * MINUTE_MS;
    const hasOffset = (id: string): boolean =>
      isKnownZone(id) && getOffsetMinutes(instantMs, id) === offsetMinutes;
    const timeZone =
      [...getNamedZones(zoneName), deviceZone].find(hasOffset) ??
      getOffsetZones(offsetMinutes).find(hasOffset);
    return resolveInstant(instantMs, timeZone ?? UTC_ZONE);
  }

  function resolveFloating(wallClock: string): ImportedReading {
    return { ...resolveInZone(wallClock, deviceZone), hasOwnZone: false };
  }

  function resolveZoned(wallClock: string, zoneName: string): ResolvedTime {
    const ianaZone = getIanaZone(zoneName);
    const reading = ianaZone
      ? resolveInZone(wallClock, ianaZone)
      : resolveByDefinition(wallClock, zoneName);
    if (reading) return { reading, isZoneCertain: true };

    const [bestZone, ...otherZones] = getNamedZones(zoneName);
    return bestZone === undefined
      ? { reading: resolveFloating(wallClock), isZoneCertain: false }
      : { reading: resolveInZone(wallClock, bestZone), isZoneCertain: otherZones.length === 0 };
  }

  function resolveWithoutZone(calendarTime: CalendarTime): ImportedReading {
    const { date, time, isUtc } = calendarTime;
    if (time === null) {
      const wallClock = joinWallClock(date, getDefaultTime(date, deviceZone, nowMs));
      return { ...resolveFloating(wallClock), hasOwnTime: false };
    }
    const wallClock = getCalendarWallClock(calendarTime);
    // UTC is how exporters encode an instant, and says nothing about where the deadline is.
    return isUtc
      ? resolveInstant(Date.parse(`${wallClock}:00.000Z`), deviceZone)
      : resolveFloating(wallClock);
  }

  return (calendarTime) =>
    calendarTime.zoneName
      ? resolveZoned(getCalendarWallClock(calendarTime), calendarTime.zoneName)
      : { reading: resolveWithoutZone(calendarTime), isZoneCertain: true };
}
