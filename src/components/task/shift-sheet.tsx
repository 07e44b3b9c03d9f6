import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDeadline } from '@/domain/tasks/deadline-format';
import { type ShiftDirection, shiftToTomorrow } from '@/domain/tasks/shift';
import { isPastDeadline } from '@/domain/time/countdown';
import { getUsableZone, getWallClock, resolveWallClock } from '@/domain/time/time-zone';
import type { Task } from '@/domain/types';
import { useDisplayContext } from '@/hooks/use-display-context';
import { useRuntime } from '@/hooks/use-runtime';
import { SPACING } from '@/theme/metrics';

import { ShiftChips } from './shift-chips';
import { TaskSummary } from './task-summary';
import { useTaskCommands } from './use-task-commands';
import { createDeadlineSheet } from '../deadline-picker/deadline-sheet';
import { type SheetOptions, useOverlays } from '../overlay/overlay-context';
import { SheetScrollView } from '../overlay/sheet-content';
import { Button, ButtonPair } from '../ui/button';

interface ShiftSheetProps {
  readonly task: Task;
  /** The direction that is listed first. */
  readonly direction: ShiftDirection;
}

export function createShiftSheet(task: Task, direction: ShiftDirection): SheetOptions {
  return { label: 'Move deadline', content: <ShiftSheet task={task} direction={direction} /> };
}

function ShiftSheet({ task, direction }: ShiftSheetProps): ReactElement {
  const { device } = useRuntime();
  const displayContext = useDisplayContext();
  const commands = useTaskCommands();
  const { openSheet, closeSheet, showDialog } = useOverlays();
  const deviceZone = displayContext.region.timeZone;

  function isAdvanceIntoPast(deadlineUtc: string): boolean {
    return deadlineUtc < task.deadlineUtc && isPastDeadline(deadlineUtc, device.getNowMs());
  }

  async function confirmAdvance(deadlineUtc: string, toastTitle: string): Promise<void> {
    const result = await showDialog({
      icon: 'past',
      tone: 'near',
      title: 'Move into the past?',
      message: `The task would be overdue, with a deadline of ${formatDeadline({ ...task, deadlineUtc }, displayContext)}.`,
      cancelLabel: 'Keep',
      confirmLabel: 'Move',
    });
    if (result === 'confirm') commands.moveDeadline(task, deadlineUtc, toastTitle);
  }

  function selectDeadline(deadlineUtc: string, toastTitle: string): void {
    if (isAdvanceIntoPast(deadlineUtc)) {
      closeSheet(() => confirmAdvance(deadlineUtc, toastTitle));
    } else {
      commands.moveDeadline(task, deadlineUtc, toastTitle);
      closeSheet();
    }
  }

  function openDeadlineSheet(): void {
    const timeZone = getUsableZone(task.timeZone, deviceZone);
    const initialWallClock = getWallClock(task.deadlineUtc, timeZone);
    const onSubmit = (wallClock: string): void => {
      if (wallClock === initialWallClock) closeSheet();
      else selectDeadline(resolveWallClock(wallClock, timeZone).deadlineUtc, 'Deadline moved');
    };
    openSheet(createDeadlineSheet({ initialWallClock, timeZone, onSubmit }));
  }

  const customButton = (
    <Button
      label="Custom"
      icon="reschedule"
      variant="secondary"
      onPress={() => closeSheet(openDeadlineSheet)}
    />
  );

  return (
    <SheetScrollView>
      <TaskSummary task={task} />
      <ShiftChips
        task={task}
        direction={direction}
        displayContext={displayContext}
        onSelect={selectDeadline}
        isPrimary
      />
      <ShiftChips
        task={task}
        direction={direction === 'postpone' ? 'advance' : 'postpone'}
        displayContext={displayContext}
        onSelect={selectDeadline}
      />
      <View style={styles.buttons}>
        {isPastDeadline(task.deadlineUtc, displayContext.nowMs) ? (
          <ButtonPair>
            <Button
              label="Tomorrow"
              icon="calendar"
              variant="secondary"
              onPress={() =>
                selectDeadline(
                  shiftToTomorrow(task, displayContext.nowMs, deviceZone),
                  'Postponed to tomorrow',
                )
              }
            />
            {customButton}
          </ButtonPair>
        ) : (
          customButton
        )}
      </View>
    </SheetScrollView>
  );
}

const styles = StyleSheet.create({ buttons: { marginTop: SPACING.lg } });
