import { getOffsetMinutes, resolveWallClock } from '@/domain/time/time-zone';
import { formatUtcOffset, getZoneName } from '@/domain/zones/zone-ids';

/** Returns the offset of `timeZone` when its clocks read `wallClock`, or at `nowMs` without one. */
export function formatOffsetAt(timeZone: string, wallClock: string | null, nowMs: number): string {
  const instantMs = wallClock
    ? Date.parse(resolveWallClock(wallClock, timeZone).deadlineUtc)
    : nowMs;
  return formatUtcOffset(getOffsetMinutes(instantMs, timeZone));
}

/** Returns "Berlin, UTC+1". A zone that is named after its offset has only that name. */
export function formatZoneAt(timeZone: string, wallClock: string | null, nowMs: number): string {
  const zoneName = getZoneName(timeZone);
  if (zoneName.startsWith('UTC')) return zoneName;
  return `${zoneName}, ${formatOffsetAt(timeZone, wallClock, nowMs)}`;
}
