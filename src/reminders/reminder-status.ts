import type { NotificationPermission } from '@/services/notifier';

/** What a notification button changed, with the values that Undo needs. */
export type ActionResult =
  | { readonly type: 'completed'; readonly taskId: string }
  | { readonly type: 'postponed'; readonly taskId: string; readonly previousDeadlineUtc: string };

export interface ReminderStatus {
  readonly permission: NotificationPermission;
  /** The task of a tapped notification, which may since have been completed or deleted. */
  readonly openedTaskId: string | null;
  readonly actionResult: ActionResult | null;
}
