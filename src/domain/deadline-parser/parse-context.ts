import type { ScanOptions } from './find-parts';
import type { ResolveContext } from './resolve-wall-clocks';
import { isMonthFirst } from '../time/date-format';
import { getZonedDate } from '../time/time-zone';
import { getYear } from '../time/wall-clock';

export interface ParseContext {
  readonly nowMs: number;
  /** The zone of a phrase that names none. */
  readonly timeZone: string;
  readonly locale: string;
  readonly uses24HourClock: boolean;
}

/** What the steps of the parser derive from a `ParseContext`. */
export type ParserSettings = ScanOptions & ResolveContext;

export function createParserSettings({
  nowMs,
  timeZone,
  locale,
  uses24HourClock,
}: ParseContext): ParserSettings {
  return {
    nowMs,
    timeZone,
    uses24HourClock,
    currentYear: getYear(getZonedDate(nowMs, timeZone)),
    isMonthFirst: isMonthFirst(locale),
    dayOrderSource: 'device',
    earliestDate: null,
  };
}
