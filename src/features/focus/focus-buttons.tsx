import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useOverlays } from '@/components/overlay/overlay-context';
import { PinnedFooter } from '@/components/overlay/pinned-footer';
import { createShiftSheet } from '@/components/task/shift-sheet';
import { useTaskCommands } from '@/components/task/use-task-commands';
import { Button } from '@/components/ui/button';
import { playSuccessHaptic } from '@/components/ui/haptics';
import type { Task } from '@/domain/types';
import { useAppState } from '@/hooks/use-runtime';
import { useContentWidth } from '@/hooks/use-screen-metrics';
import { selectOpenTasks } from '@/store/selectors';
import { SCREEN_GUTTER, SPACING } from '@/theme/metrics';

import { createTaskPickerSheet } from './task-picker-sheet';

/** Below this width, the three buttons share a row only without Done's icon. */
const MIN_WIDTH_FOR_ICON = 360;

export function FocusButtons({ task }: { task: Task }): ReactElement {
  const commands = useTaskCommands();
  const { openSheet } = useOverlays();
  const hasRoomForIcon = useContentWidth() >= MIN_WIDTH_FOR_ICON;
  const hasOtherTasks = useAppState((state) => selectOpenTasks(state).length > 1);

  function completeTask(): void {
    playSuccessHaptic();
    commands.completeTask(task.id);
  }

  return (
    <PinnedFooter style={styles.buttons}>
      <Button
        label="Done"
        icon={hasRoomForIcon ? 'check' : undefined}
        onPress={completeTask}
        style={styles.primaryButton}
      />
      <Button
        label="Postpone"
        variant="secondary"
        onPress={() => openSheet(createShiftSheet(task.id, 'postpone'))}
        style={styles.button}
      />
      <Button
        label="Switch task"
        variant="secondary"
        isDisabled={!hasOtherTasks}
        onPress={() => openSheet(createTaskPickerSheet())}
        style={styles.button}
      />
    </PinnedFooter>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  primaryButton: { flexGrow: 3 },
  button: { flexGrow: 1 },
});
