/** Starts index.ts with its real adapters. Only the libraries' native sides are replaced. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AppRegistry, NativeModules, Platform } from 'react-native';

import { MINUTE_MS } from '@/domain/time/instant';

import { FakeICloudAccount } from '../../dev/fakes/fake-icloud-account';
import { FakeICloudModule } from '../../dev/fakes/fake-icloud-module';
import { NOW_MS } from '../support/fixtures';
import { setLaunchUrl } from '../support/linking';
import { advanceClock } from '../support/render-app';
import { addTask } from '../support/user-actions';

const account = new FakeICloudAccount();
const mockICloudModule = Platform.OS === 'ios' ? new FakeICloudModule('phone', account) : null;
const mockDrawWidget = jest.fn();

jest.mock('@/route-context', () => require('../support/route-context'));
jest.mock('../../modules/icloud-sync', () => ({ iCloudSyncModule: mockICloudModule }));
jest.mock('expo-widgets', () => ({ createWidget: () => ({ updateTimeline: mockDrawWidget }) }));
jest.mock('expo-notifications', () => ({
  ...require('../support/expo-notifications-mock').createExpoNotificationsMock(),
  getAllScheduledNotificationsAsync: async () => [],
  getPresentedNotificationsAsync: async () => [],
}));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'Asia/Tokyo', uses24hourClock: true, firstWeekday: 2 }],
  getLocales: () => [{ languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB' }],
}));

const networkSpy = jest.fn();

beforeAll(async () => {
  Object.assign(globalThis, {
    fetch: networkSpy,
    XMLHttpRequest: networkSpy,
    WebSocket: networkSpy,
  });
  NativeModules.AndroidWidget = {
    getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1, width: 338, height: 190 }],
    drawWidgetById: mockDrawWidget,
  };
  const registerSpy = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation();
  jest.useFakeTimers({ now: NOW_MS });
  setLaunchUrl('dueline://');

  require('../../index');
  const [, getRootComponent] = registerSpy.mock.lastCall;
  const App = getRootComponent();
  render(<App />);
  await advanceClock();
  await addTask({ title: 'Essay' });
  await advanceClock(MINUTE_MS);
  screen.unmount();
});

it('stores the task in AsyncStorage', async () => {
  const taskKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes('/task/'));

  expect(JSON.parse(await AsyncStorage.getItem(taskKeys[0]))).toMatchObject({
    title: 'Essay',
    timeZone: 'Asia/Tokyo',
  });
});

it('schedules its reminders with expo-notifications', () => {
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      content: expect.objectContaining({ title: 'Essay', body: 'Due in 2 hours · 17:00' }),
    }),
  );
});

it('draws it in the widget of the platform', () => {
  expect(JSON.stringify(mockDrawWidget.mock.lastCall)).toContain('Essay');
});

it('uploads it to iCloud on iOS only', async () => {
  await mockICloudModule?.uploadFiles();

  const isUploaded = ((await account.readFile('phone.jsonl')) ?? '').includes('Essay');
  expect(isUploaded).toBe(Platform.OS === 'ios');
});

it('makes no network request', () => {
  expect(networkSpy).not.toHaveBeenCalled();
});
