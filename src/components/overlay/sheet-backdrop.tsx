import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { createStylesHook } from '@/hooks/use-theme';

import { GuardedPressable } from '../ui/guarded-pressable';

interface SheetBackdropProps {
  /** Runs from -1 (closed) to 0 (open). */
  readonly animatedIndex: SharedValue<number>;
  readonly onPress: () => void;
}

/**
 * iOS ignores touches on a view of opacity 0, so only the scrim inside the button fades. A tap
 * then also dismisses a sheet that has failed to slide in.
 */
export function SheetBackdrop({ animatedIndex, onPress }: SheetBackdropProps): ReactElement {
  const styles = useStyles();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  return (
    <GuardedPressable
      role="button"
      aria-label="Close"
      onPress={onPress}
      // VoiceOver would otherwise tap the centre of the screen, which a tall sheet covers.
      onAccessibilityTap={() => onPress()}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View style={[styles.scrim, fadeStyle]} />
    </GuardedPressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));
