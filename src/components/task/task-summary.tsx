import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDeadline } from '@/domain/tasks/deadline-format';
import { getRemainingMs } from '@/domain/time/countdown';
import type { Task } from '@/domain/types';
import { useDisplayContext } from '@/hooks/use-display-context';
import { useTheme } from '@/hooks/use-theme';
import { SPACING } from '@/theme/metrics';

import { CountdownText } from './countdown-text';
import { useInitialFocus } from '../overlay/use-initial-focus';
import { Text, UserText } from '../ui/text';

/** The header of a sheet about one task. */
export function TaskSummary({ task }: { task: Task }): ReactElement {
  const { isLargeText } = useTheme();
  const displayContext = useDisplayContext();
  const summaryRef = useInitialFocus();
  const remainingMs = getRemainingMs(task.deadlineUtc, displayContext.nowMs);
  const deadline = formatDeadline(task, displayContext);
  return (
    <View ref={summaryRef} accessible style={[styles.summary, !isLargeText && styles.inline]}>
      <View style={[styles.texts, !isLargeText && styles.textsInline]}>
        <UserText role="heading" variant="sheetTitle" numberOfLines={3}>
          {task.title}
        </UserText>
        <Text variant="caption" color="mutedText">
          {remainingMs < 0 ? `Was due ${deadline}` : `Due ${deadline}`}
        </Text>
      </View>
      <CountdownText remainingMs={remainingMs} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
  inline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { gap: 2 },
  textsInline: { flex: 1 },
});
