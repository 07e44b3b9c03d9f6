import {
  getCatalogId,
  getTimeZoneOption,
  listCatalogZones,
  type TimeZoneOption,
} from './zone-catalog';
import {
  ANYWHERE_ON_EARTH_ZONE,
  formatUtcOffset,
  getFixedOffsetMinutes,
  UTC_ZONE,
} from './zone-ids';
import {
  findTerms,
  getZoneIndex,
  type IndexedZone,
  isPreferredZone,
  normalizeZoneText,
  type SearchTerm,
  TERM_RANKS,
} from './zone-index';
import { parseUtcOffset } from './zone-offset';

export type { TimeZoneOption };

const MAX_SUGGESTED_TASK_ZONES = 3;
const GENERIC_WORDS = ['standard', 'daylight', 'summer', 'time', 'timezone', 'zone'];

/** How a query matches a term, best first. */
const MATCH_LEVELS = { exact: 0, prefix: 1, wordPrefix: 2 } as const;

interface ZoneMatch {
  readonly option: TimeZoneOption;
  readonly level: number;
  readonly rank: number;
}

function compareMatches(left: ZoneMatch, right: ZoneMatch): number {
  return left.level - right.level || left.rank - right.rank;
}

function getMatchLevel(termText: string, queryText: string): number | null {
  if (termText === queryText) return MATCH_LEVELS.exact;
  if (termText.startsWith(queryText)) return MATCH_LEVELS.prefix;
  return termText.includes(` ${queryText}`) ? MATCH_LEVELS.wordPrefix : null;
}

function findBestMatch({ terms }: IndexedZone, queryText: string): ZoneMatch | undefined {
  const matches = terms.flatMap(({ text, rank, option }) => {
    const level = getMatchLevel(text, queryText);
    return level === null ? [] : { option, level, rank };
  });
  return matches.sort(compareMatches)[0];
}

function searchByText(queryText: string): TimeZoneOption[] {
  const wordPrefixes = queryText.split(' ').map((word) => ` ${word}`);
  const zones = getZoneIndex().filter(({ words }) =>
    wordPrefixes.every((prefix) => words.includes(prefix)),
  );
  const matches = zones
    .flatMap((zone) => findBestMatch(zone, queryText) ?? [])
    .sort(compareMatches);
  // The words of "paris france" are in different terms, so no single term matches.
  return (matches.length > 0 ? matches : zones).map(({ option }) => option);
}

function isFixedOffset({ id }: TimeZoneOption): boolean {
  return getFixedOffsetMinutes(id) !== null;
}

/** Returns the zones with an offset that satisfies `isMatch`, fixed offsets first. */
function searchByOffset(isMatch: (offsetMinutes: number) => boolean): TimeZoneOption[] {
  const options = getZoneIndex().flatMap(
    ({ offsetTerms }) =>
      offsetTerms.find(({ offsetMinutes }) => isMatch(offsetMinutes))?.option ?? [],
  );
  return [...options.filter(isFixedOffset), ...options.filter((option) => !isFixedOffset(option))];
}

/** Returns the zones that complete an unfinished offset such as "UTC+" or "+05:3". */
function searchByOffsetPrefix(query: string): TimeZoneOption[] | null {
  const match = /^(?:utc|gmt)?([+−–-])(?:0?(\d{1,2}):(\d?))?$/i.exec(query.replace(/\s/g, ''));
  if (!match) return null;
  const [, sign, hours, minuteTens] = match;
  const prefix = `UTC${sign === '+' ? '+' : '−'}${hours ? `${hours}:${minuteTens}` : ''}`;
  return searchByOffset((offsetMinutes) =>
    `${formatUtcOffset(offsetMinutes)}:00`.startsWith(prefix),
  );
}

function searchByExactOffset(query: string): TimeZoneOption[] | null {
  const isEtcId = /^etc\//i.test(query);
  const queryMinutes = isEtcId
    ? getFixedOffsetMinutes(query.toUpperCase().replace('ETC', 'Etc'))
    : parseUtcOffset(query);
  if (queryMinutes === null) return null;
  return searchByOffset((offsetMinutes) => offsetMinutes === queryMinutes);
}

function isGenericWordPrefix(word: string): boolean {
  return GENERIC_WORDS.some((genericWord) => genericWord.startsWith(word));
}

/** Removes each word after the first that is one of `GENERIC_WORDS`, whole or partly typed. */
function removeGenericWords(queryText: string): string {
  return queryText
    .split(' ')
    .filter((word, index) => index === 0 || !isGenericWordPrefix(word))
    .join(' ');
}

/** Returns the zones that match `query`, best first, or every zone alphabetically if it is blank. */
export function searchTimeZones(query: string): TimeZoneOption[] {
  const offsetOptions = searchByExactOffset(query.trim()) ?? searchByOffsetPrefix(query);
  if (offsetOptions) return offsetOptions;

  const queryText = normalizeZoneText(query);
  if (queryText === '') return [...listCatalogZones()];
  const options = searchByText(queryText);
  return options.length > 0 ? options : searchByText(removeGenericWords(queryText));
}

/** Returns the worst rank at which another term is still a plausible meaning beside this one. */
function getMaxCandidateRank({ rank, option }: SearchTerm): number {
  // "EST" is not Panama and "Sydney" is not in Canada, but "San Juan" has two meanings.
  return isPreferredZone(option.id) ? rank : Math.max(rank, TERM_RANKS.city);
}

function findZonesByTerm(queryText: string): string[] {
  const terms = [...findTerms(queryText)].sort((left, right) => left.rank - right.rank);
  const [bestTerm] = terms;
  if (!bestTerm) return [];
  const candidates = terms.filter(({ rank }) => rank <= getMaxCandidateRank(bestTerm));
  return [...new Set(candidates.map(({ option }) => option.id))];
}

/**
 * Returns the ids of the zones that `query` names in full, best first: one for "Berlin time" or
 * "UTC+9", several for "CST" or "Australia", and none for "Berl".
 */
export function findExactZones(query: string): string[] {
  const offsetOptions = searchByExactOffset(query.trim());
  if (offsetOptions) return offsetOptions.map(({ id }) => id);

  const queryText = normalizeZoneText(query);
  const ids = findZonesByTerm(queryText.replace(/ time ?zone$/, ' time'));
  return ids.length > 0
    ? ids
    : findZonesByTerm(queryText.replace(/ (?:local )?time(?: ?zone)?$/, ''));
}

/** Returns `deviceZone`, the most used of `taskZones` (one entry per task), AoE and UTC. */
export function listSuggestedZones(
  deviceZone: string,
  taskZones: readonly string[],
): TimeZoneOption[] {
  const deviceId = getCatalogId(deviceZone);
  const standardIds = [ANYWHERE_ON_EARTH_ZONE, UTC_ZONE].filter((id) => id !== deviceId);

  const taskCounts = new Map<string, number>();
  for (const id of taskZones.map(getCatalogId)) taskCounts.set(id, (taskCounts.get(id) ?? 0) + 1);
  const taskIds = [...taskCounts]
    .filter(([id]) => id !== deviceId && !standardIds.includes(id))
    .sort(([, leftCount], [, rightCount]) => rightCount - leftCount)
    .slice(0, MAX_SUGGESTED_TASK_ZONES)
    .map(([id]) => id);

  return [deviceZone, ...taskIds, ...standardIds].map(getTimeZoneOption);
}
