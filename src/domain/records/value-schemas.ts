/** Schemas of the values that several documents hold. */
import { parseISO } from 'date-fns/parseISO';
import * as S from 'sury';

import { formatClampedInstant } from '../time/instant';

/** A canonical instant that is in range and exists in every year, so it needs no parsing. */
const COMMON_INSTANT_PATTERN =
  /^2\d{3}-(?!02-29|02-3|0[469]-31|11-31)(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;
/** A date and time without an offset is not an instant. */
const TIME_WITH_OFFSET_PATTERN = /[T ]\d[\d:.,]*(Z|[+-]\d\d(:?\d\d)?)$/i;
/** A supported instant can fall on a local date just outside the supported range. */
const LOCAL_YEAR_PATTERN = /^(1899|19\d\d|[2-8]\d{3}|90\d\d)-/;

/** Returns any ISO 8601 instant in UTC and within the supported range. Throws for other text. */
function normalizeInstant(text: string): string {
  if (COMMON_INSTANT_PATTERN.test(text)) return text;
  const instantMs = parseISO(text.toUpperCase()).getTime();
  if (!TIME_WITH_OFFSET_PATTERN.test(text) || Number.isNaN(instantMs))
    throw new RangeError('text must be an ISO 8601 date and time with an offset');
  return formatClampedInstant(instantMs);
}

/** Accepts local text that `suffix` completes to a canonical instant. */
function createLocalTimeSchema(suffix: string): S.Schema<string> {
  return S.string
    .with(S.pattern, LOCAL_YEAR_PATTERN)
    .with(S.refine, (text) => new Date(text + suffix).toJSON() === text + suffix);
}

export const instantSchema = S.string.with(S.to, S.string, normalizeInstant);
export const wallClockSchema = createLocalTimeSchema(':00.000Z');
export const dateSchema = createLocalTimeSchema('T00:00:00.000Z');
export const timeSchema = S.string.with(S.pattern, /^([01]\d|2[0-3]):[0-5]\d$/);
export const nonEmptyStringSchema = S.string.with(S.nonEmpty);

export function createIntegerSchema(min: number, max = Number.MAX_SAFE_INTEGER): S.Schema<number> {
  return S.integer.with(S.gte, min).with(S.lte, max);
}
