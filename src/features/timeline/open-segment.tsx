import { type ReactElement, useState } from 'react';

import { getBarScaleMs, listScalesMs } from '@/domain/tasks/bar-scale';
import { getRemainingMs } from '@/domain/time/countdown';
import type { Task } from '@/domain/types';

import { AllDoneState, NoMatchesState, NoTasksState } from './empty-states';
import { OpenList, type OpenListProps } from './open-list';
import { Ruler } from './ruler';
import { useHeldValue } from './use-held-value';
import { useStatusToggle } from './use-status-toggle';

interface OpenSegmentProps extends Omit<OpenListProps, 'scaleMs' | 'checkedTaskIds' | 'onToggle'> {
  /** Every open task. A search changes neither the ruler nor the length of a bar. */
  readonly allTasks: readonly Task[];
  readonly hasDoneTasks: boolean;
}

/** The ruler and the list of open tasks, or the reason that there is none. */
export function OpenSegment(props: OpenSegmentProps): ReactElement {
  const { isExitPending, exitingTaskIds, toggleStatus } = useStatusToggle(props.tasks);
  const { tasks, allTasks, seriesList, hasDoneTasks, query, revealedTaskId, displayContext } =
    useHeldValue(props, isExitPending);
  /** When null, the default scale applies. */
  const [zoomScaleMs, setZoomScaleMs] = useState<number | null>(null);

  const furthestTask = allTasks.at(-1);
  if (tasks.length === 0 || !furthestTask) {
    if (query !== '') return <NoMatchesState segment="open" />;
    return hasDoneTasks ? <AllDoneState /> : <NoTasksState />;
  }

  const defaultScaleMs = getBarScaleMs(
    getRemainingMs(furthestTask.deadlineUtc, displayContext.nowMs),
  );
  const scaleMs = Math.min(zoomScaleMs ?? defaultScaleMs, defaultScaleMs);
  const scalesMs = listScalesMs(defaultScaleMs);
  const stepScale = (): void => setZoomScaleMs(scalesMs.find((stepMs) => stepMs < scaleMs) ?? null);

  return (
    <>
      <Ruler
        tasks={allTasks}
        scaleMs={scaleMs}
        formatContext={displayContext}
        onPress={scalesMs.length > 1 ? stepScale : undefined}
      />
      <OpenList
        tasks={tasks}
        seriesList={seriesList}
        query={query}
        revealedTaskId={revealedTaskId}
        displayContext={displayContext}
        scaleMs={scaleMs}
        checkedTaskIds={exitingTaskIds}
        onToggle={toggleStatus}
      />
    </>
  );
}
