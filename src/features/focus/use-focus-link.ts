import { useNavigation, useRoute } from 'expo-router';
import type { NavigationProp, RouteProp } from 'expo-router/react-navigation';
import { useEffect } from 'react';

import { showToast } from '@/components/overlay/show-toast';
import { useRuntime } from '@/hooks/use-runtime';
import { selectTask } from '@/store/selectors';

type FocusRoutes = { focus: { taskId?: string } | undefined };

/** Focuses the task that `dueline://focus?taskId=…` names. */
export function useFocusLink(): void {
  const { store } = useRuntime();
  const navigation = useNavigation<NavigationProp<FocusRoutes, 'focus'>>();
  const taskId = useRoute<RouteProp<FocusRoutes, 'focus'>>().params?.taskId;

  useEffect(() => {
    if (taskId === undefined) return;
    // Clearing the parameter lets the same link work again.
    navigation.setParams({ taskId: undefined });

    const task = selectTask(store.getState(), taskId);
    if (task?.status === 'open') {
      store.actions.focusTask(taskId);
    } else {
      store.actions.clearFocus();
      showToast(
        task
          ? { title: 'That task is already done', message: task.title }
          : { title: 'That task is no longer here' },
      );
    }
  }, [taskId, navigation, store]);
}
