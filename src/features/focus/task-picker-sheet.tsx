import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactElement, useEffect, useState } from 'react';
import { type ListRenderItemInfo, useWindowDimensions } from 'react-native';

import { type SheetOptions, useOverlays } from '@/components/overlay/overlay-context';
import { SheetHeader, useSheetPadding } from '@/components/overlay/sheet-content';
import { CardSegment } from '@/components/ui/card';
import { ChoiceRow } from '@/components/ui/list-row';
import { formatDeadline } from '@/domain/tasks/deadline-format';
import { orderByNearest } from '@/domain/tasks/task-order';
import {
  formatCountdown,
  formatSpokenCountdown,
  getRemainingMs,
  getUrgency,
} from '@/domain/time/countdown';
import type { Task } from '@/domain/types';
import { useDisplayContext } from '@/hooks/use-display-context';
import { useActions, useAppState } from '@/hooks/use-runtime';
import { selectOpenTasks } from '@/store/selectors';
import { LAYOUT_DURATION_MS } from '@/theme/metrics';

const TITLE = 'Focus on';
/** The nearest tasks are first, so a taller sheet would move them out of a thumb's reach. */
const MAX_HEIGHT_FRACTION = 2 / 3;
/** In viewport heights. Mounting rows out of view would take frames from the sheet's opening. */
const WINDOW_SIZES = { opening: 1.2, open: 5 };

export function createTaskPickerSheet(): SheetOptions {
  return { label: TITLE, content: <TaskPickerSheet />, maxHeightFraction: MAX_HEIGHT_FRACTION };
}

function TaskPickerSheet(): ReactElement {
  const actions = useActions();
  const { closeSheet } = useOverlays();
  const displayContext = useDisplayContext();
  const padding = useSheetPadding();
  const { height } = useWindowDimensions();
  const [isOpening, setIsOpening] = useState(true);
  const focusedTaskId = useAppState((state) => state.focus.taskId);
  const tasks = orderByNearest(useAppState(selectOpenTasks), displayContext.nowMs);

  // The list scrolls only as far as its mounted rows, so they must be there before the first drag.
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsOpening(false), LAYOUT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  // Another device or a notification's button can complete the last task while the sheet is open.
  const isEmpty = tasks.length === 0;
  useEffect(() => {
    if (isEmpty) closeSheet();
  }, [isEmpty, closeSheet]);

  function renderTask({ item: task, index }: ListRenderItemInfo<Task>): ReactElement {
    const remainingMs = getRemainingMs(task.deadlineUtc, displayContext.nowMs);
    return (
      <CardSegment items={tasks} index={index}>
        <ChoiceRow
          label={`${task.title}, ${formatSpokenCountdown(remainingMs)}`}
          title={task.title}
          subtitle={formatDeadline(task, displayContext)}
          value={formatCountdown(remainingMs)}
          valueColor={getUrgency(remainingMs)}
          isSelected={task.id === focusedTaskId}
          onPress={() => {
            actions.focusTask(task.id);
            closeSheet();
          }}
        />
      </CardSegment>
    );
  }

  return (
    <BottomSheetFlatList
      data={tasks}
      renderItem={renderTask}
      windowSize={isOpening ? WINDOW_SIZES.opening : WINDOW_SIZES.open}
      // Until the sheet has measured its content, the list would fill the screen and mount rows for it.
      style={{ maxHeight: height * MAX_HEIGHT_FRACTION }}
      contentContainerStyle={padding}
      ListHeaderComponent={<SheetHeader title={TITLE} />}
    />
  );
}
