/** A phrase, such as "fri 5pm Berlin", is a run of parts. It holds what was written, unresolved. */
import type { Span } from './scan-text';
import type { RepeatInterval } from '../types';

export interface CalendarDate {
  readonly form: 'calendar';
  readonly year: number | null;
  /** 1 is January. */
  readonly month: number;
  readonly day: number;
}

/** "4/5" or "03.02.2027", whose order of day and month the context decides. */
export interface NumericDate {
  readonly form: 'numeric';
  readonly year: number | null;
  readonly first: number;
  readonly second: number;
  readonly isDotted: boolean;
}

export interface WeekdayDate {
  readonly form: 'weekday';
  readonly weekdayIndex: number;
  /** "Friday", "next Friday" and "Friday next week". */
  readonly qualifier: 'none' | 'next' | 'nextWeek';
}

export type DateValue =
  | CalendarDate
  | NumericDate
  | WeekdayDate
  | { readonly form: 'dayOfMonth'; readonly day: number }
  | { readonly form: 'relative'; readonly dayCount: number; readonly monthCount: number }
  | { readonly form: 'monthEnd'; readonly monthCount: number }
  | { readonly form: 'namedMonthEnd'; readonly year: number | null; readonly month: number }
  | { readonly form: 'weekEnd' };

export interface Clock {
  readonly hour: number;
  readonly minute: number;
  /** When false, the hour is 1 to 12 and could be in either half of the day. */
  readonly is24Hour: boolean;
}

export interface DatePart extends Span {
  readonly kind: 'date';
  readonly date: DateValue;
  /** "24–30", when `date` is the last day of a range. */
  readonly rangeText?: string;
  /** Another date that shares this one's month: "3 June" in "Lab 3 June 28". */
  readonly overlappingPart?: DatePart;
}

export interface TimePart extends Span {
  readonly kind: 'time';
  /** Two for a range, and none for "EOD", which means the default time of its day. */
  readonly clocks: readonly Clock[];
  /** True for a number that may be no time at all, such as "9" or "2.10". */
  readonly isTentative?: boolean;
}

export interface ZonePart extends Span {
  readonly kind: 'zone';
  /** Best first. */
  readonly zoneIds: readonly string[];
  /** The offset, when it was written as one. */
  readonly offsetMinutes: number | null;
  /** True for "AoE" and "GMT", beside which people write hours on either clock. */
  readonly hasUnknownHourCycle: boolean;
  /** True for a name that may be no zone at all, as in "5pm Paris office". */
  readonly isTentative?: boolean;
}

export type Part =
  | DatePart
  | TimePart
  | ZonePart
  | (Span & { readonly kind: 'unreadDay' })
  | (Span & { readonly kind: 'period'; readonly time: string })
  | (Span & { readonly kind: 'duration'; readonly durationMs: number })
  | (Span & { readonly kind: 'dayShift'; readonly dayCount: number })
  | (Span & { readonly kind: 'repeat'; readonly repeat: RepeatInterval })
  | (Span & { readonly kind: 'repeatEnd'; readonly date: DateValue });

type PartOfKind<Kind extends Part['kind']> = Extract<Part, { kind: Kind }>;

export interface Phrase extends Span {
  readonly parts: readonly Part[];
}

/** The forms that decide the day when a phrase names it twice, as in "Friday the 22nd". */
const DATE_FORM_PRECEDENCE: readonly DateValue['form'][] = [
  'calendar',
  'numeric',
  'namedMonthEnd',
  'dayOfMonth',
  'relative',
  'monthEnd',
  'weekday',
  'weekEnd',
];

export function listParts<Kind extends Part['kind']>(
  parts: readonly Part[],
  kind: Kind,
): PartOfKind<Kind>[] {
  return parts.filter((part): part is PartOfKind<Kind> => part.kind === kind);
}

export function findPart<Kind extends Part['kind']>(
  parts: readonly Part[],
  kind: Kind,
): PartOfKind<Kind> | undefined {
  return listParts(parts, kind)[0];
}

/** Returns the date parts, the one that decides the day first. */
export function listDateParts(parts: readonly Part[]): DatePart[] {
  return listParts(parts, 'date').sort(
    (left, right) =>
      DATE_FORM_PRECEDENCE.indexOf(left.date.form) - DATE_FORM_PRECEDENCE.indexOf(right.date.form),
  );
}

export function findMainDate(parts: readonly Part[]): DateValue | undefined {
  return listDateParts(parts)[0]?.date;
}

export function isAbsoluteDate(date: DateValue | undefined): date is CalendarDate | NumericDate {
  return date?.form === 'calendar' || date?.form === 'numeric';
}

export function hasDate(parts: readonly Part[]): boolean {
  return parts.some(({ kind }) => kind === 'date' || kind === 'duration');
}

export function hasTime(parts: readonly Part[]): boolean {
  return parts.some(({ kind }) => kind === 'time' || kind === 'period' || kind === 'duration');
}

export function hasZone(parts: readonly Part[]): boolean {
  return parts.some(({ kind }) => kind === 'zone');
}

export function isTentativePart(part: Part): boolean {
  return (part.kind === 'time' || part.kind === 'zone') && part.isTentative === true;
}
