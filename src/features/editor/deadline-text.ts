import { type FormatContext, formatWallClock } from '@/domain/time/date-format';
import { getWallClock } from '@/domain/time/time-zone';
import type { Deadline } from '@/domain/types';
import { getZoneName } from '@/domain/zones/zone-ids';

/** Returns "Fri 17:00 Berlin", without the zone when it is the device's. */
export function formatInOwnZone(
  { deadlineUtc, timeZone }: Deadline,
  displayContext: FormatContext,
): string {
  const text = formatWallClock(getWallClock(deadlineUtc, timeZone), displayContext);
  return timeZone === displayContext.region.timeZone ? text : `${text} ${getZoneName(timeZone)}`;
}

export function formatInDeviceZone(instantUtc: string, displayContext: FormatContext): string {
  return formatWallClock(getWallClock(instantUtc, displayContext.region.timeZone), displayContext);
}
