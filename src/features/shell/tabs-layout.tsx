import { usePathname } from 'expo-router';
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { OverlayHost } from '@/components/overlay/overlay-host';
import { ToastHost } from '@/components/overlay/toast-host';
import { useContentWidth } from '@/hooks/use-screen-metrics';
import { useTheme } from '@/hooks/use-theme';
import { ADD_BUTTON_SIZE, BUTTON_HEIGHT, SPACING, TAB_BAR_HEIGHT } from '@/theme/metrics';

import { TabBar } from './tab-bar';
import { useNotificationResponses } from './use-notification-responses';
import { useStorageToasts } from './use-storage-toasts';

const MIN_WIDTH_FOR_TOAST_BESIDE_BUTTON = 375;
const PINNED_BUTTON_HEIGHTS: Readonly<Record<string, number>> = {
  '/': ADD_BUTTON_SIZE + SPACING.md,
  '/focus': 2 * (BUTTON_HEIGHT + SPACING.sm),
};

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabsLayout(): ReactElement {
  useNotificationResponses();
  useStorageToasts();

  return (
    <OverlayHost>
      <Tabs tabBar={renderTabBar} screenOptions={{ headerShown: false }} />
      <TabsToastHost />
    </OverlayHost>
  );
}

/** Keeps toasts clear of the buttons that a tab pins above the tab bar. */
function TabsToastHost(): ReactElement {
  const pathname = usePathname();
  const { isLargeText } = useTheme();
  const fitsBesideAddButton =
    useContentWidth() >= MIN_WIDTH_FOR_TOAST_BESIDE_BUTTON && !isLargeText;

  if (pathname === '/' && fitsBesideAddButton) {
    return (
      <ToastHost bottomOffset={TAB_BAR_HEIGHT} trailingOffset={ADD_BUTTON_SIZE + SPACING.md} />
    );
  }
  return <ToastHost bottomOffset={TAB_BAR_HEIGHT + (PINNED_BUTTON_HEIGHTS[pathname] ?? 0)} />;
}
