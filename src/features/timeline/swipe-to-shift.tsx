import { type ReactElement, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  cancelAnimation,
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playSelectionHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { ShiftDirection } from '@/domain/tasks/shift';
import { createStylesHook } from '@/hooks/use-theme';
import { LAYOUT_DURATION_MS } from '@/theme/metrics';

const ACTIVATION_DISTANCE = 12;
const THRESHOLD_DISTANCE = 64;
const TILE_WIDTH = 88;
const MAX_DISTANCE = 120;
const RETURN_SPRING = { duration: LAYOUT_DURATION_MS, dampingRatio: 1 };

interface SwipeToShiftProps {
  /** A change resets the swipe, because the list recycles this component. */
  readonly taskId: string;
  /** The row must be opaque, because the tiles are behind it. */
  readonly backgroundColor: string;
  readonly onSwipe: (direction: ShiftDirection) => void;
  readonly children: (isSwiping: boolean) => ReactElement;
}

/** Slides a row over a labelled tile. Released past the threshold, it calls `onSwipe`. */
export function SwipeToShift({
  taskId,
  backgroundColor,
  onSwipe,
  children,
}: SwipeToShiftProps): ReactElement {
  const styles = useStyles();
  const offsetX = useSharedValue(0);
  const [swipingTaskId, setSwipingTaskId] = useState<string | null>(null);
  const isSwiping = swipingTaskId === taskId;

  useLayoutEffect(() => offsetX.set(0), [offsetX, taskId]);

  const pan = Gesture.Pan()
    .withTestId(`swipe-${taskId}`)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => {
      // Interrupting the previous swipe's spring runs its callback, which must not end this swipe.
      cancelAnimation(offsetX);
      scheduleOnRN(setSwipingTaskId, taskId);
    })
    .onUpdate(({ translationX }) => {
      const wasPastThreshold = Math.abs(offsetX.get()) >= THRESHOLD_DISTANCE;
      const isPastThreshold = Math.abs(translationX) >= THRESHOLD_DISTANCE;
      if (isPastThreshold !== wasPastThreshold) scheduleOnRN(playSelectionHaptic);
      offsetX.set(clamp(translationX, -MAX_DISTANCE, MAX_DISTANCE));
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= THRESHOLD_DISTANCE) {
        scheduleOnRN(onSwipe, translationX > 0 ? 'postpone' : 'advance');
      }
      offsetX.set(withSpring(0, RETURN_SPRING, () => scheduleOnRN(setSwipingTaskId, null)));
    });

  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>
        {isSwiping && (
          <View aria-hidden style={styles.tiles}>
            <Tile direction="postpone" label="Postpone" />
            <Tile direction="advance" label="Advance" />
          </View>
        )}
        <Animated.View style={[{ backgroundColor }, rowStyle]}>{children(isSwiping)}</Animated.View>
      </View>
    </GestureDetector>
  );
}

function Tile({ direction, label }: { direction: ShiftDirection; label: string }): ReactElement {
  return (
    <View style={useStyles().tile}>
      <Icon name={direction} size={22} color="onAccent" />
      <Text variant="footnote" color="onAccent" isCompact>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tiles: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    backgroundColor: colors.accent.solid,
  },
  tile: { width: TILE_WIDTH, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
