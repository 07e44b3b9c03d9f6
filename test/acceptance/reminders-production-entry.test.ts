/** Starts index.ts with the real JavaScript of expo-notifications, over mocked native modules. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DAY_MS, HOUR_MS } from '@/domain/time/instant';

import { encodeStoredData } from '../../dev/sample-data/stored-data';
import { createTaskFixture, getInstantFromNow, NOW_MS } from '../support/fixtures';
import { emitNativeResponse, nativeNotifications } from '../support/native-notifications';
import { mockDrawWidget, renderProductionEntry } from '../support/production-entry';
import { emitExternalEvent } from '../support/render-app';

const DEADLINE_UTC = getInstantFromNow(2 * HOUR_MS);
const TASKS = [
  createTaskFixture({ id: 'essay', title: 'Essay', deadlineUtc: DEADLINE_UTC }),
  createTaskFixture({ id: 'lab', title: 'Lab', deadlineUtc: DEADLINE_UTC }),
  createTaskFixture({
    id: 'problems',
    title: 'Problem set',
    deadlineUtc: getInstantFromNow(DAY_MS),
    reminderOffsetsMinutes: [120],
    repeatSchedule: { unit: 'week', interval: 1, endDate: null },
  }),
  ...Array.from({ length: 90 }, (_, index) =>
    createTaskFixture({
      deadlineUtc: getInstantFromNow((20 + index) * DAY_MS),
      reminderOffsetsMinutes: [0, 5, 10, 15, 20],
    }),
  ),
];

/** Returns a reminder that has just been delivered, in the form that both versions schedule. */
function createDeliveredRequest(taskId: string) {
  const data = { fireAtUtc: getInstantFromNow(0), taskId, deadlineUtc: DEADLINE_UTC };
  const content = { title: taskId, body: 'Due in 2 hours · 16:20', data };
  return { identifier: `${taskId}:120`, content, trigger: null };
}

function getRequest(id: string) {
  return nativeNotifications.requestsById.get(id);
}

beforeAll(async () => {
  await AsyncStorage.multiSet(encodeStoredData({ tasks: TASKS }));
  emitNativeResponse(createDeliveredRequest('essay'), 'postpone');

  await renderProductionEntry();
  await emitExternalEvent(() => emitNativeResponse(createDeliveredRequest('lab'), 'snooze'));
  screen.unmount();
});

it('registers the two buttons', () => {
  expect(nativeNotifications.actionsByCategoryId.get('taskReminder')).toMatchObject([
    { buttonTitle: 'Mark done' },
    { buttonTitle: 'Remind me in 1 hour' },
  ]);
});

it('schedules a snooze when its button is pressed', () => {
  expect(getRequest('lab:snooze').content).toMatchObject({
    title: 'Lab',
    body: 'Due in 1 hour · 16:20',
    categoryIdentifier: 'taskReminder',
  });
});

it('snoozes, and keeps the deadline, when the button of version 1 launched the app', () => {
  expect(getRequest('essay:snooze').content.data.deadlineUtc).toBe(DEADLINE_UTC);
});

it('dismisses the snoozed notifications', () => {
  expect(nativeNotifications.presentedRequests).toEqual([]);
});

it('schedules the heads-up without buttons', () => {
  expect(getRequest('heads-up:2027-01-13')).toEqual({
    identifier: 'heads-up:2027-01-13',
    content: {
      title: '1 due today',
      body: 'Problem set at 14:20.',
      sound: true,
      data: { fireAtUtc: '2027-01-13T13:00:00.000Z' },
    },
    trigger: { type: 'date', timestamp: Date.parse('2027-01-13T13:00Z'), channelId: 'reminders' },
  });
});

it('schedules the reminder of next week’s occurrence', () => {
  expect(getRequest('problems~1:120').trigger.timestamp).toBe(NOW_MS + 8 * DAY_MS - 2 * HOUR_MS);
});

it('fills the limit of the platform', () => {
  expect(nativeNotifications.requestsById.size).toBe(Platform.OS === 'ios' ? 64 : 400);
});

it('hands next week’s occurrence to the widget', async () => {
  const widgetData =
    Platform.OS === 'ios'
      ? JSON.stringify(mockDrawWidget.mock.lastCall)
      : await AsyncStorage.getItem('dueline/widget/payload');

  expect(widgetData).toContain('problems~1');
});
