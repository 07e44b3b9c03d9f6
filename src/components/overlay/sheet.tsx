import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import {
  type ReactElement,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Easing, useSharedValue } from 'react-native-reanimated';

import { useContentWidth } from '@/hooks/use-screen-metrics';
import { createStylesHook } from '@/hooks/use-theme';
import { LAYOUT_DURATION_MS, RADIUS } from '@/theme/metrics';

import type { SheetOptions } from './overlay-context';
import { SheetBackdrop } from './sheet-backdrop';
import { DRAG_INDICATOR_AREA_HEIGHT, SheetTopInsetContext } from './sheet-content';
import { TopToastLayer } from './toast-layer';
import { useDismissTriggers } from './use-dismiss-triggers';
import { useOverlayTopInset } from './use-overlay-top-inset';

export interface SheetRef {
  close(onClosed?: () => void): void;
}

interface SheetProps extends SheetOptions {
  readonly ref: Ref<SheetRef>;
  /** Whether a dialog is open above the sheet. */
  readonly isCovered: boolean;
  readonly onClosed: () => void;
}

const CLOSED_INDEX = -1;
const OPEN_INDEX = 0;
const OPEN_TIMEOUT_MS = 1000;
const CLOSE_TIMEOUT_MS = LAYOUT_DURATION_MS + 100;
const ANIMATION = { duration: LAYOUT_DURATION_MS, easing: Easing.out(Easing.cubic) };

/** Opens when mounted and sizes itself to its content. */
export function Sheet({
  ref,
  label,
  content,
  isContentPanDisabled,
  maxHeightFraction,
  isCovered,
  onClosed,
}: SheetProps): ReactElement {
  const topInset = useOverlayTopInset();
  const { width, height } = useWindowDimensions();
  const sideMargin = (width - useContentWidth()) / 2;
  const animatedIndex = useSharedValue(CLOSED_INDEX);
  const bottomSheetRef = useRef<BottomSheet>(null);
  const closeRequestRef = useRef<{ callback?: () => void }>(null);
  const hasClosedRef = useRef(false);
  const [isClosing, setIsClosing] = useState(false);

  function closeSheet(callback?: () => void): void {
    if (closeRequestRef.current) return;
    closeRequestRef.current = { callback };
    setIsClosing(true);
    bottomSheetRef.current?.forceClose();
  }

  // While JavaScript is busy, the library and the timeout below can both call this. A second
  // `onClosed` would remove the sheet that the callback has opened.
  function handleClosed(): void {
    if (hasClosedRef.current) return;
    hasClosedRef.current = true;
    onClosed();
    closeRequestRef.current?.callback?.();
  }

  // The library can drop its opening animation when it mounts while JavaScript is busy.
  useEffect(() => {
    if (isClosing) return;
    const timeoutId = setTimeout(() => {
      if (animatedIndex.get() <= CLOSED_INDEX) bottomSheetRef.current?.snapToIndex(OPEN_INDEX);
    }, OPEN_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isClosing, animatedIndex]);

  // It also drops a close that comes before its first layout, or that a drag interrupts.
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
      <SheetBackdrop animatedIndex={animatedIndex} onPress={closeSheet} />
      <BottomSheet
        ref={bottomSheetRef}
        // By default the whole sheet is one accessibility element, which hides its controls.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        enableContentPanningGesture={!isContentPanDisabled}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION}
        topInset={topInset}
        maxDynamicContentSize={maxHeightFraction && maxHeightFraction * height}
        style={{ marginHorizontal: sideMargin }}
        backgroundComponent={SheetBackground}
        handleComponent={SheetDragIndicator}
        onClose={handleClosed}
      >
        <SheetTopInsetContext value={topInset}>{content}</SheetTopInsetContext>
      </BottomSheet>
      {/* This view keeps touches from the controls of a sheet that is sliding away. */}
      {isClosing && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      {!isClosing && !isCovered && <TopToastLayer />}
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function SheetDragIndicator(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.dragIndicatorArea}>
      <View style={styles.dragIndicator} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  background: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    pointerEvents: 'none',
  },
  dragIndicatorArea: {
    height: DRAG_INDICATOR_AREA_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dragIndicator: {
    width: 36,
    height: 4,
    borderRadius: RADIUS.round,
    backgroundColor: colors.decorativeIcon,
    opacity: 0.6,
  },
}));
