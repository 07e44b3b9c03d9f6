import type { DisplayContext } from '@/domain/tasks/deadline-format';

import { useCurrentMinute } from './use-current-time';
import { useAppState } from './use-runtime';

/** Returns what the formatters need. Its identity changes once a minute. */
export function useDisplayContext(): DisplayContext {
  const nowMs = useCurrentMinute();
  const region = useAppState((state) => state.region);
  const zoneDisplay = useAppState((state) => state.settings.zoneDisplay);
  return { nowMs, region, zoneDisplay };
}
