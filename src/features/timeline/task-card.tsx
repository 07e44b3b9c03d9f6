import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { CountdownText } from '@/components/task/countdown-text';
import { Icon } from '@/components/ui/icon';
import { Text, UserText } from '@/components/ui/text';
import { ROW_PRESS_DELAY_MS, Touchable, type TouchableProps } from '@/components/ui/touchable';
import {
  type DisplayContext,
  formatDeadline,
  getDeadlineParts,
} from '@/domain/tasks/deadline-format';
import { formatSpokenCountdown, getRemainingMs } from '@/domain/time/countdown';
import type { Task } from '@/domain/types';
import { createStylesHook, useTheme } from '@/hooks/use-theme';
import { CARD_PADDING, RADIUS, SPACING } from '@/theme/metrics';

import { CountdownBar } from './countdown-bar';
import { CARD_BORDER_WIDTH } from './timeline-layout';

const LONG_PRESS_DELAY_MS = 400;

export interface TaskCardContent {
  readonly task: Task;
  readonly displayContext: DisplayContext;
  readonly scaleMs: number;
  readonly barWidth: number;
}

function hasNotesOrDetails(task: Task): boolean {
  return task.notes !== '' || task.details.length > 0;
}

/** Returns the one sentence that a screen reader says for the card. */
function describeTask(task: Task, displayContext: DisplayContext): string {
  const parts = [
    task.title,
    formatSpokenCountdown(getRemainingMs(task.deadlineUtc, displayContext.nowMs)),
    `due ${getDeadlineParts(task, displayContext).join(', ')}`,
    hasNotesOrDetails(task) && 'has notes',
    task.reminders.length > 0 && 'has reminders',
  ];
  return parts.filter(Boolean).join(', ');
}

export function TaskCard({
  task,
  displayContext,
  scaleMs,
  barWidth,
  ...touchableProps
}: TaskCardContent & Omit<TouchableProps, 'label'>): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      label={describeTask(task, displayContext)}
      delayLongPress={LONG_PRESS_DELAY_MS}
      unstable_pressDelay={ROW_PRESS_DELAY_MS}
      style={styles.card}
    >
      <CardBody task={task} displayContext={displayContext} scaleMs={scaleMs} barWidth={barWidth} />
    </Touchable>
  );
}

const CardBody = memo(function CardBody({
  task,
  displayContext,
  scaleMs,
  barWidth,
}: TaskCardContent): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const remainingMs = getRemainingMs(task.deadlineUtc, displayContext.nowMs);
  return (
    <>
      <View style={!isLargeText && styles.titleLine}>
        <UserText variant="rowTitle" numberOfLines={2} style={!isLargeText && styles.flexible}>
          {task.title}
        </UserText>
        <CountdownText remainingMs={remainingMs} />
      </View>
      <View style={styles.deadlineLine}>
        <Text variant="caption" color="mutedText" style={styles.flexible}>
          {formatDeadline(task, displayContext)}
        </Text>
        {hasNotesOrDetails(task) && <Icon name="notes" size={14} color="mutedText" />}
        {task.reminders.length > 0 && <Icon name="reminder" size={14} color="mutedText" />}
      </View>
      <CountdownBar remainingMs={remainingMs} scaleMs={scaleMs} width={barWidth} />
    </>
  );
});

const useStyles = createStylesHook((colors) => ({
  card: {
    paddingVertical: SPACING.md,
    paddingHorizontal: CARD_PADDING,
    borderRadius: RADIUS.card,
    borderWidth: CARD_BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  titleLine: { flexDirection: 'row', gap: SPACING.md },
  deadlineLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: 2,
    marginBottom: 10,
  },
  flexible: { flex: 1 },
}));
