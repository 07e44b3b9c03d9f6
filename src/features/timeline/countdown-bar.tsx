import { memo, type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { getBarFraction } from '@/domain/tasks/bar-scale';
import { getUrgency } from '@/domain/time/countdown';
import { createStylesHook, useTheme } from '@/hooks/use-theme';
import { createHatchPath, HATCH_OPACITY, HATCH_STROKE_WIDTH } from '@/theme/hatch';
import { BAR_HEIGHT, GROWTH_DURATION_MS } from '@/theme/metrics';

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
  readonly remainingMs: number;
  readonly scaleMs: number;
  /** The length of a full bar. */
  readonly width: number;
}

export function CountdownBar({ remainingMs, scaleMs, width }: CountdownBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const urgency = getUrgency(remainingMs);
  return (
    <View style={[styles.track, urgency === 'overdue' && styles.overdueTrack]}>
      {urgency === 'overdue' && <Hatching width={width} color={colors.overdue.solid} />}
      <Bar
        length={Math.max(Math.round(getBarFraction(remainingMs, scaleMs) * width), BAR_HEIGHT)}
        width={width}
        color={colors[urgency].solid}
        isBeyondScale={remainingMs > scaleMs}
      />
    </View>
  );
}

interface BarProps {
  readonly length: number;
  readonly width: number;
  readonly color: string;
  /** Fades the end of the bar out. */
  readonly isBeyondScale: boolean;
}

const Bar = memo(function Bar({ length, width, color, isBeyondScale }: BarProps): ReactElement {
  const gradientId = useId();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View style={!isMotionReduced && animations.growth}>
      <Svg width={width} height={BAR_HEIGHT}>
        {isBeyondScale && (
          <Defs>
            <LinearGradient id={gradientId}>
              <Stop offset={0.75} stopColor={color} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </LinearGradient>
          </Defs>
        )}
        <Rect
          width={length}
          height={BAR_HEIGHT}
          rx={BAR_HEIGHT / 2}
          fill={isBeyondScale ? `url(#${gradientId})` : color}
        />
      </Svg>
    </Animated.View>
  );
});

const Hatching = memo(function Hatching({
  width,
  color,
}: Pick<BarProps, 'width' | 'color'>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.hatching}>
      <Svg width={width} height={BAR_HEIGHT}>
        <Path
          d={createHatchPath(width)}
          stroke={color}
          strokeWidth={HATCH_STROKE_WIDTH}
          strokeOpacity={HATCH_OPACITY}
        />
      </Svg>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  track: {
    height: BAR_HEIGHT,
    marginBottom: 2,
    borderRadius: BAR_HEIGHT / 2,
    backgroundColor: colors.fill,
    overflow: 'hidden',
  },
  overdueTrack: { backgroundColor: colors.overdue.tint },
  hatching: { position: 'absolute', inset: 0 },
}));
