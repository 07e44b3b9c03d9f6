import { listFutureOccurrences } from '@/domain/repeat/future-occurrences';
import { getWallClock, resolveWallClock } from '@/domain/time/time-zone';
import type { RepeatSchedule } from '@/domain/types';

import type { AppStore } from './app-store';
import { selectOpenTasks, selectSeries } from './selectors';
import { createTaskFixture, NEW_YORK_REGION, NOW_MS, WEEKLY } from '../../test/support/fixtures';
import { startStore } from '../../test/support/start-store';

const MONTHLY = { unit: 'month', interval: 1, endDate: null } as const;

function createDeadline(wallClock: string, timeZone = NEW_YORK_REGION.timeZone) {
  return { deadlineUtc: resolveWallClock(`2027-${wallClock}`, timeZone).deadlineUtc, timeZone };
}

async function startSeries(wallClock: string, repeatSchedule: RepeatSchedule) {
  const task = createTaskFixture({ id: 'invoice', ...createDeadline(wallClock), repeatSchedule });
  return (await startStore({ tasks: [task] })).store;
}

/** Returns the first `count` deadlines, open or still to be generated, each in its own zone. */
function listDeadlines(store: AppStore, count: number) {
  const range = { nowMs: Date.now(), maxCountPerSeries: count };
  const futureTasks = listFutureOccurrences(selectSeries(store.getState()), range);
  return [...selectOpenTasks(store.getState()), ...futureTasks]
    .map(({ deadlineUtc, timeZone }) => getWallClock(deadlineUtc, timeZone).slice(5))
    .sort()
    .slice(0, count);
}

function advanceTo(wallClock: string, store: AppStore) {
  jest.setSystemTime(Date.parse(createDeadline(wallClock).deadlineUtc));
  store.actions.reconcileAllSeries();
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

describe('an edit that leaves the date alone', () => {
  it.each([
    ['time', createDeadline('02-28T12:00'), ['02-28T12:00', '03-31T12:00']],
    ['zone', createDeadline('02-28T17:00', 'Europe/Lisbon'), ['02-28T17:00', '03-31T17:00']],
  ])('keeps the 31st when the %s changes in February', async (_name, changes, expected) => {
    const store = await startSeries('01-31T17:00', MONTHLY);
    store.actions.completeTask('invoice');

    store.actions.updateTask('invoice~1', changes);

    expect(listDeadlines(store, 2)).toEqual(expected);
  });

  it('does not move an earlier overdue occurrence', async () => {
    const store = await startSeries('02-28T17:00', WEEKLY);
    advanceTo('03-01T09:00', store);
    advanceTo('03-08T09:00', store);

    store.actions.updateTask('invoice~2', createDeadline('03-14T12:00'));

    expect(listDeadlines(store, 3)).toEqual(['02-28T17:00', '03-07T17:00', '03-14T12:00']);
  });

  it('does not pass a shifted date on to later occurrences', async () => {
    const store = await startSeries('01-31T17:00', MONTHLY);
    store.actions.moveDeadline('invoice', createDeadline('02-01T17:00').deadlineUtc);

    store.actions.updateTask('invoice', createDeadline('02-01T12:00'));

    expect(listDeadlines(store, 2)).toEqual(['02-01T12:00', '02-28T12:00']);
  });

  it('does not pass a shifted time on to later occurrences', async () => {
    const store = await startSeries('01-31T17:00', MONTHLY);
    store.actions.moveDeadline('invoice', createDeadline('01-31T18:00').deadlineUtc);

    store.actions.updateTask('invoice', createDeadline('01-31T18:00', 'Europe/Lisbon'));

    expect(listDeadlines(store, 2)).toEqual(['01-31T18:00', '02-28T17:00']);
  });
});

describe('a new rule on an earlier occurrence', () => {
  it('loses no date to a later occurrence that is done', async () => {
    const store = await startSeries('01-14T17:00', WEEKLY);
    advanceTo('01-26T09:00', store);
    store.actions.completeTask('invoice~2');

    store.actions.updateTask('invoice', createDeadline('01-29T17:00'));

    expect(listDeadlines(store, 3)).toEqual(['01-29T17:00', '02-05T17:00', '02-12T17:00']);
  });

  it('loses no month to the weeks that are done', async () => {
    const store = await startSeries('01-14T17:00', WEEKLY);
    ['invoice', 'invoice~1', 'invoice~2'].forEach((id) => store.actions.completeTask(id));

    store.actions.updateTask('invoice', { repeat: MONTHLY });

    expect(listDeadlines(store, 2)).toEqual(['02-14T17:00', '03-14T17:00']);
  });

  it('restarts a stopped series without a gap', async () => {
    const store = await startSeries('01-31T17:00', MONTHLY);
    store.actions.completeTask('invoice');
    store.actions.stopRepeating('invoice~1');

    store.actions.updateTask('invoice', { repeat: MONTHLY });

    expect(listDeadlines(store, 2)).toEqual(['02-28T17:00', '03-31T17:00']);
  });

  it('adds no second task to the week of an edited occurrence', async () => {
    const store = await startSeries('01-14T17:00', WEEKLY);
    store.actions.completeTask('invoice');
    store.actions.updateTask('invoice~1', { notes: 'Add the travel costs' });
    store.actions.reopenTask('invoice');

    store.actions.updateTask('invoice', createDeadline('01-15T17:00'));

    expect(listDeadlines(store, 3)).toEqual(['01-15T17:00', '01-21T17:00', '01-29T17:00']);
  });
});

it('a series restarted while the clock was ahead has one task for each date', async () => {
  const store = await startSeries('01-14T17:00', WEEKLY);
  advanceTo('01-15T09:00', store);
  advanceTo('03-01T09:00', store);
  store.actions.stopRepeating('invoice~7');
  store.actions.updateTask('invoice', { repeat: WEEKLY });

  advanceTo('01-17T09:00', store);

  expect(listDeadlines(store, 3)).toEqual(['01-14T17:00', '01-21T17:00', '01-28T17:00']);
});
