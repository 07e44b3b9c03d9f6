/** Chooses the occurrence at which an edited rule is anchored. */
import { getMinIntervalMs, getOccurrenceDate } from './repeat-rule';
import { getRuleDeadline, type Series } from './series';
import { hasContent, isActiveRecord, isDeletedByUser } from '../records/deletion';
import { isUntouched } from '../records/generated-tasks';
import { getDayOfMonth, joinWallClock } from '../time/wall-clock';
import type { Deadline, RepeatRule, TaskRecord } from '../types';

interface AnchoredRule {
  readonly anchorIndex: number;
  readonly rule: RepeatRule;
}

function isClampedToMonthEnd(rule: RepeatRule, occurrenceIndex: number): boolean {
  const dayOfMonth = getDayOfMonth(getOccurrenceDate(rule, occurrenceIndex));
  return rule.unit === 'month' && dayOfMonth !== getDayOfMonth(rule.anchorWallClock);
}

/**
 * Returns the same dates with a new time and zone from occurrence `index` on. An anchor on a
 * clamped date would lose the day of the month, so the nearest earlier occurrence is used instead.
 */
export function changeRuleTime(
  { anchorIndex, rule }: AnchoredRule,
  index: number,
  { time, timeZone }: { readonly time: string; readonly timeZone: string },
): AnchoredRule {
  let offset = index - anchorIndex;
  while (isClampedToMonthEnd(rule, offset)) offset -= 1;
  const anchorWallClock = joinWallClock(getOccurrenceDate(rule, offset), time);
  return { anchorIndex: anchorIndex + offset, rule: { ...rule, anchorWallClock, timeZone } };
}

/** Returns whether the user has edited, completed or deleted `record`. */
function isUsed(record: TaskRecord): boolean {
  return isDeletedByUser(record) || (hasContent(record) && !isUntouched(record));
}

function getDeadlineIgnoringEnd(series: Series, index: number): Deadline | null {
  const rule = series.rule && { ...series.rule, endDate: null };
  return getRuleDeadline({ ...series, rule }, index);
}

/** Returns whether `repeat` moves occurrence `index` of `series` by less than one interval. */
function keepsPeriod(repeat: AnchoredRule, series: Series, index: number): boolean {
  const record = series.recordsByIndex.get(index);
  const previousDeadline =
    getDeadlineIgnoringEnd(series, index) ?? (record && isActiveRecord(record) ? record : null);
  const deadline = getDeadlineIgnoringEnd({ ...series, ...repeat }, index);
  if (!previousDeadline || !deadline) return false;

  const distanceMs = Date.parse(deadline.deadlineUtc) - Date.parse(previousDeadline.deadlineUtc);
  const rules = [repeat.rule, series.rule ?? repeat.rule];
  return rules.every((rule) => Math.abs(distanceMs) < getMinIntervalMs(rule));
}

/**
 * An index that the user has used is never generated again, so the date that a new rule gave it
 * would be lost. Unless that date is in the same period as before, the anchor becomes the last
 * used index, and every date after the anchor gets an unused one.
 */
export function avoidUsedIndexes(repeat: AnchoredRule, series: Series): AnchoredRule {
  const lastUsedIndex = [...series.recordsByIndex].reduce(
    (maxIndex, [index, record]) => (isUsed(record) ? Math.max(maxIndex, index) : maxIndex),
    repeat.anchorIndex,
  );
  return keepsPeriod(repeat, series, lastUsedIndex)
    ? repeat
    : { ...repeat, anchorIndex: lastUsedIndex };
}
