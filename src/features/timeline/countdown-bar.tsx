import { type ReactElement, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { getBarFraction } from '@/domain/tasks/bar-scale';
import { getUrgency } from '@/domain/time/countdown';
import { useTheme } from '@/hooks/use-theme';
import { createHatchPath, HATCH_OPACITY, HATCH_STROKE_WIDTH } from '@/theme/hatch';
import { BAR_HEIGHT, GROWTH_DURATION_MS, LAYOUT_DURATION_MS } from '@/theme/metrics';

import type { RowEmphasis } from './row-emphasis';

const DISTANT_BAR_HEIGHT = 2;

const animations = css.create({
  growth: {
    transformOrigin: 'left',
    animationName: css.keyframes({
      from: { transform: [{ scaleX: 0 }] },
      to: { transform: [{ scaleX: 1 }] },
    }),
    animationDuration: GROWTH_DURATION_MS,
    animationTimingFunction: 'ease-out',
  },
});

interface CountdownBarProps {
  readonly taskId: string;
  readonly emphasis: RowEmphasis;
  readonly remainingMs: number;
  readonly scaleMs: number;
  /** The length of a full bar. */
  readonly width: number;
}

export function CountdownBar({
  taskId,
  emphasis,
  remainingMs,
  scaleMs,
  width,
}: CountdownBarProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const length = Math.max(Math.round(getBarFraction(remainingMs, scaleMs) * width), BAR_HEIGHT);
  // A recycled bar takes its new task's length at once. Any other change of length is animated.
  const [drawn, setDrawn] = useState({ taskId, length, isRecycled: false });
  if (drawn.taskId !== taskId || drawn.length !== length)
    setDrawn({ taskId, length, isRecycled: drawn.taskId !== taskId });

  const urgency = getUrgency(remainingMs);
  const { solid, tint } = colors[urgency];
  if (urgency === 'overdue') {
    return (
      <View style={[styles.bar, { backgroundColor: tint }]}>
        <Hatching width={width} color={solid} />
      </View>
    );
  }

  const isBeyondScale = remainingMs > scaleMs;
  const trackColor = { next: `${solid}33`, normal: colors.fill, distant: 'transparent' }[emphasis];
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: trackColor },
        emphasis === 'distant' && styles.distant,
      ]}
    >
      <Animated.View
        style={[
          styles.bar,
          !isMotionReduced && animations.growth,
          {
            width: length,
            backgroundColor: isBeyondScale ? 'transparent' : solid,
            transitionProperty: 'width',
            transitionDuration: drawn.isRecycled || isMotionReduced ? 0 : LAYOUT_DURATION_MS,
          },
        ]}
      >
        {isBeyondScale && <FadingFill width={width} color={solid} />}
      </Animated.View>
    </View>
  );
}

interface FillProps {
  readonly width: number;
  readonly color: string;
}

function FadingFill({ width, color }: FillProps): ReactElement {
  const gradientId = useId();
  return (
    <Svg width={width} height={BAR_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId}>
          <Stop offset={0.7} stopColor={color} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={BAR_HEIGHT} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

function Hatching({ width, color }: FillProps): ReactElement {
  return (
    <Svg width={width} height={BAR_HEIGHT}>
      <Path
        d={createHatchPath(width)}
        stroke={color}
        strokeWidth={HATCH_STROKE_WIDTH}
        strokeOpacity={HATCH_OPACITY}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2, overflow: 'hidden' },
  distant: { height: DISTANT_BAR_HEIGHT, opacity: 0.5 },
});
