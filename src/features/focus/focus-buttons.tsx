import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOverlays } from '@/components/overlay/overlay-context';
import { createShiftSheet } from '@/components/task/shift-sheet';
import { useTaskCommands } from '@/components/task/use-task-commands';
import { Button, ButtonPair } from '@/components/ui/button';
import { playSuccessHaptic } from '@/components/ui/haptics';
import type { Task } from '@/domain/types';
import { useActions, useAppState } from '@/hooks/use-runtime';
import { selectOpenTasks } from '@/store/selectors';
import { SCREEN_GUTTER, SPACING } from '@/theme/metrics';

import { createTaskPickerSheet } from './task-picker-sheet';

export function FocusButtons({
  task,
  isSuggestedTask,
}: {
  task: Task;
  isSuggestedTask: boolean;
}): ReactElement {
  const actions = useActions();
  const commands = useTaskCommands();
  const { openSheet } = useOverlays();
  const hasOtherTasks = useAppState((state) => selectOpenTasks(state).length > 1);
  const openTaskPicker = (): void => openSheet(createTaskPickerSheet());

  function completeTask(): void {
    playSuccessHaptic();
    commands.completeTasks([task]);
  }

  if (isSuggestedTask) {
    return (
      <View style={styles.buttons}>
        <Button label="Focus on this" icon="focus" onPress={() => actions.focusTask(task.id)} />
        {hasOtherTasks && (
          <Button label="Choose another task" variant="secondary" onPress={openTaskPicker} />
        )}
      </View>
    );
  }
  return (
    <View style={styles.buttons}>
      <Button label="Done" icon="check" onPress={completeTask} />
      <ButtonPair>
        <Button
          label="Postpone"
          icon="reschedule"
          variant="secondary"
          onPress={() => openSheet(createShiftSheet(task, 'postpone'))}
        />
        <Button
          label="Switch task"
          icon="switch"
          variant="secondary"
          isDisabled={!hasOtherTasks}
          onPress={openTaskPicker}
        />
      </ButtonPair>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm, padding: SCREEN_GUTTER, paddingTop: SPACING.sm },
});
