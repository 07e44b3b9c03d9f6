import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useToastClearance } from '@/components/overlay/toast-layout';
import { Text, UserText } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { Touchable } from '@/components/ui/touchable';
import { type DisplayContext, formatDeadline } from '@/domain/tasks/deadline-format';
import { getStepProgress, splitNoteBlocks } from '@/domain/tasks/note-steps';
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

const MIN_DIAL_SIZE = 184;
const MAX_DIAL_SIZE = 288;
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
  const toastClearance = useToastClearance();
  const [dialLayout, setDialLayout] = useState({ y: Infinity, height: MIN_DIAL_SIZE });
  const [isCountdownPinned, setIsCountdownPinned] = useState(false);

  const deadline = formatDeadline(task, displayContext);
  const hasNotes = splitNoteBlocks(task.notes).length > 0;
  const { doneCount, stepCount } = getStepProgress(task.notes);
  const areStepsDone = stepCount > 0 && doneCount === stepCount;
  const isSpaceLimited = isLargeText || height < SHORT_WINDOW_HEIGHT;
  // The pinned countdown appears as the dial's own digits reach it.
  const pinOffset = dialLayout.y + dialLayout.height / 2 - PINNED_COUNTDOWN_HEIGHT;

  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        onScroll={({ nativeEvent }) =>
          setIsCountdownPinned(nativeEvent.contentOffset.y > pinOffset)
        }
        scrollEventThrottle={32}
        contentContainerStyle={styles.content}
      >
        <View style={styles.spacer} />
        <Text role="heading" variant="overline" color="mutedText" isCentered>
          {isSuggestedTask ? 'Nearest deadline' : 'In focus'}
          {areStepsDone && (
            <Text variant="overline" color="calm">
              {' · All steps done'}
            </Text>
          )}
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
        {/* The dial takes the height that the text leaves, and its own size adds none. */}
        <View
          onLayout={({ nativeEvent }) => setDialLayout(nativeEvent.layout)}
          style={styles.dialArea}
        >
          <View style={styles.dial}>
            <CountdownDial
              task={task}
              currentMinuteMs={displayContext.nowMs}
              size={dialLayout.height}
            />
          </View>
        </View>
        {isSuggestedTask && (
          <View style={styles.focusButton}>
            <TextButton label="Focus on this" onPress={() => actions.focusTask(task.id)} />
          </View>
        )}
        <View style={styles.cards}>
          {task.details.length > 0 && <DetailsCard details={task.details} />}
          {hasNotes && <NotesCard taskId={task.id} notes={task.notes} />}
        </View>
        <View style={[styles.spacer, { minHeight: toastClearance }]} />
      </ScrollView>
      {isCountdownPinned && <PinnedCountdown task={task} currentMinuteMs={displayContext.nowMs} />}
      <FocusButtons task={task} />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: SPACING.sm,
  },
  heading: { gap: 2, paddingVertical: SPACING.xs, borderRadius: RADIUS.control },
  // The spacers centre the content, which moves only when a toast would otherwise cover it.
  spacer: { flex: 1 },
  dialArea: {
    // The dial takes spare height long before the spacers do.
    flexGrow: 1000,
    minHeight: MIN_DIAL_SIZE,
    maxHeight: MAX_DIAL_SIZE,
    marginTop: SPACING.xs,
    marginBottom: SPACING.md,
  },
  dial: { position: 'absolute', inset: 0, alignItems: 'center' },
  focusButton: { alignItems: 'center', marginTop: -SPACING.sm },
  cards: { gap: SPACING.sm },
});
