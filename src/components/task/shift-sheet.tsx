import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatDeadline } from '@/domain/tasks/deadline-format';
import type { ShiftDirection } from '@/domain/tasks/shift';
import { listFromNowOptions, listStepOptions } from '@/domain/tasks/shift-options';
import { isPastDeadline } from '@/domain/time/countdown';
import { getUsableZone, getWallClock, resolveWallClock } from '@/domain/time/time-zone';
import type { Task } from '@/domain/types';
import { useDisplayContext } from '@/hooks/use-display-context';
import { useRuntime } from '@/hooks/use-runtime';
import { selectTask } from '@/store/selectors';
import { SPACING } from '@/theme/metrics';

import { ShiftChips } from './shift-chips';
import { TaskSummary } from './task-summary';
import { useSheetTask } from './use-sheet-task';
import { useTaskCommands } from './use-task-commands';
import { createDeadlineSheet } from '../deadline-picker/deadline-sheet';
import { type SheetOptions, useOverlays } from '../overlay/overlay-context';
import { SheetScrollView } from '../overlay/sheet-content';
import { Button } from '../ui/button';

interface ShiftSheetProps {
  readonly taskId: string;
  /** The direction that is listed first. */
  readonly direction: ShiftDirection;
}

export function createShiftSheet(taskId: string, direction: ShiftDirection): SheetOptions {
  return { label: 'Move deadline', content: <ShiftSheet taskId={taskId} direction={direction} /> };
}

/** Closes the sheet around it when the task is completed or deleted elsewhere. */
function OpenTaskGuard({ taskId, children }: PropsWithChildren<{ taskId: string }>): ReactNode {
  useSheetTask(taskId);
  return children;
}

function ShiftSheet({ taskId, direction }: ShiftSheetProps): ReactElement | null {
  const { store, device } = useRuntime();
  const task = useSheetTask(taskId);
  const displayContext = useDisplayContext();
  const commands = useTaskCommands();
  const { openSheet, closeSheet, showDialog } = useOverlays();
  if (!task) return null;
  const deviceZone = displayContext.region.timeZone;

  async function confirmMove(movedTask: Task, toastTitle: string): Promise<void> {
    const result = await showDialog({
      icon: 'past',
      tone: 'near',
      title: 'Move into the past?',
      message: `The task would be overdue, with a deadline of ${formatDeadline(movedTask, displayContext)}.`,
      cancelLabel: 'Keep',
      confirmLabel: 'Move',
    });
    if (result === 'confirm') commands.moveDeadline(taskId, movedTask.deadlineUtc, toastTitle);
  }

  /** Asks first when the move makes the task overdue. */
  function selectDeadline(deadlineUtc: string, toastTitle: string): void {
    // The date sheet calls this after the last render, so `task` may be stale.
    const currentTask = selectTask(store.getState(), taskId);
    const nowMs = device.getNowMs();
    if (currentTask?.deadlineUtc === deadlineUtc) {
      closeSheet();
    } else if (
      currentTask &&
      !isPastDeadline(currentTask.deadlineUtc, nowMs) &&
      isPastDeadline(deadlineUtc, nowMs)
    ) {
      closeSheet(() => confirmMove({ ...currentTask, deadlineUtc }, toastTitle));
    } else {
      closeSheet();
      commands.moveDeadline(taskId, deadlineUtc, toastTitle);
    }
  }

  function openDeadlineSheet(initialTask: Task): void {
    const timeZone = getUsableZone(initialTask.timeZone, deviceZone);
    const initialWallClock = getWallClock(initialTask.deadlineUtc, timeZone);
    const onSubmit = (wallClock: string): void => {
      // In a repeated hour, resolving an unchanged wall clock could move the deadline.
      const { deadlineUtc } =
        wallClock === initialWallClock ? initialTask : resolveWallClock(wallClock, timeZone);
      selectDeadline(deadlineUtc, 'Deadline moved');
    };
    const sheet = createDeadlineSheet({ initialWallClock, timeZone, onSubmit });
    openSheet({
      ...sheet,
      content: <OpenTaskGuard taskId={taskId}>{sheet.content}</OpenTaskGuard>,
    });
  }

  const postponeRow = {
    title: 'Postpone',
    options: listStepOptions(task, 'postpone', displayContext),
  };
  const advanceRow = {
    title: 'Advance',
    options: listStepOptions(task, 'advance', displayContext),
  };
  const stepRows = direction === 'postpone' ? [postponeRow, advanceRow] : [advanceRow, postponeRow];
  const rows = isPastDeadline(task.deadlineUtc, displayContext.nowMs)
    ? [{ title: 'From now', options: listFromNowOptions(task, displayContext) }, ...stepRows]
    : stepRows;

  return (
    <SheetScrollView>
      <TaskSummary task={task} />
      {rows.map(({ title, options }, index) => (
        <ShiftChips
          key={title}
          title={title}
          detail={index === 0 && task.timeZone !== deviceZone ? 'Your time' : undefined}
          options={options}
          isPrimary={index === 0}
          onSelect={({ deadlineUtc, toastTitle }) => selectDeadline(deadlineUtc, toastTitle)}
        />
      ))}
      <Button
        label="Custom"
        icon="reschedule"
        variant="secondary"
        onPress={() => closeSheet(() => openDeadlineSheet(task))}
        style={styles.customButton}
      />
    </SheetScrollView>
  );
}

const styles = StyleSheet.create({ customButton: { marginTop: SPACING.lg } });
