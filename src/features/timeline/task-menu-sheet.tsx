import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type SheetOptions, useOverlays } from '@/components/overlay/overlay-context';
import { SheetScrollView } from '@/components/overlay/sheet-content';
import { createShiftSheet } from '@/components/task/shift-sheet';
import { TaskSummary } from '@/components/task/task-summary';
import { useTaskCommands } from '@/components/task/use-task-commands';
import { Card, Divider } from '@/components/ui/card';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { ActionRow } from '@/components/ui/list-row';
import type { Task } from '@/domain/types';
import { openEditor, openFocus } from '@/hooks/navigation';
import { SPACING } from '@/theme/metrics';

export function createTaskMenuSheet(task: Task): SheetOptions {
  return { label: 'Task actions', content: <TaskMenuSheet task={task} /> };
}

function TaskMenuSheet({ task }: { task: Task }): ReactElement {
  const { openSheet, closeSheet } = useOverlays();
  const commands = useTaskCommands();

  function completeTask(): void {
    playSuccessHaptic();
    commands.completeTasks([task]);
    closeSheet();
  }

  return (
    <SheetScrollView>
      <TaskSummary task={task} />
      <Card style={styles.card}>
        <ActionRow icon="check" title="Mark done" onPress={completeTask} />
        <Divider />
        <ActionRow
          icon="focus"
          title="Focus"
          onPress={() => closeSheet(() => openFocus(task.id))}
        />
        <Divider />
        <ActionRow
          icon="reschedule"
          title="Move deadline"
          onPress={() => closeSheet(() => openSheet(createShiftSheet(task, 'postpone')))}
        />
        <Divider />
        <ActionRow
          icon="duplicate"
          title="Duplicate"
          onPress={() => closeSheet(() => openEditor({ sourceTaskId: task.id }))}
        />
      </Card>
    </SheetScrollView>
  );
}

const styles = StyleSheet.create({ card: { marginTop: SPACING.lg } });
