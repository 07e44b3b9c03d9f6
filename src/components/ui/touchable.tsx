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
  readonly children?: ReactNode;
}

/** For `unstable_pressDelay`. Keeps a row from showing as pressed when a scroll or a swipe starts. */
export const ROW_PRESS_DELAY_MS = 45;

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
  children,
  ...pressableProps
}: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <GuardedPressable
      role={role}
      aria-label={label}
      style={[styles.target, targetStyle]}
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

function Surface({
  isPressed,
  style,
  children,
}: Pick<TouchableProps, 'style' | 'children'> & { isPressed: boolean }): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[style, PRESS_TRANSITION, isPressed && !isMotionReduced && styles.pressed]}
    >
      {children}
      {isPressed && (
        <View
          style={[
            styles.pressedOverlay,
            { borderRadius: StyleSheet.flatten([style]).borderRadius },
          ]}
        />
      )}
    </Animated.View>
  );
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
