import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { playSelectionHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatScale, getScaleTicks } from '@/domain/tasks/bar-scale';
import { listRulerDots } from '@/domain/tasks/ruler-dots';
import { countDueWithin, countOverdueTasks } from '@/domain/tasks/task-order';
import { formatCount } from '@/domain/text/number-format';
import type { FormatContext } from '@/domain/time/date-format';
import type { Task } from '@/domain/types';
import { createStylesHook } from '@/hooks/use-theme';
import { RADIUS, SPACING } from '@/theme/metrics';

import { RulerDots } from './ruler-dots';
import { AXIS_CENTER_X, AXIS_WIDTH, BAR_LEFT, useBarWidth } from './timeline-layout';

const PILL_LEFT = 10;
const PILL_HEIGHT = 24;
const LINE_Y = 38;
const LINE_WIDTH = 2;
const TICK_LABEL_WIDTH = 48;

interface RulerProps {
  /** Open tasks in deadline order. */
  readonly tasks: readonly Task[];
  readonly scaleMs: number;
  readonly formatContext: FormatContext;
  /** When omitted, there is no other scale, and the ruler is not a button. */
  readonly onPress?: () => void;
}

/** The start of the axis, and the scale on which every bar is drawn, with a dot for each task. */
export function Ruler({ tasks, scaleMs, formatContext, onPress }: RulerProps): ReactElement {
  const styles = useStyles();
  const width = useBarWidth();
  // Enlarged, the scale's label would reach the first dots, so it moves above them.
  const isEnlarged = useWindowDimensions().fontScale > 1;
  const { nowMs } = formatContext;
  const taskCount = countDueWithin(tasks, nowMs, scaleMs) - countOverdueTasks(tasks, nowMs);
  const summary = `${formatCount(taskCount, 'deadline')} in the next ${formatScale(scaleMs)}`;

  const drawing = (
    <View aria-hidden style={[styles.ruler, isEnlarged && styles.enlargedRuler]}>
      <View style={[styles.scaleLabel, isEnlarged && styles.enlargedScaleLabel]}>
        <Text variant="footnote" color={onPress ? 'accent' : 'mutedText'} isCompact>
          {formatScale(scaleMs)}
        </Text>
        {onPress && <Icon name="zoom" size={11} color="accent" strokeWidth={2.5} />}
      </View>
      <View style={styles.stem} />
      <View style={[styles.line, { width }]} />
      <View style={styles.dots}>
        <RulerDots dots={listRulerDots(tasks, scaleMs, formatContext)} scaleWidth={width} />
      </View>
      {taskCount === 0 && (
        <Text
          variant="footnote"
          weight="medium"
          color="mutedText"
          isCentered
          isCompact
          style={[styles.emptyLabel, { width }]}
        >
          Nothing due in this time
        </Text>
      )}
      {getScaleTicks(scaleMs).map(({ label, fraction }) => (
        <View
          key={label}
          style={[
            styles.tick,
            { left: BAR_LEFT + fraction * width - (TICK_LABEL_WIDTH + LINE_WIDTH) / 2 },
          ]}
        >
          <View style={styles.tickLine} />
          <Text variant="footnote" weight="medium" color="mutedText" numberOfLines={1} isCompact>
            {label}
          </Text>
        </View>
      ))}
      <View style={styles.pill}>
        <Text variant="caption" weight="semibold" color="onAccent" isCompact>
          Now
        </Text>
      </View>
    </View>
  );

  return (
    <View style={styles.container}>
      {drawing}
      {onPress ? (
        <Touchable
          label={summary}
          accessibilityHint="Changes the scale of the bars."
          isRepeatable
          onPress={() => {
            playSelectionHaptic();
            onPress();
          }}
          targetStyle={styles.overlay}
          style={styles.surface}
        />
      ) : (
        <View accessible role="img" aria-label={summary} style={styles.overlay} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  // Continues the list's axis from the pill, over the fade at the top of the list.
  stem: {
    position: 'absolute',
    top: LINE_Y,
    bottom: -SPACING.md,
    left: AXIS_CENTER_X - AXIS_WIDTH / 2,
    width: AXIS_WIDTH,
    backgroundColor: colors.border,
    pointerEvents: 'none',
  },
  container: { zIndex: 1 },
  overlay: { position: 'absolute', inset: 0, paddingHorizontal: SPACING.xs },
  surface: { flex: 1, borderRadius: RADIUS.control },
  ruler: { height: LINE_Y + 18 },
  enlargedRuler: { height: LINE_Y + 24, marginTop: SPACING.lg },
  scaleLabel: {
    position: 'absolute',
    top: 5,
    left: PILL_LEFT - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 1,
  },
  enlargedScaleLabel: { top: -SPACING.md },
  pill: {
    position: 'absolute',
    top: LINE_Y - PILL_HEIGHT / 2,
    left: PILL_LEFT,
    width: BAR_LEFT - PILL_LEFT,
    height: PILL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent.solid,
  },
  line: {
    position: 'absolute',
    top: LINE_Y - LINE_WIDTH / 2,
    left: BAR_LEFT,
    height: LINE_WIDTH,
    backgroundColor: colors.accent.solid,
  },
  dots: {
    position: 'absolute',
    top: 0,
    left: BAR_LEFT,
    height: LINE_Y - 4,
    justifyContent: 'flex-end',
  },
  emptyLabel: { position: 'absolute', top: LINE_Y - 22, left: BAR_LEFT },
  tick: { position: 'absolute', top: LINE_Y, width: TICK_LABEL_WIDTH, alignItems: 'center' },
  tickLine: {
    width: LINE_WIDTH,
    height: 5,
    marginBottom: -1,
    borderRadius: 1,
    backgroundColor: colors.accent.solid,
  },
}));
