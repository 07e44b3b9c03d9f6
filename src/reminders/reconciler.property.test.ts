import fc from 'fast-check';

import { HOUR_MS } from '@/domain/time/instant';

import { RETRY_DELAYS_MS } from './reminder-controller';
import {
  getExpectedNotifications,
  IMMINENT_DELIVERY_MS,
  indexNotifications,
  SUPPORTED_OFFSETS_MINUTES,
  SUPPORTED_ZONES,
} from '../../test/support/expected-notifications';
import { createTaskFixture, getInstantFromNow, NOW_MS } from '../../test/support/fixtures';
import { startReminders, waitForReconciliation } from '../../test/support/start-reminders';

type App = Awaited<ReturnType<typeof startReminders>>;

const MAX_TASK_COUNT = 45;

const taskId = fc.nat(MAX_TASK_COUNT - 1).map((index) => `task-${index}`);
const offsetMinutes = fc.constantFrom(...SUPPORTED_OFFSETS_MINUTES);
const fields = fc.record({
  title: fc.constantFrom('Report', 'Invoice', 'Essay'),
  deadlineUtc: fc.integer({ min: -2, max: 400 }).map((hours) => getInstantFromNow(hours * HOUR_MS)),
  reminderOffsetsMinutes: fc.uniqueArray(offsetMinutes, { maxLength: 5 }),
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
function expectFutureDeliveries({ notifier }: App) {
  const cutoffMs = Date.now() + IMMINENT_DELIVERY_MS;
  jest.runAllTimers();
  const undeliveredNotifications = notifier.getPendingNotifications();
  expect(undeliveredNotifications.filter(({ fireAtMs }) => fireAtMs > cutoffMs)).toEqual([]);
}

async function applyStep(app: App, step: Step) {
  const { store, notifier } = app;
  const { actions } = store;
  switch (step.type) {
    case 'create':
      return actions.createTask(createTaskFixture(step.fields));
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
      const app = await startReminders({ tasks });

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
