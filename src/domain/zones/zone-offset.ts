import { UTC_ZONE } from './zone-ids';

export const MIN_OFFSET_HOURS = -12;
export const MAX_OFFSET_HOURS = 14;

const OFFSET_PATTERN = /^(?:utc|gmt)?([+-])(\d{1,2}?)(?:[:.]?([0-5]\d)|(\.5|\.75))?$/;

/** Returns the minutes ahead of UTC for "utc +9", "GMT−05:00" or "+0530"; otherwise null. */
export function parseUtcOffset(text: string): number | null {
  const match = OFFSET_PATTERN.exec(normalizeOffsetText(text));
  if (!match) return null;
  const [, sign, hours, minutes = 0, hourFraction = 0] = match;
  const totalMinutes = (Number(hours) + Number(hourFraction)) * 60 + Number(minutes);
  // `0 - x` gives 0 for "UTC-0", where `-x` gives -0.
  return sign === '-' ? 0 - totalMinutes : totalMinutes;
}

function normalizeOffsetText(text: string): string {
  return text
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-');
}

/** Returns the id of the zone that is always `offsetHours` ahead of UTC. */
export function getFixedOffsetZone(offsetHours: number): string {
  if (offsetHours === 0) return UTC_ZONE;
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}
