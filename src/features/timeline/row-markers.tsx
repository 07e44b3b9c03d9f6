import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { hasConflict } from '@/domain/records/conflicts';
import { getRepeatSchedule } from '@/domain/repeat/repeat-rule';
import { getStepProgress } from '@/domain/tasks/note-steps';
import { formatCount } from '@/domain/text/number-format';
import type { Task } from '@/domain/types';
import { useTheme } from '@/hooks/use-theme';
import type { ForegroundName } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';
import { TYPOGRAPHY } from '@/theme/typography';

export interface RowMarker {
  readonly icon: IconName;
  /** What a screen reader says as part of the row's label. */
  readonly description: string;
  readonly text?: string;
  readonly color?: ForegroundName;
}

/** A task without reminders is marked only when `hasDefaultReminders` makes that an exception. */
export function listRowMarkers(task: Task, hasDefaultReminders: boolean): RowMarker[] {
  const { doneCount, stepCount } = getStepProgress(task.notes);
  const markers: RowMarker[] = [];
  if (hasConflict(task))
    markers.push({
      icon: 'conflict',
      description: 'has text from another device to review',
      color: 'near',
    });
  if (hasDefaultReminders && task.reminders.length === 0)
    markers.push({ icon: 'reminderOff', description: 'no reminder' });
  if (getRepeatSchedule(task)) markers.push({ icon: 'repeat', description: 'repeats' });
  if (stepCount > 0) {
    markers.push({
      icon: 'steps',
      description: `${doneCount} of ${formatCount(stepCount, 'step')} done`,
      text: `${doneCount}/${stepCount}`,
      color: doneCount === stepCount ? 'calm' : undefined,
    });
  } else if (task.notes !== '' || task.details.length > 0) {
    markers.push({ icon: 'notes', description: 'has notes' });
  }
  return markers;
}

export function RowMarkers({ markers }: { markers: readonly RowMarker[] }): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <View style={styles.markers}>
      {markers.map(({ icon, text, color = 'mutedText' }) => (
        <View key={icon} style={styles.marker}>
          <Icon name={icon} size={isLargeText ? 22 : 14} color={color} />
          {text !== undefined && (
            <Text variant="caption" color={color} isTabular>
              {text}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  markers: {
    minHeight: TYPOGRAPHY.caption.lineHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  marker: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
