/** Schemas of the values that several documents hold. */
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { formatClampedInstant, MAX_INSTANT_UTC, MIN_INSTANT_UTC } from '../time/instant';

const CANONICAL_INSTANT_PATTERN = z.datetimeRegex({ precision: 3 });
/** A date and time without an offset is not an instant. */
const TIME_WITH_OFFSET_PATTERN = /[T ]\d[\d:.,]*(Z|[+-]\d\d(:?\d\d)?)$/;

function isSupportedInstant(text: string): boolean {
  return CANONICAL_INSTANT_PATTERN.test(text) && text >= MIN_INSTANT_UTC && text <= MAX_INSTANT_UTC;
}

/** Accepts any ISO 8601 instant, and yields it in UTC, clamped to the supported range. */
export const instantSchema = z.string().transform((text, refinementContext) => {
  if (isSupportedInstant(text)) return text;
  const upperCaseText = text.toUpperCase();
  const instantMs = TIME_WITH_OFFSET_PATTERN.test(upperCaseText)
    ? parseISO(upperCaseText).getTime()
    : NaN;
  if (!Number.isNaN(instantMs)) return formatClampedInstant(instantMs);
  refinementContext.addIssue({ code: 'custom', message: 'value must be an ISO 8601 instant' });
  return z.NEVER;
});

export const wallClockSchema = z.string().refine((text) => isSupportedInstant(`${text}:00.000Z`));
export const dateSchema = z.string().refine((text) => isSupportedInstant(`${text}T00:00:00.000Z`));
export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export const idSchema = z.string().min(1);
