import { parseOccurrenceId } from './occurrence-id';
import { createRepeatRule, getRepeatSchedule } from './repeat-rule';
import { avoidUsedIndexes, changeRuleTime } from './rule-anchor';
import { findSeries } from './series';
import { getUsableZone, getWallClock } from '../time/time-zone';
import { getDatePart, getTimePart } from '../time/wall-clock';
import type { Task, TaskFields, TaskRecord } from '../types';

/** Returns the `repeat` that ends the series of `task` with it. */
export function getStoppedRepeat({ id, repeat }: Task): Task['repeat'] {
  return repeat?.rule ? { anchorIndex: parseOccurrenceId(id).index, rule: null } : repeat;
}

/** Returns the `repeat` of a new task, which is the first occurrence of its series. */
export function getInitialRepeat(fields: TaskFields): Task['repeat'] {
  return fields.repeat ? { anchorIndex: 0, rule: createRepeatRule(fields, fields.repeat) } : null;
}

/**
 * Returns the `repeat` of `task` after the editor's `changes`. A new date or interval anchors the
 * rule at this occurrence. A new time, zone or last date keeps the rule's dates, so neither a shift
 * nor a short month carries over to later occurrences.
 */
export function getEditedRepeat(
  task: Task,
  changes: Partial<TaskFields>,
  { records, deviceZone }: { readonly records: readonly TaskRecord[]; readonly deviceZone: string },
): Task['repeat'] {
  const { index } = parseOccurrenceId(task.id);
  const previousRule = task.repeat?.rule;
  const schedule = changes.repeat === undefined ? getRepeatSchedule(task) : changes.repeat;
  if (!schedule) return getStoppedRepeat(task);

  const { deadlineUtc = task.deadlineUtc, timeZone = task.timeZone } = changes;
  const keptRepeat =
    task.repeat &&
    schedule.unit === previousRule?.unit &&
    schedule.interval === previousRule.interval
      ? { ...task.repeat, rule: { ...previousRule, endDate: schedule.endDate } }
      : null;
  if (keptRepeat && deadlineUtc === task.deadlineUtc && timeZone === task.timeZone)
    return keptRepeat;

  const deadline = { deadlineUtc, timeZone: getUsableZone(timeZone, deviceZone) };
  const rule = createRepeatRule(deadline, schedule);
  const previousWallClock = getWallClock(
    task.deadlineUtc,
    getUsableZone(task.timeZone, deviceZone),
  );
  const isSameDate = getDatePart(rule.anchorWallClock) === getDatePart(previousWallClock);
  if (keptRepeat && isSameDate && index >= keptRepeat.anchorIndex) {
    const isSameTime = rule.anchorWallClock === previousWallClock;
    const time = getTimePart((isSameTime ? keptRepeat.rule : rule).anchorWallClock);
    return changeRuleTime(keptRepeat, index, { time, timeZone: rule.timeZone });
  }

  const repeat = { anchorIndex: index, rule };
  const series = findSeries(records, task.id);
  return series ? avoidUsedIndexes(repeat, series) : repeat;
}
