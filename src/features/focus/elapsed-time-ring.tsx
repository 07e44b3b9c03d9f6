import { type ReactElement, useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';

import type { Urgency } from '@/domain/time/countdown';
import { useTheme } from '@/hooks/use-theme';
import { GROWTH_DURATION_MS } from '@/theme/metrics';

const STROKE_WIDTH = 12;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ElapsedTimeRingProps {
  readonly size: number;
  /** The filled share in [0, 1], clockwise from the top. */
  readonly fraction: number;
  readonly urgency: Urgency;
}

export function ElapsedTimeRing({ size, fraction, urgency }: ElapsedTimeRingProps): ReactElement {
  const { colors } = useTheme();
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;

  const growth = useSharedValue(0);
  useEffect(() => {
    growth.set(withTiming(1, { duration: GROWTH_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [growth]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - fraction * growth.get()),
  }));

  return (
    <Svg width={size} height={size}>
      <G transform={`translate(${size / 2} ${size / 2}) rotate(-90)`} fill="none">
        <Circle
          r={radius}
          fill={colors.surface}
          stroke={colors[urgency].tint}
          strokeWidth={STROKE_WIDTH}
        />
        <AnimatedCircle
          r={radius}
          stroke={colors[urgency].solid}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          animatedProps={arcProps}
        />
      </G>
    </Svg>
  );
}
