/** The native modules of expo-notifications, in memory. Its JavaScript runs unchanged over them. */
import { installNativeModules } from './native-modules';

export const nativeNotifications = {
  requestsById: new Map(),
  actionsByCategoryId: new Map(),
  presentedRequests: [],
  lastResponse: null,
  emitter: undefined,
};

const METHODS_BY_MODULE_NAME = {
  ExpoNotificationScheduler: {
    async scheduleNotificationAsync(identifier, content, trigger) {
      nativeNotifications.requestsById.set(identifier, { identifier, content, trigger });
    },
    cancelScheduledNotificationAsync: async (id) => nativeNotifications.requestsById.delete(id),
    getAllScheduledNotificationsAsync: async () => [...nativeNotifications.requestsById.values()],
  },
  ExpoNotificationPresenter: {
    getPresentedNotificationsAsync: async () =>
      nativeNotifications.presentedRequests.map((request) => ({ date: 0, request })),
    async dismissNotificationAsync(id) {
      nativeNotifications.presentedRequests = nativeNotifications.presentedRequests.filter(
        ({ identifier }) => identifier !== id,
      );
    },
  },
  ExpoNotificationCategoriesModule: {
    setNotificationCategoryAsync: async (id, actions) =>
      nativeNotifications.actionsByCategoryId.set(id, actions),
  },
  ExpoNotificationChannelManager: {
    setNotificationChannelAsync: async () => null,
    getNotificationChannelAsync: async () => null,
  },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => ({ granted: true, status: 'granted' }),
  },
  ExpoNotificationsEmitter: {
    getLastNotificationResponse: () => nativeNotifications.lastResponse,
    clearLastNotificationResponse: () => (nativeNotifications.lastResponse = null),
  },
  NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
  ExpoBackgroundNotificationTasksModule: {},
  ExpoBadgeModule: {},
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationsHandlerModule: {},
  ExpoPushTokenManager: {},
  ExpoTopicSubscriptionModule: {},
};

/** Call this before expo-notifications is first imported. */
export function installNativeNotifications() {
  const modulesByName = installNativeModules(METHODS_BY_MODULE_NAME);
  nativeNotifications.emitter = modulesByName.get('ExpoNotificationsEmitter');
}

/** Presses a button of the delivered `request`. As on Android, the notification stays on screen. */
export function emitNativeResponse(request, actionIdentifier: string) {
  const response = { actionIdentifier, notification: { date: 0, request } };
  nativeNotifications.presentedRequests.push(request);
  nativeNotifications.lastResponse = response;
  nativeNotifications.emitter?.emit('onDidReceiveNotificationResponse', response);
}
