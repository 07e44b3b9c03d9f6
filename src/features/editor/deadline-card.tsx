import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClockChangeNotice } from '@/components/deadline-picker/clock-change-notice';
import { DeadlineRows } from '@/components/deadline-picker/deadline-rows';
import { CountdownText } from '@/components/task/countdown-text';
import { Card, Divider } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field-message';
import { Text } from '@/components/ui/text';
import { getRemainingMs, getUrgency } from '@/domain/time/countdown';
import { type FormatContext, formatWallClock } from '@/domain/time/date-format';
import { getWallClock } from '@/domain/time/time-zone';
import type { Deadline } from '@/domain/types';
import { openRoute } from '@/hooks/navigation';
import { useDisplayContext } from '@/hooks/use-display-context';
import { useAppState } from '@/hooks/use-runtime';
import { useTheme } from '@/hooks/use-theme';
import { selectTask } from '@/store/selectors';
import { CARD_PADDING, SPACING } from '@/theme/metrics';

import { getEntryDeadline, getEntryParts } from './deadline-entry';
import { selectEndDateError } from './draft-validation';
import { useEditorState } from './editor-store';
import { ErrorAnchor } from './error-scroll';
import { RepeatRows } from './repeat-rows';
import { useDeadlineSheet } from './use-deadline-sheet';

export function DeadlineCard(): ReactElement {
  const displayContext = useDisplayContext();
  const openDeadlineSheet = useDeadlineSheet();
  const deadlineEntry = useEditorState((state) => state.deadlineEntry);
  const endDateError = useEditorState(selectEndDateError);
  const taskId = useEditorState((state) => state.taskId);
  const isDone = useAppState((state) => selectTask(state, taskId)?.status === 'done');
  const { timeZone } = getEntryParts(deadlineEntry);
  const deadline = getEntryDeadline(deadlineEntry);
  const wallClock = deadline && getWallClock(deadline.deadlineUtc, timeZone);

  return (
    <>
      <Card style={styles.card}>
        <DeadlineRows
          wallClock={wallClock}
          timeZone={timeZone}
          onPressDeadline={(initialPage) => openDeadlineSheet({ initialPage })}
          onPressZone={() => openRoute('timeZone')}
        />
        <Divider />
        <RepeatRows displayContext={displayContext} />
        {deadline && !isDone && <TimeLeftRow deadline={deadline} displayContext={displayContext} />}
      </Card>
      <ErrorAnchor fieldKey="endDate">
        {endDateError !== null && <FieldError message={endDateError} />}
      </ErrorAnchor>
      {deadline && <ClockChangeNotice deadline={deadline} />}
    </>
  );
}

/** The countdown, beside the deadline in the device's zone when that reads differently. */
function TimeLeftRow({
  deadline,
  displayContext,
}: {
  deadline: Deadline;
  displayContext: FormatContext;
}): ReactElement {
  const { colors, isLargeText } = useTheme();
  const remainingMs = getRemainingMs(deadline.deadlineUtc, displayContext.nowMs);
  const urgency = getUrgency(remainingMs);
  const countdownLabel = urgency === 'overdue' ? 'Deadline passed' : 'Time left';
  const deviceWallClock = getWallClock(deadline.deadlineUtc, displayContext.region.timeZone);
  const isDeviceTime = deviceWallClock === getWallClock(deadline.deadlineUtc, deadline.timeZone);

  return (
    <View
      accessible
      style={[
        styles.timeLeft,
        !isLargeText && styles.timeLeftInline,
        { backgroundColor: colors[urgency].tint },
      ]}
    >
      <Text
        variant="caption"
        weight="medium"
        color={urgency}
        style={!isLargeText && styles.timeLeftLabel}
      >
        {isDeviceTime
          ? countdownLabel
          : `${formatWallClock(deviceWallClock, displayContext)} your time`}
      </Text>
      <CountdownText remainingMs={remainingMs} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.md },
  timeLeft: { paddingHorizontal: CARD_PADDING, paddingVertical: 11 },
  timeLeftInline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  timeLeftLabel: { flex: 1 },
});
