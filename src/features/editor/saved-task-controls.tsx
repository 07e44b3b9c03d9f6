/** The parts of the editor that follow the saved record, which a sync can change at any time. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOverlays } from '@/components/overlay/overlay-context';
import { useTaskCommands } from '@/components/task/use-task-commands';
import { Button, ButtonPair } from '@/components/ui/button';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { Notice } from '@/components/ui/notice';
import { getCompletionMargin } from '@/domain/tasks/completion';
import type { Task } from '@/domain/types';
import { useAppState } from '@/hooks/use-runtime';
import { selectTask } from '@/store/selectors';
import { SPACING } from '@/theme/metrics';

import { useEditorState, useEditorStore } from './editor-store';
import type { SaveTask } from './use-save-task';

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

export function SavedTaskButtons({
  taskId,
  saveTask,
}: {
  taskId: string;
  saveTask: SaveTask;
}): ReactElement | null {
  const editorStore = useEditorStore();
  const commands = useTaskCommands();
  const { showDialog } = useOverlays();
  const task = useAppState((state) => selectTask(state, taskId));
  if (!task) return null;

  async function saveAndComplete(): Promise<void> {
    const savedTask = await saveTask();
    if (!savedTask) return;
    playSuccessHaptic();
    commands.completeTasks([savedTask]);
  }

  async function saveAndReopen(): Promise<void> {
    const savedTask = await saveTask();
    if (savedTask) commands.reopenTasks([savedTask]);
  }

  async function confirmDelete(taskToDelete: Task): Promise<void> {
    const result = await showDialog({
      icon: 'delete',
      tone: 'overdue',
      title: 'Delete this deadline?',
      message: `“${taskToDelete.title}” and its reminders will be removed.`,
      cancelLabel: 'Keep',
      confirmLabel: 'Delete',
    });
    if (result !== 'confirm') return;
    editorStore.setState({ isFinished: true });
    commands.deleteTask(taskToDelete);
  }

  return (
    <View style={styles.buttons}>
      <ButtonPair>
        {task.status === 'open' ? (
          <Button label="Mark done" icon="check" variant="secondary" onPress={saveAndComplete} />
        ) : (
          <Button label="Reopen" icon="retry" variant="secondary" onPress={saveAndReopen} />
        )}
        <Button
          label="Delete"
          icon="delete"
          variant="secondaryDestructive"
          onPress={() => confirmDelete(task)}
        />
      </ButtonPair>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginVertical: SPACING.xs },
  buttons: { marginTop: SPACING.lg },
});
