import type { ReminderNotification } from '@/domain/reminders/notification';
import type { Unsubscribe } from '@/services/device';
import type {
  NotificationAction,
  NotificationPermission,
  NotificationResponse,
  Notifier,
} from '@/services/notifier';

const IOS_MAX_PENDING_COUNT = 64;
/** A longer delay overflows, and `setTimeout` fires at once. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

type FailingMethod = Exclude<keyof Notifier, 'maxPendingCount' | 'subscribeToResponses'>;

export interface FakeNotifierOptions {
  permission?: NotificationPermission;
  permissionAfterRequest?: 'granted' | 'denied';
  /** It defaults to the limit of iOS. Only the soonest notifications are kept. */
  maxPendingCount?: number;
}

/** In-memory notifications on `Date.now` and `setTimeout`, so that a fake clock delivers them. */
export class FakeNotifier implements Notifier {
  readonly maxPendingCount: number;
  /** Methods that reject on every call. */
  readonly failingMethods = new Set<FailingMethod>();
  /** Notification ids for which `scheduleReminder` rejects. */
  readonly failingNotificationIds = new Set<string>();
  /** Delays each delivery, as Android does with an inexact alarm. */
  deliveryDelayMs = 0;
  permissionRequestCount = 0;

  private permission: NotificationPermission;
  private readonly permissionAfterRequest: NotificationPermission;
  private readonly pendingById = new Map<string, ReminderNotification>();
  private readonly deliveredById = new Map<string, ReminderNotification>();
  private readonly timeoutsById = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly deliveryListeners = new Set<(notification: ReminderNotification) => void>();
  private readonly responseListeners = new Set<(response: NotificationResponse) => void>();
  private launchResponse: NotificationResponse | null = null;

  constructor(options: FakeNotifierOptions = {}) {
    this.maxPendingCount = options.maxPendingCount ?? IOS_MAX_PENDING_COUNT;
    this.permission = options.permission ?? 'undetermined';
    this.permissionAfterRequest = options.permissionAfterRequest ?? 'granted';
  }

  async getPermission(): Promise<NotificationPermission> {
    this.throwIfFailing('getPermission');
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    this.throwIfFailing('requestPermission');
    this.permissionRequestCount += 1;
    if (this.permission === 'undetermined') this.permission = this.permissionAfterRequest;
    return this.permission;
  }

  async scheduleReminder(notification: ReminderNotification): Promise<void> {
    const { id, fireAtMs } = notification;
    this.throwIfFailing('scheduleReminder');
    if (this.failingNotificationIds.has(id)) throw new Error(`Simulated failure for id "${id}"`);
    if (fireAtMs <= Date.now()) {
      throw new RangeError(`fireAtMs must be greater than ${Date.now()}, got ${fireAtMs}`);
    }
    this.removePending(id);
    this.pendingById.set(id, notification);
    this.scheduleDelivery(notification);

    if (this.pendingById.size <= this.maxPendingCount) return;
    this.getPendingNotifications()
      .slice(this.maxPendingCount)
      .forEach((excessNotification) => this.removePending(excessNotification.id));
  }

  async cancelReminder(notificationId: string): Promise<void> {
    this.throwIfFailing('cancelReminder');
    this.removePending(notificationId);
  }

  async listPendingReminders(): Promise<ReminderNotification[]> {
    this.throwIfFailing('listPendingReminders');
    return this.getPendingNotifications();
  }

  async listDeliveredReminders(): Promise<ReminderNotification[]> {
    this.throwIfFailing('listDeliveredReminders');
    return this.getDeliveredNotifications();
  }

  async dismissDeliveredReminder(notificationId: string): Promise<void> {
    this.throwIfFailing('dismissDeliveredReminder');
    this.deliveredById.delete(notificationId);
  }

  subscribeToResponses(listener: (response: NotificationResponse) => void): Unsubscribe {
    const { launchResponse } = this;
    this.launchResponse = null;
    this.responseListeners.add(listener);
    if (launchResponse) listener(launchResponse);
    return () => {
      this.responseListeners.delete(listener);
    };
  }

  /** Returns the soonest first. */
  getPendingNotifications(): ReminderNotification[] {
    return [...this.pendingById.values()].sort((left, right) => left.fireAtMs - right.fireAtMs);
  }

  /** Returns the pending notifications that belong to one task, which leaves out heads-ups. */
  getPendingTaskNotifications(): ReminderNotification[] {
    return this.getPendingNotifications().filter(({ taskId }) => taskId !== null);
  }

  /** Returns those still in the notification center, oldest first. */
  getDeliveredNotifications(): ReminderNotification[] {
    return [...this.deliveredById.values()];
  }

  /** Simulates a change in the system settings, of which the app gets no event. */
  setPermission(permission: NotificationPermission): void {
    this.permission = permission;
  }

  subscribeToDeliveries(listener: (notification: ReminderNotification) => void): Unsubscribe {
    this.deliveryListeners.add(listener);
    return () => {
      this.deliveryListeners.delete(listener);
    };
  }

  /** Simulates a tap or a button press. With no subscriber it is queued, as on a cold start. */
  respondToNotification(notification: ReminderNotification, action: NotificationAction): void {
    const response = { notification, action };
    this.deliveredById.delete(notification.id);
    if (this.responseListeners.size === 0) this.launchResponse = response;
    [...this.responseListeners].forEach((listener) => listener(response));
  }

  /** Simulates Android's force-stop: pending notifications stay listed but are never delivered. */
  simulateForceStop(): void {
    this.timeoutsById.forEach((timeoutId) => clearTimeout(timeoutId));
    this.timeoutsById.clear();
  }

  private throwIfFailing(method: FailingMethod): void {
    if (this.failingMethods.has(method)) throw new Error(`Simulated failure of ${method}`);
  }

  private removePending(notificationId: string): void {
    clearTimeout(this.timeoutsById.get(notificationId));
    this.timeoutsById.delete(notificationId);
    this.pendingById.delete(notificationId);
  }

  private scheduleDelivery(notification: ReminderNotification): void {
    const remainingMs = notification.fireAtMs + this.deliveryDelayMs - Date.now();
    if (remainingMs <= 0) {
      this.deliverNotification(notification);
      return;
    }
    const delayMs = Math.min(remainingMs, MAX_TIMEOUT_MS);
    const timeoutId = setTimeout(() => this.scheduleDelivery(notification), delayMs);
    this.timeoutsById.set(notification.id, timeoutId);
  }

  private deliverNotification(notification: ReminderNotification): void {
    this.removePending(notification.id);
    if (this.permission !== 'granted') return;
    this.deliveredById.set(notification.id, notification);
    [...this.deliveryListeners].forEach((listener) => listener(notification));
  }
}
