import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOverlays } from '@/components/overlay/overlay-context';
import { useTaskCommands } from '@/components/task/use-task-commands';
import { IconButton } from '@/components/ui/icon-button';
import { Text, UserText } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { getContentExpiryMs } from '@/domain/records/deletion';
import { type DisplayContext, formatDeadline } from '@/domain/tasks/deadline-format';
import { formatCount } from '@/domain/text/number-format';
import { DAY_MS } from '@/domain/time/instant';
import type { Task } from '@/domain/types';
import { useTheme } from '@/hooks/use-theme';
import { CARD_PADDING, RADIUS, SCREEN_GUTTER, SPACING } from '@/theme/metrics';

import { type CardPosition, GroupCardRow } from './group-card-row';

interface DeletedTaskRowProps extends CardPosition {
  readonly task: Task;
  readonly displayContext: DisplayContext;
}

export function DeletedTaskRow({
  task,
  displayContext,
  isFirst,
  isLast,
}: DeletedTaskRowProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const { showDialog } = useOverlays();
  const commands = useTaskCommands();
  const remainingDays = Math.round((getContentExpiryMs(task) - displayContext.nowMs) / DAY_MS);

  async function confirmRemoval(): Promise<void> {
    const result = await showDialog({
      icon: 'delete',
      tone: 'overdue',
      title: 'Remove for good?',
      message: `“${task.title}” and its notes and details will be erased. This can’t be undone.`,
      cancelLabel: 'Keep',
      confirmLabel: 'Remove',
    });
    if (result === 'confirm') commands.purgeTask(task.id);
  }

  return (
    <GroupCardRow
      isFirst={isFirst}
      isLast={isLast}
      style={[styles.row, !isLargeText && styles.inlineRow]}
    >
      <View accessible style={!isLargeText && styles.inlineTexts}>
        <UserText variant="rowTitle" numberOfLines={2}>
          {task.title}
        </UserText>
        <Text variant="caption" color="mutedText">
          Due {formatDeadline(task, displayContext)}
        </Text>
        <Text variant="caption" color={remainingDays > 3 ? 'mutedText' : 'overdue'}>
          {remainingDays > 0
            ? `Kept for ${formatCount(remainingDays, 'more day')}`
            : 'Kept for less than a day'}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Touchable
          label={`Restore ${task.title}`}
          onPress={() => commands.undeleteTask(task.id)}
          style={[styles.restoreButton, { backgroundColor: colors.accent.tint }]}
        >
          <Text variant="chip" weight="semibold" color="accent">
            Restore
          </Text>
        </Touchable>
        <IconButton
          label={`Remove ${task.title} for good`}
          icon="delete"
          iconSize={isLargeText ? 26 : 18}
          color="overdue"
          onPress={confirmRemoval}
        />
      </View>
    </GroupCardRow>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACING.sm,
    marginHorizontal: SCREEN_GUTTER,
    paddingLeft: CARD_PADDING,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  inlineRow: { flexDirection: 'row', alignItems: 'center' },
  inlineTexts: { flex: 1 },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  restoreButton: { paddingHorizontal: SPACING.md, paddingVertical: 6, borderRadius: RADIUS.round },
});
