import type { ReactElement } from 'react';

import { findBusiestDay, MIN_MARKED_TASK_COUNT, type TaskGroup } from '@/domain/tasks/task-groups';
import { formatInteger } from '@/domain/text/number-format';
import { getRemainingMs, getUrgency } from '@/domain/time/countdown';
import { type FormatContext, formatDayAndMonth } from '@/domain/time/date-format';

import { Badge } from './badge';
import { GroupHeader } from './group-header';
import { CARD_LEFT } from './timeline-layout';

interface OpenGroupHeaderProps {
  readonly group: TaskGroup;
  readonly formatContext: FormatContext;
}

/** Marks a crowded day, or a month's most crowded one, with its count of deadlines. */
export function OpenGroupHeader({ group, formatContext }: OpenGroupHeaderProps): ReactElement {
  const { nowMs, region } = formatContext;
  const busiestDay = group.kind === 'month' ? findBusiestDay(group.tasks, region.timeZone) : null;
  const { tasks } = busiestDay ?? group;
  const [firstTask] = tasks;

  function formatBadge(): string {
    const count = formatInteger(tasks.length);
    if (busiestDay) return `${count} due on ${formatDayAndMonth(busiestDay.date, region)}`;
    return group.kind === 'overdue' ? `${count} overdue` : `${count} due`;
  }

  return (
    <GroupHeader title={group.title} subtitle={group.subtitle} cardLeft={CARD_LEFT}>
      {firstTask && tasks.length >= MIN_MARKED_TASK_COUNT && (
        <Badge
          label={formatBadge()}
          tone={getUrgency(getRemainingMs(firstTask.deadlineUtc, nowMs))}
        />
      )}
    </GroupHeader>
  );
}
