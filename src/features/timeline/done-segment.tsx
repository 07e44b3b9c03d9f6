import { type ReactElement, useState } from 'react';

import { countUnarchivedTasks } from '@/domain/tasks/completion';
import { type GroupedItem, isTaskItem, listDoneItems } from '@/domain/tasks/timeline-items';
import type { FormatContext } from '@/domain/time/date-format';
import type { Task } from '@/domain/types';
import { SCREEN_GUTTER } from '@/theme/metrics';

import { DoneFooter } from './done-footer';
import { DoneTaskRow, type DoneTaskRowProps } from './done-task-row';
import { NoDoneTasksState, NoMatchesState } from './empty-states';
import { GroupHeader } from './group-header';
import { TaskList } from './task-list';
import { useHeldValue } from './use-held-value';
import { useStatusToggle } from './use-status-toggle';

interface DoneSegmentProps {
  /** The done tasks that match `query`, archived ones included, latest completion first. */
  readonly tasks: readonly Task[];
  /** When null, no task is archived. */
  readonly archivePeriodDays: number | null;
  readonly query: string;
  readonly revealedTaskId: string | undefined;
  readonly displayContext: FormatContext;
}

export function DoneSegment(props: DoneSegmentProps): ReactElement {
  const { isExitPending, exitingTaskIds, toggleStatus } = useStatusToggle(props.tasks);
  const { tasks, archivePeriodDays, query, revealedTaskId, displayContext } = useHeldValue(
    props,
    isExitPending,
  );
  const [isArchiveShown, setIsArchiveShown] = useState(false);
  const unarchivedCount = countUnarchivedTasks(tasks, archivePeriodDays, displayContext.nowMs);

  if (revealedTaskId !== undefined && !isArchiveShown) {
    if (tasks.findIndex(({ id }) => id === revealedTaskId) >= unarchivedCount)
      setIsArchiveShown(true);
  }

  if (tasks.length === 0)
    return query === '' ? <NoDoneTasksState /> : <NoMatchesState segment="done" />;

  const items = listDoneItems(
    isArchiveShown ? tasks : tasks.slice(0, unarchivedCount),
    displayContext,
  );

  function renderItem(item: GroupedItem, index: number): ReactElement {
    if (!isTaskItem(item))
      return <GroupHeader title={item.title} subtitle={item.subtitle} cardLeft={SCREEN_GUTTER} />;
    return (
      <DoneTaskItem
        task={item}
        displayContext={displayContext}
        previousItem={items[index - 1]}
        followingItem={items[index + 1]}
        isReopening={exitingTaskIds.includes(item.id)}
        isHighlighted={item.id === revealedTaskId}
        onToggle={toggleStatus}
      />
    );
  }

  const footer = query === '' && (
    <DoneFooter
      archivePeriodDays={archivePeriodDays}
      archivedCount={tasks.length - unarchivedCount}
      isArchiveShown={isArchiveShown}
      onArchiveShownChange={setIsArchiveShown}
    />
  );
  return (
    <TaskList
      items={items}
      renderItem={renderItem}
      query={query}
      revealedTaskId={revealedTaskId}
      footer={footer}
    />
  );
}

interface DoneTaskItemProps extends Omit<DoneTaskRowProps, 'isFirst' | 'isLast'> {
  readonly previousItem: GroupedItem | undefined;
  readonly followingItem: GroupedItem | undefined;
}

/** Positions a row among its neighbours, so that an edit of one of them does not render the row. */
function DoneTaskItem({
  task,
  displayContext,
  previousItem,
  followingItem,
  isReopening,
  isHighlighted,
  onToggle,
}: DoneTaskItemProps): ReactElement {
  return (
    <DoneTaskRow
      task={task}
      displayContext={displayContext}
      isFirst={!isTaskItem(previousItem)}
      isLast={!isTaskItem(followingItem)}
      isReopening={isReopening}
      isHighlighted={isHighlighted}
      onToggle={onToggle}
    />
  );
}
