import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { subscribeToLinks } from '@/hooks/navigation';

/** Dismisses a mounted overlay on Android's Back button, on any link, and when its screen is left. */
export function useDismissTriggers(onDismiss: () => void): void {
  const dismissOverlay = useEffectEvent(onDismiss);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismissOverlay();
      return true;
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => subscribeToLinks(() => dismissOverlay()), []);

  const pathname = usePathname();
  const [initialPathname] = useState(pathname);
  useEffect(() => {
    if (pathname !== initialPathname) dismissOverlay();
  }, [pathname, initialPathname]);
}
