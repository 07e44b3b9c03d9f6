/** Finds the days on which the morning heads-up has something to say. */
import { sliceByDeadline } from './sorted-tasks';
import { memoizeByKey } from '../memoize';
import { countDueBefore } from '../tasks/task-order';
import { getRemainingMs } from '../time/countdown';
import { type FormatContext, getToday } from '../time/date-format';
import { DAY_MS } from '../time/instant';
import { getDayStartUtc, getZonedDate, resolveWallClock } from '../time/time-zone';
import { addDays, countDaysBetween, joinWallClock } from '../time/wall-clock';
import type { Task } from '../types';

const OVERDUE_MORNING_COUNT = 3;
const BUSY_DAY_OFFSETS = [1, 2, 3];
const MIN_BUSY_DAY_TASK_COUNT = 3;
const MILESTONE_DAY_OFFSETS = [3, 7, 14, 30];
const MAX_DAY_OFFSET = Math.max(...MILESTONE_DAY_OFFSETS);

/** Tasks that are due `dayOffset` days after a heads-up. */
export interface DayGroup {
  readonly dayOffset: number;
  readonly tasks: readonly Task[];
}

export interface HeadsUpDay {
  readonly date: string;
  readonly fireAtMs: number;
  readonly dueTasks: readonly Task[];
  readonly overdueTasks: readonly Task[];
  readonly busyDays: readonly DayGroup[];
  readonly milestones: readonly DayGroup[];
}

/** Days in the device's zone. Index 0 is today. */
interface Calendar {
  getDayDate(dayIndex: number): string;
  getDayIndex(instantUtc: string): number;
  getStartUtc(dayIndex: number): string;
  getHeadsUpUtc(dayIndex: number): string;
}

function createCalendar(headsUpTime: string, formatContext: FormatContext): Calendar {
  const { timeZone } = formatContext.region;
  const today = getToday(formatContext);
  const getDayDate = (dayIndex: number): string => addDays(today, dayIndex);
  return {
    getDayDate,
    getDayIndex: (instantUtc) =>
      countDaysBetween(today, getZonedDate(Date.parse(instantUtc), timeZone)),
    getStartUtc: memoizeByKey((dayIndex) => getDayStartUtc(getDayDate(dayIndex), timeZone)),
    getHeadsUpUtc: memoizeByKey(
      (dayIndex) =>
        resolveWallClock(joinWallClock(getDayDate(dayIndex), headsUpTime), timeZone).deadlineUtc,
    ),
  };
}

function hasReminder(task: Task): boolean {
  return task.reminders.length > 0;
}

function findNextRemindedTask(tasks: readonly Task[], earliestUtc: string): Task | undefined {
  return tasks.slice(countDueBefore(tasks, earliestUtc)).find(hasReminder);
}

function wasAddedDaysAhead({ deadlineUtc, createdAt }: Task, dayCount: number): boolean {
  return getRemainingMs(deadlineUtc, Date.parse(createdAt)) >= dayCount * DAY_MS;
}

function buildDay(tasks: readonly Task[], calendar: Calendar, dayIndex: number): HeadsUpDay {
  const { getStartUtc, getHeadsUpUtc } = calendar;
  const fireAtUtc = getHeadsUpUtc(dayIndex);
  const listTasksDue = (startUtc: string, endUtc: string): Task[] =>
    sliceByDeadline(tasks, startUtc, endUtc).filter(hasReminder);
  const listTasksDueIn = (dayOffset: number): Task[] =>
    listTasksDue(getStartUtc(dayIndex + dayOffset), getStartUtc(dayIndex + dayOffset + 1));

  return {
    date: calendar.getDayDate(dayIndex),
    fireAtMs: Date.parse(fireAtUtc),
    dueTasks: listTasksDue(fireAtUtc, getStartUtc(dayIndex + 1)),
    overdueTasks: listTasksDue(getHeadsUpUtc(dayIndex - OVERDUE_MORNING_COUNT), fireAtUtc),
    busyDays: BUSY_DAY_OFFSETS.map((dayOffset) => ({
      dayOffset,
      tasks: listTasksDueIn(dayOffset),
    })).filter((group) => group.tasks.length >= MIN_BUSY_DAY_TASK_COUNT),
    milestones: MILESTONE_DAY_OFFSETS.map((dayOffset) => ({
      dayOffset,
      tasks: listTasksDueIn(dayOffset).filter((task) => wasAddedDaysAhead(task, 2 * dayOffset)),
    })).filter((group) => group.tasks.length > 0),
  };
}

function hasTopics({ dueTasks, overdueTasks, busyDays, milestones }: HeadsUpDay): boolean {
  return [dueTasks, overdueTasks, busyDays, milestones].some((items) => items.length > 0);
}

/** Returns the next `maxCount` days that have content. `tasks` must be in deadline order. */
export function listHeadsUpDays(
  tasks: readonly Task[],
  { headsUpTime, maxCount }: { readonly headsUpTime: string; readonly maxCount: number },
  formatContext: FormatContext,
): HeadsUpDay[] {
  const calendar = createCalendar(headsUpTime, formatContext);
  const days: HeadsUpDay[] = [];

  let dayIndex = Date.parse(calendar.getHeadsUpUtc(0)) > formatContext.nowMs ? 0 : 1;
  while (days.length < maxCount) {
    const earliestUtc = calendar.getHeadsUpUtc(dayIndex - OVERDUE_MORNING_COUNT);
    const nextTask = findNextRemindedTask(tasks, earliestUtc);
    if (!nextTask) break;
    // The next task may be years away, and no day before its first milestone has content.
    dayIndex = Math.max(dayIndex, calendar.getDayIndex(nextTask.deadlineUtc) - MAX_DAY_OFFSET);
    const day = buildDay(tasks, calendar, dayIndex);
    if (hasTopics(day)) days.push(day);
    dayIndex += 1;
  }
  return days;
}
