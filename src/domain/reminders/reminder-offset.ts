import { MAX_OFFSET_MINUTES, MAX_REMINDER_COUNT } from '../limits';
import { normalizeDigits } from '../text/digits';
import { formatDuration } from '../time/countdown';
import { MINUTE_MS } from '../time/instant';
import type { ReminderFields } from '../types';

export const OFFSET_UNITS = ['minutes', 'hours', 'days'] as const;
type OffsetUnit = (typeof OFFSET_UNITS)[number];

/** An offset as the user enters it. */
export interface OffsetInput {
  readonly amountText: string;
  readonly unit: OffsetUnit;
}

type ParsedOffset =
  | { readonly offsetMinutes: number; readonly error: null }
  | { readonly offsetMinutes: null; readonly error: string };

const UNIT_MINUTES = { minutes: 1, hours: 60, days: 1440, weeks: 10_080 } as const;

export function getFireAtMs(deadlineUtc: string, offsetMinutes: number): number {
  return Date.parse(deadlineUtc) - offsetMinutes * MINUTE_MS;
}

/** Returns "At deadline", "1 week before" or "1 hour 30 minutes before". */
export function formatOffset(offsetMinutes: number): string {
  if (offsetMinutes === 0) return 'At deadline';
  const duration =
    offsetMinutes % UNIT_MINUTES.weeks === 0
      ? { weeks: offsetMinutes / UNIT_MINUTES.weeks }
      : {
          days: Math.floor(offsetMinutes / UNIT_MINUTES.days),
          hours: Math.floor((offsetMinutes % UNIT_MINUTES.days) / UNIT_MINUTES.hours),
          minutes: offsetMinutes % UNIT_MINUTES.hours,
        };
  return `${formatDuration(duration)} before`;
}

/** Returns `offsetMinutes` in the largest unit that gives a whole number. */
export function getOffsetInput(offsetMinutes: number): OffsetInput {
  const wholeUnits = OFFSET_UNITS.filter(
    (unit) => offsetMinutes > 0 && offsetMinutes % UNIT_MINUTES[unit] === 0,
  );
  const unit = wholeUnits.at(-1) ?? 'minutes';
  return { amountText: String(offsetMinutes / UNIT_MINUTES[unit]), unit };
}

/** Converts the digits and decimal separators of other keypads to ASCII. */
function normalizeNumber(text: string): string {
  return normalizeDigits(text.normalize('NFKC'))
    .trim()
    .replace(/[,\u066b]/g, '.');
}

export function parseOffset({ amountText, unit }: OffsetInput): ParsedOffset {
  const createFailure = (error: string): ParsedOffset => ({ offsetMinutes: null, error });
  const amount = normalizeNumber(amountText);
  if (/^[1-9]\d*\.\d{3}$/.test(amount)) {
    return createFailure('Enter the number without a thousands separator.');
  }
  if (!/^(\d+\.?|\d*\.\d+)$/.test(amount))
    return createFailure('Enter a number, such as 2 or 1.5.');

  // Rounding removes the floating-point error of a product such as 0.7 × 1440.
  const offsetMinutes = Number((Number(amount) * UNIT_MINUTES[unit]).toFixed(6));
  if (offsetMinutes > MAX_OFFSET_MINUTES) {
    return createFailure('Choose a reminder up to one year before.');
  }
  if (!Number.isInteger(offsetMinutes)) return createFailure('Choose a whole number of minutes.');
  return { offsetMinutes, error: null };
}

/** Returns why a task with `reminders` cannot take one more at `offsetMinutes`, or null. */
export function validateNewReminder(
  reminders: readonly ReminderFields[],
  offsetMinutes: number,
): string | null {
  if (reminders.some((reminder) => reminder.offsetMinutes === offsetMinutes)) {
    return `This task already has a reminder ${formatOffset(offsetMinutes).toLowerCase()}.`;
  }
  return validateReminderCapacity(reminders);
}

export function validateReminderCapacity(reminders: readonly ReminderFields[]): string | null {
  return reminders.length >= MAX_REMINDER_COUNT
    ? `A task can have ${MAX_REMINDER_COUNT} reminders. Remove one to add another.`
    : null;
}
