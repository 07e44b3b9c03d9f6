import { parseOccurrenceId } from './occurrence-id';
import { createRepeatRule, getRepeatSchedule } from './repeat-rule';
import { getUsableZone } from '../time/time-zone';
import type { Task, TaskFields } from '../types';

/**
 * Returns the `repeat` of `task` after the editor's `changes`. A new date, time, zone or interval
 * anchors the rule at this occurrence. A new last date keeps the anchor, and so a month's last day.
 */
export function getEditedRepeat(
  task: Task,
  changes: Partial<TaskFields>,
  deviceZone: string,
): Task['repeat'] {
  const anchorIndex = parseOccurrenceId(task.id).index;
  const previousRule = task.repeat?.rule;
  const schedule = changes.repeat === undefined ? getRepeatSchedule(task) : changes.repeat;
  if (!schedule) return previousRule ? { anchorIndex, rule: null } : task.repeat;

  const { deadlineUtc = task.deadlineUtc, timeZone = task.timeZone } = changes;
  const keepsAnchor =
    deadlineUtc === task.deadlineUtc &&
    timeZone === task.timeZone &&
    schedule.unit === previousRule?.unit &&
    schedule.interval === previousRule.interval;
  if (task.repeat && keepsAnchor)
    return { ...task.repeat, rule: { ...previousRule, endDate: schedule.endDate } };

  const deadline = { deadlineUtc, timeZone: getUsableZone(timeZone, deviceZone) };
  return { anchorIndex, rule: createRepeatRule(deadline, schedule) };
}
