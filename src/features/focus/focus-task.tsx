import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Text, UserText } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { type DisplayContext, formatDeadline } from '@/domain/tasks/deadline-format';
import type { Task } from '@/domain/types';
import { openEditor } from '@/hooks/navigation';
import { useTheme } from '@/hooks/use-theme';
import { RADIUS, SCREEN_GUTTER, SPACING } from '@/theme/metrics';

import { CountdownDial } from './countdown-dial';
import { FocusButtons } from './focus-buttons';
import { TaskNotesCard } from './task-notes-card';

const MIN_DIAL_SIZE = 204;
const MAX_DIAL_SIZE = 320;
const DIAL_SHARE_OF_WINDOW_HEIGHT = 0.31;
const SHORT_WINDOW_HEIGHT = 700;

interface FocusTaskProps {
  readonly task: Task;
  /** Whether `task` is the nearest one, offered because none is in focus. */
  readonly isSuggestedTask: boolean;
  readonly displayContext: DisplayContext;
}

export const FocusTask = memo(function FocusTask({
  task,
  isSuggestedTask,
  displayContext,
}: FocusTaskProps): ReactElement {
  const deadline = formatDeadline(task, displayContext);
  const { height } = useWindowDimensions();
  // A shorter title and a smaller dial keep the countdown in view without scrolling.
  const isSpaceLimited = useTheme().isLargeText || height < SHORT_WINDOW_HEIGHT;
  const dialSize = isSpaceLimited
    ? MIN_DIAL_SIZE
    : Math.min(Math.round(height * DIAL_SHARE_OF_WINDOW_HEIGHT), MAX_DIAL_SIZE);

  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Text role="heading" variant="overline" color="mutedText" isCentered>
          {isSuggestedTask ? 'Nearest deadline' : 'In focus'}
        </Text>
        <Touchable
          label={`Edit ${task.title}, ${deadline}`}
          onPress={() => openEditor({ taskId: task.id })}
          style={styles.heading}
        >
          <UserText variant="taskHeading" isCentered numberOfLines={isSpaceLimited ? 2 : 5}>
            {task.title}
          </UserText>
          <Text color="mutedText" isCentered>
            {deadline}
          </Text>
        </Touchable>
        <CountdownDial task={task} currentMinuteMs={displayContext.nowMs} size={dialSize} />
        <TaskNotesCard task={task} />
      </ScrollView>
      <FocusButtons task={task} isSuggestedTask={isSuggestedTask} />
    </>
  );
});

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: SPACING.md,
  },
  heading: { gap: 2, paddingVertical: SPACING.xs, borderRadius: RADIUS.control },
});
