import type { ReactElement } from 'react';
import { Text as NativeText, View } from 'react-native';

import { Chip, ChipGroup } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { listDayShortcuts } from '@/domain/tasks/day-shortcuts';
import { getDatePart } from '@/domain/time/wall-clock';
import { useCurrentMinute } from '@/hooks/use-current-time';
import { useDisplayContext } from '@/hooks/use-display-context';
import { createStylesHook, useTheme } from '@/hooks/use-theme';
import { CARD_PADDING, RADIUS, SPACING } from '@/theme/metrics';
import { FONT_FAMILIES } from '@/theme/typography';

import { applyReading, confirmReading, getEntryDeadline, getEntryParts } from './deadline-entry';
import { formatInOwnZone, formatWithDate } from './deadline-text';
import { useEditorState, useEditorStore, usePickParts } from './editor-store';
import type { TypedDeadline } from './task-draft';
import { ignorePhrase, listReadings } from './typed-deadline';

/** What was read in the title, or else the day chips of a new task. */
export function DeadlineSuggestions(): ReactElement | null {
  const styles = useStyles();
  const isNewTask = useEditorState((state) => state.taskId === null);
  const typedDeadline = useEditorState((state) => state.typedDeadline);
  const appliedReading = useEditorState((state) => state.deadlineEntry.appliedReading);

  if (!typedDeadline) {
    return isNewTask ? (
      <View style={styles.container}>
        <DayChips />
      </View>
    ) : null;
  }
  return (
    <View style={styles.container}>
      {(!appliedReading || typedDeadline.alternatives.length > 0) && (
        <ReadingChips typedDeadline={typedDeadline} />
      )}
      {appliedReading && <PhraseStrip phrase={appliedReading.reading.phrase} />}
    </View>
  );
}

function DayChips(): ReactElement {
  const { isLargeText } = useTheme();
  const nowMs = useCurrentMinute();
  const pickParts = usePickParts();
  const parts = getEntryParts(useEditorState((state) => state.deadlineEntry));

  return (
    <ChipGroup>
      {listDayShortcuts(parts.time, parts.timeZone, nowMs).map(({ label, date, time }) => (
        <Chip
          key={label}
          label={label}
          role="radio"
          state={date === parts.date ? 'selected' : 'unselected'}
          onPress={() => pickParts({ date, time })}
          isStretched={!isLargeText}
        />
      ))}
    </ChipGroup>
  );
}

/** Each chip names the deadline that it would give, picked parts included. */
function ReadingChips({ typedDeadline }: { typedDeadline: TypedDeadline }): ReactElement {
  const styles = useStyles();
  const editorStore = useEditorStore();
  const displayContext = useDisplayContext();
  const deadlineEntry = useEditorState((state) => state.deadlineEntry);
  const options = listReadings(typedDeadline).map((reading) => {
    const nextEntry = applyReading(deadlineEntry, reading, displayContext.nowMs);
    return { reading, nextEntry, deadline: getEntryDeadline(nextEntry) ?? reading };
  });
  const dateCount = new Set(options.map(({ deadline }) => getDatePart(deadline.wallClock))).size;
  const formatDeadline = dateCount > 1 ? formatWithDate : formatInOwnZone;

  return (
    <ChipGroup>
      <Text variant="caption" color="mutedText" style={styles.question}>
        {options.length > 1 ? 'Which?' : 'Due then?'}
      </Text>
      {options.map(({ reading, nextEntry, deadline }) => {
        const isApplied = deadlineEntry.appliedReading?.reading.deadlineUtc === reading.deadlineUtc;
        return (
          <Chip
            key={reading.deadlineUtc}
            label={formatDeadline(deadline, displayContext)}
            role="radio"
            state={isApplied ? 'selected' : 'unselected'}
            onPress={() => editorStore.setState({ deadlineEntry: confirmReading(nextEntry) })}
          />
        );
      })}
    </ChipGroup>
  );
}

function PhraseStrip({ phrase }: { phrase: string }): ReactElement {
  const styles = useStyles();
  const editorStore = useEditorStore();

  return (
    <View style={styles.strip}>
      <Icon name="calendarCheck" color="accent" />
      <Text variant="chip" weight="regular" color="accent" style={styles.stripText}>
        Due date from <NativeText style={styles.phrase}>{phrase}</NativeText>
      </Text>
      <IconButton
        label={`Ignore “${phrase}”`}
        icon="close"
        iconSize={18}
        color="accent"
        onPress={() => editorStore.setState(ignorePhrase)}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { gap: SPACING.xs, marginTop: 6 },
  question: { alignSelf: 'center', marginLeft: SPACING.xs },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: CARD_PADDING,
    borderRadius: RADIUS.control,
    backgroundColor: colors.accent.tint,
  },
  phrase: { fontFamily: FONT_FAMILIES.semibold },
  stripText: { flex: 1, paddingLeft: 10, paddingVertical: SPACING.sm },
}));
