import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { MINUTE_MS } from '@/domain/instant';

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
  const [timeMs, setTimeMs] = useState(() => truncateToInterval(device.getNowMs(), intervalMs));

  useFocusEffect(
    useCallback(() => {
      let timeoutId: ReturnType<typeof setTimeout> | undefined;
      function updateTime(): void {
        const nowMs = device.getNowMs();
        setTimeMs(truncateToInterval(nowMs, intervalMs));
        clearTimeout(timeoutId);
        timeoutId = setTimeout(updateTime, intervalMs - (nowMs % intervalMs));
      }

      updateTime();
      const unsubscribe = device.subscribeToForeground(updateTime);
      return () => {
        clearTimeout(timeoutId);
        unsubscribe();
      };
    }, [device, intervalMs]),
  );

  return timeMs;
}

export function useCurrentMinute(): number {
  return useCurrentTime(MINUTE_MS);
}
