/** The search terms of every zone in the catalog. Built on first use. */
import { memoizeByKey } from '../memoize';
import { ZONE_ABBREVIATIONS } from './zone-abbreviations';
import { COUNTRY_ALIASES, EXTRA_LOCATIONS } from './zone-aliases';
import {
  findZoneGroup,
  getCatalogId,
  listCatalogZones,
  type TimeZoneOption,
  type ZoneGroup,
} from './zone-catalog';
import {
  ANYWHERE_ON_EARTH_ZONE,
  formatUtcOffset,
  getFixedOffsetMinutes,
  getZoneName,
  UTC_ZONE,
} from './zone-ids';
import { PARTIAL_REGIONS, REGIONS } from './zone-regions';
import { groupBy } from '../group-by';
import { normalizeSearchText } from '../text/strings';

/** Kinds of search term, best first. */
export const TERM_RANKS = { abbreviation: 0, name: 1, country: 2, city: 3, alias: 4 } as const;

export interface SearchTerm {
  /** Normalized with `normalizeZoneText`. */
  readonly text: string;
  readonly rank: number;
  /** The row to show when this term matches. */
  readonly option: TimeZoneOption;
}

interface OffsetTerm {
  readonly offsetMinutes: number;
  /** The row to show when this offset matches. */
  readonly option: TimeZoneOption;
}

export interface IndexedZone {
  readonly option: TimeZoneOption;
  /** In rank order. */
  readonly terms: readonly SearchTerm[];
  /** The text of all terms, with a space before every word. */
  readonly words: string;
  readonly offsetTerms: readonly OffsetTerm[];
}

/** Zones that win a tie, best first. Includes the main zone of each country that has several. */
const PREFERRED_ZONES = [
  'America/New_York',
  'America/Los_Angeles',
  'America/Toronto',
  'America/Vancouver',
  ...ZONE_ABBREVIATIONS.map(([, , timeZone]) => timeZone),
  ANYWHERE_ON_EARTH_ZONE,
  'Europe/Paris',
  'Europe/Madrid',
  'Europe/Kyiv',
  'America/Mexico_City',
  'America/Phoenix',
  'America/Guayaquil',
  'America/Nuuk',
  'Asia/Nicosia',
  'Asia/Tashkent',
  'Asia/Ulaanbaatar',
  'Pacific/Port_Moresby',
  'Pacific/Tahiti',
];

/** Daylight offsets of the zones with a fractional offset. The zone data has standard ones only. */
const DAYLIGHT_OFFSETS_MINUTES: Readonly<Record<string, number>> = {
  'America/St_Johns': -150,
  'Australia/Adelaide': 630,
  'Australia/Lord_Howe': 660,
  'Pacific/Chatham': 825,
};

/** Ids that end in a location, unlike "Brazil/West" and "Australia/North". */
const LOCATION_ID_PATTERN =
  /^(?:Africa|America|Asia|Atlantic|Australia|Europe|Pacific)\/(?!North$|South$|West$)/;

export function isPreferredZone(id: string): boolean {
  return PREFERRED_ZONES.includes(id);
}

