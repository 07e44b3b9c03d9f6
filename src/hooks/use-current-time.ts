import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { MINUTE_MS } from '@/domain/time/instant';

import { useRuntime } from './use-runtime';

function truncateToInterval(instantMs: number, intervalMs: number): number {
  return instantMs - (instantMs % intervalMs);
}

/**
 * Returns the time truncated to `intervalMs`. It updates on each boundary and on foreground, and
 * not at all while the screen is hidden.
 */
export function useCurrentTime(intervalMs: number): number {
  const { device } = useRuntime();
  const navigation = useNavigation();
  const [timeMs, setTimeMs] = useState(() => truncateToInterval(device.getNowMs(), intervalMs));

  // useFocusEffect would render its component a second time on mount.
  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    function updateTime(): void {
      clearTimeout(timeoutId);
      if (!navigation.isFocused()) return;
      const nowMs = device.getNowMs();
      setTimeMs(truncateToInterval(nowMs, intervalMs));
      timeoutId = setTimeout(updateTime, intervalMs - (nowMs % intervalMs));
    }

    updateTime();
    const subscriptions = [
      navigation.addListener('focus', updateTime),
      device.subscribeToForeground(updateTime),
    ];
    return () => {
      clearTimeout(timeoutId);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }, [device, navigation, intervalMs]);

  return timeMs;
}

export function useCurrentMinute(): number {
  return useCurrentTime(MINUTE_MS);
}
