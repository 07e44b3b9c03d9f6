import { listFutureOccurrences } from '@/domain/repeat/future-occurrences';
import { DAY_MS, WEEK_MS } from '@/domain/time/instant';

import { startRepeatTimer } from './repeat-timer';
import { selectDeletedTasks, selectOpenTasks, selectSeries } from './selectors';
import { createTaskFixture, NOW_MS, WEEKLY } from '../../test/support/fixtures';
import { startStore } from '../../test/support/start-store';
import {
  advanceTo,
  getDeadlineUtc,
  listOpenDates,
  startDevice,
} from '../../test/support/weekly-series';

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

describe('the next occurrence', () => {
  it('copies the content with its steps unticked', async () => {
    const details = [{ label: 'Room', value: '214' }];
    const store = await startDevice({ notes: '- [x] Solve', details, reminderOffsetsMinutes: [5] });

    store.actions.completeTask('set');

    expect(selectOpenTasks(store.getState())).toMatchObject([
      { id: 'set~1', notes: '- [ ] Solve', details, reminders: [{ taskId: 'set~1' }] },
    ]);
  });

  it('is on Thursday after a postponement to Saturday', async () => {
    const store = await startDevice();

    store.actions.moveDeadline('set', getDeadlineUtc('01-16'));
    store.actions.completeTask('set');

    expect(listOpenDates(store)).toEqual(['01-21']);
  });

  it('returns to the 31st after February', async () => {
    const repeatSchedule = { ...WEEKLY, unit: 'month' };
    const store = await startDevice({ deadlineUtc: getDeadlineUtc('01-31'), repeatSchedule });

    store.actions.completeTask('set');
    store.actions.updateTask('set~1', { repeat: { ...repeatSchedule, endDate: '2027-12-31' } });
    store.actions.completeTask('set~1');

    expect(listOpenDates(store)).toEqual(['03-31']);
  });

  it('appears on Skip', async () => {
    const store = await startDevice();

    store.actions.deleteTask('set');

    expect(listOpenDates(store)).toEqual(['01-21']);
  });

  it('appears when the time passes with the app open', async () => {
    const task = createTaskFixture({
      deadlineUtc: getDeadlineUtc('01-14'),
      repeatSchedule: WEEKLY,
    });
    const { store, device } = await startStore({ tasks: [task] });
    startRepeatTimer(store, device);

    await jest.advanceTimersByTimeAsync(Date.parse(task.deadlineUtc) - NOW_MS);

    expect(listOpenDates(store)).toEqual(['01-14', '01-21']);
  });

  it('is the only one added after five weeks', async () => {
    const store = await startDevice();

    advanceTo(5 * WEEK_MS, store);

    expect(listOpenDates(store)).toEqual(['01-14', '02-18']);
  });

  it('does not appear after the last date', async () => {
    const store = await startDevice({ repeatSchedule: { ...WEEKLY, endDate: '2027-01-20' } });

    store.actions.completeTask('set');

    expect(listOpenDates(store)).toEqual([]);
  });

  it('passes over one that was completed early from its reminder', async () => {
    const store = await startDevice();
    store.actions.ensureOccurrence('set~2');
    store.actions.completeTask('set~2');

    store.actions.completeTask('set');
    const datesAfterFirst = listOpenDates(store);
    store.actions.completeTask('set~1');

    expect([datesAfterFirst, listOpenDates(store)]).toEqual([['01-21'], ['02-04']]);
  });
});

describe('reopening', () => {
  it('takes an untouched successor away without listing it as deleted', async () => {
    const store = await startDevice();

    store.actions.completeTask('set');
    store.actions.reopenTask('set');

    expect([listOpenDates(store), selectDeletedTasks(store.getState())]).toEqual([['01-14'], []]);
  });

  it('and completing again gives one successor', async () => {
    const store = await startDevice();

    store.actions.completeTask('set');
    store.actions.reopenTask('set');
    store.actions.completeTask('set');

    expect(listOpenDates(store)).toEqual(['01-21']);
  });

  it('keeps a successor that the user edited', async () => {
    const store = await startDevice();

    store.actions.completeTask('set');
    store.actions.updateTask('set~1', { notes: 'Chapter 2' });
    store.actions.reopenTask('set');

    expect(listOpenDates(store)).toEqual(['01-14', '01-21']);
  });

  it('keeps the successor of an occurrence whose time has passed', async () => {
    const store = await startDevice();
    store.actions.completeTask('set');
    advanceTo(3 * DAY_MS);

    store.actions.reopenTask('set');

    expect(listOpenDates(store)).toEqual(['01-14', '01-21']);
  });
});

describe('changing the rule', () => {
  it('moves later occurrences with a date from the editor', async () => {
    const store = await startDevice();

    store.actions.updateTask('set', { deadlineUtc: getDeadlineUtc('01-15') });
    store.actions.completeTask('set');

    expect(listOpenDates(store)).toEqual(['01-22']);
  });

  it('keeps the series stopped after the text of the stopped occurrence is removed', async () => {
    const store = await startDevice();
    store.actions.completeTask('set');

    store.actions.stopRepeating('set~1');
    store.actions.purgeTask('set~1');
    advanceTo(5 * WEEK_MS, store);

    expect(listOpenDates(store)).toEqual([]);
  });

  it('resumes a stopped series', async () => {
    const store = await startDevice();
    const { taskRecords } = store.getState();

    store.actions.stopRepeating('set');
    store.actions.resumeRepeating('set', taskRecords);
    store.actions.completeTask('set');

    expect(listOpenDates(store)).toEqual(['01-21']);
  });
});

it('listFutureOccurrences lists those that do not exist yet', async () => {
  const store = await startDevice();
  store.actions.completeTask('set');

  const occurrences = listFutureOccurrences(selectSeries(store.getState()), {
    nowMs: NOW_MS,
    maxCountPerSeries: 2,
  });

  expect(occurrences).toMatchObject([
    { id: 'set~2', deadlineUtc: getDeadlineUtc('01-28') },
    { id: 'set~3', deadlineUtc: getDeadlineUtc('02-04') },
  ]);
});
