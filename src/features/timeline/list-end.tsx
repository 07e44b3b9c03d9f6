import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { Series } from '@/domain/repeat/series';
import { hasOccurrenceIn } from '@/domain/tasks/free-time';
import { createStylesHook } from '@/hooks/use-theme';
import { CARD_PADDING, RADIUS, SCREEN_GUTTER, SPACING } from '@/theme/metrics';

import { FreeTimeRow } from './axis';
import { CARD_LEFT } from './timeline-layout';

interface ListEndProps {
  /** The deadline of the last task. It is undefined when every task is overdue. */
  readonly lastDeadlineUtc: string | undefined;
  readonly seriesList: readonly Series[];
}

/** Follows the last open task. With no next deadline, it takes the position of that card. */
export function ListEnd({ lastDeadlineUtc, seriesList }: ListEndProps): ReactElement {
  const styles = useStyles();
  if (lastDeadlineUtc !== undefined) {
    const range = { startMs: Date.parse(lastDeadlineUtc), endMs: Infinity };
    const hasRepeats = hasOccurrenceIn(range, seriesList);
    return (
      <FreeTimeRow label={hasRepeats ? 'Only repeats after this' : 'Nothing due after this'} />
    );
  }
  return (
    <View accessible style={styles.card}>
      <Text variant="sheetTitle" color="calm">
        Nothing else is due
      </Text>
      <Text variant="caption" color="mutedText">
        Tick off what’s finished, or swipe a task to give it a new deadline.
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: SPACING.xs,
    marginTop: SPACING.lg,
    marginLeft: CARD_LEFT,
    marginRight: SCREEN_GUTTER,
    padding: CARD_PADDING,
    borderRadius: RADIUS.card,
    backgroundColor: colors.calm.tint,
  },
}));
