import { useRoute } from 'expo-router';
import { useEffect } from 'react';

import { useTaskCommands } from '@/components/task/use-task-commands';
import { parseRouteParams } from '@/domain/links';

/** Focuses the task that `dueline://focus?taskId=…` names. */
export function useFocusLink(): void {
  const commands = useTaskCommands();
  // Each navigation makes a new `params` object, so the same link works twice in a row.
  const { params } = useRoute();

  useEffect(() => {
    const { taskId } = parseRouteParams('focus', params);
    if (taskId !== undefined) commands.focusLinkedTask(taskId);
  }, [params, commands]);
}
