import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text, UserText } from '@/components/ui/text';
import { ROW_PRESS_DELAY_MS, Touchable } from '@/components/ui/touchable';
import { formatCompletion, getCompletionMargin } from '@/domain/tasks/completion';
import type { FormatContext } from '@/domain/time/date-format';
import type { Task } from '@/domain/types';
import { openEditor } from '@/hooks/navigation';
import { useTheme } from '@/hooks/use-theme';
import { CARD_PADDING, RADIUS, SPACING } from '@/theme/metrics';

interface DoneTaskRowProps {
  readonly task: Task;
  readonly displayContext: FormatContext;
  readonly isReopening: boolean;
  readonly onReopen: (task: Task) => void;
}

export const DoneTaskRow = memo(function DoneTaskRow({
  task,
  displayContext,
  isReopening,
  onReopen,
}: DoneTaskRowProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const completion = formatCompletion(task, displayContext);
  const margin = getCompletionMargin(task);
  const tone = margin.isLate ? 'overdue' : 'calm';

  return (
    <View style={styles.row}>
      <Touchable
        label={`Reopen ${task.title}`}
        role="checkbox"
        aria-checked={!isReopening}
        onPress={() => onReopen(task)}
        targetStyle={styles.checkboxTarget}
        style={styles.checkbox}
      >
        <Icon name={isReopening ? 'open' : 'done'} size={24} color="mutedText" strokeWidth={1.6} />
      </Touchable>
      <Touchable
        label={`${task.title}, ${completion}, ${margin.description}`}
        onPress={() => openEditor({ taskId: task.id })}
        unstable_pressDelay={ROW_PRESS_DELAY_MS}
        targetStyle={styles.flexible}
        style={[styles.content, !isLargeText && styles.contentInline]}
      >
        <View style={!isLargeText && styles.flexible}>
          <UserText variant="rowTitle" numberOfLines={2}>
            {task.title}
          </UserText>
          <Text variant="caption" color="mutedText">
            {completion}
          </Text>
        </View>
        <View style={[styles.badge, { backgroundColor: colors[tone].tint }]}>
          <Text variant="caption" weight="semibold" color={tone}>
            {margin.label}
          </Text>
        </View>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  checkboxTarget: { width: 48, alignItems: 'center', paddingLeft: 2 },
  checkbox: { borderRadius: RADIUS.round },
  flexible: { flex: 1 },
  content: {
    alignItems: 'flex-start',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingRight: CARD_PADDING,
  },
  contentInline: { flexDirection: 'row', alignItems: 'center' },
  badge: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: RADIUS.round },
});
