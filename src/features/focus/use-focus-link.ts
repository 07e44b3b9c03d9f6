import { useRoute } from 'expo-router';
import type { RouteProp } from 'expo-router/react-navigation';
import { useEffect } from 'react';

import { showToast } from '@/components/overlay/show-toast';
import { useRuntime } from '@/hooks/use-runtime';
import { selectTask } from '@/store/selectors';

type FocusRoute = RouteProp<{ focus: { taskId?: string } | undefined }>;

/** Focuses the task that `dueline://focus?taskId=…` names. */
export function useFocusLink(): void {
  const { store } = useRuntime();
  // Each navigation makes a new `params` object, so the same link works twice in a row.
  const { params } = useRoute<FocusRoute>();

  useEffect(() => {
    if (params?.taskId === undefined) return;
    const task = selectTask(store.getState(), params.taskId);
    if (task?.status === 'open') {
      store.actions.focusTask(task.id);
    } else {
      store.actions.clearFocus();
      showToast(
        task
          ? { title: 'That task is already done', message: task.title }
          : { title: 'That task is no longer here' },
      );
    }
  }, [params, store]);
}
