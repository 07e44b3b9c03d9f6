import BottomSheet, {
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  type ReactElement,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle } from 'react-native-reanimated';

import { useContentWidth } from '@/hooks/use-screen-metrics';
import { createStylesHook } from '@/hooks/use-theme';
import { LAYOUT_DURATION_MS, RADIUS } from '@/theme/metrics';

import { type SheetOptions, useOverlays } from './overlay-context';
import { GRABBER_AREA_HEIGHT, useSheetTopInset } from './sheet-content';
import { useDismissTriggers } from './use-dismiss-triggers';

export interface SheetRef {
  close(onClosed?: () => void): void;
}

interface SheetProps extends SheetOptions {
  readonly ref: Ref<SheetRef>;
  readonly onClosed: () => void;
}

const CLOSE_TIMEOUT_MS = LAYOUT_DURATION_MS + 100;
const ANIMATION = { duration: LAYOUT_DURATION_MS, easing: Easing.out(Easing.cubic) };

/** Opens when mounted and sizes itself to its content. */
export function Sheet({
  ref,
  label,
  content,
  isContentPanDisabled,
  onClosed,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const topInset = useSheetTopInset();
  const sideMargin = (useWindowDimensions().width - useContentWidth()) / 2;
  const bottomSheetRef = useRef<BottomSheet>(null);
  const closeCallbackRef = useRef<(() => void) | undefined>(undefined);
  // A closing sheet ignores touches, so a double tap runs its action once.
  const [isClosing, setIsClosing] = useState(false);

  function closeSheet(callback?: () => void): void {
    closeCallbackRef.current ??= callback;
    setIsClosing(true);
    bottomSheetRef.current?.forceClose();
  }

  function handleClosed(): void {
    onClosed();
    closeCallbackRef.current?.();
    closeCallbackRef.current = undefined;
  }

  // The library drops a close that comes before its first layout, or that a drag interrupts.
  const finishClosing = useEffectEvent(handleClosed);
  useEffect(() => {
    if (!isClosing) return;
    const timeoutId = setTimeout(() => finishClosing(), CLOSE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isClosing]);

  useImperativeHandle(ref, () => ({ close: closeSheet }));
  useDismissTriggers(closeSheet);

  return (
    <View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={label}
      onAccessibilityEscape={() => closeSheet()}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        ref={bottomSheetRef}
        // By default the whole sheet is one accessibility element, which hides its controls.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        enableContentPanningGesture={!isContentPanDisabled}
        animationConfigs={ANIMATION}
        topInset={topInset}
        style={{ marginHorizontal: sideMargin }}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={SheetDragIndicator}
        onClose={handleClosed}
      >
        {content}
      </BottomSheet>
      {isClosing && <View collapsable={false} style={styles.touchBlocker} />}
    </View>
  );
}

function Backdrop({ animatedIndex, style }: BottomSheetBackdropProps): ReactElement {
  const styles = useStyles();
  const { closeSheet } = useOverlays();
  // The index runs from -1 (closed) to 0 (open).
  const fadeStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  return (
    <Animated.View style={[style, fadeStyle]}>
      <Pressable
        role="button"
        aria-label="Close"
        onPress={() => closeSheet()}
        style={styles.scrim}
      />
    </Animated.View>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function SheetDragIndicator(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grabberArea}>
      <View style={styles.grabber} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  background: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    pointerEvents: 'none',
  },
  grabberArea: { height: GRABBER_AREA_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  grabber: {
    width: 36,
    height: 4,
    borderRadius: RADIUS.round,
    backgroundColor: colors.decorativeIcon,
    opacity: 0.6,
  },
  touchBlocker: { position: 'absolute', inset: 0 },
}));
