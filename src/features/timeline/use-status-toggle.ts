import { useEffect, useState } from 'react';

import { useTaskCommands } from '@/components/task/use-task-commands';
import { playSuccessHaptic } from '@/components/ui/haptics';
import type { Task } from '@/domain/types';
import { useRuntime } from '@/hooks/use-runtime';
import { selectOpenTask } from '@/store/selectors';
import { TAP_BATCH_TIMEOUT_MS } from '@/theme/metrics';

interface StatusToggle {
  /** While true, the list holds its rows in place, so that no task slides under the next tap. */
  readonly isExitPending: boolean;
  /** The tapped tasks that are no longer in `segmentTasks`. */
  readonly exitingTaskIds: readonly string[];
  /** Completes an open task, or reopens a done one, at once. */
  readonly toggleStatus: (taskId: string) => void;
}

/** Handles the circles of the list that shows `segmentTasks`. */
export function useStatusToggle(segmentTasks: readonly Task[]): StatusToggle {
  const { store } = useRuntime();
  const commands = useTaskCommands();
  const [tappedTaskIds, setTappedTaskIds] = useState<readonly string[]>([]);

  useEffect(() => {
    if (tappedTaskIds.length === 0) return;
    const timeoutId = setTimeout(() => setTappedTaskIds([]), TAP_BATCH_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [tappedTaskIds]);

  function toggleStatus(taskId: string): void {
    setTappedTaskIds((taskIds) => [...taskIds, taskId]);
    if (selectOpenTask(store.getState(), taskId)) {
      playSuccessHaptic();
      commands.completeTask(taskId);
    } else {
      commands.reopenTask(taskId);
    }
  }

  return {
    isExitPending: tappedTaskIds.length > 0,
    exitingTaskIds: tappedTaskIds.filter((taskId) => !segmentTasks.some(({ id }) => id === taskId)),
    toggleStatus,
  };
}
