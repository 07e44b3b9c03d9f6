import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { createStylesHook } from '@/hooks/use-theme';
import { MIN_TOUCH_TARGET, PRESS_DURATION_MS, PRESS_SCALE_FACTOR } from '@/theme/metrics';

import { GuardedPressable, type GuardedPressableProps } from './guarded-pressable';

export interface TouchableProps extends Omit<GuardedPressableProps, 'style' | 'children'> {
  /** What a screen reader says. */
  readonly label: string;
  /** The visible surface, which may be smaller than the touch target. */
  readonly style?: StyleProp<ViewStyle>;
  /** The touch target, for its layout among siblings. */
  readonly targetStyle?: StyleProp<ViewStyle>;
  /** Set on a row or a part of one. A press darkens it without scaling it. */
  readonly isInRow?: boolean;
  readonly children?: ReactNode;
}

/** Keeps a row from showing as pressed when a scroll or a swipe starts. */
const ROW_PRESS_DELAY_MS = 45;

const PRESS_TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: PRESS_DURATION_MS,
  transitionTimingFunction: 'ease-out',
} as const;

/** The base of every control: a role, a label, a 44 pt target and feedback while pressed. */
export function Touchable({
  label,
  role = 'button',
  style,
  targetStyle,
  isInRow = false,
  children,
  ...pressableProps
}: TouchableProps): ReactElement {
  const styles = useStyles();
  // An animated view costs more to mount and to recycle, which a list does for every row.
  const Surface = isInRow ? StaticSurface : ScalingSurface;
  return (
    <GuardedPressable
      role={role}
      aria-label={label}
      style={[styles.target, targetStyle]}
      unstable_pressDelay={isInRow ? ROW_PRESS_DELAY_MS : undefined}
      {...pressableProps}
    >
      {({ pressed }) => (
        // A control can be disabled during a press, as a card is when its swipe starts.
        <Surface isPressed={pressed && !pressableProps.disabled} style={style}>
          {children}
        </Surface>
      )}
    </GuardedPressable>
  );
}

interface SurfaceProps extends Pick<TouchableProps, 'style' | 'children'> {
  readonly isPressed: boolean;
}

function StaticSurface({ isPressed, style, children }: SurfaceProps): ReactElement {
  return (
    <View style={style}>
      {children}
      {isPressed && <PressedOverlay surfaceStyle={style} />}
    </View>
  );
}

function ScalingSurface({ isPressed, style, children }: SurfaceProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[style, PRESS_TRANSITION, isPressed && !isMotionReduced && styles.pressed]}
    >
      {children}
      {isPressed && <PressedOverlay surfaceStyle={style} />}
    </Animated.View>
  );
}

function PressedOverlay({ surfaceStyle }: { surfaceStyle: StyleProp<ViewStyle> }): ReactElement {
  const { borderRadius } = StyleSheet.flatten([surfaceStyle]);
  return <View style={[useStyles().pressedOverlay, { borderRadius }]} />;
}

const useStyles = createStylesHook((colors) => ({
  target: { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  pressed: { transform: [{ scale: PRESS_SCALE_FACTOR }] },
  pressedOverlay: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.pressedOverlay,
    pointerEvents: 'none',
  },
}));
