import { useEffect, useEffectEvent, useState } from 'react';

import type { Task } from '@/domain/types';
import { useAppState, useRuntime } from '@/hooks/use-runtime';
import type { AppState } from '@/store/app-state';
import { selectOpenTask } from '@/store/selectors';

import { showTaskStateNotice } from './task-notices';
import { useOverlays } from '../overlay/overlay-context';

/**
 * Returns the current record of the task that a sheet is about. Once `selectRecord` no longer finds
 * it, the sheet closes with a notice, and its last value is returned while the sheet slides away.
 */
export function useSheetTask(
  taskId: string,
  selectRecord: (state: AppState, taskId: string) => Task | undefined = selectOpenTask,
): Task | undefined {
  const { store } = useRuntime();
  const { closeSheet } = useOverlays();
  const task = useAppState((state) => selectRecord(state, taskId));
  const [lastTask, setLastTask] = useState(task);
  if (task && task !== lastTask) setLastTask(task);

  // A sheet that has itself completed or deleted the task is already closing, and ignores this.
  const closeWithNotice = useEffectEvent(() =>
    closeSheet(() => showTaskStateNotice(store.getState(), taskId)),
  );
  const isMissing = task === undefined;
  useEffect(() => {
    if (isMissing) closeWithNotice();
  }, [isMissing]);

  return task ?? lastTask;
}
