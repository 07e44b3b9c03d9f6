import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/use-runtime';
import type { ReminderStatus } from '@/reminders/reminder-status';

export function useReminderStatus(): ReminderStatus {
  return useStore(useRuntime().reminders.statusStore);
}

/** Returns whether notifications are off, or the system keeps refusing to schedule them. */
export function useAreRemindersBlocked(): boolean {
  const { permission, hasSchedulingFailed } = useReminderStatus();
  return permission === 'denied' || hasSchedulingFailed;
}
