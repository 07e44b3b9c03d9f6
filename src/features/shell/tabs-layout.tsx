import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { OverlayHost } from '@/components/overlay/overlay-host';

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
    </OverlayHost>
  );
}
