/** The zones that the picker offers. Built on first use, from data alone and without Intl. */
import rawTimeZones from '@vvo/tzdb/raw-time-zones.json';
import canonicalZoneIds from '@vvo/tzdb/time-zones-names.json';

import { memoizeByKey } from '../memoize';
import {
  ANYWHERE_ON_EARTH_ZONE,
  getCurrentZoneId,
  getFixedOffsetMinutes,
  getZoneName,
  UTC_ZONE,
} from './zone-ids';
import { getFixedOffsetZone, MAX_OFFSET_HOURS, MIN_OFFSET_HOURS } from './zone-offset';
import { compareStrings } from '../text/strings';

export interface TimeZoneOption {
  readonly id: string;
  /** The row's title: "New York", "Anywhere on Earth" or "UTC+9". */
  readonly name: string;
  /** The row's subtitle, without an offset: "Germany", "AoE" or "Fixed offset". */
  readonly description: string;
}

/** Zones of one country that share their current rules, with their aliases. */
export type ZoneGroup = (typeof rawTimeZones)[number];

const CANONICAL_ZONE_IDS: ReadonlySet<string> = new Set(canonicalZoneIds);

let groupsById: ReadonlyMap<string, ZoneGroup> | undefined;
let catalog: readonly TimeZoneOption[] | undefined;

export function findZoneGroup(id: string): ZoneGroup | undefined {
  groupsById ??= new Map([
    ...rawTimeZones.flatMap((zone) => zone.group.map((memberId) => [memberId, zone] as const)),
    // A zone's own group overrides any other group that lists it.
    ...rawTimeZones.map((zone) => [zone.name, zone] as const),
  ]);
  return groupsById.get(id);
}

/** Returns the id under which the catalog lists `id`, or `id` itself when it is not listed. */
export const getCatalogId = memoizeByKey((id: string): string => {
  if (getFixedOffsetMinutes(id) === 0) return UTC_ZONE;
  const currentId = getCurrentZoneId(id);
  if (CANONICAL_ZONE_IDS.has(currentId)) return currentId;
  return findZoneGroup(currentId)?.name ?? currentId;
});

/** Returns the picker row for any `id`, including a former or unknown one. The id is kept. */
export function getTimeZoneOption(id: string): TimeZoneOption {
  if (id === ANYWHERE_ON_EARTH_ZONE) return { id, name: 'Anywhere on Earth', description: 'AoE' };
  return { id, name: getZoneName(id), description: describeZone(id) };
}

function describeZone(id: string): string {
  const fixedOffsetMinutes = getFixedOffsetMinutes(id);
  if (fixedOffsetMinutes === 0) return 'Coordinated Universal Time';
  if (fixedOffsetMinutes !== null) return 'Fixed offset';
  return findZoneGroup(id)?.countryName.trim() ?? 'Other time zone';
}

/** Fixed offsets share one key, so the stable sort leaves them in numeric order after UTC. */
function getSortKey({ name }: TimeZoneOption): string {
  return name.toLowerCase().replace(/^utc.+/, 'utc+');
}

function buildCatalog(): TimeZoneOption[] {
  const fixedOffsetIds = Array.from(
    { length: MAX_OFFSET_HOURS - MIN_OFFSET_HOURS + 1 },
    (_, index) => getFixedOffsetZone(MIN_OFFSET_HOURS + index),
  );
  return [...canonicalZoneIds.filter(findZoneGroup), ...fixedOffsetIds]
    .map(getTimeZoneOption)
    .map((option) => ({ option, sortKey: getSortKey(option) }))
    .sort((left, right) => compareStrings(left.sortKey, right.sortKey))
    .map(({ option }) => option);
}

/** Returns every zone in alphabetical order. */
export function listCatalogZones(): readonly TimeZoneOption[] {
  catalog ??= buildCatalog();
  return catalog;
}
