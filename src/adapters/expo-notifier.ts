/** Local notifications only. Requesting a push token would contact Apple, Google and Expo. */
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Unsubscribe } from '@/services/device';
import {
  NOTIFICATION_BUTTONS,
  type NotificationAction,
  type NotificationResponse,
  type Notifier,
} from '@/services/notifier';

import { getPermission, promptForPermission } from './expo-notification-permission';
import {
  buildRequest,
  CHANNEL_ID,
  parseRequest,
  TASK_CATEGORY_ID,
} from './expo-notification-request';

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** iOS keeps the soonest 64 and silently drops the rest. */
const IOS_MAX_PENDING_COUNT = 64;
/** Android throws when an app has 500 alarms, and libraries set some of their own. */
const ANDROID_MAX_PENDING_COUNT = 400;
/** Notifications that version 1 delivered keep this button, which moved the deadline then. */
const V1_POSTPONE_ACTION_ID = 'postpone';

async function registerChannelAndCategory(): Promise<void> {
  if (Platform.OS === 'android') {
    // A channel's `sound` is a file name. Omitting it selects the system's default sound.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Reminders',
      description: 'Your reminders and the morning heads-up.',
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
  }
  await Notifications.setNotificationCategoryAsync(
    TASK_CATEGORY_ID,
    NOTIFICATION_BUTTONS.map(({ action, label }) => ({
      identifier: action,
      buttonTitle: label,
      // A terminated app never receives an action that does not open it.
      options: { opensAppToForeground: true },
    })),
  );
}

function parseAction(actionIdentifier: string): NotificationAction | undefined {
  if (actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER) return 'open';
  if (actionIdentifier === V1_POSTPONE_ACTION_ID) return 'snooze';
  return NOTIFICATION_BUTTONS.find(({ action }) => action === actionIdentifier)?.action;
}

function subscribeToResponses(listener: (response: NotificationResponse) => void): Unsubscribe {
  function handleResponse(response: Notifications.NotificationResponse): void {
    // The native module stores every response, and would pass this one to the next subscriber.
    Notifications.clearLastNotificationResponse();
    const notification = parseRequest(response.notification.request);
    const action = parseAction(response.actionIdentifier);
    if (notification && action) listener({ notification, action });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

/** Call at module load: until then, a notification that arrives in the foreground is not shown. */
export function createExpoNotifier(): Notifier {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  let registration: Promise<void> | undefined;

  /** Concurrent callers share one registration. The next call retries one that failed. */
  function ensureRegistration(): Promise<void> {
    registration ??= registerChannelAndCategory().catch((error: unknown) => {
      registration = undefined;
      throw error;
    });
    return registration;
  }

  return {
    maxPendingCount: Platform.OS === 'android' ? ANDROID_MAX_PENDING_COUNT : IOS_MAX_PENDING_COUNT,
    getPermission,
    subscribeToResponses,
    cancelReminder: Notifications.cancelScheduledNotificationAsync,
    dismissDeliveredReminder: Notifications.dismissNotificationAsync,

    async requestPermission() {
      await ensureRegistration();
      return promptForPermission();
    },

    async scheduleReminder(notification) {
      await ensureRegistration();
      await Notifications.scheduleNotificationAsync(buildRequest(notification));
    },

    async listPendingReminders() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.flatMap((request) => parseRequest(request) ?? []);
    },

    async listDeliveredReminders() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return notifications.flatMap(({ request }) => parseRequest(request) ?? []);
    },
  };
}
