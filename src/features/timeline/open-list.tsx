import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Series } from '@/domain/repeat/series';
import type { DisplayContext } from '@/domain/tasks/deadline-format';
import { countOverdueTasks } from '@/domain/tasks/task-order';
import {
  countFoldedTasks,
  isTaskItem,
  listMatchItems,
  listOpenItems,
  type TimelineItem,
} from '@/domain/tasks/timeline-items';
import type { Task } from '@/domain/types';
import { useAppState } from '@/hooks/use-runtime';
import { selectPresets } from '@/store/selectors';
import { SPACING } from '@/theme/metrics';

import { Axis, FreeTimeRow } from './axis';
import { FoldRow } from './fold-row';
import { GestureHint } from './gesture-hint';
import { ListEnd } from './list-end';
import { OpenGroupHeader } from './open-group-header';
import { OpenTaskRow } from './open-task-row';
import { TaskList } from './task-list';
import { useBarWidth } from './timeline-layout';

export interface OpenListProps {
  /** The open tasks that match `query`, in deadline order. */
  readonly tasks: readonly Task[];
  readonly seriesList: readonly Series[];
  readonly query: string;
  readonly revealedTaskId: string | undefined;
  readonly displayContext: DisplayContext;
  readonly scaleMs: number;
  readonly checkedTaskIds: readonly string[];
  readonly onToggle: (taskId: string) => void;
}

export function OpenList(props: OpenListProps): ReactElement {
  const { tasks, seriesList, query, revealedTaskId, displayContext } = props;
  const [isOverdueExpanded, setIsOverdueExpanded] = useState(false);
  const isSearching = query !== '';
  const overdueCount = countOverdueTasks(tasks, displayContext.nowMs);
  const nextTask = isSearching ? undefined : tasks[overdueCount];

  if (revealedTaskId !== undefined && !isOverdueExpanded) {
    const foldedTasks = tasks.slice(0, countFoldedTasks(overdueCount));
    if (foldedTasks.some(({ id }) => id === revealedTaskId)) setIsOverdueExpanded(true);
  }

  const items: readonly TimelineItem[] = isSearching
    ? listMatchItems(tasks, displayContext)
    : listOpenItems(tasks, { seriesList, isOverdueExpanded }, displayContext);

  function renderItem(item: TimelineItem, index: number): ReactElement {
    if (isTaskItem(item))
      return (
        <OpenTaskItem
          {...props}
          task={item}
          nextTask={nextTask}
          previousItem={items[index - 1]}
          followingItem={items[index + 1]}
        />
      );
    if (item.kind === 'freeTime') return <FreeTimeRow label={item.label} />;
    if (item.kind !== 'fold')
      return <OpenGroupHeader group={item} formatContext={displayContext} />;
    return (
      <FoldRow
        olderTaskCount={item.olderTaskCount}
        isExpanded={isOverdueExpanded}
        onExpandedChange={setIsOverdueExpanded}
      />
    );
  }

  return (
    <View style={styles.list}>
      <Axis />
      <TaskList
        items={items}
        renderItem={renderItem}
        query={query}
        revealedTaskId={revealedTaskId}
        footer={
          !isSearching && (
            <ListEnd
              lastDeadlineUtc={nextTask && tasks.at(-1)?.deadlineUtc}
              seriesList={seriesList}
            />
          )
        }
      />
    </View>
  );
}

interface OpenTaskItemProps extends OpenListProps {
  readonly task: Task;
  readonly nextTask: Task | undefined;
  readonly previousItem: TimelineItem | undefined;
  readonly followingItem: TimelineItem | undefined;
}

/** Positions a row among its neighbours. The next deadline has a card of its own. */
function OpenTaskItem({
  task,
  nextTask,
  previousItem,
  followingItem,
  revealedTaskId,
  displayContext,
  scaleMs,
  checkedTaskIds,
  onToggle,
}: OpenTaskItemProps): ReactElement {
  const barWidth = useBarWidth();
  const isHintDismissed = useAppState((state) => state.settings.isGestureHintDismissed);
  const hasDefaultReminders = useAppState((state) =>
    selectPresets(state).some(({ isDefault }) => isDefault),
  );
  const isNext = task === nextTask;
  const isAfterRow = isTaskItem(previousItem)
    ? previousItem !== nextTask
    : previousItem?.kind === 'fold';
  const isBeforeTask = isTaskItem(followingItem);

  return (
    <>
      <OpenTaskRow
        task={task}
        displayContext={displayContext}
        scaleMs={scaleMs}
        barWidth={barWidth}
        hasDefaultReminders={hasDefaultReminders}
        isFirst={!isAfterRow}
        isLast={isNext || !isBeforeTask}
        isNext={isNext}
        isChecked={checkedTaskIds.includes(task.id)}
        isHighlighted={task.id === revealedTaskId}
        onToggle={onToggle}
      />
      {isNext && !isHintDismissed && <GestureHint />}
      {isNext && isBeforeTask && <View style={styles.nextCardGap} />}
    </>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, nextCardGap: { height: SPACING.sm } });
