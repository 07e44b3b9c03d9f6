import { DAY_MS, MINUTE_MS } from '@/domain/time/instant';

import { FakeNotifier } from './fake-notifier';

function createNotification(fireAtMs: number) {
  const id = `notification-${fireAtMs}`;
  return { id, fireAtMs, title: 'Report', body: 'Due now', taskId: null, deadlineUtc: null };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));

it('delivers on time beyond the maximum delay of setTimeout', async () => {
  const notifier = new FakeNotifier({ permission: 'granted' });
  const deliveryTimesMs: number[] = [];
  notifier.subscribeToDeliveries(() => deliveryTimesMs.push(Date.now()));

  await notifier.scheduleReminder(createNotification(365 * DAY_MS));
  jest.runAllTimers();

  expect(deliveryTimesMs).toEqual([365 * DAY_MS]);
});

it('keeps the soonest 64 pending notifications', async () => {
  const notifier = new FakeNotifier({ permission: 'granted' });

  for (let minutes = 70; minutes > 0; minutes--) {
    await notifier.scheduleReminder(createNotification(minutes * MINUTE_MS));
  }

  expect(notifier.getPendingNotifications().slice(63)).toEqual([
    createNotification(64 * MINUTE_MS),
  ]);
});

it('delivers nothing after the permission is revoked', async () => {
  const notifier = new FakeNotifier({ permission: 'granted' });
  await notifier.scheduleReminder(createNotification(MINUTE_MS));

  notifier.setPermission('denied');
  jest.runAllTimers();

  expect(notifier.getDeliveredNotifications()).toEqual([]);
});

it('rejects a fire time that is not in the future', async () => {
  const notifier = new FakeNotifier({ permission: 'granted' });

  await expect(notifier.scheduleReminder(createNotification(0))).rejects.toThrow(RangeError);
});
