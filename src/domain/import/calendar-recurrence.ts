/**
 * Expands an `RRULE` in bounded time. The iterator of ical.js never returns for a rule without
 * occurrences, such as every 30 February, so its steps are counted against a budget.
 */
import ICAL from 'ical.js';

import type { CalendarProperty } from './calendar-components';
import { type CalendarTime, isValidWallClock, parseCalendarTime } from './calendar-time';
import { DAY_MS, formatInstant, HOUR_MS, MINUTE_MS, WEEK_MS } from '../time/instant';
import { getYear } from '../time/wall-clock';

/** The steps that the rules of one file may still take. */
export interface StepBudget {
  remainingStepCount: number;
}

export interface RecurrenceRule {
  /** The rule without its `UNTIL`, which only the caller can compare across zones. */
  readonly pattern: ICAL.Recur;
  readonly until: CalendarTime | null;
}

const MAX_FILE_STEP_COUNT = 100_000;
const MAX_RULE_STEP_COUNT = 5000;
/** On entering a month or a year, the iterator can test each of its days against each rule value. */
const STEP_COUNTS = { candidate: 1, start: 5, month: 5, year: 15 } as const;
/** These limits bound the work that a single step can take. */
const MAX_INTERVAL = 1000;
const MAX_RULE_VALUE_COUNT = 60;
const FIXED_PERIODS_MS: Readonly<Record<string, number>> = {
  MINUTELY: MINUTE_MS,
  HOURLY: HOUR_MS,
  DAILY: DAY_MS,
  WEEKLY: WEEK_MS,
};

type StepKind = keyof typeof STEP_COUNTS;

export function createStepBudget(): StepBudget {
  return { remainingStepCount: MAX_FILE_STEP_COUNT };
}

/** Throws when `budget` has fewer than `stepCount` steps left. */
export function consumeSteps(budget: StepBudget, stepCount: number): void {
  budget.remainingStepCount -= stepCount;
  if (budget.remainingStepCount < 0)
    throw new RangeError(`budget has fewer than ${stepCount} steps left`);
}

function countRuleValues(pattern: ICAL.Recur): number {
  return Object.values(pattern.parts).flat().length;
}

/** Throws when the rule is malformed or exceeds the limits. */
export function parseRecurrenceRule({ values: [value] }: CalendarProperty): RecurrenceRule {
  if (typeof value !== 'object' || value === null) throw new TypeError('RRULE must have a value');
  const { until, ...patternData } = { until: undefined, ...value };
  const pattern = ICAL.Recur.fromData(patternData);
  if (pattern.interval > MAX_INTERVAL || countRuleValues(pattern) > MAX_RULE_VALUE_COUNT) {
    throw new RangeError(
      `RRULE must have an INTERVAL up to ${MAX_INTERVAL} and up to ${MAX_RULE_VALUE_COUNT} values`,
    );
  }
  return { pattern, until: parseCalendarTime(until) };
}

/**
 * Moves `startWallClock` by whole periods of `pattern` to shortly before `fromDate`, so that the
 * age of a series costs no steps. A rule with a `COUNT` must be counted from its real start.
 */
function skipElapsedPeriods(pattern: ICAL.Recur, startWallClock: string, fromDate: string): string {
  if (pattern.count) return startWallClock;

  const unitMs = FIXED_PERIODS_MS[pattern.freq];
  if (unitMs !== undefined) {
    const periodMs = unitMs * pattern.interval;
    const startMs = Date.parse(`${startWallClock}:00.000Z`);
    const periodCount = Math.max(Math.ceil((Date.parse(fromDate) - startMs) / periodMs) - 1, 0);
    return formatInstant(startMs + periodCount * periodMs).slice(0, startWallClock.length);
  }

  // A span of `interval` years holds a whole number of monthly periods as well.
  const startYear = getYear(startWallClock);
  const spanCount = Math.max(Math.floor((getYear(fromDate) - startYear - 1) / pattern.interval), 0);
  const movedWallClock = `${startYear + spanCount * pattern.interval}${startWallClock.slice(4)}`;
  return isValidWallClock(movedWallClock) ? movedWallClock : startWallClock;
}

/** The iterator's constructor already takes steps, before a field of a subclass could be set. */
const stepCountersByPattern = new WeakMap<ICAL.Recur, (stepKind: StepKind) => void>();

/** Every unbounded loop of the iterator calls one of these methods. */
class BoundedIterator extends ICAL.RecurIterator {
  override check_contracting_rules(): boolean {
    stepCountersByPattern.get(this.rule)?.('candidate');
    return super.check_contracting_rules();
  }

  override increment_month(): void {
    stepCountersByPattern.get(this.rule)?.('month');
    super.increment_month();
  }

  override increment_year(yearCount: number): void {
    stepCountersByPattern.get(this.rule)?.('year');
    super.increment_year(yearCount);
  }
}

function createIterator(
  pattern: ICAL.Recur,
  startWallClock: string,
  fileBudget: StepBudget,
): ICAL.RecurIterator {
  const ruleBudget = { remainingStepCount: MAX_RULE_STEP_COUNT };
  const periodWeight = 1 + countRuleValues(pattern);
  function countStep(stepKind: StepKind): void {
    const stepCount = STEP_COUNTS[stepKind] * (stepKind === 'candidate' ? 1 : periodWeight);
    consumeSteps(ruleBudget, stepCount);
    consumeSteps(fileBudget, stepCount);
  }

  countStep('start');
  stepCountersByPattern.set(pattern, countStep);
  const dtstart = ICAL.Time.fromDateTimeString(`${startWallClock}:00`);
  return new BoundedIterator({ rule: pattern, dtstart });
}

/**
 * Yields the wall clock of each occurrence on or after `fromDate`, in order. Throws when `pattern`
 * is invalid, or when it or its file runs out of steps.
 */
export function* iterateOccurrences(
  pattern: ICAL.Recur,
  startWallClock: string,
  fromDate: string,
  budget: StepBudget,
): Generator<string, void> {
  const firstWallClock = skipElapsedPeriods(pattern, startWallClock, fromDate);
  const iterator = createIterator(pattern, firstWallClock, budget);
  for (let occurrence = iterator.next(); occurrence; occurrence = iterator.next()) {
    const wallClock = occurrence.toString().slice(0, startWallClock.length);
    if (!isValidWallClock(wallClock)) return;
    if (wallClock >= fromDate) yield wallClock;
  }
}
