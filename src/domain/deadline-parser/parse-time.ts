import {
  DEFAULT_DEADLINE_TIME,
  END_OF_DAY_TIME,
  getHour,
  getMinute,
  joinTime,
} from '../time/wall-clock';

export interface ParsedTime {
  /** "17:00". */
  readonly time: string;
  /** True for "5:30", which could be in either half of the day. */
  readonly isMeridiemUnknown: boolean;
  /** False for "3:16" or "noon", which also occur in ordinary titles. */
  readonly isUnambiguous: boolean;
}

const NOON_TIME = '12:00';
const NIGHT_END_TIME = '05:00';
/** "5:30" means the afternoon, and "7:30" the morning. */
const EARLIEST_MORNING_TIME = '07:00';

export const END_OF_DAY_PATTERN = /^(?:eod|(?:the )?end of (?:the )?day)$/i;

const NAMED_TIMES: readonly (readonly [pattern: RegExp, time: string])[] = [
  [/^(?:12(?::00)? ?)?(?:noon|midday)$/i, NOON_TIME],
  [/^(?:(?:12(?::00)? ?)?midnight|23\.59|24:00(?::00)?)$/i, END_OF_DAY_TIME],
  [END_OF_DAY_PATTERN, DEFAULT_DEADLINE_TIME],
  [/^(?:cob|close of business)$/i, DEFAULT_DEADLINE_TIME],
];

const DAY_PERIOD_TIMES: ReadonlyMap<string, string> = new Map([
  ['morning', '09:00'],
  ['afternoon', '15:00'],
  ['evening', '20:00'],
  ['night', END_OF_DAY_TIME],
]);

const TWELVE_HOUR_PATTERN = /^(0?[1-9]|1[0-2])(?:[:.]?([0-5]\d)(?::[0-5]\d)?)? ?([ap])(?:\. ?)?m$/i;
const TWENTY_FOUR_HOUR_PATTERN =
  /^([01]?\d|2[0-3])(?:[:h]([0-5]\d)(?::[0-5]\d(?:\.\d+)?)?(?: ?h| ?hrs)?| o'?clock)?$/i;

/** Returns the time that all of `text` names. Seconds are dropped, and midnight ends its day. */
export function parseTime(text: string): ParsedTime | null {
  const namedTime = NAMED_TIMES.find(([pattern]) => pattern.test(text))?.[1];
  if (namedTime) return { time: namedTime, isMeridiemUnknown: false, isUnambiguous: false };

  const match = TWELVE_HOUR_PATTERN.exec(text) ?? TWENTY_FOUR_HOUR_PATTERN.exec(text);
  if (!match) return null;
  const [, hours = '', minutes = '00', meridiem] = match;
  if (meridiem) {
    const hour = (Number(hours) % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
    return { time: joinTime(hour, Number(minutes)), isMeridiemUnknown: false, isUnambiguous: true };
  }
  return {
    time: joinTime(Number(hours), Number(minutes)),
    isMeridiemUnknown: /^(?:[1-9]|1[0-2])$/.test(hours),
    isUnambiguous: /^\d\d:(?:00|15|30|45|59)$|clock$/i.test(text),
  };
}

/** Returns the default time of "morning", "in the evening" or "this afternoon". */
export function parseDayPeriod(text: string): string | null {
  return DAY_PERIOD_TIMES.get(text.toLowerCase().replace(/^(?:in the|this) /, '')) ?? null;
}

/** Returns whether `time` falls on the next day, as in "tonight at 1am". */
export function isAfterMidnight(time: string, periodTime?: string): boolean {
  return periodTime === END_OF_DAY_TIME && time < NIGHT_END_TIME;
}

/** Returns the time in the half of the day of `periodTime`, or else in waking hours. */
export function resolveMeridiem(
  { time, isMeridiemUnknown }: ParsedTime,
  periodTime?: string,
): string {
  if (!isMeridiemUnknown) return time;
  if (isAfterMidnight(time, periodTime)) return time;
  if (time === NOON_TIME && periodTime === END_OF_DAY_TIME) return END_OF_DAY_TIME;
  const isAfterNoon = periodTime ? periodTime > NOON_TIME : time < EARLIEST_MORNING_TIME;
  return isAfterNoon ? joinTime((getHour(time) % 12) + 12, getMinute(time)) : time;
}
