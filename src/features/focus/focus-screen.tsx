import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { orderByNearest } from '@/domain/tasks/task-order';
import { openEditor } from '@/hooks/navigation';
import { useDisplayContext } from '@/hooks/use-display-context';
import { useAppState } from '@/hooks/use-runtime';
import { selectOpenTask, selectOpenTasks } from '@/store/selectors';

import { FocusTask } from './focus-task';
import { useFocusLink } from './use-focus-link';

export function FocusScreen(): ReactElement {
  useFocusLink();
  const displayContext = useDisplayContext();
  const focusedTaskId = useAppState((state) => state.focus.taskId);
  const task = useAppState(
    (state) =>
      selectOpenTask(state, focusedTaskId) ??
      orderByNearest(selectOpenTasks(state), displayContext.nowMs)[0],
  );

  return (
    <Screen>
      {task ? (
        <FocusTask
          key={task.id}
          task={task}
          isSuggestedTask={focusedTaskId === null}
          displayContext={displayContext}
        />
      ) : (
        <EmptyState
          icon="focus"
          title="Nothing to focus on"
          message="Add a deadline, then come here to work on it and nothing else."
        >
          <Button label="Add a deadline" icon="add" onPress={openEditor} />
        </EmptyState>
      )}
    </Screen>
  );
}
