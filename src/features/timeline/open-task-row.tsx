import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useOverlays } from '@/components/overlay/overlay-context';
import { createShiftSheet } from '@/components/task/shift-sheet';
import { useTaskCommands } from '@/components/task/use-task-commands';
import { createAccessibilityActions } from '@/components/ui/accessibility-actions';
import { playLongPressHaptic, playSuccessHaptic } from '@/components/ui/haptics';
import type { ShiftDirection } from '@/domain/tasks/shift';
import { getRemainingMs, getUrgency } from '@/domain/time/countdown';
import { openEditor, openFocus } from '@/hooks/navigation';
import { useActions } from '@/hooks/use-runtime';
import { LAYOUT_DURATION_MS, SCREEN_GUTTER, SPACING } from '@/theme/metrics';

import { CompletionCircle } from './completion-circle';
import { SwipeToShift } from './swipe-to-shift';
import { TaskCard, type TaskCardContent } from './task-card';
import { createTaskMenuSheet } from './task-menu-sheet';

/** One open task with its gestures, each of which is also a screen-reader action. */
export const OpenTaskRow = memo(function OpenTaskRow(content: TaskCardContent): ReactElement {
  const { task, context } = content;
  const { openSheet } = useOverlays();
  const commands = useTaskCommands();
  const actions = useActions();
  const isMotionReduced = useReducedMotion();
  // An id and not a flag, so that a recycled row does not show another task as completing.
  const [completingTaskId, setCompletingTaskId] = useState<string | null>(null);

  /** Fills the circle first, so that the user sees which row leaves. */
  function completeTask(): void {
    if (completingTaskId === task.id) return;
    playSuccessHaptic();
    setCompletingTaskId(task.id);
    setTimeout(
      () => {
        commands.completeTask(task);
        setCompletingTaskId(null);
      },
      isMotionReduced ? 0 : LAYOUT_DURATION_MS,
    );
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
        urgency={getUrgency(getRemainingMs(task.deadlineUtc, context.nowMs))}
        isChecked={completingTaskId === task.id}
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
