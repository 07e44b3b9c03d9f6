import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOverlays } from '@/components/overlay/overlay-context';
import { createShiftSheet } from '@/components/task/shift-sheet';
import { createAccessibilityActions } from '@/components/ui/accessibility-actions';
import { playLongPressHaptic, playSuccessHaptic } from '@/components/ui/haptics';
import type { ShiftDirection } from '@/domain/tasks/shift';
import { getRemainingMs, getUrgency } from '@/domain/time/countdown';
import type { Task } from '@/domain/types';
import { openEditor, openFocus } from '@/hooks/navigation';
import { useActions } from '@/hooks/use-runtime';
import { SCREEN_GUTTER, SPACING } from '@/theme/metrics';

import { CompletionCircle } from './completion-circle';
import { SwipeToShift } from './swipe-to-shift';
import { TaskCard, type TaskCardContent } from './task-card';
import { createTaskMenuSheet } from './task-menu-sheet';

interface OpenTaskRowProps extends TaskCardContent {
  readonly isCompleting: boolean;
  readonly onComplete: (task: Task) => void;
}

/** One open task with its gestures, each of which is also a screen-reader action. */
export const OpenTaskRow = memo(function OpenTaskRow({
  isCompleting,
  onComplete,
  ...content
}: OpenTaskRowProps): ReactElement {
  const { task, displayContext } = content;
  const { openSheet } = useOverlays();
  const actions = useActions();

  function completeTask(): void {
    playSuccessHaptic();
    onComplete(task);
  }

  function openShiftSheet(direction: ShiftDirection): void {
    actions.updateSettings({ isGestureHintDismissed: true });
    openSheet(createShiftSheet(task, direction));
  }

  function openMenu(): void {
    playLongPressHaptic();
    actions.updateSettings({ isGestureHintDismissed: true });
    openSheet(createTaskMenuSheet(task));
  }

  return (
    <View style={styles.row}>
      <CompletionCircle
        taskTitle={task.title}
        urgency={getUrgency(getRemainingMs(task.deadlineUtc, displayContext.nowMs))}
        isChecked={isCompleting}
        onPress={completeTask}
      />
      <SwipeToShift taskId={task.id} onSwipe={openShiftSheet}>
        {(isSwiping) => (
          <TaskCard
            {...content}
            disabled={isSwiping}
            onPress={() => openEditor({ taskId: task.id })}
            onLongPress={openMenu}
            {...createAccessibilityActions({
              'Mark done': completeTask,
              Postpone: () => openShiftSheet('postpone'),
              Advance: () => openShiftSheet('advance'),
              Focus: () => openFocus(task.id),
              Duplicate: () => openEditor({ sourceTaskId: task.id }),
            })}
          />
        )}
      </SwipeToShift>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingRight: SCREEN_GUTTER,
    paddingBottom: SPACING.sm,
  },
});
