import { memo, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { Chip, ChipGroup } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { listDayShortcuts } from '@/domain/tasks/day-shortcuts';
import { getTimePart } from '@/domain/time/wall-clock';
import { useDisplayContext } from '@/hooks/use-display-context';
import { createStylesHook, useTheme } from '@/hooks/use-theme';
import { CARD_PADDING, MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/theme/metrics';

import { acceptSuggestion, findSuggestion, formatInOwnZone } from './deadline-suggestion';
import { setWallClock, useEditorState, useEditorStore } from './editor-store';

/** The day chips of a new task, or in their place the deadline typed in its title. */
export function DeadlineShortcuts(): ReactElement {
  const styles = useStyles();
  const editorStore = useEditorStore();
  const displayContext = useDisplayContext();
  const title = useEditorState((state) => state.title);
  const timeZone = useEditorState((state) => state.deadline.timeZone);
  const suggestion = useMemo(
    () => findSuggestion(title, timeZone, displayContext),
    [title, timeZone, displayContext],
  );

  return (
    <View style={styles.container}>
      {suggestion ? (
        <Touchable
          label={`${formatInOwnZone(suggestion, displayContext)}, use as deadline`}
          onPress={() => acceptSuggestion(editorStore, suggestion)}
          style={styles.suggestion}
        >
          <Icon name="calendarCheck" color="accent" />
          <Text variant="chip" color="accent" style={styles.suggestionText}>
            {formatInOwnZone(suggestion, displayContext)}
          </Text>
          <Text variant="chip" weight="semibold" color="accent">
            Use
          </Text>
        </Touchable>
      ) : (
        <DayChips nowMs={displayContext.nowMs} />
      )}
    </View>
  );
}

const DayChips = memo(function DayChips({ nowMs }: { nowMs: number }): ReactElement {
  const editorStore = useEditorStore();
  const { isLargeText } = useTheme();
  const deadline = useEditorState((state) => state.deadline);
  return (
    <ChipGroup>
      {listDayShortcuts(getTimePart(deadline.wallClock), deadline.timeZone, nowMs).map(
        ({ label, wallClock }) => (
          <Chip
            key={label}
            label={label}
            role="radio"
            state={wallClock === deadline.wallClock ? 'selected' : 'unselected'}
            onPress={() => setWallClock(editorStore, wallClock)}
            isStretched={!isLargeText}
          />
        ),
      )}
    </ChipGroup>
  );
});

const useStyles = createStylesHook((colors) => ({
  container: { marginTop: 6 },
  suggestion: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.accent.tint,
  },
  suggestionText: { flex: 1 },
}));
