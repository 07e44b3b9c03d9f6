import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOverlays } from '@/components/overlay/overlay-context';
import { createShiftSheet } from '@/components/task/shift-sheet';
import { useShareTask } from '@/components/task/use-share-task';
import { createAccessibilityActions } from '@/components/ui/accessibility-actions';
import { playLongPressHaptic } from '@/components/ui/haptics';
import { Touchable } from '@/components/ui/touchable';
import { type DisplayContext, getDeadlineParts } from '@/domain/tasks/deadline-format';
import type { ShiftDirection } from '@/domain/tasks/shift';
import { formatSpokenCountdown, getRemainingMs, getUrgency } from '@/domain/time/countdown';
import type { Task } from '@/domain/types';
import { openEditor, openFocus } from '@/hooks/navigation';
import { useActions } from '@/hooks/use-runtime';
import { useTheme } from '@/hooks/use-theme';
import { CARD_PADDING, SCREEN_GUTTER } from '@/theme/metrics';

import { CompletionCircle } from './completion-circle';
import { type CardPosition, GroupCardRow } from './group-card-row';
import { getRowEmphasis } from './row-emphasis';
import { RowHighlight } from './row-highlight';
import { listRowMarkers } from './row-markers';
import { SwipeToShift } from './swipe-to-shift';
import { createTaskMenuSheet } from './task-menu-sheet';
import { TaskRowBody } from './task-row-body';

const LONG_PRESS_DELAY_MS = 400;

/** Every prop is a primitive or keeps its identity, so an edit of another task skips this row. */
interface OpenTaskRowProps extends CardPosition {
  readonly task: Task;
  readonly displayContext: DisplayContext;
  readonly scaleMs: number;
  readonly barWidth: number;
  readonly hasDefaultReminders: boolean;
  readonly isNext: boolean;
  readonly isChecked: boolean;
  readonly isHighlighted: boolean;
  readonly onToggle: (taskId: string) => void;
}

/** One open task with its gestures, each of which is also a screen-reader action. */
export function OpenTaskRow({
  task,
  displayContext,
  scaleMs,
  barWidth,
  hasDefaultReminders,
  isFirst,
  isLast,
  isNext,
  isChecked,
  isHighlighted,
  onToggle,
}: OpenTaskRowProps): ReactElement {
  const { colors } = useTheme();
  const { openSheet } = useOverlays();
  const actions = useActions();
  const shareTask = useShareTask();

  const remainingMs = getRemainingMs(task.deadlineUtc, displayContext.nowMs);
  const emphasis = getRowEmphasis(remainingMs, isNext);
  const tone = colors[getUrgency(remainingMs)];
  const backgroundColor = isNext ? tone.tint : colors.surface;
  const markers = listRowMarkers(task, hasDefaultReminders);
  const deadline = getDeadlineParts(task, displayContext).join(', ');
  const label = [
    task.title,
    formatSpokenCountdown(remainingMs),
    // In the deadline's own minute the countdown already says "due".
    remainingMs === 0 ? deadline : `due ${deadline}`,
    ...markers.map(({ description }) => description),
  ].join(', ');

  function openShiftSheet(direction: ShiftDirection): void {
    actions.updateSettings({ isGestureHintDismissed: true });
    openSheet(createShiftSheet(task.id, direction));
  }

  function openMenu(): void {
    playLongPressHaptic();
    actions.updateSettings({ isGestureHintDismissed: true });
    openSheet(createTaskMenuSheet(task.id));
  }

  return (
    <View style={styles.row}>
      <CompletionCircle
        taskTitle={task.title}
        color={emphasis === 'distant' ? colors.decorativeIcon : tone.solid}
        isChecked={isChecked}
        onPress={() => onToggle(task.id)}
        style={isNext && styles.nextCircle}
      />
      <GroupCardRow
        isFirst={isFirst}
        isLast={isLast}
        style={[styles.card, isNext && { backgroundColor, borderColor: backgroundColor }]}
      >
        <SwipeToShift taskId={task.id} backgroundColor={backgroundColor} onSwipe={openShiftSheet}>
          {(isSwiping) => (
            <Touchable
              label={label}
              disabled={isSwiping || isChecked}
              onPress={() => openEditor({ taskId: task.id })}
              onLongPress={openMenu}
              delayLongPress={LONG_PRESS_DELAY_MS}
              isInRow
              style={[styles.body, isNext && styles.nextBody, isChecked && styles.checked]}
              {...createAccessibilityActions({
                'Mark done': () => onToggle(task.id),
                Postpone: () => openShiftSheet('postpone'),
                Advance: () => openShiftSheet('advance'),
                Focus: () => openFocus(task.id),
                Duplicate: () => openEditor({ sourceTaskId: task.id }),
                Share: () => shareTask(task),
              })}
            >
              <TaskRowBody
                task={task}
                markers={markers}
                emphasis={emphasis}
                displayContext={displayContext}
                scaleMs={scaleMs}
                barWidth={barWidth}
              />
            </Touchable>
          )}
        </SwipeToShift>
        {isHighlighted && <RowHighlight />}
      </GroupCardRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingRight: SCREEN_GUTTER },
  nextCircle: { marginTop: 3 },
  card: { flex: 1 },
  body: { paddingHorizontal: CARD_PADDING, paddingTop: 10, paddingBottom: 11 },
  nextBody: { paddingTop: 13, paddingBottom: CARD_PADDING },
  checked: { opacity: 0.45 },
});
