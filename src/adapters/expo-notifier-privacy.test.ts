/** Runs the real JavaScript of expo-notifications over mocked native modules. */
const mockNativeModules = {
  ExpoPushTokenManager: { addListener: jest.fn(), getDevicePushTokenAsync: jest.fn() },
  NotificationsServerRegistrationModule: { getRegistrationInfoAsync: jest.fn(async () => null) },
};

jest.mock('expo-modules-core', () => {
  const core = jest.requireActual('expo-modules-core');
  return {
    ...core,
    requireNativeModule: (name: keyof typeof mockNativeModules) =>
      Object.assign(
        new core.NativeModule(),
        { __expo_module_name__: name },
        mockNativeModules[name],
      ),
  };
});
// jest-expo reports Expo Go, in which importing expo-notifications logs a warning.
jest.mock('expo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

it('requests no push token and makes no network request at launch', async () => {
  const { ExpoPushTokenManager, NotificationsServerRegistrationModule } = mockNativeModules;
  const fetchMock = jest.fn();
  globalThis.fetch = fetchMock;
  jest.useFakeTimers();

  require('./expo-notifier').createExpoNotifier();
  await jest.runAllTimersAsync();

  // On import the package looks for a stored push registration, and stops when there is none.
  expect(NotificationsServerRegistrationModule.getRegistrationInfoAsync).toHaveBeenCalledTimes(1);
  expect(ExpoPushTokenManager.getDevicePushTokenAsync).not.toHaveBeenCalled();
  expect(fetchMock).not.toHaveBeenCalled();
});
