/** The line that Share sends: "Paper due Sat 15 May 2027, 23:59 AoE". */
import { parseDeadline } from './parse-deadline';
import { normalizeLine } from '../text/strings';
import { formatFullDate, formatTime } from '../time/date-format';
import { formatInstant, truncateToMinute } from '../time/instant';
import { getOffsetMinutes, getUsableZone, getWallClock } from '../time/time-zone';
import { getDatePart, getHour, getTimePart } from '../time/wall-clock';
import type { Region, Task } from '../types';
import { formatUtcOffset, getFixedOffsetMinutes, getZoneName, UTC_ZONE } from '../zones/zone-ids';

/** Without "AM", a device with a 12-hour clock reads this hour both ways. */
const AMBIGUOUS_HOUR = 11;

function formatLocalTime(instantUtc: string, timeZone: string, region: Region): string {
  const wallClock = getWallClock(instantUtc, timeZone);
  const time = getTimePart(wallClock);
  const uses24HourClock = region.uses24HourClock && getHour(time) !== AMBIGUOUS_HOUR;
  const timeText = formatTime(time, { ...region, uses24HourClock }).replace('\u00a0', ' ');
  return `${formatFullDate(getDatePart(wallClock), region)}, ${timeText}`;
}

/** Returns the names for `timeZone`, shortest first. The offset settles a repeated hour or a shared name. */
function listZoneLabels(instantMs: number, timeZone: string): string[] {
  if (getFixedOffsetMinutes(timeZone) !== null) return [getZoneName(timeZone)];
  const name = `${getZoneName(timeZone)} time`;
  const offset = formatUtcOffset(getOffsetMinutes(instantMs, timeZone));
  return [name, `${name} (${offset})`, offset];
}

/** Returns one line that `parseDeadline` reads back as certain, to the same minute, on any device. */
export function formatSharedLine(
  task: Pick<Task, 'title' | 'deadlineUtc' | 'timeZone'>,
  region: Region,
): string {
  const instantMs = truncateToMinute(Date.parse(task.deadlineUtc));
  const instantUtc = formatInstant(instantMs);
  const timeZone = getUsableZone(task.timeZone, region.timeZone);
  const prefix = `${normalizeLine(task.title)} due`;

  const localTime = formatLocalTime(instantUtc, timeZone, region);
  const localLine = listZoneLabels(instantMs, timeZone)
    .map((zoneLabel) => `${prefix} ${localTime} ${zoneLabel}`)
    .find((line) => {
      const deadline = parseDeadline(line, { ...region, nowMs: instantMs });
      return deadline?.isCertain && deadline.deadlineUtc === instantUtc;
    });
  return localLine ?? `${prefix} ${formatLocalTime(instantUtc, UTC_ZONE, region)} UTC`;
}
