import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useBottomInset, useKeyboardHeight } from '@/hooks/use-screen-metrics';
import { MAX_CONTENT_WIDTH, SCREEN_GUTTER, SPACING } from '@/theme/metrics';

import { ToastCard } from './toast-card';
import { setToastHeight, useFooterHeight } from './toast-layout';
import { toastStore } from './toast-store';

/** Shows the toasts above the current screen's footers, or above the keyboard. */
export function BottomToastLayer(): ReactElement {
  const bottom = Math.max(useFooterHeight(), useBottomInset(), useKeyboardHeight());
  return <ToastLayer position={{ bottom }} />;
}

/** Shows the toasts under the status bar, clear of an open sheet or dialog. */
export function TopToastLayer(): ReactElement {
  return <ToastLayer position={{ top: useSafeAreaInsets().top }} />;
}

function ToastLayer({
  position,
}: {
  position: Pick<ViewStyle, 'top' | 'bottom'>;
}): ReactElement | null {
  const { undoToast, noticeToast } = useStore(toastStore);
  // The tabs keep their layer while a modal, which has its own, covers them.
  const isFocused = useIsFocused();
  if (!isFocused || (!undoToast && !noticeToast)) return null;

  // Undo is nearest to the layer's fixed edge, so that it stays still when a notice comes or goes.
  const flexDirection = position.top === undefined ? 'column-reverse' : 'column';
  return (
    <View
      onLayout={(event) => setToastHeight(event.nativeEvent.layout.height)}
      style={[styles.layer, position, { flexDirection }]}
    >
      {undoToast && <ToastCard toast={undoToast} />}
      {noticeToast && <ToastCard toast={noticeToast} />}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: SPACING.xs,
    pointerEvents: 'box-none',
  },
});
