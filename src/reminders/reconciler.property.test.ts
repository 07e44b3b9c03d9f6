import fc from 'fast-check';

import { HOUR_MS, MINUTE_MS } from '@/domain/instant';
import type { Task } from '@/domain/types';
import type { AppState } from '@/store/app-state';

import { RETRY_DELAYS_MS } from './deferred-job';
import { createTaskFixture, getInstantFromNow, NOW_MS } from '../../test/support/fixtures';
import { startReminders, waitForReconciliation } from '../../test/support/start-reminders';

type App = Awaited<ReturnType<typeof startReminders>>;

const MAX_TASK_COUNT = 45;
const COUNTDOWN_TEXT_BY_OFFSET = new Map([
  [0, 'Due now'],
  [5, 'Due in 5 minutes'],
  [120, 'Due in 2 hours'],
  [1440, 'Due in 1 day'],
  [4320, 'Due in 3 days'],
]);
const FORMATTERS_BY_ZONE = new Map(
  ['America/New_York', 'Asia/Tokyo', 'Asia/Kathmandu'].map((timeZone) => [
    timeZone,
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      weekday: 'short',
      hour: '2-digit',
      minute: '2-digit',
    }),
  ]),
);

/** Uses Intl and none of the production formatting. */
function getExpectedBody(deadlineMs: number, offsetMinutes: number, timeZone: string) {
  const formatter = FORMATTERS_BY_ZONE.get(timeZone)!;
  const [weekday, time] = formatter.format(deadlineMs).split(/,? /);
  const isSameDay = formatter.format(deadlineMs - offsetMinutes * MINUTE_MS).startsWith(weekday);
  const deadlineText = isSameDay ? time : `${weekday} ${time}`;
  return `${COUNTDOWN_TEXT_BY_OFFSET.get(offsetMinutes)} · ${deadlineText}`;
}

/** Returns `[fireAtMs, title, body]` by notification id, without the production planner. */
function getExpectedNotifications({ taskRecords, region }: AppState) {
  const entries = [];
  for (const task of taskRecords as Task[]) {
    if (task.deleted || task.status === 'done') continue;
    for (const { offsetMinutes } of task.reminders) {
      const deadlineMs = Date.parse(task.deadlineUtc);
      const fireAtMs = deadlineMs - offsetMinutes * MINUTE_MS;
      if (fireAtMs <= Date.now()) continue;
      entries.push({
        sortKey: `${fireAtMs} ${task.deadlineUtc} ${task.createdAt} ${task.id}`,
        id: `${task.id}:${offsetMinutes}`,
        values: [fireAtMs, task.title, getExpectedBody(deadlineMs, offsetMinutes, region.timeZone)],
      });
    }
  }
  entries.sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1));
  const expected = Object.fromEntries(entries.slice(0, 60).map(({ id, values }) => [id, values]));
  if (entries.length > 60) {
    expected['overflow-notice'] = [entries[60].values[0], expect.any(String), expect.any(String)];
  }
  return expected;
}

function expectReconciled({ store, notifier }: App) {
  const pendingEntries = notifier
    .getPendingNotifications()
    .map(({ id, fireAtMs, title, body }) => [id, [fireAtMs, title, body]]);
  expect(Object.fromEntries(pendingEntries)).toEqual(getExpectedNotifications(store.getState()));
}

const taskId = fc.nat(MAX_TASK_COUNT - 1).map((index) => `task-${index}`);
const offsetMinutes = fc.constantFrom(...COUNTDOWN_TEXT_BY_OFFSET.keys());
const fields = fc.record({
  title: fc.constantFrom('Report', 'Invoice', 'Essay'),
  deadlineUtc: fc.integer({ min: -2, max: 400 }).map((hours) => getInstantFromNow(hours * HOUR_MS)),
  reminderOffsetsMinutes: fc.uniqueArray(offsetMinutes, { maxLength: 5 }),
});
const stepArbitrary = fc.oneof(
  fc.record({ type: fc.constantFrom('create', 'edit'), taskId, fields }),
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
    timeZone: fc.constantFrom(...FORMATTERS_BY_ZONE.keys()),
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

async function recoverFromFailures({ notifier, device }: App) {
  notifier.failingMethods.clear();
  notifier.failingNotificationIds.clear();
  device.enterForeground();
  await waitForReconciliation();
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
      await recoverFromFailures(app);
      return expectReconciled(app);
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
      await recoverFromFailures(app);

      expectReconciled(app);
      // Each pending notification has a live alarm, and no retry remains.
      expect(jest.getTimerCount()).toBe(app.notifier.getPendingNotifications().length);
    }),
    { seed: 20270112, numRuns: 100 },
  );
});
