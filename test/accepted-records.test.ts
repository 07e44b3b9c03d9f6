/** Whatever the schema accepts must be usable everywhere, or one record could lock every device. */
import fc from 'fast-check';

import { formatSharedLine } from '@/domain/deadline-parser/shared-line';
import { listNotesConflicts } from '@/domain/records/conflicts';
import { parseTaskRecord } from '@/domain/records/documents';
import { SCHEMA_VERSION } from '@/domain/records/schemas';
import { createNotificationSources, planNotifications } from '@/domain/reminders/notification-plan';
import { formatCompletion, getCompletionMargin } from '@/domain/tasks/completion';
import { formatDeadline } from '@/domain/tasks/deadline-format';
import { getTimeUsedFraction } from '@/domain/tasks/focus-countdown';
import { listRulerDots } from '@/domain/tasks/ruler-dots';
import { listFromNowOptions, listStepOptions } from '@/domain/tasks/shift-options';
import { listDoneItems, listOpenItems } from '@/domain/tasks/timeline-items';
import { DAY_MS } from '@/domain/time/instant';
import type { Task } from '@/domain/types';
import { createDraftFromTask, getDraftValues } from '@/features/editor/task-draft';
import { createAppStore } from '@/store/app-store';
import { selectOpenTasks, selectSeries } from '@/store/selectors';

import { createTaskFixture, NEW_YORK_REGION, NOW_MS } from './support/fixtures';
import { renderWidgetTree } from './support/render-widget';
import { createPayloadFixture } from './support/widget-fixtures';
import { FakeDevice } from '../dev/fakes/fake-device';

const text = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1 }),
  fc.constantFrom(' ', '\ud800', '__proto__', 'a/b?c=%', 'set~999999', '<&>\n'),
);
const instant = fc.oneof(
  fc.constantFrom('9999-12-31T23:59:59.999Z', '0001-01-01T00:00:00.000Z', '1969-12-31T23:59:59Z'),
  fc
    .date({ min: new Date('0000-01-01'), max: new Date('9999-12-31'), noInvalidDate: true })
    .map((date) => date.toISOString()),
  fc.integer({ min: -400 * DAY_MS, max: 400 * DAY_MS }).map((ms) => new Date(NOW_MS + ms).toJSON()),
);
const timeZone = fc.oneof(
  fc.constantFrom('Pacific/Kiritimati', 'Etc/GMT+12', 'Africa/Monrovia', 'Pacific/Apia', '+05:30'),
  fc.constantFrom('America/New_York', 'Asia/Kathmandu', 'Mars/Olympus', 'Etc/GMT+99', 'UTC'),
  text,
);
const rule = fc.record({
  anchorWallClock: fc.constantFrom('1900-01-01T00:00', '2027-01-31T02:30', '9000-01-01T00:00'),
  timeZone,
  unit: fc.constantFrom('week', 'month'),
  interval: fc.integer({ min: 1, max: 12 }),
  endDate: fc.constantFrom(null, '1900-01-01', '2027-03-01', '9000-01-01'),
});
const stamp = fc.maxSafeNat();

const acceptedTask = fc
  .record({
    id: text,
    title: text,
    notes: text,
    timeZone,
    deadlineUtc: instant,
    createdAt: instant,
    updatedAt: instant,
    completedAt: fc.option(instant),
    status: fc.constantFrom('open', 'open', 'done'),
    details: fc.array(fc.record({ label: text, value: text })),
    reminders: fc.array(
      fc.record({
        id: text,
        taskId: text,
        offsetMinutes: fc.nat(525_600),
        presetId: fc.option(text),
      }),
    ),
    repeat: fc.option(fc.record({ anchorIndex: fc.nat(999_999), rule: fc.option(rule) }), {
      freq: 2,
    }),
    notesHistory: fc.record({
      writeId: fc.constant(null),
      versionVector: fc.dictionary(text, stamp),
      conflicts: fc.array(
        fc.record({ writeId: fc.record({ writerId: text, sequence: stamp }), stamp, value: text }),
      ),
    }),
  })
  .chain((fields) =>
    fc
      .constantFrom(1, SCHEMA_VERSION)
      .map((version) => parseTaskRecord({ ...createTaskFixture(), ...fields }, version) as Task),
  )
  .filter((task) => task !== undefined);

