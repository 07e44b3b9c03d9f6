import { MINUTE_MS } from '@/domain/time/instant';
import { selectTask } from '@/store/selectors';

import { createTaskFixture, getInstantFromNow, NOW_MS } from '../../test/support/fixtures';
import { startReminders, waitForReconciliation } from '../../test/support/start-reminders';

const task = createTaskFixture({
  deadlineUtc: getInstantFromNow(10 * MINUTE_MS),
  reminderOffsetsMinutes: [5],
});
const POSTPONED_DEADLINE_UTC = getInstantFromNow(70 * MINUTE_MS);
const IDLE_STATUS = { permission: 'granted', openedTaskId: null, actionResult: null };

async function startWithDeliveredReminder() {
  const app = await startReminders({ tasks: [task] });
  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
  const [notification] = app.notifier.getDeliveredNotifications();
  return { ...app, notification };
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

describe.each([
  { action: 'open', expectedTask: task, expectedStatus: { openedTaskId: task.id } },
  {
    action: 'complete',
    expectedTask: { status: 'done' },
    expectedStatus: { actionResult: { type: 'completed', taskId: task.id } },
  },
  {
    action: 'postpone',
    expectedTask: { deadlineUtc: POSTPONED_DEADLINE_UTC },
    expectedStatus: {
      actionResult: { type: 'postponed', taskId: task.id, previousDeadlineUtc: task.deadlineUtc },
    },
  },
] as const)('the $action action', ({ action, expectedTask, expectedStatus }) => {
  it('is applied while the app runs', async () => {
    const { store, controller, notifier, notification } = await startWithDeliveredReminder();

    notifier.respondToNotification(notification, action);

    expect(selectTask(store.getState(), task.id)).toMatchObject(expectedTask);
    expect(controller.statusStore.getState()).toEqual({ ...IDLE_STATUS, ...expectedStatus });
  });

  it('is applied on a cold start', async () => {
    const app = await startWithDeliveredReminder();
    app.stopApp();

    app.notifier.respondToNotification(app.notification, action);
    const { store, controller } = await startReminders(app);

    expect(selectTask(store.getState(), task.id)).toMatchObject(expectedTask);
    expect(controller.statusStore.getState()).toEqual({ ...IDLE_STATUS, ...expectedStatus });
  });

  it('is ignored when replayed after an undo', async () => {
    const { store, controller, notifier, notification } = await startWithDeliveredReminder();
    notifier.respondToNotification(notification, action);
    controller.clearOpenedTask();
    controller.clearActionResult();
    store.actions.reopenTask(task.id);
    store.actions.updateTask(task.id, { deadlineUtc: task.deadlineUtc });
    const expectedState = store.getState();

    notifier.respondToNotification(notification, action);

    expect(store.getState()).toBe(expectedState);
    expect(controller.statusStore.getState()).toEqual(IDLE_STATUS);
  });
});

it('postpones once when the response is replayed on the next launch', async () => {
  const app = await startWithDeliveredReminder();
  app.notifier.respondToNotification(app.notification, 'postpone');
  await waitForReconciliation();
  app.stopApp();

  app.notifier.respondToNotification(app.notification, 'postpone');
  const { store } = await startReminders(app);

  expect(selectTask(store.getState(), task.id)?.deadlineUtc).toBe(POSTPONED_DEADLINE_UTC);
});

it('postpones again from the rescheduled reminder', async () => {
  const { store, notifier, notification } = await startWithDeliveredReminder();
  notifier.respondToNotification(notification, 'postpone');
  await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);

  notifier.respondToNotification(notifier.getDeliveredNotifications()[0], 'postpone');

  const expectedUtc = getInstantFromNow(130 * MINUTE_MS);
  expect(selectTask(store.getState(), task.id)?.deadlineUtc).toBe(expectedUtc);
});

it.each(['complete', 'postpone'] as const)('ignores %s for a done task', async (action) => {
  const { store, controller, notifier, notification } = await startWithDeliveredReminder();
  store.actions.completeTask(task.id);

  notifier.respondToNotification(notification, action);

  expect(controller.statusStore.getState()).toEqual(IDLE_STATUS);
});

it('schedules the waiting reminders when the overflow notice is tapped', async () => {
  const tasks = Array.from({ length: 70 }, (_, index) =>
    createTaskFixture({
      deadlineUtc: getInstantFromNow((index + 1) * MINUTE_MS),
      reminderOffsetsMinutes: [0],
    }),
  );
  const { controller, notifier } = await startReminders({ tasks });
  await jest.advanceTimersByTimeAsync(61 * MINUTE_MS);

  notifier.respondToNotification(notifier.getDeliveredNotifications()[60], 'open');
  await waitForReconciliation();

  expect(notifier.getPendingNotifications()).toHaveLength(9);
  expect(controller.statusStore.getState()).toEqual(IDLE_STATUS);
});
