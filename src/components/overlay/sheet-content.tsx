/** Layout for what goes inside a sheet. */
import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, type PropsWithChildren, type ReactElement, use } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { useBottomInset } from '@/hooks/use-screen-metrics';
import { SCREEN_GUTTER, SPACING } from '@/theme/metrics';

import { useInitialFocus } from './use-initial-focus';
import { Text } from '../ui/text';

export const DRAG_INDICATOR_AREA_HEIGHT = 20;

/** The distance from the top of the window to the top of the open sheet at its tallest. */
export const SheetTopInsetContext = createContext(0);

export function useMaxSheetContentHeight(): number {
  return useWindowDimensions().height - use(SheetTopInsetContext) - DRAG_INDICATOR_AREA_HEIGHT;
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