const region = fc
  .constantFrom('America/New_York', 'Pacific/Kiritimati', 'Pacific/Pago_Pago')
  .map((zone) => ({ ...NEW_YORK_REGION, timeZone: zone }));

function createScenario(task: Task, deviceRegion = NEW_YORK_REGION) {
  const store = createAppStore(new FakeDevice(deviceRegion));
  store.actions.mergeRecordSet({ tasks: [task], presets: [] });
  return {
    task,
    store,
    openTasks: selectOpenTasks(store.getState()),
    seriesList: selectSeries(store.getState()),
    displayContext: { nowMs: NOW_MS, region: deviceRegion, zoneDisplay: 'task' as const },
  };
}

/** Asserts that `useTask` neither throws nor returns text made from an invalid number or date. */
function assertForAcceptedTasks(useTask: (scenario: ReturnType<typeof createScenario>) => unknown) {
  fc.assert(
    fc.property(acceptedTask, region, (task, deviceRegion) => {
      const result = useTask(createScenario(task, deviceRegion));
      const json = JSON.stringify(result, (_key, value) => (Number.isNaN(value) ? 'NaN' : value));
      expect(json).not.toMatch(/NaN|undefined|Invalid Date/);
    }),
    { seed: 2027, numRuns: 200 },
  );
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

it('an accepted task can be grouped', () => {
  assertForAcceptedTasks(({ task, openTasks, seriesList, displayContext }) => [
    listOpenItems(openTasks, { seriesList, isOverdueExpanded: true }, displayContext),
    listRulerDots(openTasks, 30 * DAY_MS, displayContext),
    listDoneItems([task], displayContext),
  ]);
});

it('an accepted task can be formatted', () => {
  assertForAcceptedTasks(({ task, displayContext }) => [
    formatDeadline(task, displayContext),
    formatCompletion(task, displayContext),
    formatSharedLine(task, displayContext.region),
    getCompletionMargin(task),
    getTimeUsedFraction(task, NOW_MS),
    listNotesConflicts(task),
  ]);
});

it('an accepted task can be offered every shift', () => {
  assertForAcceptedTasks(({ task, displayContext }) => [
    listStepOptions(task, 'postpone', displayContext),
    listStepOptions(task, 'advance', displayContext),
    listFromNowOptions(task, displayContext),
  ]);
});

it('an accepted task can be opened in the editor', () => {
  assertForAcceptedTasks(({ task, displayContext }) => {
    const deviceZone = displayContext.region.timeZone;
    return getDraftValues(createDraftFromTask(task, { presets: [], deviceZone, nowMs: NOW_MS }));
  });
});

it('an accepted task is still accepted after it is edited', () => {
  assertForAcceptedTasks(({ task, store, displayContext }) => {
    const repeat = { unit: 'month', interval: 12, endDate: null } as const;
    store.actions.updateTask(task.id, { notes: 'Edited', repeat });
    for (const { deadlineUtc } of listStepOptions(task, 'postpone', displayContext))
      store.actions.moveDeadline(task.id, deadlineUtc);
    store.actions.completeTask(task.id);

    const { taskRecords } = store.getState();
    expect(taskRecords.map((record) => parseTaskRecord(record, SCHEMA_VERSION))).toEqual(
      taskRecords,
    );
    return taskRecords;
  });
});

it('an accepted task can be planned as notifications', () => {
  assertForAcceptedTasks(({ openTasks, seriesList, displayContext }) => {
    const values = { openTasks, seriesList, snoozes: [], headsUpTime: '08:00' };
    return planNotifications(createNotificationSources(values, NOW_MS), 64, displayContext);
  });
});

it.each(['ios', 'android'] as const)(
  'an accepted task can be drawn in the %s widgets',
  (platform) => {
    assertForAcceptedTasks(({ openTasks, displayContext }) => {
      const payload = createPayloadFixture(openTasks, displayContext);
      return (['small', 'medium'] as const).map((family) =>
        renderWidgetTree(platform, payload, { family, nowMs: NOW_MS }),
      );
    });
  },
);
