import fc from 'fast-check';

import { DAY_MS, HOUR_MS } from '@/domain/time/instant';

import { RETRY_DELAYS_MS } from './reconciliation-job';
import { FakeDevice } from '../../dev/fakes/fake-device';
import {
  getExpectedNotifications,
  IMMINENT_DELIVERY_MS,
  indexNotifications,
  SUPPORTED_ZONES,
} from '../../test/support/expected-notifications';
import {
  createTaskFixture,
  getInstantFromNow,
  NEW_YORK_REGION,
  NOW_MS,
  WEEKLY,
} from '../../test/support/fixtures';
import { startReminders, waitForReconciliation } from '../../test/support/start-reminders';

type App = Awaited<ReturnType<typeof startReminders>>;

const MAX_TASK_COUNT = 45;

const taskId = fc
  .tuple(fc.nat(MAX_TASK_COUNT - 1), fc.constantFrom('', '', '', '~1'))
  .map(([index, occurrenceSuffix]) => `task-${index}${occurrenceSuffix}`);
const offsetMinutes = fc.constantFrom(0, 5, 120, 1440, 4320);
const fields = fc.record({
  title: fc.constantFrom('Report', 'Invoice', 'Essay'),
  deadlineUtc: fc.integer({ min: -2, max: 400 }).map((hours) => getInstantFromNow(hours * HOUR_MS)),
  reminderOffsetsMinutes: fc.uniqueArray(offsetMinutes, { maxLength: 5 }),
  createdAt: fc.constantFrom(-1, -20).map((days) => getInstantFromNow(days * DAY_MS)),
  repeatSchedule: fc.option(fc.constant(undefined), { nil: WEEKLY, freq: 8 }),
});
const stepArbitrary = fc.oneof(
  fc.record({ type: fc.constantFrom('create', 'edit', 'rename'), taskId, fields }),
  fc.record({
    type: fc.constantFrom('completeTask', 'reopenTask', 'deleteTask', 'undeleteTask'),
    taskId,
  }),
  fc.record({
    type: fc.constant('merge'),
    taskId,
    fields,
    overrides: fc.constantFrom({}, { status: 'done' }, { deleted: true }),
  }),
  fc.record({
    type: fc.constant('changeZone'),
    timeZone: fc.constantFrom(...SUPPORTED_ZONES),
  }),
  fc.record({ type: fc.constant('snooze'), notificationIndex: fc.nat(10) }),
  fc.record({
    type: fc.constant('setHeadsUpTime'),
    headsUpTime: fc.constantFrom(null, '06:30', '08:00'),
  }),
  fc.record({ type: fc.constant('advanceClock'), durationMs: fc.nat(48 * HOUR_MS) }),
  fc.record({ type: fc.constant('restart'), isForceStop: fc.boolean() }),
  fc.record({ type: fc.constant('failOffset'), offsetMinutes }),
  fc.record({
    type: fc.constant('failMethod'),
    method: fc.constantFrom('scheduleReminder', 'cancelReminder', 'listPendingReminders'),
  }),
  fc.record({ type: fc.constant('recover') }),
);
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Ends the simulated failures, then checks the result of the next reconciliation. */
async function expectSuccessfulReconciliation({ store, notifier, device }: App) {
  notifier.failingMethods.clear();
  notifier.failingNotificationIds.clear();
  const previousNotifications = new Set(notifier.getPendingNotifications());
  const unsubscribe = notifier.subscribeToDeliveries((delivered) =>
    previousNotifications.delete(delivered),
  );

  device.enterForeground();
  await waitForReconciliation();
  unsubscribe();

  expect(indexNotifications(notifier.getPendingNotifications())).toEqual(
    getExpectedNotifications(store.getState(), [...previousNotifications]),
  );
}

/** Checks that no future notification is listed without an alarm, as after a force-stop. */
function expectFutureDeliveries({ notifier, stopApp }: App) {
  const cutoffMs = Date.now() + IMMINENT_DELIVERY_MS;
  stopApp();
  jest.runAllTimers();
  const undeliveredNotifications = notifier.getPendingNotifications();
  expect(undeliveredNotifications.filter(({ fireAtMs }) => fireAtMs > cutoffMs)).toEqual([]);
}

async function applyStep(app: App, step: Step) {
  const { store, notifier, controller } = app;
  const { actions } = store;
  switch (step.type) {
    case 'create':
      return actions.createTask({
        ...createTaskFixture(step.fields),
        repeat: step.fields.repeatSchedule,
      });
    case 'edit': {
      const { title, deadlineUtc, reminders } = createTaskFixture(step.fields);
      return actions.updateTask(step.taskId, { title, deadlineUtc, reminders });
    }
    case 'rename':
      return actions.updateTask(step.taskId, { title: step.fields.title });
    case 'merge': {
      const version = { id: step.taskId, updatedAt: new Date().toISOString() };
      const task = createTaskFixture({ ...version, ...step.fields, ...step.overrides });
      return actions.mergeRecordSet({ tasks: [task], presets: [] });
    }
    case 'changeZone':
      return actions.setRegion({ ...store.getState().region, timeZone: step.timeZone });
    case 'snooze': {
      const notifications = [
        ...notifier.getDeliveredNotifications(),
        ...notifier.getPendingNotifications(),
      ];
      const notification = notifications[step.notificationIndex];
      return notification && controller.snoozeNotification(notification);
    }
    case 'setHeadsUpTime':
      return actions.updateSettings({ headsUpTime: step.headsUpTime });
    case 'advanceClock':
      return jest.advanceTimersByTimeAsync(step.durationMs);
    case 'restart':
      app.stopApp();
      if (step.isForceStop) notifier.simulateForceStop();
      return Object.assign(app, await startReminders(app));
    case 'failOffset':
      for (const { id } of store.getState().taskRecords) {
        notifier.failingNotificationIds.add(`${id}:${step.offsetMinutes}`);
      }
      return;
    case 'failMethod':
      return notifier.failingMethods.add(step.method);
    case 'recover':
      return expectSuccessfulReconciliation(app);
    default:
      return actions[step.type](step.taskId);
  }
}

it('leaves exactly the expected notifications pending after any sequence of steps', async () => {
  const fieldsLists = fc.array(fields, { minLength: 10, maxLength: MAX_TASK_COUNT, size: 'max' });
  // The shortest delay starts the next step before the reconciliation; the longest, after a retry.
  const delayMs = fc.constantFrom(1, 100, 2 * RETRY_DELAYS_MS[0]);
  const stepLists = fc.array(fc.tuple(stepArbitrary, delayMs), { maxLength: 30, size: 'max' });

  await fc.assert(
    fc.asyncProperty(fieldsLists, stepLists, async (fieldsList, steps) => {
      jest.useFakeTimers({ now: NOW_MS });
      const tasks = fieldsList.map((taskFields, index) =>
        createTaskFixture({ ...taskFields, id: `task-${index}` }),
      );
      const device = new FakeDevice({ ...NEW_YORK_REGION, timeZone: SUPPORTED_ZONES[0] });
      const app = await startReminders({ tasks, device });

      for (const [step, stepDelayMs] of steps) {
        await applyStep(app, step);
        await jest.advanceTimersByTimeAsync(stepDelayMs);
      }

      await expectSuccessfulReconciliation(app);
      expectFutureDeliveries(app);
    }),
    { seed: 20270112, numRuns: 100 },
  );
});
