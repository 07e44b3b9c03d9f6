/** Reads UTC offsets from a `VTIMEZONE`. The zone class of ical.js expands rules without a limit. */
import {
  type CalendarComponent,
  type CalendarProperty,
  getText,
  listProperties,
} from './calendar-components';
import {
  consumeSteps,
  iterateOccurrences,
  parseRecurrenceRule,
  type RecurrenceRule,
  type StepBudget,
} from './calendar-recurrence';
import { getCalendarWallClock, listCalendarTimes } from './calendar-time';
import { memoizeByKey } from '../memoize';
import { compareStrings } from '../text/strings';
import { addDays, getYear } from '../time/wall-clock';
import { parseUtcOffset } from '../zones/zone-offset';

/** Returns the minutes by which the zone is ahead of UTC, or null if its definition is unusable. */
type OffsetLookup = (wallClock: string) => number | null;

/** A `STANDARD` or `DAYLIGHT` component. */
interface Observance {
  /** The wall clocks of its `DTSTART` and `RDATE`s, at which its offset takes effect. */
  readonly listedOnsets: readonly string[];
  readonly ruleProperty: CalendarProperty | undefined;
  readonly offsetBeforeMinutes: number | null;
  readonly offsetAfterMinutes: number | null;
}

interface Transition {
  readonly wallClock: string;
  readonly observance: Observance;
}

/** No real zone has this many. The limit bounds the cost of a lookup. */
const MAX_TRANSITION_COUNT = 1000;
const OFFSET_TEXT_LENGTH = '+00:00'.length;

function getOffsetMinutes(observance: CalendarComponent, name: string): number | null {
  return parseUtcOffset(getText(observance, name).slice(0, OFFSET_TEXT_LENGTH));
}

/** Returns the occurrences in `year` and the year before, or the last ones if the rule has ended. */
function listRuleOnsets(
  { pattern, until }: RecurrenceRule,
  startWallClock: string,
  year: number,
  budget: StepBudget,
): string[] {
  const nextYearStart = `${year + 1}-01-01`;
  // `UNTIL` is in UTC, where the date can be a day behind the zone's.
  const untilEnd = until ? addDays(until.date, 2) : nextYearStart;
  const endDate = untilEnd < nextYearStart ? untilEnd : nextYearStart;
  const fromDate = `${Math.min(year, getYear(endDate)) - 1}-01-01`;

  const onsets: string[] = [];
  for (const wallClock of iterateOccurrences(pattern, startWallClock, fromDate, budget)) {
    if (wallClock >= endDate) break;
    onsets.push(wallClock);
  }
  return onsets;
}

function readObservance(component: CalendarComponent): Observance {
  const times = ['DTSTART', 'RDATE'].flatMap((name) => listCalendarTimes(component, name));
  return {
    listedOnsets: times.map(getCalendarWallClock),
    ruleProperty: listProperties(component, 'RRULE')[0],
    offsetBeforeMinutes: getOffsetMinutes(component, 'TZOFFSETFROM'),
    offsetAfterMinutes: getOffsetMinutes(component, 'TZOFFSETTO'),
  };
}

function listTransitions(observance: Observance, year: number, budget: StepBudget): Transition[] {
  const { listedOnsets, ruleProperty } = observance;
  consumeSteps(budget, 1 + listedOnsets.length);
  const [startWallClock] = listedOnsets;
  const ruleOnsets =
    ruleProperty && startWallClock
      ? listRuleOnsets(parseRecurrenceRule(ruleProperty), startWallClock, year, budget)
      : [];
  return [...listedOnsets, ...ruleOnsets].map((wallClock) => ({ wallClock, observance }));
}

export function createOffsetLookup(
  definition: CalendarComponent,
  budget: StepBudget,
): OffsetLookup {
  const observances = definition.children.map(readObservance);
  const listLatestTransitions = memoizeByKey((year: number): Transition[] => {
    try {
      const transitions = observances.flatMap((observance) =>
        listTransitions(observance, year, budget),
      );
      if (transitions.length > MAX_TRANSITION_COUNT) return [];
      return transitions.sort((left, right) => compareStrings(right.wallClock, left.wallClock));
    } catch {
      // The caller falls back on the zone's name, or marks the row as uncertain.
      return [];
    }
  });

  return (wallClock) => {
    const transitions = listLatestTransitions(getYear(wallClock));
    const latest = transitions.find((transition) => transition.wallClock <= wallClock);
    if (latest) return latest.observance.offsetAfterMinutes;
    return transitions.at(-1)?.observance.offsetBeforeMinutes ?? null;
  };
}
