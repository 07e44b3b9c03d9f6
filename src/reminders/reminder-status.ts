import type { NotificationPermission } from '@/services/notifier';

export interface ReminderStatus {
  readonly permission: NotificationPermission;
  /** Whether several reconciliations in a row, the latest included, have failed. */
  readonly hasSchedulingFailed: boolean;
}
