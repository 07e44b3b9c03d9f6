/** The native modules of expo-notifications, in memory. Its JavaScript runs unchanged over them. */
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
  const core = require('expo-modules-core');
  const requireOtherModule = core.requireNativeModule;
  core.requireNativeModule = (name: string) => {
    if (!(name in METHODS_BY_MODULE_NAME)) return requireOtherModule(name);
    const nativeModule = Object.assign(new core.NativeModule(), METHODS_BY_MODULE_NAME[name], {
      __expo_module_name__: name,
    });
    if (name === 'ExpoNotificationsEmitter') nativeNotifications.emitter = nativeModule;
    return nativeModule;
  };
}

/** Presses a button of the delivered `request`. As on Android, the notification stays on screen. */
export function emitNativeResponse(request, actionIdentifier: string) {
  const response = { actionIdentifier, notification: { date: 0, request } };
  nativeNotifications.presentedRequests.push(request);
  nativeNotifications.lastResponse = response;
  nativeNotifications.emitter?.emit('onDidReceiveNotificationResponse', response);
}
