import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Text, UserText } from '@/components/ui/text';
import type { Task } from '@/domain/types';
import { createStylesHook, useTheme } from '@/hooks/use-theme';
import { PRESS_DURATION_MS, RADIUS, SCREEN_GUTTER, SPACING } from '@/theme/metrics';

import { useLiveCountdown } from './use-live-countdown';

export const PINNED_COUNTDOWN_HEIGHT = 56;

interface PinnedCountdownProps {
  readonly task: Task;
  readonly currentMinuteMs: number;
}

/** Stands in for the dial once that has scrolled away. A screen reader still has the dial. */
export function PinnedCountdown({ task, currentMinuteMs }: PinnedCountdownProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { digits, urgency, usedFraction } = useLiveCountdown(task, currentMinuteMs);

  return (
    <Animated.View aria-hidden entering={FadeIn.duration(PRESS_DURATION_MS)} style={styles.header}>
      <View style={styles.line}>
        <UserText variant="rowTitle" numberOfLines={1} isCompact style={styles.title}>
          {task.title}
        </UserText>
        <Text variant="sheetTitle" color={urgency} isTabular isCompact>
          {urgency === 'overdue' ? `Overdue ${digits}` : digits}
        </Text>
      </View>
      <View style={[styles.bar, { backgroundColor: colors[urgency].tint }]}>
        <View
          style={[
            styles.bar,
            { width: `${usedFraction * 100}%`, backgroundColor: colors[urgency].solid },
          ]}
        />
      </View>
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: PINNED_COUNTDOWN_HEIGHT,
    paddingHorizontal: SCREEN_GUTTER + SPACING.xs,
    paddingBottom: SPACING.sm,
    backgroundColor: colors.background,
  },
  line: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  bar: { height: 4, borderRadius: RADIUS.round },
}));
