/** The instants that a phrase can mean, each in its own zone. */
import { findPart, listParts, type Part, type ZonePart } from './phrase';
import { listWallClocks, type ResolveContext } from './resolve-wall-clocks';
import {
  formatInstant,
  MAX_INSTANT_UTC,
  MIN_INSTANT_UTC,
  MINUTE_MS,
  truncateToMinute,
} from '../time/instant';
import { getWallClock, isKnownZone, resolveWallClock } from '../time/time-zone';
import { getYear } from '../time/wall-clock';
import type { Deadline } from '../types';

export interface Reading extends Deadline {
  /** As written, before any adjustment for a DST gap. */
  readonly wallClock: string;
}

const MAX_YEARS_BEFORE = 10;
const MAX_YEARS_AFTER = 50;

function listZoneReadings(
  parts: readonly Part[],
  timeZone: string,
  offsetMinutes: number | null,
  resolveContext: ResolveContext,
): Reading[] {
  const duration = findPart(parts, 'duration');
  if (duration) {
    const deadlineUtc = formatInstant(truncateToMinute(resolveContext.nowMs + duration.durationMs));
    return [{ deadlineUtc, timeZone, wallClock: getWallClock(deadlineUtc, timeZone) }];
  }
  return listWallClocks(parts, timeZone, resolveContext).flatMap((wallClock) => {
    if (offsetMinutes === null) {
      return [
        { deadlineUtc: resolveWallClock(wallClock, timeZone).deadlineUtc, timeZone, wallClock },
      ];
    }
    // The offset picks the occurrence in a repeated hour, and rules out a zone in the wrong season.
    const deadlineUtc = formatInstant(Date.parse(`${wallClock}Z`) - offsetMinutes * MINUTE_MS);
    return getWallClock(deadlineUtc, timeZone) === wallClock
      ? [{ deadlineUtc, timeZone, wallClock }]
      : [];
  });
}

/** Returns the zones that `zone` can mean. The context's own zone comes first. */
export function listZoneIds({ zoneIds }: ZonePart, { timeZone }: ResolveContext): string[] {
  const knownIds = zoneIds.filter(isKnownZone);
  return knownIds.includes(timeZone) ? [...new Set([timeZone, ...knownIds])] : knownIds;
}

function listReadingsIn(
  parts: readonly Part[],
  zone: ZonePart,
  offsetMinutes: number | null,
  resolveContext: ResolveContext,
): Reading[] {
  return listZoneIds(zone, resolveContext).flatMap((timeZone) =>
    listZoneReadings(parts, timeZone, offsetMinutes, resolveContext),
  );
}

/** When the zone is named twice and the two disagree, as in "PT (UTC+1)", both are readings. */
function listReadings(parts: readonly Part[], resolveContext: ResolveContext): Reading[] {
  const zones = listParts(parts, 'zone');
  const [mainZone, ...restatements] = zones;
  if (!mainZone) return listZoneReadings(parts, resolveContext.timeZone, null, resolveContext);

  const offsetMinutes = zones.find((zone) => zone.offsetMinutes !== null)?.offsetMinutes ?? null;
  const confirmedReadings = listReadingsIn(parts, mainZone, offsetMinutes, resolveContext).filter(
    ({ deadlineUtc, wallClock }) =>
      restatements.every(
        (zone) =>
          (zone.offsetMinutes === offsetMinutes && offsetMinutes !== null) ||
          listZoneIds(zone, resolveContext).some(
            (timeZone) => getWallClock(deadlineUtc, timeZone) === wallClock,
          ),
      ),
  );
  if (confirmedReadings.length > 0) return confirmedReadings;
  return zones.flatMap((zone) => listReadingsIn(parts, zone, zone.offsetMinutes, resolveContext));
}

/** Keeps the first reading of each instant. */
export function removeDuplicateReadings<Item extends Reading>(readings: readonly Item[]): Item[] {
  return readings.filter(
    ({ deadlineUtc }, index) =>
      readings.findIndex((other) => other.deadlineUtc === deadlineUtc) === index,
  );
}

/** Returns the distinct instants that `parts` can mean, best first. */
export function resolvePhrase(parts: readonly Part[], resolveContext: ResolveContext): Reading[] {
  return removeDuplicateReadings(listReadings(parts, resolveContext)).filter(
    ({ deadlineUtc }) => deadlineUtc >= MIN_INSTANT_UTC && deadlineUtc <= MAX_INSTANT_UTC,
  );
}

/** Returns whether `reading` is so far from now that its year is probably another number. */
export function hasImplausibleYear({ wallClock }: Reading, nowMs: number): boolean {
  const yearsAfter = getYear(wallClock) - getYear(formatInstant(nowMs));
  return yearsAfter < -MAX_YEARS_BEFORE || yearsAfter > MAX_YEARS_AFTER;
}
