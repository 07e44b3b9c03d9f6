import { useIsFocused, usePathname } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { discardToast, resumeToast } from '@/components/overlay/show-toast';
import { ToastHost } from '@/components/overlay/toast-host';
import { useContentWidth } from '@/hooks/use-screen-metrics';
import { useTheme } from '@/hooks/use-theme';
import { ADD_BUTTON_SIZE, BUTTON_HEIGHT, SPACING, TAB_BAR_HEIGHT } from '@/theme/metrics';

const MIN_WIDTH_FOR_TOAST_BESIDE_BUTTON = 375;
const PINNED_BUTTON_HEIGHTS: Readonly<Record<string, number>> = {
  '/': ADD_BUTTON_SIZE + SPACING.md,
  '/focus': 2 * (BUTTON_HEIGHT + SPACING.sm),
};

/** Keeps toasts clear of the buttons that a tab pins above the tab bar. */
export function TabsToastHost(): ReactElement | null {
  const isFocused = useIsFocused();
  const pathname = usePathname();
  const { isLargeText } = useTheme();
  const fitsBesideAddButton =
    useContentWidth() >= MIN_WIDTH_FOR_TOAST_BESIDE_BUTTON && !isLargeText;

  useEffect(() => {
    if (isFocused) resumeToast();
    else discardToast();
  }, [isFocused]);
  useEffect(() => discardToast, []);

  // The library sends toasts to whichever host rendered last, so a covered one must unmount.
  if (!isFocused) return null;
  if (pathname === '/' && fitsBesideAddButton) {
    return (
      <ToastHost bottomOffset={TAB_BAR_HEIGHT} trailingOffset={ADD_BUTTON_SIZE + SPACING.md} />
    );
  }
  return <ToastHost bottomOffset={TAB_BAR_HEIGHT + (PINNED_BUTTON_HEIGHTS[pathname] ?? 0)} />;
}
