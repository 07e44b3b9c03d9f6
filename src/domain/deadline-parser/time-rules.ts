/** Times of day. Seconds are dropped, and midnight ends its day. */
import { createRule, type PartRule } from './part-rule';
import type { Clock, Part } from './phrase';
import { createDayOffsetParts } from './relative-date-rules';
import { getTextBefore, type Span } from './scan-text';
import { NO_UNIT, NUMBER_START, WORD_END, WORD_START } from './vocabulary';
import { END_OF_DAY_TIME } from '../time/wall-clock';

const NOON: Clock = { hour: 12, minute: 0, is24Hour: true };
const END_OF_DAY: Clock = { hour: 23, minute: 59, is24Hour: true };
const PERIOD_TIMES: Readonly<Record<string, string>> = {
  morning: '09:00',
  afternoon: '15:00',
  evening: '20:00',
  night: END_OF_DAY_TIME,
};

const HOUR = '(2[0-4]|[01]?\\d)';
const MINUTE = '([0-5]\\d)';
const SECONDS = '(?::[0-5]\\d(?:\\.\\d{1,6})?)?';
const MERIDIEM = ` ?([ap])(?:m|\\. ?m\\.?)(?:${WORD_END}|(?=(?:[ecmp][sd]?t|aoe|utc|gmt)\\b))`;
const TWELVE_PREFIX = '(?:12(?:[:.]00)? ?(?:[ap]\\.?m\\.? )?)?';
const ISO_DATE_PATTERN = /\d{4}-\d\d-\d\d[t ]$/;
export const ROUND_MINUTES: readonly number[] = [0, 15, 30, 45, 59];

/** Returns no clock for a time that does not exist, such as "24:30" or "15am". */
function readClock(hourText = '', minuteText = '0', meridiem?: string): Clock[] {
  const [hour, minute] = [Number(hourText), Number(minuteText)];
  if (hour === 24) return minute === 0 ? [END_OF_DAY] : [];
  if (hour > 12) return meridiem === 'a' ? [] : [{ hour, minute, is24Hour: true }];
  if (!meridiem) return [{ hour, minute, is24Hour: hourText.startsWith('0') }];
  return [{ hour: (hour % 12) + (meridiem === 'p' ? 12 : 0), minute, is24Hour: true }];
}

function createTimeParts(span: Span, clocks: readonly Clock[], isTentative = false): Part[] {
  return clocks.length > 0 ? [{ ...span, kind: 'time', clocks, isTentative }] : [];
}

export const TIME_RULES: readonly PartRule[] = [
  // "3-5pm", "9:00 to 10:00"
  createRule(
    `${NUMBER_START}${HOUR}(?:[:.]${MINUTE})?(?:${MERIDIEM})?( ?- ?| to )${HOUR}(?:[:.]${MINUTE})?(?:${MERIDIEM}|(?<=:\\d\\d)${WORD_END})`,
    ([startHour, startMinute, startMeridiem, separator, endHour, endMinute, endMeridiem], span) => {
      // "Lab 3 - 5pm" starts with a label, and "23:59-12:00" ends with an offset.
      const isLabel = !startMinute && !startMeridiem && separator === ' - ';
      const isOffset = Number(startHour) > 12 && Number(endHour) <= 12 && !endMeridiem;
      if (isLabel || isOffset) return [];
      return createTimeParts(span, [
        ...readClock(startHour, startMinute, startMeridiem),
        ...readClock(endHour, endMinute, endMeridiem),
      ]);
    },
  ),
  // "5pm", "11:59 p.m.", "530pm"
  createRule(
    `${NUMBER_START}${HOUR}(?:[:.]?${MINUTE}${SECONDS})?${MERIDIEM}`,
    ([hour, minute, meridiem], span) => createTimeParts(span, readClock(hour, minute, meridiem)),
  ),
  // "23:59", "T09:00:00", "17h30". "3:16" may be a verse or a score.
  createRule(
    `(?:${NUMBER_START}|(?<=\\dt))${HOUR}(?::|(?<=\\d\\d)h)${MINUTE}${SECONDS}(?: ?(?:hours|hrs?|h)${WORD_END})?(?!:?\\d)`,
    ([hour = '', minute], span, { text }) => {
      const isIso = ISO_DATE_PATTERN.test(getTextBefore(text, span));
      const clocks = readClock(hour, minute).map((clock) => ({
        ...clock,
        is24Hour: clock.is24Hour || isIso,
      }));
      const isUsual = isIso || hour.length === 2 || ROUND_MINUTES.includes(Number(minute));
      return createTimeParts(span, clocks, !isUsual);
    },
  ),
  createRule(`${NUMBER_START}${HOUR} o'?clock${WORD_END}`, ([hour], span) =>
    createTimeParts(span, readClock(hour)),
  ),
  createRule(
    `${NUMBER_START}(?:${TWELVE_PREFIX}(?:(noon|midday)|midnight)|23\\.59)${WORD_END}`,
    ([noon], span) => createTimeParts(span, [noon ? NOON : END_OF_DAY]),
  ),
  createRule(`${WORD_START}(?:eod|(?:the )?end of (?:the )?day)${WORD_END}`, (_groups, span) => [
    { ...span, kind: 'time', clocks: [] },
  ]),
  createRule(`${WORD_START}(?:cob|(?:close|end) of business)${WORD_END}`, (_groups, span) =>
    createTimeParts(span, readClock('17')),
  ),
  // "9", "5p", "10.20", "17h"
  createRule(
    `${NUMBER_START}${HOUR}(?:[.:]${MINUTE})?(?:([ap])|h)?${WORD_END}(?![.,:/-]\\d)${NO_UNIT}`,
    ([hour, minute, meridiem], span) =>
      createTimeParts(span, readClock(hour, minute, meridiem), true),
  ),
  // "1400", "930", "2359 hrs"
  createRule(
    `${NUMBER_START}${HOUR}(${ROUND_MINUTES.map((minute) => String(minute).padStart(2, '0')).join('|')})(?: ?(?:hours|hrs?|h))?${WORD_END}(?![.,:/-]\\d)${NO_UNIT}`,
    ([hour, minute], span) => createTimeParts(span, readClock(hour, minute), true),
  ),
  // "morning", "in the evening", "this afternoon", "tonight"
  createRule(
    `${WORD_START}(?:(this |to(?=night))|in the |at (?=night))?(${Object.keys(PERIOD_TIMES).join('|')})${WORD_END}`,
    ([todayPrefix, period = ''], span) => [
      ...(todayPrefix ? createDayOffsetParts(span, 0) : []),
      { ...span, kind: 'period', time: PERIOD_TIMES[period] ?? END_OF_DAY_TIME },
    ],
  ),
];
