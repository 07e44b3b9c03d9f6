import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionSheet } from '@/components/overlay/action-sheet';
import { useOverlays } from '@/components/overlay/overlay-context';
import { useTaskCommands } from '@/components/task/use-task-commands';
import { Button } from '@/components/ui/button';
import { getRepeatSchedule } from '@/domain/repeat/repeat-rule';
import type { Task } from '@/domain/types';
import { SPACING } from '@/theme/metrics';

import { useEditorStore } from './editor-store';

/** Returns a function that asks how to delete `task`, does so and closes the editor. */
export function useDeleteTask(): (task: Task) => Promise<void> {
  const editorStore = useEditorStore();
  const commands = useTaskCommands();
  const { showDialog, openSheet, closeSheet } = useOverlays();

  return async (task) => {
    function finishEditing(runCommand: (taskId: string) => void): void {
      editorStore.setState({ isFinished: true });
      runCommand(task.id);
    }

    if (task.status === 'open' && getRepeatSchedule(task)) {
      openSheet({
        label: 'Delete a repeating deadline',
        content: (
          <SkipOrStopSheet
            onSkip={() => finishEditing(commands.skipOccurrence)}
            onStop={() => finishEditing(commands.stopRepeating)}
            onCancel={() => closeSheet()}
          />
        ),
      });
      return;
    }

    const result = await showDialog({
      icon: 'delete',
      tone: 'overdue',
      title: 'Delete this deadline?',
      message: `“${task.title}” and its reminders will be removed.`,
      cancelLabel: 'Keep',
      confirmLabel: 'Delete',
    });
    if (result === 'confirm') finishEditing(commands.deleteTask);
  };
}

interface SkipOrStopSheetProps {
  readonly onSkip: () => void;
  readonly onStop: () => void;
  readonly onCancel: () => void;
}

function SkipOrStopSheet({ onSkip, onStop, onCancel }: SkipOrStopSheetProps): ReactElement {
  return (
    <ActionSheet
      title="This deadline repeats"
      actions={[
        {
          icon: 'postpone',
          title: 'Skip this one',
          subtitle: 'Deletes it and keeps the later ones',
          onSelect: onSkip,
        },
        {
          icon: 'delete',
          title: 'Stop repeating',
          subtitle: 'Deletes it and ends the repeat',
          onSelect: onStop,
        },
      ]}
    >
      <Button label="Keep it" variant="secondary" onPress={onCancel} style={styles.cancelButton} />
    </ActionSheet>
  );
}

const styles = StyleSheet.create({ cancelButton: { marginTop: SPACING.md } });
