import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import type { Task } from '@/domain/types';
import { TAP_BATCH_TIMEOUT_MS } from '@/theme/metrics';

interface TapBatch {
  /** The tasks whose circles have been tapped and whose rows have yet to leave. */
  readonly pendingTasks: ReadonlyMap<string, Task>;
  readonly addTask: (task: Task) => void;
}

/**
 * Collects taps on circles until they pause, then passes the tasks to `onCommit` together. No row
 * moves meanwhile, so a quick second tap cannot land on a task that has slid under the finger.
 */
export function useTapBatch(onCommit: (tasks: readonly Task[]) => void): TapBatch {
  const [pendingTasks, setPendingTasks] = useState<ReadonlyMap<string, Task>>(new Map());

  const batchRef = useRef(new Map<string, Task>());
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const commitBatch = useCallback(() => {
    clearTimeout(timeoutRef.current);
    if (batchRef.current.size === 0) return;
    onCommit([...batchRef.current.values()]);
    batchRef.current.clear();
    setPendingTasks(new Map());
  }, [onCommit]);

  const addTask = useCallback(
    (task: Task) => {
      batchRef.current.set(task.id, task);
      setPendingTasks(new Map(batchRef.current));
      clearTimeout(timeoutRef.current);
      timeoutRef.current = setTimeout(commitBatch, TAP_BATCH_TIMEOUT_MS);
    },
    [commitBatch],
  );

  // Commits early on unmount, and on leaving the foreground, where timers stop.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', commitBatch);
    return () => {
      subscription.remove();
      commitBatch();
    };
  }, [commitBatch]);

  return { pendingTasks, addTask };
}
