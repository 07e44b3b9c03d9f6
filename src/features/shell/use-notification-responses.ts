import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useTaskCommands } from '@/components/task/use-task-commands';
import { openFocus } from '@/hooks/navigation';
import { useRuntime } from '@/hooks/use-runtime';
import { selectTask } from '@/store/selectors';

/** Opens Focus after a tap on a notification, and offers Undo after one of its actions. */
export function useNotificationResponses(): void {
  const { reminders, store } = useRuntime();
  const commands = useTaskCommands();
  const openedTaskId = useStore(reminders.statusStore, (status) => status.openedTaskId);
  const actionResult = useStore(reminders.statusStore, (status) => status.actionResult);

  useEffect(() => {
    if (openedTaskId === null) return;
    reminders.clearOpenedTask();
    openFocus(openedTaskId);
  }, [openedTaskId, reminders]);

  useEffect(() => {
    if (actionResult === null) return;
    reminders.clearActionResult();
    const task = selectTask(store.getState(), actionResult.taskId);
    if (!task) return;
    if (actionResult.type === 'completed') commands.showCompletedToast([task]);
    else commands.showMovedToast(task, actionResult.previousDeadlineUtc, 'Postponed 1 hour');
  }, [actionResult, commands, reminders, store]);
}
