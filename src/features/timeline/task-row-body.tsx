import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CountdownText } from '@/components/task/countdown-text';
import { Text, UserText } from '@/components/ui/text';
import { type DisplayContext, formatDeadline } from '@/domain/tasks/deadline-format';
import { formatCountdown, getRemainingMs, getUrgency } from '@/domain/time/countdown';
import type { Task } from '@/domain/types';
import { useTheme } from '@/hooks/use-theme';
import { SPACING } from '@/theme/metrics';

import { CountdownBar } from './countdown-bar';
import type { RowEmphasis } from './row-emphasis';
import { type RowMarker, RowMarkers } from './row-markers';

interface TaskRowBodyProps {
  readonly task: Task;
  readonly markers: readonly RowMarker[];
  readonly emphasis: RowEmphasis;
  readonly displayContext: DisplayContext;
  readonly scaleMs: number;
  readonly barWidth: number;
}

/** What the row of an open task shows: its title, countdown, deadline, markers and bar. */
export function TaskRowBody({
  task,
  markers,
  emphasis,
  displayContext,
  scaleMs,
  barWidth,
}: TaskRowBodyProps): ReactElement {
  const { isLargeText } = useTheme();
  const remainingMs = getRemainingMs(task.deadlineUtc, displayContext.nowMs);
  const isInline = !isLargeText && emphasis !== 'next';
  return (
    <>
      <View style={isInline && styles.titleLine}>
        <UserText
          variant="rowTitle"
          weight={emphasis === 'distant' ? 'medium' : 'semibold'}
          numberOfLines={2}
          style={isInline && styles.inlineTitle}
        >
          {task.title}
        </UserText>
        <RowCountdown remainingMs={remainingMs} emphasis={emphasis} />
      </View>
      <View style={styles.deadlineLine}>
        <Text variant="caption" color="mutedText" style={styles.deadline}>
          {formatDeadline(task, displayContext)}
        </Text>
        {markers.length > 0 && <RowMarkers markers={markers} />}
      </View>
      <CountdownBar
        taskId={task.id}
        emphasis={emphasis}
        remainingMs={remainingMs}
        scaleMs={scaleMs}
        width={barWidth}
      />
    </>
  );
}

function RowCountdown({
  remainingMs,
  emphasis,
}: {
  remainingMs: number;
  emphasis: RowEmphasis;
}): ReactElement {
  if (emphasis === 'normal') return <CountdownText remainingMs={remainingMs} />;
  const countdown = formatCountdown(remainingMs);
  return emphasis === 'next' ? (
    <Text
      variant="nextCountdown"
      color={getUrgency(remainingMs)}
      isTabular
      isCompact
      style={styles.nextCountdown}
    >
      {countdown}
    </Text>
  ) : (
    <Text color="mutedText" isTabular style={styles.distantCountdown}>
      {countdown}
    </Text>
  );
}

const styles = StyleSheet.create({
  titleLine: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  // With no width of its own, an unbroken title cannot push the countdown out of the row.
  inlineTitle: { flexGrow: 1, width: 0 },
  distantCountdown: { letterSpacing: -0.3 },
  nextCountdown: { marginVertical: 2 },
  deadlineLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    marginBottom: 7,
  },
  deadline: { flexGrow: 1, flexBasis: '60%' },
});
