/** The parts of the editor that follow the saved record, which a sync can change at any time. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTaskCommands } from '@/components/task/use-task-commands';
import { Button, ButtonPair } from '@/components/ui/button';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { Notice } from '@/components/ui/notice';
import { getCompletionMargin } from '@/domain/tasks/completion';
import { useAppState } from '@/hooks/use-runtime';
import { selectTask } from '@/store/selectors';
import { SPACING } from '@/theme/metrics';

import { useEditorState } from './editor-store';
import { useDeleteTask } from './use-delete-task';
import { useSaveTask } from './use-save-task';

export function SavedTaskNotice({ taskId }: { taskId: string }): ReactElement | null {
  const task = useAppState((state) => selectTask(state, taskId));
  const isFinished = useEditorState((state) => state.isFinished);
  if (isFinished || task?.status === 'open') return null;

  if (!task) {
    return (
      <Notice
        icon="delete"
        message="This deadline was deleted on another device. Save to keep it."
        style={styles.notice}
      />
    );
  }
  const { isLate, description } = getCompletionMargin(task);
  return (
    <Notice
      icon="done"
      tone={isLate ? 'overdue' : 'calm'}
      message={`Done, ${description}.`}
      style={styles.notice}
    />
  );
}

export function SavedTaskButtons({ taskId }: { taskId: string }): ReactElement | null {
  const commands = useTaskCommands();
  const saveTask = useSaveTask();
  const deleteTask = useDeleteTask();
  const task = useAppState((state) => selectTask(state, taskId));
  if (!task) return null;

  function completeTask(savedTaskId: string): void {
    playSuccessHaptic();
    commands.completeTask(savedTaskId);
  }

  return (
    <View style={styles.buttons}>
      <ButtonPair>
        {task.status === 'open' ? (
          <Button
            label="Mark done"
            icon="check"
            variant="secondary"
            onPress={() => saveTask(completeTask)}
          />
        ) : (
          <Button
            label="Reopen"
            icon="retry"
            variant="secondary"
            onPress={() => saveTask(commands.reopenTask)}
          />
        )}
        <Button
          label="Delete"
          icon="delete"
          variant="secondaryDestructive"
          onPress={() => deleteTask(task)}
        />
      </ButtonPair>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginVertical: SPACING.xs },
  buttons: { marginTop: SPACING.lg },
});
