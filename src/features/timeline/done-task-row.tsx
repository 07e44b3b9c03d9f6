import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text, UserText } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatCompletion, getCompletionMargin } from '@/domain/tasks/completion';
import type { FormatContext } from '@/domain/time/date-format';
import type { Task } from '@/domain/types';
import { openEditor } from '@/hooks/navigation';
import { useTheme } from '@/hooks/use-theme';
import { CARD_PADDING, RADIUS, SCREEN_GUTTER, SPACING } from '@/theme/metrics';

import { Badge } from './badge';
import { type CardPosition, GroupCardRow } from './group-card-row';
import { RowHighlight } from './row-highlight';

export interface DoneTaskRowProps extends CardPosition {
  readonly task: Task;
  readonly displayContext: FormatContext;
  readonly isReopening: boolean;
  readonly isHighlighted: boolean;
  readonly onToggle: (taskId: string) => void;
}

export function DoneTaskRow({
  task,
  displayContext,
  isReopening,
  isHighlighted,
  isFirst,
  isLast,
  onToggle,
}: DoneTaskRowProps): ReactElement {
  const { isLargeText } = useTheme();
  const completion = formatCompletion(task, displayContext);
  const margin = getCompletionMargin(task);

  return (
    <GroupCardRow isFirst={isFirst} isLast={isLast} style={styles.row}>
      <Touchable
        label={`Reopen ${task.title}`}
        role="checkbox"
        aria-checked={!isReopening}
        isInRow
        onPress={() => onToggle(task.id)}
        targetStyle={styles.checkboxTarget}
        style={styles.checkbox}
      >
        <Icon name={isReopening ? 'open' : 'done'} size={24} color="mutedText" strokeWidth={1.6} />
      </Touchable>
      <Touchable
        label={`${task.title}, ${completion}, ${margin.description}`}
        onPress={() => openEditor({ taskId: task.id })}
        isInRow
        targetStyle={styles.flexible}
        style={[styles.content, !isLargeText && styles.contentInline]}
      >
        <View style={isLargeText ? styles.stretched : styles.flexible}>
          <UserText variant="rowTitle" numberOfLines={2}>
            {task.title}
          </UserText>
          <Text variant="caption" color="mutedText">
            {completion}
          </Text>
        </View>
        <Badge label={margin.label} tone={margin.isLate ? 'overdue' : 'calm'} />
      </Touchable>
      {isHighlighted && <RowHighlight />}
    </GroupCardRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: SCREEN_GUTTER },
  checkboxTarget: { width: 48, alignItems: 'center', paddingLeft: 2 },
  checkbox: { borderRadius: RADIUS.round },
  stretched: { alignSelf: 'stretch' },
  flexible: { flex: 1 },
  content: {
    alignItems: 'flex-start',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingRight: CARD_PADDING,
  },
  contentInline: { flexDirection: 'row', alignItems: 'center' },
});
