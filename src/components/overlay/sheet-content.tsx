/** Layout for what goes inside a sheet. */
import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '@/hooks/use-screen-metrics';
import { SCREEN_GUTTER, SPACING } from '@/theme/metrics';

import { useInitialFocus } from './use-initial-focus';
import { Text } from '../ui/text';

export const GRABBER_AREA_HEIGHT = 20;

/** Returns the distance from the top of the window to the top of the tallest sheet. */
export function useSheetTopInset(): number {
  return useSafeAreaInsets().top + SPACING.sm;
}

export function useMaxSheetContentHeight(): number {
  return useWindowDimensions().height - useSheetTopInset() - GRABBER_AREA_HEIGHT;
}

/** Returns the padding that keeps sheet content clear of the edges and the home indicator. */
export function useSheetPadding(): ViewStyle {
  return { paddingHorizontal: SCREEN_GUTTER, paddingBottom: useBottomInset() + SPACING.sm };
}

/** The root of sheet content that scrolls when it is taller than the screen. */
export function SheetScrollView({ children }: PropsWithChildren): ReactElement {
  return (
    <BottomSheetScrollView contentContainerStyle={useSheetPadding()}>
      {children}
    </BottomSheetScrollView>
  );
}

export function SheetHeader({ title, message }: { title: string; message?: string }): ReactElement {
  return (
    <View ref={useInitialFocus()} accessible style={styles.header}>
      <Text role="heading" variant="sheetTitle">
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="caption" color="mutedText">
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: 2,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