/** Returns lower-case words without punctuation, and "pacific time" for "Pacific Daylight Time". */
export function normalizeZoneText(text: string): string {
  return normalizeSearchText(text)
    .replace(/['.]/g, '')
    .replace(/[\s/_,()&\u2010-\u2015-]+/g, ' ')
    .replace(/ (?:standard|daylight|daylight savings?|summer) time\b/, ' time')
    .replace(/\bsaint /, 'st ')
    .trim();
}

function createTerms(texts: readonly string[], rank: number, option: TimeZoneOption): SearchTerm[] {
  return texts.map((text) => ({ text: normalizeZoneText(text), rank, option }));
}

function listAbbreviationTerms(option: TimeZoneOption): SearchTerm[] {
  return ZONE_ABBREVIATIONS.filter(([, , timeZone]) => timeZone === option.id).flatMap(
    ([abbreviations, longName]) => {
      const shortName = /^(Eastern|Central|Mountain|Pacific) Time$/.exec(longName)?.[1];
      const texts = [...abbreviations.split(' '), longName, ...(shortName ? [shortName] : [])];
      return createTerms(texts, TERM_RANKS.abbreviation, { ...option, description: longName });
    },
  );
}

function listFixedOffsetNames({ id, name, description }: TimeZoneOption): string[] {
  if (id === UTC_ZONE) return [name, description, 'Etc/UTC', 'Zulu'];
  return id === ANYWHERE_ON_EARTH_ZONE ? [name, description] : [name];
}

/** Returns the names of the members of `group` that the catalog lists. */
const listGroupZoneNames = memoizeByKey((group: ZoneGroup) =>
  group.group.filter((memberId) => getCatalogId(memberId) === memberId).map(getZoneName),
);

/** Returns the cities and regions in zone `id`, except cities that have a zone of their own. */
function listLocations(id: string, group: ZoneGroup, aliasIds: readonly string[]): string[] {
  const zoneNames = listGroupZoneNames(group);
  return [
    ...(group.name === id ? group.mainCities : []),
    ...(EXTRA_LOCATIONS[id]?.split(', ') ?? []),
    ...(REGIONS[id]?.split(', ') ?? []),
    ...aliasIds.filter((aliasId) => LOCATION_ID_PATTERN.test(aliasId)).map(getZoneName),
  ].filter((location) => location !== '' && !zoneNames.includes(location));
}

function listNameTerms(option: TimeZoneOption): SearchTerm[] {
  const { id, name, description: country } = option;
  const group = findZoneGroup(id);
  if (!group) return createTerms(listFixedOffsetNames(option), TERM_RANKS.name, option);

  const aliasIds = group.group.filter((alias) => alias !== id && getCatalogId(alias) === id);
  const countryAliases = COUNTRY_ALIASES[group.countryCode]?.split(', ') ?? [];
  return [
    ...createTerms([name], TERM_RANKS.name, option),
    ...createTerms([country, ...countryAliases], TERM_RANKS.country, option),
    ...listLocations(id, group, aliasIds).flatMap((city) =>
      createTerms([city], TERM_RANKS.city, { ...option, description: `${city}, ${country}` }),
    ),
    ...(PARTIAL_REGIONS[id]?.split(', ') ?? []).flatMap((region) =>
      createTerms([region], TERM_RANKS.alias, {
        ...option,
        description: `Part of ${region}, ${country}`,
      }),
    ),
    ...createTerms([id, ...aliasIds], TERM_RANKS.alias, option),
    ...createTerms([group.alternativeName], TERM_RANKS.alias, {
      ...option,
      description: `${group.alternativeName}, ${country}`,
    }),
  ];
}

/**
 * A whole-hour offset matches only its fixed zone, which has that offset all year. A fractional
 * offset has no fixed zone, so it matches regions, and the row names the season if there is one.
 */
function listOffsetTerms(option: TimeZoneOption): OffsetTerm[] {
  const fixedMinutes = getFixedOffsetMinutes(option.id);
  if (fixedMinutes !== null) return [{ offsetMinutes: fixedMinutes, option }];

  const standardMinutes = findZoneGroup(option.id)?.rawOffsetInMinutes;
  if (standardMinutes === undefined) return [];
  const daylightMinutes = DAYLIGHT_OFFSETS_MINUTES[option.id];
  const terms =
    daylightMinutes === undefined
      ? [{ offsetMinutes: standardMinutes, option }]
      : [
          createSeasonalTerm(option, standardMinutes, 'winter'),
          createSeasonalTerm(option, daylightMinutes, 'summer'),
        ];
  return terms.filter(({ offsetMinutes }) => offsetMinutes % 60 !== 0);
}

function createSeasonalTerm(
  option: TimeZoneOption,
  offsetMinutes: number,
  season: 'winter' | 'summer',
): OffsetTerm {
  const description = `${option.description} (${formatUtcOffset(offsetMinutes)} in ${season})`;
  return { offsetMinutes, option: { ...option, description } };
}

function indexZone(option: TimeZoneOption): IndexedZone {
  const terms = [...listAbbreviationTerms(option), ...listNameTerms(option)];
  const words = terms.map(({ text }) => ` ${text}`).join('');
  return { option, terms, words, offsetTerms: listOffsetTerms(option) };
}

function buildZoneIndex(): IndexedZone[] {
  const optionsById = new Map(listCatalogZones().map((option) => [option.id, option]));
  const orderedIds = new Set([...PREFERRED_ZONES, ...optionsById.keys()]);
  return [...orderedIds].flatMap((id) => optionsById.get(id) ?? []).map(indexZone);
}

let zoneIndex: readonly IndexedZone[] | undefined;
let termsByText: ReadonlyMap<string, readonly SearchTerm[]> | undefined;

/** Returns the preferred zones, then the others in alphabetical order. */
export function getZoneIndex(): readonly IndexedZone[] {
  zoneIndex ??= buildZoneIndex();
  return zoneIndex;
}

/** Returns the terms equal to `normalizedText`, in index order. */
export function findTerms(normalizedText: string): readonly SearchTerm[] {
  termsByText ??= groupBy(
    getZoneIndex().flatMap(({ terms }) => terms),
    ({ text }) => text,
  );
  return termsByText.get(normalizedText) ?? [];
}
