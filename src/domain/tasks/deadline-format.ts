import { type FormatContext, formatSecondaryTime, formatWallClock } from '../time/date-format';
import { getUsableZone, getWallClock } from '../time/time-zone';
import type { Deadline, ZoneDisplay } from '../types';
import { getZoneName } from '../zones/zone-ids';

export interface DisplayContext extends FormatContext {
  readonly zoneDisplay: ZoneDisplay;
}

/**
 * Returns "Thu 17:00". When the task's offset differs from the device's at the deadline, returns
 * "Thu 17:00 · 23:00 Berlin" or, with the task's zone first, "Thu 23:00 Berlin · 17:00 local".
 */
export function formatDeadline(deadline: Deadline, displayContext: DisplayContext): string {
  return getDeadlineParts(deadline, displayContext).join(' · ');
}

/** Returns the zone's name with non-breaking spaces, which keep "Los Angeles" on one line. */
export function getUnbrokenZoneName(timeZone: string): string {
  return getZoneName(timeZone).replaceAll(' ', '\u00a0');
}

/** Returns the one or two times that `formatDeadline` joins. */
export function getDeadlineParts(deadline: Deadline, displayContext: DisplayContext): string[] {
  const { region, zoneDisplay } = displayContext;
  const taskZone = getUsableZone(deadline.timeZone, region.timeZone);
  const deviceWallClock = getWallClock(deadline.deadlineUtc, region.timeZone);
  const taskWallClock = getWallClock(deadline.deadlineUtc, taskZone);
  if (taskWallClock === deviceWallClock) return [formatWallClock(deviceWallClock, displayContext)];

  const zoneName = getUnbrokenZoneName(taskZone);
  if (zoneDisplay === 'task') {
    const deviceTime = formatSecondaryTime(deviceWallClock, taskWallClock, region);
    return [`${formatWallClock(taskWallClock, displayContext)} ${zoneName}`, `${deviceTime} local`];
  }
  const taskTime = formatSecondaryTime(taskWallClock, deviceWallClock, region);
  return [formatWallClock(deviceWallClock, displayContext), `${taskTime} ${zoneName}`];
}
