import { usePathname } from 'expo-router';
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { OverlayHost } from '@/components/overlay/overlay-host';
import { ToastHost } from '@/components/overlay/toast-host';
import { ADD_BUTTON_SIZE, SPACING, TAB_BAR_HEIGHT } from '@/theme/metrics';

import { TabBar } from './tab-bar';
import { useNotificationResponses } from './use-notification-responses';
import { useStorageToasts } from './use-storage-toasts';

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

function TabsToastHost(): ReactElement {
  const hasAddButton = usePathname() === '/';
  return (
    <ToastHost
      bottomOffset={TAB_BAR_HEIGHT}
      trailingOffset={hasAddButton ? ADD_BUTTON_SIZE + SPACING.md : 0}
    />
  );
}
