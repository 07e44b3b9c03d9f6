import * as ExpoNotifications from 'expo-notifications';

import { buildRequest } from './expo-notification-request';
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
const task = createTaskFixture({ id: 'report', reminderOffsetsMinutes: [120] });
const [reminder] = planFixtures([task]);
/** As iOS returns it, with the date trigger turned into an interval. */
const request = { ...buildRequest(reminder), trigger: { type: 'timeInterval', seconds: 165_600 } };

function createResponse(actionIdentifier: string) {
  return { actionIdentifier, notification: { date: reminder.fireAtMs, request } };
}

function emitResponse(actionIdentifier: string) {
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  listener(createResponse(actionIdentifier));
}

beforeEach(() => jest.clearAllMocks());

describe('setup', () => {
  it('shows a notification that arrives in the foreground', async () => {
    createExpoNotifier();

    const [handler] = Notifications.setNotificationHandler.mock.lastCall;
    expect(await handler.handleNotification({ request })).toEqual({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    });
  });

  it('registers buttons that open the app', async () => {
    await createExpoNotifier().scheduleReminder(reminder);

    const options = { opensAppToForeground: true };
    expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('taskReminder', [
      { identifier: 'complete', buttonTitle: 'Mark done', options },
      { identifier: 'snooze', buttonTitle: 'Remind me in 1 hour', options },
    ]);
  });

  it('registers once for concurrent calls', async () => {
    const notifier = createExpoNotifier();

    await Promise.all([notifier.scheduleReminder(reminder), notifier.scheduleReminder(reminder)]);

    expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledTimes(1);
  });

  it('retries a failed registration', async () => {
    const notifier = createExpoNotifier();
    Notifications.setNotificationCategoryAsync.mockRejectedValueOnce(new Error('Unavailable'));
    await expect(notifier.scheduleReminder(reminder)).rejects.toThrow('Unavailable');

    await notifier.scheduleReminder(reminder);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  it('creates no channel on iOS', async () => {
    await createExpoNotifier().requestPermission();

    expect(Notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
  });
});

describe('permission', () => {
  it.each([
    { status: 'undetermined', granted: false, canAskAgain: true },
    { status: 'granted', granted: true, canAskAgain: true },
    { status: 'denied', granted: false, canAskAgain: false },
  ])('reads $status without a prompt', async (permissions) => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce(permissions);

    expect(await createExpoNotifier().getPermission()).toBe(permissions.status);
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('returns the answer to the prompt', async () => {
    expect(await createExpoNotifier().requestPermission()).toBe('granted');
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });
});

describe('notifications', () => {
  it('schedules a reminder with its id, sound, buttons and date', async () => {
    await createExpoNotifier().scheduleReminder(reminder);

    const fireAtUtc = '2027-01-14T17:20:00.000Z';
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'report:120',
      content: {
        title: 'Report',
        body: 'Due in 2 hours · 14:20',
        sound: true,
        categoryIdentifier: 'taskReminder',
        data: { fireAtUtc, taskId: 'report', deadlineUtc: task.deadlineUtc },
      },
      trigger: { type: 'date', date: Date.parse(fireAtUtc), channelId: 'reminders' },
    });
  });

  it('schedules a heads-up without buttons or null values', async () => {
    await createExpoNotifier().scheduleReminder({ ...reminder, taskId: null, deadlineUtc: null });

    const [{ content }] = Notifications.scheduleNotificationAsync.mock.lastCall;
    expect(content).not.toHaveProperty('categoryIdentifier');
    expect(Object.keys(content.data)).toEqual(['fireAtUtc']);
  });

  it('reads a pending reminder back unchanged', async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([request]);

    expect(await createExpoNotifier().listPendingReminders()).toEqual([reminder]);
  });

  it('reads a delivered reminder back unchanged', async () => {
    Notifications.getPresentedNotificationsAsync.mockResolvedValueOnce([{ request }]);

    expect(await createExpoNotifier().listDeliveredReminders()).toEqual([reminder]);
  });

  it('cancels a pending reminder by id', async () => {
    await createExpoNotifier().cancelReminder(reminder.id);

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(reminder.id);
  });

  it('dismisses a delivered reminder by id', async () => {
    await createExpoNotifier().dismissDeliveredReminder(reminder.id);

    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(reminder.id);
  });
});

describe('responses', () => {
  const listener = jest.fn();

  it.each([
    [Notifications.DEFAULT_ACTION_IDENTIFIER, 'open'],
    ['complete', 'complete'],
    ['snooze', 'snooze'],
    ['postpone', 'snooze'],
  ])('reports %s as %s', (actionIdentifier, expectedAction) => {
    createExpoNotifier().subscribeToResponses(listener);

    emitResponse(actionIdentifier);

    expect(listener.mock.calls).toEqual([[{ notification: reminder, action: expectedAction }]]);
  });

  it('ignores an unknown action', () => {
    createExpoNotifier().subscribeToResponses(listener);

    emitResponse('com.apple.UNNotificationDismissActionIdentifier');

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports and clears the response that launched the app', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(createResponse('complete'));

    createExpoNotifier().subscribeToResponses(listener);

    expect(listener.mock.calls).toEqual([[{ notification: reminder, action: 'complete' }]]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it('removes the native listener on unsubscribe', () => {
    const remove = jest.fn();
    Notifications.addNotificationResponseReceivedListener.mockReturnValueOnce({ remove });
    const unsubscribe = createExpoNotifier().subscribeToResponses(listener);

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
