/** A reminder, a snoozed reminder, a heads-up, or a summary of several reminders. */
export interface ReminderNotification {
  readonly id: string;
  readonly fireAtMs: number;
  readonly title: string;
  readonly body: string;
  /** It is null for a heads-up and a summary, which have no buttons and open the Timeline. */
  readonly taskId: string | null;
  /** The task's deadline when the notification was scheduled. It is null when `taskId` is. */
  readonly deadlineUtc: string | null;
}

export function formatReminderId(taskId: string, offsetMinutes: number): string {
  return `${taskId}:${offsetMinutes}`;
}

export function formatSnoozeId(taskId: string): string {
  return `${taskId}:snooze`;
}

export function formatHeadsUpId(date: string): string {
  return `heads-up:${date}`;
}

export function formatSummaryId(fireAtMs: number): string {
  return `summary:${fireAtMs}`;
}
