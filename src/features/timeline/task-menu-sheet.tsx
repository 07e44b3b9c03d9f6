import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type SheetOptions, useOverlays } from '@/components/overlay/overlay-context';
import { SheetScrollView } from '@/components/overlay/sheet-content';
import { createShiftSheet } from '@/components/task/shift-sheet';
import { TaskSummary } from '@/components/task/task-summary';
import { useShareTask } from '@/components/task/use-share-task';
import { useSheetTask } from '@/components/task/use-sheet-task';
import { useTaskCommands } from '@/components/task/use-task-commands';
import { Card, Divider } from '@/components/ui/card';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { ActionRow } from '@/components/ui/list-row';
import { openEditor, openFocus } from '@/hooks/navigation';
import { SPACING } from '@/theme/metrics';

export function createTaskMenuSheet(taskId: string): SheetOptions {
  return { label: 'Task actions', content: <TaskMenuSheet taskId={taskId} /> };
}

function TaskMenuSheet({ taskId }: { taskId: string }): ReactElement | null {
  const { openSheet, closeSheet } = useOverlays();
  const commands = useTaskCommands();
  const shareTask = useShareTask();
  const task = useSheetTask(taskId);
  if (!task) return null;

  function completeTask(): void {
    playSuccessHaptic();
    closeSheet();
    commands.completeTask(taskId);
  }

  return (
    <SheetScrollView>
      <TaskSummary task={task} />
      <Card style={styles.card}>
        <ActionRow icon="check" title="Mark done" onPress={completeTask} />
        <Divider />
        <ActionRow icon="focus" title="Focus" onPress={() => closeSheet(() => openFocus(taskId))} />
        <Divider />
        <ActionRow
          icon="reschedule"
          title="Move deadline"
          onPress={() => closeSheet(() => openSheet(createShiftSheet(taskId, 'postpone')))}
        />
        <Divider />
        <ActionRow
          icon="duplicate"
          title="Duplicate"
          onPress={() => closeSheet(() => openEditor({ sourceTaskId: taskId }))}
        />
        <Divider />
        <ActionRow icon="export" title="Share" onPress={() => closeSheet(() => shareTask(task))} />
      </Card>
    </SheetScrollView>
  );
}

const styles = StyleSheet.create({ card: { marginTop: SPACING.lg } });
