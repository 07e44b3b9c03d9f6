import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ClockChangeNotice } from '@/components/deadline-picker/clock-change-notice';
import { createDeadlineSheet } from '@/components/deadline-picker/deadline-sheet';
import { useOverlays } from '@/components/overlay/overlay-context';
import { CountdownText } from '@/components/task/countdown-text';
import { Card, Divider } from '@/components/ui/card';
import { IconTile, NavigationRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { getRemainingMs, getUrgency } from '@/domain/time/countdown';
import {
  type FormatContext,
  formatDate,
  formatTime,
  formatWallClock,
} from '@/domain/time/date-format';
import { getOffsetMinutes, getWallClock } from '@/domain/time/time-zone';
import { getDatePart, getTimePart } from '@/domain/time/wall-clock';
import type { Deadline } from '@/domain/types';
import { formatUtcOffset, getZoneName } from '@/domain/zones/zone-ids';
import { useDisplayContext } from '@/hooks/use-display-context';
import { useAppState } from '@/hooks/use-runtime';
import { createStylesHook, useTheme } from '@/hooks/use-theme';
import { selectTask } from '@/store/selectors';
import { CARD_PADDING, RADIUS, SPACING } from '@/theme/metrics';

import { setWallClock, useEditorState, useEditorStore } from './editor-store';

/** Returns "Berlin, UTC+1", with the offset in force at the deadline. */
function formatZone({ deadlineUtc, timeZone }: Deadline): string {
  const zoneName = getZoneName(timeZone);
  if (zoneName.startsWith('UTC')) return zoneName;
  return `${zoneName}, ${formatUtcOffset(getOffsetMinutes(Date.parse(deadlineUtc), timeZone))}`;
}

export function DeadlineCard(): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const editorStore = useEditorStore();
  const displayContext = useDisplayContext();
  const { openSheet, closeSheet } = useOverlays();
  const deadline = useEditorState((state) => state.deadline);
  const taskId = useEditorState((state) => state.taskId);
  const isDone = useAppState((state) => selectTask(state, taskId)?.status === 'done');
  const wallClock = getWallClock(deadline.deadlineUtc, deadline.timeZone);

  function openDeadlineSheet(): void {
    const onSubmit = (selectedWallClock: string): void => {
      setWallClock(editorStore, selectedWallClock);
      closeSheet();
    };
    openSheet(
      createDeadlineSheet({
        initialWallClock: deadline.wallClock,
        timeZone: deadline.timeZone,
        onSubmit,
      }),
    );
  }

  return (
    <>
      <Card style={styles.card}>
        <View style={styles.dueRow}>
          <IconTile icon="calendar" />
          <View style={styles.dueContent}>
            <Text weight="medium" style={isLargeText ? styles.dueLabelStacked : styles.dueLabel}>
              Due
            </Text>
            <ValuePill
              name="Date"
              value={formatDate(getDatePart(wallClock), displayContext)}
              onPress={openDeadlineSheet}
            />
            <ValuePill
              name="Time"
              value={formatTime(getTimePart(wallClock), displayContext.region)}
              onPress={openDeadlineSheet}
            />
          </View>
        </View>
        <Divider />
        <NavigationRow
          icon="timeZone"
          title="Time zone"
          value={formatZone(deadline)}
          onPress={() => router.navigate('/editor/time-zone')}
        />
        {!isDone && <TimeLeftRow deadline={deadline} displayContext={displayContext} />}
      </Card>
      <ClockChangeNotice deadline={deadline} />
    </>
  );
}

interface ValuePillProps {
  readonly name: string;
  readonly value: string;
  readonly onPress: () => void;
}

function ValuePill({ name, value, onPress }: ValuePillProps): ReactElement {
  return (
    <Touchable label={`${name}, ${value}`} onPress={onPress} style={useStyles().pill}>
      <Text weight="semibold">{value}</Text>
    </Touchable>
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
  const styles = useStyles();
  const { colors, isLargeText } = useTheme();
  const deviceZone = displayContext.region.timeZone;
  const remainingMs = getRemainingMs(deadline.deadlineUtc, displayContext.nowMs);
  const urgency = getUrgency(remainingMs);
  const countdownLabel = urgency === 'overdue' ? 'Deadline passed' : 'Time left';
  const deviceWallClock = getWallClock(deadline.deadlineUtc, deviceZone);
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
          : `${formatWallClock(deviceWallClock, displayContext)} your time (${getZoneName(deviceZone)})`}
      </Text>
      <CountdownText remainingMs={remainingMs} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { marginTop: 10 },
  dueRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.xs,
  },
  dueContent: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  dueLabel: { flexGrow: 1 },
  dueLabelStacked: { width: '100%' },
  pill: {
    marginVertical: 2,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.fill,
  },
  timeLeft: { paddingHorizontal: CARD_PADDING, paddingVertical: 11 },
  timeLeftInline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  timeLeftLabel: { flex: 1 },
}));
