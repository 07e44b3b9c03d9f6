import {
  type FormatContext,
  formatDate,
  formatSecondaryTime,
  formatTime,
  formatWallClock,
  getToday,
} from '@/domain/time/date-format';
import { getWallClock } from '@/domain/time/time-zone';
import { countDaysBetween, getDatePart, getTimePart } from '@/domain/time/wall-clock';
import type { Deadline, Region } from '@/domain/types';
import { getZoneName } from '@/domain/zones/zone-ids';

function appendZone(text: string, timeZone: string, region: Region): string {
  return timeZone === region.timeZone ? text : `${text} ${getZoneName(timeZone)}`;
}

/** Returns "Fri 17:00 Berlin", without the zone when it is the device's. */
export function formatInOwnZone(
  { deadlineUtc, timeZone }: Deadline,
  displayContext: FormatContext,
): string {
  const text = formatWallClock(getWallClock(deadlineUtc, timeZone), displayContext);
  return appendZone(text, timeZone, displayContext.region);
}

/** Returns "Fri 15 Jan 17:00 Berlin", even for a day of the coming week. */
export function formatWithDate(
  { deadlineUtc, timeZone }: Deadline,
  displayContext: FormatContext,
): string {
  const wallClock = getWallClock(deadlineUtc, timeZone);
  const date = formatDate(getDatePart(wallClock), displayContext);
  const time = formatTime(getTimePart(wallClock), displayContext.region);
  return appendZone(`${date} ${time}`, timeZone, displayContext.region);
}

/** Returns "18:04" for today, "Mon 18:04" for the six days before, and a date otherwise. */
export function formatPastInstant(instantUtc: string, displayContext: FormatContext): string {
  const { region } = displayContext;
  const wallClock = getWallClock(instantUtc, region.timeZone);
  const today = getToday(displayContext);
  const daysAgo = countDaysBetween(getDatePart(wallClock), today);
  return daysAgo >= 0 && daysAgo < 7
    ? formatSecondaryTime(wallClock, today, region)
    : formatWallClock(wallClock, displayContext);
}
