import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useOverlays } from '@/components/overlay/overlay-context';
import { SheetHeader, SheetScrollView } from '@/components/overlay/sheet-content';
import { useTaskCommands } from '@/components/task/use-task-commands';
import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { ActionRow } from '@/components/ui/list-row';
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
            onSkip={() => closeSheet(() => finishEditing(commands.skipOccurrence))}
            onStop={() => closeSheet(() => finishEditing(commands.stopRepeating))}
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
    <SheetScrollView>
      <SheetHeader title="This deadline repeats" />
      <Card>
        <ActionRow
          icon="postpone"
          title="Skip this one"
          subtitle="Deletes it and keeps the later ones"
          onPress={onSkip}
        />
        <Divider />
        <ActionRow
          icon="delete"
          title="Stop repeating"
          subtitle="Deletes it and ends the repeat"
          onPress={onStop}
        />
      </Card>
      <Button label="Keep it" variant="secondary" onPress={onCancel} style={styles.cancelButton} />
    </SheetScrollView>
  );
}

const styles = StyleSheet.create({ cancelButton: { marginTop: SPACING.md } });
