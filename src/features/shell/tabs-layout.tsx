import { usePathname } from 'expo-router';
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { OverlayHost } from '@/components/overlay/overlay-host';
import { ToastHost } from '@/components/overlay/toast-host';
import { useContentWidth } from '@/hooks/use-screen-metrics';
import { useTheme } from '@/hooks/use-theme';
import { ADD_BUTTON_SIZE, SPACING, TAB_BAR_HEIGHT } from '@/theme/metrics';

import { TabBar } from './tab-bar';
import { useNotificationResponses } from './use-notification-responses';
import { useStorageToasts } from './use-storage-toasts';

const MIN_WIDTH_FOR_TOAST_BESIDE_BUTTON = 375;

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

/** Keeps toasts clear of the Timeline's add button: beside it, or above it when space is short. */
function TabsToastHost(): ReactElement {
  const hasAddButton = usePathname() === '/';
  const { isLargeText } = useTheme();
  const fitsBesideButton = useContentWidth() >= MIN_WIDTH_FOR_TOAST_BESIDE_BUTTON && !isLargeText;
  const buttonClearance = hasAddButton ? ADD_BUTTON_SIZE + SPACING.md : 0;

  return fitsBesideButton ? (
    <ToastHost bottomOffset={TAB_BAR_HEIGHT} trailingOffset={buttonClearance} />
  ) : (
    <ToastHost bottomOffset={TAB_BAR_HEIGHT + buttonClearance} />
  );
}
