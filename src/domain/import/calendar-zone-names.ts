/** Identifies the zone that a `TZID` names. */
import { WINDOWS_TO_IANA_MAP } from 'windows-iana';

import { isKnownZone } from '../time/time-zone';
import { findZoneGroup, getCatalogId } from '../zones/zone-catalog';
import { getFixedOffsetMinutes } from '../zones/zone-ids';
import { MAX_OFFSET_HOURS, parseUtcOffset } from '../zones/zone-offset';
import { findExactZones } from '../zones/zone-search';

const MAX_ZONE_NAME_LENGTH = 120;
/** The territory under which CLDR lists the main zone of a Windows name. */
const WORLD_TERRITORY = '001';
/** Matches the names in Outlook's picker, such as "(UTC+10:00) Canberra, Melbourne, Sydney". */
const DISPLAY_NAME_PATTERN = /^\(((?:UTC|GMT)[^)]*)\)([^(]*)/;

/** An id without a slash, such as "EST", is an abbreviation to people, and is left to the search. */
function isIanaId(id: string): boolean {
  const fixedOffsetMinutes = getFixedOffsetMinutes(id);
  if (fixedOffsetMinutes !== null) return Math.abs(fixedOffsetMinutes) <= MAX_OFFSET_HOURS * 60;
  return id.includes('/') && findZoneGroup(id) !== undefined && isKnownZone(id);
}

/** Returns the IANA id that ends `zoneName`, as in "/mozilla.org/20050126_1/Europe/Berlin". */
export function findIanaZone(zoneName: string): string | undefined {
  const segments = zoneName.slice(-MAX_ZONE_NAME_LENGTH).split('/');
  const id = [3, 2].map((segmentCount) => segments.slice(-segmentCount).join('/')).find(isIanaId);
  return id && getCatalogId(id);
}

function findWindowsZone(zoneName: string): string | undefined {
  // Outlook numbers a second definition of one zone, as in "Eastern Standard Time 1".
  const baseName = zoneName.replace(/ \d$/, '').toLowerCase();
  const entry = WINDOWS_TO_IANA_MAP.find(
    ({ windowsName, territory }) =>
      territory === WORLD_TERRITORY && windowsName.toLowerCase() === baseName,
  );
  return entry && findIanaZone(entry.iana[0]);
}

/** Returns the first listed place whose standard offset is the one that the name states. */
function findDisplayNameZone(zoneName: string): string | undefined {
  const [, offsetText = '', placesText = ''] = DISPLAY_NAME_PATTERN.exec(zoneName) ?? [];
  const offsetMinutes = parseUtcOffset(offsetText) ?? 0;
  return placesText
    .split(/[,:]/)
    .flatMap(findExactZones)
    .find(
      (id) =>
        (findZoneGroup(id)?.rawOffsetInMinutes ?? getFixedOffsetMinutes(id)) === offsetMinutes,
    );
}

/** Returns the zones that a name other than an IANA id can mean, best first. */
export function searchNamedZones(zoneName: string): string[] {
  if (zoneName.length > MAX_ZONE_NAME_LENGTH) return [];
  const id = findWindowsZone(zoneName) ?? findDisplayNameZone(zoneName);
  if (id !== undefined) return [id].filter(isKnownZone);

  const ids = findExactZones(zoneName).filter(isKnownZone);
  // An offset such as "GMT+02:00" also matches every zone that has it for part of the year.
  const isFixedOffset = ids[0] !== undefined && getFixedOffsetMinutes(ids[0]) !== null;
  return isFixedOffset ? ids.slice(0, 1) : ids;
}
