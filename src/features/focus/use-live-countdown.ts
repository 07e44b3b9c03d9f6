import {
  type FocusCountdown,
  getFocusCountdown,
  getTimeUsedFraction,
  isFinalHour,
} from '@/domain/tasks/focus-countdown';
import { getRemainingMs, getUrgency, type Urgency } from '@/domain/time/countdown';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/instant';
import type { Task } from '@/domain/types';
import { useCurrentTime } from '@/hooks/use-current-time';

interface LiveCountdown extends FocusCountdown {
  readonly remainingMs: number;
  readonly urgency: Urgency;
  readonly usedFraction: number;
}

/** Updates each second in the final hour, so only small components should call it. */
export function useLiveCountdown(task: Task, currentMinuteMs: number): LiveCountdown {
  const showsSeconds = isFinalHour(getRemainingMs(task.deadlineUtc, currentMinuteMs));
  const nowMs = useCurrentTime(showsSeconds ? SECOND_MS : MINUTE_MS);
  const remainingMs = getRemainingMs(task.deadlineUtc, nowMs);
  return {
    ...getFocusCountdown(task.deadlineUtc, nowMs),
    remainingMs,
    urgency: getUrgency(remainingMs),
    usedFraction: getTimeUsedFraction(task, nowMs),
  };
}
