import type { ListRenderItem } from '@shopify/flash-list';
import { memo, type ReactElement, useCallback, useMemo } from 'react';
import { View } from 'react-native';

import { useTaskCommands } from '@/components/task/use-task-commands';
import { SectionHeader } from '@/components/ui/section-header';
import { getBarScaleMs } from '@/domain/tasks/bar-scale';
import type { DisplayContext } from '@/domain/tasks/deadline-format';
import { type GroupedItem, groupOpenTasks, isGroupLabel } from '@/domain/tasks/task-groups';
import { getRemainingMs } from '@/domain/time/countdown';
import type { Task } from '@/domain/types';
import { useAppState } from '@/hooks/use-runtime';
import { createStylesHook } from '@/hooks/use-theme';
import { selectOpenTasks } from '@/store/selectors';
import { SPACING } from '@/theme/metrics';

import { GestureHint } from './gesture-hint';
import { NowMarker } from './now-marker';
import { OpenTaskRow } from './open-task-row';
import { TaskList } from './task-list';
import { AXIS_CENTER_X, AXIS_WIDTH, CARD_LEFT, useBarWidth } from './timeline-layout';
import { useTapBatch } from './use-tap-batch';

interface OpenListProps {
  /** The open tasks that match `query`, in deadline order. */
  readonly tasks: readonly Task[];
  readonly query: string;
  readonly displayContext: DisplayContext;
}

export const OpenList = memo(function OpenList({
  tasks,
  query,
  displayContext,
}: OpenListProps): ReactElement {
  const styles = useStyles();
  const { pendingTasks, addTask } = useTapBatch(useTaskCommands().completeTasks);
  const barWidth = useBarWidth();
  // The scale covers every open task, so a search does not change the length of a bar.
  const scaleMs = useAppState((state) => {
    const furthestTask = selectOpenTasks(state).at(-1);
    return getBarScaleMs(
      furthestTask ? getRemainingMs(furthestTask.deadlineUtc, displayContext.nowMs) : 0,
    );
  });
  const isHintDismissed = useAppState((state) => state.settings.isGestureHintDismissed);
  const hintTaskId = isHintDismissed || query !== '' ? undefined : tasks[0]?.id;
  const items = useMemo(() => groupOpenTasks(tasks, displayContext), [tasks, displayContext]);

  const renderItem = useCallback<ListRenderItem<GroupedItem>>(
    ({ item }) =>
      isGroupLabel(item) ? (
        <SectionHeader title={item} style={styles.groupHeader} />
      ) : (
        <>
          <OpenTaskRow
            task={item}
            displayContext={displayContext}
            scaleMs={scaleMs}
            barWidth={barWidth}
            isCompleting={pendingTasks.has(item.id)}
            onComplete={addTask}
          />
          {item.id === hintTaskId && <GestureHint />}
        </>
      ),
    [styles, displayContext, scaleMs, barWidth, hintTaskId, pendingTasks, addTask],
  );

  return (
    <>
      <NowMarker scaleMs={scaleMs} barWidth={barWidth} />
      <View style={styles.list}>
        <View style={styles.axis} />
        <TaskList items={items} renderItem={renderItem} query={query} />
      </View>
    </>
  );
});

const useStyles = createStylesHook((colors) => ({
  list: { flex: 1 },
  axis: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: AXIS_CENTER_X - AXIS_WIDTH / 2,
    width: AXIS_WIDTH,
    backgroundColor: colors.border,
  },
  groupHeader: { marginLeft: CARD_LEFT - 2, paddingTop: SPACING.sm, paddingBottom: 6 },
}));
