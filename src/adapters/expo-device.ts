import { openSettings } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, type AppStateStatus } from 'react-native';

import { SECOND_MS } from '@/domain/time/instant';
import { getUsableZone } from '@/domain/time/time-zone';
import { getCurrentZoneId, UTC_ZONE } from '@/domain/zones/zone-ids';
import type { Device, Unsubscribe } from '@/services/device';

const REGION_POLL_INTERVAL_MS = 30 * SECOND_MS;

function subscribeToAppState(expectedState: AppStateStatus, listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === expectedState) listener();
  });
  return () => subscription.remove();
}

export const expoDevice: Device = {
  getNowMs: () => Date.now(),

  getRegion() {
    // Hermes caches the zone of Date and Intl at launch; expo-localization asks the system.
    const [calendar] = getCalendars();
    const [{ languageTag, languageCode, regionCode }] = getLocales();
    return {
      timeZone: getUsableZone(getCurrentZoneId(calendar.timeZone ?? UTC_ZONE), UTC_ZONE),
      // On iOS, date order follows the Region setting, which `languageTag` may not include.
      locale: languageCode && regionCode ? `${languageCode}-${regionCode}` : languageTag,
      uses24HourClock: calendar.uses24hourClock ?? true,
      // expo-localization numbers Sunday as 1.
      firstWeekday: (calendar.firstWeekday ?? 1) - 1,
    };
  },

  // expo-localization offers its events only through hooks, and on Android it sends none for a new
  // zone, which is not a configuration change. Both systems pause this timer in the background.
  subscribeToRegionChanges(listener) {
    const timer = setInterval(listener, REGION_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  },

  subscribeToForeground: (listener) => subscribeToAppState('active', listener),
  subscribeToBackground: (listener) => subscribeToAppState('background', listener),

  openSystemSettings() {
    void openSettings();
  },
};
