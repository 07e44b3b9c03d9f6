import { expoDevice } from '@/adapters/expo-device';
import type { Region } from '@/domain/types';
import type { Device } from '@/services/device';
import { Platform } from 'react-native';

import { FakeDevice } from './fakes/fake-device';
import type { FakeNotifier } from './fakes/fake-notifier';

/** A browser has no clock or week setting, so there they follow the locale. */
function readRegion(): Region {
  const region = expoDevice.getRegion();
  if (Platform.OS !== 'web') return region;
  const locale: Intl.Locale & { getWeekInfo?: () => { firstDay: number } } = new Intl.Locale(
    region.locale,
  );
  return {
    ...region,
    uses24HourClock: !new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12,
    firstWeekday: (locale.getWeekInfo?.().firstDay ?? 0) % 7,
  };
}

/** Follows the real device, except that a visit to the system settings allows notifications. */
export function createDevDevice(notifier: FakeNotifier): Device {
  const device = new FakeDevice(readRegion());
  expoDevice.subscribeToForeground(() => device.enterForeground(readRegion()));
  expoDevice.subscribeToBackground(() => device.enterBackground());
  expoDevice.subscribeToRegionChanges(() => device.changeRegion(readRegion()));
  device.openSystemSettings = () => {
    notifier.setPermission('granted');
    device.enterForeground();
  };
  return device;
}
