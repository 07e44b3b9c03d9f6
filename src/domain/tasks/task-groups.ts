/** Splits sorted tasks into groups by binary search, so the cost follows the count of groups. */
import { countDueBefore, countOverdueTasks, getCompletionUtc } from './task-order';
import { findPartitionIndex } from '../binary-search';
import {
  type FormatContext,
  formatDate,
  formatDayAndMonth,
  getMonthName,
  getToday,
  getWeekdayName,
} from '../time/date-format';
import { getDayStartUtc, getZonedDate } from '../time/time-zone';
import { addDays, countDaysBetween, getMonthStart, getYear } from '../time/wall-clock';
import type { Task } from '../types';

/** Today, tomorrow and the next five days each have a group of their own. */
const DAY_GROUP_COUNT = 7;
/** A day with at least this many deadlines is marked. */
export const MIN_MARKED_TASK_COUNT = 3;

interface GroupHeading {
  readonly kind: 'overdue' | 'day' | 'month';
  /** Unique within a list. */
  readonly title: string;
  /** The date of a day, shown after its title. */
  readonly subtitle?: string;
}

export interface TaskGroup extends GroupHeading {
  readonly tasks: readonly Task[];
}

interface DayTasks {
  readonly date: string;
  readonly tasks: readonly Task[];
}

/** `getBounds` returns a group's heading, and the index after its last task. */
function splitTasks<Heading>(
  tasks: readonly Task[],
  getBounds: (firstTask: Task, startIndex: number) => [heading: Heading, endIndex: number],
): (Heading & { tasks: Task[] })[] {
  const groups = [];
  let startIndex = 0;
  for (let firstTask = tasks[0]; firstTask; firstTask = tasks[startIndex]) {
    const [heading, boundaryIndex] = getBounds(firstTask, startIndex);
    // Where clocks go back across midnight, a task can follow the end of its own date.
    const endIndex = Math.max(boundaryIndex, startIndex + 1);
    groups.push({ ...heading, tasks: tasks.slice(startIndex, endIndex) });
    startIndex = endIndex;
  }
  return groups;
}

function formatMonthTitle(date: string, today: string, currentMonthPrefix: string): string {
  const monthName = getMonthName(date);
  if (getMonthStart(date) === getMonthStart(today)) return `${currentMonthPrefix} ${monthName}`;
  return getYear(date) === getYear(today) ? monthName : `${monthName} ${getYear(date)}`;
}

function getDeadlineDate(task: Task, timeZone: string): string {
  return getZonedDate(Date.parse(task.deadlineUtc), timeZone);
}

/** Groups tasks in deadline order: Overdue, Today, Tomorrow, the next five days, then by month. */
export function groupOpenTasks(tasks: readonly Task[], formatContext: FormatContext): TaskGroup[] {
  const { nowMs, region } = formatContext;
  const today = getToday(formatContext);
  const overdueCount = countOverdueTasks(tasks, nowMs);
  const countBeforeDate = (date: string): number =>
    countDueBefore(tasks, getDayStartUtc(date, region.timeZone));

  return splitTasks<GroupHeading>(tasks, (firstTask, startIndex) => {
    if (startIndex < overdueCount) return [{ kind: 'overdue', title: 'Overdue' }, overdueCount];

    const date = getDeadlineDate(firstTask, region.timeZone);
    const dayOffset = countDaysBetween(today, date);
    if (dayOffset >= DAY_GROUP_COUNT) {
      const title = formatMonthTitle(date, today, 'Later in');
      return [{ kind: 'month', title }, countBeforeDate(getMonthStart(date, 1))];
    }
    const relativeName = ['Today', 'Tomorrow'][dayOffset];
    const title = relativeName ?? getWeekdayName(date);
    const subtitle = relativeName
      ? formatDate(date, formatContext)
      : formatDayAndMonth(date, region);
    return [{ kind: 'day', title, subtitle }, countBeforeDate(addDays(date, 1))];
  });
}

/** Groups tasks, latest completion first: Today, Yesterday, then by month. */
export function groupDoneTasks(tasks: readonly Task[], formatContext: FormatContext): TaskGroup[] {
  const { timeZone } = formatContext.region;
  const today = getToday(formatContext);
  const yesterday = addDays(today, -1);

  function countSinceDate(date: string): number {
    const startUtc = getDayStartUtc(date, timeZone);
    return findPartitionIndex(tasks, (task) => getCompletionUtc(task) >= startUtc);
  }

  return splitTasks<GroupHeading>(tasks, (firstTask) => {
    const date = getZonedDate(Date.parse(getCompletionUtc(firstTask)), timeZone);
    if (date < yesterday) {
      const title = formatMonthTitle(date, today, 'Earlier in');
      return [{ kind: 'month', title }, countSinceDate(getMonthStart(date))];
    }
    const [title, groupDate] = date === yesterday ? ['Yesterday', yesterday] : ['Today', today];
    const subtitle = formatDate(groupDate, formatContext);
    return [{ kind: 'day', title, subtitle }, countSinceDate(groupDate)];
  });
}

/** Returns the earliest of the days with the most deadlines, or null when `tasks` is empty. */
export function findBusiestDay(tasks: readonly Task[], timeZone: string): DayTasks | null {
  const days = splitTasks(tasks, (firstTask) => {
    const date = getDeadlineDate(firstTask, timeZone);
    return [{ date }, countDueBefore(tasks, getDayStartUtc(addDays(date, 1), timeZone))];
  });
  return days.sort((left, right) => right.tasks.length - left.tasks.length)[0] ?? null;
}
