/**
 * Splits sorted tasks into labelled groups. Tasks are compared with one boundary instant per group,
 * so grouping converts no task's time.
 */
import { getCompletionUtc } from './task-order';
import { type FormatContext, getMonthName, getToday } from '../time/date-format';
import { formatInstant, MINUTE_MS, truncateToMinute } from '../time/instant';
import { getDayStartUtc, getZonedDate } from '../time/time-zone';
import { addDays, getMonthStart, getYear } from '../time/wall-clock';
import type { Task } from '../types';

/** A group's label, followed in the list by the group's tasks. */
export type GroupedItem = string | Task;

interface Group {
  readonly label: string;
  readonly includesTask: (task: Task) => boolean;
}

export function isGroupLabel(item: GroupedItem): item is string {
  return typeof item === 'string';
}

export function getItemKey(item: GroupedItem): string {
  return isGroupLabel(item) ? `group:${item}` : item.id;
}

function insertGroupLabels(tasks: readonly Task[], getGroup: (task: Task) => Group): GroupedItem[] {
  const items: GroupedItem[] = [];
  let group: Group | undefined;
  for (const task of tasks) {
    if (!group?.includesTask(task)) {
      group = getGroup(task);
      items.push(group.label);
    }
    items.push(task);
  }
  return items;
}

function formatMonthLabel(date: string, today: string, currentMonthPrefix: string): string {
  const monthName = getMonthName(date);
  if (getMonthStart(date) === getMonthStart(today)) return `${currentMonthPrefix} ${monthName}`;
  return getYear(date) === getYear(today) ? monthName : `${monthName} ${getYear(date)}`;
}

/** Groups tasks in deadline order: Overdue, Today, Tomorrow, Next 7 days, then by month. */
export function groupOpenTasks(tasks: readonly Task[], context: FormatContext): GroupedItem[] {
  const { timeZone } = context.region;
  const today = getToday(context);
  const createGroup = (label: string, endUtc: string): Group => ({
    label,
    includesTask: (task) => task.deadlineUtc < endUtc,
  });
  const nearGroups = [
    createGroup('Overdue', formatInstant(truncateToMinute(context.nowMs) + MINUTE_MS)),
    createGroup('Today', getDayStartUtc(addDays(today, 1), timeZone)),
    createGroup('Tomorrow', getDayStartUtc(addDays(today, 2), timeZone)),
    createGroup('Next 7 days', getDayStartUtc(addDays(today, 8), timeZone)),
  ];

  return insertGroupLabels(tasks, (task) => {
    const nearGroup = nearGroups.find((group) => group.includesTask(task));
    if (nearGroup) return nearGroup;
    const date = getZonedDate(Date.parse(task.deadlineUtc), timeZone);
    const monthEndUtc = getDayStartUtc(getMonthStart(date, 1), timeZone);
    return createGroup(formatMonthLabel(date, today, 'Later in'), monthEndUtc);
  });
}

/** Groups tasks, latest completion first: Today, Yesterday, then by month. */
export function groupDoneTasks(tasks: readonly Task[], context: FormatContext): GroupedItem[] {
  const { timeZone } = context.region;
  const today = getToday(context);
  const createGroup = (label: string, startDate: string): Group => {
    const startUtc = getDayStartUtc(startDate, timeZone);
    return { label, includesTask: (task) => getCompletionUtc(task) >= startUtc };
  };
  const recentGroups = [createGroup('Today', today), createGroup('Yesterday', addDays(today, -1))];

  return insertGroupLabels(tasks, (task) => {
    const recentGroup = recentGroups.find((group) => group.includesTask(task));
    if (recentGroup) return recentGroup;
    const date = getZonedDate(Date.parse(getCompletionUtc(task)), timeZone);
    return createGroup(formatMonthLabel(date, today, 'Earlier in'), getMonthStart(date));
  });
}
