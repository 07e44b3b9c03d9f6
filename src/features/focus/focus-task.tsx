import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text, UserText } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { Touchable } from '@/components/ui/touchable';
import { type DisplayContext, formatDeadline } from '@/domain/tasks/deadline-format';
import { splitNoteBlocks } from '@/domain/tasks/note-steps';
import type { Task } from '@/domain/types';
import { openEditor } from '@/hooks/navigation';
import { useActions } from '@/hooks/use-runtime';
import { useTheme } from '@/hooks/use-theme';
import { RADIUS, SCREEN_GUTTER, SPACING } from '@/theme/metrics';

import { CountdownDial } from './countdown-dial';
import { DetailsCard } from './details-card';
import { FocusButtons } from './focus-buttons';
import { NotesCard } from './notes-card';
import { PINNED_COUNTDOWN_HEIGHT, PinnedCountdown } from './pinned-countdown';

const MIN_DIAL_SIZE = 172;
const MAX_DIAL_SIZE = 320;
/** The dial's share of the window's height, alone and above text to read. */
const FULL_DIAL_SHARE = 0.33;
const REDUCED_DIAL_SHARE = 0.23;
const SHORT_WINDOW_HEIGHT = 700;

interface FocusTaskProps {
  readonly task: Task;
  /** Whether `task` is the nearest one, offered because none is in focus. */
  readonly isSuggestedTask: boolean;
  readonly displayContext: DisplayContext;
}

export function FocusTask({ task, isSuggestedTask, displayContext }: FocusTaskProps): ReactElement {
  const actions = useActions();
  const { height } = useWindowDimensions();
  const { isLargeText } = useTheme();
  const [dialTop, setDialTop] = useState(Infinity);
  const [isCountdownPinned, setIsCountdownPinned] = useState(false);

  const deadline = formatDeadline(task, displayContext);
  const hasNotes = splitNoteBlocks(task.notes).length > 0;
  const hasText = hasNotes || task.details.length > 0;
  const isSpaceLimited = isLargeText || height < SHORT_WINDOW_HEIGHT;
  const dialShare = hasText || isLargeText ? REDUCED_DIAL_SHARE : FULL_DIAL_SHARE;
  const dialSize = Math.min(Math.max(Math.round(height * dialShare), MIN_DIAL_SIZE), MAX_DIAL_SIZE);
  // The pinned countdown appears as the dial's own digits reach it.
  const pinOffset = dialTop + dialSize / 2 - PINNED_COUNTDOWN_HEIGHT;

  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        onScroll={({ nativeEvent }) =>
          setIsCountdownPinned(nativeEvent.contentOffset.y > pinOffset)
        }
        scrollEventThrottle={32}
        contentContainerStyle={[styles.content, !hasText && styles.centered]}
      >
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
        <View
          onLayout={({ nativeEvent }) => setDialTop(nativeEvent.layout.y)}
          style={hasText ? styles.dialAboveText : styles.dialAlone}
        >
          <CountdownDial task={task} currentMinuteMs={displayContext.nowMs} size={dialSize} />
          {isSuggestedTask && (
            <TextButton label="Focus on this" onPress={() => actions.focusTask(task.id)} />
          )}
        </View>
        <View style={styles.cards}>
          {task.details.length > 0 && <DetailsCard details={task.details} />}
          {hasNotes && <NotesCard taskId={task.id} notes={task.notes} />}
        </View>
      </ScrollView>
      {isCountdownPinned && <PinnedCountdown task={task} currentMinuteMs={displayContext.nowMs} />}
      <FocusButtons task={task} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.md },
  centered: { justifyContent: 'center' },
  heading: { gap: 2, paddingVertical: SPACING.xs, borderRadius: RADIUS.control },
  dialAlone: { alignItems: 'center', marginTop: SPACING.lg },
  dialAboveText: { alignItems: 'center', marginTop: SPACING.xs, marginBottom: SPACING.md },
  cards: { gap: SPACING.sm },
});
