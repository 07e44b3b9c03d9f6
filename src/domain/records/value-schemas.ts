/** Schemas of the values that several documents hold. */
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

import { formatClampedInstant } from '../time/instant';

/** A canonical instant that is in range and exists in every year, so it needs no parsing. */
const COMMON_INSTANT_PATTERN =
  /^2\d{3}-(?!02-29|02-3|0[469]-31|11-31)(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;
/** A date and time without an offset is not an instant. */
const TIME_WITH_OFFSET_PATTERN = /[T ]\d[\d:.,]*(Z|[+-]\d\d(:?\d\d)?)$/i;
/** A supported instant can fall on a local date just outside the supported range. */
const LOCAL_YEAR_PATTERN = /^(1899|19\d\d|[2-8]\d{3}|90\d\d)-/;

/** Returns any ISO 8601 instant in UTC and within the supported range, and null for other text. */
function normalizeInstant(text: string): string | null {
  if (COMMON_INSTANT_PATTERN.test(text)) return text;
  if (!TIME_WITH_OFFSET_PATTERN.test(text)) return null;
  const instantMs = parseISO(text.toUpperCase()).getTime();
  return Number.isNaN(instantMs) ? null : formatClampedInstant(instantMs);
}

/** Accepts local text that `suffix` completes to a canonical instant. */
function createLocalTimeSchema(suffix: string): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.regex(LOCAL_YEAR_PATTERN),
    v.check((text) => new Date(text + suffix).toJSON() === text + suffix),
  );
}

export const instantSchema = v.pipe(v.string(), v.transform(normalizeInstant), v.string());
export const wallClockSchema = createLocalTimeSchema(':00.000Z');
export const dateSchema = createLocalTimeSchema('T00:00:00.000Z');
export const timeSchema = v.pipe(v.string(), v.regex(/^([01]\d|2[0-3]):[0-5]\d$/));

// Every task is validated at launch, and one custom check costs a third as much as a pipe.
export const nonEmptyStringSchema = v.custom<string>(
  (value) => typeof value === 'string' && value !== '',
);

export function createIntegerSchema(
  min: number,
  max = Number.MAX_SAFE_INTEGER,
): v.GenericSchema<number> {
  return v.custom<number>(
    (value) => typeof value === 'number' && value >= min && value <= max && value % 1 === 0,
  );
}
