import AsyncStorage from '@react-native-async-storage/async-storage';
import * as ExpoNotifications from 'expo-notifications';

import { createExpoNotifier } from './expo-notifier';
import { createTaskFixture } from '../../test/support/fixtures';
import { planFixtures } from '../../test/support/notification-fixtures';

jest.mock('expo-notifications', () =>
  require('../../test/support/expo-notifications-mock').createExpoNotificationsMock(),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const Notifications = jest.mocked(ExpoNotifications);
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
/** What Android 13 reports both before the first prompt and after one refusal. */
const NOT_GRANTED = { status: 'denied', granted: false, canAskAgain: true };

beforeEach(async () => {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue(NOT_GRANTED);
  await AsyncStorage.clear();
});

describe('permission', () => {
  it('is undetermined before the first prompt', async () => {
    expect(await createExpoNotifier().getPermission()).toBe('undetermined');
  });

  it('is denied after one refusal', async () => {
    expect(await createExpoNotifier().requestPermission()).toBe('denied');
  });

  it('stays denied after a restart', async () => {
    await createExpoNotifier().requestPermission();

    expect(await createExpoNotifier().getPermission()).toBe('denied');
  });

  it('is granted when allowed in the system settings after a refusal', async () => {
    await createExpoNotifier().requestPermission();
    Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);

    expect(await createExpoNotifier().getPermission()).toBe('granted');
  });

  it('is denied when the system cannot prompt', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ ...NOT_GRANTED, canAskAgain: false });

    expect(await createExpoNotifier().getPermission()).toBe('denied');
  });

  it('is denied when notifications are disabled for the app', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ ...GRANTED, status: 'denied' });

    expect(await createExpoNotifier().getPermission()).toBe('denied');
  });

  it('is denied when the channel is blocked', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
    Notifications.getNotificationChannelAsync.mockResolvedValueOnce({
      importance: Notifications.AndroidImportance.NONE,
    });

    expect(await createExpoNotifier().getPermission()).toBe('denied');
  });
});

it('creates the channel before the prompt', async () => {
  await createExpoNotifier().requestPermission();

  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

it('schedules on a high-importance channel', async () => {
  const task = createTaskFixture({ reminderOffsetsMinutes: [120] });
  const [reminder] = planFixtures([task]);

  await createExpoNotifier().scheduleReminder(reminder);

  const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    trigger.channelId,
    expect.objectContaining({ importance: Notifications.AndroidImportance.HIGH }),
  );
});

it("omits the system's group summary from the delivered reminders", async () => {
  const identifier = 'expo-notifications://foreign_notifications?tag=ranker_group&id=2147483647';
  Notifications.getPresentedNotificationsAsync.mockResolvedValueOnce([
    { request: { identifier, content: { title: null, body: null, data: {} }, trigger: null } },
  ]);

  expect(await createExpoNotifier().listDeliveredReminders()).toEqual([]);
});
