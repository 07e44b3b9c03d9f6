/** The choices of the shift sheet, each with the deadline that it leads to. */
import { shiftDeadline, type ShiftDirection, shiftToDate } from './shift';
import { isPastDeadline } from '../time/countdown';
import {
  type FormatContext,
  formatDayAndMonth,
  formatTime,
  formatWallClock,
  getToday,
} from '../time/date-format';
import {
  DAY_MS,
  formatInstant,
  HOUR_MS,
  MINUTE_MS,
  truncateToMinute,
  WEEK_MS,
} from '../time/instant';
import { getUsableZone, getWallClock, resolveWallClock } from '../time/time-zone';
import {
  addDays,
  END_OF_DAY_TIME,
  getDatePart,
  getTimePart,
  joinWallClock,
} from '../time/wall-clock';
import type { Deadline } from '../types';
import { getUnbrokenZoneName } from './deadline-format';

export interface ShiftOption {
  readonly label: string;
  /** The label in words, for screen readers. */
  readonly description: string;
  readonly toastTitle: string;
  readonly deadlineUtc: string;
  /** The new deadline in the device's zone. */
  readonly resultText: string;
  /** The new deadline's date in the task's zone. It is null when that is the device's date too. */
  readonly taskZoneText: string | null;
}

/** The parts of the new deadline that its text shows. */
type ResultFormat = 'time' | 'date' | 'dateAndTime' | 'weekdayAndTime';

const STEPS = [
  { label: '15m', duration: '15 minutes', durationMs: 15 * MINUTE_MS },
  { label: '1h', duration: '1 hour', durationMs: HOUR_MS },
  { label: '1d', duration: '1 day', durationMs: DAY_MS },
  { label: '1w', duration: '1 week', durationMs: WEEK_MS },
];

function formatResult(
  wallClock: string,
  format: ResultFormat,
  formatContext: FormatContext,
): string {
  const date = formatDayAndMonth(getDatePart(wallClock), formatContext.region);
  const time = formatTime(getTimePart(wallClock), formatContext.region);
  if (format === 'weekdayAndTime') return formatWallClock(wallClock, formatContext);
  return { time, date, dateAndTime: `${date} ${time}` }[format];
}

function describeResult(
  { deadlineUtc, timeZone }: Deadline,
  format: ResultFormat,
  formatContext: FormatContext,
): Pick<ShiftOption, 'deadlineUtc' | 'resultText' | 'taskZoneText'> {
  const { region } = formatContext;
  const taskZone = getUsableZone(timeZone, region.timeZone);
  const wallClock = getWallClock(deadlineUtc, region.timeZone);
  const taskZoneDate = getDatePart(getWallClock(deadlineUtc, taskZone));
  return {
    deadlineUtc,
    resultText: formatResult(wallClock, format, formatContext),
    taskZoneText:
      taskZoneDate === getDatePart(wallClock)
        ? null
        : `${formatDayAndMonth(taskZoneDate, region)} ${getUnbrokenZoneName(taskZone)}`,
  };
}

/** Returns the steps of 15 minutes, an hour, a day and a week from `deadline`. */
export function listStepOptions(
  deadline: Deadline,
  direction: ShiftDirection,
  formatContext: FormatContext,
): ShiftOption[] {
  const deviceZone = formatContext.region.timeZone;
  const getDeviceDate = (instantUtc: string): string =>
    getDatePart(getWallClock(instantUtc, deviceZone));
  // A time alone would read as today's under an overdue task from an earlier day.
  const impliedDate = isPastDeadline(deadline.deadlineUtc, formatContext.nowMs)
    ? getToday(formatContext)
    : getDeviceDate(deadline.deadlineUtc);
  const isPostponing = direction === 'postpone';

  return STEPS.map(({ label, duration, durationMs }) => {
    const deadlineUtc = shiftDeadline(
      deadline,
      isPostponing ? durationMs : -durationMs,
      deviceZone,
    );
    const timeFormat = getDeviceDate(deadlineUtc) === impliedDate ? 'time' : 'dateAndTime';
    const format = durationMs < DAY_MS ? timeFormat : 'date';
    return {
      label: isPostponing ? `+${label}` : `−${label}`,
      description: isPostponing ? `Postpone ${duration}` : `Advance ${duration}`,
      toastTitle: isPostponing ? `Postponed ${duration}` : `Advanced ${duration}`,
      ...describeResult({ deadlineUtc, timeZone: deadline.timeZone }, format, formatContext),
    };
  });
}

/** Returns the choices for an overdue `deadline`, which count from now and are all still ahead. */
export function listFromNowOptions(
  deadline: Deadline,
  formatContext: FormatContext,
): ShiftOption[] {
  const { nowMs, region } = formatContext;
  const today = getToday(formatContext);
  const tonight = resolveWallClock(joinWallClock(today, END_OF_DAY_TIME), region.timeZone);
  const describeInstant = (
    deadlineUtc: string,
    format: ResultFormat,
  ): ReturnType<typeof describeResult> =>
    describeResult({ deadlineUtc, timeZone: deadline.timeZone }, format, formatContext);

  const options: ShiftOption[] = [
    {
      label: '1 hour',
      description: '1 hour',
      toastTitle: 'Moved to 1 hour from now',
      ...describeInstant(formatInstant(truncateToMinute(nowMs) + HOUR_MS), 'time'),
    },
    {
      label: 'Tonight',
      description: 'Tonight',
      toastTitle: 'Moved to tonight',
      ...describeInstant(tonight.deadlineUtc, 'time'),
    },
    {
      label: 'Tomorrow',
      description: 'Tomorrow',
      toastTitle: 'Moved to tomorrow',
      ...describeInstant(
        shiftToDate(deadline, addDays(today, 1), region.timeZone),
        'weekdayAndTime',
      ),
    },
    {
      label: '1 week',
      description: '1 week',
      toastTitle: 'Moved to 1 week from now',
      ...describeInstant(shiftToDate(deadline, addDays(today, 7), region.timeZone), 'date'),
    },
  ];
  return options.filter(({ deadlineUtc }) => !isPastDeadline(deadlineUtc, nowMs));
}
