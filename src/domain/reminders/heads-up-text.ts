/** Words a heads-up. Its most pressing topic is the title, and each other one adds a sentence. */
import type { DayGroup, HeadsUpDay } from './heads-up-days';
import { formatHeadsUpId, type ReminderNotification } from './notification';
import { formatTaskList } from './task-list-text';
import { formatInteger } from '../text/number-format';
import { formatDate, formatDeviceTime, formatTime, getWeekdayName } from '../time/date-format';
import { getWallClock } from '../time/time-zone';
import { addDays, countDaysBetween, getDatePart, getTimePart } from '../time/wall-clock';
import type { Region, Task } from '../types';

interface Topic {
  readonly title: string;
  /** The body's first sentence when this topic is the title. */
  readonly formatDetail: () => string;
  /** The topic as a whole, for when another one is the title. */
  readonly sentence: string;
}

/** `dayText` is "today", "tomorrow" or "on Thursday". */
function createDueTopic(tasks: readonly Task[], dayText: string, region: Region): Topic {
  const title = `${formatInteger(tasks.length)} due ${dayText}`;
  const formatItem = (shortTitle: string, { deadlineUtc }: Task): string =>
    `${shortTitle} at ${formatDeviceTime(deadlineUtc, region)}`;
  return {
    title,
    formatDetail: () => `${formatTaskList(tasks, formatItem)}.`,
    sentence: `${title}.`,
  };
}

function createBusyDayTopic({ dayOffset, tasks }: DayGroup, date: string, region: Region): Topic {
  const dayText = dayOffset === 1 ? 'tomorrow' : `on ${getWeekdayName(addDays(date, dayOffset))}`;
  return createDueTopic(tasks, dayText, region);
}

function createOverdueTopic({ overdueTasks, date }: HeadsUpDay, region: Region): Topic {
  function formatItem(shortTitle: string, { deadlineUtc }: Task): string {
    const wallClock = getWallClock(deadlineUtc, region.timeZone);
    const dayCount = countDaysBetween(getDatePart(wallClock), date);
    if (dayCount === 0) return `${shortTitle} since ${formatTime(getTimePart(wallClock), region)}`;
    if (dayCount === 1) return `${shortTitle} since yesterday`;
    return `${shortTitle} since ${getWeekdayName(getDatePart(wallClock))}`;
  }
  const title = `${formatInteger(overdueTasks.length)} overdue`;
  return {
    title,
    formatDetail: () => `${formatTaskList(overdueTasks, formatItem)}.`,
    sentence:
      overdueTasks.length === 1 ? `${formatTaskList(overdueTasks)} is overdue.` : `${title}.`,
  };
}

function createMilestoneTopic(
  { dayOffset, tasks }: DayGroup,
  { date, fireAtMs }: HeadsUpDay,
  region: Region,
): Topic {
  const listText = formatTaskList(tasks);
  return {
    title: `${dayOffset} days left`,
    formatDetail() {
      const dateText = formatDate(addDays(date, dayOffset), { nowMs: fireAtMs, region });
      return tasks.length === 1
        ? `${listText} is due on ${dateText}.`
        : `${listText} are due on ${dateText}.`;
    },
    sentence: `${dayOffset} days left for ${listText}.`,
  };
}

/** `day` must have content. */
export function buildHeadsUpNotification(day: HeadsUpDay, region: Region): ReminderNotification {
  const [leadingTopic, ...otherTopics] = [
    ...(day.dueTasks.length > 0 ? [createDueTopic(day.dueTasks, 'today', region)] : []),
    ...(day.overdueTasks.length > 0 ? [createOverdueTopic(day, region)] : []),
    ...day.busyDays.map((group) => createBusyDayTopic(group, day.date, region)),
    ...day.milestones.map((group) => createMilestoneTopic(group, day, region)),
  ];
  if (!leadingTopic) throw new RangeError(`day must have content, got none for ${day.date}`);

  return {
    id: formatHeadsUpId(day.date),
    fireAtMs: day.fireAtMs,
    title: leadingTopic.title,
    body: [leadingTopic.formatDetail(), ...otherTopics.map(({ sentence }) => sentence)].join(' '),
    taskId: null,
    deadlineUtc: null,
  };
}
