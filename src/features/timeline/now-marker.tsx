import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { getScaleTicks } from '@/domain/tasks/bar-scale';
import { describeDuration } from '@/domain/time/countdown';
import { createStylesHook } from '@/hooks/use-theme';
import { RADIUS, SPACING } from '@/theme/metrics';

import { BAR_LEFT } from './timeline-layout';

const PILL_LEFT = 10;
const PILL_HEIGHT = 24;
const LINE_WIDTH = 2;
const TICK_HEIGHT = 8;
const TICK_LABEL_WIDTH = 56;

interface NowMarkerProps {
  readonly scaleMs: number;
  readonly barWidth: number;
}

/** The start of the axis, and the scale on which every bar is drawn. */
export const NowMarker = memo(function NowMarker({
  scaleMs,
  barWidth,
}: NowMarkerProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={`Now. A full bar is ${describeDuration(scaleMs)}.`}
      style={styles.marker}
    >
      <View style={[styles.line, { width: barWidth }]} />
      {getScaleTicks(scaleMs).map(({ label, fraction }) => (
        <View
          key={label}
          style={[
            styles.tick,
            { left: BAR_LEFT + fraction * barWidth - (TICK_LABEL_WIDTH + LINE_WIDTH) / 2 },
          ]}
        >
          <Text variant="footnote" weight="medium" color="mutedText" isCompact>
            {label}
          </Text>
          <View style={styles.tickLine} />
        </View>
      ))}
      <View style={styles.pill}>
        <Text variant="caption" weight="semibold" color="onAccent" isCompact>
          Now
        </Text>
      </View>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  marker: { height: 38, marginTop: SPACING.sm, justifyContent: 'flex-end' },
  pill: {
    width: BAR_LEFT - PILL_LEFT,
    height: PILL_HEIGHT,
    marginLeft: PILL_LEFT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent.solid,
  },
  line: {
    position: 'absolute',
    left: BAR_LEFT,
    bottom: (PILL_HEIGHT - LINE_WIDTH) / 2,
    height: LINE_WIDTH,
    backgroundColor: colors.accent.solid,
  },
  tick: {
    position: 'absolute',
    bottom: (PILL_HEIGHT - TICK_HEIGHT) / 2,
    width: TICK_LABEL_WIDTH,
    alignItems: 'center',
  },
  tickLine: {
    width: LINE_WIDTH,
    height: TICK_HEIGHT,
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent.solid,
  },
}));
