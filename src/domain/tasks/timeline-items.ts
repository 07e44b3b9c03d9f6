/**
 * The items of the Timeline's lists. A task is its own item, so an edit copies references and
 * creates objects only for the groups.
 */
import { describeFreeTime } from './free-time';
import { groupDoneTasks, groupOpenTasks, type TaskGroup } from './task-groups';
import type { Series } from '../repeat/series';
import type { FormatContext } from '../time/date-format';
import type { Task } from '../types';

const MAX_UNFOLDED_OVERDUE_COUNT = 3;
const FOLDED_VISIBLE_COUNT = 2;

/** The first row of the Overdue card, which shows or hides the older tasks. */
interface FoldItem {
  readonly kind: 'fold';
  readonly olderTaskCount: number;
}

interface FreeTimeItem {
  readonly kind: 'freeTime';
  readonly label: string;
  readonly nextGroupTitle: string;
}

export type GroupedItem = Task | TaskGroup;
export type TimelineItem = GroupedItem | FoldItem | FreeTimeItem;

interface OpenListOptions {
  readonly seriesList: readonly Series[];
  readonly isOverdueExpanded: boolean;
}

export function isTaskItem(item: TimelineItem | undefined): item is Task {
  return item !== undefined && !('kind' in item);
}

export function getItemKey(item: TimelineItem): string {
  if (isTaskItem(item)) return `task:${item.id}`;
  if (item.kind === 'fold') return 'fold';
  return item.kind === 'freeTime' ? `freeTime:${item.nextGroupTitle}` : `group:${item.title}`;
}

/** Returns how many of the oldest overdue tasks are hidden while their group is folded. */
export function countFoldedTasks(overdueCount: number): number {
  return overdueCount > MAX_UNFOLDED_OVERDUE_COUNT ? overdueCount - FOLDED_VISIBLE_COUNT : 0;
}

function listGroupItems(group: TaskGroup): GroupedItem[] {
  return ([group] as GroupedItem[]).concat(group.tasks);
}

function listOverdueItems(group: TaskGroup, isExpanded: boolean): TimelineItem[] {
  const olderTaskCount = countFoldedTasks(group.tasks.length);
  if (olderTaskCount === 0) return listGroupItems(group);
  const leadingItems: TimelineItem[] = [group, { kind: 'fold', olderTaskCount }];
  return leadingItems.concat(isExpanded ? group.tasks : group.tasks.slice(olderTaskCount));
}

function listFreeTimeItems(
  previousGroup: TaskGroup | undefined,
  group: TaskGroup,
  seriesList: readonly Series[],
  { nowMs, region }: FormatContext,
): FreeTimeItem[] {
  const previousTask = previousGroup?.tasks.at(-1);
  const [nextTask] = group.tasks;
  if (!previousTask || !nextTask) return [];
  const range = {
    startMs: Math.max(Date.parse(previousTask.deadlineUtc), nowMs),
    endMs: Date.parse(nextTask.deadlineUtc),
  };
  const label = describeFreeTime(range, seriesList, region.timeZone);
  return label === null ? [] : [{ kind: 'freeTime', label, nextGroupTitle: group.title }];
}

/** Returns the items for open `tasks` in deadline order, with the fold and the free time. */
export function listOpenItems(
  tasks: readonly Task[],
  { seriesList, isOverdueExpanded }: OpenListOptions,
  formatContext: FormatContext,
): TimelineItem[] {
  const groups = groupOpenTasks(tasks, formatContext);
  return groups.flatMap((group, index) => {
    if (group.kind === 'overdue') return listOverdueItems(group, isOverdueExpanded);
    const freeTimeItems: TimelineItem[] = listFreeTimeItems(
      groups[index - 1],
      group,
      seriesList,
      formatContext,
    );
    return freeTimeItems.concat(listGroupItems(group));
  });
}

/** Returns the items for the open `tasks` that match a search. Nothing is folded, and no time is free. */
export function listMatchItems(
  tasks: readonly Task[],
  formatContext: FormatContext,
): GroupedItem[] {
  return groupOpenTasks(tasks, formatContext).flatMap(listGroupItems);
}

/** Returns the items for done `tasks`, latest completion first. */
export function listDoneItems(tasks: readonly Task[], formatContext: FormatContext): GroupedItem[] {
  return groupDoneTasks(tasks, formatContext).flatMap(listGroupItems);
}
