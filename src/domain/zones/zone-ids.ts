export const UTC_ZONE = 'UTC';
export const ANYWHERE_ON_EARTH_ZONE = 'Etc/GMT+12';

/** Former IANA ids and their current ones. Some devices know only one id of a pair. */
const RENAMED_ZONES: ReadonlyMap<string, string> = new Map([
  ['Africa/Asmera', 'Africa/Asmara'],
  ['America/Buenos_Aires', 'America/Argentina/Buenos_Aires'],
  ['America/Coral_Harbour', 'America/Atikokan'],
  ['America/Godthab', 'America/Nuuk'],
  ['America/Indianapolis', 'America/Indiana/Indianapolis'],
  ['Asia/Calcutta', 'Asia/Kolkata'],
  ['Asia/Katmandu', 'Asia/Kathmandu'],
  ['Asia/Rangoon', 'Asia/Yangon'],
  ['Asia/Saigon', 'Asia/Ho_Chi_Minh'],
  ['Atlantic/Faeroe', 'Atlantic/Faroe'],
  ['Europe/Kiev', 'Europe/Kyiv'],
  ['Pacific/Enderbury', 'Pacific/Kanton'],
  ['Pacific/Ponape', 'Pacific/Pohnpei'],
  ['Pacific/Truk', 'Pacific/Chuuk'],
]);

export function getCurrentZoneId(timeZone: string): string {
  return RENAMED_ZONES.get(timeZone) ?? timeZone;
}

/** Returns the current id of `timeZone`, then its former ids. */
export function listZoneAliases(timeZone: string): string[] {
  const currentId = getCurrentZoneId(timeZone);
  const formerIds = [...RENAMED_ZONES.keys()].filter((id) => RENAMED_ZONES.get(id) === currentId);
  return [currentId, ...formerIds];
}

/** Returns the offset of UTC or of an `Etc/GMT±N` id, whose sign is inverted; otherwise null. */
export function getFixedOffsetMinutes(timeZone: string): number | null {
  const match = /^(?:(?:Etc\/)?(?:UTC|GMT)|Etc\/GMT([+-]\d{1,2}))$/.exec(timeZone);
  // `0 - x` gives 0 for a zero offset, where `-x` gives -0.
  return match ? 0 - Number(match[1] ?? 0) * 60 : null;
}

/** Returns "UTC+9", "UTC−5" or "UTC+5:30". */
export function formatUtcOffset(offsetMinutes: number): string {
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  const minutesSuffix = minutes === 0 ? '' : `:${String(minutes).padStart(2, '0')}`;
  return `UTC${offsetMinutes < 0 ? '−' : '+'}${hours}${minutesSuffix}`;
}

/** Returns the short name that users see: "New York", "AoE", "UTC" or "UTC+9". */
export function getZoneName(timeZone: string): string {
  if (timeZone === ANYWHERE_ON_EARTH_ZONE) return 'AoE';
  const fixedOffsetMinutes = getFixedOffsetMinutes(timeZone);
  if (fixedOffsetMinutes === 0) return 'UTC';
  if (fixedOffsetMinutes !== null) return formatUtcOffset(fixedOffsetMinutes);
  return getCurrentZoneId(timeZone).replace(/^.*\//, '').replaceAll('_', ' ');
}
