/** Starts index.ts with its real adapters. Only the libraries' native sides are replaced. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { MINUTE_MS } from '@/domain/time/instant';

import { FakeICloudAccount } from '../../dev/fakes/fake-icloud-account';
import { FakeICloudModule } from '../../dev/fakes/fake-icloud-module';
import { nativeNotifications } from '../support/native-notifications';
import { mockCalendar, mockDrawWidget, renderProductionEntry } from '../support/production-entry';
import { advanceClock } from '../support/render-app';
import { addTask } from '../support/user-actions';

const account = new FakeICloudAccount();
const iCloudSyncModule = Platform.OS === 'ios' ? new FakeICloudModule('phone', account) : null;

const networkSpy = jest.fn();

beforeAll(async () => {
  Object.assign(globalThis, {
    fetch: networkSpy,
    XMLHttpRequest: networkSpy,
    WebSocket: networkSpy,
  });

  mockCalendar.timeZone = 'Asia/Tokyo';
  await renderProductionEntry({ iCloudSyncModule });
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
  expect([...nativeNotifications.requestsById.values()]).toContainEqual(
    expect.objectContaining({
      content: expect.objectContaining({ title: 'Essay', body: 'Due in 2 hours · 17:00' }),
    }),
  );
});

it('draws it in the widget of the platform', () => {
  expect(JSON.stringify(mockDrawWidget.mock.lastCall)).toContain('Essay');
});

it('uploads it to iCloud on iOS only', async () => {
  await iCloudSyncModule?.uploadFiles();

  const isUploaded = ((await account.readFile('phone.jsonl')) ?? '').includes('Essay');
  expect(isUploaded).toBe(Platform.OS === 'ios');
});

it('makes no network request', () => {
  expect(networkSpy).not.toHaveBeenCalled();
});
